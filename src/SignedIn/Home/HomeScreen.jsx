import { useScrollToTop } from '@react-navigation/native';
import ScanLine from 'lucide-react-native/icons/scan-line';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import PasskeyOffer from '../../components/account/PasskeyOffer.jsx';
import UntilReady from '../../components/backup/UntilReady.jsx';
import { usePullToSync } from '../../components/backup/usePullToSync.js';
import MatchesElsewhere from '../../components/groups/MatchesElsewhere.jsx';
import { useGroupSearch } from '../../components/groups/useGroupSearch.js';
import OpenRoundNotice from '../../components/rounds/OpenRoundNotice.jsx';
import RecentRow from '../../components/tests/RecentRow.jsx';
import { useRecentRows } from '../../components/tests/useRecentRows.js';
import Button from '../../components/ui/Button.jsx';
import List from '../../components/ui/List.jsx';
import Screen from '../../components/ui/Screen.jsx';
import SearchBox from '../../components/ui/SearchBox.jsx';
import { useNow } from '../../hooks/useNow.js';
import { useOnChange } from '../../hooks/useOnChange.js';
import { selectAssetList } from '../../Store/assets.js';
import { selectAssetCount } from '../../Store/fleet.js';
import { selectIsHistoryRead } from '../../Store/readiness.js';
import { selectJustSavedTestId, selectRecentTests } from '../../Store/tests.js';
import HomeHeader from './HomeHeader.jsx';
import KeptTests from './KeptTests.jsx';
import NextSteps from './NextSteps.jsx';
import NoTests from './NoTests.jsx';
import SyncNotices from './SyncNotices.jsx';
import WorkTiles from './WorkTiles.jsx';

export default function HomeScreen({ navigation }) {
  const { t } = useTranslation('home');
  const now = useNow();
  const search = useGroupSearch();
  const { typed, setTyped, query, groupId } = search;
  const { rows, showMore } = useRecentRows({ query, groupId, now });
  const hasSeveralAssets = useSelector(state => selectAssetCount(state) > 1);
  const isRead = useSelector(selectIsHistoryRead);
  const pullToSync = usePullToSync();
  const list = useRef(null);
  const searching = typed !== '' || query !== '';

  useScrollToTop(list);
  useOnChange(useSelector(selectJustSavedTestId), () => {
    setTyped('');
    list.current.scrollToOffset({ offset: 0, animated: false });
  });

  // With no test to show, an untested asset in another group is worth a mention too.
  const selectHasHiddenMatch = state =>
    selectRecentTests(state, { query, groupId, outside: true, limit: 1 })
      .length > 0 ||
    (rows.length === 0 &&
      selectAssetList(state, { query }).some(
        asset => asset.groupId !== groupId,
      ));

  // A search clears the room above the keyboard for its results.
  const header = (
    <>
      <SyncNotices />
      <KeptTests />
      {!searching && isRead && <OpenRoundNotice />}
      {!searching && hasSeveralAssets && (
        <WorkTiles groupId={groupId} now={now} />
      )}
      {!searching && <PasskeyOffer />}
      <UntilReady after="reading">
        {(searching || rows.length > 0 || groupId !== null) && (
          <SearchBox
            value={typed}
            onChangeText={setTyped}
            placeholder={t('searchHint')}
          />
        )}
      </UntilReady>
      <MatchesElsewhere search={search} selectHasAny={selectHasHiddenMatch} />
    </>
  );

  return (
    <>
      <HomeHeader now={now} />
      <Screen
        scroll={false}
        footer={
          <Button
            icon={ScanLine}
            label={t('capture:title')}
            onPress={() => navigation.navigate('Capture')}
          />
        }
      >
        <List
          ref={list}
          data={rows}
          renderItem={({ item }) => (
            <RecentRow row={item} searched={query !== ''} />
          )}
          header={header}
          empty={isRead ? <NoTests search={search} /> : null}
          ListFooterComponent={searching ? null : <NextSteps />}
          {...pullToSync}
          onEndReached={showMore}
        />
      </Screen>
    </>
  );
}
