import { AppError } from '../../../rules/support/appError.js';
import { giveWay, mapInSlices, partOf } from '../../../rules/support/slices.js';
import { colToLetter, readXlsx } from '../hucre.js';
import { MOST_COLUMNS, MOST_SHEET_ROWS, MOST_SHEETS } from '../limits.js';
import { hasContent, plainText } from '../textCells.js';
import { trimWorkbook } from './trimWorkbook.js';

// A sheet comes as a full grid up to its farthest cell, so only this range is read, a few sheets at a time.
// A list that reaches the margin is too long. A cell beyond it is a stray.
const MARGIN = { from: MOST_SHEET_ROWS + 100, to: MOST_SHEET_ROWS + 200 };
const RANGE = `A1:${colToLetter(MOST_COLUMNS)}${MARGIN.to}`;
const SHEETS_AT_ONCE = 4;

// All that a spreadsheet keeps of a number.
const EXACT_DIGITS = 15;
const PADDED = /^0+$/;

function numberText(number, format) {
  if (Math.abs(number) >= 10 ** EXACT_DIGITS) {
    return number.toExponential();
  }
  const text = String(Number(number.toPrecision(EXACT_DIGITS)));
  return PADDED.test(format) ? text.padStart(format.length, '0') : text;
}

function textOf(value, formatOf) {
  if (typeof value === 'number') {
    return numberText(value, formatOf());
  }
  return value instanceof Date
    ? (value.toJSON()?.slice(0, 10) ?? '')
    : plainText(String(value));
}

// A cell merged downwards, such as a depot beside its trucks, holds for each of its rows.
function fillMergedCells({ rows, merges = [] }) {
  for (const { startRow, endRow, startCol, endCol } of merges) {
    if (startCol === endCol && rows[startRow]?.[startCol]) {
      for (const cells of rows.slice(startRow + 1, endRow + 1)) {
        cells[startCol] = rows[startRow][startCol];
      }
    }
  }
}

async function rowsOf(sheet, signal) {
  fillMergedCells(sheet);
  const rows = [];
  function add([index, values]) {
    const cells = [];
    values.forEach((value, column) => {
      if ((value ?? '') !== '') {
        cells[column] = textOf(
          value,
          () => sheet.cells?.get(`${index},${column}`)?.style?.numFmt,
        );
      }
    });
    if (hasContent(cells)) {
      rows.push({ row: index + 1, cells: Array.from(cells, at => at ?? '') });
    }
  }
  await mapInSlices([...sheet.rows.entries()], add, { signal });
  if (rows.at(-2)?.row > MARGIN.from) {
    throw new AppError('sheet_too_many_rows', { most: MOST_SHEET_ROWS });
  }
  return rows;
}

async function readVisibleSheets({ bytes, padsNumbers }, slicing) {
  const sheets = [];
  let count = 1;
  for (let first = 0; first < count; first += SHEETS_AT_ONCE) {
    slicing.onProgress(first / count);
    await giveWay(slicing.signal);
    let seen = 0;
    const workbook = await readXlsx(bytes, {
      range: RANGE,
      readStyles: padsNumbers,
      sheets({ hidden, veryHidden }) {
        const isVisible = !hidden && !veryHidden;
        seen += isVisible ? 1 : 0;
        return isVisible && seen > first && seen <= first + SHEETS_AT_ONCE;
      },
    });
    count = Math.min(seen, MOST_SHEETS);
    for (const sheet of workbook.sheets) {
      const rows = await rowsOf(sheet, slicing.signal);
      sheets.push({ name: sheet.name, rows });
    }
  }
  return sheets;
}

export async function readWorkbook(bytes, slicing) {
  try {
    const trimmed = await trimWorkbook(bytes, partOf(slicing, 0, 0.4));
    return await readVisibleSheets(trimmed, partOf(slicing, 0.4, 1));
  } catch (error) {
    throw error instanceof AppError
      ? error
      : new AppError('workbook_unreadable');
  }
}
