import { AppError } from '../../rules/appError.js';
import { stampAbove } from './clock.js';
import { newEntry } from './outbox.js';
import { isDiscardable } from './replica.js';
import { isDeleted, isLive, KINDS, toRecord } from './rows.js';

export const UNDO_MS = 6000;
// The offer to undo appears a moment after the delete, and so ends a moment later.
const HOLD_MS = UNDO_MS + 1000;

// What the user changes. Each call resolves once the change is on disk.
export function createEdits(
  { replica, clock, serverClock, held },
  requestSync,
) {
  const { outbox } = replica;

  function entryFor(kind, fields, now) {
    const edited = replica.rowOf(kind, fields.id);
    // A delete always wins, so this change would vanish without a word.
    if (isDeleted(edited)) {
      throw new AppError(kind === 'assets' ? 'asset_deleted' : 'test_deleted');
    }
    return newEntry(kind, {
      ...toRecord(kind, fields),
      updatedAt: stampAbove(now, edited),
    });
  }

  // `build(now)` gives {assets, tests}. It runs in turn with other writes, so it sees their results.
  const save = build =>
    replica.change(async () => {
      const now = serverClock.stamp();
      const records = build(now);
      await outbox.put(
        KINDS.flatMap(kind =>
          (records[kind] ?? []).map(fields => entryFor(kind, fields, now)),
        ),
      );
      requestSync();
      return records;
    });

  function release(id) {
    held.get(id)?.cancel();
    held.delete(id);
    requestSync();
  }

  // The hold is not stored: a restart ends the chance to undo.
  const deleteTest = id =>
    replica.change(async () => {
      if (!isLive(replica.rowOf('tests', id))) {
        return;
      }
      const now = serverClock.stamp();
      held.set(id, {
        replaced: outbox.get('tests', id),
        cancel: clock.after(HOLD_MS, () => release(id)),
      });
      try {
        await outbox.put([entryFor('tests', { id, deletedAt: now }, now)]);
      } catch (error) {
        release(id);
        throw error;
      }
    });

  const undoDelete = id =>
    replica.change(async () => {
      const hold = held.get(id);
      const deletion = outbox.get('tests', id);
      if (!hold || !deletion) {
        throw new AppError('undo_expired');
      }
      // The delete must not leave while it is being taken back.
      hold.cancel();
      try {
        await (hold.replaced
          ? outbox.put([hold.replaced])
          : outbox.remove([deletion]));
      } finally {
        release(id);
      }
    });

  const discardRefused = () =>
    replica.change(() =>
      outbox.remove(
        outbox.all().filter(entry => isDiscardable(entry, replica.cache)),
      ),
    );

  return { save, deleteTest, undoDelete, discardRefused };
}
