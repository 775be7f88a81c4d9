import { onTimePercent } from '../../rules/overview/condition.js';
import { periodAround } from '../../rules/overview/periods.js';
import { periodText } from '../../src/present/periodText.js';
import { buildAsset, buildId, deleted } from '../../test/records.js';
import {
  DECEMBER,
  localSettings,
  NOW as now,
  overviewIn,
  stateWith,
  testAt,
} from './fleetState.js';

const december = records =>
  overviewIn(stateWith(records), { period: DECEMBER, now });
const namesIn = assets =>
  Object.fromEntries(
    Object.entries(assets)
      .filter(([, list]) => list.length > 0)
      .map(([figure, list]) => [figure, list.map(({ name }) => name).sort()]),
  );

test('each asset has one condition, and declined work leaves it no better', async () => {
  const [declined, flat, both, walkIn, fine] = [
    buildAsset({ name: 'declined' }),
    buildAsset({ name: 'flat' }),
    buildAsset({ name: 'failed and late' }),
    buildAsset({ name: 'walk-in', testIntervalDays: 0 }),
    buildAsset({ name: 'fine' }),
  ];
  const tests = [
    testAt('2026-12-02', declined, 60),
    testAt('2026-12-03', flat, 40, { reading: { ocv: 12.1 } }),
    testAt('2026-06-01', both, 60),
    testAt('2026-11-01', fine, 90),
  ];
  declined.declinedTestIds = [tests[0].id];
  const overview = await december({
    assets: [declined, flat, both, walkIn, fine],
    tests,
  });

  expect(namesIn(overview.assets)).toEqual({
    failed: ['declined', 'failed and late'],
    check: ['flat'],
    untested: ['walk-in'],
    good: ['fine'],
    onTime: ['declined', 'fine', 'flat'],
    late: ['failed and late'],
  });
  expect(overview.onTimePct).toBe(75);
  expect(overview.orders).toMatchObject([
    { now: [{ asset: { id: both.id } }] },
  ]);
});

test('a past period has the assets of its time, whatever was added, edited or archived since', async () => {
  const since = '2027-01-05T12:00:00.000Z';
  const edited = {
    updatedAt: since,
    stamps: { first: '2026-05-01T12:00:00.000Z' },
  };
  const assets = [
    buildAsset({ name: 'added since', updatedAt: since }),
    buildAsset({ name: 'edited since', ...edited }),
    buildAsset({ name: 'archived since', ...edited, archivedAt: since }),
    buildAsset({
      name: 'archived before',
      archivedAt: '2026-12-20T12:00:00.000Z',
    }),
    buildAsset({ name: 'entered after its test', updatedAt: since }),
  ];
  const overview = await december({
    assets,
    tests: assets
      .slice(2)
      .map((asset, index) => testAt('2026-12-10', asset, 50 + index)),
  });

  expect(namesIn(overview.assets)).toMatchObject({
    failed: ['archived since', 'entered after its test'],
    due: ['edited since'],
  });
  expect(overview.assetCount).toBe(3);
  expect(overview.work.tests).toHaveLength(3);
});

test('a deleted asset is gone, but the work on it still counts', async () => {
  const van = buildAsset();
  const overview = await december({
    assets: [deleted(van)],
    tests: [testAt('2026-12-10', van, 50)],
  });
  expect(overview).toMatchObject({
    assetCount: 0,
    onTimePct: null,
    authors: [{ tests: 1, failed: 1, assets: 0 }],
  });
});

test('two scans of one code are one test, and a connection’s test of our asset is theirs', async () => {
  const vin = '1XPBD49X3LD900505';
  const [ours, theirs, other] = [
    { vin },
    { vin, sharedBy: 'provider' },
    { sharedBy: 'provider' },
  ].map(buildAsset);
  const scan = testAt('2026-12-10', ours, 90);
  const overview = await december({
    assets: [ours, theirs, other],
    tests: [
      scan,
      { ...scan, id: buildId() },
      ...['11', '12'].map(day =>
        testAt(`2026-12-${day}`, theirs, 60, { sharedBy: 'provider' }),
      ),
      testAt('2026-12-13', other, 60, { sharedBy: 'provider' }),
    ],
  });
  expect(overview.authors).toMatchObject([
    { id: 'provider', tests: 2, failed: 1 },
    { id: scan.authorId, tests: 1, failed: 0 },
  ]);
  expect(overview.assets.failed).toMatchObject([{ id: ours.id }]);
});

test('the estimate has the batteries whose trend reaches 70% within six months', async () => {
  const healths = {
    soon: [84, 79, 74],
    later: [96, 92, 88],
    steady: [75, 74, 75],
    watched: [100, 92, 76],
  };
  const assets = Object.keys(healths).map(name => buildAsset({ name }));
  const tests = assets.flatMap(asset =>
    ['06', '09', '12'].map((month, index) =>
      testAt(`2026-${month}-15`, asset, healths[asset.name][index]),
    ),
  );
  const { orders } = await december({ assets, tests });
  expect(orders).toMatchObject([{ rating: '12 agm 1000', now: [] }]);
  expect(orders[0].soon.map(({ asset }) => asset.name).sort()).toEqual([
    'soon',
    'watched',
  ]);
});

test('median life is of the replaced batteries whose fitting date is known', async () => {
  const truck = buildAsset({ batteryCount: 4 });
  const tests = ['2024-12-10', '2023-06-11', '2020-01-01', null].flatMap(
    (fittedOn, index) => [
      testAt('2026-11-20', truck, 60, { position: index + 1, fittedOn }),
      testAt('2026-12-10', truck, 100, {
        position: index + 1,
        newBattery: true,
      }),
    ],
  );
  const { lives, medianLife, work } = await december({
    assets: [truck],
    tests,
  });
  expect(lives.map(({ months }) => months)).toEqual([24, 41, 83]);
  expect([medianLife, work.replaced.length, work.failed.length]).toEqual([
    41, 4, 0,
  ]);
});

test.each([
  [999, 1, 99],
  [1, 999, 1],
  [5, 0, 100],
  [0, 5, 0],
  [92, 12, 88],
])('%i on time and %i late make %i%%', (onTime, late, percent) => {
  expect(onTimePercent(onTime, late)).toBe(percent);
});

test.each([
  [periodAround(now, 'month', -1), 'December 2026'],
  [periodAround(now, 'quarter', -1), 'Q4 2026'],
  [periodAround(now, 'year'), '2027'],
  [{ first: '2024-02-01', last: '2024-02-29' }, 'February 2024'],
  [{ first: '2024-02-01', last: '2024-02-28' }, 'Feb 1 – Feb 28, 2024'],
  [{ first: '2026-12-15', last: '2027-01-02' }, 'Dec 15, 2026 – Jan 2, 2027'],
  [{ first: '2026-12-15', last: '2026-12-15' }, 'Dec 15, 2026'],
])('%j is called %s', (period, text) => {
  expect(periodText(period, localSettings())).toBe(text);
});
