// Someone who was alone in an organization may bring its records to the team that they join.
import { byKind, DECLARATIONS, FIELDS, KINDS } from '../records/kinds.js';
import { createDraft } from './draft.js';
import { mergeTwins } from './duplicates.js';
import { followMergedParents } from './merges.js';
import { withPurgeTimes } from './purge.js';
import { sharingOf } from './sharedGroups.js';
import { toStamp } from './stamps.js';

// As a test's first version, this is before every connection's acceptance, so none gets the test.
export const NEVER_SHARED = 0;

const fieldsOf = writer =>
  byKind(kind =>
    Object.fromEntries(
      FIELDS[kind]
        .filter(field => field.writer === writer)
        .map(({ name }) => [name, null]),
    ),
  );

// What doesn't come along. The bringer is no admin of the team, and a former teammate could not
// erase their coordinates there.
export const CLEARED_IN_ALL = fieldsOf('admin');
export const CLEARED_IN_OTHERS = fieldsOf('author');

// For tests that were still waiting on a phone when their maker brought the others.
export function keepEarlierTestsUnshared(tests, member) {
  for (const test of member.broughtFrom ? tests : []) {
    if (test.createdAt < toStamp(member.joinedAt)) {
      test.firstVersion ??= NEVER_SHARED;
    }
  }
}

// The {writes} that merge brought records with the team's, once `source` (see planPush) holds both.
// `brought` has the live ones of each kind that has a unique key.
export async function planMergesAfterBringing(
  brought,
  { member, connections, now },
  source,
) {
  const draft = createDraft(member.orgId, source);
  const sharing = await sharingOf(member.orgId, connections, draft);
  const writer = { member, sharing, now: toStamp(now) };
  for (const kind of KINDS) {
    const { unique, parent } = DECLARATIONS[kind];
    if (unique) {
      draft.steps[kind] = brought[kind].map(after => ({ after }));
      await mergeTwins(draft, kind, writer);
    }
    if (parent) {
      await followMergedParents(draft, kind);
    }
  }
  return { writes: withPurgeTimes(byKind(draft.written), now) };
}
