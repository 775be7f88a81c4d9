// What a push does about records that stand for one thing.
import { listsBy } from '../support/listsBy.js';
import { uniqueKey } from '../records/kinds.js';
import { isSameTest } from '../standing/scans.js';
import { readTesterCode, writeTesterCode } from '../testerCode.js';
import { withChange } from './changes.js';
import { completeMerge, olderFirst } from './merges.js';
import { mayMergeUnasked } from './permissions.js';
import { stampAbove } from './stamps.js';

// Only taking a VIN or a name starts a merge, so one that was undone stays undone.
function takesKey(kind, { before, after }) {
  const key = uniqueKey(kind, after);
  const wasDeleted = before?.deletedAt && !before.mergedInto;
  return key && (wasDeleted || key !== uniqueKey(kind, before));
}

export async function mergeTwins(draft, kind, writer) {
  const arrivals = draft.steps[kind].filter(step => takesKey(kind, step));
  if (arrivals.length === 0) {
    return;
  }
  const idsByKey = new Map(
    arrivals.map(({ after }) => [uniqueKey(kind, after), new Set()]),
  );
  const stored = await draft.source.withKeys(kind, [...idsByKey.keys()]);
  for (const record of draft
    .remember(kind, stored)
    .concat(draft.written(kind))) {
    idsByKey.get(uniqueKey(kind, record))?.add(record.id);
  }

  // One by one, so that each meets only what is left of those before it.
  const toCome = new Set(arrivals.map(({ after }) => after.id));
  for (const { after, offeredAgain } of arrivals) {
    toCome.delete(after.id);
    const twins = [...idsByKey.get(uniqueKey(kind, after))]
      .map(id => draft.get(kind, id))
      .filter(twin => !twin.deletedAt && !toCome.has(twin.id))
      .sort(olderFirst);
    const arrival = twins.find(({ id }) => id === after.id);
    const pair = (arrival ? twins : [])
      .filter(twin => twin !== arrival)
      .map(twin => [twin, arrival].sort(olderFirst))
      .find(([older, newer]) =>
        mayMergeUnasked({ kind, older, newer, offeredAgain }, writer),
      );
    if (pair) {
      const [older, newer] = pair;
      const deletedAt = pair.reduce(stampAbove, writer.now);
      completeMerge(draft, kind, withChange(kind, newer, { deletedAt }), older);
    }
  }
}

const decoded = test => ({ ...test, ...readTesterCode(test.rawCode).reading });

// A scan made after the delete is a new test. A restore brings back what that delete took.
function changeForScan(scan, { before, after }) {
  if (after.deletedAt) {
    const isTaken = !scan.deletedAt && scan.createdAt <= after.deletedAt;
    return isTaken ? { deletedAt: after.deletedAt } : {};
  }
  return scan.deletedAt === before.deletedAt
    ? { restoredAt: after.restoredAt }
    : {};
}

// An admin deletes or restores a test with every scan of it, also those that their phone lacks.
export async function carryToOtherScans(draft) {
  const turns = draft.steps.tests
    .filter(
      ({ before, after, offeredAgain }) =>
        !offeredAgain &&
        after.rawCode &&
        Boolean(before?.deletedAt) !== Boolean(after.deletedAt),
    )
    .map(step => ({ step, test: decoded(draft.get('tests', step.after.id)) }));
  if (turns.length === 0) {
    return;
  }
  const stored = await draft.source.testedAt(
    turns.map(({ test }) => test.testedAt),
  );
  const byCode = listsBy(
    draft.remember('tests', stored).map(decoded),
    writeTesterCode,
  );
  for (const { step, test } of turns) {
    const candidates = byCode.get(writeTesterCode(test)) ?? [];
    for (const { id } of candidates.filter(each => isSameTest(each, test))) {
      const scan = draft.get('tests', id);
      const changed = withChange('tests', scan, changeForScan(scan, step));
      if (changed !== scan) {
        draft.put('tests', changed);
      }
    }
  }
}
