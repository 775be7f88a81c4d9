import { groupIdsOf } from '../../../rules/accounts/shares.js';
import { FIELDS } from '../../../rules/records/kinds.js';
import { giveWay } from '../../../rules/support/slices.js';
import { memberKeys } from '../../sync/storage/keys.js';
import { eraseKeysUnder } from '../../sync/storage/leftBehind.js';
import {
  isListOf,
  isObject,
  isText,
  readSoundFields,
} from '../../sync/storage/soundFields.js';
import { selectAssetById, selectAssets } from '../assets.js';
import { scanCountOf } from '../edits/bulkEdits.js';
import { selectOpenConnections } from '../connections/connections.js';
import { selectGroupById } from '../groups.js';
import { selectMemberValue, setMemberValue } from '../preferences.js';
import { selectClosedGroupIds } from '../connections/sharing.js';
import { deletion, edit, write } from '../edits/writing.js';

const STORED_BATCH = { assets: isListOf(isObject), groupIds: isListOf(isText) };

const prefixOf = ({ session }) =>
  memberKeys(session.account.id, session.member.id).importPrefix;

// The import that can be undone, as {id, fileName, added, changed}, or null.
export const selectLastImport = state =>
  selectMemberValue(state, 'lastImport') ?? null;

// Differs once the asset has been edited or tested. Its group is compared apart, since groups merge by themselves.
const snapshotOf = (state, asset) =>
  [
    ...FIELDS.assets.map(({ name }) => (name === 'groupId' ? '' : asset[name])),
    scanCountOf(state, asset),
  ].join('|');

export const forgetImport =
  () =>
  async (dispatch, getState, { disk }) => {
    const prefix = prefixOf(getState());
    await dispatch(setMemberValue('lastImport', null));
    await eraseKeysUnder(disk, prefix);
  };

function undoOf({ id, ...change }, { before, after }) {
  const [old, asset] = [before, after].map(state => selectAssetById(state, id));
  const oldValues = Object.keys(change).map(name => [
    name,
    old?.[name] ?? null,
  ]);
  return {
    id,
    groupId: asset.groupId,
    snapshot: snapshotOf(after, asset),
    was: old && Object.fromEntries(oldValues),
  };
}

// Stores how to undo one batch of an import, from its changes and the states on either side of them.
export const noteImported =
  ({ id, fileName }, changes, states) =>
  async (dispatch, getState, { disk }) => {
    const earlier = selectLastImport(getState());
    if (earlier && earlier.id !== id) {
      await dispatch(forgetImport());
    }
    const { added = 0, changed = 0 } = selectLastImport(getState()) ?? {};
    const assets = changes.assets.map(change => undoOf(change, states));
    const groupIds = changes.groups.map(group => group.id);
    const key = `${prefixOf(getState())}${id}/${added + changed}`;
    await disk.write([[key, { assets, groupIds }]]);
    const edits = assets.filter(({ was }) => was).length;
    await dispatch(
      setMemberValue('lastImport', {
        id,
        fileName,
        added: added + assets.length - edits,
        changed: changed + edits,
      }),
    );
  };

// Not if the asset was touched since, or would go back to a group that is closed to this member.
function mayUndo(state, { id, groupId, snapshot, was }) {
  const asset = selectAssetById(state, id);
  return (
    asset?.id === id &&
    !selectClosedGroupIds(state).includes(was?.groupId) &&
    snapshotOf(state, asset) === snapshot &&
    selectGroupById(state, groupId) === selectGroupById(state, asset.groupId)
  );
}

function unusedGroups(state, ids) {
  const used = new Set([
    ...selectAssets(state).map(({ groupId }) => groupId),
    ...selectOpenConnections(state).flatMap(({ share }) => groupIdsOf(share)),
  ]);
  return ids.filter(id => {
    const group = selectGroupById(state, id);
    const wasSetUp = group?.email || (group?.testIntervalDays ?? null) !== null;
    return group?.id === id && !wasSetUp && !used.has(id);
  });
}

const storedBatches = () => async (dispatch, getState, services) => {
  const prefix = prefixOf(getState()) + selectLastImport(getState()).id;
  const batches = [];
  for (const key of await services.disk.keysUnder(prefix)) {
    const stored = await readSoundFields(services, key, STORED_BATCH);
    batches.push({ assets: [], groupIds: [], ...stored });
  }
  return batches;
};

// The groups {from, to} of each asset that an undo would move.
export const movesBackOfImport = () => async (dispatch, getState) =>
  (await dispatch(storedBatches()))
    .flatMap(({ assets }) => assets)
    .filter(
      each => each.was?.groupId !== undefined && mayUndo(getState(), each),
    )
    .map(({ groupId, was }) => ({ from: groupId, to: was.groupId }));

// Deletes what the last import added and restores what it changed. Resolves to how many assets were spared.
export const undoImport = () => async dispatch => {
  const madeGroupIds = [];
  let spared = 0;
  for (const { assets, groupIds } of await dispatch(storedBatches())) {
    madeGroupIds.push(...groupIds);
    await dispatch(
      write(
        (save, state) => {
          const live = assets.filter(({ id }) => selectAssetById(state, id));
          const undone = live.filter(each => mayUndo(state, each));
          spared += live.length - undone.length;
          return {
            assets: undone.flatMap(({ id, was }) =>
              was
                ? edit(save, 'assets', { ...was, id })
                : deletion(save, 'assets', id),
            ),
          };
        },
        { more: true },
      ),
    );
    await giveWay();
  }
  await dispatch(
    write((save, state) => ({
      groups: unusedGroups(state, madeGroupIds).flatMap(id =>
        deletion(save, 'groups', id),
      ),
    })),
  );
  await dispatch(forgetImport());
  return spared;
};
