import { and, desc, eq, gt, isNull } from 'drizzle-orm';
import {
  INVITE_CODE_LENGTH,
  INVITE_DAYS,
  JOIN_CODE_ALPHABET,
} from '../../rules/accounts/joinCodes.js';
import {
  checkRoomForInvite,
  inviteNotFound,
} from '../../rules/accounts/team.js';
import { addSeconds, DAY } from '../clock.js';
import { invites } from '../db/schema/organizations.js';
import { asAdmin } from './organizationLock.js';
import { randomCode } from './secrets.js';

export const isUsable = clock =>
  and(isNull(invites.usedBy), gt(invites.expiresAt, clock.now()));

const openIn = (orgId, clock) => and(eq(invites.orgId, orgId), isUsable(clock));

export const listInvites = ({ db, clock }, { orgId }) =>
  db
    .select()
    .from(invites)
    .where(openIn(orgId, clock))
    .orderBy(desc(invites.expiresAt), invites.code);

export const createInvite = ({ db, clock }, admin) =>
  asAdmin(db, admin, async tx => {
    checkRoomForInvite(await tx.$count(invites, openIn(admin.orgId, clock)));
    const [invite] = await tx
      .insert(invites)
      .values({
        code: randomCode(JOIN_CODE_ALPHABET, INVITE_CODE_LENGTH),
        orgId: admin.orgId,
        createdBy: admin.id,
        expiresAt: addSeconds(clock.now(), INVITE_DAYS * DAY),
      })
      .returning();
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
