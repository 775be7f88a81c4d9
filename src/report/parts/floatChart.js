import { scaleVolts } from '../../../rules/verdicts.js';
import { FLOAT_BAND_V, standsApart } from '../../../rules/standing/watch.js';
import { tenths } from '../../present/chartGeometry.js';
import { labelled } from '../labelled.js';
import { html } from '../../../rules/support/markup.js';
import { runsOf } from '../runs.js';
import { band, chartBlock, label, labelBeside, rule } from './chartFrame.js';
import { colors, tones } from './palette.js';
import { positionAxis, positionLabels } from './positionAxis.js';

// A dead cell is drawn no further out than this many bands, or it would flatten the rest.
const FURTHEST_BANDS = 3;
const NAME_WIDTH = 130;
const NAME_HEIGHT_PCT = 18;

// Batteries of another rating have other peers, and so a band of their own.
function bandsOf({ slots, pitch }, usualV) {
  const medianOf = ({ peers, inLastVisit }) =>
    inLastVisit && peers.onFloat ? peers.medianV : usualV;
  return runsOf(slots, (slot, last) => medianOf(slot) === medianOf(last)).map(
    run => ({
      medianV: medianOf(run[0]),
      left: tenths(run[0].x - pitch / 2),
      right: tenths(run.at(-1).x + pitch / 2),
    }),
  );
}

function voltageScale(bands, tested, halfBand) {
  const medians = bands.map(({ medianV }) => medianV);
  const [low, high] = [Math.min(...medians), Math.max(...medians)];
  const reach = FURTHEST_BANDS * halfBand;
  const held = volts => Math.min(high + reach, Math.max(low - reach, volts));
  const readings = tested.map(({ test }) => held(test.ocv));
  const top = Math.max(high + halfBand, ...readings) + halfBand / 4;
  const bottom = Math.min(low - halfBand, ...readings) - halfBand / 4;
  return volts => tenths((100 * (top - held(volts))) / (top - bottom));
}

const isApart = battery => battery.inLastVisit && standsApart(battery);

function mark(slot, y, radius) {
  return isApart(slot)
    ? html`<svg x="${slot.x}" y="${y}%">
        <path d="M0-6l6 6l-6 6l-6-6z" fill="${tones.warn.ink}" />
      </svg>`
    : html`<circle
        cx="${slot.x}"
        cy="${y}%"
        r="${radius}"
        fill="${colors.slate}"
      />`;
}

// A name goes beside its mark, towards the middle, unless another mark is in the way.
function names(tested, { plot, yOf }, { t, format }) {
  const apart = tested
    .filter(isApart)
    .map(slot => ({ ...slot, y: yOf(slot.test.ocv) }));
  return apart.map(({ position, test, x, y }) => {
    const side = x + NAME_WIDTH < plot.right ? 1 : -1;
    const reach = side > 0 ? NAME_WIDTH : 2 * NAME_WIDTH;
    const isInTheWay = other =>
      Math.abs(other.y - y) < NAME_HEIGHT_PCT &&
      (other.x - x) * side > 0 &&
      (other.x - x) * side < reach;
    const name = labelled(
      t,
      t('battery:position', { position }),
      format.volts(test.ocv),
    );
    const anchor = side > 0 ? 'start' : 'end';
    return (
      !apart.some(isInTheWay) &&
      label(name, { x: x + 10 * side, y, dy: 4, anchor, kind: 'figure' })
    );
  });
}

// Each battery's voltage against its peers' median. Nothing, unless the last visit found them on float.
export function floatChart({ batteries }, context) {
  const { t, format } = context;
  const floating = batteries.find(
    ({ inLastVisit, peers }) => inLastVisit && peers.onFloat,
  );
  if (!floating) {
    return null;
  }
  const axis = positionAxis(batteries, context);
  const { plot, pitch, slots } = axis;
  const tested = slots.filter(({ inLastVisit }) => inLastVisit);
  const halfBand = scaleVolts(FLOAT_BAND_V, floating.test.nominalV);
  const edgesOf = ({ medianV }) => [medianV + halfBand, medianV - halfBand];
  const bands = bandsOf(axis, floating.peers.medianV);
  const yOf = voltageScale(bands, tested, halfBand);
  const radius = tenths(Math.min(3, pitch / 2.4));
  const drawing = [
    bands.map(each => [
      band(each, edgesOf(each).map(yOf), tones.good.ground),
      edgesOf(each).map(volts =>
        rule(each, yOf(volts), { color: tones.good.ink, width: 0.4 }),
      ),
    ]),
    edgesOf(floating.peers).map(volts =>
      labelBeside(format.limit(volts), plot, yOf(volts)),
    ),
    tested.map(slot => mark(slot, yOf(slot.test.ocv), radius)),
    names(tested, { plot, yOf }, context),
    positionLabels(axis, isApart),
  ];
  return chartBlock(
    {
      heading: t('visitReport:float.heading'),
      caption: t('visitReport:float.band', { volts: format.limit(halfBand) }),
      drawing,
      least: 64,
      most: 120,
    },
    context,
  );
}
