import type { Span } from './spans';

/**
 * Returns the most probable span that does not overlap `term`, from the probabilities of each token
 * being its first and its last. Returns null if the term fills the clause.
 */
export function findBestSpan(
  firstProbabilities: number[],
  lastProbabilities: number[],
  term: Span,
): (Span & { probability: number }) | null {
  let best: (Span & { probability: number }) | null = null;
  for (const [start, firstProbability] of firstProbabilities.entries()) {
    for (const [lastIndex, lastProbability] of lastProbabilities.entries()) {
      const isValid = start <= lastIndex && (lastIndex < term.start || start >= term.end);
      const probability = firstProbability * lastProbability;
      if (isValid && probability > (best?.probability ?? 0))
        best = { start, end: lastIndex + 1, probability };
    }
  }
  return best;
}
