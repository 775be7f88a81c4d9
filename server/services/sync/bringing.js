import { and, eq, isNotNull, isNull, or, sql } from 'drizzle-orm';
import { DECLARATIONS, KINDS } from '../../../rules/records/kinds.js';
import {
  CLEARED_IN_ALL,
  CLEARED_IN_OTHERS,
  NEVER_SHARED,
  planMergesAfterBringing,
} from '../../../rules/sync/bringing.js';
import { isLiveIn } from '../../db/conditions.js';
import { takeVersions } from '../organizationLock.js';
import { findOrganization } from '../organizationSummary.js';
import { carryOut } from './push.js';
import { recordRows } from './recordRows.js';

// Deleted records stay behind. Merged ones come, since waiting edits may still name them.
async function moveRows(tx, kind, { former, member, versionsBefore }) {
  const { table } = recordRows[kind];
  const { hasAuthor } = DECLARATIONS[kind];
  const isBrought = and(
    eq(table.orgId, former.orgId),
    or(isNull(table.deletedAt), isNotNull(table.mergedInto)),
  );
  const move = (condition, changes) =>
    tx
      .update(table)
      .set({
        orgId: member.orgId,
        version: sql`${table.version} + ${versionsBefore}`,
        ...CLEARED_IN_ALL[kind],
        ...(table.firstVersion && { firstVersion: NEVER_SHARED }),
        ...changes,
      })
      .where(and(isBrought, condition));
  if (hasAuthor) {
    await move(eq(table.authorId, former.id), { authorId: member.id });
  }
  await move(undefined, CLEARED_IN_OTHERS[kind]);
}

// Moves the records of `former`'s organization to `member`'s. It needs both locks.
export async function bringRecords(tx, former, member, now) {
  const { version } = await findOrganization(tx, former.orgId);
  const versionsBefore = (await takeVersions(tx, member.orgId, version)) - 1;
  const brought = {};
  for (const kind of KINDS) {
    const { table, where } = recordRows[kind];
    if (DECLARATIONS[kind].unique) {
      brought[kind] = await where(tx, isLiveIn(table, former.orgId));
    }
    await moveRows(tx, kind, { former, member, versionsBefore });
  }
  await carryOut(tx, { orgId: member.orgId, now }, (connections, source) =>
    planMergesAfterBringing(brought, { member, connections, now }, source),
  );
}
