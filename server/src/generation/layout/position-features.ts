import type { LayoutCandidate, Material } from '../candidates/types';
import { hasEmphasizedLabel, parseLabelledLine } from '../structure/labelled-line';
import type { Block } from '../structure/types';
import { type Features, listFeatures, listThresholds } from '../weights/linear-model';
import { getSectionKind } from './outline-context';

const MAX_COUNTED_MENTION_COUNT = 8;
/** How many blocks on each side count as the surroundings of a block. */
const WINDOW_SIZE = 8;
/** The share of a source at each end that holds its title, its credits and its notices. */
const MARGIN_SHARE = 0.03;

const COURSE_WORD =
  /\b(?:students?|exams?|quiz\w*|assignments?|homework|lectures?|semester|syllabus|text ?books?|grades?|marks)\b/i;

function isLabelled({ kind, text }: Block): boolean {
  return kind !== 'heading' && parseLabelledLine(text) !== null;
}

function countMentions(concept: string, { text }: Material): number {
  // The first letter of a word may be a capital in some mentions only.
  const phrase = concept.replace(/^\p{LC}(?=..)| ?[(（].*/gu, '');
  if (phrase === '') return 0;
  const [, ...continuations] = text.split(phrase, MAX_COUNTED_MENTION_COUNT + 1);
  // "Type 12" is no mention of "type 1".
  return continuations.filter((continuation) => !/^\d/.test(continuation)).length;
}

/** Describes where in the outline a fact stands, and which of `options` stand beside it. */
export function listPositionFeatures(
  { concept, passage, rule }: LayoutCandidate,
  options: string[],
  material: Material,
): Features {
  const { blocks, text } = material;
  const index = blocks.findLastIndex(({ offset }) => offset <= passage.offset);
  const block = blocks[index];
  if (!block) return [];
  const surroundings = blocks.slice(Math.max(index - WINDOW_SIZE, 0), index + WINDOW_SIZE + 1);
  const measureShare = (isMatch: (other: Block) => boolean): number =>
    surroundings.filter(isMatch).length / surroundings.length;
  const siblings = (block.parent?.children ?? []).slice(0, 2 * WINDOW_SIZE);
  const siblingOptionCount = options.filter((option) =>
    siblings.some((sibling) => sibling.text.toLowerCase().startsWith(option.toLowerCase())),
  ).length;
  const position = passage.offset / text.length;
  return [
    ...listThresholds('mentionCount', countMentions(concept, material), [2, 3, 5, 8]),
    // Scattered words are the labels of a diagram.
    ...listThresholds(
      'looseWordShare',
      measureShare(
        (other) => other.kind !== 'item' && other.children.length === 0 && other.text.length < 20,
      ),
      [0.15, 0.3],
    ),
    ...listThresholds(
      'formulaShare',
      measureShare((other) => /[=$\\]|\d\d/.test(other.text)),
      [0.15, 0.4],
    ),
    ...listThresholds(`${rule}: childCount`, block.children.length, [1, 2, 4]),
    ...listThresholds('siblingOptionCount', siblingOptionCount, [2, 3]),
    ...listFeatures({
      sectionKind: getSectionKind(block),
      mentionsCourse: COURSE_WORD.test(`${block.parent?.text ?? ''} ${passage.excerpt}`),
      isNumbered: block.marker !== null,
      isEmphasized: hasEmphasizedLabel(block) || block.excerpt.startsWith('**'),
      [`${rule}: isLabelled`]: isLabelled(block),
      [`${rule}: hasLabelledChildren`]:
        block.children.length > 1 && block.children.every(isLabelled),
      [`${rule}: endsInColon`]: /[:：]$/.test(block.text),
      hasSeveralSentences: block.sentences.length > 1,
      isInMargin: position < MARGIN_SHARE || position > 1 - MARGIN_SHARE,
    }),
  ];
}
