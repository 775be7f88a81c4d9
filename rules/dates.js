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
