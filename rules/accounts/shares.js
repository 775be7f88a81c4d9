// A share is what one side of a connection lets the other see: 'all', 'none' or {groupIds}.
// It is null until that side has chosen, and then shares nothing either.
import { accepted, refused } from '../support/checkResult.js';
import { LIMITS } from '../limits.js';
import { checkId } from '../records/valueChecks.js';
import { Refusal } from '../support/refusal.js';

export const SCOPES = ['groups', 'all', 'none'];

export const groupIdsOf = share => share?.groupIds ?? [];

export const scopeOf = share => (share?.groupIds ? 'groups' : share);

export const coversGroup = (share, groupId) =>
  share === 'all' || groupIdsOf(share).includes(groupId);

// Those of the connections, each with our `share`, for which this group was chosen.
export const choosersOf = (connections, groupId) =>
  connections.filter(({ share }) => groupIdsOf(share).includes(groupId));

export function readShare(given) {
  if (given === 'all' || given === 'none') {
    return accepted(given);
  }
  const ids = Array.isArray(given?.groupIds)
    ? given.groupIds.map(id => checkId(id).value)
    : null;
  if (!ids?.every(Boolean)) {
    return refused('share_invalid');
  }
  if (ids.length > LIMITS.sharedGroups) {
    return refused('share_too_many_groups');
  }
  return accepted(ids.length > 0 ? { groupIds: [...new Set(ids)] } : 'none');
}

// The share that a call means. `groupIds` are those of the caller's live groups. A merged group
// does not stand for the one that took it in, since that may hold other assets.
export function meantShare(share, groupIds) {
  if (!share && groupIds.length > 0) {
    const message = 'Say what you share: "all", "none" or {groupIds}.';
    throw new Refusal(400, 'share_missing', message);
  }
  const known = new Set(groupIds);
  if (!groupIdsOf(share).every(id => known.has(id))) {
    const message = 'Name only groups of yours that are not deleted or merged.';
    throw new Refusal(400, 'share_group_unknown', message);
  }
  return share ?? 'all';
}

// A connection's fields for one organization start with this.
export const sideOf = (connection, orgId) =>
  connection.fromOrgId === orgId ? 'from' : 'to';

export function shareOf(connection, side) {
  const scope = connection[`${side}Scope`] ?? null;
  return scope === 'groups'
    ? { groupIds: connection[`${side}GroupIds`] }
    : scope;
}

export const shareFields = (side, share) => ({
  [`${side}Scope`]: scopeOf(share),
  [`${side}GroupIds`]: share?.groupIds ?? null,
});

// A backup can't tell what was narrowed since, so after a restore each side chooses again.
export const NOTHING_CHOSEN = {
  ...shareFields('from', null),
  ...shareFields('to', null),
};
