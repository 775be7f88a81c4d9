import { AppError } from '../../rules/appError.js';
import { openCache } from './cache.js';
import { hasFailed, openOutbox } from './outbox.js';
import { createQueue } from './queue.js';
import { byKind, goneRow, isDeleted, KINDS, toRow } from './rows.js';

// A refused change to a record that the server has. The only copy of a record never is.
export const isDiscardable = ({ kind, record, refused }, cache) =>
  Boolean(refused && (record.deletedAt || cache.get(kind, record.id)));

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
export async function openReplica(storage, onChange) {
  const changedIds = byKind(() => new Set());
  const outbox = await openOutbox(storage, (kind, id) =>
    changedIds[kind].add(id),
  );
  const cache = await openCache(storage, (kind, id) =>
    changedIds[kind].add(id),
  );
  const inTurn = createQueue();
  let closed = false;

  function rowOf(kind, id) {
    const entry = outbox.get(kind, id);
    const cached = cache.get(kind, id);
    if (!entry || isDeleted(cached)) {
      return cached ?? goneRow(id);
    }
    if (!hasFailed(entry)) {
      return toRow(kind, entry.record, 'local');
    }
    // A refused delete brings the record back, with the reason.
    const comesBack = entry.refused && entry.record.deletedAt && cached;
    return {
      ...toRow(kind, comesBack ? cached : entry.record, 'failed'),
      failure: entry.failure,
    };
  }

  // Every row, and `findTest` so that the store need not index the tests' ids a second time.
  function snapshot() {
    const entries = outbox.all();
    const waiting = byKind(() => new Map());
    entries.forEach(({ kind, record: { id } }) =>
      waiting[kind].set(id, rowOf(kind, id)),
    );
    const rows = byKind(kind => {
      const coversCache = [...waiting[kind].keys()].some(id =>
        cache.get(kind, id),
      );
      const cached = coversCache
        ? cache.all(kind).filter(({ id }) => !waiting[kind].has(id))
        : cache.all(kind);
      return cached.concat([...waiting[kind].values()]);
    });
    const findCached = cache.freeze('tests');
    return {
      ...rows,
      findTest: id => waiting.tests.get(id) ?? findCached(id),
      counts: countEntries(entries, cache),
    };
  }

  function announce() {
    if (closed || KINDS.every(kind => changedIds[kind].size === 0)) {
      return;
    }
    const rows = byKind(kind =>
      [...changedIds[kind]].map(id => rowOf(kind, id)),
    );
    KINDS.forEach(kind => changedIds[kind].clear());
    onChange({ ...rows, counts: countEntries(outbox.all(), cache) });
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

  return { outbox, cache, rowOf, snapshot, change, announce, close };
}
