export const nameKey = ({ name }) => name.toLowerCase();

// A row is known by its exported id, by its VIN, or by its name where it or the asset has no VIN.
export function sortByKnown(rows, assets) {
  const ids = new Set(assets.map(({ id }) => id));
  const vins = new Set(assets.map(({ vin }) => vin));
  const names = new Set(assets.map(nameKey));
  const namesLackingVin = new Set(
    assets.filter(({ vin }) => !vin).map(nameKey),
  );
  const added = [];
  const known = [];
  for (const row of rows) {
    const { vin } = row.fields;
    const name = nameKey(row.fields);
    // An asset with no VIN can stand for only one of the vehicles that share its name.
    const isKnown =
      ids.has(row.assetId) ||
      (vin ? vins.has(vin) || namesLackingVin.delete(name) : names.has(name));
    (isKnown ? known : added).push(row);
  }
  return { added, known };
}
