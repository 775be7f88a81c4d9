import { readSheets } from './files/readSheets.js';
import { findTable } from './import/findTable.js';
import { planRows } from './import/planRows.js';
import { readRows } from './import/readRows.js';

// What importing a CSV or .xlsx file would do with every suggestion taken. It saves nothing.
// The import screen takes the same steps one at a time. docs/spreadsheets.md describes the result.
export async function planImport(
  bytes,
  {
    assets = [],
    groups = [],
    answers = {},
    thisYear = new Date().getFullYear(),
  } = {},
) {
  const table = findTable(await readSheets(bytes));
  const { sheet, headingRow, headings, suggested: fields } = table;
  const read = await readRows(table, { fields, kept: [], thisYear });
  return {
    sheet: sheet.name,
    headingRow,
    columns: headings.map((heading, at) => ({ heading, field: fields[at] })),
    ...(await planRows(read, { assets, groups }, answers)),
  };
}
