import SearchX from 'lucide-react-native/icons/search-x';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { foldText } from '../../../rules/search.js';
import { useIsAdmin } from '../../components/account/useIsAdmin.js';
import LinkSheet from '../../components/connections/LinkSheet.jsx';
import { useSharerName } from '../../components/connections/useSharerName.js';
import EmptyState from '../../components/ui/EmptyState.jsx';
import { kindIcon } from '../../components/ui/icons.js';
import List from '../../components/ui/List.jsx';
import RecordRow from '../../components/ui/RecordRow.jsx';
import Screen from '../../components/ui/Screen.jsx';
import SearchBox from '../../components/ui/SearchBox.jsx';
import Text from '../../components/ui/Text.jsx';
import { useHeader } from '../../components/ui/useHeader.jsx';
import { withSectionTitles } from '../../components/ui/withSectionTitles.js';
import { vehicleText } from '../../present/wording.js';
import { selectTheirAssets } from '../../Store/connections/sharing.js';

const SEARCH_FROM_ASSETS = 9;

const isJoinedByVin = ({ id, theirs, ours }) =>
  Boolean(theirs.vin) &&
  theirs.vin === ours?.vin &&
  !ours.linkedAssetIds?.includes(id);

function detailOf(t, pair) {
  const { theirs, ours } = pair;
  return ours
    ? t(isJoinedByVin(pair) ? 'link.byVin' : 'link.byLink', { name: ours.name })
    : vehicleText(theirs) || t(`battery:kinds.${theirs.kind}`);
}

// Those that are not linked come first, since they may need someone.
function rowsOf(t, pairs, query) {
  const wanted = foldText(query.trim());
  const found = pairs.filter(({ theirs, ours }) =>
    foldText([theirs.name, theirs.vin, ours?.name].join(' ')).includes(wanted),
  );
  return withSectionTitles(
    [...found.filter(({ ours }) => !ours), ...found.filter(({ ours }) => ours)],
    ({ ours }) => t(ours ? 'link.joined' : 'link.others'),
  );
}

export default function TheirAssetsScreen({ navigation, route }) {
  const { t } = useTranslation('sharing');
  const { connectionId } = route.params;
  const admin = useIsAdmin();
  const name = useSharerName({ sharedBy: connectionId });
  const pairs = useSelector(state => selectTheirAssets(state, connectionId));
  const [query, setQuery] = useState('');
  const [linking, setLinking] = useState(null);
  const rows = useMemo(() => rowsOf(t, pairs, query), [t, pairs, query]);
  useHeader({ title: t('link.title'), subtitle: name });

  function renderRow({ item: pair }) {
    const { theirs, ours } = pair;
    const mayLink = admin && !isJoinedByVin(pair);
    const open = () =>
      navigation.navigate('AssetHistory', { assetId: (ours ?? theirs).id });
    return (
      <RecordRow
        icon={kindIcon(theirs.kind)}
        tone={ours ? 'info' : 'neutral'}
        title={theirs.name}
        detail={
          detailOf(t, pair) + (mayLink && !ours ? ` · ${t('link.tap')}` : '')
        }
        onPress={mayLink ? () => setLinking(pair) : open}
      />
    );
  }

  return (
    <Screen scroll={false}>
      <List
        data={rows}
        renderItem={renderRow}
        header={
          <>
            <Text color="muted">{t('link.hint')}</Text>
            {(query !== '' || pairs.length >= SEARCH_FROM_ASSETS) && (
              <SearchBox value={query} onChangeText={setQuery} />
            )}
          </>
        }
        empty={
          <EmptyState
            icon={SearchX}
            tone="neutral"
            title={t(
              query ? 'common:nothingMatches' : 'connections:tests.empty.title',
            )}
          />
        }
      />
      {linking && <LinkSheet {...linking} onClose={() => setLinking(null)} />}
    </Screen>
  );
}
