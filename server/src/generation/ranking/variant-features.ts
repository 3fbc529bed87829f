import type { SentenceCandidate } from '../candidates/types';
import type { Variant } from '../questions/write-variants';
import { getContentStems } from '../text/stems';
import { countWords } from '../text/words';
import { type Features, listFeatures, listThresholds } from '../weights/linear-model';

const QUESTION_OPENING = /^(?:Wh(?:at|ich|o|y)|How)(?: (?:is meant|is|are|do|does|term|of)\b)?/;
const MIN_HINT_LENGTH = 4;

/** Whether a word of the prompt is inside the answer, as "skeleton" is inside "exoskeleton". */
function hintsAtAnswer(prompt: string, answer: string): boolean {
  return getContentStems(prompt).some(
    (stem) => stem.length >= MIN_HINT_LENGTH && answer.toLowerCase().includes(stem),
  );
}

/** Describes one way to ask the fact of a sentence. */
export function listVariantFeatures(
  { card: { type, prompt, answer, options }, distractorSimilarity }: Variant,
  { concept, fact, rule, supportingRule }: SentenceCandidate,
): Features {
  const asksForTerm = answer.toLowerCase() === concept.toLowerCase();
  const form = type === 'mcq' ? 'choice' : asksForTerm ? 'term' : 'meaning';
  return [
    ...listThresholds('distractorSimilarity', distractorSimilarity, [3, 4, 5, 6]),
    ...listFeatures({
      form,
      [`${fact.kind} form`]: form,
      [`${rule}: form`]: form,
      supportedForm: Boolean(supportingRule) && form,
      opening: QUESTION_OPENING.exec(prompt)?.[0],
      hasThreeOptions: options.length === 3,
      hasTopic: fact.kind === 'cloze' && /^[^:_]+: /.test(prompt),
      hintsAtAnswer:
        asksForTerm && hintsAtAnswer(prompt, answer) && Math.min(countWords(answer), 2),
    }),
  ];
}
