export function groupBy<Item, Key>(items: Iterable<Item>, keyOf: (item: Item) => Key): Map<Key, Item[]> {
  const groups = new Map<Key, Item[]>();
  for (const item of items) {
    const key = keyOf(item);
    const group = groups.get(key);
    if (group) group.push(item);
    else groups.set(key, [item]);
  }
  return groups;
}

export function indexById<Item extends { id: string }>(items: readonly Item[]): Map<string, Item> {
  return new Map(items.map((item) => [item.id, item]));
}

export function unique<Item>(items: Iterable<Item>): Item[] {
  return [...new Set(items)];
}

export function sumBy<Item>(items: readonly Item[], amountOf: (item: Item) => number): number {
  return items.reduce((sum, item) => sum + amountOf(item), 0);
}

const MOST_REMEMBERED = 20_000;

/** For a slow, pure function that keeps being asked the same things. */
export function remembered<Keys extends (string | number)[], Value>(
  compute: (...keys: Keys) => Value,
): (...keys: Keys) => Value {
  const known = new Map<string | number, Value>();
  return (...keys) => {
    const key = keys.length === 1 ? keys[0] : keys.join();
    if (known.size === MOST_REMEMBERED) known.clear();
    return known.get(key) ?? known.set(key, compute(...keys)).get(key)!;
  };
}
