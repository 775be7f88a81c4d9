import { listsBy } from '../../../../rules/support/listsBy.js';

export function repeatedVinsOf(assets) {
  const [seen, repeated] = [new Set(), new Set()];
  for (const { vin } of assets) {
    if (vin) {
      (seen.has(vin) ? repeated : seen).add(vin);
    }
  }
  return repeated;
}

// Keeps the order, but moves each asset up beside the first that has its VIN.
export function withSameVinTogether(assets, repeatedVins) {
  if (repeatedVins.size === 0) {
    return assets;
  }
  const twins = listsBy(
    assets.filter(({ vin }) => repeatedVins.has(vin)),
    ({ vin }) => vin,
  );
  return assets.flatMap(asset => {
    const together = twins.get(asset.vin) ?? [asset];
    return together[0] === asset ? together : [];
  });
}
