import type { Block } from '../structure/types';
import { sampleEvenly } from '../text/sample-evenly';
import { incrementCount } from '../text/words';
import { findAbbreviations } from './find-abbreviations';
import { findBulletFacts } from './find-bullet-facts';
import { findComparison } from './find-comparison';
import { findLabelledFacts } from './find-labelled-facts';
import { findListFacts, mayIntroduceList } from './find-list-facts';
import { findTranslations } from './find-translations';
import { findWrittenQuestion, isQuestionOrAnswerLine } from './find-written-question';
import { isInExample } from './outline-context';
import type { LayoutCandidate, Material } from '../candidates/types';

/** A line that recurs this often is part of the template of the notes: "Answer", "Keywords". */
const MIN_TEMPLATE_COUNT = 3;
/** Bounds the time spent on tagging. */
const MAX_LIST_COUNT = 200;

/** Finds the facts that the layout of notes expresses: labels, bullets, lists and questions. */
export function findOutlineFacts(material: Material): LayoutCandidate[] {
  if (material.isSpeech) return [];
  const lineCounts = new Map<string, number>();
  for (const { text } of material.blocks) incrementCount(lineCounts, text);

  // English template lines are recognized by their words.
  const isTemplate = (block: Block | null): boolean =>
    !material.isEnglish && (lineCounts.get(block?.text ?? '') ?? 0) >= MIN_TEMPLATE_COUNT;
  const isLesson = (block: Block): boolean =>
    !isTemplate(block) && !isTemplate(block.parent) && !isInExample(block);

  const questions = material.blocks.flatMap((block, index, blocks) =>
    isLesson(block)
      ? findWrittenQuestion(block, blocks[index - 1], blocks[index + 1], material)
      : [],
  );
  const notes = material.blocks.filter(
    (block) => isLesson(block) && !isQuestionOrAnswerLine(block),
  );
  const bulletFacts = findBulletFacts(notes, material);
  // The definition under "What is a delta?" is a better answer than all the lines under it.
  const definedOffsets = new Set(
    bulletFacts
      .filter(({ fact }) => fact.kind === 'definition')
      .map(({ passage }) => passage.offset),
  );
  return [
    ...questions.filter(({ passage }) => !definedOffsets.has(passage.offset)),
    ...findLabelledFacts(notes, material),
    ...bulletFacts,
    ...sampleEvenly(notes.filter(mayIntroduceList), MAX_LIST_COUNT).flatMap((block) =>
      findListFacts(block, material),
    ),
    ...findAbbreviations(notes, material),
    ...notes.flatMap((block) => findComparison(block, material)),
    ...findTranslations(material),
  ];
}
