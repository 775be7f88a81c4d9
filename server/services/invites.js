import { and, desc, eq, gt, isNull } from 'drizzle-orm';
import {
  INVITE_CODE_LENGTH,
  INVITE_DAYS,
  JOIN_CODE_ALPHABET,
} from '../../rules/accounts/joinCodes.js';
import { addSeconds, DAY } from '../clock.js';
import { invites, members } from '../db/schema/organizations.js';
import { Refusal } from '../refusal.js';
import { guessJoinCode } from './joinCodeGuesses.js';
import { asNewcomer } from './membership.js';
import { asAdmin, lockOrganizations } from './organizationLock.js';
import { randomCode } from './secrets.js';

const MAX_OPEN_INVITES = 100;

const SHOWN = {
  id: invites.id,
  code: invites.code,
  expiresAt: invites.expiresAt,
};

const isOpen = clock =>
  and(isNull(invites.usedBy), gt(invites.expiresAt, clock.now()));

const openIn = (orgId, clock) => and(eq(invites.orgId, orgId), isOpen(clock));

const inviteNotFound = () =>
  new Refusal(
    404,
    'invite_not_found',
    'The invite is unknown, used, cancelled or expired.',
  );

export const listInvites = ({ db, clock }, { orgId }) =>
  db
    .select(SHOWN)
    .from(invites)
    .where(openIn(orgId, clock))
    .orderBy(desc(invites.expiresAt), invites.code);

export const createInvite = ({ db, clock }, admin) =>
  asAdmin(db, admin, async tx => {
    if (
      (await tx.$count(invites, openIn(admin.orgId, clock))) >= MAX_OPEN_INVITES
    ) {
      const message = `At most ${MAX_OPEN_INVITES} invites can be open.`;
      throw new Refusal(409, 'too_many_invites', message);
    }
    const [invite] = await tx
      .insert(invites)
      .values({
        code: randomCode(JOIN_CODE_ALPHABET, INVITE_CODE_LENGTH),
        orgId: admin.orgId,
        createdBy: admin.id,
        expiresAt: addSeconds(clock.now(), INVITE_DAYS * DAY),
      })
      .returning(SHOWN);
    return invite;
  });

export const cancelInvite = ({ db, clock }, admin, id) =>
  asAdmin(db, admin, async tx => {
    const { rowCount } = await tx
      .delete(invites)
      .where(and(eq(invites.id, id), openIn(admin.orgId, clock)));
    if (!rowCount) {
      throw inviteNotFound();
    }
  });

export async function joinByInvite(context, user, { code, network }) {
  const { db, clock } = context;
  const redeemable = and(eq(invites.code, code), isOpen(clock));
  const invite = await guessJoinCode(
    context,
    { userId: user.id, network },
    db.select().from(invites).where(redeemable),
  );
  if (!invite) {
    throw inviteNotFound();
  }
  return asNewcomer(db, user, async tx => {
    const [organization] = await lockOrganizations(tx, [invite.orgId]);
    if (!organization) {
      throw inviteNotFound();
    }
    // Someone who rejoins gets their old member id, and so their tests and unsent work.
    const joining = {
      role: 'technician',
      status: 'active',
      joinedAt: clock.now(),
    };
    const [member] = await tx
      .insert(members)
      .values({ orgId: organization.id, userId: user.id, ...joining })
      .onConflictDoUpdate({
        target: [members.userId, members.orgId],
        set: joining,
      })
      .returning();
    const { rowCount } = await tx
      .update(invites)
      .set({ usedBy: member.id })
      .where(redeemable);
    if (!rowCount) {
      throw inviteNotFound();
    }
    return { organization, member };
  });
}
