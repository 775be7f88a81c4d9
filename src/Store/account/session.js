import { isOpen } from '../../../rules/accounts/connections.js';
import { required } from '../../api/client.js';
import { updateProfile } from './profile.js';
import { closeEngine, endSession } from './sessionEnd.js';
import {
  checkMembership,
  orStorageFailed,
  restoreSession,
  storeSession,
} from './sessionSteps.js';
import { readPhoneKey } from './signIn.js';
import { statusChanged } from '../syncStatus.js';

export const selectStage = state => state.session.stage;
export const selectAccount = state => state.session.account;
export const selectMember = state => state.session.member;
export const selectOrganization = state => state.session.organization;
export const selectConnections = state => state.session.connections;
export const selectSignOutReason = state => state.session.signIn.reason ?? null;
// Former members included. For an admin, those with no name have an `email`.
export const selectMembers = state => state.session.members;

// Needs no network. Dispatched again, it does nothing unless storage had failed.
export const startApp =
  () =>
  async (dispatch, getState, { device, live, inTurn }) => {
    live.stopWatchingNetwork ??= device.network.subscribe(
      (online, connected = online) => dispatch(statusChanged({ connected })),
    );
    await inTurn(async () => {
      if (['starting', 'storageFailed'].includes(selectStage(getState()))) {
        await dispatch(orStorageFailed(restoreSession()));
      }
    });
    const { account, member } = getState().session;
    if (account && !(member && (await dispatch(readPhoneKey(account.email))))) {
      dispatch(checkMembership());
    }
  };

// Ends the store's timers and subscriptions.
export const stopApp =
  () =>
  (dispatch, getState, { live, inTurn }) => {
    live.stopWatchingNetwork?.();
    live.stopWatchingNetwork = null;
    return inTurn(() => dispatch(closeEngine()));
  };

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
  const connections = [...byId.values()].filter(isOpen);
  const declined = getState().session.declined.filter(
    ({ id }) => id !== connection.id,
  );
  return dispatch(updateProfile({ connections, declined }));
};

export const signOut =
  () =>
  async (dispatch, getState, { api }) => {
    // Signing out works offline too: a token that the server never hears about expires unused.
    api.post('/auth/signout').catch(() => {});
    await dispatch(endSession(null));
  };
