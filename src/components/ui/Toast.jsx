import { useEffect } from 'react';
import { Animated, Easing, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useLook } from '../../context/LookContext.jsx';
import { useAnnouncement } from './useAnnouncement.js';
import { useEntrance } from './useEntrance.js';
import { GRADIENTS } from '../../look/tokens.js';
import { IGNORE_TOUCHES } from '../../look/touches.js';
import { TONE_ICONS } from './icons.js';
import Text from './Text.jsx';
import Touchable from './Touchable.jsx';

// Clears the tallest header, so that Back and Edit stay in reach.
const UNDER_HEADER = 76;
const FROM_LEFT = { transformOrigin: 'left' };

export default function Toast({
  message,
  tone = 'good',
  action,
  durationMs = action ? 6000 : 3000,
  onHide,
}) {
  const { tw, colors } = useLook();
  const { top } = useSafeAreaInsets();
  const translateY = useEntrance(-8, 0);
  const timeLeft = useEntrance(1, 0, {
    duration: durationMs,
    easing: Easing.linear,
  });
  const Icon = TONE_ICONS[tone];
  useAnnouncement(message);

  useEffect(() => {
    const timer = setTimeout(onHide, durationMs);
    return () => clearTimeout(timer);
  }, [onHide, durationMs]);

  return (
    <Animated.View
      role="status"
      style={[
        tw`absolute inset-x-4 overflow-hidden rounded-xl`,
        // What it covers must keep working.
        !action && IGNORE_TOUCHES,
        {
          top: top + UNDER_HEADER,
          backgroundColor: GRADIENTS[tone][0],
          transform: [{ translateY }],
        },
      ]}
    >
      <View style={tw`min-h-12 flex-row items-center gap-3 pl-4`}>
        <Icon size={20} color={colors.white} />
        <Text weight="semibold" color="white" style={tw`flex-1 py-3 pr-2`}>
          {message}
        </Text>
        {action && (
          <Touchable
            onPress={() => {
              onHide();
              action.onPress();
            }}
            style={tw`min-h-12 justify-center px-4`}
          >
            <Text size="md" weight="bold" color="white" style={tw`underline`}>
              {action.label}
            </Text>
          </Touchable>
        )}
      </View>
      <Animated.View
        style={[
          tw`h-1 bg-white opacity-60`,
          FROM_LEFT,
          { transform: [{ scaleX: timeLeft }] },
        ]}
      />
    </Animated.View>
  );
}
