import { useEffect, useState } from 'react';
import { AccessibilityInfo, Animated, Easing } from 'react-native';

const ENTRANCE_MS = 220;

// A value that runs from `from` to `to` once, when the component appears. With reduced motion it jumps there.
export function useEntrance(
  from,
  to,
  { duration = ENTRANCE_MS, easing, useNativeDriver = true } = {},
) {
  const [value] = useState(() => new Animated.Value(from));
  useEffect(() => {
    const animation = Animated.timing(value, {
      toValue: to,
      duration,
      easing: easing ?? Easing.out(Easing.cubic),
      useNativeDriver,
    });
    animation.start();
    AccessibilityInfo.isReduceMotionEnabled().then(
      reduced => reduced && value.setValue(to),
    );
    return () => animation.stop();
  }, [value, to, duration, easing, useNativeDriver]);
  return value;
}
