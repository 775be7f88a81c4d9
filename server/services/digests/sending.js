import { and, eq, inArray, isNull, lte, or } from 'drizzle-orm';
import { listsBy } from '../../../rules/support/listsBy.js';
import { addSeconds, HOUR, MINUTE } from '../../clock.js';
import { users } from '../../db/schema/accounts.js';
import { digests } from '../../db/schema/digests.js';
import { members } from '../../db/schema/organizations.js';
import { digestMail } from '../../mail/digestMail.js';
import { wasAddressRefused } from '../../mail/mailer.js';
import { findOrganization } from '../organizationSummary.js';
import { hmac } from '../secrets.js';
import { spanOfDigest } from './schedule.js';
import { unsubscribeUrl } from './subscriptions.js';
import { tallyFleet } from './tally.js';

// Every step here is a single statement, so no lock or transaction is open while mail is sent.

const HOLD_SECONDS = 10 * MINUTE;
const RETRY_SECONDS = { least: 5 * MINUTE, most: HOUR };

// Holds the due digests of one organization, so that other servers work on others.
// Gives null when none is due.
async function holdNext({ db, clock }) {
  const now = clock.now();
  const isDue = and(
    lte(digests.dueAt, now),
    or(isNull(digests.heldUntil), lte(digests.heldUntil, now)),
  );
  const due = (fields, condition) =>
    db
      .select(fields)
      .from(digests)
      .innerJoin(members, eq(members.id, digests.memberId))
      .where(and(isDue, condition));
  const [next] = await due({ orgId: members.orgId })
    .orderBy(digests.dueAt)
    .limit(1);
  if (!next) {
    return null;
  }
  const ids = due({ id: digests.memberId }, eq(members.orgId, next.orgId)).for(
    'update',
    { of: digests, skipLocked: true },
  );
  const held = await db
    .update(digests)
    .set({ heldUntil: addSeconds(now, HOLD_SECONDS) })
    .where(inArray(digests.memberId, ids))
    .returning();
  return { orgId: next.orgId, held };
}

const isDueAt = ({ memberId }, dueAt) =>
  and(eq(digests.memberId, memberId), eq(digests.dueAt, dueAt));

// Moves a digest on to its next time, and gives its address. Only one server can, and none
// once it was turned off. This comes before the mail, so that a crash never sends it twice.
async function claim({ db }, digest, nextAt) {
  const [claimed] = await db
    .update(digests)
    .set({ dueAt: nextAt, heldUntil: null })
    .from(members)
    .innerJoin(users, eq(users.id, members.userId))
    .where(and(isDueAt(digest, digest.dueAt), eq(members.id, digests.memberId)))
    .returning({ email: users.email });
  return claimed?.email;
}

// Each wait is as long as the digest is late, so they grow.
function putBack({ db, clock }, digest, nextAt) {
  const now = clock.now();
  const { least, most } = RETRY_SECONDS;
  const wait = Math.min(most, Math.max(least, (now - digest.dueAt) / 1000));
  return db
    .update(digests)
    .set({ dueAt: digest.dueAt, heldUntil: addSeconds(now, wait) })
    .where(isDueAt(digest, nextAt));
}

// The same at every try. If only the mail server's "sent" was lost, mail programs drop the copy.
const messageIdOf = (settings, { memberId, dueAt }) =>
  `<${hmac(settings, 'digest', memberId, dueAt)}@${new URL(settings.publicUrl).hostname}>`;

async function deliver(context, digest, facts) {
  const { mailer, settings, log } = context;
  const mail = digestMail({
    ...facts,
    digest,
    unsubscribeUrl: unsubscribeUrl(settings, digest.memberId),
  });
  const nextAt = new Date(facts.tally.until);
  const to = await claim(context, digest, nextAt);
  if (!to || !mail) {
    return;
  }
  try {
    const messageId = messageIdOf(settings, digest);
    await mailer.send({ to, messageId, ...mail }, { patient: true });
  } catch (err) {
    log.error({ err }, 'could not send a summary');
    if (!wasAddressRefused(err)) {
      await putBack(context, digest, nextAt);
    }
  }
}

async function sendHeld(context, { orgId, held }, signal) {
  const { db, clock } = context;
  const organization = held.length > 0 && (await findOrganization(db, orgId));
  if (!organization) {
    return;
  }
  const now = clock.now().getTime();
  const spanOf = digest => spanOfDigest(digest, now);
  const alike = [
    ...listsBy(held, digest => JSON.stringify(spanOf(digest))).values(),
  ];
  const spans = alike.map(([digest]) => spanOf(digest));
  const tallies = await tallyFleet(db, organization, { spans, now, signal });
  for (const [index, tally] of tallies.entries()) {
    for (const digest of alike[index]) {
      signal?.throwIfAborted();
      await deliver(context, digest, { organization, tally, now });
    }
  }
}

// What is left unsent by a failure, or by `signal`, is taken up again when its hold ends.
export async function sendDigests(context, signal) {
  while (!signal?.aborted) {
    const next = await holdNext(context);
    if (!next) {
      return;
    }
    await sendHeld(context, next, signal).catch(err => {
      if (!signal?.aborted) {
        context.log.error({ err }, 'could not make a summary');
      }
    });
  }
}
