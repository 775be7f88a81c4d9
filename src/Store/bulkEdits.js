import { positionOf } from '../../rules/history.js';
import { saveAssets } from './assetEdits.js';
import { selectAssetById } from './assets.js';
import { selectGroupById } from './groups.js';
import { selectTestsOfAsset } from './tests.js';

const countTestsPast = (state, { id, batteryCount }) =>
  selectTestsOfAsset(state, id).filter(test => positionOf(test) > batteryCount)
    .length;

// What must still be so for a change of this field to be undone.
function markOf(state, field, before) {
  const value = selectAssetById(state, before.id)?.[field] ?? null;
  // Undoing would hide a test made since on one of the added batteries.
  return field === 'batteryCount'
    ? `${value} ${countTestsPast(state, before)}`
    : value;
}

// Gives one field of many assets one value. The result is for undoChange.
export const changeAssets =
  (ids, field, value) => async (dispatch, getState) => {
    const assets = ids
      .map(id => selectAssetById(getState(), id))
      .filter(Boolean);
    await dispatch(
      saveAssets(assets.map(({ id }) => ({ id, [field]: value }))),
    );
    const marks = assets.map(before => markOf(getState(), field, before));
    return { field, assets, marks };
  };

// Leaves alone each asset whose field was changed again since. Gives how many those are.
export const undoChange =
  ({ field, assets, marks }) =>
  async (dispatch, getState) => {
    const state = getState();
    // Two phones' groups of one name become one, which is nobody's edit.
    const current = mark =>
      field === 'groupId' ? selectGroupById(state, mark)?.id : mark;
    const untouched = assets.filter(
      (before, index) =>
        selectAssetById(state, before.id)?.id === before.id &&
        current(markOf(state, field, before)) === current(marks[index]),
    );
    await dispatch(
      saveAssets(
        untouched.map(before => ({
          id: before.id,
          [field]: before[field] ?? null,
        })),
      ),
    );
    return assets.length - untouched.length;
  };
