import Camera from 'lucide-react-native/icons/camera';
import ImageIcon from 'lucide-react-native/icons/image';
import QrCode from 'lucide-react-native/icons/qr-code';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Button from '../../components/ui/Button.jsx';
import Card from '../../components/ui/Card.jsx';
import ProgressBar from '../../components/ui/ProgressBar.jsx';
import Text from '../../components/ui/Text.jsx';
import { useDevice } from '../../context/DeviceContext.jsx';
import { useLook } from '../../context/LookContext.jsx';
import CaptureTips from './CaptureTips.jsx';

export default function CaptureControls({
  photo,
  struggling,
  showsTips,
  onSamples,
}) {
  const { t } = useTranslation('capture');
  const { tw } = useLook();
  const { photos } = useDevice();
  const pickImage = () => photo.run(() => photos.pickFromGallery(), 'gallery');
  const takeStill = () => photo.run(() => photos.takeStill(), 'live');

  if (photo.progress !== null) {
    return (
      <Card>
        <Text size="md" weight="semibold">
          {t('readingPhoto')}
        </Text>
        <ProgressBar label={t('readingPhoto')} progress={photo.progress} />
        <Button
          variant="secondary"
          label={t('common:cancel')}
          onPress={photo.cancel}
        />
      </Card>
    );
  }
  if (struggling) {
    return (
      <Card style={tw`gap-2 p-3`}>
        {showsTips && <CaptureTips />}
        <Button icon={ImageIcon} label={t('pickImage')} onPress={pickImage} />
        <Button
          variant="secondary"
          icon={Camera}
          label={t('takeStill')}
          onPress={takeStill}
        />
      </Card>
    );
  }
  return (
    <View style={tw`flex-row flex-wrap gap-3`}>
      <Button
        variant="onCamera"
        icon={ImageIcon}
        label={t('gallery')}
        onPress={pickImage}
        style={tw`shrink grow`}
      />
      <Button
        variant="onCamera"
        icon={QrCode}
        label={t('samples.title')}
        onPress={onSamples}
        style={tw`shrink grow`}
      />
    </View>
  );
}
