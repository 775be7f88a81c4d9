import { Refusal } from '../support/refusal.js';
import { isAdmin } from './roles.js';

// The only reasons for a 401 that make a phone erase its copy of the records.
const GONE = new Map([
  ['member_removed', 'An admin removed you from the team.'],
  ['member_left', 'You left the organization on another phone.'],
  ['account_deleted', 'The account was deleted.'],
]);

export const meansGone = reason => GONE.has(reason);

export const signedOut = (reason = 'signed_out') =>
  new Refusal(401, reason, GONE.get(reason) ?? 'Sign in again.');

export function checkIsMember(member) {
  if (!member) {
    const message = 'Create or join an organization first.';
    throw new Refusal(403, 'no_organization', message);
  }
}

export function checkIsAdmin(member) {
  checkIsMember(member);
  if (!isAdmin(member)) {
    throw new Refusal(403, 'admin_only', 'Only an admin can do this.');
  }
}

export function checkIsNewcomer(member) {
  if (member) {
    const message = 'You already belong to an organization.';
    throw new Refusal(409, 'already_in_organization', message);
  }
}
