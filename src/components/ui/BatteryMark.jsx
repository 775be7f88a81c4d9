import Svg, { Path } from 'react-native-svg';
import { useLook } from '../../context/LookContext.jsx';
import { MARK } from '../../look/mark.js';

export default function BatteryMark({ width }) {
  const { colors } = useLook();
  return (
    <Svg
      width={width}
      height={(width * MARK.height) / MARK.width}
      viewBox={`0 0 ${MARK.width} ${MARK.height}`}
    >
      {MARK.parts.map(({ color, path, lineWidth }) => (
        <Path
          key={color}
          d={path}
          fill={lineWidth ? 'none' : colors[color]}
          stroke={lineWidth ? colors[color] : 'none'}
          strokeWidth={lineWidth}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      ))}
    </Svg>
  );
}
