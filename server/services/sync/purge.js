import { getTableColumns, inArray, lte } from 'drizzle-orm';
import { addSeconds, DAY } from '../../clock.js';
import { assets, tests } from '../../db/schema/records.js';

const KEPT_SECONDS = 30 * DAY;
const ROWS_AT_ONCE = 1000;

// The author may still edit a merged scan. The last two tell whether a connected organization
// had the test, and so needs its tombstone.
const BARE_TOMBSTONE = [
  'id',
  'orgId',
  'version',
  'updatedAt',
  'deletedAt',
  'mergedInto',
  'authorId',
  'firstVersion',
  'createdAt',
];

export const purgeTime = receivedAt => addSeconds(receivedAt, KEPT_SECONDS);

// Phones see the same tombstone before and after, so this takes no version and no organization's lock.
export async function purgeDeleted({ db, clock }) {
  for (const table of [assets, tests]) {
    const content = Object.keys(getTableColumns(table))
      .filter(name => !BARE_TOMBSTONE.includes(name))
      .map(name => [name, null]);
    // Other server processes pass over the rows that this one holds.
    const due = db
      .select({ id: table.id })
      .from(table)
      .where(lte(table.purgeAt, clock.now()))
      .limit(ROWS_AT_ONCE)
      .for('update', { skipLocked: true });
    let erased;
    do {
      erased = await db
        .update(table)
        .set(Object.fromEntries(content))
        .where(inArray(table.id, due));
    } while (erased.rowCount > 0);
  }
}
