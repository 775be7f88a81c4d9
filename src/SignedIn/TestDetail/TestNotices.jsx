import Check from 'lucide-react-native/icons/check';
import Link2 from 'lucide-react-native/icons/link-2';
import { useTranslation } from 'react-i18next';
import FailedBackupNotice from '../../components/backup/FailedBackupNotice.jsx';
import DifferingScanNotice from '../../components/scanner/DifferingScanNotice.jsx';
import Notice from '../../components/ui/Notice.jsx';
import { useSharerName } from '../../components/connections/useSharerName.js';
import { useFindingsBeside } from '../../components/tests/useFindingsBeside.js';
import { STATUS_TONES } from '../../look/tokens.js';
import { stillOpenNotice } from '../../present/rowSummaries.js';

export default function TestNotices({
  test,
  asset,
  justSaved,
  rescanned,
  differingScan,
}) {
  const { t } = useTranslation('testDetail');
  const sharerName = useSharerName(test);
  const stillOpen = stillOpenNotice(t, useFindingsBeside(test, asset), asset);
  return (
    <>
      {/* A toast would lie over the verdict, and its green would say Good. */}
      {justSaved && (
        <Notice
          role="status"
          tone="info"
          icon={Check}
          title={t('capture:review.saved')}
        />
      )}
      {differingScan && <DifferingScanNotice scan={differingScan} />}
      {rescanned && (
        <Notice
          role="status"
          tone="info"
          title={t('capture:duplicate.title')}
          body={t('capture:duplicate.body')}
        />
      )}
      {sharerName ? (
        <Notice
          tone="info"
          icon={Link2}
          title={t('sharedBy', { name: sharerName })}
          body={t('readOnly')}
        />
      ) : null}
      {test.syncState === 'failed' && (
        <FailedBackupNotice
          title={t(test.refusedDelete ? 'notDeleted' : 'notBackedUp')}
          failure={test.failure}
        />
      )}
      {stillOpen && (
        <Notice
          tone={STATUS_TONES[stillOpen.status]}
          title={stillOpen.title}
          body={stillOpen.body}
        />
      )}
    </>
  );
}
