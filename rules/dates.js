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

const YEAR_FIRST = /^(\d{4})(?:(\d\d)(\d\d)|\D+(\d\d?)(?:\D+(\d\d?))?\D*)$/;

// YYYY-MM-DD from a date typed year first, with any separators. A month alone, as on a battery's
// sticker, means its first day. Other text comes back as it is.
export function typedDate(text) {
  const [year, month, day = '1'] =
    YEAR_FIRST.exec(text.trim())?.slice(1).filter(Boolean) ?? [];
  return year
    ? `${year}-${month.padStart(2, '0')}-${day.padStart(2, '0')}`
    : text;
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
