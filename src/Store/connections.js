import { createSelector } from '@reduxjs/toolkit';
import { isOpen } from '../../rules/accounts/connections.js';
import { isAdmin } from '../../rules/accounts/roles.js';
import { applyConnection, selectConnections, selectMember } from './session.js';
import { syncNow } from './syncStatus.js';

const isRequest = direction => connection =>
  connection.status === 'pending' && connection.direction === direction;

// Pending and accepted. One that release 1.0 stored has no shares: both sides shared all.
export const selectOpenConnections = createSelector(
  [selectConnections],
  connections =>
    connections
      .filter(isOpen)
      .map(connection => ({ share: 'all', theirScope: 'all', ...connection })),
);

export const selectConnectionGroups = createSelector(
  [selectConnections],
  connections => ({
    incoming: connections.filter(isRequest('incoming')),
    accepted: connections.filter(({ status }) => status === 'accepted'),
    outgoing: connections.filter(isRequest('outgoing')),
  }),
);

export const selectConnectionById = (state, id) =>
  selectConnections(state).find(connection => connection.id === id);

// A technician can't answer a request, so they get no badge.
export const selectIncomingRequestCount = state =>
  isAdmin(selectMember(state))
    ? selectConnectionGroups(state).incoming.length
    : 0;

const changeConnection =
  (path, body) =>
  async (dispatch, getState, { api }) => {
    try {
      const { connection } = await api.post(path, body);
      await dispatch(applyConnection(connection));
      return connection;
    } finally {
      // Fetches or drops shared tests. After a refusal, it shows what the other side did first.
      dispatch(syncNow());
    }
  };

export const requestConnection = code =>
  changeConnection('/connections', { code });
export const acceptConnection = id =>
  changeConnection(`/connections/${id}/accept`);
export const declineConnection = id =>
  changeConnection(`/connections/${id}/decline`);
export const revokeConnection = id =>
  changeConnection(`/connections/${id}/revoke`);
