/** Groups clauses of similar length, so that a batch needs little padding. */
export function splitIntoBatches<Item>(
  clauses: Item[],
  batchSize: number,
  getLength: (clause: Item) => number,
): Item[][] {
  const sortedClauses = clauses.toSorted((first, second) => getLength(first) - getLength(second));
  return Array.from({ length: Math.ceil(clauses.length / batchSize) }, (_, index) =>
    sortedClauses.slice(index * batchSize, (index + 1) * batchSize),
  );
}
