import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { Circle, G, Path } from 'react-native-svg';
import { effectiveTime } from '../../../rules/history.js';
import { useFormat } from '../../context/LocaleContext.jsx';
import { useLook } from '../../context/LookContext.jsx';
import { healthChart, nearestPoint } from '../../present/chartGeometry.js';
import ChartCanvas from './ChartCanvas.jsx';
import ChartLabel from './ChartLabel.jsx';

const HEIGHT = 176;

// A hollow dot is a provisional figure, from a battery that was not charged.
function Dot({ point, color, radius }) {
  const { colors } = useLook();
  return (
    <Circle
      cx={point.x}
      cy={point.y}
      r={radius}
      stroke={color}
      strokeWidth={2}
      fill={point.provisional ? colors.card : color}
    />
  );
}

function BatteryLine({ line, color, chosenId }) {
  const chosen = line.points.find(({ test }) => test.id === chosenId);
  const crowded = line.dots.length < line.points.length;
  return (
    <G>
      <Path
        d={line.path}
        fill="none"
        stroke={color}
        strokeWidth={crowded ? 1.5 : 2.5}
        strokeLinejoin="round"
      />
      {line.dots.map(point => (
        <Dot key={point.test.id} point={point} color={color} radius={3} />
      ))}
      {chosen && (
        <G>
          <Circle
            cx={chosen.x}
            cy={chosen.y}
            r={10}
            fill={color}
            opacity={0.25}
          />
          <Dot point={chosen} color={color} radius={4} />
        </G>
      )}
    </G>
  );
}

function lifeInWords(t, format, { position, tests }) {
  const [first, last] = [tests[0], tests.at(-1)].map(test =>
    t('chart.point', {
      percent: format.percent(test.sohPct),
      date: format.date(effectiveTime(test)),
    }),
  );
  return t('chart.life', { count: tests.length, position, first, last });
}

// One line for each of batteryLives(), which must not be empty.
export default function HealthLines({ lives, colorOf, chosenId, onChoose }) {
  const { t } = useTranslation('fleet');
  const { colors } = useLook();
  const format = useFormat();
  const layOut = useCallback(size => healthChart(lives, size), [lives]);

  const draw = ({ plot, lines, timeTicks }) => [
    ...lines.map(line => (
      <BatteryLine
        key={line.key}
        line={line}
        color={colorOf(line.position)}
        chosenId={chosenId}
      />
    )),
    ...timeTicks.map(({ time, style, x, labelX, anchor }) => (
      <G key={time}>
        <Path d={`M${x} ${plot.bottom}v5`} stroke={colors.muted} />
        <ChartLabel x={labelX} y={HEIGHT - 4} anchor={anchor}>
          {format[style](time)}
        </ChartLabel>
      </G>
    )),
  ];

  return (
    <ChartCanvas
      height={HEIGHT}
      label={[
        t('chart.linesLabel'),
        ...lives.map(life => lifeInWords(t, format, life)),
      ].join(' ')}
      layOut={layOut}
      draw={draw}
      onTap={(chart, x, y) => onChoose(nearestPoint(chart, x, y).test)}
    />
  );
}
