import { createHash, randomBytes } from 'node:crypto';
import { and, eq, gt, ne, sql } from 'drizzle-orm';
import { signedOut } from '../../rules/accounts/access.js';
import { addSeconds, DAY, MINUTE } from '../clock.js';
import { prepared } from '../db/connect.js';
import { endedSessions, sessions, users } from '../db/schema/accounts.js';
import { members } from '../db/schema/organizations.js';

export const SESSION_IDLE_SECONDS = 30 * DAY;

// A phone polls every few seconds, and noting each use would make every read a write.
const NOTE_USE_SECONDS = 10 * MINUTE;

const hashToken = token =>
  createHash('sha256').update(token).digest('base64url');

export async function openSession({ db, clock }, userId) {
  const token = randomBytes(32).toString('base64url');
  await db
    .insert(sessions)
    .values({ tokenHash: hashToken(token), userId, lastUsedAt: clock.now() });
  return token;
}

const findSession = prepared('find session', db =>
  db
    .select({
      lastUsedAt: sessions.lastUsedAt,
      user: { id: users.id, email: users.email },
      member: members,
    })
    .from(sessions)
    .innerJoin(users, eq(users.id, sessions.userId))
    .leftJoin(
      members,
      and(eq(members.userId, users.id), eq(members.status, 'active')),
    )
    .where(
      and(
        eq(sessions.tokenHash, sql.placeholder('tokenHash')),
        gt(sessions.lastUsedAt, sql.placeholder('usedAfter')),
      ),
    ),
);

export async function identifyCaller({ db, clock }, token) {
  const now = clock.now();
  const tokenHash = hashToken(token);
  const thisSession = eq(sessions.tokenHash, tokenHash);
  const usedAfter = addSeconds(now, -SESSION_IDLE_SECONDS);
  const [found] = await findSession(db, { tokenHash, usedAfter });
  if (!found) {
    const [ended] = await db
      .select()
      .from(endedSessions)
      .where(eq(endedSessions.tokenHash, tokenHash));
    throw signedOut(ended?.reason);
  }
  if (found.lastUsedAt < addSeconds(now, -NOTE_USE_SECONDS)) {
    await db.update(sessions).set({ lastUsedAt: now }).where(thisSession);
  }
  return { tokenHash, user: found.user, member: found.member };
}

export async function closeSession({ db }, { tokenHash }) {
  await db.delete(sessions).where(eq(sessions.tokenHash, tokenHash));
}

// Signs out every phone of a user, with a reason that makes them erase the organization's records.
export async function endSessions(tx, userId, reason, sparedHash = '') {
  const ofUser = and(
    eq(sessions.userId, userId),
    ne(sessions.tokenHash, sparedHash),
  );
  await tx.insert(endedSessions).select(
    tx
      .select({
        tokenHash: sessions.tokenHash,
        reason: sql`${reason}::text`.as('reason'),
      })
      .from(sessions)
      .where(ofUser),
  );
  await tx.delete(sessions).where(ofUser);
}

export const endOtherSessions = (tx, { user, tokenHash }) =>
  endSessions(tx, user.id, 'member_left', tokenHash);
