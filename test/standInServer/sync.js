import { byKind, DECLARATIONS, KINDS } from '../../rules/records/kinds.js';
import { pullPage } from '../../rules/sync/pull.js';
import {
  checkPush,
  checkPushBody,
  checkPushCursor,
  planPush,
} from '../../rules/sync/push.js';
import { createQueue } from '../../src/sync/queue.js';
import { ledgerOf, updateLedgers } from './ledger.js';
import {
  openConnectionsOf,
  organizationOf,
  pulledConnectionsOf,
  summaryView,
} from './views.js';

export function store(data, table, record) {
  const version = (organizationOf(data, record.orgId).version += 1);
  const firstVersion =
    (data[table][record.id] ?? record).firstVersion ?? version;
  data[table][record.id] = { ...record, version, firstVersion };
}

// What planPush and pullPage read.
function sourceOf(data, ownId) {
  const heldBy = (orgId, records) =>
    Object.values(records).filter(record => record.orgId === orgId);
  const withIds = (kind, ids) => ids.flatMap(id => data[kind][id] ?? []);
  function mergesOf(id, partId = id) {
    const { mergedInto } = data.assets[partId] ?? {};
    return mergedInto ? [{ id, mergedInto }, ...mergesOf(id, mergedInto)] : [];
  }
  return {
    withIds,
    mergedAmong: (kind, ids) =>
      withIds(kind, ids).filter(each => each.mergedInto),
    withKeys: kind => heldBy(ownId, data[kind]),
    childrenOf: (kind, parentIds) =>
      heldBy(ownId, data[kind]).filter(record =>
        parentIds.includes(record[DECLARATIONS[kind].parent.field]),
      ),
    testedAt: () => heldBy(ownId, data.tests).filter(test => test.rawCode),
    groups: () => heldBy(ownId, data.groups),
    team: () =>
      heldBy(ownId, data.members).map(({ id, email }) => ({
        id,
        userId: data.users[email]?.id,
      })),
    changes: (orgId, after, upTo) =>
      byKind(kind =>
        heldBy(orgId, data[kind])
          .filter(({ version }) => version > after && version <= upTo)
          .sort((first, second) => first.version - second.version),
      ),
    mergedLinks: () =>
      heldBy(ownId, data.assets)
        .flatMap(asset => asset.linkedAssetIds ?? [])
        .flatMap(id => mergesOf(id)),
    placeAfter: (stream, after, count) =>
      ledgerOf(data, stream).filter(({ place }) => place > after)[count - 1]
        ?.place,
    ledger: (kind, stream, after, upTo) =>
      ledgerOf(data, stream)
        .filter(
          ({ of, place }) => of === kind && place > after && place <= upTo,
        )
        .map(entry => ({ ...data[kind][entry.id], ...entry })),
  };
}

// Stores the `writes` that `plan(connections, source)` decides on, and gives its `results`.
export async function carryOut({ data, now }, orgId, plan) {
  const { results, writes } = await plan(
    openConnectionsOf(data, orgId).map(({ connection }) => connection),
    sourceOf(data, orgId),
  );
  KINDS.forEach(kind =>
    writes[kind].forEach(record => store(data, kind, record)),
  );
  updateLedgers({ data, now }, orgId);
  return results;
}

async function push({ data, member, body, now }) {
  checkPushBody(body, member, now);
  checkPushCursor(body, organizationOf(data, member.orgId));
  const organization = organizationOf(data, member.orgId);
  const results = await carryOut(
    { data, now },
    member.orgId,
    (connections, source) =>
      planPush(
        checkPush(body),
        { member, organization, connections, now },
        source,
      ),
  );
  return { serverTime: now, ...results };
}

async function pull({ data, member, query, now }) {
  const { orgId } = member;
  const connections = pulledConnectionsOf(data, orgId);
  const organization = organizationOf(data, orgId);
  return {
    serverTime: now,
    ...summaryView(data, member),
    ...(await pullPage(
      { ...query, organization, connections },
      sourceOf(data, orgId),
    )),
  };
}

// Stands in for the organization's lock and a pull's snapshot.
const inTurn = createQueue();

export const SYNC_ROUTES = [
  ['POST /sync', 'member', call => inTurn(() => push(call))],
  ['GET /sync', 'member', call => inTurn(() => pull(call))],
];
