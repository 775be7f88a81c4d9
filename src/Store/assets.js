import { weakMapMemoize } from '@reduxjs/toolkit';
import { positionOf } from '../../rules/standing/history.js';
import { memoizeIn } from '../../rules/support/memoize.js';
import { isArchived } from '../../rules/standing.js';
import { isLive } from '../sync/rows.js';
import { savedAtOf } from '../sync/cache/testLines.js';
import { createListSelector } from './listSelector.js';
import {
  lastRowOf,
  otherRows,
  oursIn,
  ownRows,
  partsOf,
  survivorOf,
} from './records/assetIndex.js';
import { merged, namedIn, sortedByName } from './records/byName.js';
import { summaryOf } from './records/summaries.js';
import { gather } from './records/table.js';
import {
  linesOfAsset,
  rememberedTestsOf,
  testOf,
} from './records/testReader.js';
import { matchingAssetIds } from './records/testSearch.js';

const selectTable = state => state.records.index.assets;

const namedInGroup = weakMapMemoize((assets, groupId) =>
  merged(assets.map(bucket => namedIn(bucket, groupId))).map(({ row }) => row),
);

// Our own assets by name, archived ones too: all of them, or one group's.
export const selectAssets = (state, groupId) =>
  namedInGroup(selectTable(state), groupId ?? null);

function isArchivedIn(records, asset) {
  const testsSince = () =>
    linesOfAsset(records.index, asset)
      .filter(line => savedAtOf(line) > asset.archivedAt)
      .flatMap(line => testOf(records.index, line) ?? []);
  const summary = asset.archivedAt ? summaryOf(records, asset) : {};
  return summary ? Boolean(summary.archived) : isArchived(asset, testsSince());
}

const everArchivedIn = memoizeIn(new WeakMap(), bucket =>
  oursIn(bucket).filter(asset => asset.archivedAt),
);

const selectArchived = createListSelector([state => state.records], records =>
  gather(records.index.assets, everArchivedIn).filter(asset =>
    isArchivedIn(records, asset),
  ),
);

// By name. `archived` chooses the archived assets instead of the others.
export const selectAssetList = createListSelector(
  [
    (state, { groupId }) => selectAssets(state, groupId),
    state => selectArchived(state),
    // Only a search looks at tests.
    (state, { query }) => (query?.trim() ? state.records.index : null),
    (state, { query }) => query?.trim() ?? '',
    (state, { kind }) => kind ?? null,
    (state, { archived }) => Boolean(archived),
  ],
  (assets, archivedAssets, index, query, kind, archived) => {
    const matching = query ? matchingAssetIds(index, query) : null;
    const putAway = new Set(archivedAssets);
    return assets.filter(
      asset =>
        (!matching || matching.has(asset.id)) &&
        (!kind || asset.kind === kind) &&
        putAway.has(asset) === archived,
    );
  },
);

// The archived ones too, after the others. It makes a new list at each call.
export const assetsMatching = (state, query, groupId) => [
  ...selectAssetList(state, { query, groupId }),
  ...selectAssetList(state, { query, groupId, archived: true }),
];

export const selectAssetWithVin = (state, vin, exceptId) =>
  vin
    ? ownRows(selectTable(state)).find(
        asset => asset.vin === vin && asset.id !== exceptId,
      )
    : undefined;

// A cache that 1.0.0 filled lacks a shared asset's number of batteries, but its tests' positions show it.
const withBatteryCount = weakMapMemoize((asset, tests) => ({
  ...asset,
  batteryCount: tests.reduce(
    (most, test) => Math.max(most, positionOf(test)),
    1,
  ),
}));

// Ours or a connection's. An asset that was merged into another is found as that one.
export function selectAssetById({ records: { index } }, id) {
  const asset = survivorOf(index.assets, id);
  return asset?.sharedBy && !asset.batteryCount
    ? withBatteryCount(asset, rememberedTestsOf(index, asset))
    : asset;
}

export function selectIsAssetDeleted(state, id) {
  const row = lastRowOf(selectTable(state), id);
  return Boolean(row?.deletedAt) && !row.sharedBy;
}

// The last asset made on this phone since the app opened.
export const selectJustAddedAssetId = state => state.records.justAddedAssetId;

// Every connection's assets, by name.
export const selectSharedAssets = createListSelector([selectTable], assets =>
  sortedByName(otherRows(assets).filter(isLive)),
);

export function selectSharedAssetWithVin(state, vin) {
  const asset = selectSharedAssets(state).find(each => vin && each.vin === vin);
  return selectAssetById(state, asset?.id);
}

// The connections' assets that are this one of ours, by its VIN or by a link.
export const selectJoinedAssets = createListSelector(
  [selectTable, (state, assetId) => selectAssetById(state, assetId)?.id],
  (assets, id) => (id ? partsOf(assets, id).filter(isLive) : []),
);
