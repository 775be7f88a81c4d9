// The server keeps an undone merge from hiding the tests that it has. This does so for those that wait.
import { listsBy } from '../../../rules/support/listsBy.js';
import {
  firstStamp,
  later,
  stampOf,
  toStamp,
} from '../../../rules/sync/stamps.js';
import { countAfterUndo } from '../../../rules/sync/testedBatteries.js';
import { newEntry } from './outbox.js';

// Stamped just above the number that it replaces, so that any entry made since wins.
function raisingEntry(asset, batteryCount, waiting) {
  const stamp = toStamp(
    Date.parse(stampOf(asset, { stamp: 'batteryCount' })) + 1,
  );
  const entry =
    waiting ?? newEntry('assets', { id: asset.id, updatedAt: stamp });
  const { record } = entry;
  return {
    ...entry,
    record: {
      ...record,
      batteryCount,
      updatedAt: later(record.updatedAt, stamp),
      stamps: {
        ...record.stamps,
        first: firstStamp(record),
        batteryCount: stamp,
      },
    },
  };
}

// `write` changes the cache or the outbox in a way that may undo a merge.
export async function keepingTestedBatteries({ outbox, rowOf }, write) {
  const waitingTests = outbox
    .all()
    .map(({ record }) => record)
    .filter(test => test.position > 1 && test.assetId && !test.deletedAt);
  const tested = [...listsBy(waitingTests, test => test.assetId)].map(
    ([id, tests]) => ({ id, tests, before: rowOf('assets', id) }),
  );
  await write();
  await outbox.put(
    tested.flatMap(({ id, tests, before }) => {
      const after = rowOf('assets', id);
      const count = countAfterUndo({ before, after }, tests);
      return count > after.batteryCount
        ? [raisingEntry(after, count, outbox.get('assets', id))]
        : [];
    }),
  );
}
