import { AppError } from '../../rules/support/appError.js';
import { byKind, isWhole, KINDS } from '../../rules/records/kinds.js';
import { giveWay } from '../../rules/support/slices.js';
import { applyChange } from '../../rules/sync/changes.js';
import { additionsOf } from '../../rules/sync/merges.js';
import { fromOwnView, ownView } from '../../rules/sync/views.js';
import { openCache } from './cache/cache.js';
import { forEachChunk } from './chunks.js';
import { createFeed } from './feed.js';
import { hasFailed, openOutbox, effectiveChange } from './outbox/outbox.js';
import { upgradeOutbox } from './outbox/outboxUpgrade.js';
import { createQueue } from './queue.js';
import { goneRow, toRow } from './rows.js';
import { openStoredSummaries } from './cache/storedSummaries.js';
import { openStranded } from './outbox/stranded.js';

// Fewer records than this are summed up as quickly as their summaries would be read.
const FEWEST_WITH_SUMMARIES = 500;

// A refused change, unless it is the only copy of a record.
export const isDiscardable = ({ kind, record, refused }, cache) =>
  Boolean(
    refused &&
    (record.deletedAt || !isWhole(kind, record) || cache.get(kind, record.id)),
  );

function countEntries(outbox, cache) {
  const failed = outbox.failed();
  return {
    waitingCount: outbox.size(),
    waitingTestCount: outbox.liveTestCount(),
    failedCount: failed.length,
    discardableCount: failed.filter(entry => isDiscardable(entry, cache))
      .length,
    recordFailure: failed[0]?.failure ?? null,
  };
}

// One member's records on this phone: the outbox laid over the cache.
// `onChange` gets the rows that changed and the outbox's counts.
export async function openReplica(storage, onChange, lastBackedUpAt) {
  // Ids to announce, each with whether it is new to this phone.
  const changes = byKind(() => new Map());
  const summaries = await openStoredSummaries(storage);
  const ofRecords = { ...storage, disk: summaries.recordsDisk };
  const outbox = await openOutbox(ofRecords, (kind, id) =>
    changes[kind].set(id, false),
  );
  const cache = await openCache(ofRecords, (kind, id, isNew) =>
    changes[kind].set(
      id,
      isNew && !outbox.get(kind, id) && !changes[kind].has(id),
    ),
  );
  await upgradeOutbox({ outbox, cache }, lastBackedUpAt);
  KINDS.forEach(kind => changes[kind].clear());
  let strandedChanged = false;
  const stranded = await openStranded(storage, () => (strandedChanged = true));
  const counts = () => ({
    ...countEntries(outbox, cache),
    strandedAssetIds: stranded.assetIds(),
  });
  const inTurn = createQueue();
  let closed = false;

  function recordOf(kind, id) {
    const entry = outbox.get(kind, id);
    const cached = fromOwnView(cache.get(kind, id));
    return entry ? applyChange(kind, cached, effectiveChange(entry)) : cached;
  }

  // With what the merges that are waiting will add to it.
  function mergedRecordOf(kind, id, path = []) {
    return outbox
      .mergesInto(kind, id)
      .filter(({ record }) => !path.includes(record.id))
      .map(({ record }) => mergedRecordOf(kind, record.id, [...path, id]))
      .reduce(
        (kept, merged) =>
          kept && { ...kept, ...additionsOf(kind, kept, merged) },
        recordOf(kind, id),
      );
  }

  function rowOf(kind, id) {
    const entry = outbox.get(kind, id);
    if (!entry && outbox.mergesInto(kind, id).length === 0) {
      return cache.get(kind, id) ?? goneRow(id);
    }
    const record = mergedRecordOf(kind, id);
    // An edit shows once its record has been pulled.
    if (!record?.deletedAt && !isWhole(kind, record)) {
      return goneRow(id);
    }
    if (!entry || !hasFailed(entry)) {
      return toRow(kind, ownView(kind, record), 'local');
    }
    return {
      ...toRow(kind, ownView(kind, record), 'failed'),
      failure: entry.failure,
      ...(entry.refused && entry.record.deletedAt && { refusedDelete: true }),
    };
  }

  // The tombstones that can still be restored.
  async function deletedRows(kind, now) {
    const waiting = outbox
      .all()
      .filter(entry => entry.kind === kind && entry.record.deletedAt);
    const records = [
      ...(await cache.deleted(kind)),
      ...waiting.map(({ record }) => record),
    ];
    return [...new Set(records.map(({ id }) => id))]
      .map(id => rowOf(kind, id))
      .filter(row => row.was && !(row.purgeAt <= now));
  }

  const feed = createFeed({ outbox, cache, rowOf });
  const tell = rows =>
    closed || onChange({ ...rows, unread: cache.unread(), counts: counts() });

  // Summaries of a cache that could not be read say nothing of what is left.
  const tellAll = () =>
    tell({
      ...feed.allRows(),
      opens: true,
      summaries: cache.cursor() && summaries.parts(),
    });

  // Announces what has been read, and then reads the older tests. Every write waits for those.
  function start() {
    inTurn(async () => {
      while (cache.unread() && !closed) {
        await giveWay();
        const lines = await cache.readMore();
        await giveWay();
        if (lines) {
          tell(feed.olderRows(lines));
        } else {
          tellAll();
        }
      }
    });
    tellAll();
  }

  async function announce() {
    const parts = feed.partsOf(changes);
    if (strandedChanged && parts.length === 0) {
      tell(feed.changedRows(changes, {}));
    }
    await forEachChunk(parts, 1, ([ids]) =>
      tell(feed.changedRows(changes, ids)),
    );
    strandedChanged = false;
    KINDS.forEach(kind => changes[kind].clear());
  }

  // Every write goes through here, so that none decides on what another is about to change.
  const change = work =>
    inTurn(async () => {
      if (closed) {
        throw new AppError('signed_out');
      }
      try {
        return await work();
      } finally {
        await announce();
      }
    });

  // `partsNow()` is asked between writes, when the store has heard of them all. It gives null unless they are whole.
  const storeSummaries = partsNow =>
    inTurn(() => {
      // Left as they are in a cache that has shrunk, they would outlive an ended connection's tests.
      const areWanted =
        cache.size() >= FEWEST_WITH_SUMMARIES || summaries.areOnDisk();
      const parts = !closed && areWanted && partsNow();
      return parts && summaries.store(parts);
    }).catch(error => storage.crashes.record('summaries_not_stored', error));

  // Resolves once the write in progress has ended.
  function close() {
    closed = true;
    return inTurn(() => {});
  }

  return {
    outbox,
    cache,
    stranded,
    rowOf,
    deletedRows,
    start,
    change,
    storeSummaries,
    close,
  };
}
