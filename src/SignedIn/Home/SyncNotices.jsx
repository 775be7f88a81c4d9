import CloudDownload from 'lucide-react-native/icons/cloud-download';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';
import Button from '../../components/ui/Button.jsx';
import Dialog from '../../components/ui/Dialog.jsx';
import { cutOffText } from '../../components/backup/cutOffText.js';
import FailedBackupNotice from '../../components/backup/FailedBackupNotice.jsx';
import Notice from '../../components/ui/Notice.jsx';
import ProgressBar from '../../components/ui/ProgressBar.jsx';
import { discardRefused, selectSyncStatus } from '../../Store/syncStatus.js';
import StrandedNotices from './StrandedNotices.jsx';

export default function SyncNotices() {
  const { t } = useTranslation('home');
  const dispatch = useDispatch();
  const {
    online,
    connected,
    progress,
    waitingCount,
    failedCount,
    discardableCount,
    failure,
  } = useSelector(selectSyncStatus);
  const [discarding, setDiscarding] = useState(false);
  return (
    <>
      {online === false && (
        <Notice
          role="status"
          icon={connected ? CloudOff : WifiOff}
          title={cutOffText(t, { connected })}
          body={
            waitingCount
              ? t('account:backup.waiting', { count: waitingCount })
              : t('sync:cutOff.resumes')
          }
        />
      )}
      {online && failure !== null && failedCount === 0 && (
        <FailedBackupNotice
          role="status"
          tone="warn"
          title={t('delayed')}
          failure={failure}
        />
      )}
      {failedCount > 0 && (
        <FailedBackupNotice
          role="alert"
          title={t('failed', { count: failedCount })}
          failure={failure}
        />
      )}
      {discardableCount > 0 && (
        <Button
          variant="dangerOutline"
          label={t('discardRefused')}
          onPress={() => setDiscarding(true)}
        />
      )}
      <Dialog
        visible={discarding}
        tone="bad"
        title={t('common:discard.title')}
        body={t('discardRefusedBody')}
        confirmLabel={t('common:discard.leave')}
        onConfirm={() => dispatch(discardRefused())}
        onClose={() => setDiscarding(false)}
      />
      <StrandedNotices />
      {progress !== null && (
        <Notice tone="info" icon={CloudDownload} title={t('downloading')}>
          <ProgressBar
            label={t('downloading')}
            progress={progress}
            track="card"
          />
        </Notice>
      )}
    </>
  );
}
