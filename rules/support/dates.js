// For text that starts YYYY-MM-DD. Date.parse would take 30 February for a day in March.
export function startsWithRealDate(text) {
  const month = text.slice(5, 7) - 1;
  const time = Date.UTC(
    Number(text.slice(0, 4)),
    month,
    Number(text.slice(8, 10)),
  );
  return new Date(time).getUTCMonth() === month;
}

// A day is YYYY-MM-DD, in the time zone where this runs.
export const dayOf = date =>
  [date.getFullYear(), date.getMonth() + 1, date.getDate()]
    .map(part => String(part).padStart(2, '0'))
    .join('-');

// Noon shows as that day whatever the clocks do.
export function noonOn(day) {
  const [year, month, date] = day.split('-').map(Number);
  return new Date(year, month - 1, date, 12);
}
