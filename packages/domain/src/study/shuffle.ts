/** Returns a number in [0, 1), like `Math.random`. */
export type RandomSource = () => number;

const POSITIONAL_OPTION_PATTERN = /^(all|none|both|neither) of (the above|these)\W*$/i;

/** Returns a reproducible `RandomSource` (the Mulberry32 generator). */
export function createSeededRandom(seed: number): RandomSource {
  let state = seed;
  return () => {
    state = (state + 0x6d2b79f5) | 0;
    let bits = Math.imul(state ^ (state >>> 15), state | 1);
    bits ^= bits + Math.imul(bits ^ (bits >>> 7), bits | 61);
    return ((bits ^ (bits >>> 14)) >>> 0) / 2 ** 32;
  };
}

/** Returns a copy of `items` in uniformly random order. */
export function shuffleItems<Item>(items: readonly Item[], random: RandomSource): Item[] {
  return items
    .map((item) => ({ item, sortKey: random() }))
    .sort((first, second) => first.sortKey - second.sortKey)
    .map(({ item }) => item);
}

/** Returns the indexes of `options` in display order. "All of the above" and its kin stay last. */
export function shuffleOptionIndexes(options: readonly string[], random: RandomSource): number[] {
  const movableIndexes: number[] = [];
  const trailingIndexes: number[] = [];
  options.forEach((option, index) => {
    (POSITIONAL_OPTION_PATTERN.test(option) ? trailingIndexes : movableIndexes).push(index);
  });
  return [...shuffleItems(movableIndexes, random), ...trailingIndexes];
}
