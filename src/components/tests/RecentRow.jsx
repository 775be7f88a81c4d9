import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { effectiveTime, inTimeOrder } from '../../../rules/standing/history.js';
import { useFormat } from '../../context/LocaleContext.jsx';
import { STATUS_TONES } from '../../look/tokens.js';
import {
  findingLabels,
  ownerText,
  partTestedText,
  visitSummary,
} from '../../present/rowSummaries.js';
import { batteryKindText, assetAndBatteryText } from '../../present/wording.js';
import { selectAssetById } from '../../Store/assets.js';
import { selectVisitStanding } from '../../Store/fleet.js';
import { useSharerName } from '../connections/useSharerName.js';
import { kindIcon, STATUS_ICONS } from '../ui/icons.js';
import SummaryRow from './SummaryRow.jsx';
import { testBadges } from './testBadges.js';
import TestRow from './TestRow.jsx';
import { useFindingsBeside } from './useFindingsBeside.js';

// Its section names the day that it was saved, so only a test made on another day needs a date.
function timeText(test, format) {
  const time = effectiveTime(test);
  return format.date(time) === format.date(test.createdAt)
    ? format.time(time)
    : format.shortDay(time);
}

// A walk-in's name may be only its kind and a date.
const isKnownByOwner = asset => asset.customerName || !asset.make;

// A row of useRecentRows. Among a search's results, it names the plate and customer that may have found it.
function RecentRow({ row: { test, isVisit }, searched }) {
  const { t } = useTranslation('rows');
  const format = useFormat();
  const navigation = useNavigation();
  const asset = useSelector(state => selectAssetById(state, test.assetId));
  const standing = useSelector(
    state => asset?.batteryCount > 1 && selectVisitStanding(state, test.id),
  );
  const stillOpen = useFindingsBeside(test, isVisit ? null : asset);
  const sharer = useSharerName(test);
  const rowWith = batteries => ({
    icon: kindIcon(asset?.kind),
    detail: `${sharer ? t('by', { name: sharer }) : batteries} · ${timeText(test, format)}`,
    owner: asset && (searched || isKnownByOwner(asset)) && ownerText(asset),
  });

  if (isVisit) {
    return (
      <SummaryRow
        title={asset.name}
        {...rowWith(t('battery:count', { count: asset.batteryCount }))}
        summary={standing && visitSummary(asset, standing, { t, format })}
        badges={testBadges(t, standing?.visit.tests ?? [test])}
        onPress={() => navigation.navigate('VisitSummary', { testId: test.id })}
      />
    );
  }
  const partTested = standing && !test.addsOnly && partTestedText(t, standing);
  // What a later test found has a row of its own.
  const leftOpen = findingLabels(
    t,
    stillOpen.filter(finding => inTimeOrder(finding.test, test) <= 0),
    asset,
  );
  return (
    <TestRow
      test={test}
      asset={asset}
      title={assetAndBatteryText(t, test, asset)}
      {...rowWith(batteryKindText(t, test))}
      badges={[
        partTested && { label: partTested, icon: STATUS_ICONS.untested },
        ...leftOpen.map(({ status, label }) => ({
          label: t('stillOpen', { label }),
          icon: STATUS_ICONS[status],
          tone: STATUS_TONES[status],
        })),
      ]}
    />
  );
}

export default memo(RecentRow);
