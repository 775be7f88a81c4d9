import { createAction } from '@reduxjs/toolkit';
import { findingsHiddenBy } from '../../../rules/review/fewerBatteries.js';
import { positionOf } from '../../../rules/standing/history.js';
import { memberClosed } from '../actions.js';
import { selectAssetById } from '../assets.js';
import { selectGroupById } from '../groups.js';
import { inTableOrder } from '../records/table.js';
import { linesOfAsset } from '../records/testReader.js';
import { selectTestsOfAsset } from '../tests.js';
import { mapAssets } from '../wholeFleet.js';
import { edit, writeInBatches } from './writing.js';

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

// The findings that fewer batteries would hide: their `count`, and the `first` few as findingsHiddenBy gives them.
export async function hiddenFindings(state, { assets, batteryCount, most }) {
  const hidden = { count: 0, first: [] };
  function note({ asset, tests }) {
    const isAffected = tests.some(test => positionOf(test) > batteryCount);
    const found = isAffected
      ? findingsHiddenBy(batteryCount, asset, tests)
      : [];
    hidden.count += found.length;
    hidden.first = [...hidden.first, ...found].slice(0, most);
  }
  await mapAssets(state, note, {
    assets: assets.filter(asset => batteryCount < asset.batteryCount),
  });
  return hidden;
}

const editing = (assets, field, valueOf) => save => ({
  assets: assets.flatMap(asset =>
    edit(save, 'assets', { id: asset.id, [field]: valueOf(asset) }),
  ),
});

// Gives one field of many assets one value. If that fails part-way, Undo covers what was saved.
export const changeAssets =
  (ids, field, value) => async (dispatch, getState) => {
    const assetOf = ({ id }) => selectAssetById(getState(), id);
    const edits = [];
    async function changeBatch(batch, write) {
      const state = getState();
      const assets = batch.map(assetOf).filter(Boolean);
      await write(editing(assets, field, () => value));
      edits.push(
        ...assets.map(asset => ({
          id: asset.id,
          before: asset[field] ?? null,
          after: assetOf(asset)?.[field] ?? null,
          scanCount: scanCountOf(state, asset),
        })),
      );
    }

    try {
      await dispatch(
        writeInBatches(inTableOrder(ids.map(id => ({ id }))), changeBatch),
      );
    } finally {
      if (edits.length > 0) {
        dispatch(bulkChangeMade({ field, value, edits }));
      }
    }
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
  let spared = 0;
  await dispatch(
    writeInBatches(edits, (batch, write) => {
      const undone = batch.filter(each => mayUndo(getState(), field, each));
      spared += batch.length - undone.length;
      return write(editing(undone, field, ({ before }) => before));
    }),
  );
  dispatch(forgetBulkChange());
  return spared;
};
