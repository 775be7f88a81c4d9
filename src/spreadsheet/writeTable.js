import Papa from 'papaparse';

// Without it, Excel does not read the file as UTF-8.
const BYTE_ORDER_MARK = '\ufeff';
const ANY_SEPARATOR = /[,;\t]/;
const NEWLINE = '\r\n';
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
// A file is `head`, and then `textOf(records.map(rowOf))` for each batch of records.
export function tableWriter(columns, { t, locale }) {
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
  // Joining frees the pieces that Papa Parse builds its text from.
  const textOf = rows =>
    rows.length > 0 ? [Papa.unparse(rows, options), NEWLINE].join('') : '';

  const headings = Object.keys(columns).map(key => t(`csv:columns.${key}`));
  return {
    head: BYTE_ORDER_MARK + textOf([headings]),
    rowOf: record => cellsOf.map(cellOf => cellOf(record)),
    textOf,
  };
}
