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

export const CHECKS = Object.fromEntries(
  TYPED_FIELDS.map(name => [name, TEST_FIELDS[name]]),
);
