import { createAction } from '@reduxjs/toolkit';
import { positionOf } from '../../rules/history.js';
import { memberClosed } from './actions.js';
import { saveAssets } from './assetEdits.js';
import { selectAssetById } from './assets.js';
import { selectGroupById } from './groups.js';
import { linesOfAsset } from './records/testReader.js';
import { selectTestsOfAsset } from './tests.js';

export const bulkChangeMade = createAction('bulkChange/made');
export const forgetBulkChange = createAction('bulkChange/forgotten');

// The change that can be undone, as {field, value, edits}, or null. A slice would walk and freeze every edit.
export function bulkChangeReducer(change = null, action) {
  if (forgetBulkChange.match(action) || memberClosed.match(action)) {
    return null;
  }
  return bulkChangeMade.match(action) ? action.payload : change;
}

export const selectBulkChange = state => state.bulkChange;

// It unpacks no test, so it can be asked of a whole fleet.
export const scanCountOf = (state, asset) =>
  linesOfAsset(state.records.index, asset).length;

// Gives one field of many assets one value.
export const changeAssets =
  (ids, field, value) => async (dispatch, getState) => {
    const state = getState();
    const assets = ids.map(id => selectAssetById(state, id)).filter(Boolean);
    const saved = await dispatch(
      saveAssets(assets.map(({ id }) => ({ id, [field]: value }))),
    );
    const edits = assets.map((asset, index) => ({
      id: asset.id,
      before: asset[field] ?? null,
      after: saved[index]?.[field] ?? null,
      scanCount: scanCountOf(state, asset),
    }));
    dispatch(bulkChangeMade({ field, value, edits }));
  };

function mayUndo(state, field, { id, before, after, scanCount }) {
  const asset = selectAssetById(state, id);
  // Two phones' groups of one name become one, which is nobody's edit.
  const given = field === 'groupId' ? selectGroupById(state, after)?.id : after;
  if (asset?.id !== id || (asset[field] ?? null) !== (given ?? null)) {
    return false;
  }
  const wouldHideNewTest =
    field === 'batteryCount' &&
    scanCountOf(state, asset) !== scanCount &&
    selectTestsOfAsset(state, id).some(test => positionOf(test) > before);
  return !wouldHideNewTest;
}

// Leaves alone each asset that was changed again since. Resolves to how many those are.
export const undoBulkChange = () => async (dispatch, getState) => {
  const { field, edits } = selectBulkChange(getState());
  const undone = edits.filter(edit => mayUndo(getState(), field, edit));
  await dispatch(
    saveAssets(undone.map(({ id, before }) => ({ id, [field]: before }))),
  );
  dispatch(forgetBulkChange());
  return edits.length - undone.length;
};
