import { byKind } from '../../rules/records/kinds.js';
import { FORMS } from './cacheFormat.js';
import { idOf, packTest } from './testLines.js';

// A replica's rows as the store takes them in: tests packed, and the other kinds as they are.
export function createFeed({ outbox, cache, rowOf }) {
  const isWaiting = line => outbox.get('tests', idOf(line));

  function packedRowOf(kind, id) {
    if (kind !== 'tests') {
      return rowOf(kind, id);
    }
    const cached = outbox.get(kind, id) ? null : cache.getPacked(kind, id);
    return cached ?? packTest(rowOf(kind, id));
  }

  const rowsWith = ids =>
    byKind(kind => [...ids[kind]].map(id => packedRowOf(kind, id)));

  // Tests that are new to this phone go as `newTests`, which the store need not look for among its own.
  function changedRows(changes) {
    const idsOf = kind => [...changes[kind].keys()];
    const isNewTest = id => changes.tests.get(id);
    return {
      ...rowsWith(
        byKind(kind =>
          idsOf(kind).filter(id => kind !== 'tests' || !isNewTest(id)),
        ),
      ),
      newTests: idsOf('tests')
        .filter(isNewTest)
        .map(id => packedRowOf('tests', id)),
    };
  }

  // Every row that has been read so far.
  function allRows() {
    const ids = byKind(() => new Set());
    for (const { kind, record } of outbox.all()) {
      ids[kind].add(record.id).add(record.mergedInto ?? record.id);
    }
    const waiting = rowsWith(ids);
    return byKind(kind =>
      cache
        .packed(kind)
        .filter(row => !ids[kind].has(FORMS[kind].idOf(row)))
        .concat(waiting[kind]),
    );
  }

  // A test with a waiting edit was among `allRows` already, so it goes as a change.
  const olderRows = lines => ({
    areOlder: true,
    newTests: lines.filter(line => !isWaiting(line)),
    tests: lines
      .filter(isWaiting)
      .map(line => packedRowOf('tests', idOf(line))),
  });

  return { changedRows, allRows, olderRows };
}
