import { hasValidCheckDigit } from '../vin.js';
import { eraOf, marksEraAtAnyWeight } from './eras.js';
import { yearCodeOf } from './yearCodes.js';

const YEAR_CODES = 'BCDEFGHJKLMNPRSTVWXY123456789A';
const FIRST_YEAR = 1981;
const NORTH_AMERICA = /^[1-57]/;
const US_OR_CANADA = /^[12457]/;

const IS_IN_ERA = {
  before2010: year => year < 2010,
  since2000: year => year >= 2000,
  since2010: year => year >= 2010,
};

// The tenth character repeats every 30 years, and next year's models are already on sale.
function yearsWithCode(code, thisYear) {
  if (!YEAR_CODES.includes(code)) {
    return [];
  }
  const years = [];
  const first = FIRST_YEAR + YEAR_CODES.indexOf(code);
  for (let year = first; year <= thisYear + 1; year += YEAR_CODES.length) {
    years.push(year);
  }
  return years;
}

// Elsewhere, a valid check digit shows that a maker keeps to the rule. Machines' numbers only look like VINs.
function keepsNorthAmericanRule(vin, maker) {
  const isKnownVehicle = Boolean(maker) && maker.kind !== 'equipment';
  return NORTH_AMERICA.test(vin)
    ? isKnownVehicle || hasValidCheckDigit(vin)
    : isKnownVehicle && hasValidCheckDigit(vin);
}

// Light vehicles for the US and Canada have a digit in seventh place until 2009, and a letter since.
// Those for other markets, such as Mexico, may have a digit in any year.
function eraBySeventhPlace(vin, maker) {
  const isLight = maker?.kind === 'car' || maker?.kind === 'ev';
  if (!isLight && !marksEraAtAnyWeight(vin)) {
    return null;
  }
  if (/\D/.test(vin[6])) {
    return 'since2010';
  }
  return US_OR_CANADA.test(vin) ? 'before2010' : null;
}

function modelYears(vin, era, thisYear) {
  const years = yearsWithCode(vin[9], thisYear);
  return era && years.length > 1 ? years.filter(IS_IN_ERA[era]) : years;
}

const withNeighbour = (years, step) =>
  years.length === 1 ? [years[0], years[0] + step].sort() : years;

// The years that a vehicle's papers may give, earliest first. `maker` is its entry in the tables, if it has one.
export function plausibleYears(vin, maker, thisYear) {
  const yearCode = yearCodeOf(vin);
  if (yearCode === 'ahead') {
    return withNeighbour(modelYears(vin, eraOf(vin), thisYear), -1);
  }
  if (yearCode === 'none' || !keepsNorthAmericanRule(vin, maker)) {
    return [];
  }
  const era = eraOf(vin) ?? eraBySeventhPlace(vin, maker);
  const years = modelYears(vin, era, thisYear);
  return yearCode === 'behind' ? withNeighbour(years, 1) : years;
}
