// The codes start with 4, which UPC keeps for a shop's own use, so they name no real product.
const product = (batteryCode, batteryType, ratedCca, nominalV = 12) => ({
  batteryCode,
  battery: { batteryType, ratedCca, nominalV },
});
export const GROUP_31 = product('407310319509', 'flooded', 950);
export const GROUP_48 = product('407310487604', 'agm', 760);
export const GROUP_65 = product('407310658509', 'flooded', 850);
export const MARINE = product('407310278004', 'agm', 800);
export const DEEP_CYCLE = product('407310062252', 'flooded', 620, 6);
export const STANDBY = product(null, 'agm', 520);

const vehicle = kind => (name, year, make, model, vin) => ({
  kind,
  name,
  year,
  make,
  model,
  vin,
  hasEngine: true,
});
export const truck = vehicle('heavy_duty');
export const car = vehicle('car');
export const boat = vehicle('marine');
export const camper = vehicle('rv');

// Five visits to a string whose blocks age at slightly different rates, but for the `exceptions` by position.
export const stringHealth = (blocks, exceptions) =>
  Array.from({ length: blocks }, (_, index) => {
    const start = 100 - ((index * 7) % 5);
    const lossEachVisit = 0.8 + ((index * 11) % 7) / 6;
    const usual = [0, 1, 2, 3, 4].map(visit => start - visit * lossEachVisit);
    return exceptions?.[index + 1] ?? usual.join(' ');
  });
