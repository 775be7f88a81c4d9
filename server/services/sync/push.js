import { hash } from 'node:crypto';
import { and, eq, isNull, or } from 'drizzle-orm';
import { readingKey } from '../../../rules/merge.js';
import { checkPush, planAssets, planTests } from '../../../rules/push.js';
import { assets, tests } from '../../db/schema/records.js';
import { asMember, takeVersions } from '../organizationLock.js';
import { purgeTime } from './purge.js';
import { isAnyOf, readRecords, writeRows } from './recordRows.js';

// Only finds the candidates for a merge, so a collision is harmless.
const hashOf = key => parseInt(hash('sha256', key).slice(0, 12), 16);

const hasOfferedId = (table, offers) =>
  isAnyOf(
    table.id,
    offers.filter(({ ok }) => ok).map(({ record }) => record.id),
  );

const ASSETS = {
  table: assets,
  plan: planAssets,
  readStored: (tx, offers) =>
    readRecords(tx, assets, hasOfferedId(assets, offers)),
  ownColumns: () => ({}),
};

const TESTS = {
  table: tests,
  plan: planTests,
  readStored(tx, offers, orgId) {
    const hashes = offers
      .filter(({ key }) => key)
      .map(({ key }) => hashOf(key));
    const isTwin = and(
      eq(tests.orgId, orgId),
      isAnyOf(tests.readingHash, hashes),
      isNull(tests.deletedAt),
    );
    const condition = or(hasOfferedId(tests, offers), isTwin);
    return readRecords(tx, tests, condition, tests.firstVersion);
  },
  ownColumns: ({ rawCode }, version) => ({
    firstVersion: version,
    readingHash: rawCode && hashOf(readingKey(rawCode)),
  }),
};

async function settle({ tx, member, now }, kind, offers) {
  if (offers.length === 0) {
    return [];
  }
  const stored = await kind.readStored(tx, offers, member.orgId);
  const { results, writes } = kind.plan(offers, stored, member);
  if (writes.length === 0) {
    return results;
  }
  const first = await takeVersions(tx, member.orgId, writes.length);
  const rows = writes.map((record, index) => ({
    ...record,
    ...kind.ownColumns(record, first + index),
    version: first + index,
    purgeAt: record.deletedAt && purgeTime(now),
  }));
  if ((await writeRows(tx, kind.table, rows)) < rows.length) {
    // This rolls back, and the phone's next try gets a refusal for that record alone.
    throw new Error('Another organization took a pushed id meanwhile');
  }
  return results;
}

export function push({ db, clock }, caller, body) {
  const offers = checkPush(body);
  return asMember(db, caller, async (tx, { member }) => {
    const writer = { tx, member, now: clock.now() };
    return {
      assets: await settle(writer, ASSETS, offers.assets),
      tests: await settle(writer, TESTS, offers.tests),
    };
  });
}
