import { listsBy } from '../support/listsBy.js';

// A connection's asset may be the same thing as one of ours. Its tests then count as that one's.

// The ids of the `shared` assets that join, each with the id of ours. A link outranks a VIN.
export function joinsOf(ours, shared) {
  const joins = new Map();
  const withVin = listsBy(shared, ({ vin }) => vin);
  for (const asset of ours) {
    const sameVin = asset.vin ? withVin.get(asset.vin) : undefined;
    sameVin?.forEach(({ id }) => joins.set(id, joins.get(id) ?? asset.id));
    asset.linkedAssetIds?.forEach(id => joins.set(id, asset.id));
  }
  for (const { id, formerIds } of shared) {
    formerIds?.forEach(former =>
      joins.set(id, joins.get(id) ?? joins.get(former)),
    );
  }
  return joins;
}

// A link outlasts the other side's merge: the asset that remains names, in `formerIds`, the linked
// ones that it took in. `mergedLinks` are those, as {id, mergedInto}.
export function withFormerIds(shared, mergedLinks) {
  const takenIn = listsBy(mergedLinks, link => link.mergedInto);
  return shared.map(asset =>
    takenIn.has(asset.id) && !asset.deletedAt
      ? { ...asset, formerIds: takenIn.get(asset.id).map(({ id }) => id) }
      : asset,
  );
}

// While this holds, their tests are `addsOnly`.
export const countsDiffer = (theirs, ours) =>
  theirs.batteryCount !== ours.batteryCount;
