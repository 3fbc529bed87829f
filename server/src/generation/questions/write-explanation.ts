import type { Candidate, Material } from '../candidates/types';
import type { Sentence } from '../structure/types';
import { containsPhrase } from '../text/contains-phrase';
import { measureOverlap } from '../text/stems';
import { capitalizeText } from '../text/words';

const MIN_LENGTH = 25;
const MAX_LENGTH = 280;
/** A sentence that shares more of its words with the card repeats the card. */
const MAX_OVERLAP = 0.7;

const FIGURE_ASIDE = /\s\((?:see )?(?:Figure|Table)[^)]*\)/g;
const SOURCE_REFERENCE = /\b(?:figure|table|chapter|slide|diagram|we|let’s|let's|I)\b|[?:]$/i;
const CONTINUATION =
  /^(?:it|its|they|their|this|these|for (?:example|instance)|in other words|e\.g\.)\W/i;
const BACK_REFERENCE =
  /\b(?:this|these|those|such|however|also|thus)\b|^(?:it|they|he|she|but|and|so)\b/i;

/** Returns a nearby sentence that adds to what the card says about its concept, or null. */
export function writeExplanation(
  { concept, passage }: Candidate,
  cardText: string,
  material: Material,
): string | null {
  const { sentences } = material;
  const index = sentences.findLastIndex(
    ({ offset }) => offset < passage.offset + passage.excerpt.length,
  );
  const [previous, own, next] = [sentences[index - 1], sentences[index], sentences[index + 1]];
  const isAdjacent = (sentence: Sentence | undefined): sentence is Sentence =>
    sentence !== undefined &&
    (sentence.block === own?.block || sentence.block.parent === own?.block);

  const neighbours = [next, previous].filter(isAdjacent);
  const mentions = sentences
    .slice(Math.max(index - 10, 0), index + 40)
    .filter((sentence) => sentence !== own && containsPhrase(sentence.text, concept))
    .sort(
      (first, second) =>
        Math.abs(first.offset - passage.offset) - Math.abs(second.offset - passage.offset),
    );
  const options = [
    ...(isAdjacent(next) && (CONTINUATION.test(next.text) || mentions.includes(next))
      ? [next]
      : []),
    ...mentions.filter(({ text }) => !BACK_REFERENCE.test(text)),
    ...(own && own.offset === passage.offset ? [own] : []),
    ...neighbours.filter(({ text }) => !BACK_REFERENCE.test(text) && !material.isSpeech),
  ];
  const explanation = options
    .map(({ text }) => text.replace(FIGURE_ASIDE, ''))
    .find(
      (text) =>
        text.length >= MIN_LENGTH &&
        text.length <= MAX_LENGTH &&
        !SOURCE_REFERENCE.test(text) &&
        measureOverlap(text, cardText) <= MAX_OVERLAP,
    );
  return explanation === undefined ? null : capitalizeText(explanation);
}
