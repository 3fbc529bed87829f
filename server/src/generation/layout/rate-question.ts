import {
  hasOutsideReference,
  hasUnresolvedPronoun,
  measureSpecificity,
} from '../grammar/context-dependence';
import type { Block } from '../structure/types';
import { measureOverlap } from '../text/stems';
import { countWords } from '../text/words';
import { describeTerm } from './describe-term';
import { isVerbal } from './note-text';
import { isSlideTitle } from './outline-context';
import { AUTHORED_CONFIDENCE, sumSignals } from './sum-signals';
import type { Material, Term } from '../candidates/types';

const MIN_SPECIFICITY = 1;
const MIN_SERIES_LENGTH = 3;
const MIN_SERIES_SHARE = 0.4;
const MAX_LIST_ITEM_WORD_COUNT = 6;

const OPEN_QUESTION =
  /^(?:\w+ )?(?:what|which|who|whom|whose|when|where|why|how)\b(?! if| about| else)[^.?:]+\?$/i;
const REASON = /^(?:because|since|to|so that|in order to)\b/i;
const VERDICT = /^(?:yes|no)[.,!:; ]/i;

interface WrittenQuestion {
  block: Block;
  prompt: string;
  answer: string;
  /** The term of "What is a delta?", or null for any other question. */
  subject: Term | null;
}

/** In a list of questions and answers, no question is rhetorical. */
function isInQuestionList(block: Block, { blocks }: Material): boolean {
  const siblings = (block.parent?.children ?? blocks).filter(
    ({ kind, parent }) => kind === block.kind && parent === block.parent,
  );
  const questionCount = siblings.filter(({ text }) => /[?？]$/.test(text)).length;
  return questionCount >= Math.max(MIN_SERIES_LENGTH, siblings.length * MIN_SERIES_SHARE);
}

function isAnswerable({ prompt, answer, subject }: WrittenQuestion, material: Material): boolean {
  const tokens = material.tokenize(prompt.replaceAll('?', ''));
  return (
    (OPEN_QUESTION.test(prompt) || VERDICT.test(answer)) &&
    (subject !== null || measureSpecificity(tokens) >= MIN_SPECIFICITY) &&
    !hasOutsideReference(tokens) &&
    !hasUnresolvedPronoun(tokens)
  );
}

/** Whether the answer has the form that the question calls for: a definition, reason or list. */
function hasExpectedForm(
  { prompt, answer, subject }: WrittenQuestion,
  material: Material,
): boolean {
  const lines = answer.split('\n').map((line) => line.replace(/^\s*[•–] /, ''));
  const [opening = ''] = (lines[0] ?? '').split('. ');
  if (subject) return describeTerm(subject, opening, '', material)?.kind === 'definition';
  if (/^why/i.test(prompt)) return REASON.test(opening);
  const isList =
    lines.length > 1 && lines.every((line) => countWords(line) <= MAX_LIST_ITEM_WORD_COUNT);
  return isList && /^(?:what|which) (?:are|\w+s) /i.test(prompt);
}

/** Returns the probability that the text below a question answers it, or 0 if the pair is unusable. */
export function rateQuestion(question: WrittenQuestion, material: Material): number {
  const { block, prompt, answer } = question;
  if (!isVerbal(prompt) || /[:：]$/.test(answer)) return 0;
  if (material.isEnglish && !isAnswerable(question, material)) return 0;
  const isListed = !isSlideTitle(block) && isInQuestionList(block, material);
  if (isListed) return AUTHORED_CONFIDENCE;
  if (!isVerbal(answer)) return 0;
  const isDirect = material.isEnglish
    ? hasExpectedForm(question, material)
    : block.kind === 'heading';
  return sumSignals(0.28, [
    [measureOverlap(prompt, answer) > 0, 0.1],
    [isDirect, 0.44],
  ]);
}
