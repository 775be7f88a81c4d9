import { groupIdsOf } from '../../../rules/accounts/shares.js';
import { AppError } from '../../../rules/support/appError.js';
import { required } from '../../api/client.js';
import { saveAssets } from '../edits/assetEdits.js';
import { selectAssetById, selectAssets } from '../assets.js';
import { applyConnection } from '../account/session.js';
import { selectAssetsInShare } from './sharing.js';
import { syncNow } from '../syncStatus.js';

const call =
  (method, path, body) =>
  async (dispatch, getState, { api }) => {
    try {
      const { connection } = await api[method](`/connections${path}`, body);
      await dispatch(applyConnection(required(connection)));
      return connection;
    } finally {
      // Fetches or drops shared tests. After a refusal, it shows what the other side did first.
      dispatch(syncNow());
    }
  };

// A group is shared as the server has it. So this phone's changes go first, and if the team's
// have put more assets in it than the admin was shown, the admin is asked again.
const settleGroups = share => async (dispatch, getState) => {
  const idsInShare = () =>
    selectAssetsInShare(getState(), share).map(({ id }) => id);
  const shown = new Set(idsInShare());
  await dispatch(syncNow());
  const { syncFailure } = getState().syncStatus;
  if (syncFailure) {
    throw new AppError(syncFailure);
  }
  if (!idsInShare().every(id => shown.has(id))) {
    throw new AppError('share_group_unknown');
  }
};

const callWithShare = (method, path, body) => async dispatch => {
  if (groupIdsOf(body.share).length > 0) {
    await dispatch(settleGroups(body.share));
  }
  return dispatch(call(method, path, body));
};

export const requestConnection = (code, share) =>
  callWithShare('post', '', { code, share });
export const acceptConnection = (id, share) =>
  callWithShare('post', `/${id}/accept`, { share });
export const changeShare = (id, share) =>
  callWithShare('patch', `/${id}`, { share });
export const declineConnection = id => call('post', `/${id}/decline`);
export const revokeConnection = id => call('post', `/${id}/revoke`);
export const dismissDeclined = id => call('post', `/${id}/dismiss`);

// Makes a connection's asset count as this one of ours, or with null, as none.
export const linkAsset = (theirId, ourId) => (dispatch, getState) => {
  const { formerIds = [] } = selectAssetById(getState(), theirId) ?? {};
  const isTheirs = id => id === theirId || formerIds.includes(id);
  const changes = selectAssets(getState())
    .filter(
      ({ id, linkedAssetIds }) =>
        id === ourId || linkedAssetIds?.some(isTheirs),
    )
    .map(({ id, linkedAssetIds = [] }) => ({
      id,
      linkedAssetIds: linkedAssetIds
        .filter(each => !isTheirs(each))
        .concat(id === ourId ? theirId : []),
    }));
  return dispatch(saveAssets(changes));
};
