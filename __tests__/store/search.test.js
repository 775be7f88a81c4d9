import { reportNumber } from '../../rules/codes/reportCode.js';
import { deleteAsset, saveAsset } from '../../src/Store/edits/assetEdits.js';
import { selectAssetList } from '../../src/Store/assets.js';
import { saveGroup } from '../../src/Store/edits/groupEdits.js';
import { createHeadlessTeam } from '../../test/headlessTeam.js';
import { buildFleet } from '../../test/records.js';
import { uploadRecords } from '../../test/uploadRecords.js';

const TESTS = {
  coupe: {
    newAsset: {
      name: 'Coupé Bleu',
      kind: 'car',
      vin: '1HGCM82633A004352',
      make: 'Honda',
      year: 2003,
      plate: 'AB-47 CD',
      customerName: 'O’Mallory Haulage',
      customerPhone: '(555) 010-4477',
      customerEmail: 'yard@example.com',
    },
    jobNumber: 'WO-8815',
  },
  pickup: {
    newAsset: {
      name: 'F-150 Straße 12',
      kind: 'car',
      batteryCode: '036000291452',
    },
  },
  loose: { batteryCode: '012345678905' },
  boat: {
    newAsset: {
      name: 'Sjøbjørn',
      kind: 'marine',
      serial: 'NO-HUL 77031',
      batteryCount: 2,
      batteryLabels: ['', 'House port'],
      notes: 'Key is in the harbour office',
    },
    position: 2,
    batterySerial: 'EX/99 2741',
    batteryCode: '4006381333931',
  },
  forklift: { newAsset: { name: '叉车 7', kind: 'equipment' } },
};
let phone;
const saved = {};

beforeAll(async () => {
  ({ phone } = await createHeadlessTeam());
  for (const [notes, fields] of Object.entries(TESTS)) {
    saved[notes] = await phone.save({ ...fields, notes });
  }
  const group = await phone.dispatch(saveGroup({ name: 'North depot' }));
  await phone.dispatch(
    saveAsset({ id: saved.forklift.assetId, groupId: group.id }),
  );
});

const find = query =>
  phone.tests({ query, limit: 50 }).map(({ notes }) => notes);

const findAssets = query =>
  phone.select(selectAssetList, { query }).map(({ id }) => id);

test.each([
  ['coupe', 'coupe'],
  ['COUPÉ', 'coupe'],
  ['coupe\u0301', 'coupe'],
  ['  bleu   coupe ', 'coupe'],
  ['2003 honda', 'coupe'],
  ['004352', 'coupe'],
  ['1hgcm', 'coupe'],
  ['1HG CM826 33A-004352', 'coupe'],
  ['f150', 'pickup'],
  ['f 150', 'pickup'],
  ['STRASSE 12', 'pickup'],
  ['12', 'pickup'],
  ['036000291452', 'pickup'],
  ['0036000291452', 'pickup'],
  ['0 36000 29145 2', 'pickup'],
  ['\u200b０３６０００２９１４５２', 'pickup'],
  ['012345678905', 'loose'],
  ['0012345678905', 'loose'],
  ['0 012345 678905', 'loose'],
  ['4 006381 333931', 'boat'],
  ['sjobjorn', 'boat'],
  ['叉车', 'forklift'],
  ['ab47cd', 'coupe'],
  ['AB 47CD', 'coupe'],
  ["o'mallory", 'coupe'],
  ['omallory', 'coupe'],
  ['5550104477', 'coupe'],
  ['55 50 10 44 77', 'coupe'],
  ['+1 555 010 4477', 'coupe'],
  ['Yard@Example.com', 'coupe'],
  ['honda 004352', 'coupe'],
  ['wo8815', 'coupe'],
  ['Job WO-8815', 'coupe'],
  ['honda 8815', 'coupe'],
  ['hul77031', 'boat'],
  ['harbour key', 'boat'],
  ['ex 992741', 'boat'],
  ['north depot', 'forklift'],
  ['loose', 'loose'],
])('"%s" finds the %s', (query, found) => {
  expect(find(query)).toEqual([found]);
  expect(findAssets(query)).toEqual([saved[found].assetId].filter(Boolean));
});

test.each([
  ['Sjøbjørn · Battery\u00a02 (House port)', ['boat']],
  ['Sjøbjørn · Batterie 2', ['boat']],
  ['Sjøbjørn · Battery 1', []],
  ['No asset', ['loose']],
  ['Sin equipo', ['loose']],
])('the row title "%s" finds %j', (query, found) => {
  expect(find(query)).toEqual(found);
});

test('a report number finds its test and asset, however it is typed', () => {
  const number = reportNumber(saved.coupe);
  for (const query of [
    number,
    `Report ${number}`,
    number.replace('-', '').toLowerCase(),
    number.replace('-', ' '),
  ]) {
    expect(find(query)).toEqual(['coupe']);
    expect(findAssets(query)).toEqual([saved.coupe.assetId]);
  }
});

test.each(['coupe 12', '-', 'boat 8815', 'c.*z', 'undefined', '9999999'])(
  '"%s" finds nothing',
  query => {
    expect([find(query), findAssets(query)]).toEqual([[], []]);
  },
);

test('a blank search lists everything, newest saved first, up to the limit', () => {
  expect(find(' ')).toEqual(Object.keys(TESTS).reverse());
  expect(phone.tests({ limit: 2 })).toHaveLength(2);
  expect(findAssets(' ')).toHaveLength(4);
});

test('a search follows an asset that is renamed or deleted', async () => {
  const { phone: own } = await createHeadlessTeam();
  const count = query => own.tests({ query }).length;
  const { assetId: id } = await own.save({
    newAsset: { name: 'Tender', kind: 'marine' },
  });
  expect(count('tender')).toBe(1);

  await own.dispatch(saveAsset({ id, name: 'Dinghy' }));
  expect([count('tender'), count('dinghy')]).toEqual([0, 1]);

  await own.dispatch(deleteAsset(id));
  expect([count('dinghy'), count('')]).toEqual([0, 1]);
});

test('rare and common matches alike come newest first, up to the limit', async () => {
  const { phone: own, admin } = await createHeadlessTeam();
  const fleet = buildFleet({ testCount: 1400 });
  await uploadRecords(admin, fleet);
  await own.sync();

  for (const query of ['van 1', 'r']) {
    const ids = own.select(selectAssetList, { query }).map(({ id }) => id);
    const expected = own.tests().filter(({ assetId }) => ids.includes(assetId));
    expect(expected.length).toBeGreaterThan(20);
    expect(own.tests({ query, limit: 20 })).toEqual(expected.slice(0, 20));
  }
});

test('a number finds part of a name, but only the whole of a model number', async () => {
  const { phone: own } = await createHeadlessTeam();
  const truck = {
    kind: 'heavy_duty',
    name: 'Truck 31',
    make: 'Kenworth',
    model: 'T680',
    year: 2021,
  };
  await own.save({ newAsset: truck });
  const queries = ['truck 3', 'truck 6', 'truck 2', 't 680', 't68', '2021'];

  expect(queries.filter(query => own.tests({ query }).length > 0)).toEqual([
    'truck 3',
    't 680',
    't68',
    '2021',
  ]);
});
