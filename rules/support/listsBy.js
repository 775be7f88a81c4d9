// Map.groupBy, which Hermes lacks.
export function listsBy(items, keyOf) {
  const lists = new Map();
  items.forEach(item => {
    const key = keyOf(item);
    lists.get(key)?.push(item) ?? lists.set(key, [item]);
  });
  return lists;
}
