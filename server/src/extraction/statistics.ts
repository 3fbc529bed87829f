/** Returns each key with its total weight, heaviest first. */
export function rankByWeight<Key>(entries: [key: Key, weight: number][]): [Key, number][] {
  const totals = new Map<Key, number>();
  for (const [key, weight] of entries) {
    totals.set(key, (totals.get(key) ?? 0) + weight);
  }
  return [...totals].toSorted(([, first], [, second]) => second - first);
}

/** Returns the key with the highest total weight, or undefined for no entries. */
export function findWeightedMode<Key>(entries: [key: Key, weight: number][]): Key | undefined {
  return rankByWeight(entries)[0]?.[0];
}

/** Returns the upper median, or 0 for no values. */
export function calculateMedian(values: number[]): number {
  return values.toSorted((first, second) => first - second)[Math.floor(values.length / 2)] ?? 0;
}

/** Returns the fraction of `items` that satisfy `predicate`, or 0 for no items. */
export function calculateShare<Item>(items: Item[], predicate: (item: Item) => boolean): number {
  return items.length === 0 ? 0 : items.filter(predicate).length / items.length;
}
