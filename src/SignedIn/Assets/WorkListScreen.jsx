import CircleCheck from 'lucide-react-native/icons/circle-check';
import Share2 from 'lucide-react-native/icons/share-2';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { WORK_LISTS } from '../../../rules/standing/findings.js';
import UntilReady from '../../components/backup/UntilReady.jsx';
import { usePullToSync } from '../../components/backup/usePullToSync.js';
import MatchesElsewhere from '../../components/groups/MatchesElsewhere.jsx';
import { useChosenGroup } from '../../components/groups/useChosenGroup.js';
import { useGroupSearch } from '../../components/groups/useGroupSearch.js';
import Button from '../../components/ui/Button.jsx';
import Chips from '../../components/ui/Chips.jsx';
import EmptyState from '../../components/ui/EmptyState.jsx';
import List from '../../components/ui/List.jsx';
import Screen from '../../components/ui/Screen.jsx';
import SearchBox from '../../components/ui/SearchBox.jsx';
import { useHeader } from '../../components/ui/useHeader.jsx';
import { withSectionTitles } from '../../components/ui/withSectionTitles.js';
import { useFormat } from '../../context/LocaleContext.jsx';
import { useNow } from '../../hooks/useNow.js';
import { selectWorkCounts, selectWorkList } from '../../Store/fleet.js';
import { selectOverdueCount } from '../../Store/overdueCount.js';
import NoMatchingAsset from './list/NoMatchingAsset.jsx';
import WorkRow from './list/WorkRow.jsx';

function useWorkRows(filter) {
  const { t } = useTranslation('work');
  const { list } = filter;
  const assets = useSelector(state => selectWorkList(state, filter));
  const overdueCount = useSelector(state => selectOverdueCount(state, filter));
  return useMemo(() => {
    const [overdue, rest] = [t('overdue'), t(`${list}.title`)];
    return withSectionTitles(assets, (asset, index) =>
      index < overdueCount ? overdue : rest,
    );
  }, [assets, overdueCount, list, t]);
}

export default function WorkListScreen({ route, navigation }) {
  const { t } = useTranslation('work');
  const format = useFormat();
  const now = useNow();
  const { list } = route.params;
  const search = useGroupSearch();
  const { typed, setTyped, query, groupId } = search;
  const filter = { list, groupId, query, now };
  const rows = useWorkRows(filter);
  const counts = useSelector(state =>
    selectWorkCounts(state, { groupId, now }),
  );
  const pullToSync = usePullToSync();
  const group = useChosenGroup();
  useHeader({
    title: t('title'),
    subtitle: search.widened ? t('groups:all') : group?.name,
    action: rows.length > 0 && {
      icon: Share2,
      label: t('fleetReport:workList.share'),
      onPress: () => navigation.navigate('ReportPreview', { workList: filter }),
    },
  });

  const selectHasHiddenMatch = state =>
    selectWorkList(state, { ...filter, groupId: null }).length >
    selectWorkList(state, filter).length;

  const header = (
    <>
      <Chips
        scroll
        label={t('title')}
        options={WORK_LISTS.map(value => ({
          value,
          label: [
            t(`standing:lists.${value}`),
            counts?.[value] > 0 && format.integer(counts[value]),
          ]
            .filter(Boolean)
            .join(' '),
          quiet: counts?.[value] === 0,
        }))}
        value={list}
        onChange={chosen => navigation.setParams({ list: chosen })}
      />
      {(typed !== '' || counts?.[list] > 0) && (
        <SearchBox
          value={typed}
          onChangeText={setTyped}
          placeholder={t('search')}
        />
      )}
      <MatchesElsewhere search={search} selectHasAny={selectHasHiddenMatch} />
    </>
  );

  const empty = query ? (
    <NoMatchingAsset clearLabel={t('showAll')} onClear={() => setTyped('')} />
  ) : (
    <EmptyState
      icon={CircleCheck}
      tone="good"
      title={t(`${list}.emptyTitle`)}
      hint={t(`${list}.emptyHint`)}
    >
      <Button
        variant="secondary"
        label={t('assetList:showAll')}
        onPress={() =>
          navigation.navigate('AssetsTab', { screen: 'Assets', pop: true })
        }
      />
    </EmptyState>
  );

  return (
    <Screen scroll={false}>
      <List
        data={rows}
        renderItem={({ item }) => (
          <WorkRow asset={item} list={list} now={now} namesGroup={!groupId} />
        )}
        header={header}
        empty={<UntilReady after="summing">{empty}</UntilReady>}
        {...pullToSync}
      />
    </Screen>
  );
}
