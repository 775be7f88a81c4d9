import { chunksOf } from './chunks.js';
import { KEYS_PER_CALL } from './disk.js';
import { byKind } from './rows.js';

export const MAX_TRIES = 5;

export const newEntry = (kind, record) => ({ kind, record, tries: 0 });

// Sending a refused record again would get the same answer, so it fails at once.
export const hasFailed = entry =>
  entry.refused === true || entry.tries >= MAX_TRIES;

// Changes made on this phone that no pull has shown yet, one stored value each.
// Memory follows the disk, so an entry exists only once it would survive a restart.
export async function openOutbox({ disk, keys, crashes }, onChange) {
  const entries = byKind(() => new Map());
  const keyOf = ({ kind, record }) => keys.outboxEntry(kind, record.id);

  for (const text of await disk.readTexts(
    await disk.keysUnder(keys.outboxPrefix),
  )) {
    try {
      const entry = JSON.parse(text);
      entries[entry.kind].set(entry.record.id, entry);
    } catch (error) {
      crashes.record('outbox_entry_unreadable', error);
    }
  }

  async function put(list) {
    for (const chunk of chunksOf(list, KEYS_PER_CALL)) {
      await disk.write(chunk.map(entry => [keyOf(entry), entry]));
      for (const entry of chunk) {
        entries[entry.kind].set(entry.record.id, entry);
        onChange(entry.kind, entry.record.id);
      }
    }
  }

  async function remove(list) {
    for (const chunk of chunksOf(list, KEYS_PER_CALL)) {
      await disk.remove(chunk.map(keyOf));
      for (const { kind, record } of chunk) {
        entries[kind].delete(record.id);
        onChange(kind, record.id);
      }
    }
  }

  return {
    get: (kind, id) => entries[kind].get(id),
    // False once the record has been changed again, or has gone.
    holds: entry => entries[entry.kind].get(entry.record.id) === entry,
    all: () => [...entries.assets.values(), ...entries.tests.values()],
    put,
    remove,
  };
}
