import {
  deleteAsset,
  saveAsset,
  saveAssets,
} from '../../src/Store/edits/assetEdits.js';
import { selectAssetList, selectAssets } from '../../src/Store/assets.js';
import {
  changeAssets,
  undoBulkChange,
} from '../../src/Store/edits/bulkEdits.js';
import { saveGroup } from '../../src/Store/edits/groupEdits.js';
import { times } from '../../test/apiClient.js';
import { createHeadlessTeam } from '../../test/headlessTeam.js';

let team;
let phone;
let ids;

const valuesOf = (field, on = phone) =>
  on.select(selectAssets).map(asset => asset[field] ?? null);

beforeEach(async () => {
  team = await createHeadlessTeam();
  ({ phone } = team);
  const trucks = [1, 2, 1].map((batteryCount, index) => ({
    name: `Truck ${index}`,
    kind: 'heavy_duty',
    batteryCount,
  }));
  ids = (await phone.dispatch(saveAssets(trucks))).map(({ id }) => id);
  await phone.sync();
});

test('Undo gives each asset its own earlier value, on a teammate’s phone too', async () => {
  const other = await team.phoneOf(team.admin);
  await phone.dispatch(changeAssets(ids, 'batteryCount', 4));
  await phone.sync();
  await other.sync();
  expect(valuesOf('batteryCount', other)).toEqual([4, 4, 4]);

  expect(await phone.dispatch(undoBulkChange())).toBe(0);
  await phone.sync();
  await other.sync();
  expect(valuesOf('batteryCount', other)).toEqual([1, 2, 1]);
});

test('Undo spares a teammate’s later edits, to that field and to others', async () => {
  const other = await team.phoneOf(team.admin);
  await phone.dispatch(changeAssets(ids, 'batteryCount', 4));
  await phone.sync();
  await other.sync();
  await other.dispatch(saveAsset({ id: ids[0], batteryCount: 3 }));
  await other.dispatch(saveAsset({ id: ids[1], notes: 'Sleeper cab' }));
  await other.sync();
  await phone.sync();

  expect(await phone.dispatch(undoBulkChange())).toBe(1);
  expect(valuesOf('batteryCount')).toEqual([3, 2, 1]);
  expect(valuesOf('notes')).toEqual([null, 'Sleeper cab', null]);
});

test('Undo hides no test of an added battery, and brings back no deleted asset', async () => {
  await phone.dispatch(changeAssets(ids, 'batteryCount', 4));
  await phone.save({ assetId: ids[0], position: 3 });
  await phone.save({ assetId: ids[1], position: 2 });
  await phone.dispatch(deleteAsset(ids[2]));

  expect(await phone.dispatch(undoBulkChange())).toBe(2);
  expect(valuesOf('batteryCount')).toEqual([4, 2]);
});

test('a move is undone after its new group became one with a teammate’s', async () => {
  const other = await team.phoneOf(team.admin);
  await phone.setOnline(false);
  const theirs = await other.dispatch(saveGroup({ name: 'North depot' }));
  await other.sync();
  const ours = await phone.dispatch(saveGroup({ name: 'North depot' }));
  await phone.dispatch(changeAssets(ids, 'groupId', ours.id));
  await phone.setOnline(true);
  await phone.sync();
  expect(valuesOf('groupId')).toEqual(ids.map(() => theirs.id));

  expect(await phone.dispatch(undoBulkChange())).toBe(0);
  expect(valuesOf('groupId')).toEqual([null, null, null]);
});

test('archiving is undone after it has synced', async () => {
  await phone.dispatch(changeAssets(ids, 'archivedAt', true));
  await phone.sync();
  expect(phone.select(selectAssetList, {})).toEqual([]);

  await phone.dispatch(undoBulkChange());
  expect(phone.select(selectAssetList, {})).toHaveLength(3);
});

test('Undo covers the part of a large change that was saved before storage failed', async () => {
  const vans = times(400, () => ({ name: 'Van', kind: 'car' }));
  ids = (await phone.dispatch(saveAssets(vans))).map(({ id }) => id);
  await phone.sync();
  const changedCount = () =>
    valuesOf('testIntervalDays').filter(Boolean).length;

  phone.fault = call => call === 'setMany' && changedCount() > 0 && 'fail';
  await expect(
    phone.dispatch(changeAssets(ids, 'testIntervalDays', 30)),
  ).rejects.toMatchObject({ code: 'storage_failed' });
  expect(changedCount()).toBe(250);

  phone.fault = null;
  expect(await phone.dispatch(undoBulkChange())).toBe(0);
  expect(changedCount()).toBe(0);
});
