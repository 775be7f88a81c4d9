import { WORDS } from '../../src/locales/index.js';
import { buildAsset } from '../../test/records.js';
import {
  csv,
  fieldsIn,
  OTHER_TRUCK_VIN,
  PICKUP_VIN,
  plan,
  TRUCK_VIN,
  valuesIn,
} from './lists.js';

const columnsOf = async rows =>
  (await plan(csv(rows))).columns.map(({ field }) => field);

describe('columns', () => {
  test('contents count for more than headings', async () => {
    expect(
      await columnsOf([
        [
          'Item',
          'Unit',
          'Asset Identifier',
          'Type',
          'Category',
          'Ref',
          'Fuel type',
        ],
        [1, '', 'PU-1', 'On-Road', 'Pickup Truck', PICKUP_VIN, 'Gas'],
        [2, '', 'DP-2', 'On-Road', 'Dump Truck', TRUCK_VIN, 'Diesel'],
      ]),
    ).toEqual([null, null, 'name', null, 'kind', 'vin', null]);
  });

  test('a fleet’s own number names an asset, and a row count does not', async () => {
    expect(
      await columnsOf([
        ['No', 'Plant no', 'Registration No.', 'Plate expiry'],
        [1, 'LD-01', 'ZZ 901', '2027-01-31'],
        [2, 'LD-02', '', ''],
      ]),
    ).toEqual([null, 'name', 'plate', null]);
  });

  test('a list with no headings keeps its first row', async () => {
    const text = csv([
      ['T-1', TRUCK_VIN],
      ['P-2', PICKUP_VIN],
    ]);
    expect(await valuesIn('name', text)).toEqual(['T-1', 'P-2']);
  });

  test.each(Object.keys(WORDS))(
    'the form’s labels in %s import every field',
    async language => {
      const { assetForm, groups, battery } = WORDS[language];
      const values = {
        name: 'Tug',
        make: 'Damen',
        model: 'Stan',
        year: 2011,
        plate: 'ZZ 1',
        serial: 'H-77',
        batteryCount: 2,
        customerName: 'East marina',
        customerPhone: '555 0100',
        customerEmail: 'desk@example.com',
        notes: 'Berth 4',
      };
      const columns = [
        ...Object.entries(values).map(([field, value]) => [
          assetForm[field],
          value,
        ]),
        [assetForm.kind, battery.kinds.marine],
        [assetForm.labels, 'House; Starter'],
        [groups.group, 'Harbor'],
        [groups.interval.title, groups.interval.never],
      ];
      const text = csv([0, 1].map(row => columns.map(column => column[row])));
      expect(await fieldsIn(text)).toMatchObject([
        {
          ...values,
          kind: 'marine',
          batteryLabels: ['House', 'Starter'],
          group: 'Harbor',
          testIntervalDays: 0,
        },
      ]);
    },
  );

  test.each([
    ['Status', ['Sold 2024', 'INACTIVE', 'In the shop', 'To be sold']],
    ['Active', ['NO', 'false', 'YES', '']],
    ['Date sold', ['2024-05-01', 'x', '', '0000-00-00']],
  ])('“%s” archives what is gone', async (heading, cells) => {
    const text = csv([
      ['Unit', heading],
      ...cells.map((cell, at) => [`U${at}`, cell]),
    ]);
    expect(await valuesIn('archivedAt', text)).toEqual([
      true,
      true,
      null,
      null,
    ]);
  });
});

describe('rows', () => {
  test('with no name, the plate or the VIN gives one', async () => {
    const text = csv([
      ['Plate', 'VIN'],
      ['ZZ 901', TRUCK_VIN],
      ['n/a', PICKUP_VIN],
    ]);
    expect(await valuesIn('name', text)).toEqual([
      'ZZ 901',
      '2020 Ford 900202',
    ]);
  });

  test('a bad cell costs the cell and is listed, and what is no VIN is the serial', async () => {
    const { withProblems } = await plan(
      csv([
        ['Unit', 'VIN/SN', 'Year', 'UPC', 'Make'],
        ['L-1', 'GS30-1234', 'soon', '36000291453', 'Genie'],
      ]),
    );
    expect(withProblems).toMatchObject([
      {
        fields: {
          name: 'L-1',
          vin: null,
          serial: 'GS30-1234',
          year: null,
          batteryCode: null,
          make: 'Genie',
        },
        problems: [
          { reason: 'import_kept_as_serial' },
          { heading: 'Year', value: 'soon' },
          { field: 'batteryCode' },
        ],
      },
    ]);
  });

  test('labels, footers, totals and later headings are no assets', async () => {
    const text = csv([
      ['Unit', 'Make', 'Year'],
      ['NORTH DEPOT'],
      ['Truck 14', 'Mack', 2019],
      ['Truck 15'],
      ['Depot 2'],
      ['BUSES'],
      ['Total 5', 'Ford', 2020],
      ['Total vehicles', '', 3],
      ['Year', 'Serial', 'Equipment'],
      [2012, 'G-77', 'Generator'],
      ['Name', 'Phone'],
      ['Night desk', '555 0100'],
      ['Page 1 of 1'],
    ]);
    expect(await fieldsIn(text)).toMatchObject([
      { name: 'Truck 14' },
      { name: 'Truck 15' },
      { name: 'Total 5' },
      { name: 'Generator', serial: 'G-77', year: 2012 },
    ]);
    expect(await valuesIn('name', 'Name\nVan\nPage 1 of 1')).toEqual(['Van']);
  });

  test('namesakes are different assets only if something tells them apart', async () => {
    const { added, leftOut } = await plan(
      'Name,Site,Plate\nUPS,Elm St,\nUPS,Oak St,\nups,Oak St,\nUPS,Oak St,Z1',
    );
    expect(added.map(({ row }) => row)).toEqual([2, 3, 5]);
    expect(leftOut).toMatchObject([{ row: 4, details: { row: 3 } }]);
  });
});

describe('questions', () => {
  const text = csv([
    ['Unit', 'Type', 'VIN'],
    ['A1', 'K', TRUCK_VIN],
    ['A2', 'k', ''],
    ['A3', 'Box truck', ''],
    ['A4', 'Airship', ''],
    ['A5', '', ''],
    ['A6', 'Leased', OTHER_TRUCK_VIN],
    ['A7', 'Leased', PICKUP_VIN],
    ['A8', 'Leased', ''],
  ]);

  test('each unknown word is asked once, and nothing becomes a car unasked', async () => {
    const { questions, added } = await plan(text);
    expect(
      questions.map(({ id, rowCount, answer }) => [id, rowCount, answer]),
    ).toEqual([
      ['kind:k', 2, 'heavy_duty'],
      ['kind:airship', 1, null],
      ['kind:leased', 3, 'rowByRow'],
      ['kind:', 2, null],
      ['count:heavy_duty', 4, null],
      ['count:car', 1, 1],
    ]);
    expect(added[4].fields).toMatchObject({ kind: null, batteryCount: null });
  });

  test('answers reach their rows', async () => {
    const answers = {
      'kind:airship': 'leaveOut',
      'kind:': 'ups',
      'count:ups': 60,
      'count:heavy_duty': 4,
    };
    expect(await valuesIn('batteryCount', text, { answers })).toEqual([
      4, 4, 4, 60, 4, 1, 60,
    ]);
  });

  test('the fleet’s own trucks suggest a number of batteries', async () => {
    const assets = [buildAsset({ kind: 'heavy_duty', batteryCount: 3 })];
    expect((await valuesIn('batteryCount', text, { assets }))[0]).toBe(3);
  });
});
