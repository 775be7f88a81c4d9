import { CELL_READERS, looksLikeVin } from './cellReaders.js';
import { isRowCount, sampleOf } from './columnSample.js';
import {
  fieldsOfHeading,
  isOfAnotherSubject,
  namesAnIdentifier,
  SCORES,
} from './headings.js';
import { kindOfTypeWord } from './kindWords.js';

// What a column's contents can add to its heading's score.
const CONTENTS = 40;
const CERTAIN = 200;
const LONGEST_UNIT_NAME = 30;
const COMPANY = /\b(?:llc|inc|corp|co|ltd|limited|gmbh|sarl|s\.?a)\.?$/i;
const NOT_DAYS = /month|week|year|mile|km|hour|mes|mois|hora|heure/i;
const DATE_OR_AMOUNT = /^(?:\d+[-/]\d+[-/]\d+|[$€£]|-?\d+[.,]\d+$)/;
const COORDINATES = /\d\.\d+[ ,]+-?\d+\.\d/;
const TENURE =
  /^(?:own(?:ed)?|leased?|rent(?:al|ed)|company|owner operator|propi[oa]|arrendad[oa]|propre|location)$/i;
const FULL_NAME = /^\D+ \D+$/;
const UNIT_CODE = /^(?=.*[a-z]).{1,12}$/i;
const ASSET_TAG = /^tag\b/i;

// The fields that a column's contents rule out, whatever its heading: "Service" may be a date,
// "Owner" may say "Leased", "Serie" may be a range of models, and "ID" a database's key.
function ruledOutBy(heading, { shareOf, repeats }) {
  const mostly = pattern => shareOf(value => pattern.test(value)) > 0.5;
  return [
    'assetId',
    (mostly(DATE_OR_AMOUNT) || mostly(COORDINATES)) && 'group',
    mostly(TENURE) && 'customerName',
    repeats && 'serial',
    /^id$/i.test(heading) && !mostly(UNIT_CODE) && 'name',
  ].filter(Boolean);
}

// A shop's list: cars, with someone's phone or address but no column that is headed as theirs.
function listsCustomers(headings) {
  const has = field =>
    headings.some(heading => fieldsOfHeading(heading)[field]);
  return (
    (has('plate') || has('vin')) &&
    (has('customerPhone') || has('customerEmail')) &&
    !has('customerName')
  );
}

// {field: score} from a column's heading and contents together.
function scoresOf(heading, sample, { isOwnExport, isOfCustomers }) {
  const { values, variety, shareOf } = sample;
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
  const isOwner = value =>
    COMPANY.test(value) ||
    (isOfCustomers && own === 'name' && kinds < 0.2 && FULL_NAME.test(value));
  if (scores.name && shareOf(isOwner) >= 0.5) {
    scores.customerName = SCORES.keyWord;
    delete scores.name;
  } else if (scores.name) {
    scores.name += (2 * variety - 1) * CONTENTS;
  }
  // Two digits are a year only under a heading that plainly says so.
  const years = shareOf(
    value => /\d{3}/.test(value) && CELL_READERS.year(value).ok,
  );
  for (const field of ['year', 'batteryCount', 'customerEmail']) {
    const isVague = scores[field] <= SCORES.padded + 10;
    if (isVague && (field === 'year' ? years : readable(field)) < 0.5) {
      delete scores[field];
    }
  }
  // In Mexico, a vehicle's "modelo" is its year.
  if ((!heading || /^modelo$/i.test(heading)) && years > 0.9) {
    return { year: SCORES.keyWord };
  }
  // A department's name goes before its code.
  if (scores.group) {
    scores.group -= shareOf(value => /^[\d -]+$/.test(value)) * CONTENTS;
  }
  if (scores.status) {
    scores.status += readable('status') * CONTENTS;
  }
  if (NOT_DAYS.test(heading)) {
    delete scores.testIntervalDays;
  }
  ruledOutBy(heading, sample).forEach(field => delete scores[field]);
  return scores;
}

const couldName = ({ variety, shareOf }) =>
  variety >= 0.8 &&
  shareOf(
    value => value.length <= LONGEST_UNIT_NAME && !DATE_OR_AMOUNT.test(value),
  ) >= 0.8;

// Numbers under a heading such as "kVA" or "Hours".
const isMeasure = (heading, { shareOf }) =>
  Boolean(heading) &&
  !namesAnIdentifier(heading) &&
  shareOf(value => /^[\d\s,.]+$/.test(value)) > 0.5;

// Where no heading says "name", the first free column that tells the rows apart, left of any plate or VIN.
// A plate makes a good name, so only a column headed like a number or a code goes before it.
// With no VIN beside it, a "tag" need not be a plate.
function nameColumnOf({ headings, rows }, fields, samples) {
  const plateAt = fields.indexOf('plate');
  if (ASSET_TAG.test(headings[plateAt] ?? '') && !fields.includes('vin')) {
    return plateAt;
  }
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
        (at === 0 || !isMeasure(heading, samples[at])) &&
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
  const list = { isOwnExport, isOfCustomers: listsCustomers(headings) };
  const candidates = headings.flatMap((heading, index) =>
    Object.entries(scoresOf(heading, samples[index], list))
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
