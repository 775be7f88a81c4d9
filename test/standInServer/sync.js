import { pullPage } from '../../rules/sync/pull.js';
import {
  checkPush,
  planAssets,
  planTests,
  pushRefusal,
} from '../../rules/sync/push.js';
import { isInWindow, windowsOf } from '../../rules/sync/sharing.js';
import { refuse } from './refusal.js';
import { openConnectionsOf, organizationOf, summaryView } from './views.js';

export function store(data, table, record) {
  const version = (organizationOf(data, record.orgId).version += 1);
  const firstVersion = data[table][record.id]?.firstVersion ?? version;
  data[table][record.id] = { ...record, version, firstVersion };
}

function push({ data, member, body, now }) {
  const refusal = pushRefusal(body, member);
  if (refusal) {
    refuse(refusal.status, refusal.code);
  }
  const offers = checkPush(body);
  const apply = (table, plan) => {
    const stored = Object.values(data[table]);
    const { results, writes } = plan(
      offers[table],
      stored,
      member,
      new Date(now),
    );
    writes.forEach(record => store(data, table, record));
    return results;
  };
  return {
    serverTime: now,
    assets: apply('assets', planAssets),
    tests: apply('tests', planTests),
  };
}

function snapshotOf(data) {
  const assets = Object.values(data.assets);
  const tests = Object.values(data.tests);
  return {
    changes(orgId, after, upTo) {
      const among = records =>
        records
          .filter(each => each.orgId === orgId)
          .filter(({ version }) => version > after && version <= upTo)
          .sort((first, second) => first.version - second.version);
      return { assets: among(assets), tests: among(tests) };
    },
    idsWithSharedTests: (ids, window) =>
      tests
        .filter(test => !test.deletedAt && isInWindow(test, window))
        .map(test => test.assetId)
        .filter(id => ids.includes(id)),
    assetsWithIds: ids => assets.filter(asset => ids.includes(asset.id)),
  };
}

async function pull({ data, member, query, now }) {
  const { orgId } = member;
  const windows = windowsOf(openConnectionsOf(data, orgId));
  const organization = organizationOf(data, orgId);
  return {
    serverTime: now,
    ...summaryView(data, member),
    ...(await pullPage(
      { since: query.since, organization, windows },
      snapshotOf(data),
    )),
  };
}

export const SYNC_ROUTES = [
  ['POST /sync', 'member', push],
  ['GET /sync', 'member', pull],
];
