/** `Map.groupBy`, which neither Node 20 nor Hermes has. */
export function groupBy<Item, Key>(items: Iterable<Item>, keyOf: (item: Item) => Key) {
  const groups = new Map<Key, Item[]>();
  for (const item of items) getOrMake(groups, keyOf(item), () => []).push(item);
  return groups;
}

interface Keyed<Key, Value> {
  get(key: Key): Value | undefined;
  set(key: Key, value: Value): unknown;
}

export function getOrMake<Key, Value>(map: Keyed<Key, Value>, key: Key, make: () => NoInfer<Value>) {
  let value = map.get(key);
  if (value === undefined) map.set(key, (value = make()));
  return value;
}
