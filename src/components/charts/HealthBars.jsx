import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { G, Path, Rect } from 'react-native-svg';
import { positionOf } from '../../../rules/history.js';
import { useFormat } from '../../context/LocaleContext.jsx';
import { useLook } from '../../context/LookContext.jsx';
import { VERDICT_TONES } from '../../look/tokens.js';
import { healthBars, nearestBar } from '../../present/chartGeometry.js';
import ChartCanvas from './ChartCanvas.jsx';
import ChartLabel from './ChartLabel.jsx';

const HEIGHT = 168;
const QUIET_OPACITY = 0.55;
const THINNEST_PICKED_OUT = 3;

const isPickedOut = ({ test, isWeakest, position }, chosen) =>
  position === chosen || isWeakest || (test && test.batteryVerdict !== 'good');

function Bar({ bar, plot, chosen, pickedOut }) {
  const { colors, tones } = useLook();
  const { test, centre } = bar;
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
        fill={
          test ? tones[VERDICT_TONES[test.batteryVerdict]].ink : colors.well
        }
        opacity={test && !pickedOut ? QUIET_OPACITY : 1}
      />
      {chosen && <Path d={`M${centre} ${y - 3}l-5 -7h10z`} fill={colors.ink} />}
    </G>
  );
}

// Each battery's latest health, from an assetStanding() that has a test. `chosen` is a position.
export default function HealthBars({ standing, chosen, onChoose }) {
  const { t } = useTranslation('fleet');
  const format = useFormat();
  const layOut = useCallback(size => healthBars(standing, size), [standing]);

  const draw = ({ plot, bars, positionTicks }) => [
    // In a long string the bars that are picked out overlap the rest, so they go on top.
    ...[false, true].flatMap(pickedOut =>
      bars
        .filter(bar => Boolean(isPickedOut(bar, chosen)) === pickedOut)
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
      label={t('chart.barsLabel', {
        all: standing.latest.length,
        position: positionOf(standing.weakest),
        percent: format.percent(standing.weakest.sohPct),
      })}
      layOut={layOut}
      draw={draw}
      onTap={(chart, x) => onChoose(nearestBar(chart, x).position)}
    />
  );
}
