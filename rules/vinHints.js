import { MAKERS } from './vinMakers.js';

const YEAR_CODES = 'ABCDEFGHJKLMNPRSTVWXY123456789';
const FIRST_YEAR = 1980;
const CYCLE = YEAR_CODES.length;

function makerOf(vin) {
  const prefix = vin.slice(0, 3);
  return MAKERS.find(({ prefixes }) => prefixes.includes(prefix));
}

// The tenth character repeats every 30 years.
function modelYear(vin, kind, thisYear) {
  const index = YEAR_CODES.indexOf(vin[9]);
  if (index < 0) {
    return null;
  }
  const first = FIRST_YEAR + index;
  const latest = first + Math.floor((thisYear + 1 - first) / CYCLE) * CYCLE;
  // Only North American light vehicles mark the years before 2010, with a digit in the seventh place.
  const markedEarly = kind === 'car' && /^[1-5].{5}\d/.test(vin);
  return markedEarly ? first : latest;
}

// A suggestion for a new asset, made offline, which the user can change.
export function suggestFromVin(vin, thisYear) {
  const maker = makerOf(vin);
  return {
    kind: maker?.kind ?? 'car',
    make: maker?.make ?? null,
    year: modelYear(vin, maker?.kind, thisYear),
  };
}
