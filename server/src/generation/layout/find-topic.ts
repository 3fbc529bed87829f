import type { Material } from '../candidates/types';
import { FUNCTION_WORD_TAGS } from '../grammar/function-words';
import { parseLabelledLine } from '../structure/labelled-line';
import { listAncestors } from '../structure/link-blocks';
import type { Block } from '../structure/types';
import { capitalizeText, countWords } from '../text/words';
import { isAspectLabel, isEditorialLabel } from './labels';
import { isVerbal } from './note-text';
import { getTitle, isTemplateTitle } from './outline-context';

const MAX_TOPIC_LENGTH = 50;
const MAX_TOPIC_WORD_COUNT = 6;

const CLAUSE_WORD =
  /[?？!]|\b(?:is|are|was|were|can|will|ha(?:s|ve)|includes?|we|you|our|this|these|it|they|following)\b| (?:of|by|to|on|in|as|into|for)$/i;

function readTopic(block: Block, material: Material): string | null {
  const title = getTitle(block).replace(/ ?[(（].*[)）]$/, '');
  const name = block.kind === 'heading' ? title : (parseLabelledLine(title)?.label ?? title);
  const isName =
    name.length <= MAX_TOPIC_LENGTH &&
    countWords(name) <= MAX_TOPIC_WORD_COUNT &&
    isVerbal(name) &&
    !FUNCTION_WORD_TAGS.has(name.toLowerCase()) &&
    !CLAUSE_WORD.test(name);
  const lacksSubject =
    isEditorialLabel(name) ||
    (isAspectLabel(name) && countWords(name) === 1) ||
    isTemplateTitle(block, material);
  return isName && !lacksSubject ? capitalizeText(name) : null;
}

/** Returns the nearest title above `block` that says what the block is about, or ''. */
export function findTopic(block: Block, material: Material): string {
  for (const ancestor of listAncestors(block)) {
    const topic = ancestor.kind === 'row' ? null : readTopic(ancestor, material);
    if (topic) return topic;
  }
  return '';
}
