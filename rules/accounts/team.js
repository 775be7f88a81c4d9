import { Refusal } from '../support/refusal.js';
import { checkIsNewcomer } from './access.js';
import { isActive, isAdmin, isOnlyAdmin, leavingOutcome } from './roles.js';

const MAX_OPEN_INVITES = 100;

// What becomes of the organization of someone who joins another.
export const WAYS_TO_MOVE = ['leave', 'bring', 'erase'];

export const inviteNotFound = () =>
  new Refusal(
    404,
    'invite_not_found',
    'The invite is unknown, used, cancelled or expired.',
  );

export function checkRoomForInvite(openCount) {
  if (openCount >= MAX_OPEN_INVITES) {
    const message = `At most ${MAX_OPEN_INVITES} invites can be open.`;
    throw new Refusal(409, 'too_many_invites', message);
  }
}

// The fields of a member who joins, or joins again. `former` is the member that they are moving from.
export function admitted(role, now, { displayName, former, move }) {
  const name = displayName ?? former?.displayName;
  return {
    role,
    status: 'active',
    joinedAt: now,
    changedAt: now,
    ...(name && { displayName: name }),
    ...(former && move === 'bring' && { broughtFrom: former.id }),
  };
}

function findIn(team, id) {
  const member = team.find(each => each.id === id);
  if (!member) {
    throw new Refusal(404, 'member_not_found', 'The team has no such member.');
  }
  return member;
}

// A restore from backup undoes later changes to the team. This gives the member if `known`, an
// admin's phone's copy of them, is the later one. The change keeps its first time, so that
// a phone that knows of a still later one can repeat that too.
export function findOutdated(team, id, known, now) {
  const member = findIn(team, id);
  const changedAt = new Date(known.changedAt);
  const isLater = changedAt > new Date(member.changedAt ?? member.joinedAt);
  return isLater && changedAt <= now ? member : null;
}

// Plans a new role, status or name for one of `team`.
export function planMemberChange(team, id, changes, now) {
  const member = findIn(team.filter(isActive), id);
  const after = { ...member, ...changes };
  const stepsDown = isAdmin(member) && !(isAdmin(after) && isActive(after));
  if (stepsDown && isOnlyAdmin(member, team)) {
    throw new Refusal(409, 'last_admin', 'Make another member an admin first.');
  }
  const isNewPlace = after.role !== member.role || !isActive(after);
  return {
    member,
    changes: {
      role: after.role,
      ...changes,
      ...(isNewPlace && { changedAt: now }),
    },
    // An admin has seen every open invite, and could come back with one.
    cancelsInvites: stepsDown,
  };
}

// Whether the organization ends when `member` goes. `mustStay` is for a user who was told it would not.
export function endsWithout(member, team, { mustStay }) {
  const ends = leavingOutcome(member, team) === 'endsOrganization';
  if (ends && mustStay) {
    const message =
      'You are the last member, so the organization would go too.';
    throw new Refusal(409, 'last_member', message);
  }
  return ends;
}

// The same, for a member who joins the organization `orgId` in one of the WAYS_TO_MOVE.
export function endsByMove(member, team, { orgId, move }) {
  if (!move || orgId === member.orgId) {
    checkIsNewcomer(member);
  }
  const mustStay = move === 'leave';
  const ends = endsWithout(member, team, { mustStay });
  if (!ends && !mustStay) {
    const message =
      'The organization has other members, and keeps its records.';
    throw new Refusal(409, 'not_last_member', message);
  }
  return ends;
}
