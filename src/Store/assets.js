import { weakMapMemoize } from '@reduxjs/toolkit';
import { AppError } from '../../rules/appError.js';
import { positionOf } from '../../rules/history.js';
import { foldText } from '../../rules/search.js';
import { assetOf, testsOf } from './records/fleetIndex.js';
import { createSortedView } from './records/sortedView.js';
import { isOurs } from './records/workTally.js';
import { checkedAsset, engineOf } from './writing.js';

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

function ownAsset(state, id) {
  const asset = selectAssetById(state, id);
  if (asset?.sharedBy) {
    throw new AppError('record_of_another_organization');
  }
  return asset;
}

// Fields that are left out keep their values. Nothing is saved unless every asset is valid.
export const saveAssets = list => async (dispatch, getState, services) => {
  const { assets } = await engineOf(services).save(now => ({
    assets: list.map(fields =>
      checkedAsset({ ...ownAsset(getState(), fields.id), ...fields }, now),
    ),
  }));
  return assets.map(({ id }) => selectAssetById(getState(), id));
};

export const saveAsset = fields => async dispatch =>
  (await dispatch(saveAssets([fields])))[0];

// Its tests keep the id, which now finds no asset.
export const deleteAsset = id => async (dispatch, getState, services) => {
  await engineOf(services).save(now => ({
    assets: ownAsset(getState(), id) ? [{ id, deletedAt: now }] : [],
  }));
};
