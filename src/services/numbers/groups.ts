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

/** The lowest rank first. Each item is ranked once. */
export const sortedBy = <Item>(items: readonly Item[], rankOf: (item: Item) => number): Item[] =>
  items
    .map((item) => ({ item, rank: rankOf(item) }))
    .sort((x, y) => x.rank - y.rank)
    .map(({ item }) => item);
