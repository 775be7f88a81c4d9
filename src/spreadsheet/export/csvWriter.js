import { markAsText } from '../textCells.js';
import { localTime } from './localTime.js';

// Without it, Excel does not read the file as UTF-8.
const BYTE_ORDER_MARK = '\ufeff';
// Some spreadsheets split on all three separators, which would let a formula start inside a note.
const NEEDS_QUOTES = /[",;\t\r\n]/;

// Papa Parse writes the same, but takes several times as long over a large export.
function textCell(given) {
  const text = markAsText(given);
  return NEEDS_QUOTES.test(text) ? `"${text.replace(/"/g, '""')}"` : text;
}

// Where the region writes 12,5, its spreadsheets expect semicolons between cells.
export function csvWriter({ headings, locale }, emit) {
  const decimalComma = new Intl.NumberFormat(locale).format(0.5).includes(',');
  const separator = decimalComma ? ';' : ',';

  function cellOf(value) {
    if (typeof value === 'number') {
      return decimalComma ? String(value).replace('.', ',') : value;
    }
    if (!value) {
      return '';
    }
    return typeof value === 'string'
      ? textCell(value)
      : (value.day ?? localTime(value));
  }
  const lineOf = values => `${values.map(cellOf).join(separator)}\r\n`;

  emit(BYTE_ORDER_MARK + lineOf(headings));
  return { addRows: rows => emit(rows.map(lineOf).join('')), end() {} };
}
