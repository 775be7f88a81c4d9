// A list's item may have a stamp of its own, such as `batteryLabels.3`, so that two people can edit
// one list. The list's stamp is that of its other items, and outranks any earlier one.
import { alignItems } from '../records/lists.js';
import { later, NEVER, stampOf } from './stamps.js';

const KEY = /^[\da-f-]{1,36}$/;
const MOST_IN_A_LIST = 1000;

const nameOf = (field, key) => `${field.name}.${key}`;

// With no key, the field's own.
export const itemStampOf = (record, field, key) =>
  later(stampOf(record, field), key && record.stamps?.[nameOf(field, key)]);

// The keys of the items that have stamps.
export function stampedKeys(stamps, field) {
  const prefix = nameOf(field, '');
  return Object.keys((field.items && stamps) ?? {})
    .filter(name => stamps[name] && name.startsWith(prefix))
    .map(name => name.slice(prefix.length))
    .filter(key => KEY.test(key))
    .slice(0, MOST_IN_A_LIST);
}

export const itemStampNames = (stamps, field) =>
  stampedKeys(stamps, field).map(key => nameOf(field, key));

const stampsFor = (field, keys, stampFor) =>
  Object.fromEntries(
    keys.map((key, rank) => [nameOf(field, key), stampFor(key, rank)]),
  );

export const withoutItemStamps = (
  stamps,
  field,
  keys = stampedKeys(stamps, field),
) => ({ ...stamps, ...stampsFor(field, keys, () => undefined) });

// The stamps of an edit that says nothing of the items that it left alone.
export function stampsOfListEdit(field, lists, now) {
  const keys = alignItems(field, lists)
    .filter(([, [before, after]]) => before !== after)
    .map(([key]) => key);
  return {
    first: now,
    [field.name]: NEVER,
    ...stampsFor(field, keys, () => now),
  };
}

// A list's stamps once the change is laid over the record. Only the latest items keep their own.
export function mergedListStamps(field, record, change) {
  const latestOf = key =>
    later(itemStampOf(record, field, key), itemStampOf(change, field, key));
  const keys = [record, change].flatMap(({ stamps }) =>
    stampedKeys(stamps, field),
  );
  const latestFirst = [...new Set(keys)].sort((first, second) =>
    latestOf(first) < latestOf(second) ? 1 : -1,
  );
  // The record may be an earlier edit to other fields, whose stamp says nothing of this one.
  const hasList = record[field.name] || record.stamps?.[field.name];
  return {
    [field.name]: hasList ? latestOf() : stampOf(change, field),
    ...stampsFor(field, latestFirst, (key, rank) =>
      rank < MOST_IN_A_LIST ? latestOf(key) : undefined,
    ),
  };
}
