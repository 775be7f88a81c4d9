export const ROLES = ['admin', 'technician'];

export const isAdmin = member => member?.role === 'admin';

export const isActive = member => member?.status === 'active';

// Covers editing and deleting. A connected organization's tests are read-only for everyone.
export const mayChangeTest = (member, test) =>
  Boolean(member) &&
  !test.sharedBy &&
  (isAdmin(member) || test.authorId === member.id);

const activeOthers = (member, team) =>
  team.filter(other => other.id !== member.id && isActive(other));

export const isOnlyAdmin = (member, team) =>
  isAdmin(member) && !activeOthers(member, team).some(isAdmin);

// What it would do if this member left, or deleted their account.
export function leavingOutcome(member, team) {
  if (!member) {
    return 'accountOnly';
  }
  if (!isOnlyAdmin(member, team)) {
    return 'leavesOrganization';
  }
  return activeOthers(member, team).length > 0 ? 'blocked' : 'endsOrganization';
}
