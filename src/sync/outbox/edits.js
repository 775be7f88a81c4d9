import { DAY_MS } from '../../../rules/standing/history.js';
import { LIMITS } from '../../../rules/limits.js';
import { KINDS } from '../../../rules/records/kinds.js';
import { withChange } from '../../../rules/sync/changes.js';
import {
  stampAbove,
  toStamp,
  withClockTimes,
} from '../../../rules/sync/stamps.js';
import { newEntry, effectiveChange } from './outbox.js';
import { isDiscardable } from '../replica.js';
import { keepingTestedBatteries } from './testedBatteries.js';

// What the user changes. Each call resolves once the change is on disk.
export function createEdits({ replica, serverClock }, requestSync) {
  const { outbox, cache } = replica;

  // One entry gathers all the waiting changes to a record, each field with its own stamp.
  function entryFor(kind, change, { stamp: now, liftMs }) {
    const waiting = outbox.get(kind, change.id);
    const stamp = [cache.get(kind, change.id), waiting?.record].reduce(
      stampAbove,
      now,
    );
    const stamped = withClockTimes(kind, { ...change, updatedAt: now }, time =>
      time === now ? stamp : time,
    );
    const record = waiting
      ? withChange(kind, effectiveChange(waiting), stamped)
      : stamped;
    return {
      ...newEntry(kind, record),
      offeredAgain: waiting?.offeredAgain,
      replaces: waiting?.replaces,
      lifts: liftMs ? { ...waiting?.lifts, [stamp]: liftMs } : waiting?.lifts,
    };
  }

  // `build({now, rowOf})` gives a list of changes for any of the kinds. It runs in turn with other
  // writes, so it sees their results. With `more` to follow, it starts no sync.
  const save = (build, { more } = {}) =>
    replica.change(async () => {
      const time = serverClock.stamp();
      const changes = build({ now: time.stamp, rowOf: replica.rowOf });
      const store = () =>
        outbox.put(
          KINDS.flatMap(kind =>
            (changes[kind] ?? []).map(change => entryFor(kind, change, time)),
          ),
        );
      const restores = changes.assets?.some(change => change.restoredAt);
      await (restores ? keepingTestedBatteries(replica, store) : store());
      if (!more) {
        requestSync();
      }
    });

  const discardRefused = () =>
    replica.change(() =>
      outbox.remove(outbox.all().filter(entry => isDiscardable(entry, cache))),
    );

  const forgetStranded = assetId =>
    replica.change(() => replica.stranded.forget(assetId));

  // The days count from when the server received the delete.
  async function deletedRows(kind) {
    const nowMs = serverClock.now();
    const daysUntil = time => Math.ceil((Date.parse(time) - nowMs) / DAY_MS);
    return (await replica.deletedRows(kind, toStamp(nowMs))).map(row => ({
      ...row,
      daysLeft: Math.min(
        LIMITS.restoreDays,
        row.purgeAt ? daysUntil(row.purgeAt) : Infinity,
      ),
    }));
  }

  return { save, discardRefused, forgetStranded, deletedRows };
}
