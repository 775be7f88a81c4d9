import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { Circle, G, Path } from 'react-native-svg';
import { effectiveTime } from '../../../rules/standing/history.js';
import { useFormat } from '../../context/LocaleContext.jsx';
import { useLook } from '../../context/LookContext.jsx';
import {
  healthChart,
  lineEnds,
  nearestPoint,
} from '../../present/chartGeometry.js';
import { healthText } from '../../present/findings.js';
import { batteryName } from '../../present/wording.js';
import ChartCanvas from './ChartCanvas.jsx';
import ChartLabel from './ChartLabel.jsx';

const HEIGHT = 168;
const ROOM_FOR_NUMBERS = 10;

// A hollow dot is a provisional figure.
function Dot({ point, color, radius }) {
  const { colors } = useLook();
  return (
    <Circle
      cx={point.x}
      cy={point.y}
      r={point.provisional ? radius + 1 : radius}
      stroke={color}
      strokeWidth={1.5}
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
        strokeWidth={chosen && !crowded ? 2.5 : 1.75}
        strokeLinejoin="round"
      />
      {line.dots.map(point => (
        <Dot
          key={point.test.id}
          point={point}
          color={color}
          radius={chosen ? 2.5 : 1.75}
        />
      ))}
      {chosen && (
        <G>
          <Circle
            cx={chosen.x}
            cy={chosen.y}
            r={9}
            fill={color}
            opacity={0.25}
          />
          <Dot point={chosen} color={color} radius={3.5} />
        </G>
      )}
    </G>
  );
}

function lifeInWords({ position, tests }, asset, { t, format }) {
  const [first, last] = [tests[0], tests.at(-1)].map(test =>
    t('chart.point', {
      percent: healthText(test, { t, format }),
      date: format.date(effectiveTime(test)),
    }),
  );
  const battery = batteryName(t, { position }, asset);
  return t('chart.life', { count: tests.length, battery, first, last });
}

// One line for each of batteryLives(), which must not be empty. `colorOf` gets a line's last test.
// When `numbered`, each position's line ends in its number.
export default function HealthLines({
  asset,
  lives,
  numbered,
  colorOf,
  chosenId,
  onChoose,
}) {
  const { t } = useTranslation('history');
  const { colors } = useLook();
  const format = useFormat();
  const right = numbered ? ROOM_FOR_NUMBERS : 0;
  const layOut = useCallback(
    size => healthChart(lives, { ...size, inset: { right } }),
    [lives, right],
  );

  const draw = chart => [
    ...chart.lines.map(line => (
      <BatteryLine
        key={line.key}
        line={line}
        color={colorOf(line.points.at(-1).test)}
        chosenId={chosenId}
      />
    )),
    ...(numbered ? lineEnds(chart) : []).map(({ position, test, y }) => (
      <ChartLabel
        key={position}
        x={chart.plot.right + right}
        y={y + 4}
        anchor="end"
        fill={colorOf(test)}
      >
        {position}
      </ChartLabel>
    )),
    ...chart.timeTicks.map(({ time, style, x, labelX, anchor }) => (
      <G key={time}>
        <Path d={`M${x} ${chart.plot.bottom}v5`} stroke={colors.muted} />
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
        ...lives.map(life => lifeInWords(life, asset, { t, format })),
      ].join(' ')}
      layOut={layOut}
      draw={draw}
      onTap={(chart, x, y) => onChoose(nearestPoint(chart, x, y).test)}
    />
  );
}
