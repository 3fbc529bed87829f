import { getImportance } from '../candidates/key-terms';
import type { LayoutCandidate, Material } from '../candidates/types';
import { FUNCTION_WORD_TAGS } from '../grammar/function-words';
import type { Variant } from '../questions/write-variants';
import { listSenses } from '../text/lexicon';
import { countDefiningWords } from '../text/meanings';
import { measureOverlap } from '../text/stems';
import { getWordRarity } from '../text/word-rarity';
import { countWords, splitWords } from '../text/words';
import { type Features, listFeatures, listThresholds } from '../weights/linear-model';

function listEnglishFeatures(
  { concept }: LayoutCandidate,
  cardText: string,
  material: Material,
): Features {
  const words = splitWords(cardText);
  const functionWordShare =
    words.filter((word) => FUNCTION_WORD_TAGS.has(word)).length / words.length;
  return [
    ...listThresholds('importance', getImportance(concept, material), [0.02, 0.1, 0.3, 0.6]),
    ...listThresholds('definingWordCount', countDefiningWords(concept, cardText) ?? -1, [0, 1, 2]),
    ...listThresholds('functionWordShare', functionWordShare, [0.25, 0.35, 0.45]),
    ...listFeatures({
      rarity: Math.max(0, ...splitWords(concept).map(getWordRarity)),
      isDictionaryPhrase: concept.includes(' ') && listSenses(concept).length > 0,
      addressesReader: words.some((word) => /^(?:i|we|you|your|our)$/.test(word)),
    }),
  ];
}

/** Describes a card that a layout rule found. */
export function listLayoutFeatures(
  { card: { type, prompt, answer }, distractorSimilarity }: Variant,
  candidate: LayoutCandidate,
  material: Material,
): Features {
  const { concept, fact, rule, confidence } = candidate;
  const language = material.isEnglish ? 'English' : 'other';
  const cardText = `${prompt} ${answer}`;
  return [
    ...listThresholds(
      'confidence',
      confidence,
      [0.2, 0.3, 0.4, 0.5, 0.6, 0.7, 0.75, 0.8, 0.85, 0.9],
    ),
    ...listThresholds('conceptWordCount', countWords(concept), [2, 3, 5]),
    ...listThresholds('wordCount', countWords(cardText), [8, 12, 18, 28, 45]),
    ...listThresholds('distractorSimilarity', distractorSimilarity, [4, 6]),
    ...(material.isEnglish ? listEnglishFeatures(candidate, cardText, material) : []),
    ...listFeatures({
      rule,
      [`${language} rule`]: `${rule}, ${fact.kind}`,
      [`${language} ${fact.kind} type`]: type,
      isFragment: fact.kind === 'definition' && fact.isFragment,
      hasSymbol: /[=<>{}\\|→+#*]/.test(cardText),
      hasDigits: /\d/.test(cardText),
      repeatsConcept: type === 'flash' && answer !== concept && measureOverlap(concept, answer) > 0,
    }),
  ];
}
