import { DAY_MS } from '../../rules/standing/history.js';

const MONTH_MS = 30.44 * DAY_MS;
const DAY_STEPS = [1, 2, 3, 7, 14, 28, 56];
const MONTH_STEPS = [1, 2, 3, 4, 6, 12];
const BY_DAY_BELOW_MS = 100 * DAY_MS;

function dayTicks(from, to, leastGapMs) {
  const step = DAY_STEPS.find(days => days * DAY_MS >= leastGapMs) * DAY_MS;
  const ticks = [];
  for (let time = from; time <= to; time += step) {
    ticks.push({ time, style: 'dayAndMonth' });
  }
  return ticks;
}

function monthTicks(from, to, leastGapMs) {
  const leastMonths = leastGapMs / MONTH_MS;
  const step =
    MONTH_STEPS.find(months => months >= leastMonths) ??
    12 * Math.ceil(leastMonths / 12);
  const year = new Date(from).getUTCFullYear();
  // Noon UTC on the first is in the same month in every time zone.
  const timeOf = month => Date.UTC(year, month, 1, 12);
  const ticks = [];
  for (let month = 0; timeOf(month) <= to; month += step) {
    if (timeOf(month) >= from) {
      const withYear = ticks.length === 0 || month % 12 === 0;
      const style = withYear ? 'shortMonthAndYear' : 'month';
      ticks.push({ time: timeOf(month), style: step < 12 ? style : 'year' });
    }
  }
  return ticks;
}

// At most `most` + 1 ticks: [{time, style}], where the style names one of format.js's dates.
export function timeTicks(from, to, most) {
  const span = to - from;
  const ends = style => [from, to].map(time => ({ time, style }));
  if (span === 0) {
    return [{ time: from, style: 'date' }];
  }
  if (span < 2 * DAY_MS) {
    return ends('dateAndTime');
  }
  const ticksOver = span < BY_DAY_BELOW_MS ? dayTicks : monthTicks;
  const ticks = ticksOver(from, to, span / most);
  return ticks.length > 1 ? ticks : ends('date');
}
