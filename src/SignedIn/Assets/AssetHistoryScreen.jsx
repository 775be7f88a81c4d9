import ChartLine from 'lucide-react-native/icons/chart-line';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { dotted } from '../../../rules/words/dotted.js';
import { useAssetOrLeave } from '../../components/assets/useAssetOrLeave.js';
import EmptyState from '../../components/ui/EmptyState.jsx';
import List from '../../components/ui/List.jsx';
import Screen from '../../components/ui/Screen.jsx';
import { useHeader } from '../../components/ui/useHeader.jsx';
import { useNow } from '../../hooks/useNow.js';
import { vehicleText } from '../../present/wording.js';
import { selectStanding } from '../../Store/fleet.js';
import { selectGroupById } from '../../Store/groups.js';
import { selectTestsOfAsset } from '../../Store/tests.js';
import AssetActions from './history/AssetActions.jsx';
import AssetDetails from './history/AssetDetails.jsx';
import AssetNotices from './history/AssetNotices.jsx';
import AssetSheets from './history/AssetSheets.jsx';
import BatterySection from './history/BatterySection.jsx';
import Findings from './history/Findings.jsx';
import Forecast from './history/Forecast.jsx';
import HealthOverview from './history/HealthOverview.jsx';
import { timelineOf } from './history/timeline.js';
import VisitRow from './history/VisitRow.jsx';

function useVisitRows(asset, tests) {
  const { t } = useTranslation('history');
  return useMemo(() => {
    const sectionTitle = t(asset.batteryCount > 1 ? 'visits' : 'tests');
    return tests.length > 0
      ? [{ id: 'title', sectionTitle }, ...timelineOf(asset, tests)]
      : [];
  }, [asset, tests, t]);
}

function History({ asset }) {
  const { t } = useTranslation('history');
  const now = useNow();
  const [sheet, show] = useState(null);
  const tests = useSelector(state => selectTestsOfAsset(state, asset.id));
  const standing = useSelector(state => selectStanding(state, asset.id, now));
  const group = useSelector(state => selectGroupById(state, asset.groupId));
  const rows = useVisitRows(asset, tests);
  const hasResults = standing.visits.length > 0;
  const page = { asset, standing, now };
  useHeader({
    title: asset.name,
    subtitle: dotted([
      vehicleText(asset) || t(`battery:kinds.${asset.kind}`),
      group?.name ?? asset.plate,
    ]),
    action: !asset.sharedBy && {
      icon: Ellipsis,
      label: t('menu.open'),
      onPress: () => show({ name: 'menu' }),
    },
  });

  return (
    <Screen
      scroll={false}
      footer={
        (hasResults || !asset.sharedBy) && (
          <AssetActions asset={asset} hasResults={hasResults} />
        )
      }
    >
      <List
        data={rows}
        renderItem={({ item }) => (
          <VisitRow asset={asset} visit={item} now={now} />
        )}
        header={
          <>
            <AssetNotices asset={asset} archived={standing.archived} />
            <Findings {...page} onFitNew={() => show({ name: 'fitNew' })} />
            <BatterySection
              {...page}
              onPress={position => show({ name: 'battery', position })}
            />
            {standing.batteries.some(({ test }) => test) && (
              // A new test takes the chart's card off the one that was tapped.
              <HealthOverview
                key={tests.length}
                asset={asset}
                standing={standing}
              />
            )}
            <Forecast {...page} />
            <AssetDetails asset={asset} group={group} />
          </>
        }
        empty={
          <EmptyState
            icon={ChartLine}
            title={t('emptyTitle')}
            hint={t('emptyHint')}
          />
        }
      />
      {sheet && <AssetSheets {...page} sheet={sheet} show={show} />}
    </Screen>
  );
}

export default function AssetHistoryScreen({ route }) {
  const asset = useAssetOrLeave(route.params.assetId);
  return asset ? <History key={asset.id} asset={asset} /> : null;
}
