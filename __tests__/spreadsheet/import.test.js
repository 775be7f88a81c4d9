import fc from 'fast-check';
import { AppError } from '../../rules/appError.js';
import { MOST_ROWS } from '../../src/spreadsheet/limits.js';
import { readAssetsCsv } from '../../src/spreadsheet/readAssetsCsv.js';
import { createTranslator, errorText } from '../../src/locales/index.js';
import { buildAsset } from '../../test/records.js';

const VIN = '1XPBD49X3LD900505';
const OTHER_VIN = '1FTEW1EP9LF900202';
const HEADINGS = ['name', 'kind', 'vin', 'year', 'battery code', 'batteries'];
const ROWS = [
  ['007', 'heavy_duty', VIN, '2020', '036000291452', '4'],
  ['Kühlwagen 2', 'car', OTHER_VIN, '2020', '4006381333931', '1'],
  ['Switch room', 'ups', '', '', '', '40'],
];

const csv = (rows, separator = ',', ending = '\n') =>
  rows.map(cells => cells.join(separator) + ending).join('');
const CLEAN = csv([HEADINGS, ...ROWS]);
const eachCell = change =>
  [HEADINGS, ...ROWS].map(cells => cells.map(cell => change(cell)));

const read = (text, assets = []) => readAssetsCsv(Buffer.from(text), assets);
const fieldsIn = (text, assets) =>
  read(text, assets).added.map(({ fields }) => fields);
const namesIn = (text, assets) =>
  fieldsIn(text, assets).map(({ name }) => name);
const problemsIn = text =>
  read(text).problems.map(({ row, causes }) => [
    row,
    ...causes.map(({ reason }) => reason),
  ]);

function refusalOf(bytes) {
  try {
    readAssetsCsv(Buffer.from(bytes), []);
  } catch (error) {
    return errorText(createTranslator('en').t, error);
  }
  return null;
}

test('a clean file gives its assets', () => {
  const [truck, van, ups] = fieldsIn(CLEAN);
  expect(truck).toEqual({
    name: '007',
    kind: 'heavy_duty',
    vin: VIN,
    make: null,
    model: null,
    year: 2020,
    batteryCode: '036000291452',
    notes: null,
    customerEmail: null,
    batteryCount: 4,
  });
  expect(van).toMatchObject({
    name: 'Kühlwagen 2',
    batteryCode: '4006381333931',
  });
  expect(ups).toMatchObject({ kind: 'ups', vin: null, batteryCount: 40 });
});

test.each([
  ['semicolons', csv([HEADINGS, ...ROWS], ';')],
  ['tabs', csv([HEADINGS, ...ROWS], '\t')],
  ['bars', csv([HEADINGS, ...ROWS], '|')],
  ['a byte-order mark', `\ufeff${csv(eachCell(cell => `"${cell}"`))}`],
  ['Windows line ends', csv([HEADINGS, ...ROWS], ',', '\r\n')],
  ['mixed line ends', CLEAN.replace('\n', '\r').replace('\n', '\r\n')],
  ['spaces around quoted cells', csv(eachCell(cell => ` "${cell}" `))],
  [
    'cells kept as text by formulas',
    csv([HEADINGS, ...eachCell(cell => `="${cell}"`).slice(1)]),
  ],
  ['a separator after each row', csv([HEADINGS, ...ROWS], ',', ',\n')],
  ['Excel’s sep= line', `sep=;\n${csv([HEADINGS, ...ROWS], ';')}`],
  [
    'a title with commas',
    `Depot, north, 2026\n\n${csv([HEADINGS, ...ROWS], ';')}`,
  ],
  ['a title that could be a heading', `Equipment\n${CLEAN}`],
  ['empty rows and dividers', CLEAN.replace(/\n/g, '\n,,,,,\n\n---\n')],
  ['repeated headings', csv([HEADINGS, ROWS[0], HEADINGS, ROWS[1], ROWS[2]])],
  [
    'another column order',
    csv([HEADINGS, ...ROWS].map(row => row.toReversed())),
  ],
  [
    'other headings',
    csv([
      [
        'Unit #',
        'TYPE',
        'V.I.N. ',
        'Model_Year',
        'UPC (optional)',
        '# of batteries',
      ],
      ...ROWS,
    ]),
  ],
  [
    'French headings',
    csv([
      ['Nom', 'Categorie', 'VIN', 'Année', 'Code batterie', 'Batteries'],
      ...ROWS,
    ]),
  ],
  [
    'values as people type them',
    CLEAN.replace('heavy_duty', 'Heavy-duty')
      .replace(',car', ',Van')
      .replace(VIN, VIN.toLowerCase())
      .replace('400638', "'400638")
      .replace('ups,,,', 'UPS,n/a,-,none'),
  ],
  [
    'formatted numbers',
    CLEAN.replace('2020', '"2,020"')
      .replace('2020', '2020.0')
      .replace('4006381333931', '4.006381333931E+12')
      .replace(',40\n', ',"40,00"\n'),
  ],
  ['its names under “Asset ID”', CLEAN.replace('name', 'Asset ID')],
  ['decomposed accents', CLEAN.normalize('NFD')],
])('a file with %s reads like the clean one', (_, text) => {
  expect(problemsIn(text)).toEqual([]);
  expect(fieldsIn(text)).toEqual(fieldsIn(CLEAN));
});

test('a UPC’s dropped zero is restored only when the check digit agrees', () => {
  const { added, problems } = read('name,upc\nA,36000291452\nB,36000291453');
  expect(added).toMatchObject([
    { zeroRestored: true, fields: { batteryCode: '036000291452' } },
  ]);
  expect(problems).toMatchObject([{ row: 3, name: 'B' }]);
});

test('a list of names is enough, and a VIN suggests a missing kind', () => {
  expect(namesIn('Name\nBoat; blue\nVan')).toEqual(['Boat; blue', 'Van']);
  expect(fieldsIn(`name,vin\nA,${VIN}\nB,`).map(({ kind }) => kind)).toEqual([
    'heavy_duty',
    'car',
  ]);
});

test('columns that are not read are named', () => {
  const { added, unreadHeadings } = read('Unit,Name,Depot\n7,Tipper,North');
  expect(added[0].fields.name).toBe('Tipper');
  expect(unreadHeadings).toEqual(['Unit', 'Depot']);
});

describe('problems', () => {
  const text = csv([
    ['Depot list'],
    [],
    [...HEADINGS, 'notes'],
    ['Good', 'car', VIN, '', '', '', '"Two\nlines"'],
    ['', 'car'],
    ['Faulty', 'zeppelin', 'IOQ', '21', '6.14142E+11', '241'],
    ['Same VIN', 'car', VIN],
    ['Forklift'],
    ['FORKLIFT'],
    ['K\ufffdhlwagen'],
    ['Shifted', 'car', '', '', '', '', 'red', 'dented'],
    ['Total:', '', '', '', '', '6'],
    ['Total 5'],
    ['Spaced', 'car', '', '', '', '', ' "red', 'dented"'],
  ]);

  test('each has its spreadsheet row and every cause', () => {
    expect(problemsIn(text)).toEqual([
      [5, 'asset_name_missing'],
      [
        6,
        'asset_kind_unknown',
        'vin_look_alike',
        'year_invalid',
        'battery_code_rounded',
        'battery_count_invalid',
      ],
      [7, 'csv_repeated_vin'],
      [9, 'csv_repeated_name'],
      [10, 'csv_lost_letter'],
      [11, 'csv_extra_cells'],
      [12, 'csv_totals_row'],
      [14, 'csv_space_before_quote'],
    ]);
  });

  test('the good rows still import', () => {
    expect(namesIn(text)).toEqual(['Good', 'Forklift', 'Total 5']);
  });
});

describe('assets that exist', () => {
  test('importing twice adds nothing', () => {
    const again = read(CLEAN, fieldsIn(CLEAN).map(buildAsset));
    expect(again.added).toEqual([]);
    expect(again.known.map(({ row }) => row)).toEqual([2, 3, 4]);
  });

  test('a VIN matches under any name, and a name only where one side has no VIN', () => {
    const own = [
      buildAsset({ name: 'Renamed', vin: VIN }),
      buildAsset({ name: 'Kühlwagen 2', vin: '3AKJHHDR0MS900404' }),
      buildAsset({ name: 'switch ROOM' }),
    ];
    expect(namesIn(CLEAN, own)).toEqual(['Kühlwagen 2']);
  });

  test('an asset with no VIN stands for one of its namesakes, not all', () => {
    const text = `name,vin\nVan,${VIN}\nVan,${OTHER_VIN}`;
    const own = [buildAsset({ name: 'Van' })];
    const added = fieldsIn(text, own);
    expect(added).toMatchObject([{ vin: OTHER_VIN }]);
    expect(fieldsIn(text, [...own, ...added.map(buildAsset)])).toEqual([]);
  });
});

describe('files that cannot be imported', () => {
  const names = count =>
    `name\n${Array.from({ length: count }, (_, index) => `Van ${index}\n`).join('')}`;

  test.each([
    ['Windows-1252', Buffer.from(CLEAN, 'latin1'), /save it as “CSV UTF-8”/],
    ['UTF-16', Buffer.from(`\ufeff${CLEAN}`, 'utf16le'), /“CSV UTF-8”/],
    ['a workbook', [0x50, 0x4b, 3, 4, 0x14, 0, 0xb5, 0x9c], /“CSV UTF-8”/],
    ['empty', '', /lists no assets/],
    ['headings alone', csv([HEADINGS]), /lists no assets/],
    ['without headings', csv(ROWS), /No “Name” column/],
    ['ambiguous', 'name,VIN,vin\nA,,', /Two columns are headed “vin”/],
    ['badly quoted', 'name\nA\n"Big" truck\nC', /Row 3 has a stray quotation/],
    ['too long', names(MOST_ROWS + 1), /over 50,000 rows/],
  ])('one that is %s gets a message with the cause', (_, bytes, message) => {
    expect(refusalOf(bytes)).toMatch(message);
  });

  test('one at the row limit is read, however many empty rows follow', () => {
    const text = names(MOST_ROWS) + ',\n'.repeat(1000);
    expect(read(text).added).toHaveLength(MOST_ROWS);
  });

  test('no damage to a file makes the reader crash', () => {
    const damage = fc.tuple(
      fc.nat(CLEAN.length),
      fc.nat(8),
      fc.string({ unit: fc.constantFrom(...'",;\t\n\r\0=\'e1. ') }),
    );
    fc.assert(
      fc.property(damage, ([at, cut, inserted]) => {
        try {
          read(CLEAN.slice(0, at) + inserted + CLEAN.slice(at + cut));
          return true;
        } catch (error) {
          return error instanceof AppError;
        }
      }),
      { seed: 7, numRuns: 300 },
    );
  });
});
