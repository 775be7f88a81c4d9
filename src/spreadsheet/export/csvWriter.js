import Papa from 'papaparse';
import { markAsText } from '../textCells.js';
import { localTime } from './localTime.js';

// Without it, Excel does not read the file as UTF-8.
const BYTE_ORDER_MARK = '\ufeff';
const ANY_SEPARATOR = /[,;\t]/;
const NEWLINE = '\r\n';

// Where the region writes 12,5, its spreadsheets expect semicolons between cells.
export function csvWriter({ headings, locale }, emit) {
  const decimalComma = new Intl.NumberFormat(locale).format(0.5).includes(',');
  const options = {
    delimiter: decimalComma ? ';' : ',',
    newline: NEWLINE,
    // Some spreadsheets split on all three, which would let a formula start inside a note.
    quotes: cell => typeof cell === 'string' && ANY_SEPARATOR.test(cell),
  };

  function cellOf(value) {
    if (typeof value === 'string') {
      return markAsText(value);
    }
    if (typeof value === 'number') {
      return decimalComma ? String(value).replace('.', ',') : value;
    }
    return value instanceof Date ? localTime(value) : value?.day;
  }

  emit(BYTE_ORDER_MARK + Papa.unparse([headings], options) + NEWLINE);
  return {
    addRows(rows) {
      const cells = rows.map(values => values.map(cellOf));
      emit(Papa.unparse(cells, options) + NEWLINE);
    },
    end() {},
  };
}
