export const MINUTE = 60;
export const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;

export const systemClock = { now: () => new Date() };

export const addSeconds = (date, seconds) =>
  new Date(date.getTime() + seconds * 1000);
