import Papa from 'papaparse';

// Without it, Excel does not read the file as UTF-8.
const BYTE_ORDER_MARK = '\ufeff';
const ANY_SEPARATOR = /[,;\t]/;
const NEWLINE = '\r\n';
// Joining each batch at once frees the pieces that Papa Parse builds it from.
const ROWS_AT_ONCE = 200;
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
  const options = {
    delimiter: decimalComma ? ';' : ',',
    newline: NEWLINE,
    // Some spreadsheets split on all three, which would let a formula start inside a note.
    quotes: cell => typeof cell === 'string' && ANY_SEPARATOR.test(cell),
  };
  const linesOf = rows => [Papa.unparse(rows, options), NEWLINE].join('');

  const headings = Object.keys(columns).map(key => t(`csv:columns.${key}`));
  const parts = [BYTE_ORDER_MARK, linesOf([headings])];
  for (let start = 0; start < records.length; start += ROWS_AT_ONCE) {
    const batch = records.slice(start, start + ROWS_AT_ONCE);
    parts.push(
      linesOf(batch.map(record => cellsOf.map(cellOf => cellOf(record)))),
    );
  }
  return parts.join('');
}
