import fc from 'fast-check';
import { readXlsxObjects } from 'hucre/xlsx';
import { ASSET_KINDS } from '../../rules/assetKinds.js';
import { checkRecord } from '../../rules/records/checks.js';
import { buildAsset } from '../../test/records.js';
import {
  LOCALES,
  depot,
  exportAssets,
  exportTests,
  judged,
  rowsOf,
  truck,
  worn,
} from './exports.js';
import { plan, refusalOf } from './lists.js';

describe('tests', () => {
  test('a row holds every reading and verdict', async () => {
    const text = await exportTests([worn]);
    expect(String(text).startsWith('\ufeffTested,Asset,')).toBe(true);
    expect(rowsOf(text)).toMatchObject([
      {
        Tested: '2026-03-02 09:05',
        Asset: 'Truck 7',
        Position: '2',
        'Battery verdict': 'Replace',
        'State of health (%)': '55',
        'Starting verdict': 'OK',
        'Charging verdict': 'Not tested',
        'Nominal voltage (V)': '12',
        'Battery type': 'AGM',
        'Rated CCA': '700',
        'Measured CCA': '385',
        'Open circuit (V)': '12.68',
        'Cranking (V)': '10.1',
        'Charging (V)': '',
        'New battery': 'Yes',
        'Battery code': "'036000291452",
        Kind: 'Heavy duty',
        VIN: truck.vin,
        Technician: 'Bay 2',
        Notes: worn.notes,
        Latitude: '-33.86',
        Longitude: '151.2',
        Sample: '',
        Tester: 'T0042187',
        'Tester code': worn.rawCode,
        'Test ID': worn.id,
        'Asset ID': truck.id,
      },
    ]);
  });

  test('a sample is marked, and a deleted asset leaves its cells empty', async () => {
    const sample = judged({
      assetId: buildAsset().id,
      reading: { testerSerial: 'SAMPLE01' },
    });
    expect(rowsOf(await exportTests([sample]))).toMatchObject([
      { Sample: 'Yes', Asset: '', Position: '', 'Asset ID': '' },
    ]);
  });

  test('a region with a decimal comma gets semicolons', async () => {
    expect(
      rowsOf(await exportTests([worn], { locale: 'fr-FR' }), ';'),
    ).toMatchObject([
      {
        'Circuit ouvert (V)': '12,68',
        Latitude: '-33,86',
        'Verdict batterie': 'Remplacer',
      },
    ]);
  });

  test('the file is not mistaken for a list of assets', async () => {
    expect(await refusalOf(await exportTests([worn]))).toMatch(/lists tests/);
  });

  test('a flat battery’s health is provisional, and a connection’s test names it', async () => {
    const flat = judged({ sharedBy: 'quay', reading: { ocv: 11.9 } });
    expect(rowsOf(await exportTests([flat]))).toMatchObject([
      {
        Findings: 'Charge and retest',
        'Health is provisional': 'Yes',
        'Shared by': 'Quayside Batteries',
      },
    ]);
  });

  test('a workbook has real numbers and dates, and text with no apostrophes', async () => {
    const fitted = {
      ...worn,
      notes: '=1+1 <b> _x0041_',
      fittedOn: '2026-03-01',
    };
    const bytes = await exportTests([fitted], { format: 'xlsx' });
    const { data } = await readXlsxObjects(Uint8Array.from(bytes));
    expect(data).toMatchObject([
      {
        Tested: new Date('2026-03-02T09:05Z'),
        'Fitted on': new Date('2026-03-01'),
        'Open circuit (V)': 12.68,
        'Battery code': '036000291452',
        Notes: fitted.notes,
      },
    ]);
  });
});

describe('text stays text in a spreadsheet', () => {
  test.each([
    '=HYPERLINK("http://example.com")',
    '=1+1\nsecond line',
    '+1',
    '-1',
    '@SUM(A1)',
    '007',
    '1-2',
    '3/4',
    '12E3',
    'MAR-01',
    'TRUE',
  ])('%j gets an apostrophe', async notes => {
    expect(rowsOf(await exportAssets([{ ...truck, notes }]))[0].Notes).toBe(
      `'${notes}`,
    );
    expect(rowsOf(await exportTests([{ ...worn, notes }]))[0].Notes).toBe(
      `'${notes}`,
    );
  });

  test('every column that people or testers fill is guarded', async () => {
    const asset = {
      ...truck,
      name: '=1',
      make: '=1',
      model: '=1',
      customerEmail: '=1@example.com',
    };
    const tests = [{ ...worn, testerSerial: ' =1' }];
    const members = [{ id: 'bay-2', displayName: '=1' }];
    const cells = [
      await exportAssets([asset]),
      await exportTests(tests, { assets: [asset], members }),
    ].flatMap(text => Object.values(rowsOf(text)[0]));
    expect(cells.filter(cell => cell.startsWith("'=1"))).toHaveLength(7);
  });

  test('another separator cannot start a formula inside a note', async () => {
    expect(
      String(await exportAssets([{ ...truck, notes: 'a;=1+1' }])),
    ).toContain('"a;=1+1"');
  });
});

describe('assets', () => {
  test('a row has the worst current verdict', async () => {
    expect(
      rowsOf(await exportAssets([truck, buildAsset()], { tests: [worn] })),
    ).toMatchObject([
      {
        Verdict: 'Replace',
        Findings: 'Replace (Battery 2); Not tested (Battery 1)',
        'Work lists': 'Replace',
        'Weakest battery (%)': '55',
        'Last tested': '2026-03-02 09:05',
      },
      { Verdict: 'Not tested', 'Weakest battery (%)': '', 'Last tested': '' },
    ]);
  });

  test('a string with an untested battery is not Good', async () => {
    const good = judged({ assetId: truck.id, position: 1 });
    expect(
      rowsOf(await exportAssets([truck], { tests: [good] })),
    ).toMatchObject([{ Verdict: 'Not tested', 'Weakest battery (%)': '87' }]);
  });

  const awkward = fc.string({
    maxLength: 6,
    unit: fc.constantFrom(
      ...'\'"=+-@,;|\t\n 07e.ü🔋',
      'n/a',
      'Total',
      'Name',
      'mar',
    ),
  });
  const anyAsset = fc
    .record({
      name: awkward,
      kind: fc.constantFrom(...ASSET_KINDS),
      vin: fc.constantFrom(
        null,
        truck.vin,
        '12345678901234567',
        '1234567E890123456',
      ),
      make: awkward,
      model: awkward,
      year: fc.constantFrom(null, 2021),
      batteryCode: fc.constantFrom(null, '036000291452', '4006381333931'),
      notes: awkward,
      plate: awkward,
      serial: awkward,
      customerName: awkward,
      customerPhone: fc.constantFrom(null, '+1 555 0100'),
      groupId: fc.constant(depot.id),
      testIntervalDays: fc.constantFrom(null, 0, 30),
      batteryLabels: fc.constantFrom(null, ['Port, aft'], ['', 'Starter']),
      customerEmail: fc.constantFrom(null, '+desk@example.com'),
      batteryCount: fc.integer({ min: 1, max: 240 }),
    })
    .map(fields => checkRecord('assets', buildAsset(fields)).record)
    .filter(Boolean);

  test.each(
    LOCALES.flatMap(locale => [
      [locale, 'csv'],
      [locale, 'xlsx'],
    ]),
  )(
    'an export in %s as %s imports unchanged, and changes nothing where it came from',
    (locale, format) =>
      fc.assert(
        fc.asyncProperty(fc.array(anyAsset, { minLength: 1 }), async all => {
          // A leading apostrophe is dropped from a workbook too, which may be our CSV saved again.
          const assets = all.filter(
            asset => format === 'csv' || !JSON.stringify(asset).includes(`"'`),
          );
          fc.pre(assets.length > 0);
          const bytes = await exportAssets(assets, { locale, format });
          const { added } = await plan(bytes);
          expect(added).toHaveLength(assets.length);
          added.forEach(({ fields }, index) => {
            const asset = { ...assets[index], group: depot.name };
            for (const [field, value] of Object.entries(fields)) {
              expect([field, value]).toEqual([field, asset[field] ?? null]);
            }
          });
          const again = await plan(bytes, { assets, groups: [depot] });
          expect(again.unchanged).toHaveLength(assets.length);
        }),
        { seed: 7, numRuns: 15 },
      ),
  );

  test('an export from 1.0.0 imports, and its columns lead today’s', async () => {
    const headings =
      '\ufeffName,Kind,VIN,Make,Model,Year,Battery code,Batteries,Customer e-mail,Notes,Verdict,Weakest battery (%),Last tested,Asset ID';
    const row = `'007,UPS,,,,,'036000291452,40,,,Good,90,2026-03-02 09:05,${truck.id}`;
    expect((await plan(`${headings}\r\n${row}`)).added).toMatchObject([
      {
        fields: {
          name: '007',
          kind: 'ups',
          batteryCode: '036000291452',
          batteryCount: 40,
        },
      },
    ]);
    expect(String(await exportAssets([truck])).startsWith(headings)).toBe(true);
  });
});
