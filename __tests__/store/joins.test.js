import { createTranslator } from '../../src/locales/index.js';
import {
  mergeAssets,
  restoreAsset,
  saveAsset,
} from '../../src/Store/edits/assetEdits.js';
import { selectJoinedAssets } from '../../src/Store/assets.js';
import { linkAsset } from '../../src/Store/connections/connectionEdits.js';
import { exportRecords } from '../../src/Store/files/exporting.js';
import { selectStanding, selectWorkCounts } from '../../src/Store/fleet.js';
import { deleteTest, editTest } from '../../src/Store/edits/testEdits.js';
import { selectTestsOfAsset } from '../../src/Store/tests.js';
import { times } from '../../test/apiClient.js';
import { createHeadlessTeam } from '../../test/headlessTeam.js';
import { createMemoryFile } from '../../test/memoryFile.js';
import { buildCode, buildTest } from '../../test/records.js';
import { uploadRecords } from '../../test/uploadRecords.js';

const TRUCK = { kind: 'heavy_duty', vin: '1XPBD49X3LD900505' };
const DEVICE = {
  about: { locale: 'en-US' },
  files: { clear() {}, create: createMemoryFile },
};
let phone, provider, admin, connection, time, ours, shop;

beforeEach(async () => {
  const team = await createHeadlessTeam(DEVICE);
  shop = await team.server.createAdmin('Roadside Service');
  ({ phone, admin, time } = team);
  connection = await team.server.connect(admin, shop);
  provider = await team.phoneOf(shop);
  ours = await phone.dispatch(saveAsset({ ...TRUCK, name: 'Truck 1018' }));
  await phone.save({ assetId: ours.id });
});

async function providerTests(reading, asset) {
  await time.advance(60_000);
  const test = await provider.save({
    rawCode: buildCode(reading),
    newAsset: { name: 'Red tractor', ...TRUCK, ...asset },
  });
  await provider.sync();
  await phone.sync();
  return test;
}

const BAD_CELL = { ocv: 9.4 };
const standing = () => [
  phone.select(selectStanding, ours.id, time.now()).status,
  phone.select(selectWorkCounts, { now: time.now() }).replace,
];
const stored = () => [...phone.stored.values()].join();

test('a connection’s test of our VIN enters the asset’s history, lists, search and export, until the connection ends', async () => {
  const { id } = await providerTests(BAD_CELL);
  const joined = { id, assetId: ours.id, sharedBy: connection.id };

  expect(standing()).toEqual(['bad_cell', 1]);
  expect(phone.select(selectJoinedAssets, ours.id)).toMatchObject([
    { name: 'Red tractor' },
  ]);
  expect(phone.select(selectTestsOfAsset, ours.id)).toMatchObject([{}, joined]);
  expect(phone.tests({ query: '1018' })).toMatchObject([joined, {}]);
  const { pieces } = await phone.dispatch(
    exportRecords(
      { subject: 'tests', format: 'csv' },
      createTranslator('en').t,
    ),
  );
  expect(pieces.join('')).toMatch(/Truck 1018,1,Bad cell.*Roadside Service/);

  await admin.post(`/connections/${connection.id}/revoke`);
  await phone.sync();
  expect(standing()).toEqual(['good', 0]);
  expect(stored()).not.toMatch(new RegExp(`${id}|Red tractor`));
});

test('an asset with no VIN joins by a link, and parts when that is cleared', async () => {
  const { assetId } = await providerTests(BAD_CELL, { vin: null });
  const link = linkedAssetIds =>
    phone.dispatch(saveAsset({ id: ours.id, linkedAssetIds }));
  expect(standing()).toEqual(['good', 0]);

  await link([assetId]);
  expect(standing()).toEqual(['bad_cell', 1]);

  await link(null);
  expect(standing()).toEqual(['good', 0]);
});

test('a link follows their merge and its undoing, and can still be cleared', async () => {
  const older = await provider.dispatch(
    saveAsset({ name: 'Tractor', kind: 'car' }),
  );
  const { assetId } = await providerTests(BAD_CELL, { vin: null });
  await phone.dispatch(linkAsset(assetId, ours.id));
  async function joinedAfter(change) {
    await provider.dispatch(change);
    await provider.sync();
    await phone.sync();
    return phone.select(selectJoinedAssets, ours.id).map(({ name }) => name);
  }

  expect(await joinedAfter(mergeAssets(assetId, older.id))).toEqual([
    'Tractor',
  ]);
  expect(standing()).toEqual(['bad_cell', 1]);
  await provider.save({ assetId: older.id, rawCode: buildCode(BAD_CELL) });
  expect(await joinedAfter(restoreAsset(assetId))).toEqual(['Red tractor']);

  expect(await joinedAfter(mergeAssets(assetId, older.id))).toEqual([
    'Tractor',
  ]);
  await phone.dispatch(linkAsset(older.id, null));
  expect(standing()).toEqual(['good', 0]);
});

test('our own scan of their test stays ours to edit and delete', async () => {
  const theirs = await providerTests(BAD_CELL);
  const { id } = await phone.save({
    assetId: ours.id,
    rawCode: theirs.rawCode,
  });
  await phone.dispatch(editTest(id, { jobNumber: 'J-7' }));
  expect(phone.test(theirs.id)).toMatchObject({ id, jobNumber: 'J-7' });

  await phone.dispatch(deleteTest(id));
  expect(phone.test(theirs.id)).toMatchObject({ sharedBy: connection.id });
});

test('stored summaries forget their findings, however few records are left', async () => {
  const createdAt = new Date(time.now()).toISOString();
  await uploadRecords(shop, {
    tests: times(500, () => buildTest({ createdAt })),
  });
  await providerTests(BAD_CELL);
  expect(stored()).toContain('toOrder');

  await admin.post(`/connections/${connection.id}/revoke`);
  await phone.sync();
  expect(stored()).not.toContain('toOrder');
});

test('while the numbers of batteries differ, their test clears no finding of ours', async () => {
  await phone.save({ assetId: ours.id, rawCode: buildCode(BAD_CELL) });
  const { id, assetId } = await providerTests({}, { batteryCount: 2 });
  expect([phone.test(id).addsOnly, ...standing()]).toEqual([
    true,
    'bad_cell',
    1,
  ]);

  await provider.dispatch(saveAsset({ id: assetId, batteryCount: 1 }));
  await provider.sync();
  await phone.sync();
  expect(standing()).toEqual(['good', 0]);
});

test('a withdrawn test leaves no trace in storage', async () => {
  const { id } = await providerTests(BAD_CELL);
  await provider.dispatch(deleteTest(id));
  await provider.sync();
  await phone.sync();

  expect(standing()).toEqual(['good', 0]);
  expect(stored()).not.toContain(id);
});
