import { View } from 'react-native';
import { useLook } from '../../context/LookContext.jsx';
import Gradient from './Gradient.jsx';
import Text from './Text.jsx';
import Touchable from './Touchable.jsx';

// A tile with a `tone` is filled, unless its figure is zero.
// `wide` is for three to a row.
export default function StatTile({
  tone,
  icon: Icon,
  figure,
  label,
  onPress,
  wide = false,
}) {
  const { tw, colors, narrow, cramped } = useLook();
  const Tile = onPress ? Touchable : View;
  const isZero = String(figure) === '0';
  const filled = Boolean(tone) && !isZero;
  const Face = filled ? Gradient : View;
  const ink = (filled && 'white') || (isZero ? 'muted' : 'ink');
  // A long figure gives up size and then its icon, so that four tiles still share a line.
  const { length } = String(figure);
  const longSize = narrow ? 'md' : 'xl';
  const hasRoomForIcon = length <= (narrow ? 2 : 3);
  const isTight = narrow && !cramped;
  const leastWidth =
    (cramped && 'min-w-[48%]') || (narrow ? 'min-w-12' : 'min-w-18');
  return (
    <Tile
      accessible
      style={tw`shrink grow ${leastWidth}`}
      {...(onPress && {
        'aria-label': `${label}: ${figure}`,
        onPress: () => onPress(),
      })}
    >
      <Face
        {...(filled && { tone })}
        style={[
          tw`grow rounded-2xl py-2.5 ${isTight ? 'px-[7px]' : 'px-2.5'}`,
          !filled && tw`border border-line bg-card`,
        ]}
      >
        <View style={tw`min-h-8 flex-row items-center justify-between gap-1`}>
          <Text
            size={length > (wide ? 5 : 2) ? longSize : 'verdict'}
            weight="bold"
            color={ink}
          >
            {figure}
          </Text>
          {Icon && hasRoomForIcon && <Icon size={16} color={colors[ink]} />}
        </View>
        <Text size="xs" weight="semibold" color={ink}>
          {label}
        </Text>
      </Face>
    </Tile>
  );
}
