import { refused } from '../../../rules/checkResult.js';
import { typedDate } from '../../../rules/dates.js';
import { DAY_MS } from '../../../rules/history.js';
import { TEST_FIELDS } from '../../../rules/records/checks.js';

export const BATTERY_FIELDS = ['batterySerial', 'fittedOn', 'warrantyMonths'];
const TYPED_FIELDS = [...BATTERY_FIELDS, 'batteryCode', 'jobNumber', 'notes'];

export const formValuesOf = test => ({
  ...Object.fromEntries(
    TYPED_FIELDS.map(name => [name, String(test[name] ?? '')]),
  ),
  // A saved test with no position is of the first battery.
  position: test.position ?? (test.id && test.assetId ? 1 : null),
  newBattery: Boolean(test.newBattery),
  // These two stay null until the user chooses.
  datedBy: null,
  answer: null,
});

// The day's grace allows for time zones.
const fittedBy = test => text => {
  const result = TEST_FIELDS.fittedOn(typedDate(text));
  return Date.parse(result.value) > Date.parse(test.createdAt) + DAY_MS
    ? refused('fitted_after_this_test')
    : result;
};

export const checksOf = test => ({
  ...Object.fromEntries(TYPED_FIELDS.map(name => [name, TEST_FIELDS[name]])),
  fittedOn: fittedBy(test),
});
