import { positionOf } from '../history.js';
import { readTesterCode } from '../testerCode.js';

const FILLED_FIELDS = ['assetId', 'position', 'batteryCode', 'notes'];

// The server stores a hash of the key, so this order is part of its storage format.
const KEY_FIELDS = [
  'testerSerial',
  'testedAt',
  'nominalV',
  'batteryType',
  'ratedCca',
  'measuredCca',
  'ocv',
  'crankV',
  'chargeV',
];

// Equal for two scans of one test, however the code was spelled.
export const readingKey = reading =>
  KEY_FIELDS.map(field => reading[field]).join('|');

export const keyOfTest = ({ rawCode }) =>
  readingKey(readTesterCode(rawCode).reading);

function wouldLoseSomething(first, second) {
  const onOtherBattery =
    first.assetId && second.assetId && positionOf(first) !== positionOf(second);
  return (
    onOtherBattery ||
    FILLED_FIELDS.some(
      field => first[field] && second[field] && first[field] !== second[field],
    )
  );
}

// What a second scan of one code adds to the first, or null when both must be kept.
export function mergeAdditions(first, second) {
  if (wouldLoseSomething(first, second)) {
    return null;
  }
  return Object.fromEntries(
    [...FILLED_FIELDS, 'newBattery']
      .filter(field => second[field] && !first[field])
      .map(field => [field, second[field]]),
  );
}
