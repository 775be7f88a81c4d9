// Weeks and months as a member's own calendar has them. Times are in milliseconds.

const SENDING_HOUR = 7;

// How far the zone's clocks are ahead of UTC at this time.
function offsetAt(time, timeZone) {
  const [, sign = '+', hours = 0, minutes = 0] = new Date(time)
    .toLocaleString('en', { timeZone, timeZoneName: 'longOffset' })
    .match(/GMT(?:(\D)(\d+):(\d+))?/);
  return (sign === '+' ? 1 : -1) * (hours * 60 + Number(minutes)) * 60_000;
}

// Each gives the [month, day] on which a period starts, `later` periods after this date's.
const FIRST_DAY = {
  weekly: (date, later) => [
    date.getUTCMonth(),
    date.getUTCDate() - ((date.getUTCDay() + 6) % 7) + 7 * later,
  ],
  monthly: (date, later) => [date.getUTCMonth() + later, 1],
};

function startOfPeriod({ frequency, timeZone }, time, later, hour = 0) {
  const onWall = new Date(time + offsetAt(time, timeZone));
  const start = Date.UTC(
    onWall.getUTCFullYear(),
    ...FIRST_DAY[frequency](onWall, later),
    hour,
  );
  return start - offsetAt(start - offsetAt(start, timeZone), timeZone);
}

export const nextDueAt = (digest, now) =>
  new Date(startOfPeriod(digest, now, 1, SENDING_HOUR));

// What a due digest looks back on, and `until` when it looks ahead. One that is late by whole
// periods covers them all.
export const spanOfDigest = (digest, now) => ({
  from: startOfPeriod(digest, digest.dueAt.getTime(), -1),
  to: startOfPeriod(digest, now, 0),
  until: nextDueAt(digest, now).getTime(),
});
