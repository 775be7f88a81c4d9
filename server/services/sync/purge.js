import { and, eq, inArray, lte } from 'drizzle-orm';
import { KINDS } from '../../../rules/records/kinds.js';
import { bareTombstone } from '../../../rules/sync/purge.js';
import { inLockingTransaction } from '../../db/connect.js';
import { lockOrganizations } from '../organizationLock.js';
import { writeRecords } from './push.js';
import { recordRows } from './recordRows.js';

// Writers wait for the lock meanwhile.
const ROWS_AT_ONCE = 1000;

async function purgeKind(db, kind, now) {
  const { table, where } = recordRows[kind];
  const isDue = lte(table.purgeAt, now);

  const purgeSome = orgId =>
    inLockingTransaction(db, [orgId], async tx => {
      await lockOrganizations(tx, [orgId]);
      const dueIds = tx
        .select({ id: table.id })
        .from(table)
        .where(and(isDue, eq(table.orgId, orgId)))
        .limit(ROWS_AT_ONCE);
      const due = await where(tx, inArray(table.id, dueIds));
      await writeRecords(tx, orgId, kind, due.map(bareTombstone));
      return due.length;
    });

  const owners = await db
    .selectDistinct({ orgId: table.orgId })
    .from(table)
    .where(isDue);
  for (const { orgId } of owners) {
    let purged;
    do {
      purged = await purgeSome(orgId);
    } while (purged === ROWS_AT_ONCE);
  }
}

// The bare tombstones get new versions, so that phones erase their copies of the content too.
export async function purgeDeleted({ db, clock }) {
  for (const kind of KINDS) {
    await purgeKind(db, kind, clock.now());
  }
}
