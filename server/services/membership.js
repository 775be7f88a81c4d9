import { and, eq } from 'drizzle-orm';
import { inTransaction } from '../db/connect.js';
import { users } from '../db/schema/accounts.js';
import { members } from '../db/schema/organizations.js';
import { Refusal, signedOut } from '../refusal.js';

export const isActive = eq(members.status, 'active');

// Makes one user's creating, joining and deleting take turns, and returns their active member row.
// Take it before any organization's lock.
export async function lockMembership(tx, userId) {
  const [user] = await tx
    .select()
    .from(users)
    .where(eq(users.id, userId))
    .for('no key update');
  if (!user) {
    throw signedOut();
  }
  const [member] = await tx
    .select()
    .from(members)
    .where(and(eq(members.userId, userId), isActive));
  return member;
}

export const asNewcomer = (db, user, work) =>
  inTransaction(db, async tx => {
    if (await lockMembership(tx, user.id)) {
      const message = 'You already belong to an organization.';
      throw new Refusal(409, 'already_in_organization', message);
    }
    return work(tx);
  });

export const findActiveMembers = (tx, orgId) =>
  tx
    .select()
    .from(members)
    .where(and(eq(members.orgId, orgId), isActive));
