import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { useServerData } from '../../hooks/useServerData.js';
import { loadTotals } from '../../Store/account/membership.js';
import { selectSyncStatus } from '../../Store/syncStatus.js';

// What the organization holds, on the server and waiting here. `text` has no figures until the server answers.
export function useTotals() {
  const { t } = useTranslation('membership');
  const { waitingCount } = useSelector(selectSyncStatus);
  const { data, error, reload } = useServerData(loadTotals, waitingCount);
  const text = data
    ? t('totals.both', {
        tests: t('totals.tests', { count: data.tests }),
        assets: t('totals.assets', { count: data.assets }),
      })
    : t('totals.unknown');
  return { totals: data, text, error, reload };
}
