import fc from 'fast-check';
import { AppError } from '../../rules/support/appError.js';
import { MOST_CSV_ROWS } from '../../src/spreadsheet/limits.js';
import {
  csv,
  fieldsIn,
  PICKUP_VIN,
  plan,
  refusalOf,
  TRUCK_VIN as VIN,
  valuesIn,
} from './lists.js';

const HEADINGS = ['name', 'kind', 'vin', 'year', 'battery code', 'batteries'];
const ROWS = [
  ['007', 'heavy_duty', VIN, '2020', '036000291452', '4'],
  ['Kühlwagen 2', 'car', PICKUP_VIN, '2020', '4006381333931', '1'],
  ['Switch room', 'ups', '', '', '', '40'],
];

const CLEAN = csv([HEADINGS, ...ROWS]);
const eachCell = change =>
  [HEADINGS, ...ROWS].map(cells => cells.map(cell => change(cell)));

test('a clean file gives its assets', async () => {
  const [truck, van, ups] = await fieldsIn(CLEAN);
  expect(truck).toMatchObject({
    name: '007',
    kind: 'heavy_duty',
    vin: VIN,
    make: 'Peterbilt',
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
])('a file with %s reads like the clean one', async (_, text) => {
  expect((await plan(text)).withProblems).toEqual([]);
  expect(await fieldsIn(text)).toEqual(await fieldsIn(CLEAN));
});

test('a list of names is enough', async () => {
  expect(await valuesIn('name', 'Name\nBoat; blue\nVan')).toEqual([
    'Boat; blue',
    'Van',
  ]);
});

test('a row whose cells have shifted is left out, not misread', async () => {
  const { added, leftOut } = await plan(
    'name,notes,year\nA,red,dented,2020\nB, "red, dented",2020\nC,red,2020',
  );
  expect(added).toMatchObject([{ row: 4 }]);
  expect(leftOut).toMatchObject([
    { row: 2, reason: 'csv_extra_cells' },
    { row: 3, reason: 'csv_space_before_quote' },
  ]);
});

describe('files that cannot be imported', () => {
  const names = count =>
    `name\n${Array.from({ length: count }, (_, index) => `Van ${index}\n`).join('')}`;

  test.each([
    [
      'Windows-1252',
      Buffer.from(CLEAN, 'latin1'),
      /workbook itself.*“CSV UTF-8”/,
    ],
    ['UTF-16', Buffer.from(`\ufeff${CLEAN}`, 'utf16le'), /“CSV UTF-8”/],
    ['empty', '', /lists no assets/],
    ['headings alone', csv([HEADINGS]), /lists no assets/],
    ['too wide', `name${',x'.repeat(150)}\nVan`, /over 150 columns/],
    ['badly quoted', 'name\nA\n"Big" truck\nC', /Row 3 has a stray quotation/],
    ['too long', names(MOST_CSV_ROWS + 1), /over 50,000 rows/],
  ])(
    'one that is %s gets a message with the cause',
    async (_, bytes, message) => {
      expect(await refusalOf(bytes)).toMatch(message);
    },
  );

  test('one at the row limit is read, however many empty rows follow', async () => {
    const text = names(MOST_CSV_ROWS) + ',\n'.repeat(1000);
    expect((await plan(text)).added).toHaveLength(MOST_CSV_ROWS);
  });

  test('no damage to a file makes the reader crash', async () => {
    const damage = fc.tuple(
      fc.nat(CLEAN.length),
      fc.nat(8),
      fc.string({ unit: fc.constantFrom(...'",;\t\n\r\0=\'e1. ') }),
    );
    await fc.assert(
      fc.asyncProperty(damage, async ([at, cut, inserted]) => {
        try {
          await plan(CLEAN.slice(0, at) + inserted + CLEAN.slice(at + cut));
          return true;
        } catch (error) {
          return error instanceof AppError;
        }
      }),
      { seed: 7, numRuns: 300 },
    );
  });
});
