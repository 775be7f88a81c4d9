export const ROLES = ['admin', 'technician'];

export const isAdmin = member => member?.role === 'admin';

// Covers editing and deleting. A connected organization's tests are read-only for everyone.
export const mayChangeTest = (member, test) =>
  Boolean(member) &&
  !test.sharedBy &&
  (isAdmin(member) || test.authorId === member.id);

const activeOthers = (member, team) =>
  team.filter(other => other.id !== member.id && other.status === 'active');

export const isOnlyAdmin = (member, team) =>
  isAdmin(member) && !activeOthers(member, team).some(isAdmin);

// What deleting this member's account would do.
export function accountDeletionOutcome(member, team) {
  if (!member) {
    return 'accountOnly';
  }
  if (!isOnlyAdmin(member, team)) {
    return 'leavesOrganization';
  }
  return activeOthers(member, team).length > 0 ? 'blocked' : 'endsOrganization';
}
