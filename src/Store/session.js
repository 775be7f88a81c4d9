import { AppError } from '../../rules/appError.js';
import { accountPrefix } from '../sync/keys.js';
import {
  changeMembership,
  checkMembership,
  closeEngine,
  endSession,
  orStorageFailed,
  restoreSession,
  storeSession,
  updateProfile,
} from './sessionSteps.js';

export const selectStage = state => state.session.stage;
export const selectAccount = state => state.session.account;
export const selectMember = state => state.session.member;
export const selectOrganization = state => state.session.organization;
export const selectMembers = state => state.session.members;
export const selectConnections = state => state.session.connections;
export const selectSignOutReason = state => state.session.signOutReason;

// Needs no network. Dispatched again, it does nothing unless storage had failed.
export const startApp =
  () =>
  async (dispatch, getState, { device, inTurn }) => {
    await inTurn(async () => {
      if (['starting', 'storageFailed'].includes(selectStage(getState()))) {
        await dispatch(orStorageFailed(restoreSession()));
      }
    });
    if (selectStage(getState()) === 'noOrganization') {
      dispatch(checkMembership());
    }
  };

// Ends the store's timers and subscriptions.
export const stopApp =
  () =>
  (dispatch, getState, { inTurn }) =>
    inTurn(() => dispatch(closeEngine()));

function required(value) {
  if (!value) {
    throw new AppError('bad_answer');
  }
  return value;
}

export const requestCode =
  (email, language) =>
  async (dispatch, getState, { api }) =>
    required((await api.post('/auth/code', { email, language }))?.requestId);

export const beginSession =
  token =>
  async (dispatch, getState, { api }) => {
    const answer = await api.getWith(token, '/me');
    required(answer?.account);
    await dispatch(storeSession(token, answer));
  };

// A code works once, so its token is kept for another try if the rest of the sign-in fails.
export const verifyCode =
  ({ requestId, code }) =>
  async (dispatch, getState, { api, live }) => {
    if (live.verified?.requestId !== requestId) {
      const answer = await api.post('/auth/verify', { requestId, code });
      live.verified = { requestId, token: required(answer?.token) };
    }
    await dispatch(beginSession(live.verified.token));
    live.verified = null;
  };

const enterOrganization =
  (path, body) =>
  async (dispatch, getState, { api }) => {
    try {
      await dispatch(changeMembership(await api.post(path, body)));
    } catch (error) {
      // An earlier try may have worked, though its answer never arrived.
      if (error.code === 'already_in_organization') {
        await dispatch(checkMembership());
      }
      if (!selectMember(getState())) {
        throw error;
      }
    }
  };

export const createOrganization = name => enterOrganization('/org', { name });
export const joinOrganization = code =>
  enterOrganization('/org/join', { code });

export const updateOrganization =
  changes =>
  async (dispatch, getState, { api }) => {
    const { organization } = await api.patch('/org', changes);
    await dispatch(updateProfile({ organization: required(organization) }));
  };

export const updateDisplayName =
  name =>
  async (dispatch, getState, { api }) => {
    const { member } = await api.patch('/me', { displayName: name });
    const { id, displayName } = required(member);
    const members = selectMembers(getState()).map(each =>
      each.id === id ? { ...each, displayName } : each,
    );
    await dispatch(updateProfile({ member, members }));
  };

// Shows the server's answer about a connection without waiting for the next pull.
export const applyConnection = connection => (dispatch, getState) => {
  const known = selectConnections(getState());
  const byId = new Map([...known, connection].map(each => [each.id, each]));
  const connections = [...byId.values()].filter(
    ({ status }) => status === 'pending' || status === 'accepted',
  );
  return dispatch(updateProfile({ connections }));
};

export const signOut =
  () =>
  async (dispatch, getState, { api }) => {
    // Signing out works offline too: a token that the server never hears about expires unused.
    api.post('/auth/signout').catch(() => {});
    await dispatch(endSession(null));
  };

// With `keepOrganization`, the server refuses if the organization would go too.
export const deleteAccount =
  ({ keepOrganization } = {}) =>
  async (dispatch, getState, { api, disk }) => {
    const { id } = selectAccount(getState());
    await api.delete(keepOrganization ? '/me?keepOrganization=true' : '/me');
    // A sync may have met the 401 first, and someone else may have signed in since.
    if ([id, undefined].includes(selectAccount(getState())?.id)) {
      await dispatch(endSession(null));
    }
    await disk.remove(await disk.keysUnder(accountPrefix(id)));
  };
