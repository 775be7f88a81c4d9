import { View } from 'react-native';
import { useLook } from '../../context/LookContext.jsx';
import Gradient from './Gradient.jsx';
import Text from './Text.jsx';
import Touchable from './Touchable.jsx';

// Tiles share a wrapping row. One with a `tone` is filled, unless its figure is zero.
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
  return (
    <Tile
      accessible
      style={tw`shrink grow ${cramped ? 'min-w-[45%]' : 'min-w-[20%]'}`}
      {...(onPress && {
        'aria-label': `${label}: ${figure}`,
        onPress: () => onPress(),
      })}
    >
      <Face
        {...(filled && { tone })}
        style={[
          tw`grow rounded-2xl py-2.5 ${narrow ? 'px-[7px]' : 'px-2.5'}`,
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
