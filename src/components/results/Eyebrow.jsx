import { View } from 'react-native';
import { useLook } from '../../context/LookContext.jsx';
import Text from '../ui/Text.jsx';

// The small line above a verdict that says what was judged.
export default function Eyebrow({ icon: Icon, color, children }) {
  const { tw, colors } = useLook();
  return (
    <View style={tw`flex-row items-center gap-1.5`}>
      <Icon size={16} color={colors[color]} />
      <Text
        size="xs"
        weight="semibold"
        color={color}
        style={tw`shrink uppercase tracking-[0.6px]`}
      >
        {children}
      </Text>
    </View>
  );
}
