import { byKind, KINDS } from '../../../rules/records/kinds.js';
import {
  connectionIdsOf,
  EMPTY_INDEX,
  FORMS,
  indexAfter,
  newestOf,
} from './cacheFormat.js';
import { emptyContents, readContents, readMoreTests } from './cacheReader.js';
import { forEachChunk } from '../chunks.js';

const SEGMENTS_AT_ONCE = 40;
const ROWS_AT_ONCE = 10_000;

const isWithdrawal = record => record.deletedAt && record.sharedBy;

// Nothing stays of a record that a connection has withdrawn, or of one whose connection has ended.
function planChanges(kind, rows, records, endedIds) {
  const { pack, idOf, sharedByOf } = FORMS[kind];
  const withdrawnIds = new Set(
    records.filter(isWithdrawal).map(({ id }) => id),
  );
  const isDropped = row =>
    sharedByOf(row) &&
    (endedIds.includes(sharedByOf(row)) || withdrawnIds.has(idOf(row)));
  return rows.plan(
    records.filter(record => !isWithdrawal(record)).map(pack),
    isDropped,
    endedIds.length > 0 ? null : [...withdrawnIds],
  );
}

// The segments that change, each with its kind, and for tests the time of the last saved.
async function draftSegments(plans) {
  const drafts = [];
  for (const kind of KINDS) {
    await forEachChunk(plans[kind].steps, SEGMENTS_AT_ONCE, steps => {
      for (const draft of steps.flatMap(step => step() ?? [])) {
        const newest = kind === 'tests' ? newestOf(draft.rows) : null;
        drafts.push({ ...draft, kind, newest });
      }
    });
  }
  return drafts;
}

// The phone's copy of what the server holds. Only a pull writes it.
// It opens with only the newest tests, and nothing may be written until `readMore` has read the rest.
export async function openCache(storage, onChange) {
  const { disk, keys, crashes } = storage;
  function unreadable(error) {
    crashes.record('cache_unreadable', error);
    return emptyContents();
  }
  let contents = await readContents(storage).catch(unreadable);

  // Gives some more tests' lines, or null if the cache proved unreadable and is now empty.
  const readMore = () =>
    readMoreTests(storage, contents).catch(error => {
      contents = unreadable(error);
      return null;
    });

  // Null once every test is read. Until then, those saved after `newest` are.
  function unread() {
    const { newestIn } = contents.index;
    const { length } = contents.unread;
    return length === 0
      ? null
      : {
          progress: 1 - length / newestIn.length,
          newest: newestIn[contents.unread[0]],
        };
  }

  // The index goes first: without it, whatever is left is never read.
  async function erase() {
    await disk.remove([keys.cacheIndex]);
    await disk.remove(await disk.keysUnder(keys.cachePrefix));
  }

  const packed = kind => contents.rows[kind].all();

  async function clear() {
    await erase();
    for (const kind of KINDS) {
      await forEachChunk(packed(kind), ROWS_AT_ONCE, rows =>
        rows.forEach(row => onChange(kind, FORMS[kind].idOf(row))),
      );
    }
    contents = emptyContents();
  }

  // The connections that it lists as `restarted` keep only the rows that this page has of them.
  async function addPage(page) {
    const { index, rows } = contents;
    if (index === EMPTY_INDEX) {
      await erase();
    }
    const activeIds = connectionIdsOf(page);
    const endedIds = index.connectionIds.filter(
      id => !activeIds.includes(id) || page.restarted?.includes(id),
    );
    const plans = byKind(kind =>
      planChanges(kind, rows[kind], page[kind], endedIds),
    );
    const drafts = await draftSegments(plans);
    const nextIndex = indexAfter(index, page, plans, drafts);
    const segments = drafts.map(draft => [
      keys.cacheSegment(draft.kind, draft.number),
      draft.rows,
    ]);
    if (
      segments.length ||
      JSON.stringify(nextIndex) !== JSON.stringify(index)
    ) {
      // Rows before the cursor: after an interrupted write the page is pulled again.
      const pairs = [...segments, [keys.cacheIndex, nextIndex]];
      await forEachChunk(pairs, SEGMENTS_AT_ONCE, disk.write);
    }
    await forEachChunk(drafts, SEGMENTS_AT_ONCE, some =>
      some.forEach(({ kind, commit }) =>
        commit((id, isNew) => onChange(kind, id, isNew)),
      ),
    );
    contents.index = nextIndex;
  }

  const getPacked = (kind, id) => contents.rows[kind].get(id);

  function get(kind, id) {
    const row = getPacked(kind, id);
    return row && FORMS[kind].unpack(row);
  }

  return {
    cursor: () => contents.index.cursor,
    size: () =>
      KINDS.reduce((sum, kind) => sum + contents.rows[kind].size(), 0),
    get,
    // The tombstones that still hold their content.
    deleted: kind =>
      packed(kind)
        .filter(FORMS[kind].isTombstone)
        .map(FORMS[kind].unpack)
        .filter(row => row.was),
    getPacked,
    packed,
    unread,
    readMore,
    addPage,
    clear,
  };
}
