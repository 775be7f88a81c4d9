import { createSelector } from '@reduxjs/toolkit';
import { isAdmin } from '../../rules/accounts/roles.js';
import { groupIdsOf } from '../../rules/accounts/shares.js';
import { selectOpenConnections } from './connections.js';
import { selectMember } from './session.js';

// The groups that are shared, if this member is no admin: they may not rename or delete one, or
// move an existing asset into it.
export const selectClosedGroupIds = createSelector(
  [selectMember, selectOpenConnections],
  (member, connections) =>
    isAdmin(member)
      ? []
      : connections.flatMap(({ share }) => groupIdsOf(share)),
);
