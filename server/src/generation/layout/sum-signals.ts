/** A glossary, a timeline or a list of questions or vocabulary is a deck that its author wrote. */
export const AUTHORED_CONFIDENCE = 1;

/** No sum of signals is as certain. */
const MAX_CONFIDENCE = 0.95;

/** A condition, and what it adds to a confidence when it holds. */
export type Signal = [isPresent: boolean, weight: number];

/** Returns a confidence, rounded so that a floating-point error cannot cross a threshold. */
export function sumSignals(baseConfidence: number, signals: Signal[]): number {
  const confidence = signals.reduce(
    (sum, [isPresent, weight]) => sum + (isPresent ? weight : 0),
    baseConfidence,
  );
  return Math.round(Math.min(Math.max(confidence, 0), MAX_CONFIDENCE) * 100) / 100;
}
