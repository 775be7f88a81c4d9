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
  const { tw, narrow } = useLook();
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
    // Side by side, they leave a small phone room for the frame.
    const half = narrow && tw`flex-1 px-1`;
    return (
      <Card style={tw`gap-2 p-3`}>
        {showsTips && <CaptureTips />}
        <View style={tw`gap-2 ${narrow ? 'flex-row' : ''}`}>
          <Button
            icon={!narrow && ImageIcon}
            label={t('pickImage')}
            onPress={pickImage}
            style={half}
          />
          <Button
            variant="secondary"
            icon={!narrow && Camera}
            label={t('takeStill')}
            onPress={takeStill}
            style={half}
          />
        </View>
      </Card>
    );
  }
  return (
    <View style={tw`flex-row flex-wrap gap-3`}>
      <Button
        variant="onCamera"
        icon={!narrow && ImageIcon}
        label={t('gallery')}
        onPress={pickImage}
        style={tw`shrink grow`}
      />
      <Button
        variant="onCamera"
        icon={!narrow && QrCode}
        label={t('samples.title')}
        onPress={onSamples}
        style={tw`shrink grow`}
      />
    </View>
  );
}
