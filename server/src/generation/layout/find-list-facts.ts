import { CLOZE_BLANK, MAX_CONCEPT_LENGTH } from '@riffle/domain';

import { joinPassages } from '../structure/split-sentences';
import type { Block } from '../structure/types';
import { capitalizeText, countWords, removeFinalPunctuation } from '../text/words';
import { askForAttribute } from './ask-for-attribute';
import { isAspectLabel, isAspectNoun, isEditorialLabel, readLabel } from './labels';
import { parseListTitle } from './list-title';
import { isVerbal, trimNote } from './note-text';
import { findSubject, getTitle, isInExample } from './outline-context';
import { parseEntry } from './parse-entry';
import { sumSignals } from './sum-signals';
import type { LayoutCandidate, Material } from '../candidates/types';

const MIN_ITEM_COUNT = 2;
const MAX_ITEM_COUNT = 7;
const MAX_ITEM_WORD_COUNT = 14;
const MAX_SHORT_ITEM_WORD_COUNT = 5;
/** A student cannot recall a longer answer. */
const MAX_ANSWER_WORD_COUNT = 40;
const MAX_TITLE_LENGTH = 110;

const SENTENCE_VERB = /\w (?:is|are|was|were|can|will|must) /;
const SEQUENCE_TITLE = /\b(?:steps?|stages?|phases?|procedure|process|cycle|how to)\b/i;

interface List {
  block: Block;
  title: string;
  items: string[];
  isSequence: boolean;
}

interface ListQuestion {
  concept: string;
  prompt: string;
  confidence: number;
}

function askWithBlanks({ title, items }: List): ListQuestion {
  const confidence = sumSignals(0.72, [
    // A one-word title does not say whose members the items are.
    [/^[^\s\p{Lo}]+$/u.test(title), -0.2],
    [items.length === MIN_ITEM_COUNT, -0.2],
    [items.some((item) => countWords(item) > MAX_SHORT_ITEM_WORD_COUNT), -0.3],
  ]);
  const blanks = items.map(() => CLOZE_BLANK).join(', ');
  return { concept: title, prompt: `${title}: ${blanks}`, confidence };
}

function askForSteps({ title, items }: List, material: Material): ListQuestion | null {
  if (!/^(?:how )?to /i.test(title) && !readLabel(title, material)) return null;
  const prompt = `${title}: what are the ${items.length} steps, in order?`;
  return { concept: title, prompt, confidence: 0.75 };
}

/** Asks for the list under a singular title such as "Treatment". */
function askForAspect({ block, title }: List, material: Material): ListQuestion | null {
  const subject = isAspectNoun(title.toLowerCase()) ? findSubject(block, material) : null;
  const prompt = subject && askForAttribute(subject, title, material);
  return prompt ? { concept: `${subject.text}: ${title}`, prompt, confidence: 0.6 } : null;
}

function askInEnglish(list: List, material: Material): ListQuestion | null {
  const { block, title, items, isSequence } = list;
  const listTitle = parseListTitle(title, material);
  if (!listTitle) return isSequence ? askForSteps(list, material) : askForAspect(list, material);

  const { phrase, itemCount, isAspect, hasSubject } = listTitle;
  if (itemCount !== null && itemCount !== items.length) return null;
  const needsSubject = !hasSubject && (isAspect || itemCount !== null || isEditorialLabel(phrase));
  const subject = needsSubject ? findSubject(block, material)?.text : '';
  if (subject === undefined) return null;

  const isCounted = itemCount !== null;
  const confidence = sumSignals(0.25, [
    [isAspect || isCounted, 0.47],
    [items.every((item) => readLabel(item, material)), isAspect || isCounted ? 0.12 : 0.3],
    [!isCounted && items.length === MIN_ITEM_COUNT, -0.15],
    // Whole sentences under a title are remarks on it more often than its members.
    [!isCounted && items.some((item) => SENTENCE_VERB.test(item)), -0.15],
    // Other examples would be as right as the author's.
    [/\bexamples\b/.test(phrase), -0.25],
  ]);
  const question = `what are the ${phrase}${isSequence ? ', in order' : ''}?`;
  const prefix = subject === '' ? '' : `${subject}: `;
  return { concept: prefix + phrase, prompt: capitalizeText(prefix + question), confidence };
}

function isListMember(item: string): boolean {
  return (
    countWords(item) <= MAX_ITEM_WORD_COUNT &&
    isVerbal(item) &&
    !/[?？]|^(?:e\.?g|i\.e)\b/i.test(item) &&
    !isEditorialLabel(item) &&
    !(isAspectLabel(item) && countWords(item) === 1)
  );
}

/** Finds a short list, or a sequence of steps, under the line that says what it lists. */
export function findListFacts(block: Block, material: Material): LayoutCandidate[] {
  const { children } = block;
  const lastItem = children.at(-1);
  if (!lastItem || children.length < MIN_ITEM_COUNT || children.length > MAX_ITEM_COUNT) return [];
  if (children.some(({ kind, sentences }) => kind !== 'item' || sentences.length === 0)) return [];

  if (isInExample(lastItem)) return [];

  const leadIn = block.sentences.at(-1) ?? block;
  const title = removeFinalPunctuation(getTitle(leadIn).replace(/：$/, ''));
  const items = children.map((child) =>
    trimNote(parseEntry(child, material)?.label ?? getTitle(child)),
  );
  if (title.length > MAX_TITLE_LENGTH || /[?？]/.test(title) || !isVerbal(title)) return [];
  if (!items.every(isListMember) || countWords(items.join(' ')) > MAX_ANSWER_WORD_COUNT) return [];

  const isSequence = lastItem.marker === 'number' && SEQUENCE_TITLE.test(title);
  const list = { block, title, items, isSequence };
  const question = material.isEnglish ? askInEnglish(list, material) : askWithBlanks(list);
  if (!question) return [];
  const answer = items
    .map((item, index) => `${isSequence ? `${index + 1}.` : '•'} ${item}`)
    .join('\n');
  return [
    {
      concept: question.concept.slice(0, MAX_CONCEPT_LENGTH),
      fact: { kind: 'open-question', prompt: question.prompt, answer },
      confidence: question.confidence,
      passage: joinPassages(material.text, leadIn, lastItem),
      rule: isSequence ? 'steps' : 'list',
    },
  ];
}
