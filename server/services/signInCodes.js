import { randomUUID } from 'node:crypto';
import { and, eq, gt, lt, sql } from 'drizzle-orm';
import {
  SIGN_IN_CODE_LENGTH,
  SIGN_IN_CODE_MINUTES,
} from '../../rules/accounts/fields.js';
import { Refusal } from '../../rules/support/refusal.js';
import { addSeconds, MINUTE } from '../clock.js';
import { signInCodes, users } from '../db/schema/accounts.js';
import { wasAddressRefused } from '../mail/mailer.js';
import { signInMail } from '../mail/signInMail.js';
import { readPhoneKey } from './knownPhones.js';
import { hmac, randomCode } from './secrets.js';
import { openSession } from './sessions.js';
import { chargesForGuessing, chargesForSending } from './signInAllowances.js';
import { limitGuesses, refundAll, spendAll } from './throttle.js';

const TRIES_FOR_A_CODE = 5;

const codeHmac = (settings, requestId, code) =>
  hmac(settings, 'sign-in code', requestId, code);

// Never looks at the users table, so known and unknown addresses get the same answer.
export async function sendSignInCode(
  context,
  { email, language, network, phoneKey },
) {
  const { db, clock, mailer, settings, log } = context;
  const phoneId = readPhoneKey(context, email, phoneKey ?? '');
  const charges = chargesForSending({ email, phoneId, network });
  await spendAll(context, charges);

  const id = randomUUID();
  const code = randomCode('0123456789', SIGN_IN_CODE_LENGTH);
  await db.insert(signInCodes).values({
    id,
    email,
    phoneId,
    codeHmac: codeHmac(settings, id, code),
    expiresAt: addSeconds(clock.now(), SIGN_IN_CODE_MINUTES * MINUTE),
  });
  try {
    await mailer.send({ to: email, ...signInMail(code, language) });
  } catch (err) {
    log.error({ err }, 'could not send a sign-in code');
    await db.delete(signInCodes).where(eq(signInCodes.id, id));
    if (wasAddressRefused(err)) {
      await refundAll(
        context,
        charges.filter(([, subject]) => subject !== network),
      );
      const message = 'The mail server refused this address.';
      throw new Refusal(400, 'email_undeliverable', message);
    }
    await refundAll(context, charges);
    throw new Refusal(503, 'mail_unavailable', 'The code could not be sent.');
  }
  return id;
}

export async function signInWithCode(context, { requestId, code, network }) {
  const { db, clock, settings } = context;
  const thisRequest = eq(signInCodes.id, requestId);
  const [request] = await db
    .update(signInCodes)
    .set({ tries: sql`${signInCodes.tries} + 1` })
    .where(
      and(
        thisRequest,
        lt(signInCodes.tries, TRIES_FOR_A_CODE),
        gt(signInCodes.expiresAt, clock.now()),
      ),
    )
    .returning();
  if (!request) {
    throw new Refusal(400, 'sign_in_code_expired', 'Ask for a new code.');
  }

  const { id, email, tries } = request;
  const matches = eq(signInCodes.codeHmac, codeHmac(settings, id, code));
  const redeemed = await limitGuesses(
    context,
    chargesForGuessing(request),
    async () =>
      (await db.delete(signInCodes).where(and(thisRequest, matches))).rowCount,
  );
  if (!redeemed) {
    throw tries < TRIES_FOR_A_CODE
      ? new Refusal(400, 'sign_in_code_wrong', 'The code is wrong.')
      : new Refusal(
          400,
          'sign_in_code_spent',
          'The code is wrong. Ask for a new one.',
        );
  }

  // A code that was used was wanted, so only unused ones count against sending.
  await refundAll(context, chargesForSending({ ...request, network }));
  const [user] = await db
    .insert(users)
    .values({ email, createdAt: clock.now() })
    .onConflictDoUpdate({ target: users.email, set: { email } })
    .returning();
  return openSession(context, user.id);
}
