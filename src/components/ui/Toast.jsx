import { useEffect } from 'react';
import { Animated, Easing, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useLook } from '../../context/LookContext.jsx';
import { useAnnouncement } from './useAnnouncement.js';
import { useEntrance } from './useEntrance.js';
import { GRADIENTS } from '../../look/tokens.js';
import { IGNORE_TOUCHES, PASS_TOUCHES } from '../../look/touches.js';
import { TONE_ICONS } from './icons.js';
import Text from './Text.jsx';
import Touchable from './Touchable.jsx';

// Clears the tallest header's buttons, and ends above a verdict's word.
const UNDER_HEADER = 58;
const LIFTED = { boxShadow: '0 4px 12px rgba(0, 0, 0, 0.25)' };
const FROM_LEFT = { transformOrigin: 'left' };

// It is only as wide as its words, and only its action takes touches, so what it covers keeps working.
export default function Toast({
  message,
  tone = 'good',
  action,
  durationMs = action ? 6000 : 3000,
  onHide,
}) {
  const { tw, colors, cramped } = useLook();
  const { top } = useSafeAreaInsets();
  const translateY = useEntrance(-8, 0);
  const timeLeft = useEntrance(1, 0, {
    duration: durationMs,
    easing: Easing.linear,
  });
  const Icon = TONE_ICONS[tone];
  // Green over a failed test would read as its verdict.
  const [, backgroundColor] = GRADIENTS[tone === 'good' ? 'neutral' : tone];
  useAnnouncement(message);

  useEffect(() => {
    const timer = setTimeout(onHide, durationMs);
    return () => clearTimeout(timer);
  }, [onHide, durationMs]);

  return (
    <View
      style={[
        tw`absolute inset-x-4 items-center`,
        PASS_TOUCHES,
        { top: top + UNDER_HEADER },
      ]}
    >
      <Animated.View
        role="status"
        style={[
          tw`max-w-full flex-row overflow-hidden rounded-2xl border-2 border-card`,
          PASS_TOUCHES,
          LIFTED,
          { backgroundColor, transform: [{ translateY }] },
        ]}
      >
        <View
          style={[
            tw`shrink flex-row items-center gap-2 px-3.5 py-2`,
            IGNORE_TOUCHES,
          ]}
        >
          {!cramped && (
            <Icon size={18} color={colors.white} style={tw`shrink-0`} />
          )}
          <Text weight="semibold" color="white" style={tw`shrink`}>
            {message}
          </Text>
        </View>
        {action && (
          <Touchable
            onPress={() => {
              onHide();
              action.onPress();
            }}
            style={tw`min-h-12 min-w-12 justify-center pl-1 pr-3.5`}
          >
            <Text weight="bold" color="white" style={tw`underline`}>
              {action.label}
            </Text>
          </Touchable>
        )}
        <Animated.View
          style={[
            tw`absolute inset-x-0 bottom-0 h-0.75 bg-white opacity-60`,
            IGNORE_TOUCHES,
            FROM_LEFT,
            { transform: [{ scaleX: timeLeft }] },
          ]}
        />
      </Animated.View>
    </View>
  );
}
