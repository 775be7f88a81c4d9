import { utf8toString } from '@exodus/bytes/utf8.js';
import Papa from 'papaparse';
import { AppError } from '../../../rules/support/appError.js';
import { mapInSlices } from '../../../rules/support/slices.js';
import { countKnownFields } from '../import/headings.js';
import { HEADINGS_WITHIN_ROWS, MOST_CSV_ROWS } from '../limits.js';
import { hasContent, plainText } from '../textCells.js';

const SEPARATORS = [',', ';', '\t', '|'];
const SAMPLE_CHARACTERS = 20_000;
const CUT_QUOTE = /^\s+"[^"]*$/;

function decode(bytes) {
  try {
    return utf8toString(bytes);
  } catch {
    throw new AppError('csv_not_utf8');
  }
}

// Known headings count for most, because a title can fool a count of separators.
function separatorOf(text) {
  const scores = SEPARATORS.map(delimiter => {
    const { data: rows } = Papa.parse(text.slice(0, SAMPLE_CHARACTERS), {
      delimiter,
      newline: '\n',
      preview: HEADINGS_WITHIN_ROWS,
      skipEmptyLines: true,
    });
    const known = Math.max(1, ...rows.map(countKnownFields));
    const split = rows.filter(cells => cells.length > 1).length / rows.length;
    return known + (split > 0.6 ? split / 2 : 0);
  });
  return SEPARATORS[scores.indexOf(Math.max(...scores))];
}

function parse(text) {
  const rows = [];
  let row = 0;
  Papa.parse(text, {
    delimiter: separatorOf(text),
    newline: '\n',
    step({ data: cells, errors }) {
      row += 1;
      // A stray quotation mark swallows the rows after it, so none of those can be trusted.
      if (errors.length) {
        throw new AppError('csv_stray_quote', { row });
      }
      if (hasContent(cells) && rows.push({ row, cells }) > MOST_CSV_ROWS + 1) {
        throw new AppError('csv_too_many_rows', { most: MOST_CSV_ROWS });
      }
    },
  });
  return rows;
}

const tidy = ({ row, cells }) => ({
  row,
  cells: cells.map(cell => cell && plainText(cell)),
  hasCutQuote: cells.some(cell => cell[0] === ' ' && CUT_QUOTE.test(cell)),
});

export async function readCsv(bytes, slicing) {
  const text = decode(bytes).replace(/\r\n?/g, '\n');
  if (text.includes('\0')) {
    throw new AppError('csv_not_utf8');
  }
  const rows = await mapInSlices(parse(text), tidy, slicing);
  return [{ name: null, isCsv: true, rows }];
}
