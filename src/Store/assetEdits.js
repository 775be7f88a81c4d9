import { AppError } from '../../rules/appError.js';
import { selectAssetById } from './assets.js';
import { checkedAsset, engineOf } from './writing.js';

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
