import { CELL_READERS, isPlaceholder, looksLikeVin } from './cellReaders.js';
import {
  fieldsOfHeading,
  isOfAnotherSubject,
  namesAnIdentifier,
  SCORES,
} from './headings.js';
import { kindOfTypeWord } from './kindWords.js';

const SAMPLED_CELLS = 60;
// What a column's contents can add to its heading's score.
const CONTENTS = 40;
const CERTAIN = 200;
const LONGEST_UNIT_NAME = 30;
const COMPANY = /\b(?:llc|inc|corp|co|ltd|limited|gmbh|sarl|s\.?a)\.?$/i;
const NOT_DAYS = /month|week|year|mile|km|hour|mes|mois|hora|heure/i;
const DATE_OR_AMOUNT = /^(?:\d+[-/]\d+[-/]\d+|[$€£]|-?\d+[.,]\d+$)/;

// Filled cells from the top of the column to its foot.
function sampleOf(rows, index) {
  const cellsOf = some => some.map(({ cells }) => cells[index]).filter(Boolean);
  const spread = list => {
    const step = Math.max(1, list.length / SAMPLED_CELLS);
    return Array.from(
      { length: Math.min(list.length, SAMPLED_CELLS) },
      (_, at) => list[Math.floor(at * step)],
    );
  };
  const sampledRows = spread(rows);
  const found = cellsOf(sampledRows);
  const values = (found.length > 0 ? found : spread(cellsOf(rows))).filter(
    cell => !isPlaceholder(cell),
  );
  const different = new Set(values).size;
  return {
    values,
    // 1 when every row has a value of its own.
    variety: found.length > 0 ? different / sampledRows.length : 0,
    shareOf: fits => values.filter(fits).length / values.length,
  };
}

// 1, 2, 3 and so on down the column.
function isRowCount(rows, index) {
  const top = rows
    .slice(0, SAMPLED_CELLS)
    .map(({ cells }) => Number(cells[index]));
  const steps = top.filter((number, at) => number === (top[at - 1] ?? 0) + 1);
  return top[0] <= 1 && steps.length >= 0.8 * top.length;
}

// {field: score} from a column's heading and contents together.
function scoresOf(heading, { values, variety, shareOf }, isOwnExport) {
  const scores = { ...fieldsOfHeading(heading) };
  const readable = field =>
    shareOf(value => (CELL_READERS[field](value).value ?? null) !== null);
  const own = Object.keys(scores).find(field => scores[field] === SCORES.own);
  if (isOwnExport && own) {
    return { [own]: CERTAIN + CONTENTS };
  }
  if (values.length === 0) {
    return {};
  }

  const vins = shareOf(looksLikeVin);
  if (vins >= 0.5 || (vins > 0 && scores.vin)) {
    scores.vin = CERTAIN + (scores.vin ?? 0) / 10 + vins * variety * 10;
  } else if (vins > 0 && scores.serial) {
    scores.vin = scores.serial + 1;
  }
  const kinds = shareOf(value => kindOfTypeWord(value).kind);
  if (scores.kind > SCORES.keyWord || kinds >= (scores.kind ? 0.2 : 0.6)) {
    scores.kind = (scores.kind ?? 0) + kinds * CONTENTS;
  } else {
    delete scores.kind;
  }
  if (scores.name && shareOf(value => COMPANY.test(value)) >= 0.5) {
    scores.customerName = SCORES.keyWord;
    delete scores.name;
  } else if (scores.name) {
    scores.name += (2 * variety - 1) * CONTENTS;
  }
  for (const field of ['year', 'batteryCount', 'customerEmail']) {
    if (scores[field] <= SCORES.padded + 10 && readable(field) < 0.5) {
      delete scores[field];
    }
  }
  // In Mexico, a vehicle's "modelo" is its year.
  if ((!heading || /^modelo$/i.test(heading)) && readable('year') > 0.9) {
    return { year: SCORES.keyWord };
  }
  if (scores.status) {
    scores.status += readable('status') * CONTENTS;
  }
  if (NOT_DAYS.test(heading)) {
    delete scores.testIntervalDays;
  }
  delete scores.assetId;
  return scores;
}

const couldName = ({ variety, shareOf }) =>
  variety >= 0.8 &&
  shareOf(
    value => value.length <= LONGEST_UNIT_NAME && !DATE_OR_AMOUNT.test(value),
  ) >= 0.8;

// Where no heading says "name", the first free column that tells the rows apart, left of any plate or VIN.
// A plate makes a good name, so only a column headed like a number or a code goes before it.
function nameColumnOf({ headings, rows }, fields, samples) {
  const end = fields.findIndex(field => field === 'plate' || field === 'vin');
  return headings
    .slice(0, end < 0 ? undefined : end)
    .findIndex(
      (heading, at) =>
        (!fields[at] ||
          (fields[at] === 'kind' && !fieldsOfHeading(heading).kind)) &&
        !isOfAnotherSubject(heading) &&
        (!fields.includes('plate') || namesAnIdentifier(heading)) &&
        couldName(samples[at]) &&
        !isRowCount(rows, at),
    );
}

// Each column's likeliest field, or null. No field is given to two columns.
export function suggestColumns({ headings, rows }) {
  const samples = headings.map((_, index) => sampleOf(rows, index));
  const isOwnExport = headings.some(
    (heading, index) =>
      fieldsOfHeading(heading).assetId &&
      samples[index].shareOf(value => CELL_READERS.assetId(value).value) >= 0.5,
  );
  const candidates = headings.flatMap((heading, index) =>
    Object.entries(scoresOf(heading, samples[index], isOwnExport))
      .filter(([field]) => field in CELL_READERS)
      .map(([field, score]) => ({ index, field, score })),
  );
  candidates.sort(
    (first, second) => second.score - first.score || first.index - second.index,
  );

  const fields = headings.map(() => null);
  for (const { index, field } of candidates) {
    if (!fields[index] && !fields.includes(field)) {
      fields[index] = field;
    }
  }
  const nameAt = fields.includes('name')
    ? -1
    : nameColumnOf({ headings, rows }, fields, samples);
  return fields.map((field, index) => (index === nameAt ? 'name' : field));
}

// `picks` is {index: field or null}, as the user chose. A picked field leaves the column that it was suggested for.
export function withPicks(suggested, picks) {
  const picked = Object.values(picks);
  return suggested.map((field, index) => {
    const unpicked = picked.includes(field) ? null : field;
    return index in picks ? picks[index] : unpicked;
  });
}
