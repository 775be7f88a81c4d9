import { readVin } from '../../rules/vin.js';
import { buildAsset, buildGroup } from '../../test/records.js';
import { OTHER_TRUCK_VIN, plan, TRUCK_VIN } from './lists.js';

const north = buildGroup({ name: 'North' });
const truck = buildAsset({
  name: 'Truck 7',
  kind: 'heavy_duty',
  vin: TRUCK_VIN,
  make: 'Pete',
  year: 2020,
  notes: 'Tow bar',
  batteryCount: 4,
  groupId: north.id,
});
const NEXT_VIN = [...'0123456789X']
  .map(digit => `1XPBD49X${digit}LD900506`)
  .find(vin => readVin(vin).checkDigitValid);

const planFor = (text, assets = [truck], answers = {}) =>
  plan(text, { assets, groups: [north], answers });
const changesIn = ({ changed }) => changed.flatMap(({ changes }) => changes);

test('old and new values are given, and blank cells and guesses change nothing', async () => {
  const result = await planFor(
    `Name,VIN,Make,Notes,Depot,Plate,Type\nRig 7,${TRUCK_VIN},,,NORTH,ZZ 1,K`,
  );
  expect(changesIn(result)).toEqual([
    { field: 'name', before: 'Truck 7', after: 'Rig 7' },
    { field: 'plate', before: null, after: 'ZZ 1' },
  ]);
  expect(result).toMatchObject({ added: [], questions: [] });
  expect((await planFor(`VIN\n${TRUCK_VIN}`)).unchanged).toHaveLength(1);
});

test.each([
  [{ vin: '1XPBD49X3LD900550' }, ['vin']],
  [{ vin: null, serial: TRUCK_VIN.slice(0, -1) }, ['vin', 'serial']],
])(
  'a corrected VIN updates the asset that had %j',
  async (mistyped, fields) => {
    const result = await planFor(`Name,VIN\nTruck 7,${TRUCK_VIN}`, [
      { ...truck, ...mistyped },
    ]);
    expect(changesIn(result).map(({ field }) => field)).toEqual(fields);
    expect(result).toMatchObject({ added: [], questions: [] });
  },
);

test('if the old VIN was valid too, the user says whether it is another vehicle', async () => {
  const text = `Name,VIN\nTruck 7,${NEXT_VIN}`;
  const asked = await planFor(text);
  expect(asked).toMatchObject({
    added: [],
    changed: [],
    questions: [{ before: TRUCK_VIN, after: NEXT_VIN, answer: null }],
  });
  const answering = answer =>
    planFor(text, [truck], { [asked.questions[0].id]: answer });
  expect(changesIn(await answering('same'))).toMatchObject([
    { after: NEXT_VIN },
  ]);
  expect((await answering('another')).added).toHaveLength(1);
});

test('a namesake never takes the asset whose own row comes later', async () => {
  const result = await planFor(
    `Name,VIN\nTruck 7,${OTHER_TRUCK_VIN}\nTruck 7,${TRUCK_VIN}`,
  );
  expect(result).toMatchObject({
    added: [{ row: 2 }],
    unchanged: [{ row: 3 }],
  });
});

test('a namesake in another group is another asset, unless the user says that it moved', async () => {
  const text = 'Name,Depot\nTruck 7,South';
  const { added, questions } = await planFor(text);
  expect(added).toHaveLength(1);
  const moved = await planFor(text, [truck], { [questions[0].id]: 'same' });
  expect(changesIn(moved)).toEqual([
    { field: 'group', before: 'North', after: 'South' },
  ]);
});

test('an exported row cannot take another asset’s VIN', async () => {
  const van = buildAsset({ name: 'Van', vin: null });
  const result = await planFor(
    `Name,VIN,Asset ID\nVan,${TRUCK_VIN},${van.id}`,
    [truck, van],
  );
  expect(result).toMatchObject({
    changed: [],
    withProblems: [{ problems: [{ reason: 'import_vin_taken' }] }],
  });
});

test.each(['1XPBD49X3LD900506', '1XPBD48X3LD900505', '1XPBD49X3L900505'])(
  'in a list with no names, correcting %s adds no twin',
  async slip => {
    const [{ fields }] = (await plan(`VIN,Year\n${slip},2020`)).added;
    const assets = [buildAsset(fields)];
    const { added, changed } = await plan(`VIN,Year\n${TRUCK_VIN},2020`, {
      assets,
    });
    const after = changed[0].changes.map(change => [
      change.field,
      change.after,
    ]);
    expect(added).toEqual([]);
    expect({ ...fields, ...Object.fromEntries(after) }).toMatchObject({
      name: '2020 Peterbilt 900505',
      vin: TRUCK_VIN,
      serial: null,
    });
  },
);
