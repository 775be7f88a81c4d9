import { View } from 'react-native';
import { useLook } from '../../context/LookContext.jsx';
import { GAUGE_ZONES } from '../../look/tokens.js';
import { IGNORE_TOUCHES } from '../../look/touches.js';

const CORNERS = [
  '-left-1 -top-1 rounded-tl-xl border-l-4 border-t-4',
  '-right-1 -top-1 rounded-tr-xl border-r-4 border-t-4',
  '-bottom-1 -left-1 rounded-bl-xl border-b-4 border-l-4',
  '-bottom-1 -right-1 rounded-br-xl border-b-4 border-r-4',
];

// Touches pass through to the camera, which focuses where it is tapped.
export default function FramingGuide({ width, height, tone, style }) {
  const { tw, colors } = useLook();
  const borderColor = GAUGE_ZONES[tone] ?? colors.frame;
  return (
    <View
      style={[tw`z-10 min-h-20 flex-row`, IGNORE_TOUCHES, { height }, style]}
    >
      <View style={tw`flex-1 bg-smoke`} />
      <View style={[tw`z-10`, { width }]}>
        {CORNERS.map(corner => (
          <View
            key={corner}
            style={[tw`absolute h-11 w-11 ${corner}`, { borderColor }]}
          />
        ))}
      </View>
      <View style={tw`flex-1 bg-smoke`} />
    </View>
  );
}
