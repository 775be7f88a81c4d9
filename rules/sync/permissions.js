// Every veto on a push is in this file. `writer` is described in push.js.
import { isAdmin, mayChangeTest } from '../accounts/roles.js';
import { byKind, DECLARATIONS, FIELDS, isSameValue } from '../records/kinds.js';

const ADMIN_FIELDS = byKind(kind =>
  FIELDS[kind].filter(field => field.writer === 'admin'),
);

// Why the writer may not turn `before` (absent for a new record) into `after`, or null.
// It covers edits, deletes, restores and the merges that people ask for.
export function writeRefusal(kind, { before, after }, { member }) {
  if (DECLARATIONS[kind].hasAuthor && !mayChangeTest(member, after)) {
    return 'test_of_another_member';
  }
  const needsAdmin = ADMIN_FIELDS[kind].some(
    ({ name }) => !isSameValue(before?.[name], after[name]),
  );
  return needsAdmin && !isAdmin(member) ? 'admin_only' : null;
}

// Whether two records with one VIN or name may become one unasked. After the server is restored,
// a record that someone had brought back from a merge arrives as if it were new.
export function mayMergeUnasked({ older, newer, offeredAgain }) {
  return !(offeredAgain && (older.restoredAt || newer.restoredAt));
}
