import { suggestFromVin } from '../../../rules/vinHints.js';
import { CELL_READERS, isPlaceholder, looksLikeVin } from './cellReaders.js';

export const DATE_OR_AMOUNT = /^(?:\d+[-/]\d+[-/]\d+|[$€£]|-?\d+[.,]\d+$)/;

const SAMPLED_CELLS = 60;
const ENOUGH_TO_JUDGE = 10;

// Filled cells from the top of the column to its foot, less its heading where each page repeats it.
export function sampleOf(rows, index, heading) {
  const cellsOf = some =>
    some
      .map(({ cells }) => cells[index])
      .filter(cell => cell && cell !== heading);
  const spread = list => {
    const step = Math.max(1, list.length / SAMPLED_CELLS);
    return Array.from(
      { length: Math.min(list.length, SAMPLED_CELLS) },
      (_, at) => list[Math.floor(at * step)],
    );
  };
  const sampledRows = spread(rows).filter(
    ({ cells }) => !heading || cells[index] !== heading,
  );
  const found = cellsOf(sampledRows);
  const values = (found.length > 0 ? found : spread(cellsOf(rows))).filter(
    cell => !isPlaceholder(cell),
  );
  const different = new Set(values).size;
  return {
    values,
    // 1 when every row has a value of its own.
    variety: found.length > 0 ? different / sampledRows.length : 0,
    areDistinct: different === values.length,
    repeats:
      values.length >= ENOUGH_TO_JUDGE && different < 0.7 * values.length,
    shareOf: fits => values.filter(fits).length / values.length,
  };
}

// The share of the top rows whose year in this column is their VIN's.
export function shareOfVinYears(rows, index) {
  const top = rows.slice(0, SAMPLED_CELLS);
  const agreeing = top.filter(({ cells }) => {
    const year = CELL_READERS.year(cells[index] ?? '').value;
    const vin = CELL_READERS.vin(cells.find(looksLikeVin) ?? '').value;
    return year && vin && suggestFromVin(vin, year).year === year;
  });
  return agreeing.length / top.length;
}

// 1, 2, 3 and so on down the column, or down each of its sections.
export function isRowCount(rows, index) {
  const top = rows
    .slice(0, SAMPLED_CELLS)
    .filter(({ cells }) => /^\d+\.?$/.test(cells[index]))
    .map(({ cells }) => Number(cells[index]));
  const steps = top.filter(
    (number, at) => number <= 1 || number === top[at - 1] + 1,
  );
  const isMostRows = 2 * top.length >= Math.min(rows.length, SAMPLED_CELLS);
  return isMostRows && top[0] <= 1 && steps.length >= 0.8 * top.length;
}
