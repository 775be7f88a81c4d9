import { AppError } from '../../rules/appError.js';
import { byKind, isWhole, KINDS } from '../../rules/records/kinds.js';
import { applyChange } from '../../rules/sync/changes.js';
import { additionsOf } from '../../rules/sync/merges.js';
import { fromOwnView, ownView } from '../../rules/sync/views.js';
import { openCache } from './cache.js';
import { hasFailed, openOutbox, standingChange } from './outbox.js';
import { upgradeOutbox } from './outboxUpgrade.js';
import { createQueue } from './queue.js';
import { goneRow, toRow } from './rows.js';
import { openStranded } from './stranded.js';

// A refused change, unless it is the only copy of a record.
export const isDiscardable = ({ kind, record, refused }, cache) =>
  Boolean(
    refused &&
    (record.deletedAt || !isWhole(kind, record) || cache.get(kind, record.id)),
  );

function countEntries(entries, cache) {
  const failed = entries.filter(hasFailed);
  return {
    waitingCount: entries.length,
    waitingTestCount: entries.filter(
      ({ kind, record }) => kind === 'tests' && !record.deletedAt,
    ).length,
    failedCount: failed.length,
    discardableCount: failed.filter(entry => isDiscardable(entry, cache))
      .length,
    recordFailure: failed[0]?.failure ?? null,
  };
}

// One member's records on this phone: the outbox laid over the cache.
// `onChange` gets the rows that changed and the outbox's counts.
export async function openReplica(storage, onChange, lastBackedUpAt) {
  const changedIds = byKind(() => new Set());
  const outbox = await openOutbox(storage, (kind, id) =>
    changedIds[kind].add(id),
  );
  const cache = await openCache(storage, (kind, id) =>
    changedIds[kind].add(id),
  );
  await upgradeOutbox({ outbox, cache }, lastBackedUpAt);
  KINDS.forEach(kind => changedIds[kind].clear());
  let strandedChanged = false;
  const stranded = await openStranded(storage, () => (strandedChanged = true));
  const counts = () => ({
    ...countEntries(outbox.all(), cache),
    strandedAssetIds: stranded.assetIds(),
  });
  const inTurn = createQueue();
  let closed = false;

  function recordOf(kind, id) {
    const entry = outbox.get(kind, id);
    const cached = fromOwnView(cache.get(kind, id));
    return entry ? applyChange(kind, cached, standingChange(entry)) : cached;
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

  function snapshot() {
    const waiting = byKind(() => new Set());
    for (const { kind, record } of outbox.all()) {
      waiting[kind].add(record.id).add(record.mergedInto ?? record.id);
    }
    const rows = byKind(kind =>
      cache
        .all(kind)
        .filter(({ id }) => !waiting[kind].has(id))
        .concat([...waiting[kind]].map(id => rowOf(kind, id))),
    );
    return { ...rows, counts: counts() };
  }

  function announce() {
    const hasNews =
      strandedChanged || KINDS.some(kind => changedIds[kind].size > 0);
    if (closed || !hasNews) {
      return;
    }
    strandedChanged = false;
    const rows = byKind(kind =>
      [...changedIds[kind]].map(id => rowOf(kind, id)),
    );
    KINDS.forEach(kind => changedIds[kind].clear());
    onChange({ ...rows, counts: counts() });
  }

  // Every write goes through here, so that none decides on what another is about to change.
  // A quiet change is announced with the next one.
  const change = (work, { quiet } = {}) =>
    inTurn(async () => {
      if (closed) {
        throw new AppError('signed_out');
      }
      try {
        return await work();
      } finally {
        if (!quiet) {
          announce();
        }
      }
    });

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
    snapshot,
    change,
    announce,
    close,
  };
}
