import { eq } from 'drizzle-orm';
import { signedOut } from '../../rules/accounts/access.js';
import { isActive } from '../../rules/accounts/roles.js';
import { inLockingTransaction } from '../db/connect.js';
import { users } from '../db/schema/accounts.js';
import { members } from '../db/schema/organizations.js';
import { lockOrganizations } from './organizationLock.js';

const findMemberships = (db, userId) =>
  db.select().from(members).where(eq(members.userId, userId));

// Makes one user's creating, joining and deleting take turns. Runs
// work(tx, {member, memberships, locked}) with the user locked, and then the organizations that
// `idsToLock(memberships)` names. `member` is their active one, if any.
export async function asUser(db, user, work, idsToLock = () => []) {
  const expected = idsToLock(await findMemberships(db, user.id));
  return inLockingTransaction(db, [user.id, ...expected], async tx => {
    const [found] = await tx
      .select()
      .from(users)
      .where(eq(users.id, user.id))
      .for('no key update');
    if (!found) {
      throw signedOut('account_deleted');
    }
    const memberships = await findMemberships(tx, user.id);
    const locked = await lockOrganizations(tx, idsToLock(memberships));
    return work(tx, {
      member: memberships.find(isActive),
      memberships,
      locked,
    });
  });
}
