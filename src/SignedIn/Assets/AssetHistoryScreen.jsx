import ChartLine from 'lucide-react-native/icons/chart-line';
import Pencil from 'lucide-react-native/icons/pencil';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { assetStanding } from '../../../rules/history.js';
import BatteryTestRow from '../../components/tests/BatteryTestRow.jsx';
import EmptyState from '../../components/ui/EmptyState.jsx';
import List from '../../components/ui/List.jsx';
import Screen from '../../components/ui/Screen.jsx';
import SectionTitle from '../../components/ui/SectionTitle.jsx';
import { useFormat } from '../../context/LocaleContext.jsx';
import { useLook } from '../../context/LookContext.jsx';
import { useAssetOrLeave } from '../../components/assets/useAssetOrLeave.js';
import { useHeader } from '../../components/ui/useHeader.jsx';
import { useNow } from '../../hooks/useNow.js';
import { selectTestsOfAsset } from '../../Store/tests.js';
import AssetActions from './history/AssetActions.jsx';
import AssetCard from './history/AssetCard.jsx';
import AssetNotices from './history/AssetNotices.jsx';
import HealthOverview from './history/HealthOverview.jsx';
import { timelineOf } from './history/timeline.js';

function History({ asset, navigation }) {
  const { t } = useTranslation('fleet');
  const { tw } = useLook();
  const format = useFormat();
  const now = useNow();
  const tests = useSelector(state => selectTestsOfAsset(state, asset.id));
  const standing = useMemo(() => assetStanding(asset, tests), [asset, tests]);
  const timeline = useMemo(() => timelineOf(tests), [tests]);
  const hasResults = standing.weakest !== null;
  useHeader({
    title: asset.name,
    action: !asset.sharedBy && {
      icon: Pencil,
      label: t('form.editTitle'),
      onPress: () => navigation.navigate('EditAsset', { assetId: asset.id }),
    },
  });

  const renderRow = ({ item }) =>
    item.test ? (
      <BatteryTestRow test={item.test} asset={asset} />
    ) : (
      <SectionTitle style={tw`pt-1`}>{format.day(item.day, now)}</SectionTitle>
    );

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
        data={timeline}
        renderItem={renderRow}
        header={
          <>
            <AssetNotices asset={asset} />
            <AssetCard asset={asset} standing={standing} />
            {hasResults && (
              <HealthOverview asset={asset} tests={tests} standing={standing} />
            )}
          </>
        }
        empty={
          <EmptyState
            icon={ChartLine}
            title={t('history.emptyTitle')}
            hint={t('history.emptyHint')}
          />
        }
      />
    </Screen>
  );
}

export default function AssetHistoryScreen({ route, navigation }) {
  const asset = useAssetOrLeave(route.params.assetId);
  return asset ? (
    <History key={asset.id} asset={asset} navigation={navigation} />
  ) : null;
}
