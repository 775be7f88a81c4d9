import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { G, Path, Rect } from 'react-native-svg';
import { useFormat } from '../../context/LocaleContext.jsx';
import { useLook } from '../../context/LookContext.jsx';
import { STATUS_TONES } from '../../look/tokens.js';
import { healthBars, nearestBar } from '../../present/chartGeometry.js';
import ChartCanvas from './ChartCanvas.jsx';
import ChartLabel from './ChartLabel.jsx';

const HEIGHT = 168;
const QUIET_OPACITY = 0.4;
const THINNEST_PICKED_OUT = 3;

const isPickedOut = ({ status, position }, chosen) =>
  position === chosen || ['bad', 'warn'].includes(STATUS_TONES[status]);

function Bar({ bar, plot, chosen, pickedOut }) {
  const { colors, tones } = useLook();
  const { test, status, provisional, centre } = bar;
  const color = test ? tones[STATUS_TONES[status]].ink : colors.well;
  const y = test ? bar.y : plot.top;
  const width = pickedOut
    ? Math.max(bar.width, THINNEST_PICKED_OUT)
    : bar.width;
  return (
    <G>
      <Rect
        x={centre - width / 2}
        y={y}
        width={width}
        height={plot.bottom - y}
        rx={Math.min(3, width / 2)}
        fill={provisional ? colors.card : color}
        stroke={provisional ? color : 'none'}
        opacity={test && !pickedOut ? QUIET_OPACITY : 1}
      />
      {chosen && <Path d={`M${centre} ${y - 3}l-5 -7h10z`} fill={colors.ink} />}
    </G>
  );
}

// Each battery's latest health, with a provisional one hollow. `chosen` is a position.
export default function HealthBars({ batteries, weakest, chosen, onChoose }) {
  const { t } = useTranslation('history');
  const format = useFormat();
  const layOut = useCallback(size => healthBars(batteries, size), [batteries]);

  const draw = ({ plot, bars, positionTicks }) => [
    // In a long string the bars that are picked out overlap the rest, so they go on top.
    ...[false, true].flatMap(pickedOut =>
      bars
        .filter(bar => isPickedOut(bar, chosen) === pickedOut)
        .map(bar => (
          <Bar
            key={bar.position}
            bar={bar}
            plot={plot}
            chosen={bar.position === chosen}
            pickedOut={pickedOut}
          />
        )),
    ),
    ...positionTicks.map(({ position, x }) => (
      <ChartLabel key={`tick${position}`} x={x} y={HEIGHT - 6}>
        {position}
      </ChartLabel>
    )),
  ];

  return (
    <ChartCanvas
      height={HEIGHT}
      label={[
        t('chart.barsLabel', { all: batteries.length }),
        weakest &&
          t('chart.weakestLabel', {
            position: weakest.position,
            percent: format.percent(weakest.test.sohPct),
          }),
      ]
        .filter(Boolean)
        .join(' ')}
      layOut={layOut}
      draw={draw}
      onTap={(chart, x) => onChoose(nearestBar(chart, x).position)}
    />
  );
}
