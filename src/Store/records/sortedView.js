import { compareText, updateSorted } from './sortedList.js';
import { EMPTY_TABLE, picksNotIn } from './table.js';

function byRank(first, second) {
  if (first.rank === second.rank) {
    return compareText(first.id, second.id);
  }
  return first.rank < second.rank ? -1 : 1;
}

// Gives a function from a table to a list of records, lowest rank first. The list is sorted
// when a screen first asks for it, and after that only follows the table's changes.
// `pick` gives the part of a value that the list depends on, or nothing to leave it out.
export function createSortedView({ pick, rankOf, recordOf = value => value }) {
  let seen = EMPTY_TABLE;
  let ranked = [];
  let records = [];

  const rankedOnlyIn = (table, other) =>
    picksNotIn(table, other, pick).map(value => {
      const record = recordOf(value);
      return { rank: rankOf(value), id: record.id, record };
    });

  return table => {
    if (table !== seen) {
      const next = updateSorted(
        ranked,
        rankedOnlyIn(seen, table),
        rankedOnlyIn(table, seen),
        byRank,
      );
      records = next === ranked ? records : next.map(({ record }) => record);
      ranked = next;
      seen = table;
    }
    return records;
  };
}
