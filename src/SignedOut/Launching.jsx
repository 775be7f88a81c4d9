import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useLook } from '../context/LookContext.jsx';
import BatteryMark from '../components/ui/BatteryMark.jsx';

export default function Launching() {
  const { t } = useTranslation();
  const { tw } = useLook();
  return (
    <View
      accessible
      role="progressbar"
      aria-label={t('loading')}
      style={tw`flex-1 items-center justify-center bg-brand-page`}
    >
      <BatteryMark width={136} />
    </View>
  );
}
