import { deleteAsset, saveAsset } from '../../src/Store/edits/assetEdits.js';
import { selectAssetById, selectAssetList } from '../../src/Store/assets.js';
import { selectIntervalDays } from '../../src/Store/fleet.js';
import {
  deleteGroup,
  restoreGroup,
  saveGroup,
} from '../../src/Store/edits/groupEdits.js';
import { chooseGroup, selectChosenGroupId } from '../../src/Store/groups.js';
import { createHeadlessTeam } from '../../test/headlessTeam.js';

let phone, time, north, south, van;

const saveIn = (group, notes) =>
  phone.save({
    notes,
    newAsset: { name: 'Van', kind: 'car', groupId: group.id },
  });
const shown = filter =>
  phone.tests({ groupId: north.id, ...filter }).map(({ notes }) => notes);

beforeEach(async () => {
  ({ phone, time } = await createHeadlessTeam());
  north = await phone.dispatch(
    saveGroup({ name: 'North', testIntervalDays: 30 }),
  );
  south = await phone.dispatch(saveGroup({ name: 'South' }));
  await saveIn(south, 'hidden');
  van = await saveIn(north, 'own');
  await phone.sync();
});

test('tests with no asset, waiting tests and the test just saved show under every group', async () => {
  await phone.save({ notes: 'no asset' });
  await phone.dispatch(
    deleteAsset((await saveIn(south, 'deleted asset')).assetId),
  );
  await phone.sync();
  await phone.setOnline(false);
  await saveIn(south, 'waiting');
  await saveIn(south, 'just saved');
  const always = ['deleted asset', 'no asset', 'own'];
  expect(shown()).toEqual(['just saved', 'waiting', ...always]);

  await phone.setOnline(true);
  await phone.sync();
  expect(shown()).toEqual(['just saved', ...always]);
});

test('a search can ask for the matches that the group hides', () => {
  expect(shown({ query: 'van' })).toEqual(['own']);
  expect(shown({ query: 'van', outside: true })).toEqual(['hidden']);
  expect(shown({ query: 'north', outside: true })).toEqual([]);
});

test('a deleted group reads as no group, until it is restored', async () => {
  const read = () => [
    phone.select(selectChosenGroupId),
    phone.select(selectAssetById, van.assetId).groupId,
    phone.select(selectIntervalDays, van.assetId),
  ];
  await phone.dispatch(chooseGroup(north.id));
  await phone.dispatch(deleteGroup(north.id));
  expect(read()).toEqual([null, undefined, 90]);

  await phone.dispatch(restoreGroup(north.id));
  expect(read()).toEqual([north.id, north.id, 30]);
});

test('an archived asset leaves the list, keeps its history and comes back when it is tested', async () => {
  const counts = () =>
    [false, true].map(
      archived =>
        phone.select(selectAssetList, { groupId: north.id, archived }).length,
    );
  await phone.dispatch(saveAsset({ id: van.assetId, archivedAt: true }));
  expect([counts(), shown()]).toEqual([[0, 1], ['own']]);

  await time.advance(1000);
  await phone.save({ assetId: van.assetId });
  expect(counts()).toEqual([1, 0]);
});
