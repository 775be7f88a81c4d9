import { execFileSync } from 'node:child_process';
import fc from 'fast-check';
import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';
import { AppError } from '../../rules/support/appError.js';
import { MOST_SHEET_ROWS } from '../../src/spreadsheet/limits.js';
import {
  fieldsIn,
  PICKUP_VIN,
  plan,
  refusalOf,
  TRUCK_VIN,
  valuesIn,
  workbook,
} from './lists.js';

const SHEET = 'xl/worksheets/sheet1.xml';
const LIST = [
  ['Unit', 'VIN', 'Serial'],
  ['T-1', TRUCK_VIN, 4711],
  ['P-2', PICKUP_VIN],
];
const CLEAN = await workbook({ List: LIST });

function withPart(path, change) {
  const parts = unzipSync(CLEAN);
  const content = Uint8Array.from(strToU8(change(strFromU8(parts[path]))));
  return zipSync({ ...parts, [path]: content }, { level: 1 });
}
const withRows = rows =>
  withPart(SHEET, xml => xml.replace('</sheetData>', `${rows}$&`));
const rowAt = (row, column = 'A') =>
  `<row r="${row}"><c r="${column}${row}"><v>1</v></c></row>`;

const manyRows = length =>
  Array.from({ length }, (_, at) => rowAt(at + 4)).join('');

// A zip file states each part's size 22 bytes before its name, in the list at its end.
function statingSize(bytes, size) {
  const file = Buffer.from(bytes);
  file.writeUInt32LE(size, file.lastIndexOf(SHEET) - 22);
  return file;
}

test('the list is found among other sheets, and under a title', async () => {
  const file = await workbook({
    Summary: [
      ['Status', 'Units'],
      ['In use', 2],
    ],
    Old: { rows: [...LIST, ['X-9']], hidden: true },
    List: [
      ['Fleet of the north depot'],
      [],
      ...LIST.map(row => [null, ...row]),
    ],
  });
  expect(await plan(file)).toMatchObject({
    sheet: 'List',
    headingRow: 3,
    added: [{ row: 4, fields: { name: 'T-1' } }, { row: 5 }],
  });
});

test('numbers, dates and merged cells read as the sheet shows them', async () => {
  const file = await workbook({
    List: {
      rows: [
        ['Unit', 'Depot', 'Year', 'UPC', 'Serial'],
        [7, 'North', new Date('2019-01-01'), 4006381333931, 123456789012345],
        [8, null, 2020],
      ],
      cells: new Map([['1,0', { value: 7, style: { numFmt: '000' } }]]),
      merges: [{ startRow: 1, endRow: 2, startCol: 1, endCol: 1 }],
    },
  });
  expect(await fieldsIn(file)).toMatchObject([
    {
      name: '007',
      year: 2019,
      batteryCode: '4006381333931',
      serial: '123456789012345',
    },
    { name: '8', group: 'North', year: 2020 },
  ]);
});

test('a long number keeps its digits, and one that has lost some is listed', async () => {
  const holding = number => withPart(SHEET, xml => xml.replace('4711', number));
  const long = '12345678901234567891';
  expect(await valuesIn('serial', holding(long))).toEqual([long, null]);
  expect(
    (await plan(holding('1.23456789012345E+19'))).withProblems,
  ).toMatchObject([
    { fields: { serial: null }, problems: [{ reason: 'import_rounded' }] },
  ]);
});

test('one stray cell in the far corner changes nothing', async () => {
  expect(await fieldsIn(withRows(rowAt(1048576, 'XFD')))).toEqual(
    await fieldsIn(CLEAN),
  );
});

test.each([
  ['cut short', () => CLEAN.subarray(0, 900), /is damaged/],
  [
    'another kind of zip file',
    () => zipSync({ a: Uint8Array.of(1) }),
    /not an Excel/,
  ],
  ['an .xls', () => [0xd0, 0xcf, 0x11, 0xe0], /old \.xls, or has a password/],
  [
    'too large unpacked',
    () => statingSize(withRows(manyRows(30_000)), 41 * 2 ** 20),
    /over 40 MB/,
  ],
  [
    'larger than it states',
    () => statingSize(withRows(' '.repeat(5e6)), 2000),
    /is damaged/,
  ],
  ['too long', () => withRows(manyRows(MOST_SHEET_ROWS)), /over 25,000 rows/],
])(
  'a workbook that is %s gets a message with the cause',
  async (_, fileOf, message) => {
    expect(await refusalOf(fileOf())).toMatch(message);
  },
);

test('no damage to a workbook’s bytes or XML makes the reader crash', async () => {
  const flipped = fc
    .tuple(fc.nat(CLEAN.length - 1), fc.nat(255))
    .map(([at, byte]) => CLEAN.with(at, byte));
  const edited = fc
    .tuple(
      fc.constantFrom(SHEET, SHEET, ...Object.keys(unzipSync(CLEAN))),
      fc.nat(),
      fc.nat(8),
      fc.string({ unit: fc.constantFrom(...'<>/"=& rvA-', '99999999') }),
    )
    .map(([path, place, cut, inserted]) =>
      withPart(path, xml => {
        const at = place % xml.length;
        return xml.slice(0, at) + inserted + xml.slice(at + cut);
      }),
    );
  await fc.assert(
    fc.asyncProperty(fc.oneof(flipped, edited), file =>
      plan(file).then(Boolean, error => error instanceof AppError),
    ),
    { seed: 7, numRuns: 300 },
  );
});

test('a workbook is written and read without the globals that Hermes lacks', () => {
  const script = new URL('likeHermes.js', import.meta.url).pathname;
  expect(String(execFileSync(process.execPath, [script]))).toBe('Kühlwagen 🔋');
});
