const BUCKETS = 256;

// An immutable map from ids, cut into buckets so that a change copies only a small part of it.
export const EMPTY_TABLE = new Array(BUCKETS).fill(new Map());

// Ids end in random hex digits.
const bucketOf = id =>
  (id.charCodeAt(id.length - 1) * 41 + id.charCodeAt(id.length - 2)) &
  (BUCKETS - 1);

export const lookUp = (table, id) => table[bucketOf(id)].get(id);

export function editTable(table) {
  let edited = table;

  function ownBucket(id) {
    const number = bucketOf(id);
    if (edited[number] === table[number]) {
      edited = edited === table ? [...table] : edited;
      edited[number] = new Map(table[number]);
    }
    return edited[number];
  }

  return {
    get: id => edited[bucketOf(id)].get(id),
    set: (id, value) => ownBucket(id).set(id, value),
    remove: id => ownBucket(id).delete(id),
    done: () => edited,
  };
}

// The values that `other`, another version of the table, does not hold.
export function valuesNotIn(table, other) {
  const values = [];
  table.forEach((bucket, number) => {
    if (bucket !== other[number]) {
      bucket.forEach((value, id) => {
        if (other[number].get(id) !== value) {
          values.push(value);
        }
      });
    }
  });
  return values;
}
