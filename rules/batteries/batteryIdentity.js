import { noonOn } from '../support/dates.js';
import { effectiveTime } from '../standing/history.js';

// 31 January and one month is the last day of February.
function addMonths(time, months) {
  const date = new Date(time);
  const day = date.getDate();
  date.setMonth(date.getMonth() + months + 1, 0);
  date.setDate(Math.min(day, date.getDate()));
  return date.getTime();
}

const startOfDay = time => new Date(time).setHours(0, 0, 0, 0);

// What is known of one battery, from its tests oldest first. The latest entry of each fact wins.
export function batteryIdentity(life) {
  const latest = field => life.findLast(test => test[field])?.[field] ?? null;
  const fittedOn = latest('fittedOn');
  const testedAsNew = life[0]?.newBattery ? effectiveTime(life[0]) : null;
  const fittedTime = fittedOn ? noonOn(fittedOn).getTime() : testedAsNew;
  const warrantyMonths = latest('warrantyMonths');
  return {
    serial: latest('batterySerial'),
    batteryCode: latest('batteryCode'),
    fittedTime,
    warrantyMonths,
    warrantyEndTime:
      fittedTime !== null && warrantyMonths
        ? addMonths(fittedTime, warrantyMonths)
        : null,
  };
}

// Whole months in service at that time, or null with no fitting date.
export function ageInMonths({ fittedTime }, time) {
  if (fittedTime === null) {
    return null;
  }
  const [from, to] = [new Date(fittedTime), new Date(time)];
  const months =
    12 * (to.getFullYear() - from.getFullYear()) +
    (to.getMonth() - from.getMonth());
  const isShort = startOfDay(addMonths(fittedTime, months)) > time;
  return Math.max(0, isShort ? months - 1 : months);
}

// A warranty holds through its last day.
export const isInWarranty = ({ warrantyEndTime }, time) =>
  warrantyEndTime !== null && startOfDay(time) <= warrantyEndTime;
