import { dayOf, noonOn } from '../support/dates.js';

// A period is {first, last}: two days, both included.

const MONTHS_IN = { month: 1, quarter: 3, year: 12 };

// The month, quarter or year that holds this time, or the one that is `later` of them on.
export function periodAround(time, unit, later = 0) {
  const date = new Date(time);
  const length = MONTHS_IN[unit];
  const month = length * (Math.floor(date.getMonth() / length) + later);
  return {
    first: dayOf(new Date(date.getFullYear(), month, 1, 12)),
    last: dayOf(new Date(date.getFullYear(), month + length, 0, 12)),
  };
}

export const isSamePeriod = (one, other) =>
  one?.first === other?.first && one?.last === other?.last;

// 'month', 'quarter' or 'year' for a period that is exactly one.
export const unitOf = period =>
  Object.keys(MONTHS_IN).find(unit =>
    isSamePeriod(period, periodAround(noonOn(period.first), unit)),
  );

function midnightBefore(day, daysLater = 0) {
  const noon = noonOn(day);
  const date = noon.getDate() + daysLater;
  return new Date(noon.getFullYear(), noon.getMonth(), date).getTime();
}

// In milliseconds. A time is in the period when from <= time < to.
export const timesOf = ({ first, last }) => ({
  from: midnightBefore(first),
  to: midnightBefore(last, 1),
});

// A period's times, with the moment `asOf` at which things are judged: its last, or now while it runs.
export function spanOf(period, now) {
  const { from, to } = timesOf(period);
  return { from, to, asOf: Math.min(now, to - 1) };
}

// The spans of that many months, ending with the one in which this span ends. None goes past its end.
export const monthsUpTo = ({ to, asOf }, count) =>
  Array.from({ length: count }, (_, index) => {
    const month = spanOf(periodAround(asOf, 'month', index + 1 - count), asOf);
    return { ...month, to: Math.min(month.to, to) };
  });
