import { isSameValue } from '../../../rules/records/kinds.js';

// The fields that go from a cell to the asset as they are. `group` is a name.
const PLAIN_FIELDS = [
  'name',
  'vin',
  'plate',
  'serial',
  'make',
  'model',
  'year',
  'group',
  'batteryCount',
  'batteryCode',
  'batteryLabels',
  'customerName',
  'customerPhone',
  'customerEmail',
  'testIntervalDays',
  'notes',
];
const VIN_LIKE_LENGTH = { least: 15, most: 19 };
const SAME_END = 5;

// True, false, or undefined where the row doesn't say.
const isGone = ({ archived, status }) => archived || (status ?? archived);

export function fieldsOfNew({ given, inferred }, { kind, batteryCount }) {
  const fields = { kind, archivedAt: isGone(given) || null };
  for (const field of PLAIN_FIELDS) {
    fields[field] = given[field] ?? inferred[field] ?? null;
  }
  fields.batteryCount = batteryCount;
  return fields;
}

// An earlier import kept a mistyped VIN as the serial.
export const vinLikeIn = serial =>
  serial?.length >= VIN_LIKE_LENGTH.least &&
  serial.length <= VIN_LIKE_LENGTH.most
    ? serial.toUpperCase()
    : '';

const isSlipFor = (vin, slip) =>
  slip.startsWith(vin.slice(0, SAME_END)) ||
  slip.endsWith(vin.slice(-SAME_END));

// How a row would change its asset, as [{field, before, after}]. A blank cell changes nothing.
export function changesTo(asset, { given, inferred }, kind) {
  const wanted = {
    make: asset.make ?? inferred.make,
    year: asset.year ?? inferred.year,
    ...given,
    kind,
  };
  if (given.group?.toLowerCase() === asset.group?.toLowerCase()) {
    wanted.group = undefined;
  }
  const gainsVin = given.vin && !asset.vin && !given.serial;
  if (gainsVin && isSlipFor(given.vin, vinLikeIn(asset.serial))) {
    wanted.serial = null;
  }
  // A name that was made from the old VIN goes with it.
  const oldVin = asset.vin ?? vinLikeIn(asset.serial);
  const isCorrected = given.vin && oldVin && given.vin !== oldVin;
  if (isCorrected && asset.name.endsWith(oldVin.slice(-SAME_END))) {
    wanted.name = inferred.name;
  }
  if (isGone(given) === !asset.archivedAt) {
    wanted.archivedAt = isGone(given) || null;
  }
  return [...PLAIN_FIELDS, 'kind', 'archivedAt']
    .filter(field => wanted[field] !== undefined)
    .map(field => ({
      field,
      before: asset[field] ?? null,
      after: wanted[field],
    }))
    .filter(({ before, after }) => !isSameValue(before, after));
}
