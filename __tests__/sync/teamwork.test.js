import {
  deleteAsset,
  mergeAssets,
  restoreAsset,
  saveAsset,
} from '../../src/Store/edits/assetEdits.js';
import { selectAssetById, selectAssets } from '../../src/Store/assets.js';
import { selectStrandedAssetIds } from '../../src/Store/deleted.js';
import { selectStanding } from '../../src/Store/fleet.js';
import { deleteGroup, saveGroup } from '../../src/Store/edits/groupEdits.js';
import { selectGroups } from '../../src/Store/groups.js';
import { loadTotals } from '../../src/Store/account/membership.js';
import {
  deleteTest,
  editTest,
  restoreTest,
} from '../../src/Store/edits/testEdits.js';
import { selectTestsOfAsset } from '../../src/Store/tests.js';
import { createHeadlessTeam } from '../../test/headlessTeam.js';
import { buildCode, buildId } from '../../test/records.js';

// An admin's phone and two technicians'. They are offline except during `meet`.
let time, desk, bay, road, id;

async function meet(...order) {
  for (const phone of [...order, desk, bay, road, desk, bay]) {
    await phone.setOnline(true);
    expect(phone.status().waitingCount).toBe(0);
    await phone.setOnline(false);
  }
}

async function later(phone, action) {
  await time.advance(6000);
  return phone.dispatch(action);
}

beforeEach(async () => {
  const { server, admin, phoneOf, ...team } = await createHeadlessTeam();
  ({ time, phone: desk } = team);
  bay = await phoneOf(await server.addTechnician(admin));
  road = await phoneOf(await server.addTechnician(admin));
  ({ id } = await desk.dispatch(
    saveAsset({ name: 'UPS', kind: 'ups', batteryCount: 20 }),
  ));
  await meet();
});

const assetOn = phone => phone.select(selectAssetById, id);

test('edits to different items of a list all count, and so does the last to one item', async () => {
  const [first, second, third] = [buildId(), buildId(), buildId()];
  const enter = (phone, batteryLabels, declinedTestIds) =>
    later(phone, saveAsset({ id, batteryLabels, declinedTestIds }));
  await enter(desk, ['A1', 'A2'], [first]);
  await meet();

  await enter(road, ['', 'A2', '', 'B2'], [third]);
  await later(bay, saveAsset({ id, name: 'Cage 4', kind: 'telecom' }));
  await enter(bay, ['A1', 'A2', 'B1'], [first, second]);
  await enter(bay, ['A1', 'A2', 'B1', 'B-2']);
  await meet(bay);

  expect(assetOn(desk).batteryLabels).toEqual(['', 'A2', 'B1', 'B-2']);
  expect(new Set(assetOn(desk).declinedTestIds)).toEqual(
    new Set([second, third]),
  );
});

describe('edits to different fields', () => {
  test('keep a raised number of batteries, and with it a failed battery', async () => {
    await later(bay, saveAsset({ id, batteryCount: 40 }));
    await bay.save({
      rawCode: buildCode({ measuredCca: 300 }),
      assetId: id,
      position: 33,
    });
    await later(desk, saveAsset({ id, customerEmail: 'site@example.com' }));
    await meet(bay);

    expect(assetOn(road)).toMatchObject({
      batteryCount: 40,
      customerEmail: 'site@example.com',
    });
    expect(road.select(selectStanding, id, time.now()).lists).toContain(
      'replace',
    );
  });

  test('keep their own times while they wait together', async () => {
    await later(bay, saveAsset({ id, name: 'Earlier name' }));
    await later(desk, saveAsset({ id, name: 'Later name' }));
    await later(bay, saveAsset({ id, notes: 'Rack 4' }));
    await meet(desk);

    expect(assetOn(bay)).toMatchObject({ name: 'Later name', notes: 'Rack 4' });
  });

  test('keep a test’s notes when an admin sets its asset', async () => {
    const saved = await bay.save();
    await meet(bay);
    await later(bay, editTest(saved.id, { notes: 'Loose clamp' }));
    await later(desk, editTest(saved.id, { assetId: id, position: 2 }));
    await meet(bay);

    expect(road.test(saved.id)).toMatchObject({
      assetId: id,
      notes: 'Loose clamp',
    });
  });
});

describe('two technicians’ scans of one code', () => {
  let first, second;

  beforeEach(async () => {
    first = await bay.save();
    await time.advance(1000);
    second = await road.save({
      rawCode: first.rawCode,
      notes: 'Second',
      lat: 1,
      lng: 2,
    });
    await meet(bay, road);
  });

  test('are one test, in which each edits their own notes', async () => {
    await later(bay, editTest(first.id, { notes: 'First' }));
    await later(road, editTest(first.id, { notes: 'Second, edited' }));
    await meet(road, bay);

    expect(desk.tests()).toMatchObject([
      { scans: [{ notes: 'First' }, { notes: 'Second, edited', lat: 1 }] },
    ]);
  });

  test('outlast the first one’s delete, which Undo takes back', async () => {
    await later(bay, deleteTest(first.id));
    await meet(bay);
    expect(desk.tests()).toMatchObject([{ id: second.id, notes: 'Second' }]);

    await later(bay, restoreTest(first.id));
    expect(bay.test(first.id).scans).toHaveLength(2);
  });

  test('count as one before an account is deleted, also with a third that waits', async () => {
    await desk.save({ rawCode: first.rawCode });
    await desk.save();
    await desk.sync();
    desk.online = true;
    expect(await desk.dispatch(loadTotals())).toEqual({ assets: 1, tests: 2 });
  });

  test('go and come back together for an admin', async () => {
    await later(desk, deleteTest(first.id));
    expect(desk.tests()).toEqual([]);
    await meet();
    await later(desk, restoreTest(first.id));

    expect(desk.test(first.id).scans).toHaveLength(2);
  });
});

test('two phones that add one VIN in one new group end with one of each', async () => {
  for (const phone of [bay, road]) {
    const group = await later(phone, saveGroup({ name: 'North depot' }));
    await phone.save({
      newAsset: {
        name: 'Van',
        kind: 'car',
        vin: '1HGCM82633A004352',
        groupId: group.id,
      },
    });
  }
  await meet(road, bay);

  const [group, ...otherGroups] = road.select(selectGroups);
  const [van, ...otherVans] = road.select(selectAssets, group.id);
  expect([otherGroups, otherVans]).toEqual([[], []]);
  expect(road.select(selectTestsOfAsset, van.id)).toHaveLength(2);

  await later(road, deleteGroup(group.id));
  expect(road.select(selectAssets)).toHaveLength(2);
});

test('a group’s name finds the group that has it, and can’t be taken by another', async () => {
  const north = await later(bay, saveGroup({ name: 'North depot' }));
  const east = await later(bay, saveGroup({ name: 'East marina' }));

  expect(
    await later(bay, saveGroup({ name: 'north  DEPOT', testIntervalDays: 30 })),
  ).toMatchObject({ id: north.id, name: 'North depot', testIntervalDays: 30 });
  await expect(
    later(bay, saveGroup({ id: east.id, name: 'North depot' })),
  ).rejects.toThrow('group_name_taken');
});

test('a merge shows whole while offline, and the older asset remains', async () => {
  const copy = await later(
    bay,
    saveAsset({ name: 'Copy', kind: 'ups', batteryCount: 40, serial: 'U-1' }),
  );
  await bay.save({ assetId: copy.id, position: 33 });
  const merged = { id, name: 'UPS', batteryCount: 40, serial: 'U-1' };

  expect(await later(bay, mergeAssets(id, copy.id))).toMatchObject(merged);
  await bay.start();
  expect(bay.select(selectAssets)).toMatchObject([merged]);
  expect(bay.select(selectTestsOfAsset, id)).toHaveLength(1);
  await meet(bay);
  expect(desk.select(selectAssets)).toMatchObject([merged]);
});

describe('a battery whose test still waits stays in view when a merge is undone', () => {
  let larger;

  beforeEach(async () => {
    larger = await later(
      bay,
      saveAsset({ name: 'UPS 2', kind: 'ups', batteryCount: 40 }),
    );
    await later(bay, mergeAssets(larger.id, id));
  });

  async function testAndUndoOn(phone) {
    await later(bay, saveAsset({ id, notes: 'Cage 4' }));
    await bay.save({ assetId: id, position: 33 });
    await later(phone, restoreAsset(larger.id));
    await phone.setOnline(true);
    await bay.setOnline(true);
    await time.advance(31_000);
    await meet();
    return assetOn(desk);
  }

  const KEPT = { batteryCount: 33, notes: 'Cage 4' };

  test('before it left the phone', async () => {
    expect(await testAndUndoOn(bay)).toMatchObject(KEPT);
  });

  test('by a teammate', async () => {
    await meet(bay);
    expect(await testAndUndoOn(desk)).toMatchObject(KEPT);
  });
});

test('only someone whose note lands on a deleted asset is told, and a restore shows the note', async () => {
  await later(desk, deleteAsset(id));
  await later(bay, saveAsset({ id, notes: 'Rack 4' }));
  await meet(desk);
  expect(
    [desk, bay, road].map(phone => phone.select(selectStrandedAssetIds)),
  ).toEqual([[], [id], []]);

  await later(bay, restoreAsset(id));
  await meet(bay);
  expect(assetOn(desk).notes).toBe('Rack 4');
  expect(bay.select(selectStrandedAssetIds)).toEqual([]);
});
