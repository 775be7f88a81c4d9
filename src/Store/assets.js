import { weakMapMemoize } from '@reduxjs/toolkit';
import { positionOf } from '../../rules/history.js';
import { foldText } from '../../rules/search.js';
import { assetOf, testsOf } from './records/fleetIndex.js';
import { createSortedView } from './records/sortedView.js';
import { isOurs } from './records/workTally.js';

const ownByName = createSortedView({
  pick: ({ asset }) => isOurs(asset) && asset,
  // Puts "Truck 9" before "Truck 10". Intl.Collator would call into Java for each comparison on Android.
  rankOf: ({ name }) =>
    foldText(name).replace(/\d+/g, digits => digits.padStart(12, '0')),
});

export const selectAssets = state => ownByName(state.records.fleet.entries);

export const selectAssetWithVin = (state, vin, exceptId) =>
  vin
    ? selectAssets(state).find(
        asset => asset.vin === vin && asset.id !== exceptId,
      )
    : undefined;

// The number of batteries is not shared, but the tests' positions show it.
const withBatteryCount = weakMapMemoize((asset, tests) => ({
  ...asset,
  batteryCount: tests.reduce(
    (most, test) => Math.max(most, positionOf(test)),
    1,
  ),
}));

export function selectAssetById({ records }, id) {
  const asset = assetOf(records.fleet, id);
  return asset?.sharedBy
    ? withBatteryCount(asset, testsOf(records.fleet, asset))
    : asset;
}
