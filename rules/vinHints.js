import { makerOf } from './vin/makers.js';
import { plausibleYears } from './vin/years.js';

// What a VIN tells of a new asset, offline. The kind, make and year are each null unless it is sure of them.
// Where two years are plausible, `yearChoices` has both, the earlier first.
export function suggestFromVin(vin, thisYear) {
  const maker = makerOf(vin);
  const years = plausibleYears(vin, maker, thisYear);
  return {
    kind: maker?.kind ?? null,
    make: maker?.make ?? null,
    year: years.length === 1 ? years[0] : null,
    yearChoices: years.length > 1 ? years : [],
  };
}
