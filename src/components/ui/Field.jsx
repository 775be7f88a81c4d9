import { useState } from 'react';
import { TextInput, useWindowDimensions, View } from 'react-native';
import { useLook } from '../../context/LookContext.jsx';
import { useMostGrowth } from '../../context/PinnedContext.jsx';
import { lineGrowth } from '../../look/textScale.js';
import { useAnnouncement } from './useAnnouncement.js';
import { INPUT_FACE } from '../../look/tokens.js';
import Text from './Text.jsx';

const SKINS = {
  page: {
    box: 'rounded-xl border bg-card pl-3',
    resting: 'border-edge',
    focused: 'border-link',
    invalid: 'border-alert bg-alert-wash',
    ink: 'ink',
    soft: 'muted',
    alert: 'alert',
  },
  brand: {
    box: 'border-b',
    resting: 'border-brand-mist',
    focused: 'border-white',
    invalid: 'border-brand-alert',
    ink: 'white',
    soft: 'brand-mist',
    alert: 'brand-alert',
  },
};

// `trailing` is a button inside the box. Other props go to the TextInput.
// Large text stops growing where the placeholder, or `fitsLetters` letters, would be cut off.
export default function Field({
  label,
  hint,
  warning,
  error,
  icon: Icon,
  trailing,
  fitsLetters,
  skin = 'page',
  style,
  onBlur,
  ...input
}) {
  const { tw, colors, cramped } = useLook();
  const { width } = useWindowDimensions();
  const hintLetters =
    input.value || input.multiline ? 0 : (input.placeholder?.length ?? 0);
  const mostGrowth = Math.min(
    useMostGrowth('md'),
    lineGrowth(fitsLetters ?? hintLetters, width),
  );
  const [focused, setFocused] = useState(false);
  const look = SKINS[skin];
  const edge = focused ? look.focused : look.resting;
  useAnnouncement(error);
  return (
    <View style={[tw`gap-1.5`, style]}>
      {label ? (
        <Text weight="semibold" color={look.ink}>
          {label}
        </Text>
      ) : null}
      <View
        style={tw`flex-row items-center gap-2 ${look.box} ${error ? look.invalid : edge}`}
      >
        {Icon && !cramped && <Icon size={20} color={colors[look.soft]} />}
        <TextInput
          aria-label={label}
          accessibilityHint={error || warning || hint}
          maxFontSizeMultiplier={mostGrowth}
          placeholderTextColor={colors[look.soft]}
          textAlignVertical={input.multiline ? 'top' : 'center'}
          // iOS moves a field above the keyboard only if it does not scroll itself.
          scrollEnabled={false}
          onFocus={() => setFocused(true)}
          onBlur={event => {
            setFocused(false);
            onBlur?.(event);
          }}
          style={[
            INPUT_FACE,
            tw`min-h-12 min-w-0 flex-1 py-3 pl-0 text-${look.ink}`,
            !trailing && tw`pr-3`,
            input.multiline && tw`min-h-22`,
          ]}
          {...input}
        />
        {trailing}
      </View>
      {error ? (
        <Text role="alert" weight="medium" color={look.alert}>
          {error}
        </Text>
      ) : null}
      {!error && warning ? <Text tone="warn">{warning}</Text> : null}
      {!error && hint ? (
        <Text size="xs" color={look.soft}>
          {hint}
        </Text>
      ) : null}
    </View>
  );
}
