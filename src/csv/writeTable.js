import Papa from 'papaparse';

// Without it, Excel does not read the file as UTF-8.
const BYTE_ORDER_MARK = '\ufeff';
const ANY_SEPARATOR = /[,;\t]/;
const MINUTE_MS = 60 * 1000;

// "2027-01-07 09:12" on the phone's clock, which spreadsheets read as a date in every region.
export function localTime(ms) {
  const offsetMs = new Date(ms).getTimezoneOffset() * MINUTE_MS;
  const iso = new Date(ms - offsetMs).toISOString();
  return `${iso.slice(0, 10)} ${iso.slice(11, 16)}`;
}

const withDecimalComma = value =>
  typeof value === 'number' ? String(value).replace('.', ',') : value;

// `columns` maps each heading's key to a function from a record to its cell.
// Where the region writes 12,5, its spreadsheets expect semicolons between cells.
export function writeTable(columns, records, { t, locale }) {
  const decimalComma = new Intl.NumberFormat(locale).format(0.5).includes(',');
  const cellsOf = Object.values(columns).map(cellOf =>
    decimalComma ? record => withDecimalComma(cellOf(record)) : cellOf,
  );
  const table = Papa.unparse(
    [
      Object.keys(columns).map(key => t(`csv:columns.${key}`)),
      ...records.map(record => cellsOf.map(cellOf => cellOf(record))),
    ],
    {
      delimiter: decimalComma ? ';' : ',',
      // Some spreadsheets split on all three, which would let a formula start inside a note.
      quotes: cell => typeof cell === 'string' && ANY_SEPARATOR.test(cell),
    },
  );
  return `${BYTE_ORDER_MARK}${table}\r\n`;
}
