import Svg, { Path, Rect } from 'react-native-svg';
import { useLook } from '../context/LookContext.jsx';

export default function BatteryMark({ width }) {
  const { colors } = useLook();
  return (
    <Svg width={width} height={(width * 132) / 170} viewBox="0 0 170 132">
      <Rect x="24" width="28" height="24" rx="6" fill={colors.ink} />
      <Rect x="118" width="28" height="24" rx="6" fill={colors.terminal} />
      <Rect y="16" width="170" height="116" rx="18" fill={colors.brand} />
      <Path
        d="M0 42v-8a18 18 0 0 1 18-18h134a18 18 0 0 1 18 18v8z"
        fill={colors['brand-deep']}
      />
      <Path
        d="M26 88h30l20 22 34-44h34"
        fill="none"
        stroke={colors.white}
        strokeWidth="10"
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </Svg>
  );
}
