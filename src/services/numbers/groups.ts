/** `Map.groupBy`, which Hermes lacks. */
export function groupsOf<Item, Key>(
  items: readonly Item[],
  keyOf: (item: Item, at: number) => Key
) {
  const groups = new Map<Key, Item[]>();
  items.forEach((item, at) => {
    const key = keyOf(item, at);
    if (!groups.get(key)?.push(item)) groups.set(key, [item]);
  });
  return groups;
}
