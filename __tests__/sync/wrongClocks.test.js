import { DAY_MS } from '../../rules/standing/history.js';
import { saveAsset } from '../../src/Store/edits/assetEdits.js';
import { selectStanding } from '../../src/Store/fleet.js';
import { createHeadlessTeam } from '../../test/headlessTeam.js';
import { buildCode } from '../../test/records.js';
import { pushAssets } from '../../test/syncCalls.js';

const HOUR_MS = DAY_MS / 24;
const YEARS_MS = 5 * 365 * DAY_MS;
const [GOOD, REPLACE] = [700, 300];

let time, admin, phone, onServer, van;

const trueTime = () => new Date(time.now()).toISOString();
const statusOfVan = () =>
  phone.select(selectStanding, van.id, time.now()).status;

async function testVan(measuredCca) {
  const testedAt = trueTime();
  const rawCode = buildCode({ testedAt, measuredCca });
  const { id } = await phone.save({
    rawCode,
    assetId: van.id,
    datedBy: 'phone',
  });
  await time.advance(HOUR_MS);
  return { id, createdAt: testedAt };
}

async function goOffline() {
  await phone.sync();
  await phone.setOnline(false);
  await time.advance(HOUR_MS);
}

async function uploaded() {
  await phone.setOnline(true);
  expect(phone.status()).toMatchObject({ waitingCount: 0, failure: null });
  return onServer();
}

beforeEach(async () => {
  ({ time, admin, phone, onServer } = await createHeadlessTeam());
  await phone.setForeground(false);
  van = await phone.dispatch(saveAsset({ name: 'Van 1', kind: 'car' }));
  await time.advance(HOUR_MS);
});

test.each([
  ['falls five years behind', 0, -YEARS_MS],
  ['jumps five years ahead', 0, YEARS_MS],
  ['was five years fast and is put right', YEARS_MS, 0],
  ['was ten minutes fast and is put right', 600_000, 0],
])(
  'a test saved offline after the clock %s gets its true time',
  async (_how, before, after) => {
    phone.skewMs = before;
    await phone.sync();
    const good = await testVan(GOOD);
    await goOffline();
    phone.skewMs = after;
    await phone.start();
    const failed = await testVan(REPLACE);
    expect(statusOfVan()).toBe('replace');
    await phone.start();

    expect((await uploaded()).tests).toMatchObject([good, failed]);
    expect(statusOfVan()).toBe('replace');
    expect((await phone.save()).createdAt).toBe(trueTime());
  },
);

test.each([
  ['before', 0, -YEARS_MS],
  ['after', YEARS_MS, 0],
])(
  'work done %s the clock was wrong keeps its time and its order',
  async (_when, first, second) => {
    await goOffline();
    phone.skewMs = first;
    const good = await testVan(GOOD);
    phone.skewMs = second;
    const failed = await testVan(REPLACE);

    const { tests } = await uploaded();
    expect(tests).toContainEqual(
      expect.objectContaining(first ? failed : good),
    );
    expect(tests.every(({ createdAt }) => createdAt < trueTime())).toBe(true);
    expect(statusOfVan()).toBe('replace');
  },
);

test('a test saved on a clock that is put right on reconnecting counts as just made', async () => {
  await goOffline();
  phone.skewMs = -YEARS_MS;
  await testVan(REPLACE);
  phone.skewMs = 0;

  expect((await uploaded()).tests).toMatchObject([{ createdAt: trueTime() }]);
});

test.each([
  ['behind still beats an earlier', -YEARS_MS, -60_000, 'Mine'],
  ['ahead still loses to a later', YEARS_MS, 60_000, 'Theirs'],
])(
  'an edit on a clock that is %s one',
  async (_how, skewMs, theirsMs, notes) => {
    await goOffline();
    phone.skewMs = skewMs;
    const archivedAt = trueTime();
    const updatedAt = new Date(time.now() + theirsMs).toISOString();
    await phone.dispatch(
      saveAsset({ id: van.id, notes: 'Mine', archivedAt: true }),
    );
    await time.advance(HOUR_MS);
    await pushAssets(admin, { id: van.id, notes: 'Theirs', updatedAt });

    expect((await uploaded()).assets).toMatchObject([{ notes, archivedAt }]);
  },
);

test.each(['{', '[]', '{"offsetMs":"x","checkedMs":1e99,"lastBackedUpAt":7}'])(
  'a clock key of %s keeps no test from uploading',
  async damage => {
    await goOffline();
    const saved = await testVan(GOOD);
    phone.stored.set(phone.keys('/clock')[0], damage);
    await phone.start();

    expect((await uploaded()).tests).toMatchObject([saved]);
  },
);
