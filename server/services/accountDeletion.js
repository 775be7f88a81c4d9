import { and, eq, isNotNull, sql } from 'drizzle-orm';
import { accountDeletionOutcome } from '../../rules/accounts/roles.js';
import { inTransaction } from '../db/connect.js';
import { signInCodes, users } from '../db/schema/accounts.js';
import { members, organizations } from '../db/schema/organizations.js';
import { tests } from '../db/schema/records.js';
import { Refusal } from '../refusal.js';
import { findActiveMembers, lockMembership } from './membership.js';
import { lockOrganizations, takeVersions } from './organizationLock.js';
import { findConnections } from './organizationSummary.js';
import { giveUpAdminRights, updateMember } from './team.js';

// The tests get new versions, so that every phone pulls them again without the coordinates.
async function eraseCoordinates(tx, { id, orgId }) {
  const inOrganization = eq(tests.orgId, orgId);
  const stamped = and(
    inOrganization,
    eq(tests.authorId, id),
    isNotNull(tests.lat),
  );
  const count = await tx.$count(tests, stamped);
  if (count === 0) {
    return;
  }
  const firstVersion = await takeVersions(tx, orgId, count);
  const numbered = tx
    .select({ id: tests.id, place: sql`row_number() over () - 1`.as('place') })
    .from(tests)
    .where(stamped)
    .as('numbered');
  await tx
    .update(tests)
    .set({
      lat: null,
      lng: null,
      version: sql`${firstVersion} + ${numbered.place}`,
    })
    .from(numbered)
    .where(and(inOrganization, eq(tests.id, numbered.id)));
}

async function leaveOrganization(tx, { id, orgId }, keepOrganization) {
  const team = await findActiveMembers(tx, orgId);
  const member = team.find(row => row.id === id);
  if (accountDeletionOutcome(member, team) !== 'endsOrganization') {
    await giveUpAdminRights(tx, member, team);
  } else if (keepOrganization) {
    const message =
      'You are the last member, so the organization would go too.';
    throw new Refusal(409, 'last_member', message);
  } else {
    // Its members, invites, connections, assets and tests go with it.
    await tx.delete(organizations).where(eq(organizations.id, orgId));
  }
}

// The app sets keepOrganization when its dialog promised that the organization would stay.
export const deleteAccount = ({ db }, user, { keepOrganization }) =>
  inTransaction(db, async tx => {
    const active = await lockMembership(tx, user.id);
    // Organizations that removed this user still hold their name and coordinates.
    const memberships = await tx
      .select()
      .from(members)
      .where(eq(members.userId, user.id));
    const connected = active ? await findConnections(tx, active.orgId) : [];
    await lockOrganizations(tx, [
      ...memberships.map(member => member.orgId),
      ...connected.map(({ other }) => other.id),
    ]);

    if (active) {
      await leaveOrganization(tx, active, keepOrganization);
    }
    for (const member of memberships) {
      await eraseCoordinates(tx, member);
      await updateMember(tx, member.id, {
        status: 'removed',
        displayName: null,
      });
    }
    await tx.delete(signInCodes).where(eq(signInCodes.email, user.email));
    await tx.delete(users).where(eq(users.id, user.id));
  });
