// How a list's items are told apart: `keyed` gives them by key, and `listed` puts them back.

// With '' for a position that has none.
export const BY_POSITION = {
  keyed: list =>
    new Map(list.flatMap((item, at) => (item ? [[`${at + 1}`, item]] : []))),
  listed: items =>
    Array.from(
      { length: Math.max(...items.keys()) },
      (_, at) => items.get(`${at + 1}`) ?? '',
    ),
};

export const byValueUpTo = limit => ({
  keyed: list => new Map(list.map(item => [item, item])),
  listed: items => [...items.values()].slice(0, limit),
});

// Each key that any of the lists has, as [key, every list's item].
export function alignItems(field, lists) {
  const keyed = lists.map(list => field.items.keyed(list ?? []));
  const keys = new Set(keyed.flatMap(items => [...items.keys()]));
  return [...keys].map(key => [key, keyed.map(items => items.get(key))]);
}

// Makes one value of several by `pick(values, key)`: item by item for a list, else in one go.
export function combine(field, values, pick) {
  if (!field.items) {
    return pick(values);
  }
  const picked = alignItems(field, values)
    .map(([key, items]) => [key, pick(items, key)])
    .filter(([, item]) => item);
  return picked.length ? field.items.listed(new Map(picked)) : null;
}
