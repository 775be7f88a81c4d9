import ScanLine from 'lucide-react-native/icons/scan-line';
import { useDeferredValue, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import Button from '../../components/ui/Button.jsx';
import List from '../../components/ui/List.jsx';
import OpenRoundNotice from '../../components/rounds/OpenRoundNotice.jsx';
import PasskeyOffer from '../../components/account/PasskeyOffer.jsx';
import Screen from '../../components/ui/Screen.jsx';
import SearchBox from '../../components/ui/SearchBox.jsx';
import SectionTitle from '../../components/ui/SectionTitle.jsx';
import TestRow from '../../components/tests/TestRow.jsx';
import { useLook } from '../../context/LookContext.jsx';
import { useNow } from '../../hooks/useNow.js';
import { usePullToSync } from '../../components/backup/usePullToSync.js';
import { useRecentTests } from '../../components/tests/useRecentTests.js';
import { selectAssetCount } from '../../Store/fleet.js';
import HomeHeader from './HomeHeader.jsx';
import NoTests from './NoTests.jsx';
import SyncNotices from './SyncNotices.jsx';
import WorkTiles from './WorkTiles.jsx';

export default function HomeScreen({ navigation }) {
  const { t } = useTranslation('home');
  const { tw } = useLook();
  const now = useNow();
  const [typed, setTyped] = useState('');
  const query = useDeferredValue(typed.trim());
  const { tests, showMore } = useRecentTests({ query });
  const hasFleet = useSelector(state => selectAssetCount(state) > 1);
  const pullToSync = usePullToSync();
  const searching = typed !== '' || query !== '';

  // A search clears the room above the keyboard for its results.
  const header = (
    <>
      <SyncNotices />
      {!searching && <OpenRoundNotice />}
      <Button
        icon={ScanLine}
        label={t('capture:title')}
        onPress={() => navigation.navigate('Capture')}
        style={tw`min-h-14`}
      />
      {!searching && hasFleet && <WorkTiles now={now} />}
      {!searching && <PasskeyOffer />}
      {(searching || tests.length > 0) && (
        <SearchBox
          value={typed}
          onChangeText={setTyped}
          placeholder={t('searchHint')}
        />
      )}
      {tests.length > 0 && (
        <SectionTitle style={tw`pt-1`}>
          {t(query ? 'matching' : 'recent')}
        </SectionTitle>
      )}
    </>
  );

  return (
    <>
      <HomeHeader now={now} />
      <Screen scroll={false}>
        <List
          data={tests}
          renderItem={({ item }) => <TestRow test={item} now={now} />}
          header={header}
          empty={<NoTests query={query} onClear={() => setTyped('')} />}
          {...pullToSync}
          onEndReached={showMore}
        />
      </Screen>
    </>
  );
}
