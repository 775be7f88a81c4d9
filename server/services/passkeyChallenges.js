import { and, eq, gt, isNull } from 'drizzle-orm';
import { Refusal } from '../../rules/support/refusal.js';
import { addSeconds, MINUTE } from '../clock.js';
import { passkeyChallenges } from '../db/schema/accounts.js';
import { relyingParty } from './relyingParty.js';

export const CHALLENGE_SECONDS = 5 * MINUTE;

export async function issueChallenge({ db, clock }, options, userId) {
  const [{ id }] = await db
    .insert(passkeyChallenges)
    .values({
      challenge: options.challenge,
      userId,
      expiresAt: addSeconds(clock.now(), CHALLENGE_SECONDS),
    })
    .returning();
  return { challengeId: id, options };
}

// Uses the challenge up, and gives what an authenticator's answer to it must match.
export async function redeemChallenge({ db, clock, settings }, id, userId) {
  const [row] = await db
    .delete(passkeyChallenges)
    .where(
      and(
        eq(passkeyChallenges.id, id),
        userId
          ? eq(passkeyChallenges.userId, userId)
          : isNull(passkeyChallenges.userId),
        gt(passkeyChallenges.expiresAt, clock.now()),
      ),
    )
    .returning();
  if (!row) {
    throw new Refusal(
      400,
      'passkey_expired',
      'The challenge is used or expired.',
    );
  }
  const party = relyingParty(settings);
  return {
    expectedChallenge: row.challenge,
    expectedOrigin: party.origins,
    expectedRPID: party.id,
    requireUserVerification: true,
  };
}
