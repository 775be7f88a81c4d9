import { listsBy } from '../../../rules/support/listsBy.js';
import { joinsOf } from '../../../rules/standing/joins.js';
import { memoizeIn } from '../../../rules/support/memoize.js';
import { isLive } from '../../sync/rows.js';
import { assetKeyFor } from '../../sync/cache/testLines.js';
import { gather, lookUp, NONE, withChanges } from './table.js';

// Groups and assets are tables of rows by id, tombstones included.

// Two phones can merge a pair in opposite directions before either hears of the other.
const LONGEST_CHAIN = 50;

// The row with this id, or the one that it was merged into.
export function lastRowOf(table, id) {
  let row = id ? lookUp(table, id) : undefined;
  for (let step = 0; row?.mergedInto && step < LONGEST_CHAIN; step += 1) {
    row = lookUp(table, row.mergedInto);
  }
  return row;
}

export function survivorOf(table, id) {
  const row = lastRowOf(table, id);
  return isLive(row) ? row : undefined;
}

export const isOurs = row => isLive(row) && !row.sharedBy;

const rowsWhere = passes =>
  memoizeIn(new WeakMap(), bucket => [...bucket.values()].filter(passes));

export const oursIn = rowsWhere(isOurs);
const othersIn = rowsWhere(row => !isOurs(row));

export const ownRows = memoizeIn(new WeakMap(), table => gather(table, oursIn));
export const otherRows = table => gather(table, othersIn);

const byGroupIn = memoizeIn(new WeakMap(), bucket =>
  listsBy(oursIn(bucket), asset => asset.groupId),
);

// Null stands for all groups.
export const ofGroupIn = (bucket, groupId) =>
  groupId ? (byGroupIn(bucket).get(groupId) ?? NONE) : oursIn(bucket);

export const assetsInGroup = (assets, groupId) =>
  gather(assets, bucket => ofGroupIn(bucket, groupId));

const linksOf = memoizeIn(new WeakMap(), assets => {
  const others = otherRows(assets);
  const shared = others.filter(isLive);
  const joins = joinsOf(shared.length > 0 ? ownRows(assets) : NONE, shared);
  const parts = listsBy(
    [...shared, ...others.filter(row => row.mergedInto)],
    ({ id, sharedBy }) =>
      sharedBy ? joins.get(id) : survivorOf(assets, id)?.id,
  );
  return { joins, parts };
});

// The rows whose tests count as this asset's: those merged into it, and connections' assets joined to it.
export const partsOf = (assets, id) => linksOf(assets).parts.get(id) ?? NONE;

export const assetKeysOf = (assets, asset) =>
  [asset, ...partsOf(assets, asset.id)].map(assetKeyFor);

// The asset under which a test shows, given the id that it names and the connection that shares it.
export function homeOf(assets, id, sharedBy) {
  const asset = survivorOf(assets, id);
  if (!asset || asset.sharedBy !== sharedBy) {
    return undefined;
  }
  const ourId = sharedBy && linksOf(assets).joins.get(asset.id);
  return ourId ? lookUp(assets, ourId) : asset;
}

export function homeOfKey(assets, key) {
  const tab = key.indexOf('\t');
  return homeOf(assets, key.slice(tab + 1), key.slice(0, tab) || undefined);
}

// `groupId` becomes the group that the asset shows in: none while its own is deleted, or the one that it was merged into.
function placeInGroup(groups, asset) {
  const filedIn = asset.filedIn ?? asset.movedFrom ?? asset.groupId;
  const groupId = survivorOf(groups, filedIn)?.id;
  return !filedIn || groupId === asset.groupId
    ? asset
    : { ...asset, groupId, filedIn };
}

// A pull may repeat a row. Leaving it be keeps all that was worked out from it.
function withRows(table, rows) {
  const changes = new Map();
  rows.forEach(row => {
    const known = lookUp(table, row.id);
    if (!known || JSON.stringify(known) !== JSON.stringify(row)) {
      changes.set(row.id, row);
    }
  });
  return { table: withChanges(table, changes), ids: [...changes.keys()] };
}

// Gives the new tables, and the ids of the assets whose own fields changed.
export function indexAssets(index, rows) {
  const { table: groups } = withRows(index.groups, rows.groups);
  const place = asset => placeInGroup(groups, asset);
  const regrouped = (groups === index.groups ? NONE : ownRows(index.assets))
    .filter(asset => place(asset) !== asset)
    .map(place);
  const { table: assets, ids: changedIds } = withRows(
    withRows(index.assets, regrouped).table,
    rows.assets.map(place),
  );
  return { groups, assets, changedIds };
}
