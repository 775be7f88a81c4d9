const BUCKETS = 256;

// An immutable map from ids, cut into buckets so that a change copies only a small part of it.
export const EMPTY_TABLE = new Array(BUCKETS).fill(new Map());

// Ids end in random hex digits, whose codes modulo 39 are sixteen numbers in a row.
const bucketOf = id =>
  ((id.charCodeAt(id.length - 1) % 39) * 16 +
    (id.charCodeAt(id.length - 2) % 39)) &
  (BUCKETS - 1);

export const lookUp = (table, id) => table[bucketOf(id)].get(id);

export function editTable(table) {
  let edited = table;

  // The Map that the id belongs in, free to be changed.
  function bucketFor(id) {
    const number = bucketOf(id);
    if (edited[number] === table[number]) {
      edited = edited === table ? [...table] : edited;
      edited[number] = new Map(table[number]);
    }
    return edited[number];
  }

  return { bucketFor, done: () => edited };
}

// What `pick` finds in the table's values, but not in those of another version of it.
export function picksNotIn(table, other, pick) {
  const picks = [];
  table.forEach((bucket, number) => {
    if (bucket !== other[number]) {
      bucket.forEach((value, id) => {
        const picked = pick(value);
        const otherValue = other[number].get(id);
        if (picked && picked !== (otherValue && pick(otherValue))) {
          picks.push(picked);
        }
      });
    }
  });
  return picks;
}
