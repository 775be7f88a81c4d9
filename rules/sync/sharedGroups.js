// A group is shared once it is chosen for a connection, even one that is still pending.
// `sharing` is {connections, survivorOf}: the open connections, each with our `share`, and a
// function from a kind and an id to that record, or to the one that it was merged into.
import { choosersOf, shareOf, sideOf } from '../accounts/shares.js';
import { isSameValue, isWhole } from '../records/kinds.js';

// The `sharing` of a push.
export async function sharingOf(orgId, open, draft) {
  const connections = open.map(connection => ({
    id: connection.id,
    share: shareOf(connection, sideOf(connection, orgId)),
  }));
  if (connections.some(({ share }) => share?.groupIds)) {
    draft.remember('groups', await draft.source.groups());
  }
  const survivorOf = (kind, id) => draft.get(kind, draft.survivorOf(kind, id));
  return { connections, survivorOf };
}

// The shared group that a record is, or is in.
function sharedGroupOf(kind, record, { connections, survivorOf }) {
  const group =
    kind === 'groups'
      ? record
      : record?.groupId && survivorOf('groups', record.groupId);
  return group && choosersOf(connections, group.id).length > 0
    ? group
    : undefined;
}

// Whether a step renames, deletes or restores a shared group, moves an existing asset into one,
// or makes or undoes a merge across the edge of one.
export function changesSharing(kind, { before, after }, sharing) {
  if (kind === 'tests') {
    return false;
  }
  const groupIdOf = record => sharedGroupOf(kind, record, sharing)?.id;
  const groupId = groupIdOf(after);
  const partnerIds = isSameValue(before?.mergedInto, after.mergedInto)
    ? []
    : [before?.mergedInto, after.mergedInto].filter(Boolean);
  if (
    partnerIds.some(id => groupIdOf(sharing.survivorOf(kind, id)) !== groupId)
  ) {
    return true;
  }
  if (!groupId || !isWhole(kind, before)) {
    return false;
  }
  return kind === 'groups'
    ? before.name !== after.name || !before.deletedAt !== !after.deletedAt
    : groupIdOf(before) !== groupId;
}

// Whether the same connections see both records, so that merging them shows nobody more.
export function haveOneAudience(kind, pair, sharing) {
  const [first, second] = pair.map(record => {
    const group = sharedGroupOf(kind, record, sharing);
    // Nobody sees a deleted group, until it is restored.
    return group?.deletedAt
      ? [group.id]
      : choosersOf(sharing.connections, group?.id).map(({ id }) => id);
  });
  return isSameValue(first, second);
}
