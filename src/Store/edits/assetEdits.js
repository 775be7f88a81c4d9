import { v4 as newId } from 'uuid';
import { AppError } from '../../../rules/support/appError.js';
import { olderFirst } from '../../../rules/sync/merges.js';
import { isLive, survivingRow } from '../../sync/rows.js';
import { selectAssetById } from '../assets.js';
import { creationOrEdit, deletion, restoration, write } from './writing.js';

// A field that is left out keeps its value, and null clears it. `archivedAt: true` archives it now.
// Nothing is saved unless every asset is valid.
export const saveAssets = list => async (dispatch, getState) => {
  const assets = list.map(fields => ({ ...fields, id: fields.id ?? newId() }));
  await dispatch(
    write(save => ({
      assets: assets.flatMap(fields => creationOrEdit(save, 'assets', fields)),
    })),
  );
  return assets.map(({ id }) => selectAssetById(getState(), id));
};

export const saveAsset = fields => async dispatch =>
  (await dispatch(saveAssets([fields])))[0];

// Its tests keep its id, so a restore brings its history back.
export const deleteAsset = id =>
  write(save => ({ assets: deletion(save, 'assets', id) }));

// Also undoes the merge of a merged asset.
export const restoreAsset = id =>
  write(save => ({ assets: restoration(save, 'assets', id) }));

// The older of the two remains, whichever way round they are given. Resolves to that one.
export const mergeAssets = (fromId, intoId) => async (dispatch, getState) => {
  let keptId;
  await dispatch(
    write(({ now, rowOf }) => {
      const pair = [fromId, intoId].map(id =>
        survivingRow(rowOf, 'assets', id),
      );
      if (!pair.every(isLive)) {
        throw new AppError('asset_deleted');
      }
      if (pair.some(({ sharedBy }) => sharedBy)) {
        throw new AppError('record_of_another_organization');
      }
      const [older, newer] = pair.sort(olderFirst);
      keptId = older.id;
      const merge = { id: newer.id, deletedAt: now, mergedInto: older.id };
      return { assets: older.id === newer.id ? [] : [merge] };
    }),
  );
  return selectAssetById(getState(), keptId);
};
