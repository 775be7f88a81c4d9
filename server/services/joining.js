import { and, eq, or } from 'drizzle-orm';
import { isActive } from '../../rules/accounts/roles.js';
import {
  admitted,
  endsByMove,
  inviteNotFound,
} from '../../rules/accounts/team.js';
import { invites, members } from '../db/schema/organizations.js';
import { isUsable } from './invites.js';
import { guessJoinCode } from './joinCodeGuesses.js';
import { asUser } from './membership.js';
import { eraseOrganization } from './organizations.js';
import { findTeam } from './organizationSummary.js';
import { endOtherSessions } from './sessions.js';
import { bringRecords } from './sync/bringing.js';
import { endMembership } from './team.js';

// Someone who rejoins gets their old member id, and so their tests and unsent work.
async function admit(tx, place, fields) {
  const [member] = await tx
    .insert(members)
    .values({ ...place, ...fields })
    .onConflictDoUpdate({
      target: [members.userId, members.orgId],
      set: fields,
    })
    .returning();
  return member;
}

// `move` is one of WAYS_TO_MOVE, for a caller who already has an organization.
export async function joinByInvite(context, caller, request) {
  const { db, clock } = context;
  const { code, network, move } = request;
  const userId = caller.user.id;
  const hasCode = eq(invites.code, code);
  const usedByCaller = caller.member
    ? eq(invites.usedBy, caller.member.id)
    : undefined;
  const invite = await guessJoinCode(
    context,
    { userId, network },
    db
      .select()
      .from(invites)
      .where(and(hasCode, or(isUsable(clock), usedByCaller))),
  );
  if (!invite) {
    throw inviteNotFound();
  }
  const { orgId } = invite;

  async function join(tx, { member: former, locked }) {
    const now = clock.now();
    const organization = locked.find(({ id }) => id === orgId);
    if (!organization) {
      throw inviteNotFound();
    }
    // A repeat, as after a lost answer.
    if (former && former.id === invite.usedBy) {
      return { organization, member: former };
    }
    const formerEnds =
      former &&
      endsByMove(former, await findTeam(tx, former.orgId), { orgId, move });
    if (formerEnds) {
      await tx.delete(members).where(eq(members.id, former.id));
    } else if (former) {
      await endMembership(tx, former, now);
    }
    const member = await admit(
      tx,
      { orgId, userId },
      admitted('technician', now, { ...request, former }),
    );
    const { rowCount } = await tx
      .update(invites)
      .set({ usedBy: member.id })
      .where(and(hasCode, isUsable(clock)));
    if (!rowCount) {
      throw inviteNotFound();
    }
    if (former) {
      await endOtherSessions(tx, caller);
    }
    if (formerEnds && move === 'bring') {
      await bringRecords(tx, former, member, now);
    }
    if (formerEnds) {
      await eraseOrganization(tx, former.orgId);
    }
    return { organization, member };
  }
  return asUser(db, caller.user, join, all => [
    orgId,
    ...all.filter(isActive).map(each => each.orgId),
  ]);
}
