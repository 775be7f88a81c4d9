import { DAY_MS } from '../../rules/history.js';
import { saveAsset } from '../../src/Store/assetEdits.js';
import { selectAssetStandings } from '../../src/Store/fleet.js';
import { editTest } from '../../src/Store/testEdits.js';
import { createHeadlessTeam } from '../../test/headlessTeam.js';
import { buildCode } from '../../test/records.js';

let time, server, admin, phone, phoneOf, van;

beforeEach(async () => {
  ({ time, server, admin, phone, phoneOf } = await createHeadlessTeam());
  van = await phone.dispatch(saveAsset({ name: 'Van 1', kind: 'car' }));
  await phone.sync();
});

test('a test saved while the phone’s clock was years ahead does not hide later tests', async () => {
  const saveNow = measuredCca => {
    const testedAt = new Date(time.now()).toISOString();
    const rawCode = buildCode({ testedAt, measuredCca });
    return phone.save({ rawCode, assetId: van.id });
  };
  await phone.setOnline(false);
  phone.skewMs = 3650 * DAY_MS;
  await saveNow(700);
  await phone.setOnline(true);
  await time.advance(60_000);
  const later = await saveNow(300);

  expect(phone.tests()[0].id).toBe(later.id);
  expect(phone.select(selectAssetStandings).get(van.id).verdict).toBe(
    'replace',
  );
});

describe('what a second scan added to a test', () => {
  let first, other;

  beforeEach(async () => {
    other = await phoneOf(await server.addTechnician(admin));
    await other.setOnline(false);
    first = await phone.save();
    await phone.sync();
    await phone.setOnline(false);
  });

  async function scanAgain() {
    await time.advance(1000);
    await other.save({ rawCode: first.rawCode, notes: 'Loose clamp' });
    await other.setOnline(true);
    expect(other.tests()).toHaveLength(1);
  }

  test('outlasts an earlier edit that arrives after it', async () => {
    await phone.dispatch(editTest(first.id, { assetId: van.id }));
    await scanAgain();
    await phone.setOnline(true);

    expect(phone.tests()).toMatchObject([
      { id: first.id, assetId: van.id, notes: 'Loose clamp' },
    ]);
  });

  test('becomes a test of its own when that edit disagrees', async () => {
    await phone.dispatch(editTest(first.id, { notes: 'Cracked case' }));
    await scanAgain();
    await phone.setOnline(true);
    await other.sync();

    expect(other.tests()).toEqual(phone.tests());
    expect(other.tests()).toMatchObject([
      { notes: 'Loose clamp' },
      { notes: 'Cracked case' },
    ]);
  });

  test('can be cleared by a later edit', async () => {
    await scanAgain();
    await phone.setOnline(true);
    await phone.dispatch(editTest(first.id, { notes: null }));
    await phone.sync();

    expect(phone.tests().map(({ notes }) => notes)).toEqual([undefined]);
  });
});
