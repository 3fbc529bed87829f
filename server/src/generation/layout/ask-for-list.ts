import { CLOZE_BLANK } from '@riffle/domain';

import type { Material } from '../candidates/types';
import { isSelfContained } from '../grammar/context-dependence';
import type { Block } from '../structure/types';
import { containsPhrase } from '../text/contains-phrase';
import { capitalizeText, countWords, hasPluralEnding, splitWords } from '../text/words';
import { askForAttribute } from './ask-for-attribute';
import { findTopic } from './find-topic';
import { ASPECT_WORDS } from './foreign-vocabulary';
import { isAspectLabel, isAspectNoun, isEditorialLabel, readLabel } from './labels';
import { type ListTitle, parseListTitle } from './list-title';
import { findSubject, isTemplateTitle } from './outline-context';
import { sumSignals } from './sum-signals';

export const MIN_ITEM_COUNT = 2;
const MAX_SHORT_ITEM_WORD_COUNT = 5;

const SENTENCE_VERB = /\w (?:is|are|was|were|can|will|must) /;
/** "Soil consists of", "Erosion is caused by" */
const UNFINISHED_SENTENCE =
  /^(?:[\w'’-]+ ){1,7}(?:(?:consists?|depends?) o[fn]|(?:is|are|can be) (?:\w+ )?(?:\w+ed|made up) (?:by|into|of|on)|includes?|involves|requires|contains)$/i;

export interface List {
  /** The line that introduces the items. */
  block: Block;
  title: string;
  items: string[];
  isSequence: boolean;
}

interface ListQuestion {
  concept: string;
  prompt: string;
  confidence: number;
  rule: 'list' | 'steps' | 'aspect' | 'open sentence';
}

function isLongItem(item: string): boolean {
  return countWords(item) > MAX_SHORT_ITEM_WORD_COUNT;
}

function writeBlanks({ items }: List): string {
  return items.map(() => CLOZE_BLANK).join(', ');
}

function askWithBlanks(list: List, material: Material): ListQuestion | null {
  const { block, title, items } = list;
  const topic = findTopic(block, material);
  if (isEditorialLabel(title) || (topic === '' && isAspectLabel(title))) return null;
  const hasLongItem = items.some(isLongItem);
  if (hasLongItem && !isAspectLabel(title) && !/[:：]$/.test(block.text)) return null;
  const prefix = topic === '' || containsPhrase(title, topic) ? '' : `${topic}\n`;
  const namesMembers =
    title.includes(`${items.length} `) || splitWords(title).some((word) => ASPECT_WORDS.has(word));
  const confidence = sumSignals(0.55, [
    [namesMembers, 0.3],
    [items.length === MIN_ITEM_COUNT && !namesMembers, -0.2],
    [hasLongItem, -0.3],
  ]);
  const concept = isAspectLabel(title) ? `${topic}: ${title}` : title;
  return { concept, prompt: `${prefix}${title}: ${writeBlanks(list)}`, confidence, rule: 'list' };
}

function askForSteps({ title, items }: List, material: Material): ListQuestion | null {
  if (!/^(?:how )?to /i.test(title) && !readLabel(title, material)) return null;
  const prompt = `${title}: what are the ${items.length} steps, in order?`;
  return { concept: title, prompt, confidence: 0.75, rule: 'steps' };
}

/** Asks for the lines under a singular title such as "Treatment" or "Purpose of a tariff". */
function askForAspect({ block, title }: List, material: Material): ListQuestion | null {
  const [aspect = '', owner] = title.replace(/^the /i, '').split(/ of (.+)/i);
  const isAspect = isAspectNoun(aspect.toLowerCase());
  if (!isAspect && (owner !== undefined || !isTemplateTitle(block, material))) return null;
  const subject = owner === undefined ? findSubject(block, material) : readLabel(owner, material);
  const prompt = subject && askForAttribute(subject, aspect, material);
  return prompt
    ? { concept: `${subject.text}: ${aspect}`, prompt, confidence: 0.6, rule: 'aspect' }
    : null;
}

function askToFinishSentence(list: List, material: Material): ListQuestion | null {
  if (!UNFINISHED_SENTENCE.test(list.title) || !isSelfContained(material.tokenize(list.title)))
    return null;
  const prompt = `${capitalizeText(list.title)}: ${writeBlanks(list)}`;
  return { concept: list.title, prompt, confidence: 0.6, rule: 'open sentence' };
}

function askForMembers(
  { block, items, isSequence }: List,
  { phrase, itemCount, isAspect, hasSubject }: ListTitle,
  material: Material,
): ListQuestion | null {
  const isCounted = itemCount !== null;
  if (isCounted && itemCount !== items.length) return null;
  // Under a plural term, longer lines describe it and do not list its members.
  if (!isCounted && !isAspect && items.some(isLongItem)) return null;
  if (/\b(?:vs|versus)\b/.test(phrase)) return null;
  const needsSubject = !hasSubject && (isAspect || isCounted || isEditorialLabel(phrase));
  const subject = needsSubject ? findSubject(block, material)?.text : findTopic(block, material);
  if (subject === undefined) return null;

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
  const isNamed =
    subject === '' || containsPhrase(phrase, subject) || containsPhrase(subject, phrase);
  const prefix = isNamed ? '' : `${subject}: `;
  return {
    concept: needsSubject ? prefix + phrase : phrase,
    prompt: capitalizeText(prefix + question),
    confidence,
    rule: isSequence ? 'steps' : 'list',
  };
}

/** Returns the question whose answer is the list, or null if the title does not say what it lists. */
export function askForList(list: List, material: Material): ListQuestion | null {
  if (list.items.length < MIN_ITEM_COUNT)
    return material.isEnglish && !hasPluralEnding(list.title.split(' of ')[0] ?? '')
      ? askForAspect(list, material)
      : null;
  if (!material.isEnglish) return askWithBlanks(list, material);
  // "Wind power: advantages" reads as "advantages of wind power".
  const title = list.title.replace(
    /^(.+?)(?::| [–-]) (\w+s)$/,
    (text, subject: string, aspect: string) =>
      isAspectLabel(aspect) ? `${aspect} of ${subject}` : text,
  );
  const listTitle = parseListTitle(title, material);
  if (listTitle) return askForMembers(list, listTitle, material);
  if (list.isSequence) return askForSteps(list, material);
  return askForAspect(list, material) ?? askToFinishSentence(list, material);
}
