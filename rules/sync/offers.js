// An offer is one pushed change, checked. This decides what becomes of it.
import { checkAsNew, checkChange } from '../records/checks.js';
import {
  byKind,
  DECLARATIONS,
  FIELDS,
  isSameValue,
  isWhole,
} from '../records/kinds.js';
import { checkId } from '../records/valueChecks.js';
import { applyAuthoredChange } from './authors.js';
import { applyChange, LIVE } from './changes.js';
import { completeMerge, forwardEdit, undoMerge } from './merges.js';
import {
  unvetoedPart,
  withoutAdminFields,
  writeRefusal,
} from './permissions.js';
import {
  hasStaleStamps,
  hasTimeAfter,
  stampAbove,
  withClockTimes,
} from './stamps.js';
import { isMergedScan } from './views.js';

const APPLIED = { status: 'applied' };
const SUPERSEDED = { status: 'superseded' };
const refused = reason => ({ status: 'refused', reason });

const BLANKS = byKind(kind =>
  Object.fromEntries(FIELDS[kind].map(({ name }) => [name, null])),
);

// A record that is offered again is a copy of a pulled one, which leaves its blanks out.
export function toOffer(kind, given) {
  const offeredAgain = given?.offeredAgain === true;
  const { record: change, reason } = checkChange(
    kind,
    offeredAgain && isWhole(kind, given)
      ? { ...BLANKS[kind], ...given }
      : given,
  );
  if (change?.mergedInto && !change.deletedAt) {
    change.mergedInto = null;
  }
  if (change && !offeredAgain && hasStaleStamps(change)) {
    change.stamps = null;
  }
  return {
    id: typeof given?.id === 'string' ? given.id : null,
    change,
    reason,
    offeredAgain,
    authorId: offeredAgain ? checkId(given.authorId).value : undefined,
  };
}

// A time far ahead would outrank every edit until that day came, so it counts as now. The record
// keeps the times that were claimed, and this gives null if the same change comes again.
function withCredibleTimes(kind, change, stored, { now, latestStamp }) {
  if (!hasTimeAfter(kind, change, latestStamp)) {
    return change;
  }
  const claimed = [
    change.updatedAt,
    change.deletedAt,
    change.restoredAt,
  ].join();
  const credible = time =>
    time > latestStamp ? stampAbove(now, stored) : time;
  return claimed === stored?.claimed
    ? null
    : { ...withClockTimes(kind, change, credible), claimed };
}

// Gives {after}, the record as the change leaves it, or {reason}.
function changedRecord(kind, stored, offer, writer) {
  let { change } = offer;
  let before = stored;
  if (!isWhole(kind, stored)) {
    if (stored && !stored.purgeAt) {
      const restores = change.restoredAt > stored.deletedAt;
      return restores ? { reason: 'restore_expired' } : { after: stored };
    }
    const asNew = checkAsNew(kind, change);
    if (!asNew.ok && !applyChange(kind, stored, change).deletedAt) {
      return stored ? { reason: 'restore_expired' } : asNew;
    }
    change = asNew.record ?? change;
  } else if (
    isMergedScan(kind, stored) &&
    change.updatedAt > stored.updatedAt
  ) {
    // An edit that was waiting when the scan was merged makes it a scan of its own again.
    before = { ...stored, ...LIVE };
  }
  const after = DECLARATIONS[kind].hasAuthor
    ? applyAuthoredChange(kind, before, { ...offer, change }, writer)
    : applyChange(kind, before, change);
  return { after };
}

// A merge into a record that is gone does not happen, and the rest of the change still counts.
async function withPossibleMerge(draft, kind, { change, offeredAgain }) {
  const survivor = await draft.loadSurvivor(kind, change.mergedInto, change.id);
  return survivor && (!survivor.deletedAt || offeredAgain)
    ? { ...change, mergedInto: survivor.id }
    : { ...change, ...LIVE };
}

async function writeStep(draft, kind, step) {
  const { before, after } = step;
  draft.put(kind, after);
  draft.steps[kind].push(step);
  if (!isSameValue(before?.mergedInto, after.mergedInto)) {
    if (before?.mergedInto) {
      await undoMerge(draft, kind, before);
    }
    if (after.mergedInto) {
      completeMerge(draft, kind, after, draft.get(kind, after.mergedInto));
    }
  }
}

// Writes what the offer changes into the draft, and gives its result.
export async function settleOffer(draft, kind, offer, writer) {
  if (offer.reason) {
    return refused(offer.reason);
  }
  const before = draft.get(kind, offer.change.id);
  if (before && before.orgId !== writer.member.orgId) {
    return refused('record_of_another_organization');
  }
  const possible = offer.change.mergedInto
    ? await withPossibleMerge(draft, kind, offer)
    : offer.change;
  const allowed = offer.offeredAgain
    ? withoutAdminFields(kind, possible, writer)
    : possible;
  const change = withCredibleTimes(kind, allowed, before, writer);
  if (!change) {
    return SUPERSEDED;
  }
  const { after, reason } = changedRecord(
    kind,
    before,
    { ...offer, change },
    writer,
  );
  if (reason) {
    return refused(reason);
  }

  const staysMerged =
    DECLARATIONS[kind].unique &&
    after.mergedInto &&
    after.mergedInto === before?.mergedInto;
  const steps = [
    { before, after, offeredAgain: offer.offeredAgain },
    ...(staysMerged ? [await forwardEdit(draft, kind, before, change)] : []),
  ].filter(step => step.after !== step.before);
  if (before?.mergedInto) {
    await draft.loadSurvivor(kind, before.mergedInto);
  }
  const veto = steps
    .map(step => writeRefusal(kind, step, writer))
    .find(Boolean);
  if (veto) {
    const rest = !offer.isRest && unvetoedPart(kind, offer.change, veto);
    if (rest) {
      await settleOffer(
        draft,
        kind,
        { ...offer, change: rest, isRest: true },
        writer,
      );
    }
    return refused(veto);
  }
  if (change.claimed) {
    after.claimed = change.claimed;
  }
  for (const step of steps) {
    await writeStep(draft, kind, step);
  }
  // An edit to a deleted record is kept, but shows only after a restore.
  const isHidden = after.deletedAt && !change.deletedAt;
  return steps.length === 0 || isHidden ? SUPERSEDED : APPLIED;
}
