import { utf8toString } from '@exodus/bytes/utf8.js';
import Papa from 'papaparse';
import { AppError } from '../../rules/appError.js';
import { MOST_ROWS } from './limits.js';
import { fieldOfHeading } from './vocabulary.js';

const SEPARATORS = [',', ';', '\t', '|'];
// The headings may come after a title and some remarks.
const HEADINGS_WITHIN = { rows: 30, characters: 20_000 };
// A row of dashes or other punctuation is only a divider.
const CONTENT = /[^\s!-/:-@[-`{-~]/;

function decode(bytes) {
  try {
    return utf8toString(bytes);
  } catch {
    throw new AppError('csv_not_utf8');
  }
}

// The separator and row that give the most known headings. A title can fool a count of separators.
function findHeadings(text) {
  const start = text.slice(0, HEADINGS_WITHIN.characters);
  let best = { known: 0, headings: [] };
  for (const delimiter of SEPARATORS) {
    const options = { delimiter, newline: '\n', preview: HEADINGS_WITHIN.rows };
    Papa.parse(start, options).data.forEach((cells, index) => {
      const known = cells.filter(fieldOfHeading).length;
      if (known > best.known) {
        best = { known, delimiter, headingRow: index + 1, headings: cells };
      }
    });
  }
  return best;
}

function columnsOf(headings) {
  const columns = {};
  const ranks = {};
  headings.forEach((heading, index) => {
    const { key, rank } = fieldOfHeading(heading) ?? {};
    if (key && rank === ranks[key]) {
      throw new AppError('csv_repeated_column', { heading: heading.trim() });
    }
    if (rank < (ranks[key] ?? Infinity)) {
      columns[key] = index;
      ranks[key] = rank;
    }
  });
  if ('rawCode' in columns) {
    throw new AppError('csv_holds_tests');
  }
  if ('name' in columns) {
    return columns;
  }
  // In a list that is not our export, "Asset ID" is what the fleet calls its units.
  const { assetId, ...others } = columns;
  if (assetId === undefined) {
    throw new AppError('csv_no_name_column');
  }
  return { ...others, name: assetId };
}

function rowsBelow(text, { delimiter, headingRow, headings }) {
  const rows = [];
  let row = 0;
  Papa.parse(text, {
    delimiter,
    newline: '\n',
    step({ data: cells, errors }) {
      row += 1;
      // A stray quotation mark swallows the rows after it, so none of those can be trusted.
      if (errors.length) {
        throw new AppError('csv_stray_quote', { row });
      }
      const isData =
        row > headingRow &&
        cells.some(cell => CONTENT.test(cell)) &&
        cells.some((cell, index) => cell !== headings[index]);
      if (isData && rows.push({ row, cells }) > MOST_ROWS) {
        throw new AppError('csv_too_many_rows', { most: MOST_ROWS });
      }
    },
  });
  return rows;
}

// `columns` gives each known field's place in a row's cells. Rows are numbered as a spreadsheet numbers them.
export function readTable(bytes) {
  const text = decode(bytes).replace(/\r\n?/g, '\n');
  if (!text.trim()) {
    throw new AppError('csv_no_rows');
  }
  const found = findHeadings(text);
  const columns = columnsOf(found.headings);
  const rows = rowsBelow(text, found);
  if (!rows.length) {
    throw new AppError('csv_no_rows');
  }
  return { headings: found.headings.map(cell => cell.trim()), columns, rows };
}
