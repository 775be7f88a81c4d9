import { assetMatcher } from '../../rules/search.js';
import { deleteAsset, saveAsset } from '../../src/Store/assetEdits.js';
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
    },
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
    newAsset: { name: 'Sjøbjørn', kind: 'marine' },
    batteryCode: '4006381333931',
  },
  forklift: { newAsset: { name: '叉车 7', kind: 'equipment' } },
};
let phone;

beforeAll(async () => {
  ({ phone } = await createHeadlessTeam());
  for (const [notes, fields] of Object.entries(TESTS)) {
    await phone.save({ ...fields, notes });
  }
});

const find = query =>
  phone.tests({ query, limit: 50 }).map(({ notes }) => notes);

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
])('"%s" finds the %s', (query, found) => {
  expect(find(query)).toEqual([found]);
});

test.each(['coupe 12', 'c.*z', 'undefined', '9999999'])(
  '"%s" finds nothing',
  query => {
    expect(find(query)).toEqual([]);
  },
);

test('a blank search lists everything, newest saved first, up to the limit', () => {
  expect(find(' ')).toEqual(Object.keys(TESTS).reverse());
  expect(phone.tests({ limit: 2 })).toHaveLength(2);
  expect(assetMatcher('')({ name: 'Van' })).toBe(true);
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
    const ids = fleet.assets.filter(assetMatcher(query)).map(({ id }) => id);
    const expected = own.tests().filter(({ assetId }) => ids.includes(assetId));
    expect(expected.length).toBeGreaterThan(20);
    expect(own.tests({ query, limit: 20 })).toEqual(expected.slice(0, 20));
  }
});

test('a number finds part of a name, but only the whole of a model number', () => {
  const truck = {
    name: 'Truck 31',
    make: 'Kenworth',
    model: 'T680',
    year: 2021,
  };
  const queries = ['truck 3', 'truck 6', 'truck 2', 't 680', 't68', '2021'];

  expect(queries.filter(query => assetMatcher(query)(truck))).toEqual([
    'truck 3',
    't 680',
    't68',
    '2021',
  ]);
});
