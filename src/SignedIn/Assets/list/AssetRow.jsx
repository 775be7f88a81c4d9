import Copy from 'lucide-react-native/icons/copy';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { syncBadge } from '../../../components/backup/syncBadge.js';
import SummaryRow from '../../../components/tests/SummaryRow.jsx';
import { tickBox } from '../../../components/ui/tickBox.jsx';
import { useFormat } from '../../../context/LocaleContext.jsx';
import { assetSummary } from '../../../present/rowSummaries.js';
import { useAssetRow } from './useAssetRow.js';

// An asset with its standing. It opens the asset's page or, given `onTick`, is a tick box.
function AssetRow({ asset, now, namesGroup, sharesVin, ticked, onTick }) {
  const { t } = useTranslation('assetList');
  const format = useFormat();
  const { standing, row } = useAssetRow({ asset, now, namesGroup });

  return (
    <SummaryRow
      {...row}
      summary={assetSummary(asset, standing, { t, format, now })}
      badges={[
        standing.findings[0]?.declined && { label: t('standing:declined') },
        sharesVin && { label: t('sameVin'), icon: Copy, tone: 'warn' },
        syncBadge(t, asset),
      ]}
      {...(onTick && tickBox(ticked, () => onTick(asset.id)))}
    />
  );
}

export default memo(AssetRow);
