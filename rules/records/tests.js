import { accepted, refused } from '../support/checkResult.js';
import { startsWithRealDate } from '../support/dates.js';
import { LIMITS } from '../limits.js';
import { readTesterCode } from '../testerCode.js';
import {
  checkBatteryCode,
  checkId,
  checkNotes,
  checkTime,
  fromText,
  lineUpTo,
  MALFORMED,
  oneOf,
  optional,
  wholeNumberIn,
} from './valueChecks.js';

const DATE = /^(?:19|20)\d\d-\d\d-\d\d$/;

function checkCode(text) {
  const { ok, rawCode } = readTesterCode(text);
  return ok ? accepted(rawCode) : refused('test_code_invalid');
}

const checkFittingDate = fromText(text =>
  DATE.test(text.trim()) && startsWithRealDate(text.trim())
    ? accepted(text.trim())
    : refused('fitted_on_invalid'),
);

const degreesUpTo = max =>
  optional(value =>
    typeof value === 'number' && Math.abs(value) <= max
      ? accepted(value)
      : MALFORMED,
  );

// kinds.js explains a declaration. Readings and verdicts are no fields: they follow from rawCode.
export const tests = {
  fields: {
    rawCode: { check: checkCode, shared: true, fixed: true },
    createdAt: { check: checkTime, shared: true, fixed: true, byClock: true },
    datedBy: { check: optional(oneOf(['phone', 'tester'])), shared: true },
    // A test is never refused over its asset.
    assetId: { check: id => accepted(checkId(id).value ?? null), shared: true },
    position: {
      check: optional(
        wholeNumberIn(1, LIMITS.batteryCount, 'position_invalid'),
      ),
      shared: true,
      stampedWith: 'assetId',
    },
    newBattery: { check: optional(oneOf([true, false]), false), shared: true },
    batteryCode: { check: checkBatteryCode, shared: true },
    batterySerial: { check: lineUpTo(LIMITS.serial, 'serial_too_long') },
    fittedOn: { check: optional(checkFittingDate) },
    warrantyMonths: {
      check: optional(
        wholeNumberIn(1, LIMITS.warrantyMonths, 'warranty_months_invalid'),
      ),
    },
    jobNumber: { check: lineUpTo(LIMITS.jobNumber, 'job_number_too_long') },
    notes: { check: checkNotes },
    lat: { check: degreesUpTo(90), writer: 'author' },
    lng: { check: degreesUpTo(180), writer: 'author', stampedWith: 'lat' },
  },
  parent: { kind: 'assets', field: 'assetId' },
  hasAuthor: true,
  isConsistent: ({ lat, lng }) => typeof lat === typeof lng,
};
