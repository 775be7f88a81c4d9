import { AppError } from '../../../rules/support/appError.js';
import { foldText } from '../../../rules/search.js';
import { HEADINGS_WITHIN_ROWS, MOST_COLUMNS } from '../limits.js';
import { DESCRIBING_FIELDS, looksLikeVin } from './cellReaders.js';
import { countKnownFields, exactFieldsOf } from './headings.js';
import { kindInText } from './kindWords.js';
import { suggestColumns } from './suggestColumns.js';

export const NO_HEADINGS = 0;

const FLEET_WORD = /fleet|vehic|asset|unit|equip|flot|parc/;
// More rows than this make a sheet no likelier: a fuel log is longer than any list.
const LONG_LIST = 50;

const filledIn = ({ cells }) => cells.slice(0, MOST_COLUMNS).filter(Boolean);
const widthOf = ({ cells }) =>
  cells.reduce((width, cell, at) => (cell ? at + 1 : width), 0);

// The row that names the most fields. Failing that, the first full row, unless it holds values.
function headingRowOf({ rows }) {
  const top = rows.slice(0, HEADINGS_WITHIN_ROWS);
  const widest = Math.max(...top.map(row => filledIn(row).length));
  const isFull = row => filledIn(row).length > widest / 2;
  const firstFull = top.find(isFull) ?? top[0];
  const scores = top.map(row => {
    const cells = filledIn(row);
    const known = cells.some(looksLikeVin) ? 0 : countKnownFields(cells);
    const isPlausible =
      row === firstFull ||
      (known > 1 && cells.some(exactFieldsOf)) ||
      known > 2;
    return isPlausible ? known : 0;
  });
  const best = Math.max(...scores);
  const found = best > 0 ? top[scores.indexOf(best)] : firstFull;
  const holdsValues =
    best < 2 &&
    !filledIn(found).some(exactFieldsOf) &&
    filledIn(found).some(cell => /\d$/.test(cell));
  return holdsValues ? NO_HEADINGS : found.row;
}

// The headings of a sheet and the rows beneath them, with a suggested field for each column.
export function tableOf(sheet, headingRow = headingRowOf(sheet)) {
  const head = sheet.rows.find(({ row }) => row === headingRow);
  const rows = sheet.rows.filter(({ row }) => row > headingRow);
  const top = [head ?? [], rows.slice(0, HEADINGS_WITHIN_ROWS)].flat();
  // In a CSV file, a cell beyond the headings is the sign of a row that has shifted.
  const width =
    sheet.isCsv && head ? head.cells.length : Math.max(...top.map(widthOf));
  const headings = Array.from(
    { length: Math.min(width, MOST_COLUMNS) },
    (_, index) => head?.cells[index] ?? '',
  );
  const suggested = suggestColumns({ headings, rows });
  const isTooWide = Boolean(head) && widthOf(head) > MOST_COLUMNS;
  return { sheet, headingRow, headings, rows, suggested, isTooWide };
}

function likenessToAssets({ sheet, suggested, rows }) {
  const weightOf = field =>
    (field === 'vin' ? 2 : 0) + (DESCRIBING_FIELDS.includes(field) ? 2 : 1);
  const weight = suggested
    .filter(Boolean)
    .reduce((sum, field) => sum + weightOf(field), 1);
  const name = foldText(sheet.name ?? '');
  const isNamedSo = FLEET_WORD.test(name) || kindInText(name).kind;
  const size = Math.log(1 + Math.min(rows.length, LONG_LIST));
  return weight * size * (isNamedSo ? 1.5 : 1);
}

// The table, among all sheets, that looks most like a list of assets.
export function findTable(sheets) {
  const tables = sheets.map(sheet => tableOf(sheet));
  const scores = tables.map(likenessToAssets);
  const table = tables[scores.indexOf(Math.max(...scores))];
  if (table.rows.length === 0) {
    throw new AppError('import_no_rows');
  }
  if (table.isTooWide) {
    throw new AppError('import_too_many_columns', { most: MOST_COLUMNS });
  }
  if (table.headings.some(heading => exactFieldsOf(heading)?.rawCode)) {
    throw new AppError('import_holds_tests');
  }
  return table;
}
