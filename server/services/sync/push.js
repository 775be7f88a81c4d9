import { hash } from 'node:crypto';
import { keyOfTest } from '../../../rules/sync/duplicateScans.js';
import { checkPush, planAssets, planTests } from '../../../rules/sync/push.js';
import { asMember, takeVersions } from '../organizationLock.js';
import { purgeTime } from './purge.js';
import { assetRows, testRows } from './recordRows.js';

// Only finds the candidates for a merge, so a collision is harmless.
const readingHash = (orgId, key) =>
  parseInt(hash('sha256', orgId + key).slice(0, 12), 16);

const offeredIds = offers => offers.flatMap(({ record }) => record?.id ?? []);

async function write({ tx, member, now }, rows, records) {
  if (records.length === 0) {
    return;
  }
  const first = await takeVersions(tx, member.orgId, records.length);
  records.forEach((record, index) => {
    record.version = first + index;
    // A row that exists keeps its own.
    record.firstVersion = record.version;
    record.purgeAt = record.deletedAt && purgeTime(now);
  });
  if ((await rows.write(tx, records)) < records.length) {
    // This rolls back, and the phone's next try gets a refusal for that record alone.
    throw new Error('Another organization took a pushed id meanwhile');
  }
}

async function pushAssets(writer, offers) {
  const { tx, member } = writer;
  const stored = await assetRows.matching(tx, { id: offeredIds(offers) });
  const { results, writes } = planAssets(offers, stored, member);
  await write(writer, assetRows, writes);
  return results;
}

async function pushTests(writer, offers) {
  const { tx, member, now } = writer;
  const hashOf = key => readingHash(member.orgId, key);
  const hashByCode = new Map(
    offers
      .filter(({ key }) => key)
      .map(({ record, key }) => [record.rawCode, hashOf(key)]),
  );
  const stored = await testRows.matching(tx, {
    id: offeredIds(offers),
    readingHash: [...hashByCode.values()],
  });
  stored.sort((first, second) => first.firstVersion - second.firstVersion);
  const { results, writes } = planTests(offers, stored, member, now);
  for (const test of writes.filter(
    each => !each.deletedAt || each.mergedInto,
  )) {
    test.readingHash = hashByCode.get(test.rawCode) ?? hashOf(keyOfTest(test));
  }
  await write(writer, testRows, writes);
  return results;
}

export function push({ db, clock }, caller, body) {
  const { assets, tests } = checkPush(body);
  return asMember(db, caller, async (tx, { member }) => {
    const writer = { tx, member, now: clock.now() };
    return {
      assets: assets.length ? await pushAssets(writer, assets) : [],
      tests: tests.length ? await pushTests(writer, tests) : [],
    };
  });
}
