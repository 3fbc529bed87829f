import { CLOZE_BLANK, MAX_CONCEPT_LENGTH } from '@riffle/domain';

import { hasOutsideReference } from '../grammar/context-dependence';
import { parseLabelledLine } from '../structure/labelled-line';
import { joinPassages } from '../structure/split-sentences';
import type { Block } from '../structure/types';
import { countWords, removeFinalPunctuation } from '../text/words';
import { isEditorialLabel } from './labels';
import type { Candidate, Material } from './types';

const MIN_ITEM_COUNT = 3;
const MAX_ITEM_COUNT = 7;
const MAX_ITEM_WORD_COUNT = 7;
const MAX_STEP_WORD_COUNT = 16;
const MAX_TITLE_LENGTH = 110;

const ASPECT =
  /^(?:causes|effects|consequences|types|examples|features|characteristics|properties|functions|symptoms|uses|(?:dis)?advantages|benefits|risks|parts|components)$/i;
const SEQUENCE_TITLE = /\b(?:steps?|stages?|phases?|procedure|process|cycle|order|how to)\b/i;
const PLURAL_TITLE =
  /^(?:the )?(?<phrase>(?:[\w-]+ ){0,3}[\w-]+[^su\W]s(?: (?:of|in|for|to) .+)?)$/i;
const THERE_ARE = /^there are (?<phrase>(?:two|three|four|five|six|seven|\d) .+)$/i;
const SUBJECT_HAS =
  /^(?<subject>[\w -]+?)(?: is [^,]+, and)? (?:has|have) (?:many|several|\d|two|three|four|five|six) (?<parts>(?:\w+ )?\w+s)\b/i;
const SUBJECT_ARE = /^the (?<phrase>.+) (?:are|include)$/i;

function writeListPrompt(
  title: string,
  itemCount: number,
  isSequence: boolean,
  material: Material,
): string | null {
  if (!material.isEnglish)
    return `${title}: ${Array<string>(itemCount).fill(CLOZE_BLANK).join(', ')}`;
  const { subject: owner, parts } = SUBJECT_HAS.exec(title)?.groups ?? {};
  const phrase = owner
    ? `${parts} of ${owner.toLowerCase()}`
    : [THERE_ARE, SUBJECT_ARE, PLURAL_TITLE]
        .map((pattern) => pattern.exec(title)?.groups?.phrase)
        .find(Boolean);
  if (!phrase) return isSequence ? `${title}: what are the ${itemCount} steps, in order?` : null;
  const tokens = material.tokenize(`the ${phrase}`);
  if (hasOutsideReference(tokens) || tokens.some(({ tag }) => tag === 'BE')) return null;
  const subject = phrase.replace(/^\p{Lu}(?=\p{Ll}+\b)/u, (letter) => letter.toLowerCase());
  return `What are the ${subject}${isSequence ? ', in order' : ''}?`;
}

/** "Causes" needs the subject that an earlier heading names. */
function askForAspect(block: Block, aspect: string, { blocks }: Material): string | null {
  const isSubject = ({ kind, offset, text }: Block): boolean =>
    kind === 'heading' && offset < block.offset && !ASPECT.test(text) && !isEditorialLabel(text);
  const subject =
    block.parent && isSubject(block.parent) ? block.parent : blocks.findLast(isSubject);
  return subject
    ? `${subject.text.replace(/ notes$/i, '')}: what are the ${aspect.toLowerCase()}?`
    : null;
}

/** Finds a short list, or a sequence of steps, under the line that says what it lists. */
export function findListFacts(block: Block, material: Material): Candidate[] {
  const { children } = block;
  const lastItem = children.at(-1);
  if (!lastItem || children.length < MIN_ITEM_COUNT || children.length > MAX_ITEM_COUNT) return [];
  if (children.some(({ kind, sentences }) => kind !== 'item' || sentences.length === 0)) return [];

  const title = removeFinalPunctuation(block.sentences.at(-1)?.text ?? block.text);
  const isSequence = lastItem.marker === 'number' && SEQUENCE_TITLE.test(title);
  const items = children.map(({ text }) =>
    removeFinalPunctuation(parseLabelledLine(text)?.label ?? text),
  );
  const maxWordCount = isSequence ? MAX_STEP_WORD_COUNT : MAX_ITEM_WORD_COUNT;
  if (items.some((item) => countWords(item) > maxWordCount || isEditorialLabel(item))) return [];
  // A list that mixes sentences with phrases is a set of remarks.
  if (new Set(children.map(({ text }) => /[^c]\.$/.test(text))).size > 1) return [];
  if (title.length > MAX_TITLE_LENGTH || (isEditorialLabel(title) && !ASPECT.test(title)))
    return [];

  const prompt = ASPECT.test(title)
    ? askForAspect(block, title, material)
    : writeListPrompt(title, items.length, isSequence, material);
  if (!prompt) return [];
  const answer = items
    .map((item, index) => `${isSequence ? `${index + 1}.` : '•'} ${item}`)
    .join('\n');
  return [
    {
      concept: material.isEnglish
        ? prompt
            .replace(/^What are the |what are the |(?:, in order)?\?$/g, '')
            .slice(0, MAX_CONCEPT_LENGTH)
        : title,
      fact: { kind: 'open-question', prompt, answer },
      confidence: 1,
      passage: joinPassages(material.text, block.sentences.at(-1) ?? block, lastItem),
      rule: isSequence ? 'steps' : 'list',
    },
  ];
}
