const MINUTE_MS = 60 * 1000;

// A spreadsheet's times have no zone, so they are written as the phone's clock shows them.
export const wallClockMs = date =>
  date.getTime() - date.getTimezoneOffset() * MINUTE_MS;

// "2027-01-07 09:12", which spreadsheets read as a date in every region.
export const localTime = date =>
  new Date(wallClockMs(date)).toISOString().slice(0, 16).replace('T', ' ');
