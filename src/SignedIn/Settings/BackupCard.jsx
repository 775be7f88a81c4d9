import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import CloudCheck from 'lucide-react-native/icons/cloud-check';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { cutOffText } from '../../components/backup/cutOffText.js';
import Card from '../../components/ui/Card.jsx';
import IconButton from '../../components/ui/IconButton.jsx';
import MenuRow from '../../components/ui/MenuRow.jsx';
import Notice from '../../components/ui/Notice.jsx';
import { useFormat } from '../../context/LocaleContext.jsx';
import { useLook } from '../../context/LookContext.jsx';
import { useAction } from '../../hooks/useAction.js';
import { useErrorText } from '../../components/ui/useErrorText.js';
import { retryFailed, selectSyncStatus } from '../../Store/syncStatus.js';

function lookOf({ online, failure, waitingCount, lastBackedUpAt }) {
  if (!online) {
    return { icon: CloudOff, tone: 'warn' };
  }
  if (failure) {
    return { icon: CloudAlert, tone: 'bad' };
  }
  return waitingCount > 0 || !lastBackedUpAt
    ? { icon: CloudUpload, tone: 'info' }
    : { icon: CloudCheck, tone: 'good' };
}

export default function BackupCard() {
  const { t } = useTranslation('account');
  const { tw, colors } = useLook();
  const dispatch = useDispatch();
  const format = useFormat();
  const errorText = useErrorText();
  const status = useSelector(selectSyncStatus);
  const backUp = useAction(() => dispatch(retryFailed()));
  const { icon, tone } = lookOf(status);
  const failure = status.failure && errorText({ code: status.failure });
  const [title, body] = [
    status.waitingCount > 0 &&
      t('backup.waiting', { count: status.waitingCount }),
    status.online ? failure : cutOffText(t, status),
    !status.online && t('sync:cutOff.resumes'),
  ].filter(Boolean);

  return (
    <Card flush>
      <MenuRow
        icon={icon}
        tone={tone}
        title={t('backup.title')}
        subtitle={
          status.lastBackedUpAt
            ? format.when(status.lastBackedUpAt)
            : t('backup.never')
        }
        trailing={
          backUp.busy ? (
            <ActivityIndicator
              aria-label={t('backup.busy')}
              color={colors.link}
              style={tw`-mr-3 h-12 w-12`}
            />
          ) : (
            <IconButton
              icon={RefreshCw}
              color="link"
              label={t('backup.now')}
              onPress={backUp.run}
              style={tw`-mr-3`}
            />
          )
        }
      />
      {title ? (
        <View style={tw`px-4 pb-3 pt-1`}>
          <Notice tone={tone} title={title} body={body} />
        </View>
      ) : null}
    </Card>
  );
}
