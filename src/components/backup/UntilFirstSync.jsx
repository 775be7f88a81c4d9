import CloudOff from 'lucide-react-native/icons/cloud-off';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { useSelector } from 'react-redux';
import { useLook } from '../../context/LookContext.jsx';
import { selectSyncStatus } from '../../Store/syncStatus.js';
import EmptyState from '../ui/EmptyState.jsx';

// Holds back a list's empty state until the server has been heard, so that nobody enters their fleet twice.
export default function UntilFirstSync({ children }) {
  const { t } = useTranslation('sync');
  const { tw, colors } = useLook();
  const { online, failure, downloaded } = useSelector(selectSyncStatus);
  if (downloaded) {
    return children;
  }
  return online === false || failure ? (
    <EmptyState
      icon={CloudOff}
      tone="neutral"
      title={t('notDownloaded.title')}
      hint={t('notDownloaded.hint')}
    />
  ) : (
    <ActivityIndicator
      size="large"
      aria-label={t('common:loading')}
      color={colors.link}
      style={tw`grow`}
    />
  );
}
