import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import SummaryRow from '../../../components/tests/SummaryRow.jsx';
import { useFormat } from '../../../context/LocaleContext.jsx';
import { assetSummary, ownerText } from '../../../present/rowSummaries.js';
import { useAssetThen } from './useAssetThen.js';

function AssetThenRow({ item: asset, span }) {
  const { t } = useTranslation('standing');
  const format = useFormat();
  const { standing, row } = useAssetThen(asset, span);
  const visit = standing.visits.at(-1);
  return (
    <SummaryRow
      {...row}
      title={asset.name}
      detail={
        visit
          ? t('reading.overdue', { date: format.date(visit.endTime) })
          : t('reading.untested')
      }
      owner={ownerText(asset)}
      summary={assetSummary(asset, standing, { t, format, now: span.asOf })}
      badges={[standing.findings[0]?.declined && { label: t('declined') }]}
    />
  );
}

export default memo(AssetThenRow);
