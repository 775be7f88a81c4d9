import { byKind, KINDS } from '../../rules/records/kinds.js';
import {
  connectionIdsOf,
  EMPTY_INDEX,
  FORMS,
  indexAfter,
} from './cacheFormat.js';
import { emptyContents, readContents, readMoreTests } from './cacheReader.js';

const isWithdrawal = record => record.deletedAt && record.sharedBy;

// Nothing stays of a record that a connection has withdrawn, or of one whose connection has ended.
function planChanges(kind, rows, records, endedIds) {
  const { pack, idOf, sharedByOf } = FORMS[kind];
  const ofEnded = (endedIds.length > 0 ? rows.all() : []).filter(row =>
    endedIds.includes(sharedByOf(row)),
  );
  const withdrawn = records
    .filter(isWithdrawal)
    .map(({ id }) => rows.get(id))
    .filter(row => row && sharedByOf(row));
  const droppedIds = new Set([...ofEnded, ...withdrawn].map(idOf));
  const kept = records.filter(record => !isWithdrawal(record));
  kept.forEach(({ id }) => droppedIds.delete(id));
  return rows.plan(kept.map(pack), droppedIds);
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
    KINDS.forEach(kind =>
      packed(kind).forEach(row => onChange(kind, FORMS[kind].idOf(row))),
    );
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
    const nextIndex = indexAfter(index, page, plans);
    const segments = KINDS.flatMap(kind =>
      [...plans[kind].changed].map(([number, segment]) => [
        keys.cacheSegment(kind, number),
        segment,
      ]),
    );
    if (
      segments.length ||
      JSON.stringify(nextIndex) !== JSON.stringify(index)
    ) {
      // Rows before the cursor: after an interrupted write the page is pulled again.
      await disk.write([...segments, [keys.cacheIndex, nextIndex]]);
    }
    contents.index = nextIndex;
    KINDS.forEach(kind =>
      plans[kind].commit((id, isNew) => onChange(kind, id, isNew)),
    );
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
    all: kind => packed(kind).map(FORMS[kind].unpack),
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
