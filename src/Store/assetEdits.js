import { v4 as newId } from 'uuid';
import { AppError } from '../../rules/appError.js';
import { olderFirst } from '../../rules/sync/merges.js';
import { stampOf, toStamp } from '../../rules/sync/stamps.js';
import { countAfterUndo } from '../../rules/sync/testedBatteries.js';
import { isLive, survivingRow } from '../sync/rows.js';
import { selectAssetById } from './assets.js';
import { selectTestsOfAsset } from './tests.js';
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

// Stamped just above the number that it replaces, so that any entry made since wins.
const keepTestedBatteries = before =>
  write(({ now }, state) => {
    const after = selectAssetById(state, before.id);
    if (after?.id !== before.id) {
      return {};
    }
    const own = selectTestsOfAsset(state, after.id).filter(
      test => !test.sharedBy,
    );
    const batteryCount = countAfterUndo({ before, after }, own);
    const entered = stampOf(after, { stamp: 'batteryCount' });
    const stamps = {
      first: now,
      batteryCount: toStamp(Date.parse(entered) + 1),
    };
    return batteryCount > after.batteryCount
      ? { assets: [{ id: after.id, batteryCount, stamps }] }
      : {};
  });

// Also undoes the merge of a merged asset. One that was still waiting never reaches the server.
export const restoreAsset = id => async (dispatch, getState) => {
  const survivor = selectAssetById(getState(), id);
  await dispatch(write(save => ({ assets: restoration(save, 'assets', id) })));
  if (survivor) {
    await dispatch(keepTestedBatteries(survivor));
  }
};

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
