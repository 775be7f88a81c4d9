import { useEffect, useState } from 'react';
import { Animated, Easing } from 'react-native';

const ENTRANCE_MS = 220;

// A value that runs from `from` to `to` once, when the component appears.
export function useEntrance(from, to, duration = ENTRANCE_MS, easing) {
  const [value] = useState(() => new Animated.Value(from));
  useEffect(() => {
    const animation = Animated.timing(value, {
      toValue: to,
      duration,
      easing: easing ?? Easing.out(Easing.cubic),
      useNativeDriver: true,
    });
    animation.start();
    return () => animation.stop();
  }, [value, to, duration, easing]);
  return value;
}
