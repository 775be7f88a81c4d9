import { buildAsset } from '../../test/records.js';
import { fieldsIn, PICKUP_VIN, plan, TRUCK_VIN, valuesIn } from './lists.js';

const list = (...lines) => lines.join('\n');
const times = (count, lineAt) =>
  Array.from({ length: count }, (_, at) => lineAt(at));

describe('a heading that misleads', () => {
  test.each([
    [
      'a running number above a footer is no name',
      ['#,Dept,Plate', '1,Roads,Z-1', '2,Roads,Z-2', ',,Total', 'Page 1'],
      { name: 'Z-1' },
    ],
    [
      'a rating is no name',
      ['Site,UPS ID,kVA,Total Batteries', 'Elm,A,80,60', 'Oak,A,40,32'],
      { name: 'A', kind: 'ups', batteryCount: 60 },
    ],
    [
      'a tag with no VIN beside it is no plate',
      ['Tag,Building', 'UPS-01,Library'],
      { name: 'UPS-01', plate: null },
    ],
    [
      'a shop’s “Name” is its customer’s',
      ['Name,Phone,Vehicle,Plate', 'Quay Bakery,555 0100,Transit,Z-1'],
      { name: 'Transit', customerName: 'Quay Bakery' },
    ],
    [
      'a way of owning is no customer',
      ['Unit,Owner', 'T1,Leased', 'T2,Company'],
      { customerName: null },
    ],
    [
      'dates, coordinates and codes are no groups',
      ['Unit,Service,Location,Dept,Team', 'T1,3/1/26,30.2 -97.7,405,Roads'],
      { group: 'Roads' },
    ],
    [
      'a year may have two digits, and an exemption is no plate',
      ['Unit,Yr,Plate', 'T1,98,EXEMPT'],
      { year: 1998, plate: null },
    ],
    [
      'a length of life is no year',
      ['Unit,Year of life', 'T1,12'],
      { year: null },
    ],
    [
      'a driver is neither the name nor the customer',
      ['Device,First Name,Last Name,Plate', 'Van 12,Night,Driver,Z-1'],
      { name: 'Van 12', customerName: null },
    ],
    [
      'the year that it entered service is not its year',
      ['ID,Vehicle,In Service Year', 'P-7,Ford Explorer,2017'],
      { name: 'P-7', year: null },
    ],
    [
      'a database’s key is no name',
      ['id,Plate', '1,Z-1', '2,Z-2'],
      { name: 'Z-1' },
    ],
    [
      'a range of models is no serial',
      ['VIN,Serie', ...times(12, at => `FR170${at},Farmall`)],
      { serial: 'FR1700' },
    ],
  ])('%s', async (_, lines, first) => {
    expect((await fieldsIn(list(...lines)))[0]).toMatchObject(first);
  });
});

describe('a type word that misleads', () => {
  const vans = list(
    'Unit,Type,Make,VIN',
    `V1,Van,Ford,${PICKUP_VIN}`,
    'V2,Van,Great Dane,',
    `V3,Car hauler,,${TRUCK_VIN}`,
    'V4,Dry van,,',
  );

  test('a trailer or a truck is no car', async () => {
    expect(await valuesIn('kind', vans)).toEqual([
      'car',
      null,
      'heavy_duty',
      'equipment',
    ]);
  });

  test('importing again keeps the kind that was answered', async () => {
    const assets = [
      buildAsset({ name: 'V2', kind: 'equipment', make: 'Great Dane' }),
    ];
    expect((await plan(vans, { assets })).unchanged).toHaveLength(1);
  });

  test('a list of boats has no cars', async () => {
    const boats = list(
      'Boat name,Type',
      'Water Taxi,Sedan',
      'Van Winkle,Power',
    );
    expect(await valuesIn('kind', boats)).toEqual(['marine', 'marine']);
  });

  test('one row’s model does not decide for the others of its type', async () => {
    const pickups = list(
      'Unit,Type,Model',
      ...times(3, at => `P${at},Double cab,Bolero`),
      'P9,Double cab,Camper',
    );
    expect(await valuesIn('kind', pickups)).toEqual([
      'car',
      'car',
      'car',
      'rv',
    ]);
  });

  test('a roster with no types is asked once, with its makers’ kind suggested', async () => {
    const { questions } = await plan(
      list('Fleet no,Builder', '4401,New Flyer', '6601,Proterra'),
    );
    expect(questions[0]).toMatchObject({ rowCount: 2, answer: 'heavy_duty' });
  });
});
