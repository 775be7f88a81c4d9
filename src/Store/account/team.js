import { selectMemberValue, setMemberValue } from '../preferences.js';
import { updateProfile } from './profile.js';
import { selectMember } from './session.js';
import { syncNow } from '../syncStatus.js';

// For admins only, so it is fetched when shown and never stored.
export const loadTeam =
  () =>
  async (dispatch, getState, { api }) => {
    const [{ members }, { invites }] = await Promise.all([
      api.get('/org/members'),
      api.get('/org/invites'),
    ]);
    return { members, invites };
  };

export const createInvite =
  () =>
  async (dispatch, getState, { api, device }) => {
    const invite = await api.post('/org/invites');
    dispatch(setMemberValue('hasInvited', true)).catch(error =>
      device.crashes.record('invite_not_noted', error),
    );
    return invite;
  };

export const selectHasInvited = state =>
  selectMemberValue(state, 'hasInvited') === true;

export const cancelInvite =
  id =>
  (dispatch, getState, { api }) =>
    api.delete(`/org/invites/${id}`);

// `changes` has a role, a displayName or both.
export const changeMember =
  (id, changes) =>
  async (dispatch, getState, { api }) => {
    const { member } = await api.patch(`/org/members/${id}`, changes);
    if (id === selectMember(getState()).id) {
      await dispatch(updateProfile({ member }));
    }
    dispatch(syncNow());
  };

export const removeMember =
  id =>
  async (dispatch, getState, { api }) => {
    await api.delete(`/org/members/${id}`);
    dispatch(syncNow());
  };
