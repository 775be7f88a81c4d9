import { AppError } from '../../../rules/support/appError.js';
import { readCsv } from './readCsv.js';
import { readWorkbook } from './readWorkbook.js';

const ZIP = [0x50, 0x4b, 0x03, 0x04];
// An .xls file, or an .xlsx with a password.
const OFFICE_CONTAINER = [0xd0, 0xcf, 0x11, 0xe0];

// Resolves to [{name, rows: [{row, cells}]}], with every cell as text, and no empty row or sheet.
// Rows are numbered as a spreadsheet numbers them.
export async function readSheets(bytes, slicing) {
  const startsWith = start => start.every((byte, at) => bytes[at] === byte);
  if (startsWith(OFFICE_CONTAINER)) {
    throw new AppError('workbook_old_or_locked');
  }
  const read = startsWith(ZIP) ? readWorkbook : readCsv;
  const sheets = (await read(bytes, slicing)).filter(({ rows }) => rows.length);
  if (sheets.length === 0) {
    throw new AppError('import_no_rows');
  }
  return sheets;
}
