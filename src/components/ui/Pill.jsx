import { View } from 'react-native';
import { useLook } from '../../context/LookContext.jsx';
import Text from './Text.jsx';

// Filled colour is for what needs someone, so a good one has no ground.
export default function Pill({ label, icon: Icon, tone = 'neutral' }) {
  const { tw, tones, textScale } = useLook();
  const { ink, ground } = tones[tone];
  return (
    <View
      style={[
        tw`shrink flex-row items-center gap-1 rounded-[20px] py-1`,
        tone !== 'good' && [tw`px-2`, { backgroundColor: ground }],
      ]}
    >
      {Icon && <Icon size={14 * textScale} style={tw`shrink-0`} color={ink} />}
      <Text size="xs" weight="semibold" tone={tone} style={tw`shrink`}>
        {label}
      </Text>
    </View>
  );
}
