import { readEmail } from '../accounts/fields.js';
import { ASSET_KINDS } from '../assetKinds.js';
import { readBatteryCode } from '../batteryCode.js';
import { startsWithRealDate } from '../dates.js';
import { accepted, refused } from '../checkResult.js';
import { LIMITS } from '../limits.js';
import { readTesterCode } from '../testerCode.js';
import { cleanLine, cleanParagraphs, isLongerThan } from '../text.js';
import { readVin } from '../vin.js';

const UUID = /^[0-9a-f]{8}(?:-[0-9a-f]{4}){3}-[0-9a-f]{12}$/i;
const ISO_TIME =
  /^[12]\d{3}-\d\d-\d\dT\d\d:\d\d(?::\d\d(?:\.\d+)?)?(?:Z|[+-]\d\d:\d\d)$/;
const WHOLE_NUMBER = /^\s*\d+(?:\.0+)?\s*$/;

const isEmpty = value =>
  typeof value === 'string' ? !value.trim() : (value ?? null) === null;

const optional =
  (read, whenEmpty = null) =>
  value =>
    isEmpty(value) ? accepted(whenEmpty) : read(value);

const fromText = read => value =>
  typeof value === 'string' ? read(value) : refused('record_malformed');

const textUpTo = (limit, clean, reason) =>
  fromText(given => {
    const text = clean(given);
    return isLongerThan(text, limit) ? refused(reason) : accepted(text || null);
  });

const barcode = (read, name) =>
  fromText(text => {
    const result = read(text);
    return result.ok ? accepted(result[name]) : refused(result.reason);
  });

const wholeNumberIn = (min, max, reason) => given => {
  const value =
    typeof given === 'string' && WHOLE_NUMBER.test(given)
      ? Number(given)
      : given;
  return Number.isInteger(value) && value >= min && value <= max
    ? accepted(value)
    : refused(reason);
};

const degreesUpTo = max => value =>
  typeof value === 'number' && Math.abs(value) <= max
    ? accepted(value)
    : refused('record_malformed');

const readFlag = value =>
  typeof value === 'boolean' ? accepted(value) : refused('record_malformed');

const readId = fromText(text =>
  UUID.test(text) ? accepted(text.toLowerCase()) : refused('record_malformed'),
);

// One spelling for every time, so that times compare as text.
const readTime = fromText(text => {
  const time =
    ISO_TIME.test(text) && startsWithRealDate(text) ? Date.parse(text) : NaN;
  return Number.isNaN(time)
    ? refused('record_time_invalid')
    : accepted(new Date(time).toISOString());
});

const readNameText = optional(
  textUpTo(LIMITS.assetName, cleanLine, 'asset_name_too_long'),
);

function readAssetName(value) {
  const result = readNameText(value);
  return result.value === null ? refused('asset_name_missing') : result;
}

const readKind = value =>
  ASSET_KINDS.includes(value) ? accepted(value) : refused('asset_kind_unknown');

const readNotes = textUpTo(LIMITS.notes, cleanParagraphs, 'notes_too_long');

// Each takes a value as typed or stored, and gives {ok, value} or {ok: false, reason}.
export const ASSET_FIELDS = {
  name: readAssetName,
  kind: readKind,
  vin: optional(barcode(readVin, 'vin')),
  make: optional(textUpTo(LIMITS.make, cleanLine, 'make_too_long')),
  model: optional(textUpTo(LIMITS.model, cleanLine, 'model_too_long')),
  year: optional(
    wholeNumberIn(LIMITS.firstYear, LIMITS.lastYear, 'year_invalid'),
  ),
  batteryCode: optional(barcode(readBatteryCode, 'code')),
  notes: optional(readNotes),
  customerEmail: optional(fromText(readEmail)),
  batteryCount: optional(
    wholeNumberIn(1, LIMITS.batteryCount, 'battery_count_invalid'),
    1,
  ),
};

export const TEST_FIELDS = {
  createdAt: readTime,
  // A test is never refused over its asset.
  assetId: value => accepted(readId(value).value ?? null),
  position: optional(wholeNumberIn(1, LIMITS.batteryCount, 'position_invalid')),
  newBattery: optional(readFlag, false),
  batteryCode: ASSET_FIELDS.batteryCode,
  notes: ASSET_FIELDS.notes,
  lat: optional(degreesUpTo(90)),
  lng: optional(degreesUpTo(180)),
};

function checkerOf(ownFields) {
  const readers = Object.entries({
    id: readId,
    updatedAt: readTime,
    ...ownFields,
  });
  return fields => {
    const record = {};
    for (const [field, read] of readers) {
      const result = read(fields?.[field]);
      if (!result.ok) {
        return { ok: false, field, reason: result.reason };
      }
      record[field] = result.value;
    }
    return { ok: true, record };
  };
}

// Each takes a whole record, with its id and times, and keeps only the fields that it knows.
export const checkAsset = checkerOf(ASSET_FIELDS);
export const checkDelete = checkerOf({ deletedAt: readTime });
const checkTestFields = checkerOf(TEST_FIELDS);

// Also gives the code's `reading`.
export function checkTest(fields) {
  const { ok, rawCode, reading } = readTesterCode(fields?.rawCode);
  const checked = checkTestFields(fields);
  const { record } = checked;
  if (!record) {
    return checked;
  }
  if (!ok) {
    return { ok, field: 'rawCode', reason: 'test_code_invalid' };
  }
  if ((record.lat === null) !== (record.lng === null)) {
    return { ok: false, field: 'lat', reason: 'record_malformed' };
  }
  record.rawCode = rawCode;
  return { ok, record, reading };
}
