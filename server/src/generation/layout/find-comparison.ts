import type { LayoutCandidate, Material } from '../candidates/types';
import { isNarrative } from '../grammar/tokens';
import { joinPassages } from '../structure/split-sentences';
import type { Block } from '../structure/types';
import { measureOverlap } from '../text/stems';
import { capitalizeText, countWords } from '../text/words';
import { isIncomplete, isVerbal, trimNote } from './note-text';
import { getTitle } from './outline-context';

const COMPARISON_TITLE = /^([\w '’-]{2,35}) (?:vs\.?|versus) ([\w '’-]{2,35})$/i;
const SUBJECT_WORD_COUNT = 3;
const MIN_LINE_WORD_COUNT = 5;
const MAX_LINE_LENGTH = 170;

/** Returns the first point about `side`, with its subject, from a line that starts with it. */
function findPoint(side: string, otherSide: string, lines: Block[]): [Block, string] | undefined {
  // In "warm vs cold fronts" and "warm front vs cold front", the first word tells the sides apart.
  const [word = '', otherWord = ''] = [side, otherSide].map((name) => name.split(' ')[0]);
  const line = lines.find(({ text }) => {
    const opening = text.split(' ', SUBJECT_WORD_COUNT).join(' ');
    return measureOverlap(word, opening) === 1 && measureOverlap(otherWord, opening) === 0;
  });
  if (!line) return undefined;
  const [child] = countWords(line.text) <= SUBJECT_WORD_COUNT ? line.children : [];
  const text = (child ?? line).sentences[0]?.text ?? '';
  const point = trimNote(child ? `${getTitle(line)}: ${text}` : text);
  const isPoint =
    countWords(point) >= MIN_LINE_WORD_COUNT &&
    point.length <= MAX_LINE_LENGTH &&
    isVerbal(point) &&
    !isIncomplete(text);
  return isPoint ? [child ?? line, capitalizeText(point)] : undefined;
}

/** Finds a title such as "Weather vs. climate" with a line about each side below it. */
export function findComparison(title: Block, material: Material): LayoutCandidate[] {
  const [concept, first = '', second = ''] = COMPARISON_TITLE.exec(getTitle(title)) ?? [];
  if (!concept || !material.isEnglish) return [];
  const firstPoint = findPoint(first, second, title.children);
  const secondPoint = findPoint(second, first, title.children);
  if (!firstPoint || !secondPoint) return [];
  // A title above past events names a court case or a battle.
  if ([firstPoint, secondPoint].every(([, point]) => isNarrative(material.tokenize(point))))
    return [];
  const lastLine = firstPoint[0].offset > secondPoint[0].offset ? firstPoint[0] : secondPoint[0];
  const prompt = `${capitalizeText(first)} vs. ${second}: what is the difference?`;
  return [
    {
      concept,
      fact: { kind: 'open-question', prompt, answer: `• ${firstPoint[1]}\n• ${secondPoint[1]}` },
      confidence: 0.85,
      passage: joinPassages(material.text, title, lastLine),
      rule: 'comparison',
    },
  ];
}
