import { readLabel } from '../layout/labels';
import type { Candidate, Material } from '../candidates/types';
import { measureOverlap } from '../text/stems';
import { countWords } from '../text/words';
import type { Question } from './write-questions';

const MAX_TOPIC_WORD_COUNT = 3;
const MAX_PROMPT_LENGTH = 200;

/** A subject such as "the food" leaves open whose food the sentence is about. */
const DEFINITE_SUBJECT = /^(?:\w+ )?the [a-z]+ (?:is|are|[a-z]+s) /i;

/** Puts the heading of the passage before a prompt that would otherwise lack its setting. */
export function addTopic(question: Question, { passage }: Candidate, material: Material): Question {
  if (!material.isEnglish || !DEFINITE_SUBJECT.test(question.prompt)) return question;
  const topic = material.blocks.findLast(
    ({ kind, offset }) => kind === 'heading' && offset < passage.offset,
  )?.text;
  if (!topic || countWords(topic) > MAX_TOPIC_WORD_COUNT || !readLabel(topic, material))
    return question;
  const prompt = `${topic}: ${question.prompt}`;
  const isHelpful =
    measureOverlap(topic, question.answer) === 0 && measureOverlap(topic, question.prompt) < 1;
  return isHelpful && prompt.length <= MAX_PROMPT_LENGTH ? { ...question, prompt } : question;
}
