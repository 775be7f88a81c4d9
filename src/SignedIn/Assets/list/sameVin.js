// Keeps the order, but moves each asset up beside the first that has its VIN.
export function withSameVinTogether(assets) {
  const groups = new Map();
  const repeatedVins = new Set();
  for (const asset of assets) {
    const key = asset.vin ?? asset.id;
    if (groups.has(key)) {
      groups.get(key).push(asset);
      repeatedVins.add(key);
    } else {
      groups.set(key, [asset]);
    }
  }
  return { ordered: [...groups.values()].flat(), repeatedVins };
}
