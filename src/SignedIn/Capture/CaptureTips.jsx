import Focus from 'lucide-react-native/icons/focus';
import MoveVertical from 'lucide-react-native/icons/move-vertical';
import Sun from 'lucide-react-native/icons/sun';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Text from '../../components/ui/Text.jsx';
import { useLook } from '../../context/LookContext.jsx';

const TIPS = [
  ['glare', Sun],
  ['distance', MoveVertical],
  ['focus', Focus],
];

export default function CaptureTips() {
  const { t } = useTranslation('capture');
  const { tw, colors } = useLook();
  return (
    <View style={tw`gap-1.5`}>
      <Text role="heading" aria-level={2} size="md" weight="semibold">
        {t('tips.title')}
      </Text>
      {TIPS.map(([name, Icon]) => (
        <View key={name} style={tw`flex-row items-center gap-2`}>
          <Icon size={16} color={colors.link} />
          <Text style={tw`flex-1`}>{t(`tips.${name}`)}</Text>
        </View>
      ))}
    </View>
  );
}
