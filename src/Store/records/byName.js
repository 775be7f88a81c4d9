import { memoizeIn } from '../../../rules/memoize.js';
import { foldText } from '../../../rules/search.js';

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
