import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import CloudDownload from 'lucide-react-native/icons/cloud-download';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';
import Button from '../../components/Button.jsx';
import ErrorNotice from '../../components/ErrorNotice.jsx';
import Notice from '../../components/Notice.jsx';
import ProgressBar from '../../components/ProgressBar.jsx';
import { useAction } from '../../hooks/useAction.js';
import { useErrorText } from '../../hooks/useErrorText.js';
import {
  discardRefused,
  retryFailed,
  selectSyncStatus,
} from '../../Store/syncStatus.js';

export default function SyncNotices() {
  const { t } = useTranslation('home');
  const dispatch = useDispatch();
  const errorText = useErrorText();
  const {
    online,
    progress,
    waitingTestCount,
    failedCount,
    discardableCount,
    failure,
  } = useSelector(selectSyncStatus);
  const retry = useAction(() => dispatch(retryFailed()));
  const discard = useAction(() => dispatch(discardRefused()));
  return (
    <>
      {online === false && (
        <Notice
          role="status"
          icon={WifiOff}
          title={t('offline.title')}
          body={
            waitingTestCount
              ? t('offline.waiting', { count: waitingTestCount })
              : t('offline.nothingWaiting')
          }
        />
      )}
      {online && failure !== null && failedCount === 0 && (
        <Notice
          role="status"
          icon={CloudAlert}
          title={t('delayed')}
          body={errorText({ code: failure })}
        />
      )}
      {failedCount > 0 && (
        <Notice
          role="alert"
          tone="bad"
          icon={CloudAlert}
          title={t('failed', { count: failedCount })}
          body={errorText({ code: failure })}
          action={{
            label: t('common:retry'),
            busy: retry.busy,
            onPress: retry.run,
          }}
        />
      )}
      {discardableCount > 0 && (
        <Button
          variant="dangerOutline"
          label={t('discardRefused')}
          busy={discard.busy}
          onPress={discard.run}
        />
      )}
      <ErrorNotice error={retry.error ?? discard.error} />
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
