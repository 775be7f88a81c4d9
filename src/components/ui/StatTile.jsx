import { View } from 'react-native';
import { useLook } from '../../context/LookContext.jsx';
import Gradient from './Gradient.jsx';
import Text from './Text.jsx';
import Touchable from './Touchable.jsx';

// Up to three share a wrapping row.
export default function StatTile({ tone, icon: Icon, figure, label, onPress }) {
  const { tw, colors } = useLook();
  const Tile = onPress ? Touchable : View;
  return (
    <Tile
      accessible
      style={tw`min-w-[30%] shrink grow`}
      {...(onPress && {
        'aria-label': `${label}: ${figure}`,
        onPress: () => onPress(),
      })}
    >
      <Gradient tone={tone} style={tw`grow rounded-2xl p-3`}>
        <View style={tw`flex-row items-center justify-between gap-1 pb-1`}>
          <Text size="verdict" weight="bold" color="white">
            {figure}
          </Text>
          <View
            style={tw`h-8 w-8 items-center justify-center rounded-full bg-glass`}
          >
            <Icon size={18} color={colors.white} />
          </View>
        </View>
        <Text weight="medium" color="white">
          {label}
        </Text>
      </Gradient>
    </Tile>
  );
}
