import Link2 from 'lucide-react-native/icons/link-2';
import { useTranslation } from 'react-i18next';
import FailedBackupNotice from '../../components/backup/FailedBackupNotice.jsx';
import DifferingScanNotice from '../../components/scanner/DifferingScanNotice.jsx';
import Notice from '../../components/ui/Notice.jsx';
import { useSharerName } from '../../components/connections/useSharerName.js';

export default function TestNotices({ test, rescanned, differingScan }) {
  const { t } = useTranslation('capture');
  const sharerName = useSharerName(test);
  return (
    <>
      {differingScan && <DifferingScanNotice scan={differingScan} />}
      {rescanned && (
        <Notice
          role="status"
          tone="info"
          title={t('duplicate.title')}
          body={t('duplicate.body')}
        />
      )}
      {sharerName ? (
        <Notice
          tone="info"
          icon={Link2}
          title={t('detail.sharedBy', { name: sharerName })}
          body={t('detail.readOnly')}
        />
      ) : null}
      {test.syncState === 'failed' && (
        <FailedBackupNotice
          title={t('detail.notBackedUp')}
          failure={test.failure}
        />
      )}
    </>
  );
}
