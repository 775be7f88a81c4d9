import Flag from 'lucide-react-native/icons/flag';
import { Animated, Easing, View } from 'react-native';
import { useEntrance } from '../../../components/ui/useEntrance.js';
import { useLook } from '../../../context/LookContext.jsx';

// It outlasts the screen's own entrance, which would otherwise hide it.
const BURST = { duration: 900, easing: Easing.linear };
const SPARK_ANGLES = [0, 45, 90, 135, 180, 225, 270, 315];

// Marks the end of a round. It is a flag in the brand's colour, since a green tick would say Good.
export default function Flourish() {
  const { tw, colors } = useLook();
  const time = useEntrance(0, 1, BURST);
  const over = (inputRange, outputRange) =>
    time.interpolate({ inputRange, outputRange, extrapolate: 'clamp' });
  return (
    <View
      aria-hidden
      testID="flourish"
      style={tw`h-11 w-11 items-center justify-center`}
    >
      {SPARK_ANGLES.map(angle => (
        <Animated.View
          key={angle}
          style={[
            tw`absolute h-2 w-1 rounded-full bg-brand-ink`,
            {
              opacity: over([0.5, 0.6, 1], [0, 1, 0]),
              transform: [
                { rotate: `${angle}deg` },
                { translateY: over([0.5, 0.7, 1], [-18, -30, -34]) },
              ],
            },
          ]}
        />
      ))}
      <Animated.View
        style={[
          tw`h-11 w-11 items-center justify-center rounded-full bg-brand`,
          { transform: [{ scale: over([0.3, 0.55, 0.7], [0, 1.15, 1]) }] },
        ]}
      >
        <Flag size={20} color={colors.white} />
      </Animated.View>
    </View>
  );
}
