import { isSameValue } from '../../rules/records/kinds.js';
import { newEntry } from './outbox.js';

// What an edit could change in format 1.
const EDITABLE = {
  assets: [
    'name',
    'kind',
    'vin',
    'make',
    'model',
    'year',
    'batteryCode',
    'batteryCount',
    'notes',
    'customerEmail',
  ],
  tests: ['assetId', 'position', 'newBattery', 'batteryCode', 'notes'],
};

// A format 1 entry is a whole record with its blanks left out. Where the cache has the version that
// was edited, only the differences are kept, so that a teammate's edit to another field survives.
function changeIn({ kind, record }, cached) {
  if (record.deletedAt) {
    return record;
  }
  const valuesOf = names =>
    Object.fromEntries(names.map(name => [name, record[name] ?? null]));
  if (!cached || cached.deletedAt) {
    return { ...record, ...valuesOf(EDITABLE[kind]) };
  }
  const changed = EDITABLE[kind].filter(
    name => !isSameValue(record[name], cached[name]),
  );
  const isMoved = changed.includes('assetId') || changed.includes('position');
  const isPlaced = 'lat' in record && !('lat' in cached);
  return valuesOf([
    'id',
    'updatedAt',
    ...changed,
    ...(isMoved ? ['assetId', 'position'] : []),
    ...(isPlaced ? ['lat', 'lng'] : []),
  ]);
}

// Each entry names its own format, so after a power cut this goes on where it stopped.
// Nothing waited at `lastBackedUpAt`, so an earlier stamp is from a clock that was behind.
export function upgradeOutbox({ outbox, cache }, lastBackedUpAt) {
  const upgraded = entry => {
    const { kind, record, offeredAgain } = entry;
    const cached = cache.get(kind, record.id);
    const behind = [record.updatedAt, !cached && record.createdAt].filter(
      stamp => stamp && !offeredAgain && record.updatedAt < lastBackedUpAt,
    );
    return {
      ...newEntry(kind),
      ...entry,
      record: changeIn(entry, cached),
      isCopy: offeredAgain,
      ...(behind.length > 0 && {
        lifts: Object.fromEntries(behind.map(stamp => [stamp, 0])),
      }),
    };
  };
  return outbox.put(
    outbox
      .all()
      .filter(entry => !entry.format)
      .map(upgraded),
  );
}
