import { MAX_CONCEPT_LENGTH } from '@riffle/domain';

import type { LayoutCandidate, Material } from '../candidates/types';
import { parseLabelledLine } from '../structure/labelled-line';
import { joinPassages } from '../structure/split-sentences';
import type { Block, Passage } from '../structure/types';
import { countWords, removeFinalPunctuation } from '../text/words';
import { askForList, type List, MIN_ITEM_COUNT } from './ask-for-list';
import { isAspectLabel, isEditorialLabel } from './labels';
import { parseListTitle } from './list-title';
import { isExampleLine, isIncomplete, isVerbal, trimNote } from './note-text';
import { getTitle, isInExample } from './outline-context';
import { parseEntry } from './parse-entry';

const MAX_ITEM_COUNT = 7;
const MAX_ITEM_WORD_COUNT = 22;
const MAX_UNCUT_WORD_COUNT = 6;
const MAX_INLINE_ITEM_WORD_COUNT = 5;
/** A student cannot recall a longer answer. */
const MAX_ANSWER_WORD_COUNT = 60;
const MAX_TITLE_LENGTH = 110;

const SEQUENCE_TITLE = /\b(?:steps?|stages?|phases?|procedure|process|cycle|how to)\b/i;
const FINAL_AND = /(?<=, [^,]{1,40}) and (?=[^,]+$)/;
const ITEM_SEPARATOR = /[,;] (?:and |or )?|[、，；]/;

function isListMember(item: string): boolean {
  return (
    countWords(item) <= MAX_ITEM_WORD_COUNT &&
    isVerbal(item) &&
    !/[?？]/.test(item) &&
    !isExampleLine(item) &&
    !isIncomplete(item) &&
    !isEditorialLabel(item) &&
    !(isAspectLabel(item) && countWords(item) === 1)
  );
}

function createListFact(list: List, passage: Passage, material: Material): LayoutCandidate[] {
  const { title, items, isSequence } = list;
  if (items.length > MAX_ITEM_COUNT || new Set(items).size < items.length) return [];
  if (title.length > MAX_TITLE_LENGTH || /[?？]/.test(title) || !isVerbal(title)) return [];
  if (!items.every(isListMember) || countWords(items.join(' ')) > MAX_ANSWER_WORD_COUNT) return [];

  const question = askForList(list, material);
  if (!question) return [];
  const { concept, prompt, confidence, rule } = question;
  const answer =
    items.length === 1
      ? items.join('')
      : items.map((item, index) => `${isSequence ? `${index + 1}.` : '•'} ${item}`).join('\n');
  const fact = { kind: 'open-question', prompt, answer } as const;
  return [{ concept: concept.slice(0, MAX_CONCEPT_LENGTH), fact, confidence, passage, rule }];
}

/** Lists the labels of `lines`. Among plain lines, a short labelled one is kept whole. */
function listItems(lines: Block[], material: Material): string[] {
  const labels = lines.map((line) => parseEntry(line, material)?.label);
  const areLabelled = lines.length > 1 && !labels.includes(undefined);
  return lines.map((line, index) => {
    const isShort = !areLabelled && countWords(line.text) <= MAX_UNCUT_WORD_COUNT;
    return trimNote((isShort ? undefined : labels[index]) ?? getTitle(line));
  });
}

/** "Three states of matter: solid, liquid and gas" */
function findInlineList(block: Block, material: Material): LayoutCandidate[] {
  const entry = material.isEnglish ? parseEntry(block, material) : null;
  if (!entry) return [];
  const text = trimNote(entry.value.replace(/ \([^()]*\)/g, ''));
  const writtenItems = text.split(ITEM_SEPARATOR);
  // Only a count in the title shows that "ball and socket" is two members.
  const isLastItemDouble =
    parseListTitle(entry.label, material)?.itemCount === writtenItems.length + 1;
  const items = isLastItemDouble
    ? text.replace(FINAL_AND, ', ').split(ITEM_SEPARATOR)
    : writtenItems;
  if (items.length <= MIN_ITEM_COUNT) return [];
  if (items.some((item) => countWords(item) > MAX_INLINE_ITEM_WORD_COUNT)) return [];
  const list = { block, title: entry.label, items, isSequence: false };
  return createListFact(list, entry.passage, material).filter(({ rule }) => rule === 'list');
}

export function mayIntroduceList({ children, text }: Block): boolean {
  return children[0]?.kind === 'item' || (text.includes(', ') && parseLabelledLine(text) !== null);
}

/** Finds a short list, or a sequence of steps, after the words that say what it lists. */
export function findListFacts(block: Block, material: Material): LayoutCandidate[] {
  const endIndex = block.children.findIndex(({ kind }) => kind !== 'item');
  const children = endIndex === -1 ? block.children : block.children.slice(0, endIndex);
  const lastItem = children.at(-1);
  if (!lastItem) return findInlineList(block, material);
  // Items further down may belong to the same list.
  const isInterrupted = block.children.slice(children.length).some(({ kind }) => kind === 'item');
  if (isInterrupted || children.length > MAX_ITEM_COUNT || isInExample(lastItem)) return [];
  if (children.some(({ sentences }) => sentences.length === 0)) return [];

  const leadIn = block.sentences.at(-1) ?? block;
  const title = removeFinalPunctuation(getTitle(leadIn).replace(/(?:：|…|\.{3})$/, ''));
  const items = listItems(children, material);
  const isSequence = lastItem.marker === 'number' && SEQUENCE_TITLE.test(title);
  const passage = joinPassages(material.text, leadIn, lastItem);
  return createListFact({ block, title, items, isSequence }, passage, material);
}
