// Every veto on a push is in this file. `writer` is described in push.js.
import { isAdmin, mayChangeTest } from '../accounts/roles.js';
import { byKind, DECLARATIONS, FIELDS, isSameValue } from '../records/kinds.js';
import { withoutItemStamps } from './itemStamps.js';
import { changesSharing, haveOneAudience } from './sharedGroups.js';
import { firstStamp, NEVER } from './stamps.js';

const ADMIN_FIELDS = byKind(kind =>
  FIELDS[kind].filter(field => field.writer === 'admin'),
);

// Why the writer may not turn `before` (absent for a new record) into `after`, or null.
// It covers edits, deletes, restores and the merges that people ask for.
export function writeRefusal(kind, step, { member, sharing }) {
  const { before, after, forwarded } = step;
  if (DECLARATIONS[kind].hasAuthor && !mayChangeTest(member, after)) {
    return 'test_of_another_member';
  }
  const needsAdmin = ADMIN_FIELDS[kind].some(
    ({ name }) => !isSameValue(before?.[name], after[name]),
  );
  if (needsAdmin && !isAdmin(member)) {
    return 'admin_only';
  }
  if (!changesSharing(kind, step, sharing)) {
    return null;
  }
  if (!isAdmin(member)) {
    return 'shared_group_admin_only';
  }
  // An admin who had not heard of a merge did not mean to share the other asset's tests too.
  return forwarded && kind === 'assets' ? 'merged_before_sharing' : null;
}

const SHARING_VETOES = ['shared_group_admin_only', 'merged_before_sharing'];

// A group may have been shared while the writer was offline. The rest of their change still
// counts then, and this gives it. For any other veto it gives null.
export function unvetoedPart(kind, change, veto) {
  const { deletedAt, mergedInto, restoredAt, ...rest } = change;
  const field = kind === 'groups' ? 'name' : 'groupId';
  return SHARING_VETOES.includes(veto) ? { ...rest, [field]: undefined } : null;
}

// A technician's copy of a lost record comes back without the fields that only admins write.
// They get the earliest stamp, so that an admin's copy still brings them.
export function withoutAdminFields(kind, change, { member }) {
  const fields = ADMIN_FIELDS[kind].filter(
    ({ name }) => change[name] !== undefined,
  );
  if (isAdmin(member) || fields.length === 0) {
    return change;
  }
  const allowed = {
    ...change,
    stamps: { ...change.stamps, first: firstStamp(change) },
  };
  for (const field of fields) {
    allowed[field.name] = undefined;
    allowed.stamps = {
      ...withoutItemStamps(allowed.stamps, field),
      [field.stamp]: NEVER,
    };
  }
  return allowed;
}

// Whether two records with one VIN or name may become one unasked. After the server is restored,
// a record that someone had brought back from a merge arrives as if it were new.
export function mayMergeUnasked(pair, { sharing }) {
  const { kind, older, newer, offeredAgain } = pair;
  return (
    !(offeredAgain && (older.restoredAt || newer.restoredAt)) &&
    haveOneAudience(kind, [older, newer], sharing)
  );
}
