import fc from 'fast-check';
import { LIMITS } from '../../rules/limits.js';
import { ASSET_FIELDS, checkRecord } from '../../rules/records/checks.js';
import { FIELDS } from '../../rules/records/kinds.js';
import words from '../../src/locales/en/records.js';
import { buildAsset, buildGroup, buildTest } from '../../test/records.js';

test.each([
  ['name', '\ufeff  Van\u00a0\t7\n', 'Van 7'],
  ['name', 'Cafe\u0301', 'Café'],
  ['name', '🔋'.repeat(LIMITS.assetName), '🔋'.repeat(LIMITS.assetName)],
  ['vin', ' 1hgcm826-33a004352', '1HGCM82633A004352'],
  ['vin', '1HGCM82643A004352', '1HGCM82643A004352'],
  ['make', '  ', null],
  ['year', ' 2021 ', 2021],
  ['year', '2021.0', 2021],
  ['batteryCode', '0036000291452', '036000291452'],
  ['notes', 'One\r\n\r\nTwo ', 'One\n\nTwo'],
  ['customerEmail', ' Desk@Example.com', 'desk@example.com'],
  ['batteryCount', '', 1],
  ['batteryCount', '240', 240],
  ['batteryLabels', [' ', ' House  port', ''], ['', 'House port']],
  ['batteryLabels', ['', null], null],
  ['customerPhone', ' +1 (555) 010-0199', '+1 (555) 010-0199'],
  ['testIntervalDays', '0', 0],
  ['testIntervalDays', '', null],
])('an asset’s %s takes %j', (field, typed, value) => {
  expect(ASSET_FIELDS[field](typed)).toEqual({ ok: true, value });
});

test.each([
  ['name', 'asset_name_missing', undefined],
  ['name', 'asset_name_missing', '\u200b\u0000'],
  ['name', 'asset_name_too_long', 'x'.repeat(LIMITS.assetName + 1)],
  ['kind', 'asset_kind_unknown', 'bicycle'],
  ['make', 'make_too_long', 'x'.repeat(LIMITS.make + 1)],
  ['model', 'model_too_long', 'x'.repeat(LIMITS.model + 1)],
  ['year', 'year_invalid', '21'],
  ['year', 'year_invalid', '2e3'],
  ['notes', 'notes_too_long', 'x'.repeat(LIMITS.notes + 1)],
  ['batteryCount', 'battery_count_invalid', 0],
  ['batteryCount', 'battery_count_invalid', 241],
  ['batteryCount', 'battery_count_invalid', '1.5'],
  ['batteryLabels', 'battery_label_too_long', ['x'.repeat(31)]],
  ['customerPhone', 'phone_invalid', 'ask at the desk'],
  ['declinedTestIds', 'record_malformed', ['7']],
  ['updatedAt', 'record_time_invalid', '2026-03-02T08:00'],
])('an asset’s %s is refused with %s', (field, reason, value) => {
  expect(checkRecord('assets', buildAsset({ [field]: value }))).toEqual({
    ok: false,
    field,
    reason,
  });
  expect(words.errors).toHaveProperty(reason);
});

test('coordinates come as a pair', () => {
  expect(checkRecord('tests', buildTest({ lat: 0, lng: 0 })).ok).toBe(true);
  expect(checkRecord('tests', buildTest({ lng: 8.5 })).ok).toBe(false);
});

test.each([
  ['groups', buildGroup()],
  ['assets', buildAsset()],
  ['tests', buildTest()],
])('accepted %s can be stored, and pass again unchanged', (kind, valid) => {
  const check = fields => checkRecord(kind, fields);
  const awkward = fc.constantFrom(
    ...'e\u0301 \r\n\u0000\u200b\u0085\ufeff',
    '\ud83d',
    '\udd0b',
  );
  const anyValue = fc.oneof(fc.jsonValue(), fc.string({ unit: awkward }));
  fc.assert(
    fc.property(
      fc.constantFrom(...FIELDS[kind].map(({ name }) => name)),
      anyValue,
      (field, value) => {
        const { ok, record } = check({ ...valid, [field]: value });
        fc.pre(ok);
        const text = Object.values(record).join();

        expect(check(record).record).toEqual(record);
        expect(text.isWellFormed() && !text.includes('\u0000')).toBe(true);
      },
    ),
    { seed: 1, numRuns: 1000 },
  );
});
