import { Text as NativeText } from 'react-native';
import { useLook } from '../context/LookContext.jsx';
import { FONTS, TYPE_SIZES } from '../look/tokens.js';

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
  const [fontSize, lineHeight] = TYPE_SIZES[size];
  const face = {
    fontFamily: FONTS[weight],
    fontSize,
    lineHeight,
    color: tone ? tones[tone].ink : colors[color],
  };
  return <NativeText style={[face, style]} {...props} />;
}
