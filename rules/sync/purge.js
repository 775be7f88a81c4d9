import { DAY_MS } from '../standing/history.js';
import { LIMITS } from '../limits.js';
import { toStamp } from './stamps.js';

const KEPT = [
  'id',
  'orgId',
  'updatedAt',
  'stamps',
  'deletedAt',
  'mergedInto',
  'firstVersion',
];

// What is left of a deleted record once it can't be restored any more.
export const bareTombstone = record =>
  Object.fromEntries(KEPT.map(name => [name, record[name]]));

// Gives each newly deleted record among a plan's writes the time at which its content goes.
export function withPurgeTimes(writes, now) {
  const purgeAt = toStamp(now.getTime() + LIMITS.restoreDays * DAY_MS);
  for (const record of Object.values(writes).flat()) {
    if (record.deletedAt) {
      record.purgeAt ??= purgeAt;
    }
  }
  return writes;
}
