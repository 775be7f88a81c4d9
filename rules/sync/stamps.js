import { byKind, FIELDS } from '../records/kinds.js';

// A stamp is the time at which a value was entered. A record that was never edited has one, `updatedAt`. An edited
// one also has `stamps`: one for each field that was edited, and `first` for the others.

// How far a phone's idea of the server's time may be out. A request takes up to 10 s.
export const CLOCK_TOLERANCE_MS = 30_000;
const MOST_AHEAD_MS = 5 * 60_000;

export const toStamp = ms => new Date(ms).toISOString();

// Earlier than every real stamp.
export const NEVER = toStamp(0);

export const firstStamp = record => record.stamps?.first ?? record.updatedAt;

export const stampOf = (record, field) =>
  record.stamps?.[field.stamp] ?? firstStamp(record);

export const later = (stamp, other) => (other > stamp ? other : stamp);

// True of a pulled record that a client has edited whole and given only a new `updatedAt`.
export const hasStaleStamps = ({ stamps, deletedAt, restoredAt, updatedAt }) =>
  Boolean(stamps) &&
  ![...Object.values(stamps), deletedAt, restoredAt].some(
    time => time >= updatedAt,
  );

// A change must win over the version that it was made on, whatever the clocks say.
export const stampAbove = (stamp, record) =>
  record?.updatedAt >= stamp
    ? toStamp(Date.parse(record.updatedAt) + 1)
    : stamp;

export const latestCredibleStamp = nowMs => toStamp(nowMs + MOST_AHEAD_MS);

const CLOCK_PARTS = byKind(kind => [
  'updatedAt',
  'deletedAt',
  'restoredAt',
  ...FIELDS[kind].filter(field => field.byClock).map(({ name }) => name),
]);

// Every time in a change that came from its maker's clock.
export const clockTimesOf = (kind, change) =>
  CLOCK_PARTS[kind]
    .map(name => change[name])
    .concat(change.stamps ? Object.values(change.stamps) : [])
    .filter(Boolean);

export const hasTimeAfter = (kind, change, limit) =>
  clockTimesOf(kind, change).some(time => time > limit);

export function withClockTimes(kind, change, correct) {
  const corrected = (source, names) =>
    Object.fromEntries(
      names
        .filter(name => source[name])
        .map(name => [name, correct(source[name])]),
    );
  const { stamps } = change;
  return {
    ...change,
    ...corrected(change, CLOCK_PARTS[kind]),
    ...(stamps && { stamps: corrected(stamps, Object.keys(stamps)) }),
  };
}
