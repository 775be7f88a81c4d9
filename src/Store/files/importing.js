import { v4 as newId } from 'uuid';
import { giveWay, mapInSlices } from '../../../rules/support/slices.js';
import { MOST_BYTES } from '../../spreadsheet/limits.js';
import { selectAssetById, selectAssets } from '../assets.js';
import { chooseGroup, selectChosenGroupId, selectGroups } from '../groups.js';
import { noteImported } from './importUndo.js';
import { selectMemberValue, setMemberValue } from '../preferences.js';
import { inTableOrder } from '../records/table.js';
import { selectClosedGroupIds } from '../connections/sharing.js';
import { creation, edit, writeInBatches } from '../edits/writing.js';

const REMEMBERED_LAYOUTS = 12;

export const pickImportFile =
  () =>
  (dispatch, getState, { device }) =>
    device.files.pickSpreadsheet({ maxBytes: MOST_BYTES });

// By each name in lower case.
export const groupIdsByName = groups =>
  new Map(groups.map(({ id, name }) => [name.toLowerCase(), id]));

// The fleet as planRows takes it.
export function fleetToImportInto(state) {
  const groups = selectGroups(state);
  const ids = groupIdsByName(groups);
  const closedIds = new Set(selectClosedGroupIds(state));
  return {
    assets: selectAssets(state),
    groups,
    isClosedGroup: name => closedIds.has(ids.get(name.toLowerCase())),
  };
}

const layoutOf = headings => headings.join('\n').trimEnd().toLowerCase();
const selectLayouts = state => selectMemberValue(state, 'importChoices') ?? [];

// The {picks, answers} of the last import with these headings.
export const selectRememberedChoices = (state, headings) =>
  selectLayouts(state).find(
    ({ layout }) => layout && layout === layoutOf(headings),
  );

export const rememberChoices =
  (headings, { picks, answers }) =>
  (dispatch, getState) => {
    const layout = layoutOf(headings);
    const others = selectLayouts(getState()).filter(
      each => each.layout !== layout,
    );
    const layouts = [{ layout, picks, answers }, ...others];
    return dispatch(
      setMemberValue('importChoices', layouts.slice(0, REMEMBERED_LAYOUTS)),
    );
  };

// Gives the changes for a batch of rows, each {id, fields, isNew}. A group is made when it is first named.
function changesOf(rows, save, state) {
  const groups = [];
  const groupIds = groupIdsByName(selectGroups(state));
  function withGroupId({ group: name, ...fields }) {
    const key = name?.toLowerCase();
    if (name && !groupIds.has(key)) {
      groupIds.set(key, newId());
      groups.push(...creation(save, 'groups', { id: groupIds.get(key), name }));
    }
    return { ...fields, groupId: groupIds.get(key) };
  }
  const assets = rows.flatMap(({ id, fields, isNew }) =>
    (isNew ? creation : edit)(save, 'assets', withGroupId({ ...fields, id })),
  );
  return { groups, assets };
}

const editOf = ({ asset, changes }) => ({
  id: asset.id,
  fields: Object.fromEntries(changes.map(({ field, after }) => [field, after])),
});

// Edits go first, since one may give up a VIN that a new asset takes.
async function rowsOf({ added, changed }) {
  const edits = inTableOrder(await mapInSlices(changed, editOf));
  const ids = inTableOrder(await mapInSlices(added, () => ({ id: newId() })));
  return edits.concat(
    added.map(({ fields }, at) => ({ id: ids[at].id, isNew: true, fields })),
  );
}

// The lists go back to all groups if the chosen one would hide any of these.
const revealAssets = assets => (dispatch, getState) => {
  const chosenId = selectChosenGroupId(getState());
  const isHidden = ({ id }) =>
    selectAssetById(getState(), id).groupId !== chosenId;
  return chosenId && assets.some(isHidden) && dispatch(chooseGroup(null));
};

// Saves a plan. One that fails part-way is planned again and saved under the same `id`, so one Undo covers both.
export const applyImport =
  (plan, { id, fileName, onProgress }) =>
  async (dispatch, getState) => {
    async function saveBatch(batch, write, progress) {
      onProgress?.(progress);
      let before;
      let saved;
      await write((save, state) => {
        // A teammate may have deleted one since the preview.
        const rows = batch.filter(
          row => row.isNew || selectAssetById(state, row.id),
        );
        before = state;
        saved = changesOf(rows, save, state);
        return saved;
      });
      await dispatch(
        noteImported({ id, fileName }, saved, { before, after: getState() }),
      );
      await dispatch(revealAssets(saved.assets));
    }

    onProgress?.(0);
    await giveWay();
    await dispatch(writeInBatches(await rowsOf(plan), saveBatch));
  };
