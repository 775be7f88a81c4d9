import fc from 'fast-check';
import { readBatteryCode } from '../../rules/batteryCode.js';
import { readVin } from '../../rules/vin.js';
import { CODE_CASES } from './codeCases.js';

const outcomeOf = ({ ok, ...rest }) => (ok ? rest : null);
const fullWidth = text =>
  text.replace(/./g, char => String.fromCharCode(char.charCodeAt(0) + 0xfee0));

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

describe.each(['1FTEW1EP9LF900202', 'WVWZZZAUZHP900606'])('%s', vin => {
  test.each([
    ['after a 17-digit part number', `11111111111111111,${vin}`, 'qr'],
    ['by its label', `PART=ABCDEFGH123456789;VIN=${vin}`, 'qr'],
    ['joined to its label', `VIN${vin}`, 'code-128'],
    [
      'by its marker',
      `[)>\x1e06\x1dP1234567890123456\x1dI${vin}\x1e\x04`,
      'data-matrix',
    ],
    ['on a registration card', `@\n\x1e\rAAMVA\nVAD${vin}\nVAKFORD`, 'pdf-417'],
    ['between control characters', `\x02]C1${vin}\x03`, 'code-128'],
  ])('is found %s', (_where, text, symbology) => {
    expect(readVin(text, symbology).vin).toBe(vin);
  });

  test.each([
    ['its label', `VIN: ${vin}`],
    ['asterisks', `*${vin}*`],
    ['quotation marks', `“${vin}”`],
    ['invisible marks', `\u2066${vin}\u2069`],
    ['a full-width keyboard', fullWidth(vin)],
  ])('may be typed or pasted with %s', (_what, text) => {
    expect(readVin(text).vin).toBe(vin);
  });
});

test('of two 17-character fields on a label, the one with a valid check digit is the VIN', () => {
  expect(readVin('ABCDEFGH123456789,1FTEW1EP9LF900202', 'qr').vin).toBe(
    '1FTEW1EP9LF900202',
  );
});

test('scanned groups are joined only when the check digit agrees', () => {
  expect(readVin('1FTEW1EP9 LF900202', 'code-39').ok).toBe(true);
  expect(readVin('Rear axle left hand 4', 'qr').ok).toBe(false);
});

// With a zero on its end, this one passes the check as an EAN-13.
test.each([
  ['614141900077.0'],
  ['614141900077,00'],
  ["'614141900077"],
  ['UPC-A: 6 14141 90007 7'],
  [fullWidth('614141900077')],
  ['(10) A7 (01) 00614141900077'],
  ['\x1d0100614141900077\r\n'],
  ['10A7\x1d0100614141900077'],
  ['https://id.example.com/01/00614141900077/10/A7'],
])('%j is the UPC-A 614141900077', text => {
  expect(readBatteryCode(text).code).toBe('614141900077');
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
