import { byKind, DECLARATIONS, KINDS } from '../../rules/records/kinds.js';
import { pullPage } from '../../rules/sync/pull.js';
import { checkPush, checkPushBody, planPush } from '../../rules/sync/push.js';
import { isInWindow, windowsOf } from '../../rules/sync/sharing.js';
import { createQueue } from '../../src/sync/queue.js';
import { openConnectionsOf, organizationOf, summaryView } from './views.js';

export function store(data, table, record) {
  const version = (organizationOf(data, record.orgId).version += 1);
  const firstVersion =
    (data[table][record.id] ?? record).firstVersion ?? version;
  data[table][record.id] = { ...record, version, firstVersion };
}

// What planPush and pullPage read.
export function sourceOf(data, ownId) {
  const heldBy = (orgId, records) =>
    Object.values(records).filter(record => record.orgId === orgId);
  const withIds = (kind, ids) => ids.flatMap(id => data[kind][id] ?? []);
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
    idsWithSharedTests: (ids, window) =>
      Object.values(data.tests)
        .filter(test => !test.deletedAt && isInWindow(test, window))
        .map(test => test.assetId)
        .filter(id => ids.includes(id)),
  };
}

async function push({ data, member, body, now }) {
  checkPushBody(body, member, now);
  const { results, writes } = await planPush(
    checkPush(body),
    { member, organization: organizationOf(data, member.orgId), now },
    sourceOf(data, member.orgId),
  );
  KINDS.forEach(kind =>
    writes[kind].forEach(record => store(data, kind, record)),
  );
  return { serverTime: now, ...results };
}

async function pull({ data, member, query, now }) {
  const { orgId } = member;
  const windows = windowsOf(openConnectionsOf(data, orgId));
  const organization = organizationOf(data, orgId);
  return {
    serverTime: now,
    ...summaryView(data, member),
    ...(await pullPage(
      { ...query, organization, windows },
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
