import { DATE_OR_AMOUNT, isRowCount } from './columnSample.js';
import {
  fieldsOfHeading,
  isOfAnotherSubject,
  namesAnIdentifier,
} from './headings.js';
import { namesAPermit } from './listSubject.js';

const LONGEST_UNIT_NAME = 30;
const FLEET_CODE = /^[a-z]{1,4}[- ]\d{1,4}\b/i;
const ASSET_TAG = /^tag\b/i;

// Numbers may have gaps, where the foot of a list is empty or some rows go by their plate.
function couldName(heading, sample) {
  const { values, variety, areDistinct, shareOf } = sample;
  const areNumbers =
    areDistinct &&
    values.length > 2 &&
    (holdsCodes(heading, sample) ||
      (variety >= 0.5 && shareOf(value => /\d/.test(value)) >= 0.8));
  const isShort = value =>
    value.length <= LONGEST_UNIT_NAME && !DATE_OR_AMOUNT.test(value);
  return (variety >= 0.8 || areNumbers) && shareOf(isShort) >= 0.8;
}

// Numbers under a heading such as "kVA" or "Hours".
const isMeasure = (heading, { shareOf }) =>
  Boolean(heading) &&
  !namesAnIdentifier(heading) &&
  shareOf(value => /^[\d\s,.]+$/.test(value)) > 0.5;

const holdsCodes = (heading, { shareOf }) =>
  !namesAPermit(heading) &&
  (namesAnIdentifier(heading) ||
    shareOf(value => FLEET_CODE.test(value)) >= 0.8);

// Where no heading says "name", the first free column that tells the rows apart, left of any plate or VIN.
// A plate makes a good name, so only a column of numbers or codes goes before it.
// With no VIN beside it, a "tag" need not be a plate.
export function nameColumnOf({ headings, rows }, fields, samples) {
  const plateAt = fields.indexOf('plate');
  if (ASSET_TAG.test(headings[plateAt] ?? '') && !fields.includes('vin')) {
    return plateAt;
  }
  const end = fields.findIndex(field => field === 'plate' || field === 'vin');
  const first = samples.findIndex(({ values }) => values.length > 0);
  const found = headings
    .slice(0, end < 0 ? undefined : end)
    .findIndex(
      (heading, at) =>
        (!fields[at] ||
          (fields[at] === 'kind' && !fieldsOfHeading(heading).kind)) &&
        !isOfAnotherSubject(heading) &&
        (!fields.includes('plate') || holdsCodes(heading, samples[at])) &&
        couldName(heading, samples[at]) &&
        (at === first || !isMeasure(heading, samples[at])) &&
        !isRowCount(rows, at),
    );
  return found < 0 && end < 0
    ? headings.findIndex(
        (heading, at) =>
          ['kind', 'model'].includes(fields[at]) &&
          fieldsOfHeading(heading).name,
      )
    : found;
}
