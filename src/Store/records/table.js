import { listsBy } from '../../../rules/support/listsBy.js';

const BUCKETS = 64;
export const NONE = [];

// An immutable map from text, cut into buckets so that a change copies only a small part of it.
// Work that is remembered for each bucket is likewise done again only for those that changed.
export const EMPTY_TABLE = new Array(BUCKETS).fill(new Map());

// Ids end in random hex digits, whose codes modulo 39 are sixteen numbers in a row.
const bucketOf = key =>
  ((key.charCodeAt(key.length - 2) % 39) * 16 +
    (key.charCodeAt(key.length - 1) % 39)) &
  (BUCKETS - 1);

export const lookUp = (table, key) => table[bucketOf(key)].get(key);

export const listAt = (table, key) => table[bucketOf(key)].get(key) ?? NONE;

// Changes that are made in this order touch few buckets at a time.
export const inTableOrder = items =>
  [...listsBy(items, ({ id }) => bucketOf(id)).values()].flat();

// Joins the lists that `listOf` gives for each bucket.
export const gather = (table, listOf) => NONE.concat(...table.map(listOf));

// `changes` is a Map, in which undefined removes a key.
export function withChanges(table, changes) {
  const next = changes.size > 0 ? [...table] : table;
  changes.forEach((value, key) => {
    const number = bucketOf(key);
    if (next[number] === table[number]) {
      next[number] = new Map(table[number]);
    }
    if (value === undefined) {
      next[number].delete(key);
    } else {
      next[number].set(key, value);
    }
  });
  return next;
}

// For a table of lists, in which each item is listed under `keyOf(item)`.
export function withItems(table, keyOf, { removed, added }) {
  const lists = new Map();
  listsBy(removed, keyOf).forEach((items, key) => {
    const gone = new Set(items);
    const kept = listAt(table, key).filter(item => !gone.has(item));
    lists.set(key, kept.length > 0 ? kept : undefined);
  });
  listsBy(added, keyOf).forEach((items, key) => {
    const kept = lists.has(key) ? lists.get(key) : lookUp(table, key);
    lists.set(key, kept ? kept.concat(items) : items);
  });
  return withChanges(table, lists);
}
