import { and, eq, isNotNull, isNull, sql } from 'drizzle-orm';
import { isActive } from '../../rules/accounts/roles.js';
import { findOutdated, planMemberChange } from '../../rules/accounts/team.js';
import { invites, members } from '../db/schema/organizations.js';
import { tests } from '../db/schema/records.js';
import { unsubscribe } from './digests/subscriptions.js';
import { asAdmin, asMember, takeVersions } from './organizationLock.js';
import { findTeam } from './organizationSummary.js';
import { endOtherSessions, endSessions } from './sessions.js';

export const listMembers = async ({ db }, { orgId }) =>
  (await findTeam(db, orgId)).filter(isActive);

// Call under the organization's lock.
async function changeMember(tx, { id, orgId }, wanted, now) {
  const team = await findTeam(tx, orgId);
  const { changes, cancelsInvites } = planMemberChange(team, id, wanted, now);
  if (cancelsInvites) {
    await tx
      .delete(invites)
      .where(and(eq(invites.orgId, orgId), isNull(invites.usedBy)));
  }
  const [member] = await tx
    .update(members)
    .set(changes)
    .where(eq(members.id, id))
    .returning();
  return member;
}

export async function endMembership(tx, { id, orgId }, now) {
  const member = await changeMember(
    tx,
    { id, orgId },
    { status: 'removed' },
    now,
  );
  await unsubscribe(tx, member.id);
  return member;
}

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

// Leaves a nameless author for the member's tests.
export async function erasePersonalData(tx, member, now) {
  await eraseCoordinates(tx, member);
  await tx
    .update(members)
    .set({ userId: null, displayName: null, changedAt: now })
    .where(eq(members.id, member.id));
}

export const setDisplayName = ({ db, clock }, member, displayName) =>
  asMember(db, member, tx =>
    changeMember(tx, member, { displayName }, clock.now()),
  );

export const leaveTeam = ({ db, clock }, caller) =>
  asMember(db, caller.member, async tx => {
    await endMembership(tx, caller.member, clock.now());
    await endOtherSessions(tx, caller);
  });

export const updateTeammate = ({ db, clock }, admin, id, changes) =>
  asAdmin(db, admin, tx =>
    changeMember(tx, { id, orgId: admin.orgId }, changes, clock.now()),
  );

async function remove(tx, member, now) {
  const { userId } = await endMembership(tx, member, now);
  await endSessions(tx, userId, 'member_removed');
}

export const removeTeammate = ({ db, clock }, admin, id) =>
  asAdmin(db, admin, tx => remove(tx, { id, orgId: admin.orgId }, clock.now()));

export const repeatChange = ({ db, clock }, admin, id, known) =>
  asAdmin(db, admin, async tx => {
    const team = await findTeam(tx, admin.orgId);
    const member = findOutdated(team, id, known, clock.now());
    const changedAt = new Date(known.changedAt);
    if (isActive(member)) {
      await (isActive(known)
        ? changeMember(tx, member, { role: known.role }, changedAt)
        : remove(tx, member, changedAt));
    }
    if (member && !isActive(known) && known.accountDeleted) {
      await erasePersonalData(tx, member, changedAt);
    }
  });
