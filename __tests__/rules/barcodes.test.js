import fc from 'fast-check';
import { readBatteryCode } from '../../rules/batteryCode.js';
import { readVin } from '../../rules/vin.js';
import { suggestFromVin } from '../../rules/vinHints.js';
import { CODE_CASES } from './codeCases.js';

const outcomeOf = ({ ok, ...rest }) => (ok ? rest : null);

test.each(CODE_CASES.vins)(
  'VIN $text ($symbology)',
  ({ text, symbology, expected }) => {
    expect(outcomeOf(readVin(text, symbology))).toEqual(expected);
  },
);

test.each(CODE_CASES.batteryCodes)(
  'battery code $text ($symbology)',
  ({ text, symbology, expected }) => {
    expect(outcomeOf(readBatteryCode(text, symbology))).toEqual(expected);
  },
);

test.each([
  ['1FTEW1EP9LF9OO202', 'vin_look_alike'],
  ['1FTEW1EP9LF90020', 'vin_length'],
  ['1FTEW1EP9LF90020#', 'vin_characters'],
])('typed VIN %s is refused as %s', (text, reason) => {
  expect(readVin(text).reason).toBe(reason);
});

test('an eighteenth Code 39 character is dropped only when it is the check character', () => {
  expect(readVin('1FTEW1EP9LF900202H', 'code-39').ok).toBe(true);
  expect(readVin('1FTEW1EP9LF900202J', 'code-39').ok).toBe(false);
});

test('of two 17-character fields on a label, the one with a valid check digit is the VIN', () => {
  expect(readVin('12345678901234567,1FTEW1EP9LF900202', 'qr').vin).toBe(
    '1FTEW1EP9LF900202',
  );
});

test.each([
  ['01234505', '012000003455'],
  ['01234531', '012300000451'],
  ['01234543', '012340000053'],
  ['01234565', '012345000065'],
])('UPC-E %s expands to %s', (text, code) => {
  expect(readBatteryCode(text, 'upc-e')).toEqual({ ok: true, code });
});

test('any text gives a result, and an accepted value reads back as itself', () => {
  const text = fc.oneof(
    fc.string({ unit: 'binary' }),
    fc.stringMatching(/^0{0,3}\d{11,13}$/),
    fc.stringMatching(/^[A-HJ-N\d]{17}$/),
  );
  fc.assert(
    fc.property(
      text,
      fc.constantFrom(undefined, 'code-39', 'qr', 'upc-e'),
      (given, symbology) => {
        const { vin } = readVin(given, symbology);
        const { code } = readBatteryCode(given, symbology);
        expect(readVin(vin).vin).toBe(vin);
        expect(readBatteryCode(code).code).toBe(code);
      },
    ),
    { seed: 17, numRuns: 1000 },
  );
});

test.each([
  ['1FTEW1EP9LF900202', { kind: 'car', make: 'Ford', year: 2020 }],
  ['1FTEF14N5LN900202', { kind: 'car', make: 'Ford', year: 1990 }],
  ['1XPBD49X3LD900505', { kind: 'heavy_duty', make: 'Peterbilt', year: 2020 }],
  [
    '3AKJHHDR0WS900404',
    { kind: 'heavy_duty', make: 'Freightliner', year: 2028 },
  ],
  [
    '3AKJHHDR0XS900404',
    { kind: 'heavy_duty', make: 'Freightliner', year: 1999 },
  ],
  ['YS2R4X20005900401', { kind: 'heavy_duty', make: 'Scania', year: null }],
  ['ZZZZZZZZZ5Z900001', { kind: 'car', make: null, year: 2005 }],
])('in 2027, %s suggests %j', (vin, expected) => {
  expect(suggestFromVin(vin, 2027)).toEqual(expected);
});
