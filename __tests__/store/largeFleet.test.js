import { saveAssets } from '../../src/Store/edits/assetEdits.js';
import { selectAssetList } from '../../src/Store/assets.js';
import { selectStanding, selectWorkCounts } from '../../src/Store/fleet.js';
import {
  selectReadingProgress,
  selectSummingProgress,
} from '../../src/Store/readiness.js';
import { deleteTest, editTest } from '../../src/Store/edits/testEdits.js';
import { selectTestsWithSameStamp } from '../../src/Store/tests.js';
import { mapAssets } from '../../src/Store/wholeFleet.js';
import { createHeadlessPhone } from '../../test/headlessPhone.js';
import { createHeadlessTeam } from '../../test/headlessTeam.js';
import { buildCode, buildFleet } from '../../test/records.js';
import { uploadRecords } from '../../test/uploadRecords.js';

// More than a phone reads before it shows Home.
const TEST_COUNT = 5300;
const FLEET = buildFleet({ testCount: TEST_COUNT, assetCount: 400 });
const [oldest, nextOldest] = FLEET.tests;
const FAILED_VAN = {
  rawCode: buildCode({ measuredCca: 200 }),
  newAsset: { name: 'Van', kind: 'car' },
};
let team, syncedCounts, phone, about;

const countsOn = each =>
  each.select(selectWorkCounts, { now: team.time.now() });

beforeAll(async () => {
  team = await createHeadlessTeam({ about: { version: '2.0.0' } });
  // The oldest tests arrive last, as they do after being edited.
  const tests = [...FLEET.tests].reverse();
  await uploadRecords(team.admin, { ...FLEET, tests });
  await team.phone.sync();
  syncedCounts = countsOn(team.phone);
}, 30_000);

// A sync waits until every test is read and every asset summed up, also offline.
beforeEach(async () => {
  about = { version: '2.0.0' };
  phone = createHeadlessPhone({ ...team, adapters: { about } });
  const { token, stored } = team.phone;
  Object.assign(phone, { token, stored: new Map(stored), online: false });
  await phone.start();
});

test('Home is right before the older tests are read, and nothing is judged by part of a history', async () => {
  expect(phone.select(selectReadingProgress)).toBeLessThan(1);
  expect(countsOn(phone)).toEqual(syncedCounts);
  expect(syncedCounts.replace).toBeGreaterThan(0);
  expect(phone.tests({ limit: 40 })).toEqual(team.phone.tests({ limit: 40 }));
  expect(phone.select(selectStanding, oldest.assetId, 0)).toBeNull();
  await expect(phone.select(mapAssets, Boolean)).rejects.toThrow(
    'not been read',
  );

  await phone.sync();
  expect(phone.select(selectReadingProgress)).toBeNull();
  expect(phone.tests()).toHaveLength(TEST_COUNT);
  expect(
    phone.select(selectTestsWithSameStamp, phone.test(oldest.id)),
  ).toHaveLength(1);
});

test('waiting changes count at once after a restart, and reach old tests as they are read', async () => {
  await phone.save(FAILED_VAN);
  await phone.dispatch(editTest(oldest.id, { notes: 'Edited' }));
  await phone.dispatch(deleteTest(nextOldest.id));
  await phone.sync();
  const counts = countsOn(phone);

  await phone.start();
  expect(countsOn(phone)).toEqual(counts);
  expect(counts.replace).toBe(syncedCounts.replace + 1);

  await phone.sync();
  expect(phone.test(oldest.id).notes).toBe('Edited');
  expect(phone.test(nextOldest.id)).toBeUndefined();
  expect(phone.tests()).toHaveLength(TEST_COUNT);
});

test('summaries that missed a save are not believed', async () => {
  phone.fault = (call, keys) =>
    call === 'setMany' && keys[0].includes('/summaries/') && 'before';
  await phone.save(FAILED_VAN);
  await phone.start();
  phone.fault = null;

  expect(countsOn(phone)).toBeNull();
  await phone.sync();
  expect(countsOn(phone).replace).toBe(syncedCounts.replace + 1);
});

test.each([
  ['of another release', () => (about.version = '2.0.1')],
  [
    'that are damaged',
    () => phone.stored.set(phone.keys('/summaries/7')[0], '[['),
  ],
  [
    'that are incomplete',
    () => phone.stored.delete(phone.keys('/summaries/7')[0]),
  ],
])('summaries %s are worked out again, once', async (_, change) => {
  change();
  await phone.start();
  expect(phone.select(selectSummingProgress)).toBe(0);

  await phone.sync();
  await phone.start();
  expect(countsOn(phone)).toEqual(syncedCounts);
});

test('damage among the older tests empties the cache, which is then pulled again', async () => {
  phone.stored.set(phone.keys('/cache/tests/21')[0], '["');
  await phone.start();
  await phone.sync();
  expect(phone.tests()).toEqual([]);
  expect(countsOn(phone).replace).toBe(0);

  await phone.setOnline(true);
  await phone.sync();
  expect(countsOn(phone)).toEqual(syncedCounts);
});

test('archiving every asset empties the lists at once', async () => {
  await phone.dispatch(
    saveAssets(FLEET.assets.map(({ id }) => ({ id, archivedAt: true }))),
  );
  expect(phone.select(selectAssetList, {})).toEqual([]);

  await phone.sync();
  expect(countsOn(phone)).toEqual({ replace: 0, retest: 0, check: 0, due: 0 });
});
