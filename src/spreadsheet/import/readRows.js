import { mapInSlices, partOf } from '../../../rules/support/slices.js';
import { DESCRIBING_FIELDS, NAMING_FIELDS } from './cellReaders.js';
import { spellingOf } from './headings.js';
import { rowReader } from './readRow.js';
import { headingsFinder, repeatFinder, strayFinder } from './strayRows.js';
import { suggestColumns, withPicks } from './suggestColumns.js';

const ROWS_TO_JUDGE_A_TABLE = 10;
// These are judgements, which the user can overrule.
const DOUBTFUL = [
  'import_label',
  'import_total',
  'import_no_details',
  'import_repeated_name',
];

// A separator inside a text shifts the cells after it into the wrong columns.
function shiftReason({ cells, hasCutQuote }, { sheet, headings }) {
  if (hasCutQuote) {
    return 'csv_space_before_quote';
  }
  const overflows = sheet.isCsv && cells.slice(headings.length).some(Boolean);
  return overflows ? 'csv_extra_cells' : null;
}

// A later table may have its columns in another order. A heading that the first has too means the same.
function fieldsOfLaterTable(later, first) {
  const known = first.headings.map(spellingOf);
  const picks = later.headings.flatMap((heading, index) => {
    const spelling = spellingOf(heading);
    const at = known[index] === spelling ? index : known.indexOf(spelling);
    return at >= 0 && (spelling || at === index)
      ? [[index, first.fields[at]]]
      : [];
  });
  const isRepeat = picks.length === later.headings.length;
  const fields = isRepeat
    ? picks.map(([, field]) => field)
    : withPicks(suggestColumns(later), Object.fromEntries(picks));
  const hasAny = some => some.some(field => fields.includes(field));
  return isRepeat || (hasAny(NAMING_FIELDS) && hasAny(DESCRIBING_FIELDS))
    ? fields
    : null;
}

// Gives a function that reads the row at each index in turn, by the headings last seen.
function sheetReader(table, fields, thisYear) {
  const isHeadings = headingsFinder();
  let { headings } = table;
  let read = rowReader(headings, fields, thisYear);
  return index => {
    const line = table.rows[index];
    if (isHeadings(line.cells)) {
      const width = Math.max(line.cells.length, table.headings.length);
      headings = Array.from({ length: width }, (_, at) => line.cells[at] ?? '');
      const rows = table.rows.slice(index + 1, index + ROWS_TO_JUDGE_A_TABLE);
      const later = fieldsOfLaterTable(
        { headings, rows },
        { ...table, fields },
      );
      read = later && rowReader(headings, later, thisYear);
      return { ...line, reason: 'import_headings' };
    }
    const reason = read
      ? shiftReason(line, { sheet: table.sheet, headings })
      : 'import_other_table';
    return reason ? { ...line, reason } : read(line);
  };
}

// Sorts a table's rows into `entries`, which are assets, and `leftOut`, as {row, cells, reason, details, mayKeep}.
// `fields` has each column's field, and `kept` the numbers of rows that the user says are assets after all.
export async function readRows(table, { fields, kept, thisYear }, slicing) {
  const lines = await mapInSlices(
    [...table.rows.keys()],
    sheetReader(table, fields, thisYear),
    partOf(slicing, 0, 0.8),
  );
  const strayReason = strayFinder(lines.filter(({ reason }) => !reason));
  const earlierRowOf = repeatFinder();
  const entries = [];
  const leftOut = [];

  function faultOf(line) {
    const reason = line.reason ?? strayReason(line);
    const earlier = !reason && earlierRowOf(line);
    if (!earlier) {
      return { reason };
    }
    return {
      reason: line.given.vin ? 'import_repeated_vin' : 'import_repeated_name',
      details: { row: earlier },
    };
  }

  function sort(line) {
    const { row, cells, inferred, problems = [] } = line;
    const { reason, details } = faultOf(line);
    const mayKeep = DOUBTFUL.includes(reason) && Boolean(inferred.name);
    if (!reason || (mayKeep && kept.includes(row))) {
      entries.push(line);
    } else {
      leftOut.push({ row, cells, reason, details, problems, mayKeep });
    }
  }

  await mapInSlices(lines, sort, partOf(slicing, 0.8, 1));
  return { entries, leftOut };
}
