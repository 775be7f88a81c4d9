import {
  ageInMonths,
  batteryIdentity,
  isInWarranty,
} from '../../rules/batteries/batteryIdentity.js';

const local = text => new Date(text).getTime();
const savedOn = (day, fields) => ({
  createdAt: new Date(`${day}T10:00`).toISOString(),
  datedBy: 'phone',
  ...fields,
});

test('a battery tested as new was fitted that day, and later tests keep its facts', () => {
  const identity = batteryIdentity([
    savedOn('2025-11-08', {
      newBattery: true,
      warrantyMonths: 24,
      batterySerial: 'A1',
    }),
    savedOn('2026-06-01'),
  ]);
  expect(identity.serial).toBe('A1');
  expect(ageInMonths(identity, local('2027-01-07T23:00'))).toBe(13);
  expect(ageInMonths(identity, local('2027-01-08T01:00'))).toBe(14);
  expect(isInWarranty(identity, local('2027-11-08T23:00'))).toBe(true);
  expect(isInWarranty(identity, local('2027-11-09T00:01'))).toBe(false);
});

test('a warranty from the 31st ends on a short month’s last day', () => {
  const { warrantyEndTime } = batteryIdentity([
    savedOn('2026-12-01', { fittedOn: '2026-08-31', warrantyMonths: 6 }),
  ]);
  expect(warrantyEndTime).toBe(local('2027-02-28T12:00'));
});

test('with no fitting date there is no age and no warranty', () => {
  const identity = batteryIdentity([
    savedOn('2026-12-01', { warrantyMonths: 6 }),
  ]);
  expect(ageInMonths(identity, local('2026-12-02T10:00'))).toBeNull();
  expect(isInWarranty(identity, local('2026-12-02T10:00'))).toBe(false);
});
