import { and, eq, isNull } from 'drizzle-orm';
import { isAdmin, isOnlyAdmin } from '../../rules/accounts/roles.js';
import { sessions, users } from '../db/schema/accounts.js';
import { invites, members } from '../db/schema/organizations.js';
import { Refusal } from '../refusal.js';
import { findActiveMembers, isActive } from './membership.js';
import { asAdmin, asMember } from './organizationLock.js';

export const listMembers = ({ db }, { orgId }) =>
  db
    .select({
      id: members.id,
      role: members.role,
      displayName: members.displayName,
      email: users.email,
      joinedAt: members.joinedAt,
    })
    .from(members)
    .innerJoin(users, eq(users.id, members.userId))
    .where(and(eq(members.orgId, orgId), isActive))
    .orderBy(members.joinedAt, users.email);

export async function updateMember(tx, id, changes) {
  const [member] = await tx
    .update(members)
    .set(changes)
    .where(eq(members.id, id))
    .returning();
  return member;
}

async function findTeammate(tx, orgId, id) {
  const team = await findActiveMembers(tx, orgId);
  const member = team.find(row => row.id === id);
  if (!member) {
    throw new Refusal(404, 'member_not_found', 'The team has no such member.');
  }
  return { member, team };
}

export const setDisplayName = ({ db }, member, displayName) =>
  asMember(db, member, tx => updateMember(tx, member.id, { displayName }));

// Call under the lock before a member is demoted, removed or deleted.
export async function giveUpAdminRights(tx, member, team) {
  if (isOnlyAdmin(member, team)) {
    throw new Refusal(409, 'last_admin', 'Make another member an admin first.');
  }
  // An admin has seen every open invite, and could come back with one.
  if (isAdmin(member)) {
    await tx
      .delete(invites)
      .where(and(eq(invites.orgId, member.orgId), isNull(invites.usedBy)));
  }
}

export const changeRole = ({ db }, admin, id, role) =>
  asAdmin(db, admin, async tx => {
    const { member, team } = await findTeammate(tx, admin.orgId, id);
    if (!isAdmin({ role })) {
      await giveUpAdminRights(tx, member, team);
    }
    return updateMember(tx, id, { role });
  });

export const removeMember = ({ db, clock }, admin, id) =>
  asAdmin(db, admin, async tx => {
    const { member, team } = await findTeammate(tx, admin.orgId, id);
    await giveUpAdminRights(tx, member, team);
    await updateMember(tx, id, { status: 'removed' });
    await tx
      .update(sessions)
      .set({ memberRemovedAt: clock.now() })
      .where(eq(sessions.userId, member.userId));
  });
