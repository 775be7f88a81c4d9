import { isAdmin } from '../accounts/roles.js';
import { LIMITS } from '../limits.js';
import { byKind, DECLARATIONS, KINDS } from '../records/kinds.js';
import { Refusal } from '../support/refusal.js';
import { keepEarlierTestsUnshared } from './bringing.js';
import { carryToOtherScans, mergeTwins } from './duplicates.js';
import { createDraft } from './draft.js';
import { followMergedParents } from './merges.js';
import { settleOffer, toOffer } from './offers.js';
import { withPurgeTimes } from './purge.js';
import { sharingOf } from './sharedGroups.js';
import { CLOCK_TOLERANCE_MS, latestCredibleStamp, toStamp } from './stamps.js';
import { keepTestedBatteries } from './testedBatteries.js';

const listsOf = body => byKind(kind => body?.[kind] ?? []);

// Throws if the whole push is to be turned away.
export function checkPushBody(body, member, now) {
  const lists = Object.values(listsOf(body));
  if (!body?.memberId || !lists.every(Array.isArray)) {
    const message = `Send a memberId, with ${KINDS.join(', ')} as lists.`;
    throw new Refusal(400, 'bad_request', message);
  }
  if (body.memberId !== member.id) {
    const message = 'The memberId is not yours.';
    throw new Refusal(403, 'push_of_another_member', message);
  }
  if (lists.flat().length > LIMITS.pushBatch) {
    const message = `Send at most ${LIMITS.pushBatch} records at once.`;
    throw new Refusal(413, 'push_too_large', message);
  }
  if (Math.abs(Date.parse(body.sentAt) - now) > CLOCK_TOLERANCE_MS) {
    const message = 'Your clock is wrong. Correct the times and send again.';
    throw new Refusal(409, 'clock_wrong', message);
  }
}

// Needs nothing that is stored, so it runs before any lock is taken.
export function checkPush(body) {
  const lists = listsOf(body);
  return byKind(kind => lists[kind].map(given => toOffer(kind, given)));
}

async function settleKind(draft, kind, offers, writer) {
  const { unique, parent } = DECLARATIONS[kind];
  await draft.load(
    kind,
    offers.flatMap(({ change }) => change?.id ?? []),
  );
  // A merge may name a record that the same push makes.
  const merges = offers.filter(({ change }) => change?.mergedInto);
  const outcomes = new Map();
  for (const offer of [
    ...offers.filter(each => !merges.includes(each)),
    ...merges,
  ]) {
    outcomes.set(offer, await settleOffer(draft, kind, offer, writer));
  }
  if (unique) {
    await mergeTwins(draft, kind, writer);
  }
  if (parent) {
    await followMergedParents(draft, kind);
  }
  return offers.map(offer => {
    const outcome = outcomes.get(offer);
    const mergedInto =
      !outcome.reason && draft.get(kind, offer.change.id).mergedInto;
    return mergedInto
      ? { id: offer.id, status: 'merged', mergedInto }
      : { id: offer.id, ...outcome };
  });
}

// Decides a push, and gives each kind's {results, writes}. `source` reads the stored records:
//   withIds(kind, ids) -> those records, whoever owns them
//   mergedAmong(kind, ids) -> the same, but only those that are merged
// and of the member's organization:
//   withKeys(kind, keys) -> at least the live records with those unique keys
//   childrenOf(kind, parentIds) -> the records that belong to those parents, deleted ones too
//   testedAt(times) -> at least the tests with those testers' times, deleted ones too
//   groups() -> every group, deleted ones too
//   team() -> every member that it has had, with the `userId` of those who have an account
// `connections` are the organization's pending and accepted ones.
export async function planPush(offers, call, source) {
  const { member, organization, connections, now } = call;
  const isRecovery =
    organization.epoch !== organization.firstEpoch &&
    offers.tests.some(offer => offer.offeredAgain);
  const draft = createDraft(member.orgId, source);
  const writer = {
    member,
    sharing: await sharingOf(member.orgId, connections, draft),
    now: toStamp(now),
    latestStamp: latestCredibleStamp(now.getTime()),
    team: isRecovery ? await source.team() : null,
  };
  const results = {};
  for (const kind of KINDS) {
    results[kind] = await settleKind(draft, kind, offers[kind], writer);
  }
  if (isAdmin(member)) {
    await carryToOtherScans(draft);
  }
  await keepTestedBatteries(draft);

  const writes = withPurgeTimes(byKind(draft.written), now);
  keepEarlierTestsUnshared(writes.tests, member);
  return { results, writes };
}

// A restored server may lack a record that an edit is for, and would take the edit for all of it.
// So a phone whose cursor is from before the restore has to offer its whole records first.
export function checkPushCursor({ since }, { epoch }) {
  if (since && !String(since).startsWith(epoch)) {
    const message = 'The server was restored. Pull, and then send again.';
    throw new Refusal(409, 'server_restored', message);
  }
}
