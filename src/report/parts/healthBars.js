import { wasCharged } from '../../../rules/standing/history.js';
import { GOOD_HEALTH_PCT } from '../../../rules/verdicts.js';
import { html } from '../../../rules/support/markup.js';
import { dotted } from '../../../rules/words/dotted.js';
import { batteriesAsFound } from '../../present/batteryFacts.js';
import { tenths } from '../../present/chartGeometry.js';
import {
  chartBlock,
  FIGURE_WIDTH,
  figureAbove,
  healthGrid,
  limitLine,
  rule,
} from './chartFrame.js';
import { toneOfSign } from './icons.js';
import { colors, tones } from './palette.js';
import { positionAxis, positionLabels } from './positionAxis.js';

const WIDEST_BAR = 44;
const BAR_SHARE = 0.72;
// A dead battery keeps a stub.
const LEAST_PCT = 2;
// The worse the darker, which holds in black and white.
const OPACITIES = { good: 0.35, warn: 0.75, bad: 1 };

const yOf = pct => 100 - pct;
const HEALTH_TICKS = [100, GOOD_HEALTH_PCT, 0].map(pct => ({
  pct,
  y: yOf(pct),
  isLimit: pct === GOOD_HEALTH_PCT,
}));

const toneOf = ({ status }) =>
  status === 'overdue' ? 'good' : toneOfSign(status);
const standsOut = battery => battery.inLastVisit && toneOf(battery) !== 'good';

function paintOf(battery) {
  if (!battery.inLastVisit) {
    return `fill: none; stroke: ${colors.muted}; stroke-width: 0.6; stroke-dasharray: 2 2`;
  }
  const tone = toneOf(battery);
  return wasCharged(battery.test)
    ? `fill: ${tones[tone].ink}; fill-opacity: ${OPACITIES[tone]}`
    : `fill: none; stroke: ${tones[tone].ink}; stroke-width: 1.2`;
}

function bar(battery, { width, withFigure, format }) {
  const { x, inLastVisit, test } = battery;
  const pct = inLastVisit ? Math.max(LEAST_PCT, test.sohPct) : 100;
  const previous = inLastVisit ? battery.previous : null;
  const span = { left: tenths(x - width / 2), right: tenths(x + width / 2) };
  const figure = () => {
    const percent = format.percent(test.sohPct);
    const y = yOf(Math.max(pct, previous?.sohPct ?? 0));
    return figureAbove(wasCharged(test) ? percent : `(${percent})`, {
      x,
      y,
      dy: -5,
    });
  };
  return [
    html`<rect
      x="${span.left}"
      y="${yOf(pct)}%"
      width="${width}"
      height="${pct}%"
      rx="1.5"
      style="${paintOf(battery)}"
    />`,
    previous &&
      rule(span, yOf(previous.sohPct), { color: colors.ink, width: 1.5 }),
    withFigure && inLastVisit && figure(),
  ];
}

// Each battery's health at a standing's last visit, with a dash where it was the visit before.
export function healthBars({ asset, standing }, context) {
  const batteries = batteriesAsFound(standing);
  const { t, format } = context;
  const axis = positionAxis(batteries, context);
  const { plot, pitch, slots } = axis;
  const shape = {
    width: tenths(Math.min(WIDEST_BAR, pitch * BAR_SHARE)),
    withFigure: pitch >= FIGURE_WIDTH,
    format,
  };
  const tested = batteries.filter(({ inLastVisit }) => inLastVisit);
  const caption = [
    tested.some(({ previous }) => previous) && t('visitReport:bars.dash'),
    tested.some(({ test }) => !wasCharged(test)) &&
      t('visitReport:bars.hollow'),
  ];
  return chartBlock(
    {
      heading: t('visitReport:bars.heading'),
      caption: dotted(caption),
      drawing: [
        healthGrid({ plot, healthTicks: HEALTH_TICKS }, format),
        slots.map(slot => bar(slot, shape)),
        limitLine({ plot, limitY: yOf(GOOD_HEALTH_PCT) }),
        positionLabels(axis, standsOut, asset.batteryLabels),
      ],
      least: 60,
      most: 150,
    },
    context,
  );
}
