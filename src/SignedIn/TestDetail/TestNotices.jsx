import Link2 from 'lucide-react-native/icons/link-2';
import { useTranslation } from 'react-i18next';
import FailedBackupNotice from '../../components/backup/FailedBackupNotice.jsx';
import DifferingScanNotice from '../../components/scanner/DifferingScanNotice.jsx';
import Notice from '../../components/ui/Notice.jsx';
import { useSharerName } from '../../components/connections/useSharerName.js';

export default function TestNotices({ test, rescanned, differingScan }) {
  const { t } = useTranslation('testDetail');
  const sharerName = useSharerName(test);
  return (
    <>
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
    </>
  );
}
