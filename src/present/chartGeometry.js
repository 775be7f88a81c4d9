import {
  DAY_MS,
  effectiveTime,
  wasCharged,
} from '../../rules/standing/history.js';
import { GOOD_HEALTH_PCT } from '../../rules/verdicts.js';
import { timeTicks } from './timeAxis.js';

// Past this many batteries, lines cannot be told apart, and bars take over.
export const MOST_LINES = 6;

// Room for 12-point labels around the plot.
const INSET = { left: 40, top: 12, right: 0, bottom: 24 };
const CLOSE_TICKS = [100, 85, GOOD_HEALTH_PCT, 55, 40];
const WIDE_TICKS = [100, GOOD_HEALTH_PCT, 35, 0];
const DOT_ROOM = 10;
const TIME_MARGIN_SHARE = 0.035;
const TIME_LABEL_WIDTH = 60;
const TIME_LABEL_GAP = 80;
const POSITION_LABEL_GAP = 32;
const POSITION_STEPS = [1, 2, 5, 10, 20, 40, 60, 120];
const LINE_LABEL_HEIGHT = 12;
const WIDEST_BAR = 28;

export const tenths = value => Math.round(value * 10) / 10;

function plotOf({ width, height, inset }) {
  const { left, top, right, bottom } = { ...INSET, ...inset };
  return { left, top, right: width - right, bottom: height - bottom };
}

function healthAxis(plot, floorPct) {
  const yOf = pct =>
    tenths(
      plot.top + ((100 - pct) / (100 - floorPct)) * (plot.bottom - plot.top),
    );
  const healthTicks = (floorPct > 25 ? CLOSE_TICKS : WIDE_TICKS)
    .filter(pct => pct >= floorPct)
    .map(pct => ({ pct, y: yOf(pct), isLimit: pct === GOOD_HEALTH_PCT }));
  return { yOf, healthTicks, limitY: yOf(GOOD_HEALTH_PCT) };
}

// One round of several batteries is one moment: stretched out, it would look like a trend.
function timeRange(series) {
  const from = Math.min(...series.map(({ points }) => points[0].time));
  const to = Math.max(...series.map(({ points }) => points.at(-1).time));
  const oneRound =
    to - from < DAY_MS && series.every(({ points }) => points.length === 1);
  return { from, to: oneRound ? from : to };
}

function timeAxis(plot, { from, to }, width) {
  const margin = Math.max(DOT_ROOM, width * TIME_MARGIN_SHARE);
  const span = plot.right - plot.left - 2 * margin;
  const shareOf = time => (to === from ? 0.5 : (time - from) / (to - from));
  const xOf = time => tenths(plot.left + margin + shareOf(time) * span);
  const most = Math.max(2, span / TIME_LABEL_GAP);
  const ticks = timeTicks(from, to, most).map(tick => {
    const x = xOf(tick.time);
    if (to !== from && ['date', 'dateAndTime'].includes(tick.style)) {
      return tick.time === from
        ? { ...tick, x, labelX: plot.left, anchor: 'start' }
        : { ...tick, x, labelX: plot.right, anchor: 'end' };
    }
    const labelX = Math.min(x, width - TIME_LABEL_WIDTH / 2);
    return { ...tick, x, labelX, anchor: 'middle' };
  });
  return { xOf, ticks };
}

// Places series of `points: [{time, pct, provisional?}]`, oldest first. There must be at least one point.
// A provisional point gets a dot, and the line passes it by.
export function lineChart(series, size) {
  const plot = plotOf(size);
  const lowestPct = series
    .flatMap(({ points }) => points)
    .reduce((lowest, { pct }) => Math.min(lowest, pct), GOOD_HEALTH_PCT - 10);
  const { yOf, ...health } = healthAxis(plot, Math.max(0, lowestPct - 8));
  const { xOf, ticks } = timeAxis(plot, timeRange(series), size.width);
  const lines = series.map(line => {
    const points = line.points.map(point => ({
      ...point,
      x: xOf(point.time),
      y: yOf(point.pct),
    }));
    const dotsFit = points.length * DOT_ROOM <= plot.right - plot.left;
    const steps = points
      .filter(({ provisional }) => !provisional)
      .map(({ x, y }, index) => `${index ? 'L' : 'M'}${x} ${y}`);
    return {
      ...line,
      points,
      dots: points.filter(
        point => dotsFit || point.provisional || point === points.at(-1),
      ),
      path: steps.join(''),
    };
  });
  return { plot, ...health, timeTicks: ticks, lines };
}

// One line for each entry of batteryLives().
export function healthChart(lives, size) {
  const series = lives.map(({ position, tests }) => ({
    key: tests[0].id,
    position,
    points: tests.map(test => ({
      test,
      time: effectiveTime(test),
      pct: test.sohPct,
      provisional: !wasCharged(test),
    })),
  }));
  return lineChart(series, size);
}

// Where to number each position's latest line: level with its end, or just under the number above.
export function lineEnds({ lines, plot }) {
  const latest = new Map(
    lines.map(({ position, points }) => [position, points.at(-1)]),
  );
  let above = -Infinity;
  return [...latest]
    .sort(([, first], [, second]) => first.y - second.y)
    .map(([position, { test, y }], index) => {
      const lowest =
        plot.bottom - (latest.size - 1 - index) * LINE_LABEL_HEIGHT;
      above = Math.min(Math.max(y, above + LINE_LABEL_HEIGHT), lowest);
      return { position, test, y: above };
    });
}

export function nearestPoint({ lines }, x, y) {
  const distance = point => Math.hypot(point.x - x, point.y - y);
  return lines
    .flatMap(({ points }) => points)
    .reduce((best, point) =>
      distance(point) <= distance(best) ? point : best,
    );
}

// One bar for each of a standing's batteries. An untested one has no test and no height.
export function healthBars(batteries, size) {
  const plot = plotOf(size);
  const { yOf, ...health } = healthAxis(plot, 0);
  const slot = (plot.right - plot.left - DOT_ROOM) / batteries.length;
  const width = tenths(Math.min(WIDEST_BAR, slot * 0.72));
  const bars = batteries.map(({ position, test, status }, index) => {
    const centre = tenths(plot.left + (index + 0.5) * slot);
    // A dead battery keeps a stub, so that it differs from an untested one.
    const y = test ? Math.min(yOf(test.sohPct), plot.bottom - 2) : plot.bottom;
    return {
      position,
      test,
      status,
      provisional: test !== null && !wasCharged(test),
      centre,
      x: tenths(centre - width / 2),
      y,
      width,
      height: tenths(plot.bottom - y),
    };
  });
  const step = POSITION_STEPS.find(each => each * slot >= POSITION_LABEL_GAP);
  const positionTicks = bars
    .filter(
      ({ position }) => position % step === 0 || (position === 1 && step > 2),
    )
    .map(({ position, centre }) => ({ position, x: centre }));
  return { plot, ...health, bars, positionTicks };
}

export function nearestBar({ bars }, x) {
  const distance = bar => Math.abs(bar.centre - x);
  return bars.reduce((best, bar) =>
    distance(bar) < distance(best) ? bar : best,
  );
}
