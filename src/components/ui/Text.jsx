import { Text as NativeText } from 'react-native';
import { useLook } from '../../context/LookContext.jsx';
import { useMostGrowth } from '../../context/PinnedContext.jsx';
import { FONTS, TYPE_SIZES } from '../../look/tokens.js';

// `color` names a role. `tone` takes a tone's ink instead.
export default function Text({
  size = 'sm',
  weight = 'regular',
  color = 'ink',
  tone,
  style,
  ...props
}) {
  const { colors, tones } = useLook();
  const mostGrowth = useMostGrowth(size);
  const [fontSize, lineHeight] = TYPE_SIZES[size];
  const face = {
    fontFamily: FONTS[weight],
    fontSize,
    lineHeight,
    color: tone ? tones[tone].ink : colors[color],
  };
  return (
    <NativeText
      maxFontSizeMultiplier={mostGrowth}
      style={[face, style]}
      {...props}
    />
  );
}
