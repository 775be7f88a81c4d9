import CameraOff from 'lucide-react-native/icons/camera-off';
import Settings from 'lucide-react-native/icons/settings';
import { useTranslation } from 'react-i18next';
import { useDevice } from '../../context/DeviceContext.jsx';
import Button from '../ui/Button.jsx';
import EmptyState from '../ui/EmptyState.jsx';

// `cause` is 'denied', 'missing' or 'failed'.
export default function NoCamera({ cause, onRetry }) {
  const { t } = useTranslation('capture');
  const { permissions } = useDevice();
  return (
    <EmptyState
      onDark
      icon={CameraOff}
      title={t(`camera.${cause}.title`)}
      hint={t(`camera.${cause}.hint`)}
    >
      {cause === 'denied' && (
        <Button
          icon={Settings}
          label={t('camera.openSettings')}
          onPress={() => permissions.openSettings()}
        />
      )}
      {cause === 'failed' && (
        <Button label={t('common:retry')} onPress={onRetry} />
      )}
    </EmptyState>
  );
}
