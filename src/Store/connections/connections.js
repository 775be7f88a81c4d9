import { createSelector } from '@reduxjs/toolkit';
import { isAdmin } from '../../../rules/accounts/roles.js';
import { selectConnections, selectMember } from '../account/session.js';

// Pending and accepted. One that release 1.0 stored has no shares: both sides shared all.
export const selectOpenConnections = createSelector(
  [selectConnections],
  connections =>
    connections.map(each => ({ share: 'all', theirScope: 'all', ...each })),
);

const isRequest = direction => connection =>
  connection.status === 'pending' && connection.direction === direction;

export const selectConnectionSections = createSelector(
  [selectOpenConnections, state => state.session.declined],
  (connections, declined) => ({
    incoming: connections.filter(isRequest('incoming')),
    declined,
    accepted: connections.filter(({ status }) => status === 'accepted'),
    outgoing: connections.filter(isRequest('outgoing')),
  }),
);

export const selectConnectionById = (state, id) =>
  selectOpenConnections(state).find(connection => connection.id === id);

// Requests to answer, answers to read and shares to choose again. A technician can do none of it.
export const selectConnectionTaskCount = state =>
  isAdmin(selectMember(state))
    ? selectOpenConnections(state).filter(({ share }) => !share).length +
      state.session.declined.length
    : 0;
