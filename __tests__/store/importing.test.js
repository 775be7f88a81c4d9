import { planImport } from '../../src/spreadsheet/planImport.js';
import { saveAsset } from '../../src/Store/edits/assetEdits.js';
import { selectAssets } from '../../src/Store/assets.js';
import { selectGroups } from '../../src/Store/groups.js';
import {
  applyImport,
  fleetToImportInto,
} from '../../src/Store/files/importing.js';
import {
  selectLastImport,
  undoImport,
} from '../../src/Store/files/importUndo.js';
import { createHeadlessTeam } from '../../test/headlessTeam.js';

const LIST = `Name,Kind,Depot,Notes,Status
Van 1,Car,North,New roof,Sold
Van 2,Car,North,New door,
Van 3,Car,north,,
Van 4,Car,South,,
Van 5,Car,East,,`;

let team;
let phone;

const named = (name, on = phone) =>
  on.select(selectAssets).find(asset => asset.name === name);
const namesOf = (selector, on = phone) =>
  on.select(selector).map(({ name }) => name);

beforeEach(async () => {
  team = await createHeadlessTeam();
  ({ phone } = team);
  for (const name of ['Van 1', 'Van 2']) {
    await phone.dispatch(saveAsset({ name, kind: 'car', notes: 'Old' }));
  }
  const plan = await planImport(
    Buffer.from(LIST),
    phone.select(fleetToImportInto),
  );
  await phone.dispatch(
    applyImport(plan, { id: 'first', fileName: 'vans.csv' }),
  );
  await phone.sync();
});

test('an import makes each group once, adds, updates and archives', () => {
  expect(namesOf(selectGroups)).toEqual(['East', 'North', 'South']);
  expect(named('Van 1')).toMatchObject({
    notes: 'New roof',
    groupId: named('Van 3').groupId,
    archivedAt: expect.any(String),
  });
  expect(phone.select(selectLastImport)).toMatchObject({
    added: 3,
    changed: 2,
  });
});

test('Undo works after a restart, and spares what anyone has tested or edited since', async () => {
  const other = await team.phoneOf(team.admin);
  await other.sync();
  await other.dispatch(saveAsset({ id: named('Van 2').id, plate: 'ZZ 2' }));
  await other.save({ assetId: named('Van 4').id });
  await other.sync();
  await phone.start();
  await phone.sync();

  expect(await phone.dispatch(undoImport())).toBe(2);
  await phone.sync();
  await other.sync();
  expect(namesOf(selectAssets, other)).toEqual(['Van 1', 'Van 2', 'Van 4']);
  expect(namesOf(selectGroups, other)).toEqual(['North', 'South']);
  const { notes, groupId, archivedAt } = named('Van 1', other);
  expect([notes, groupId ?? null, archivedAt ?? null]).toEqual([
    'Old',
    null,
    null,
  ]);
  expect(named('Van 2', other).notes).toBe('New door');
  expect(phone.keys('/import/')).toEqual([]);
});

test('a list of several batches is saved and undone whole', async () => {
  const rows = Array.from({ length: 600 }, (_, at) => `Bus ${at},Car,West`);
  const plan = await planImport(
    Buffer.from(['Name,Kind,Depot', ...rows].join('\n')),
    phone.select(fleetToImportInto),
  );
  await phone.dispatch(
    applyImport(plan, { id: 'second', fileName: 'buses.csv' }),
  );
  expect(phone.select(selectAssets)).toHaveLength(605);

  await phone.dispatch(undoImport());
  expect(phone.select(selectAssets)).toHaveLength(5);
});
