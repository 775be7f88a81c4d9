import { LIMITS } from '../../rules/limits.js';
import { byKind, KINDS } from '../../rules/records/kinds.js';
import { FORMS } from './cache/cacheFormat.js';
import { chunksOf } from './chunks.js';
import { idOf, packTest } from './cache/testLines.js';

const ROWS_AT_ONCE = LIMITS.pullPage;
// The store has to find each of these in every index.
const KNOWN_TESTS_AT_ONCE = 400;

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

  // The changed ids by kind. Only what is too much for the store at once comes in parts, parents first.
  function partsOf(changes) {
    const ids = byKind(kind => [...changes[kind].keys()]);
    const count = KINDS.reduce((sum, kind) => sum + ids[kind].length, 0);
    const known = [...changes.tests.values()].filter(isNew => !isNew);
    const most =
      known.length > KNOWN_TESTS_AT_ONCE ? KNOWN_TESTS_AT_ONCE : ROWS_AT_ONCE;
    return count > 0 && count <= most
      ? [ids]
      : KINDS.flatMap(kind =>
          chunksOf(ids[kind], most).map(some => ({ [kind]: some })),
        );
  }

  // Tests that are new to this phone go as `newTests`, which the store need not look for among its own.
  function changedRows(changes, ids) {
    const idsOf = kind => ids[kind] ?? [];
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

  return { partsOf, changedRows, allRows, olderRows };
}
