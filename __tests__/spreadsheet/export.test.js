import fc from 'fast-check';
import Papa from 'papaparse';
import { ASSET_KINDS } from '../../rules/assetKinds.js';
import { checkRecord } from '../../rules/records/checks.js';
import { IMPORTED_FIELDS } from '../../src/spreadsheet/readAssetRow.js';
import { standingOf } from '../../rules/standing.js';
import { readTesterCode } from '../../rules/testerCode.js';
import { judge } from '../../rules/verdicts.js';
import { readAssetsCsv } from '../../src/spreadsheet/readAssetsCsv.js';
import { assetsWriter } from '../../src/spreadsheet/writeAssetsCsv.js';
import { testsWriter } from '../../src/spreadsheet/writeTestsCsv.js';
import { createTranslator } from '../../src/locales/index.js';
import { buildAsset, buildTest } from '../../test/records.js';

const LOCALES = ['en-US', 'es-MX', 'fr-FR', 'de-DE'];
const OPTIONS = Object.fromEntries(
  LOCALES.map(locale => [locale, { locale, t: createTranslator(locale).t }]),
);

const rowsOf = (text, delimiter = ',') =>
  Papa.parse(text, { delimiter, header: true, skipEmptyLines: true }).data;
const textOf = (writer, records) =>
  writer.head + writer.textOf(records.map(writer.rowOf));
const exportAssets = (assets, locale = 'en-US', tests = []) =>
  textOf(
    assetsWriter(OPTIONS[locale]),
    assets.map(asset => ({
      asset,
      standing: standingOf({
        asset,
        tests: tests.filter(({ assetId }) => assetId === asset.id),
      }),
    })),
  );

function judged(fields) {
  const test = buildTest(fields);
  const { reading } = readTesterCode(test.rawCode);
  return { ...test, ...reading, ...judge(reading) };
}

const truck = buildAsset({
  name: 'Truck 7',
  kind: 'heavy_duty',
  vin: '1XPBD49X3LD900505',
  batteryCount: 2,
});
const worn = judged({
  assetId: truck.id,
  position: 2,
  newBattery: true,
  authorId: 'bay-2',
  batteryCode: '036000291452',
  notes: 'Loose "clamp",\nnow tight',
  lat: -33.86,
  lng: 151.2,
  reading: {
    testedAt: new Date(2026, 2, 2, 9, 5).toISOString(),
    measuredCca: 385,
    chargeV: null,
  },
});
const exportTests = (tests, locale = 'en-US', others = {}) =>
  textOf(
    testsWriter(
      {
        assets: [truck],
        members: [{ id: 'bay-2', displayName: 'Bay 2' }],
        connections: [],
        ...others,
      },
      OPTIONS[locale],
    ),
    tests,
  );

describe('tests', () => {
  test('a row holds every reading and verdict', () => {
    const text = exportTests([worn]);
    expect(text.startsWith('\ufeffTested,Asset,')).toBe(true);
    expect(rowsOf(text)).toEqual([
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

  test('a sample is marked, and a deleted asset leaves its cells empty', () => {
    const sample = judged({
      assetId: buildAsset().id,
      reading: { testerSerial: 'SAMPLE01' },
    });
    expect(rowsOf(exportTests([sample]))).toMatchObject([
      { Sample: 'Yes', Asset: '', Position: '', 'Asset ID': '' },
    ]);
  });

  test('a region with a decimal comma gets semicolons', () => {
    expect(rowsOf(exportTests([worn], 'fr-FR'), ';')).toMatchObject([
      {
        'Circuit ouvert (V)': '12,68',
        Latitude: '-33,86',
        'Verdict batterie': 'Remplacer',
      },
    ]);
  });

  test('the file is not mistaken for a list of assets', () => {
    expect(() => readAssetsCsv(Buffer.from(exportTests([worn])), [])).toThrow(
      'csv_holds_tests',
    );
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
  ])('%j gets an apostrophe', notes => {
    expect(rowsOf(exportAssets([{ ...truck, notes }]))[0].Notes).toBe(
      `'${notes}`,
    );
    expect(rowsOf(exportTests([{ ...worn, notes }]))[0].Notes).toBe(
      `'${notes}`,
    );
  });

  test('every column that people or testers fill is guarded', () => {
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
      exportAssets([asset]),
      exportTests(tests, 'en-US', { assets: [asset], members }),
    ].flatMap(text => Object.values(rowsOf(text)[0]));
    expect(cells.filter(cell => cell.startsWith("'=1"))).toHaveLength(7);
  });

  test('another separator cannot start a formula inside a note', () => {
    expect(exportAssets([{ ...truck, notes: 'a;=1+1' }])).toContain('"a;=1+1"');
  });
});

describe('assets', () => {
  test('a row has the worst current verdict', () => {
    expect(
      rowsOf(exportAssets([truck, buildAsset()], 'en-US', [worn])),
    ).toMatchObject([
      {
        Verdict: 'Replace',
        'Weakest battery (%)': '55',
        'Last tested': '2026-03-02 09:05',
      },
      { Verdict: 'Not tested', 'Weakest battery (%)': '', 'Last tested': '' },
    ]);
  });

  test('a string with an untested battery is not Good', () => {
    const good = judged({ assetId: truck.id, position: 1 });
    expect(rowsOf(exportAssets([truck], 'en-US', [good]))).toMatchObject([
      { Verdict: 'Not tested', 'Weakest battery (%)': '87' },
    ]);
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
      customerEmail: fc.constantFrom(null, '+desk@example.com'),
      batteryCount: fc.integer({ min: 1, max: 240 }),
    })
    .map(fields => checkRecord('assets', buildAsset(fields)).record)
    .filter(Boolean);
  const fieldsOf = asset =>
    Object.fromEntries(
      IMPORTED_FIELDS.map(name => [name, asset[name] ?? null]),
    );

  test.each(LOCALES)(
    'an export in %s imports unchanged, and adds nothing where it came from',
    locale => {
      fc.assert(
        fc.property(fc.array(anyAsset, { minLength: 1 }), assets => {
          const bytes = Buffer.from(exportAssets(assets, locale));
          const elsewhere = readAssetsCsv(bytes, []);
          expect(elsewhere.added.map(({ fields }) => fields)).toEqual(
            assets.map(fieldsOf),
          );
          const renamed = assets.map(asset => ({ ...asset, name: 'Renamed' }));
          expect(readAssetsCsv(bytes, renamed).added).toEqual([]);
        }),
        { seed: 7, numRuns: 100 },
      );
    },
  );
});
