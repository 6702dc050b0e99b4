export function groupBy<Item, Key>(
  items: readonly Item[],
  getKey: (item: Item) => Key,
): Map<Key, Item[]> {
  const groups = new Map<Key, Item[]>();
  for (const item of items) {
    const key = getKey(item);
    const group = groups.get(key);
    if (group) group.push(item);
    else groups.set(key, [item]);
  }
  return groups;
}

export function indexBy<Item, Key>(
  items: readonly Item[],
  getKey: (item: Item) => Key,
): Map<Key, Item> {
  return new Map(items.map(item => [getKey(item), item]));
}

/** Returns the distinct values in their first order, without null. */
export function listDistinct<Value>(values: readonly (Value | null)[]): Value[] {
  return [...new Set(values)].filter(value => value !== null);
}

export function splitIntoChunks<Item>(items: readonly Item[], chunkSize: number): Item[][] {
  const chunks: Item[][] = [];
  for (let start = 0; start < items.length; start += chunkSize) {
    chunks.push(items.slice(start, start + chunkSize));
  }
  return chunks;
}
