// Past this many changes, sorting again is quicker than finding a place for each.
const FEW_CHANGES = 32;

export function compareText(first, second) {
  if (first > second) {
    return 1;
  }
  return first < second ? -1 : 0;
}

// How many items pass, in a list where those that pass come first.
export function countLeading(list, passes) {
  let low = 0;
  let high = list.length;
  while (low < high) {
    const middle = (low + high) >> 1;
    if (passes(list[middle])) {
      low = middle + 1;
    } else {
      high = middle;
    }
  }
  return low;
}

// Items have ids, and `compare` must tell any two apart. With no changes, the list itself is returned.
export function updateSorted(list, removed, added, compare) {
  const changes = removed.length + added.length;
  if (changes === 0) {
    return list;
  }
  if (changes > FEW_CHANGES) {
    const gone = new Set(removed.map(({ id }) => id));
    return list
      .filter(({ id }) => !gone.has(id))
      .concat(added)
      .sort(compare);
  }
  const next = [...list];
  const placeOf = item => countLeading(next, each => compare(each, item) < 0);
  removed.forEach(item => next.splice(placeOf(item), 1));
  added.forEach(item => next.splice(placeOf(item), 0, item));
  return next;
}
