import { useMemo, useState } from 'react';
import { View } from 'react-native';
import Svg, { G, Line } from 'react-native-svg';
import { useFormat } from '../../context/LocaleContext.jsx';
import { useLook } from '../../context/LookContext.jsx';
import { IGNORE_TOUCHES } from '../../look/touches.js';
import ChartLabel from './ChartLabel.jsx';

function HealthAxis({ chart: { plot, healthTicks } }) {
  const { colors } = useLook();
  const format = useFormat();
  return healthTicks.map(({ pct, y, isLimit }) => (
    <G key={pct}>
      {!isLimit && (
        <Line
          x1={plot.left}
          x2={plot.right}
          y1={y}
          y2={y}
          stroke={colors.line}
        />
      )}
      <ChartLabel x={0} y={y + 4} anchor="start" alert={isLimit}>
        {format.percent(pct)}
      </ChartLabel>
    </G>
  ));
}

// A state-of-health plot as wide as its parent. `layOut(size)` gives the geometry, and `draw(chart)` its marks.
// `label` says in words what it shows.
export default function ChartCanvas({ height, label, layOut, draw, onTap }) {
  const { colors } = useLook();
  const [width, setWidth] = useState(0);
  const chart = useMemo(
    () => (width > 0 ? layOut({ width, height }) : undefined),
    [layOut, width, height],
  );
  return (
    <View
      accessible
      role="img"
      aria-label={label}
      style={{ height }}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
      // The whole plot is one target, since a gloved finger cannot hit a dot.
      onStartShouldSetResponder={chart && (() => true)}
      onResponderRelease={({ nativeEvent }) =>
        onTap(chart, nativeEvent.locationX, nativeEvent.locationY)
      }
    >
      {chart && (
        <View style={IGNORE_TOUCHES}>
          <Svg width={width} height={height}>
            <HealthAxis chart={chart} />
            {draw(chart)}
            <Line
              x1={chart.plot.left}
              x2={chart.plot.right}
              y1={chart.limitY}
              y2={chart.limitY}
              stroke={colors.alert}
              strokeDasharray="4 4"
            />
          </Svg>
        </View>
      )}
    </View>
  );
}
