import type { Candidate, Material } from '../candidates/types';
import type { Block, Passage, Sentence } from '../structure/types';
import { containsPhrase } from '../text/contains-phrase';
import { measureOverlap } from '../text/stems';
import { capitalizeText } from '../text/words';

const MIN_LENGTH = 25;
const MAX_LENGTH = 280;
/** A sentence that shares more of its words with the card repeats the card. */
const MAX_OVERLAP = 0.7;
const SEARCH_DISTANCE = 4_000;

const FIGURE_ASIDE = /\s\((?:see )?(?:Figure|Table)[^)]*\)/g;
const SOURCE_REFERENCE = /\b(?:figure|table|chapter|slide|diagram|we|let’s|let's|I)\b|[?:]$/i;
const CONTINUATION =
  /^(?:it|its|they|their|this|these|for (?:example|instance)|in other words|e\.g\.)\W/i;
const BACK_REFERENCE =
  /\b(?:this|these|those|such|however|also|thus)\b|^(?:it|they|he|she|but|and|so)\b/i;

function isInside({ offset }: Passage, passage: Passage): boolean {
  return offset >= passage.offset && offset < passage.offset + passage.excerpt.length;
}

/** Returns each cell of a table row under its column's label. */
function listRowFacts({ cells, parent }: Block): string[] {
  const labels = parent?.kind === 'row' && parent.cells[0] ? parent.cells : [];
  return cells.flatMap((cell, index) =>
    index > 0 && labels[index] ? `${labels[index]}: ${cell}` : [],
  );
}

/** Returns the sentences that may explain the candidate, best first. */
function listRelatedSentences(
  { concept, passage }: Candidate,
  { sentences, isSpeech }: Material,
): Sentence[] {
  const index = sentences.findLastIndex((sentence) => isInside(sentence, passage));
  const own = sentences[index];
  const [next, previous] = [sentences[index + 1], sentences[index - 1]].map((sentence) =>
    own &&
    (sentence?.block === own.block || sentence?.block.parent === own.block) &&
    own.offset === passage.offset
      ? sentence
      : undefined,
  );
  const measureDistance = ({ offset }: Sentence): number => Math.abs(offset - passage.offset);
  const mentions = sentences
    .filter(
      (sentence) => measureDistance(sentence) < SEARCH_DISTANCE && !isInside(sentence, passage),
    )
    .filter(({ text }) => containsPhrase(text, concept))
    .sort((first, second) => measureDistance(first) - measureDistance(second));
  const standsAlone = (sentence?: Sentence): boolean => !BACK_REFERENCE.test(sentence?.text ?? '');
  return [
    next && (CONTINUATION.test(next.text) || mentions.includes(next)) ? next : undefined,
    ...mentions.filter(standsAlone),
    own?.offset === passage.offset ? own : undefined,
    ...(isSpeech ? [] : [next, previous].filter(standsAlone)),
  ].filter((sentence) => sentence !== undefined);
}

/** Returns a nearby fact that adds to what the card says about its concept, or null. */
export function writeExplanation(
  candidate: Candidate,
  cardText: string,
  material: Material,
): string | null {
  const row = material.blocks.find(
    ({ kind, offset }) => kind === 'row' && offset === candidate.passage.offset,
  );
  const explanation = [
    ...(row ? listRowFacts(row) : []),
    ...listRelatedSentences(candidate, material).map(({ text }) => text.replace(FIGURE_ASIDE, '')),
  ].find(
    (text) =>
      text.length >= MIN_LENGTH &&
      text.length <= MAX_LENGTH &&
      !SOURCE_REFERENCE.test(text) &&
      measureOverlap(text, cardText) <= MAX_OVERLAP,
  );
  return explanation === undefined ? null : capitalizeText(explanation);
}
