import { ASSET_KINDS } from '../assetKinds.js';
import { refused } from '../support/checkResult.js';
import { LIMITS } from '../limits.js';
import { readVin } from '../vin.js';
import { BY_POSITION, byValueUpTo } from './lists.js';
import {
  barcode,
  checkBatteryCode,
  checkEmail,
  checkId,
  checkInterval,
  checkNotes,
  checkTime,
  lineUpTo,
  listUpTo,
  oneOf,
  optional,
  required,
  wholeNumberIn,
} from './valueChecks.js';

const THREE_DIGITS = /(?:\d\D*){3}/;
const checkPhoneText = lineUpTo(LIMITS.phone, 'phone_invalid');

// Kept as typed, since every country spaces its numbers in its own way.
function checkPhone(given) {
  const result = checkPhoneText(given);
  return result.value && !THREE_DIGITS.test(result.value)
    ? refused('phone_invalid')
    : result;
}

// By position, with '' for a battery that has none.
const checkLabels = listUpTo(
  LIMITS.batteryCount,
  lineUpTo(LIMITS.batteryLabel, 'battery_label_too_long'),
  labels =>
    labels
      .slice(0, labels.map(Boolean).lastIndexOf(true) + 1)
      .map(label => label ?? ''),
);

const idsUpTo = limit => ({
  check: listUpTo(limit, checkId, ids => [...new Set(ids)]),
  items: byValueUpTo(limit),
});

// kinds.js explains a declaration.
export const assets = {
  fields: {
    name: {
      check: required(
        lineUpTo(LIMITS.assetName, 'asset_name_too_long'),
        'asset_name_missing',
      ),
      shared: true,
    },
    kind: { check: oneOf(ASSET_KINDS, 'asset_kind_unknown'), shared: true },
    vin: { check: barcode(readVin, 'vin'), shared: true },
    make: { check: lineUpTo(LIMITS.make, 'make_too_long'), shared: true },
    model: { check: lineUpTo(LIMITS.model, 'model_too_long'), shared: true },
    year: {
      check: optional(
        wholeNumberIn(LIMITS.firstYear, LIMITS.lastYear, 'year_invalid'),
      ),
      shared: true,
    },
    batteryCode: { check: checkBatteryCode, shared: true },
    batteryCount: {
      check: optional(
        wholeNumberIn(1, LIMITS.batteryCount, 'battery_count_invalid'),
        1,
      ),
      shared: true,
      inMerge: Math.max,
    },
    batteryLabels: { check: checkLabels, shared: true, items: BY_POSITION },
    plate: { check: lineUpTo(LIMITS.plate, 'plate_too_long') },
    serial: { check: lineUpTo(LIMITS.serial, 'serial_too_long') },
    groupId: { check: optional(checkId) },
    customerName: {
      check: lineUpTo(LIMITS.customerName, 'customer_name_too_long'),
    },
    customerPhone: { check: checkPhone },
    customerEmail: { check: checkEmail },
    notes: { check: checkNotes },
    testIntervalDays: { check: checkInterval },
    declinedTestIds: idsUpTo(LIMITS.declinedTests),
    archivedAt: { check: optional(checkTime), byClock: true },
    linkedAssetIds: { ...idsUpTo(LIMITS.connections), writer: 'admin' },
  },
  parent: { kind: 'groups', field: 'groupId' },
  unique: { field: 'vin' },
};
