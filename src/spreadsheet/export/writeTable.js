import { AppError } from '../../../rules/support/appError.js';
import { csvWriter } from './csvWriter.js';
import { WORKBOOK_TYPE } from './workbookParts.js';
import { workbookWriter } from './workbookWriter.js';

const ROWS_PER_PIECE = 40;
const FORMATS = {
  xlsx: { mimeType: WORKBOOK_TYPE, open: workbookWriter },
  csv: { mimeType: 'text/csv', open: csvWriter },
};

export const FILE_FORMATS = Object.keys(FORMATS);

// Writes a file piece by piece, so that it is never in memory as a whole. Resolves to the file.
// `columns` maps each heading's key to a function from a record to its cell: text, a number, a Date,
// {day: 'YYYY-MM-DD'} or nothing. `fill(add)` calls `add` with each batch of records.
export async function writeTable(
  { name, sheetName, format, columns, fill },
  { files, t, locale },
) {
  const { mimeType, open } = FORMATS[format];
  const { file, append } = await files.create({
    name: `${name}.${format}`,
    mimeType,
  });
  let writing = Promise.resolve();
  let failure = null;
  function emit(piece) {
    writing = writing
      .then(() => failure ?? append(piece))
      .catch(error => (failure = error));
  }
  function stopOnFailure() {
    if (failure) {
      throw failure;
    }
  }

  const headings = Object.keys(columns).map(key => t(`csv:columns.${key}`));
  const cellsOf = Object.values(columns);
  const writer = open({ headings, sheetName, locale }, emit);
  const waiting = [];
  let isEmpty = true;
  function flushFrom(rowCount) {
    stopOnFailure();
    if (waiting.length >= rowCount) {
      writer.addRows(waiting.splice(0));
    }
  }
  await fill(records => {
    isEmpty &&= records.length === 0;
    records.forEach(record => waiting.push(cellsOf.map(cell => cell(record))));
    flushFrom(ROWS_PER_PIECE);
  });
  if (isEmpty) {
    throw new AppError('export_empty');
  }
  flushFrom(1);
  writer.end();
  await writing;
  stopOnFailure();
  return file;
}
