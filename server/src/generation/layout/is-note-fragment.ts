import type { SentenceCandidate } from '../candidates/types';
import { parseLabelledLine } from '../structure/labelled-line';
import { getConceptKey } from '../concept-key';

const TEX_OR_ARROW = /\\[a-zA-Z]{2}|\$[^$]*[_^][^$]*\$|\{\{|=>/;

/** Whether a sentence pattern has read something in notes that is not a sentence of the lesson. */
export function isNoteFragment({ concept, clause }: SentenceCandidate): boolean {
  const { text, block } = clause.sentence;
  // The layout rules read "term: definition", which a pattern takes for an apposition.
  const label =
    block.kind === 'item' || block.sentences.length === 1
      ? parseLabelledLine(text)?.label
      : undefined;
  return (
    TEX_OR_ARROW.test(text) ||
    (label !== undefined && getConceptKey(label) === getConceptKey(concept)) ||
    / (?:in|of|to|with|including):$/.test(text)
  );
}
