import { listsBy } from '../../rules/support/listsBy.js';

// Cuts a list wherever an item no longer `continues(item, the one before)`.
export function runsOf(items, continues) {
  const runs = [];
  items.forEach((item, index) => {
    if (index === 0 || !continues(item, items[index - 1])) {
      runs.push([]);
    }
    runs.at(-1).push(item);
  });
  return runs;
}

// Lists of the items that share a key, in the order that each key first appears.
export const alike = (items, keyOf) => [...listsBy(items, keyOf).values()];

// "3, 7, 8, 12–40"
export function rangesText(positions) {
  const rising = [...new Set(positions)].sort(
    (first, second) => first - second,
  );
  return runsOf(rising, (position, last) => position === last + 1)
    .map(run => (run.length > 2 ? `${run[0]}–${run.at(-1)}` : run.join(', ')))
    .join(', ');
}
