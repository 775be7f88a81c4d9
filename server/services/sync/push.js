import { eq, isNotNull } from 'drizzle-orm';
import { DECLARATIONS, KINDS } from '../../../rules/records/kinds.js';
import {
  checkPush,
  checkPushCursor,
  planPush,
} from '../../../rules/sync/push.js';
import { isLiveIn } from '../../db/conditions.js';
import { members } from '../../db/schema/organizations.js';
import { testerMinute, tests } from '../../db/schema/records.js';
import { asMember, takeVersions } from '../organizationLock.js';
import { findOpenConnections } from '../organizationSummary.js';
import { updateLedgers } from './ledger.js';
import { recordRows } from './recordRows.js';

// planPush describes each of these.
function sourceOf(tx, orgId) {
  const tableOf = kind => recordRows[kind].table;
  const isOurs = kind => eq(tableOf(kind).orgId, orgId);
  const lookUp = (kind, field, values, condition) =>
    recordRows[kind].lookUp(tx, tableOf(kind)[field], values, condition);

  return {
    withIds: (kind, ids) => lookUp(kind, 'id', ids),
    mergedAmong: (kind, ids) =>
      lookUp(kind, 'id', ids, isNotNull(tableOf(kind).mergedInto)),
    withKeys(kind, keys) {
      const { field, fold } = DECLARATIONS[kind].unique;
      const isLive = isLiveIn(tableOf(kind), orgId);
      // PostgreSQL folds text by its own locale, so folded keys are compared by the caller.
      return fold
        ? recordRows[kind].where(tx, isLive)
        : lookUp(kind, field, keys, isLive);
    },
    childrenOf: (kind, parentIds) =>
      lookUp(kind, DECLARATIONS[kind].parent.field, parentIds, isOurs(kind)),
    testedAt: times =>
      recordRows.tests.lookUp(
        tx,
        testerMinute(tests.rawCode),
        [...new Set(times.map(time => time.slice(0, 16)))],
        isOurs('tests'),
      ),
    groups: () => recordRows.groups.where(tx, isOurs('groups')),
    team: () => tx.select().from(members).where(eq(members.orgId, orgId)),
  };
}

// Gives the records new versions, so that phones pull them. It needs the organization's lock.
export async function writeRecords(tx, orgId, kind, records) {
  if (records.length === 0) {
    return;
  }
  const first = await takeVersions(tx, orgId, records.length);
  records.forEach((record, index) => {
    record.version = first + index;
    // A row that exists keeps its own.
    record.firstVersion ??= record.version;
  });
  if ((await recordRows[kind].write(tx, records)) < records.length) {
    // This rolls back, and the phone's next try gets a refusal for that record alone.
    throw new Error('Another organization took a pushed id meanwhile');
  }
}

// Stores the `writes` that `plan(connections, source)` decides on, and gives its `results`.
export async function carryOut(tx, { orgId, now }, plan) {
  const open = await findOpenConnections(tx, orgId);
  const connections = open.map(({ connection }) => connection);
  const { results, writes } = await plan(connections, sourceOf(tx, orgId));
  for (const kind of KINDS) {
    await writeRecords(tx, orgId, kind, writes[kind]);
  }
  await updateLedgers(tx, { orgId, connections, now }, writes);
  return results;
}

export function push({ db, clock }, caller, body) {
  const offers = checkPush(body);
  return asMember(db, caller, (tx, { member, organization }) => {
    checkPushCursor(body, organization);
    const now = clock.now();
    return carryOut(tx, { orgId: member.orgId, now }, (connections, source) =>
      planPush(offers, { member, organization, connections, now }, source),
    );
  });
}
