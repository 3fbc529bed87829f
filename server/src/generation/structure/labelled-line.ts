import { countWords } from '../text/words';
import { removeMarkup } from './inline-markup';
import type { Passage } from './types';

const SEPARATOR = String.raw` ?:: ?|: |：| (?:--?|[–—=→]|[-=]{1,2}>) |(?<=\p{L})[-–—] (?!and |or )| [-–—](?=\p{Lu})`;
const LABELLED_LINE = new RegExp(
  String.raw`^([^:：=.!?;()]{1,60}?)( ?\([^()]{1,40}\))?(?:${SEPARATOR})\s*(\S.*)$`,
  'u',
);
const MAX_LABEL_WORD_COUNT = 6;

/** Bold or italic words at the start of a line, and the text after them. */
const EMPHASIZED_START = /^(\*{1,3}|_{1,3})([^*_\n]{1,80})\1(.*)$/s;

export interface LabelledLine {
  label: string;
  value: string;
}

/** Parses a line of the form "label: value", also with a dash, an arrow or an equals sign. */
export function parseLabelledLine(text: string): LabelledLine | null {
  const [, name, aside = '', value] = LABELLED_LINE.exec(text) ?? [];
  if (!name || !value || countWords(name) > MAX_LABEL_WORD_COUNT) return null;
  return { label: name.trim() + aside, value };
}

/** Whether the passage starts in bold or italic type and continues in plain type. */
export function hasEmphasizedLabel({ excerpt }: Passage): boolean {
  return /\p{L}/u.test(EMPHASIZED_START.exec(excerpt)?.[3] ?? '');
}

/** Parses "**Label** A new sentence", where only the type separates the label from its value. */
export function parseRunInHeading({ excerpt }: Passage): LabelledLine | null {
  const [, , label = '', value = ''] = EMPHASIZED_START.exec(excerpt) ?? [];
  if (!/^\.?\s+\p{Lu}[\p{Ll} ]/u.test(value) || countWords(label) > MAX_LABEL_WORD_COUNT)
    return null;
  return { label: removeMarkup(label).replace(/\.$/, ''), value: removeMarkup(value.slice(1)) };
}
