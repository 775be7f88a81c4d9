import fc from 'fast-check';
import { SAMPLE_CODES, isSample } from '../../rules/samples.js';
import {
  readTesterCode,
  sameReading,
  withChecksum,
  writeTesterCode,
} from '../../rules/testerCode.js';
import { judge } from '../../rules/verdicts.js';
import { CODE_CASES } from './codeCases.js';

const SEEDED = { seed: 2027, numRuns: 2000 };
const BODY =
  'BT|v1|sn=T0042187|t=2025-03-04T09:12Z|nv=12|ty=agm|rc=700|mc=612|ocv=12.58|cr=10.1|ch=14.3';
const readWith = (key, value) =>
  readTesterCode(
    withChecksum(
      BODY.replace(new RegExp(`\\|${key}=[^|]*`), `|${key}=${value}`),
    ),
  );

const volts = max =>
  fc.integer({ min: 0, max: max * 100 }).map(each => each / 100);
const anyReading = fc.record({
  testerSerial: fc.stringMatching(/^[A-Z0-9-]{1,40}$/),
  testedAt: fc
    .integer({ min: 1e9, max: 2e9 })
    .map(seconds => new Date(seconds * 1000).toISOString()),
  nominalV: fc.constantFrom(6, 12),
  batteryType: fc.constantFrom('flooded', 'agm'),
  ratedCca: fc.integer({ min: 100, max: 3000 }),
  measuredCca: fc.integer({ min: 0, max: 9999 }),
  ocv: volts(16),
  crankV: fc.option(volts(30)),
  chargeV: fc.option(volts(30)),
});

test.each(CODE_CASES.testerCodes)('case $#: $text', ({ text, expected }) => {
  const { ok, reading } = readTesterCode(text);
  expect(ok ? judge(reading) : null).toEqual(expected);
});

test.each([
  ['AGM', 'agm'],
  ['Flooded', 'flooded'],
])('the battery type %s is read as %s', (written, batteryType) => {
  expect(readWith('ty', written).reading).toMatchObject({ batteryType });
});

test('reads every field', () => {
  expect(readTesterCode(`${BODY}|ck=73`).reading).toEqual({
    testerSerial: 'T0042187',
    testedAt: '2025-03-04T09:12:00.000Z',
    nominalV: 12,
    batteryType: 'agm',
    ratedCca: 700,
    measuredCca: 612,
    ocv: 12.58,
    crankV: 10.1,
    chargeV: 14.3,
  });
});

test('the checksum is the XOR of the bytes, so the example is valid with 73 and not with 7F', () => {
  expect(withChecksum(BODY)).toBe(`${BODY}|ck=73`);
  expect(readTesterCode(`${BODY}|ck=7F`)).toEqual({
    ok: false,
    reason: 'bad_checksum',
    checksumValid: false,
  });
});

test('takes hex in either case', () => {
  const code = withChecksum(BODY.replace('12.58', '12.50'));
  expect(code).toMatch(/7B$/);
  expect(readTesterCode(code.replace(/B$/, 'b')).ok).toBe(true);
});

test('keys in another order give the same reading', () => {
  const [prefix, version, ...pairs] = BODY.split('|');
  const shuffled = withChecksum(
    [prefix, version, ...pairs.reverse()].join('|'),
  );
  const { reading } = readTesterCode(withChecksum(BODY));
  expect(sameReading(readTesterCode(shuffled).reading, reading)).toBe(true);
  expect(sameReading(readWith('mc', 611).reading, reading)).toBe(false);
});

test.each([
  ['nv', ['6', '12'], ['8', '24', '0', '']],
  ['ty', ['agm', 'flooded'], ['gel', '']],
  ['rc', ['100', '3000'], ['99', '3001', '700.5', '-700', '0x2BC', '']],
  ['mc', ['0', '9999'], ['10000', '-1', '612.4', ' 612']],
  [
    'ocv',
    ['0', '16', '16.004'],
    ['16.005', '-0.1', '12,58', '1e1', '.5', '12.', 'NaN'],
  ],
  ['cr', ['0', '30'], ['30.01', '']],
  ['ch', ['0', '30'], ['30.01', 'Infinity']],
  ['sn', ['A', 'S'.repeat(40)], ['', ' ', 'S'.repeat(41)]],
  [
    't',
    ['2024-02-29T23:59Z', '2025-03-04T09:12:59Z', '2025-03-04T09:12:59.250Z'],
    [
      '2025-02-29T09:12Z',
      '2025-13-01T09:12Z',
      '2025-03-00T09:12Z',
      '2025-03-04T24:00Z',
      '2025-03-04T09:12',
      '2025-03-04T09:12+01:00',
    ],
  ],
])('%s takes %j and refuses %j', (key, taken, refused) => {
  expect(taken.filter(value => !readWith(key, value).ok)).toEqual([]);
  for (const value of refused) {
    expect(readWith(key, value)).toMatchObject({
      ok: false,
      reason: 'bad_value',
      checksumValid: true,
      value,
    });
  }
});

test.each([
  ['not_a_tester_code', withChecksum(BODY.replace('BT', 'XX'))],
  ['unknown_version', withChecksum(BODY.replace('v1', 'v2'))],
  ['malformed', withChecksum(`${BODY}|stray`)],
  ['repeated_key', withChecksum(`${BODY}|mc=1`)],
  ['repeated_key', withChecksum(withChecksum(BODY))],
  ['missing_field', withChecksum(BODY.replace('|mc=612', ''))],
  ['not_ascii', withChecksum(BODY.replace('T004', 'Tö04'))],
  ['no_checksum', BODY],
  ['no_checksum', null],
])('names the cause %s', (reason, text) => {
  expect(readTesterCode(text)).toMatchObject({ ok: false, reason });
});

test('takes 512 characters and refuses 513', () => {
  const ofLength = length => withChecksum(`${BODY}|x=`.padEnd(length - 6, 'x'));
  expect(readTesterCode(ofLength(512)).ok).toBe(true);
  expect(readTesterCode(ofLength(513)).reason).toBe('too_long');
});

test.each([
  ['12.395', 12.4],
  ['12.3949', 12.39],
  ['9.995', 10],
  ['1.005', 1.01],
])('rounds %s V to %d V', (text, shown) => {
  expect(readWith('ocv', text).reading.ocv).toBe(shown);
});

test('any reading survives being written and read', () => {
  fc.assert(
    fc.property(anyReading, reading => {
      expect(readTesterCode(writeTesterCode(reading)).reading).toEqual(reading);
    }),
    SEEDED,
  );
});

test('any one changed character before the checksum is rejected', () => {
  const anyUnit = fc
    .oneof(fc.nat(0x7f), fc.nat(0xffff))
    .map(unit => String.fromCharCode(unit));
  fc.assert(
    fc.property(anyReading, fc.nat(), anyUnit, (reading, place, character) => {
      const code = writeTesterCode(reading);
      const index = place % code.indexOf('|ck=');
      fc.pre(character !== code[index]);
      expect(
        readTesterCode(code.slice(0, index) + character + code.slice(index + 1))
          .ok,
      ).toBe(false);
    }),
    SEEDED,
  );
});

test('no string makes the parser throw', () => {
  const piece = fc.oneof(
    fc.constantFrom(...BODY.split('|'), '__proto__=1', 't=', 'ocv=', '='),
    fc.string(),
  );
  const nearlyValid = fc
    .array(piece)
    .map(pieces => withChecksum(['BT|v1', ...pieces].join('|')));
  fc.assert(
    fc.property(fc.oneof(fc.string({ unit: 'binary' }), nearlyValid), text => {
      expect(typeof readTesterCode(text).ok).toBe('boolean');
    }),
    SEEDED,
  );
});

test('the samples cover every verdict, 6 V and a bad checksum, and are marked as samples', () => {
  const results = SAMPLE_CODES.map(({ code }) => readTesterCode(code));
  const tests = results
    .filter(({ ok }) => ok)
    .map(({ reading }) => ({ ...reading, ...judge(reading) }));
  const seen = field => [...new Set(tests.map(each => each[field]))].sort();
  expect(seen('batteryVerdict')).toEqual([
    'bad_cell',
    'charge_retest',
    'good',
    'replace',
  ]);
  expect(seen('startingVerdict')).toEqual(['low', 'not_tested', 'ok']);
  expect(seen('chargingVerdict')).toEqual(['high', 'low', 'not_tested', 'ok']);
  expect(seen('nominalV')).toContain(6);
  expect(results.filter(({ ok }) => !ok).map(({ reason }) => reason)).toEqual([
    'bad_checksum',
  ]);
  expect(tests.every(isSample)).toBe(true);
});
