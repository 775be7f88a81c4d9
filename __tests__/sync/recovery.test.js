import {
  mergeAssets,
  restoreAsset,
  saveAsset,
} from '../../src/Store/edits/assetEdits.js';
import {
  deleteTest,
  editTest,
  restoreTest,
} from '../../src/Store/edits/testEdits.js';
import { createHeadlessTeam } from '../../test/headlessTeam.js';
import { buildAsset, buildId, buildTest, deleted } from '../../test/records.js';
import { uploadRecords } from '../../test/uploadRecords.js';
import { settle } from '../../test/virtualTime.js';

// What phones give back to a server that was restored from a backup.
let time, server, admin, phone, phoneOf, onServer;

beforeEach(async () => {
  ({ time, server, admin, phone, phoneOf, onServer } =
    await createHeadlessTeam());
});

async function syncInTurn(...phones) {
  for (const each of phones) {
    await each.sync();
  }
}

describe('a technician’s test', () => {
  let technician, bay, backup, saved;

  beforeEach(async () => {
    technician = await server.addTechnician(admin);
    bay = await phoneOf(technician);
    backup = server.backUp();
    saved = await bay.save({ lat: 47.5, lng: 5 });
    await syncInTurn(bay, phone);
  });

  test.each(['admin', 'technician'])(
    'keeps its author and coordinates if the %s’s phone returns first',
    async who => {
      server.restore(backup);

      for (const each of who === 'admin' ? [phone, bay] : [bay, phone]) {
        await each.sync();
        expect(each.status().waitingCount).toBe(0);
        expect((await onServer()).tests).toMatchObject([
          { id: saved.id, authorId: technician.member.id, lat: 47.5 },
        ]);
      }
    },
  );

  test.each(['before', 'after'])(
    'stays without coordinates if the account was deleted %s the backup',
    async when => {
      backup = server.backUp();
      await technician.delete('/me');
      if (when === 'before') {
        backup = server.backUp();
      } else {
        await phone.sync();
      }
      server.restore(backup);
      await phone.sync();

      expect((await onServer()).tests[0]).not.toHaveProperty('lat');
      expect(phone.test(saved.id).lat).toBeUndefined();
    },
  );

  test('comes back with an edit that was waiting', async () => {
    await bay.setOnline(false);
    await bay.dispatch(editTest(saved.id, { notes: 'Waiting' }));
    server.restore(backup);
    await bay.setOnline(true);

    expect(bay.tests()).toMatchObject([
      { notes: 'Waiting', syncState: 'synced' },
    ]);
  });

  test('has its asset back, though an admin had linked that', async () => {
    const asset = buildAsset({ linkedAssetIds: [buildId()] });
    await uploadRecords(admin, { assets: [asset] });
    await syncInTurn(bay, phone);
    server.restore(backup);

    await bay.sync();
    expect((await onServer()).assets[0]).not.toHaveProperty('linkedAssetIds');
    await phone.sync();
    expect((await onServer()).assets).toMatchObject([asset]);
  });
});

test('a waiting edit that has every required field does not stand for its lost record', async () => {
  const backup = server.backUp();
  const { id } = await phone.dispatch(
    saveAsset({ name: 'Bank', kind: 'ups', batteryCount: 40 }),
  );
  await phone.sync();
  await phone.setOnline(false);
  await phone.dispatch(saveAsset({ id, name: 'String A', kind: 'telecom' }));
  server.restore(backup);
  await phone.setOnline(true);

  expect((await onServer()).assets).toMatchObject([
    { name: 'String A', batteryCount: 40 },
  ]);
});

test('cleared fields, restores, merges and undone merges all come back', async () => {
  const vin = '1HGCM82633A004352';
  const [van, copy, twin] = [{ vin, notes: 'Gate 4' }, {}, { vin }].map(
    buildAsset,
  );
  const saved = buildTest({ assetId: copy.id });
  await uploadRecords(admin, {
    assets: [van, copy],
    tests: [saved, deleted(saved)],
  });
  const backup = server.backUp();
  await uploadRecords(admin, { assets: [twin] });
  await phone.sync();
  for (const change of [
    saveAsset({ id: van.id, notes: null }),
    restoreTest(saved.id),
    mergeAssets(copy.id, van.id),
    restoreAsset(twin.id),
  ]) {
    await phone.dispatch(change);
  }
  await phone.sync();

  server.restore(backup);
  await phone.sync();

  const { assets, tests } = await onServer();
  const live = assets.filter(asset => !asset.deletedAt);
  expect(live.map(({ name, notes }) => [name, notes]).sort()).toEqual(
    [
      [van.name, undefined],
      [twin.name, undefined],
    ].sort(),
  );
  expect(tests).toMatchObject([{ rawCode: saved.rawCode, assetId: van.id }]);
});

test('a phone offers again what its member may write, then pulls from the start', async () => {
  const technician = await server.addTechnician(admin);
  const bay = await phoneOf(technician);
  const [kept, deletedByAdmin, lostWithAdmin] = [
    buildTest(),
    buildTest(),
    buildTest(),
  ];
  await uploadRecords(admin, { tests: [kept, deletedByAdmin] });
  const deletedSince = await bay.save();
  await bay.sync();
  await phone.setOnline(false);
  const backup = server.backUp();

  await uploadRecords(admin, {
    tests: [lostWithAdmin, deleted(deletedByAdmin)],
  });
  const savedSince = await bay.save({
    newAsset: { name: 'Van 1', kind: 'car' },
  });
  await bay.dispatch(deleteTest(deletedSince.id));
  await time.advance(20_000);
  expect(bay.status().waitingCount).toBe(0);

  server.restore(backup);
  await bay.sync();

  const { assets, tests } = await onServer();
  const idsOf = list => list.map(({ id }) => id).sort();
  expect(assets).toMatchObject([{ name: 'Van 1' }]);
  expect(idsOf(tests.filter(test => !test.deletedAt))).toEqual(
    idsOf([kept, deletedByAdmin, savedSince]),
  );
  expect(idsOf(bay.tests())).toEqual(idsOf([kept, deletedByAdmin, savedSince]));
  expect(bay.status()).toMatchObject({ waitingCount: 0, failure: null });
});

test('a test that was accepted just before is sent again', async () => {
  const backup = server.backUp();
  server.fail(500, { only: 'GET /sync', times: 1 });
  const { id } = await phone.save();
  await settle();
  server.restore(backup);
  await phone.sync();

  expect((await onServer()).tests).toMatchObject([{ id }]);
});
