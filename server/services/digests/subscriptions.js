import { eq } from 'drizzle-orm';
import { digests } from '../../db/schema/digests.js';
import { asMember } from '../organizationLock.js';
import { hmac, isSameSecret } from '../secrets.js';
import { nextDueAt } from './schedule.js';

export const UNSUBSCRIBE_PATH = '/digest/unsubscribe';

// A phone may report a name that this server doesn't know, which its user can't put right.
function knownOr(fallback, read) {
  try {
    return read();
  } catch {
    return fallback;
  }
}

export async function findDigest(db, memberId) {
  const [digest] = await db
    .select()
    .from(digests)
    .where(eq(digests.memberId, memberId));
  return digest;
}

export const subscribe = (
  { db, clock },
  member,
  { frequency, locale, timeZone },
) =>
  asMember(db, member, async tx => {
    const wish = {
      frequency,
      locale: knownOr('en', () => new Intl.Locale(locale).baseName),
      timeZone: knownOr(
        'UTC',
        () =>
          new Intl.DateTimeFormat('en', { timeZone }).resolvedOptions()
            .timeZone,
      ),
    };
    const earlier = await findDigest(tx, member.id);
    // Saving again must not drop a mail that is about to go.
    const keepsTime =
      earlier?.dueAt &&
      earlier.frequency === frequency &&
      earlier.timeZone === wish.timeZone;
    const dueAt = keepsTime
      ? earlier.dueAt
      : nextDueAt(wish, clock.now().getTime());
    const set = { ...wish, dueAt };
    const [digest] = await tx
      .insert(digests)
      .values({ memberId: member.id, ...set })
      .onConflictDoUpdate({ target: digests.memberId, set })
      .returning();
    return digest;
  });

export const unsubscribe = (db, memberId) =>
  db.delete(digests).where(eq(digests.memberId, memberId));

// It turns one member's summary off, and opens nothing.
const tokenOf = (settings, memberId) =>
  `${memberId}.${hmac(settings, 'unsubscribe', memberId)}`;

export const unsubscribeUrl = (settings, memberId) =>
  `${settings.publicUrl.replace(/\/$/, '')}${UNSUBSCRIBE_PATH}/${tokenOf(settings, memberId)}`;

// The member's id, or null for a token that this server didn't make.
export function readUnsubscribeToken(settings, token) {
  const [memberId] = token.split('.');
  return isSameSecret(token, tokenOf(settings, memberId)) ? memberId : null;
}
