import { FIELDS, isSameValue, isWhole } from '../../../rules/records/kinds.js';
import { stampAbove } from '../../../rules/sync/stamps.js';
import { fromOwnView } from '../../../rules/sync/views.js';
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

const valuesIn = (record, names) =>
  Object.fromEntries(names.map(name => [name, record[name] ?? null]));

const namesOf = fields => fields.map(({ name }) => name);

// A format 1 entry is a whole record with its blanks left out. Where the cache has the version that
// was edited, only the differences are kept, so that a teammate's edit to another field survives.
function changeIn({ kind, record }, cached) {
  if (record.deletedAt) {
    return record;
  }
  if (!cached || cached.deletedAt) {
    return { ...record, ...valuesIn(record, EDITABLE[kind]) };
  }
  const changed = EDITABLE[kind].filter(
    name => !isSameValue(record[name], cached[name]),
  );
  const isMoved = changed.includes('assetId') || changed.includes('position');
  const isPlaced = 'lat' in record && !('lat' in cached);
  return valuesIn(record, [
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
    const change = changeIn(entry, cached);
    const edited = FIELDS[kind].filter(({ name }) => name in change);
    return {
      ...newEntry(kind),
      ...entry,
      record: change,
      ...(isWhole(kind, cached) && {
        replaces: valuesIn(cached, namesOf(edited)),
      }),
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

// Release 1.0 stamped every field of a record, so a teammate's later edit to one outranks the
// upgraded edit to another. Of a settled entry, this enters again what nobody else has changed.
export function outrankedEdits({ kind, record, replaces }, cache) {
  const pulled = replaces && fromOwnView(cache.get(kind, record.id));
  if (!isWhole(kind, pulled)) {
    return [];
  }
  const edited = FIELDS[kind].filter(({ name }) => name in replaces);
  const changedStamps = edited
    .filter(({ name }) => !isSameValue(pulled[name], replaces[name]))
    .map(({ stamp }) => stamp);
  const names = namesOf(
    edited.filter(({ stamp }) => !changedStamps.includes(stamp)),
  );
  const updatedAt = stampAbove(record.updatedAt, pulled);
  return names.every(name => isSameValue(pulled[name], record[name]))
    ? []
    : [
        newEntry(kind, {
          id: record.id,
          updatedAt,
          ...valuesIn(record, names),
        }),
      ];
}
