import { useId } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';
import { useLook } from '../../context/LookContext.jsx';
import { GRADIENTS } from '../../look/tokens.js';

export default function Gradient({ tone, style, children, ...props }) {
  const { tw } = useLook();
  const id = `gradient${useId().replace(/\W/g, '')}`;
  const [from, to] = GRADIENTS[tone];
  return (
    <View
      style={[tw`overflow-hidden`, { backgroundColor: from }, style]}
      {...props}
    >
      <View aria-hidden style={StyleSheet.absoluteFill}>
        <Svg
          width="100%"
          height="100%"
          viewBox="0 0 100 100"
          preserveAspectRatio="none"
        >
          <Defs>
            <LinearGradient id={id} x1="0" y1="0" x2="1" y2="1">
              <Stop offset="0" stopColor={from} />
              <Stop offset="1" stopColor={to} />
            </LinearGradient>
          </Defs>
          <Rect width="100" height="100" fill={`url(#${id})`} />
        </Svg>
      </View>
      <View style={tw`grow`}>{children}</View>
    </View>
  );
}
