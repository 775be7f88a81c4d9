import { hasValidCheckDigit } from '../../rules/vin.js';
import { suggestFromVin } from '../../rules/vinHints.js';
import { MAKERS } from '../../rules/vin/makers.js';

// A valid VIN from its first eight characters, a space and its tenth.
function vinLike(sketch) {
  return [...'0123456789X']
    .map(digit => `${sketch.replace(' ', digit)}Z900001`)
    .find(hasValidCheckDigit);
}

const suggest = (sketch, thisYear = 2027) =>
  suggestFromVin(vinLike(sketch), thisYear);

test.each([
  ['1FTEW1EP L', 'car', 'Ford', 2020],
  ['1FTEF14N L', 'car', 'Ford', 1990],
  ['JT2BG22K W', 'car', 'Toyota', 1998],
  ['3N6AD33A L', 'car', 'Nissan', 2020],
  ['4T4BF1FK F', 'car', 'Toyota', 2015],
  ['2LNBL8CV B', 'car', 'Lincoln', 2011],
  ['KNMAT2MV H', 'car', 'Nissan', 2017],
  ['1FTFW1EV A', 'car', 'Ford', 2010],
  ['1FTVW1EV N', 'ev', 'Ford', 2022],
  ['1N4AZ0CP F', 'ev', 'Nissan', 2015],
  ['1GYKPCRS L', 'car', 'Cadillac', 2020],
  ['1GYKPMRK P', 'ev', 'Cadillac', 2023],
  ['1XPBD49X L', 'heavy_duty', 'Peterbilt', 2020],
  ['3AKJHHDR W', 'heavy_duty', 'Freightliner', 2028],
  ['15GGD271 F', 'heavy_duty', 'Gillig', 2015],
  ['1BAKGCPA 8', 'heavy_duty', 'Blue Bird', 2008],
  ['3FRXF7FJ C', 'heavy_duty', 'Ford', 2012],
  ['1GB0GRFG K', null, 'Chevrolet', 2019],
  ['1HD1KB41 8', null, 'Harley-Davidson', 2008],
  ['1UYVS253 7', null, 'Utility', 2007],
  ['573TE322 M', 'rv', 'Grand Design', 2021],
  ['5XFLN051 J', 'equipment', 'Wacker Neuson', 2018],
])('%s is a %s, made by %s in %s', (sketch, kind, make, year) => {
  expect(suggest(sketch)).toEqual({ kind, make, year, yearChoices: [] });
});

test.each([
  ['1C3CCCAB F', 'Chrysler'],
  ['1C3CDFBB F', 'Dodge'],
  ['1C4RJFAG J', 'Jeep'],
  ['1C4RDJAG J', 'Dodge'],
  ['1C4GJ253 2', 'Chrysler'],
  ['1C6RR6FG K', 'Ram'],
  ['1C6HJTAG L', 'Jeep'],
  ['2C3CDXAT H', 'Dodge'],
  ['2C3CCAAG H', 'Chrysler'],
  ['2C4RC1BG H', 'Chrysler'],
  ['2C4RDGBG G', 'Dodge'],
  ['3C4NJDBB K', 'Jeep'],
  ['3C4PDCAB K', 'Dodge'],
  ['3C3CFFAR D', 'Fiat'],
  ['JN1EV7AP J', 'Infiniti'],
  ['5XYZU3LB E', 'Hyundai'],
  ['3N63M0YN G', 'Chevrolet'],
  ['1HTKHPVK L', 'Chevrolet'],
  ['KMTG34LA K', 'Genesis'],
  ['KMTPC244 H', 'Komatsu'],
  ['1C6RD7FT C', null],
])('under a shared prefix, the make of %s is %s', (sketch, make) => {
  expect(suggest(sketch).make).toBe(make);
});

test('a small maker is told by the twelfth to fourteenth characters', () => {
  expect(suggestFromVin('1N9MNAC67GC084001', 2027).make).toBe('ElDorado');
  expect(suggestFromVin('1N9MNAC67GC999001', 2027).make).toBeNull();
});

test.each([
  ['VF1RFB00 5', 'Renault'],
  ['WF0AXXGC A', 'Ford'],
  ['WDB21102 1', 'Mercedes-Benz'],
  ['CAT0320D K', 'Caterpillar'],
  ['YS2R4X20 0', 'Scania'],
])('%s has no year, even with a valid check digit', (sketch, make) => {
  expect(suggest(sketch)).toMatchObject({ make, year: null, yearChoices: [] });
});

test('a wrong check digit costs the year only outside North America', () => {
  expect(suggestFromVin('1HGCM82643A004352', 2027).year).toBe(2003);
  expect(suggestFromVin('JHMCM82603A004352', 2027).year).toBeNull();
});

test.each([
  ['a coach', '1M8GDM9A K', [1989, 2019]],
  ['a car for Mexico', '3N1EB31S F', [1985, 2015]],
  ['a European model year', 'WVWZZZAU H', [2016, 2017]],
  ['a motorhome’s chassis', '1F66F5DY J', [2018, 2019]],
])(
  '%s gets two years to choose from, and neither as its year',
  (_, sketch, yearChoices) => {
    expect(suggest(sketch)).toMatchObject({ year: null, yearChoices });
  },
);

test('a code fits a second year once that is next year', () => {
  expect(suggest('1M8GDM9A X', 2027).year).toBe(1999);
  expect(suggest('1M8GDM9A X', 2028).yearChoices).toEqual([1999, 2029]);
});

test('an unknown maker suggests nothing', () => {
  expect(suggest('ZZZZZZZZ 5')).toEqual({
    kind: null,
    make: null,
    year: null,
    yearChoices: [],
  });
});

test('every maker’s pattern is well formed, and listed once', () => {
  const patterns = MAKERS.flatMap(maker => maker.patterns.split(/\s+/));
  const form = /^[A-HJ-NPR-Z\d]{3}([A-HJ-NPR-Z\d.]|\[[A-Z\d-]+\]){0,14}$/;
  expect(patterns.filter(pattern => !form.test(pattern))).toEqual([]);
  expect(
    patterns.filter((pattern, index) => patterns.indexOf(pattern) !== index),
  ).toEqual([]);
});
