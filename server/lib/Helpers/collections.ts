/** The map's value for a key, made and stored on first use. Undefined is not stored. */
export const remembered = <Stored, Value extends Stored>(
  map: Map<string, Stored>,
  key: string,
  make: () => Value,
): Value => {
  let value = map.get(key) as Value | undefined;
  if (value === undefined) {
    value = make();
    if (value !== undefined) {
      map.set(key, value);
    }
  }
  return value;
};

/** Visits every item, with at most `atOnce` visits under way. */
export const visitEach = async <Item>(
  items: Item[],
  atOnce: number,
  visit: (item: Item) => Promise<unknown>,
): Promise<void> => {
  const remaining = items.values();
  const work = async (): Promise<void> => {
    for (const item of remaining) {
      await visit(item);
    }
  };
  await Promise.all(Array.from({length: atOnce}, work));
};

/** How often each value occurs, the commonest first. */
export const countEach = <Value>(values: Value[]): Map<Value, number> => {
  const counts = new Map<Value, number>();
  values.forEach(value => counts.set(value, (counts.get(value) ?? 0) + 1));
  return new Map([...counts].sort(([, a], [, b]) => b - a));
};
