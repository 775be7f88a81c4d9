import { mayChangeTest } from '../../rules/accounts/roles.js';
import { DECLARATIONS, FIELDS, KINDS } from '../../rules/records/kinds.js';
import { applyChange } from '../../rules/sync/changes.js';
import { fromOwnView, isMergedScan, ownView } from '../../rules/sync/views.js';
import { FORMS } from './cache/cacheFormat.js';
import { forEachChunk } from './chunks.js';
import { KEYS_PER_CALL } from './storage/disk.js';
import { newEntry } from './outbox/outbox.js';

// The record as it was entered: without a row's additions, with null for what was cleared, and
// under the parent that was chosen.
function enteredRecord(kind, row) {
  const { was, purgeAt, movedFrom, ...record } = fromOwnView(
    ownView(kind, fromOwnView(row)),
  );
  for (const { name, stamp } of FIELDS[kind]) {
    if (record.stamps?.[stamp]) {
      record[name] ??= null;
    }
  }
  return movedFrom
    ? { ...record, [DECLARATIONS[kind].parent.field]: movedFrom }
    : record;
}

// The server was restored from a backup, so this phone may hold records, deletes and restores
// that it has lost. The stamps go with them, so the server takes only what it lacks.
export async function offerCacheAgain({ replica, formerMemberIds }, member) {
  const { outbox, cache } = replica;

  function entriesFor(kind, row) {
    const cached = enteredRecord(kind, row);
    if (formerMemberIds.includes(cached.authorId)) {
      cached.authorId = member.id;
    }
    if (cached.authorId && !mayChangeTest(member, cached)) {
      return [];
    }
    const waiting = outbox.get(kind, row.id);
    const record = waiting ? applyChange(kind, cached, waiting.record) : cached;
    return [
      {
        ...newEntry(kind, record),
        offeredAgain: true,
        isCopy: waiting?.isCopy ?? !waiting,
      },
    ];
  }

  for (const kind of KINDS) {
    await forEachChunk(cache.packed(kind), KEYS_PER_CALL, packed =>
      outbox.put(
        packed
          .map(FORMS[kind].unpack)
          .filter(row => !row.sharedBy && !isMergedScan(kind, row))
          .flatMap(row => entriesFor(kind, row)),
      ),
    );
  }
  await cache.clear();
}
