import { weakMapMemoize } from '@reduxjs/toolkit';
import { memoizeIn } from '../../../rules/support/memoize.js';
import { foldText } from '../../../rules/search.js';
import { ofGroupIn } from './assetIndex.js';

const padded = digits => digits.padStart(12, '0');

// Puts "Truck 9" before "Truck 10". Intl.Collator would call into Java for each comparison on Android.
const sortKeyOf = memoizeIn(new WeakMap(), ({ name, id }) =>
  [foldText(name).replace(/\d+/g, padded), id].join('\t'),
);

// Sorting plain text needs no call back into JavaScript, which makes it several times as quick.
export function sortedByName(rows) {
  const byKey = new Map();
  rows.forEach(row => byKey.set(sortKeyOf(row), row));
  return [...byKey.keys()].sort().map(key => byKey.get(key));
}

// A long list of assets is sorted bucket by bucket, as entries {row, rank, key}: by rank, and then by name.
export const namedIn = weakMapMemoize((bucket, groupId) =>
  sortedByName(ofGroupIn(bucket, groupId)).map(row => ({
    row,
    rank: 0,
    key: sortKeyOf(row),
  })),
);

export const inOrder = (one, other) =>
  one.rank - other.rank || (one.key < other.key ? -1 : 1);

// It spells `inOrder` out, since a call for each entry would double its time.
const mergedPair = weakMapMemoize((first, second) => {
  const entries = [];
  let taken = 0;
  let other = second[0];
  first.forEach(one => {
    const { rank, key } = one;
    while (
      other &&
      (other.rank === rank ? other.key < key : other.rank < rank)
    ) {
      entries.push(other);
      other = second[(taken += 1)];
    }
    entries.push(one);
  });
  return entries.concat(second.slice(taken));
});

// Joins sorted lists of entries, two by two. When one list changes, only its own pairs are merged again.
export function merged(lists) {
  const half = lists.length >> 1;
  return half === 0
    ? lists[0]
    : mergedPair(merged(lists.slice(0, half)), merged(lists.slice(half)));
}
