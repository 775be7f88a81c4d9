import { DAY_MS } from '../../rules/standing/history.js';
import { selectRecentRows } from '../../src/Store/recentRows.js';
import { createHeadlessTeam } from '../../test/headlessTeam.js';
import { buildAsset, buildTest } from '../../test/records.js';
import { uploadRecords } from '../../test/uploadRecords.js';

const string = buildAsset({ kind: 'ups', batteryCount: 40 });
const truck = buildAsset({ kind: 'heavy_duty', batteryCount: 2 });
const car = buildAsset();

// Each entry is [asset, days ago, position, other fields], in the order saved.
async function rowsAfter(entries) {
  const { phone, admin, time } = await createHeadlessTeam();
  const tests = entries.map(([asset, daysAgo, position, fields], index) =>
    buildTest({
      assetId: asset.id,
      position,
      createdAt: new Date(
        time.now() - daysAgo * DAY_MS + index * 60_000,
      ).toISOString(),
      ...fields,
    }),
  );
  await uploadRecords(admin, { assets: [string, truck, car], tests });
  await phone.sync();
  return filter =>
    phone
      .select(selectRecentRows, { limit: 20, ...filter })
      .map(({ test, isVisit }) => [
        test.assetId,
        isVisit ? 'visit' : test.position,
      ]);
}

const roundOf = (asset, daysAgo) =>
  Array.from({ length: asset.batteryCount }, (_, index) => [
    asset,
    daysAgo,
    index + 1,
  ]);

test('a page holds whole visits, however many tests they have', async () => {
  const rows = await rowsAfter([
    [car, 9, 1],
    ...roundOf(string, 5),
    ...roundOf(string, 2),
  ]);
  const all = [
    [string.id, 'visit'],
    [string.id, 'visit'],
    [car.id, 1],
  ];
  for (const limit of [1, 2, 3, 4]) {
    expect(rows({ limit })).toEqual(all.slice(0, limit));
  }
});

test('a visit is one row when other work came between its tests', async () => {
  const rows = await rowsAfter([
    [truck, 1, 1],
    [car, 1, 1],
    [truck, 1, 2],
  ]);
  expect(rows()).toEqual([
    [truck.id, 'visit'],
    [car.id, 1],
  ]);
});

test('retests of one battery, samples and batteries no longer fitted keep rows of their own', async () => {
  const sample = { reading: { testerSerial: 'SAMPLE01' } };
  const rows = await rowsAfter([
    [truck, 1, 1],
    [truck, 1, 1],
    [truck, 1, 2, sample],
    [truck, 1, 3],
  ]);
  expect(rows().map(([, position]) => position)).toEqual([3, 2, 1, 1]);
});

test('a search that finds one test of a visit leads to that test', async () => {
  const rows = await rowsAfter([
    [truck, 1, 1, { notes: 'Cracked case' }],
    [truck, 1, 2],
  ]);
  expect(rows({ query: 'cracked' })).toEqual([[truck.id, 1]]);
  expect(rows({ query: truck.name })).toEqual([[truck.id, 'visit']]);
});
