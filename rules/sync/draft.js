import { byKind } from '../records/kinds.js';

// The records that one push reads and writes. Its later steps see what the earlier ones wrote.
export function createDraft(orgId, source) {
  const records = byKind(() => new Map());
  const writes = byKind(() => new Map());

  // Takes up stored records, and gives each as it is by now.
  const remember = (kind, stored) =>
    stored.map(record => {
      if (!records[kind].has(record.id)) {
        records[kind].set(record.id, record);
      }
      return records[kind].get(record.id);
    });

  async function load(kind, ids) {
    const unread = ids.filter(id => !records[kind].has(id));
    remember(kind, unread.length ? await source.withIds(kind, unread) : []);
  }

  // Reads only what `survivorOf` needs for these ids, which is mostly nothing.
  async function loadMerges(kind, ids) {
    const visited = new Set();
    for (let next = [...new Set(ids)]; next.length > 0;) {
      next.forEach(id => visited.add(id));
      remember(kind, await source.mergedAmong(kind, next));
      next = next
        .map(id => records[kind].get(id)?.mergedInto)
        .filter(id => id && !visited.has(id));
    }
  }

  // The id of the record that this one was merged into in the end, or else its own.
  function survivorOf(kind, id) {
    const record = records[kind].get(id);
    return record?.mergedInto && record.orgId === orgId
      ? survivorOf(kind, record.mergedInto)
      : id;
  }

  // That record itself. There is none if the way to it leads through `avoidedId`.
  async function loadSurvivor(kind, id, avoidedId) {
    await load(kind, [id]);
    const record = records[kind].get(id);
    if (record?.orgId !== orgId || id === avoidedId) {
      return undefined;
    }
    return record.mergedInto
      ? loadSurvivor(kind, record.mergedInto, avoidedId)
      : record;
  }

  return {
    source,
    remember,
    load,
    loadMerges,
    loadSurvivor,
    survivorOf,
    get: (kind, id) => records[kind].get(id),
    put(kind, record) {
      record.orgId = orgId;
      records[kind].set(record.id, record);
      writes[kind].set(record.id, record);
    },
    written: kind => [...writes[kind].values()],
    // {before, after, offeredAgain} for each change that was applied. A step that undoes a merge's additions has `givesBack`.
    steps: byKind(() => []),
    // Ids whose children may belong elsewhere, since a merge or its undoing.
    unsettledParents: byKind(() => new Set()),
  };
}
