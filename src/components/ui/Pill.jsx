import { View } from 'react-native';
import { useLook } from '../../context/LookContext.jsx';
import Text from './Text.jsx';

export default function Pill({ label, icon: Icon, tone = 'neutral' }) {
  const { tw, tones, textScale } = useLook();
  const { ink, ground } = tones[tone];
  return (
    <View
      style={[
        tw`shrink flex-row items-center gap-1 rounded-[20px] px-2 py-1`,
        { backgroundColor: ground },
      ]}
    >
      {Icon && <Icon size={14 * textScale} style={tw`shrink-0`} color={ink} />}
      <Text size="xs" weight="semibold" tone={tone} style={tw`shrink`}>
        {label}
      </Text>
    </View>
  );
}
