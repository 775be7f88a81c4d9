import { byKind, KINDS } from '../../../rules/records/kinds.js';
import { chunksOf } from '../chunks.js';
import { KEYS_PER_CALL } from '../storage/disk.js';
import { FORMAT_VERSION } from '../storage/keys.js';

export const MAX_TRIES = 5;

// `record` is a change: all of a new record, or what was edited in one. An entry may also have:
//   failure, refused   why its last push failed, and whether the server refused this very record
//   offeredAgain       it gives a restored server the whole record back
//   isCopy             it was offered again, and holds no unsent edit
//   replaces           for an edit made in release 1.0, the values that it was made over
//   lifts              for each stamp that overruled a clock that was behind, by how many ms
export const newEntry = (kind, record) => ({
  format: FORMAT_VERSION,
  kind,
  record,
  tries: 0,
});

export const withNewTries = ({ refused, failure, ...entry }) => ({
  ...entry,
  tries: 0,
});

// A delete, merge or restore that the server refused has not happened.
export function effectiveChange({ record, refused }) {
  const { deletedAt, restoredAt, mergedInto, ...edits } = record;
  return refused ? edits : record;
}

// Sending a refused record again would get the same answer, so it fails at once.
export const hasFailed = entry =>
  entry.refused === true || entry.tries >= MAX_TRIES;

export const isLiveTest = ({ kind, record }) =>
  kind === 'tests' && !record.deletedAt;

// Changes made on this phone that no pull has shown yet, one stored value each.
// Memory follows the disk, so an entry exists only once it would survive a restart.
export async function openOutbox({ disk, keys, crashes }, onChange) {
  const entries = byKind(() => new Map());
  const keyOf = ({ kind, record }) => keys.outboxEntry(kind, record.id);
  // Kept apart, so that a save need not go through all that waits.
  const [merges, failed, liveTests] = [new Set(), new Set(), new Set()];
  const subsets = new Map([
    [merges, entry => entry.record.mergedInto],
    [failed, hasFailed],
    [liveTests, isLiveTest],
  ]);

  // A waiting merge also shows in its survivor, so this gives the ids of all the rows that change.
  function replace(kind, id, entry) {
    const old = entries[kind].get(id);
    if (entry) {
      entries[kind].set(id, entry);
    } else {
      entries[kind].delete(id);
    }
    subsets.forEach((belongs, subset) => {
      subset.delete(old);
      if (entry && belongs(entry)) {
        subset.add(entry);
      }
    });
    return [id, old?.record.mergedInto, entry?.record.mergedInto].filter(
      Boolean,
    );
  }

  for (const text of await disk.readTexts(
    await disk.keysUnder(keys.outboxPrefix),
  )) {
    try {
      const entry = JSON.parse(text);
      replace(entry.kind, entry.record.id, entry);
    } catch (error) {
      crashes.record('outbox_entry_unreadable', error);
    }
  }

  async function put(list) {
    for (const chunk of chunksOf(list, KEYS_PER_CALL)) {
      await disk.write(chunk.map(entry => [keyOf(entry), entry]));
      for (const entry of chunk) {
        const { kind, record } = entry;
        replace(kind, record.id, entry).forEach(id => onChange(kind, id));
      }
    }
  }

  async function remove(list) {
    for (const chunk of chunksOf(list, KEYS_PER_CALL)) {
      await disk.remove(chunk.map(keyOf));
      for (const { kind, record } of chunk) {
        replace(kind, record.id).forEach(id => onChange(kind, id));
      }
    }
  }

  return {
    get: (kind, id) => entries[kind].get(id),
    // False once the record has been changed again, or has gone.
    holds: entry => entries[entry.kind].get(entry.record.id) === entry,
    all: () => [].concat(...KINDS.map(kind => [...entries[kind].values()])),
    size: () => KINDS.reduce((sum, kind) => sum + entries[kind].size, 0),
    liveTestCount: () => liveTests.size,
    failed: () => [...failed],
    mergesInto: (kind, id) =>
      [...merges].filter(
        entry =>
          entry.kind === kind && effectiveChange(entry).mergedInto === id,
      ),
    put,
    remove,
  };
}
