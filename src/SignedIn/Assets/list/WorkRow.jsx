import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { syncBadge } from '../../../components/backup/syncBadge.js';
import SummaryRow from '../../../components/tests/SummaryRow.jsx';
import { useFormat } from '../../../context/LocaleContext.jsx';
import { workReason } from '../../../present/workReason.js';
import { useAssetRow } from './useAssetRow.js';

// An asset with the finding that put it on this list.
function WorkRow({ asset, list, now, namesGroup }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { standing, row } = useAssetRow({ asset, now, namesGroup });
  const reason = workReason(list, { asset, standing }, { t, format, now });
  return (
    <SummaryRow
      {...row}
      detail={reason.detail ?? row.detail}
      summary={reason}
      badges={[syncBadge(t, asset)]}
    />
  );
}

export default memo(WorkRow);
