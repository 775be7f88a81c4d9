import { and, eq, gt, lte, sql } from 'drizzle-orm';
import { Refusal } from '../../rules/support/refusal.js';
import { addSeconds } from '../clock.js';
import { prepared } from '../db/connect.js';
import { throttles } from '../db/schema/accounts.js';
import { hmac } from './secrets.js';

// An allowance is {name, limit, seconds, code?}: each subject may spend `limit` in `seconds`.
const keyOf = (settings, allowance, subject) =>
  hmac(settings, 'throttle', allowance.name, subject);

const spendOne = prepared('spend one', db => {
  const lapsed = lte(throttles.expiresAt, sql.placeholder('now'));
  return db
    .insert(throttles)
    .values({
      key: sql.placeholder('key'),
      spent: 1,
      expiresAt: sql.placeholder('expiresAt'),
    })
    .onConflictDoUpdate({
      target: throttles.key,
      set: {
        spent: sql`case when ${lapsed} then 1 else ${throttles.spent} + 1 end`,
        expiresAt: sql`case when ${lapsed} then excluded.expires_at else ${throttles.expiresAt} end`,
      },
    })
    .returning();
});

// Spend before the attempt, and outside its transaction: then parallel attempts all count,
// and a rollback doesn't undo the count.
export async function spend({ db, clock, settings }, allowance, subject) {
  const now = clock.now();
  const [{ spent, expiresAt }] = await spendOne(db, {
    key: keyOf(settings, allowance, subject),
    now,
    expiresAt: addSeconds(now, allowance.seconds),
  });
  if (spent > allowance.limit) {
    const retryAfterSeconds = Math.ceil((expiresAt - now) / 1000);
    throw new Refusal(
      429,
      allowance.code ?? 'too_many_requests',
      `Too many requests. Try again in ${retryAfterSeconds} s.`,
      { retryAfterSeconds },
    );
  }
}

async function refund({ db, settings }, allowance, subject) {
  const key = keyOf(settings, allowance, subject);
  await db
    .update(throttles)
    .set({ spent: sql`${throttles.spent} - 1` })
    .where(and(eq(throttles.key, key), gt(throttles.spent, 0)));
}

// A charge is [allowance, subject]. One that is refused leaves the later ones unspent.
export async function spendAll(context, charges) {
  for (const charge of charges) {
    await spend(context, ...charge);
  }
}

export const refundAll = (context, charges) =>
  Promise.all(charges.map(charge => refund(context, ...charge)));

// Runs a guess at a secret. Only one that finds nothing stays counted.
export async function limitGuesses(context, charges, guess) {
  await spendAll(context, charges);
  const found = await guess();
  if (found) {
    await refundAll(context, charges);
  }
  return found;
}
