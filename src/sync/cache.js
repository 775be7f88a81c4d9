import { byKind, KINDS } from '../../rules/records/kinds.js';
import { toRow } from './rows.js';
import { createSegments } from './segments.js';

const EMPTY_INDEX = {
  cursor: null,
  connectionIds: [],
  segmentCounts: byKind(() => 0),
};

const emptyCache = () => ({
  index: EMPTY_INDEX,
  rows: byKind(() => createSegments([])),
});

async function readCache(disk, keys) {
  const [index] = await disk.read([keys.cacheIndex]);
  if (!index) {
    return emptyCache();
  }
  const rows = {};
  for (const kind of KINDS) {
    const segmentKeys = Array.from(
      { length: index.segmentCounts[kind] },
      (_, number) => keys.cacheSegment(kind, number),
    );
    const segments = await disk.read(segmentKeys);
    if (!segments.every(Array.isArray)) {
      throw new Error('A cache segment is missing');
    }
    rows[kind] = createSegments(segments);
  }
  return { index, rows };
}

// The phone's copy of what the server holds. Only a pull writes it.
export async function openCache({ disk, keys, crashes }, onChange) {
  let { index, rows } = await readCache(disk, keys).catch(error => {
    crashes.record('cache_unreadable', error);
    return emptyCache();
  });

  // The index goes first: without it, whatever is left is never read.
  async function erase() {
    await disk.remove([keys.cacheIndex]);
    await disk.remove(await disk.keysUnder(keys.cachePrefix));
  }

  async function clear() {
    await erase();
    KINDS.forEach(kind =>
      rows[kind].all().forEach(({ id }) => onChange(kind, id)),
    );
    ({ index, rows } = emptyCache());
  }

  async function addPage(page) {
    if (index === EMPTY_INDEX) {
      await erase();
    }
    const connectionIds = page.connections
      .filter(({ status }) => status === 'accepted')
      .map(({ id }) => id);
    const ended = index.connectionIds.filter(id => !connectionIds.includes(id));
    const isDropped = ended.length ? row => ended.includes(row.sharedBy) : null;
    const plans = byKind(kind =>
      rows[kind].plan(
        page[kind].map(record => toRow(kind, record, 'synced')),
        isDropped,
      ),
    );
    const nextIndex = {
      cursor: page.cursor,
      connectionIds,
      segmentCounts: byKind(kind => plans[kind].count),
    };
    const segments = KINDS.flatMap(kind =>
      plans[kind].changed.map(([number, segment]) => [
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
    index = nextIndex;
    KINDS.forEach(kind =>
      plans[kind].commit().forEach(id => onChange(kind, id)),
    );
  }

  return {
    cursor: () => index.cursor,
    get: (kind, id) => rows[kind].get(id),
    all: kind => rows[kind].all(),
    deleted: kind => rows[kind].all().filter(row => row.was),
    addPage,
    clear,
  };
}
