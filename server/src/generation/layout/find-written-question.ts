import { joinPassages } from '../structure/split-sentences';
import type { Block } from '../structure/types';
import { hasOutsideReference } from '../grammar/context-dependence';
import { measureOverlap } from '../text/stems';
import { DEFINITION_QUESTION, readLabel } from './labels';
import { rateQuestion } from './rate-question';
import { AUTHORED_CONFIDENCE } from './sum-signals';
import type { LayoutCandidate, Material } from '../candidates/types';

const QUESTION_LABEL = /^(?:Q|Question)\s?\d*[:.]\s*/i;
const ANSWER_LABEL = /^(?:A|Answer)\s?\d*:\s*/i;
const QUESTION_END = /[?？]$/;
const COPULA = /\b(?:is|are|was|were|means?|refers?)\b/i;
const MAX_ANSWER_LENGTH = 320;

const MAX_CONCEPT_LENGTH = 100;

function listWithDescendants(block: Block): Block[] {
  return [block, ...block.children.flatMap(listWithDescendants)];
}

/** Where sub-headings divide the text under a question, the answer is the part with most prose. */
function selectAnswerBlocks(blocks: Block[]): Block[] {
  const groups: Block[][] = [[]];
  for (const block of blocks) {
    const isSubheading = block.kind === 'heading';
    if (isSubheading && blocks.length > 1) groups.push([]);
    else groups.at(-1)?.push(block);
  }
  const measureProse = (group: Block[]): number =>
    group.reduce((sum, { text }) => sum + text.length * (/[.。]$/.test(text) ? 3 : 1), 0);
  return groups.reduce((best, group) => (measureProse(group) > measureProse(best) ? group : best));
}

function findAnswerBlocks(question: Block, nextBlock: Block | undefined): Block[] {
  if (question.children.length > 0) {
    return selectAnswerBlocks(question.children.flatMap(listWithDescendants));
  }
  const isAnswered =
    nextBlock?.kind === 'paragraph' &&
    question.sentences.length === 1 &&
    !QUESTION_END.test(nextBlock.text);
  return isAnswered || (nextBlock && ANSWER_LABEL.test(nextBlock.text)) ? [nextBlock] : [];
}

function getBullet({ kind, parent }: Block, answerBlocks: Block[]): string {
  if (kind !== 'item' || answerBlocks.length === 1) return '';
  return parent?.kind === 'item' && answerBlocks.includes(parent) ? '   – ' : '• ';
}

/** Returns the first lines of the answer that fit a card. Prose is cut after a sentence. */
function composeAnswer(blocks: Block[]): { answer: string; lastBlock: Block | undefined } {
  let answer = '';
  let lastBlock: Block | undefined;
  for (const block of blocks) {
    for (const [index, { text }] of block.sentences.entries()) {
      if (answer.length + text.length > MAX_ANSWER_LENGTH) return { answer, lastBlock };
      answer += (index === 0 ? `\n${getBullet(block, blocks)}` : ' ') + text;
      lastBlock = block;
    }
    if (block.kind === 'paragraph' && block.children.length === 0) break;
  }
  return { answer, lastBlock };
}

/** In a book, the text under a question leads up to the answer instead of starting with it. */
function isEssay(prompt: string, answer: string, lastBlock: Block, material: Material): boolean {
  if (lastBlock.kind !== 'paragraph') return false;
  const nextBlock = material.blocks[material.blocks.indexOf(lastBlock) + 1];
  const isContinued =
    !answer.includes(lastBlock.text) ||
    (nextBlock?.kind === 'paragraph' && !QUESTION_END.test(nextBlock.text));
  const opening = lastBlock.sentences[0]?.text ?? '';
  const isDirectAnswer =
    measureOverlap(prompt, opening) === 1 &&
    (!COPULA.test(prompt) || COPULA.test(opening)) &&
    !(material.isEnglish && hasOutsideReference(material.tokenize(opening)));
  return isContinued && !isDirectAnswer;
}

export function isQuestionOrAnswerLine({ text }: Block): boolean {
  return QUESTION_LABEL.test(text) || ANSWER_LABEL.test(text);
}

function createQuestionFact(
  block: Block,
  prompt: string,
  writtenAnswer: string,
  lastBlock: Block,
  material: Material,
): LayoutCandidate[] {
  const answer = writtenAnswer.replace(ANSWER_LABEL, '');
  const subject = readLabel(DEFINITION_QUESTION.exec(prompt)?.[1] ?? '', material);
  const confidence =
    QUESTION_LABEL.test(block.text) && ANSWER_LABEL.test(writtenAnswer)
      ? AUTHORED_CONFIDENCE
      : rateQuestion({ block, prompt, answer, subject }, material);
  if (confidence === 0) return [];
  return [
    {
      concept: subject?.text ?? prompt.replace(QUESTION_END, '').slice(0, MAX_CONCEPT_LENGTH),
      fact: { kind: 'open-question', prompt, answer },
      confidence,
      passage: joinPassages(material.text, block, lastBlock),
      rule: 'written question',
    },
  ];
}

/** "Why is the sky blue? Air scatters blue light most." in one bullet. */
function findInlineQuestion(block: Block, material: Material): LayoutCandidate[] {
  const [question, reply, ...rest] = block.sentences;
  if (block.kind !== 'item' || !question || !reply || rest.length > 0) return [];
  if (!QUESTION_END.test(question.text) || QUESTION_END.test(reply.text)) return [];
  const prompt = question.text.replace(QUESTION_LABEL, '');
  return createQuestionFact(block, prompt, reply.text, block, material);
}

/** Finds a question that the author wrote as a heading or a line, with the answer below it. */
export function findWrittenQuestion(
  block: Block,
  previousBlock: Block | undefined,
  nextBlock: Block | undefined,
  material: Material,
): LayoutCandidate[] {
  const inlineQuestions = findInlineQuestion(block, material);
  if (inlineQuestions.length > 0) return inlineQuestions;
  const isLabelled = QUESTION_LABEL.test(block.text);
  // The text after a run of questions does not answer the last one in particular.
  const isInRun = block.kind !== 'heading' && QUESTION_END.test(previousBlock?.text ?? '');
  if (!isLabelled && (!QUESTION_END.test(block.text) || isInRun)) return [];
  const prompt = block.text.replace(QUESTION_LABEL, '');
  const { answer, lastBlock } = composeAnswer(findAnswerBlocks(block, nextBlock));
  if (!lastBlock || /[?？]/.test(answer)) return [];

  if (!isLabelled && isEssay(prompt, answer, lastBlock, material)) return [];

  return createQuestionFact(block, prompt, answer.trim(), lastBlock, material);
}
