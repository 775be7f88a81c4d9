import { byKind, KINDS } from '../../rules/records/kinds.js';
import {
  CLEARED_IN_ALL,
  CLEARED_IN_OTHERS,
  NEVER_SHARED,
  planMergesAfterBringing,
} from '../../rules/sync/bringing.js';
import { carryOut, store } from './sync.js';

export async function bringRecords({ data, now }, former, member) {
  const brought = byKind(kind =>
    Object.values(data[kind]).filter(
      ({ orgId, deletedAt, mergedInto }) =>
        orgId === former.orgId && (!deletedAt || mergedInto),
    ),
  );
  for (const kind of KINDS) {
    for (const record of brought[kind]) {
      Object.assign(
        record,
        { orgId: member.orgId, firstVersion: NEVER_SHARED },
        CLEARED_IN_ALL[kind],
        record.authorId === former.id
          ? { authorId: member.id }
          : CLEARED_IN_OTHERS[kind],
      );
      store(data, kind, record);
    }
  }
  await carryOut({ data, now }, member.orgId, (connections, source) =>
    planMergesAfterBringing(brought, { member, connections, now }, source),
  );
}
