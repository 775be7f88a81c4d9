import { selectMember } from './session.js';
import { updateProfile } from './sessionSteps.js';
import { syncNow } from './syncStatus.js';

// Addresses and invite codes are for admins only, so they are fetched when shown and never stored.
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
  (dispatch, getState, { api }) =>
    api.post('/org/invites');

export const cancelInvite =
  id =>
  (dispatch, getState, { api }) =>
    api.delete(`/org/invites/${id}`);

export const changeRole =
  (id, role) =>
  async (dispatch, getState, { api }) => {
    const { member } = await api.patch(`/org/members/${id}`, { role });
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
