import fc from 'fast-check';
import { readAcceptedCode } from '../../rules/codes/acceptedCode.js';
import { readTesterCode, withChecksum } from '../../rules/testerCode.js';
import { judge } from '../../rules/verdicts.js';
import { packTest, unpackTest } from '../../src/sync/cache/testLines.js';
import { buildId, buildTest, deleted } from '../../test/records.js';

const spelled = (key, ...values) =>
  fc.constantFrom(...values).map(value => (value ? `|${key}=${value}` : ''));

const anyCode = fc
  .tuple(
    spelled('sn', 'T0042187', ' a "b" \\ ck=1'),
    spelled(
      't',
      '2026-03-02T08:01Z',
      '2026-03-02T08:01:59Z',
      '2026-03-02T08:01:59.5Z',
    ),
    spelled('nv', '12', '6', '12.0'),
    spelled('ty', 'agm', 'flooded', 'AGM'),
    spelled('rc', '700', '0700'),
    spelled('mc', '612', '0', '612.00'),
    spelled('ocv', '12.68', '12.4', '0', '09.07', '12.395'),
    spelled('cr', null, '0', '10.10'),
    spelled('ch', null, '14', '14.35'),
    spelled('tp', null, null, null, '21'),
  )
  .map(parts => withChecksum(`BT|v1${parts.join('')}`));

test('the quick reading of an accepted code is the checked one', () => {
  const property = fc.property(anyCode, code => {
    const { ok, reading } = readTesterCode(code);
    expect([ok, readAcceptedCode(code)]).toEqual([true, reading]);
  });
  fc.assert(property, { seed: 7, numRuns: 500 });
});

test('a packed test comes back whole, with its readings and verdicts', () => {
  const text = fc.string({ unit: fc.constantFrom(...'\t\n"\\|é🔋 a', '|t=') });
  const id = fc.constant(buildId());
  const anyFields = fc.record(
    {
      rawCode: anyCode,
      assetId: id,
      movedFrom: fc.constant(buildId()),
      sharedBy: id,
      authorId: id,
      position: fc.integer({ min: 1, max: 240 }),
      updatedAt: fc.constant('2027-01-01T00:00:00.000Z'),
      notes: text,
      lat: fc.constant(0),
      fieldOfALaterRelease: text,
      syncState: fc.constantFrom('local', 'failed'),
    },
    { requiredKeys: [] },
  );
  const property = fc.property(anyFields, fields => {
    fc.pre(Boolean(fields.assetId) || !fields.movedFrom);
    const record = buildTest(fields);
    const { reading } = readTesterCode(record.rawCode);
    const row = {
      syncState: 'synced',
      ...record,
      ...reading,
      ...judge(reading),
    };
    expect(unpackTest(packTest(record))).toEqual(row);
    expect(packTest(row)).toBe(packTest(record));
  });
  fc.assert(property, { seed: 7, numRuns: 200 });
});

test('a tombstone comes back as it was', () => {
  const test = buildTest({ notes: 'a\tb' });
  const tombstone = { ...deleted(test), was: test };
  expect(unpackTest(packTest(tombstone))).toStrictEqual(tombstone);
});
