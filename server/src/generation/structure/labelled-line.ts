import { countWords } from '../text/words';
import { removeMarkup } from './inline-markup';
import type { Passage } from './types';

const SEPARATOR = String.raw` ?:: ?|: |：|(?<=\p{Ll}{3}):(?=\p{Lu})| (?::|-{1,3}|[‐−–—=→⇒]|[-=]{1,2}>) |(?<=\p{L})[-–—] (?!and |or |und |oder )| [-–—](?=\p{Lu})`;
const LABELLED_LINE = new RegExp(
  String.raw`^([^:：=.!?;()。，；]{1,60}?)( ?\([^()]{1,40}\))?(?:${SEPARATOR})\s*(\S.*)$`,
  'u',
);
const GLOSSED_LINE = /^([\p{L}-]+(?: [\p{L}-]+){0,2}) \((\p{Ll}+(?: [\p{L}'’-]+){3}[^()]*)\)\.?$/u;
const MAX_LABEL_WORD_COUNT = 6;

/** Bold or italic words at the start of a line, and the text after them. */
const EMPHASIZED_START = /^(\*{1,3}|_{1,3})([^*_\n]{1,80})\1(.*)$/s;

const TAGGED_START = /^(?:==|\[\[|<(?:b|strong|u|mark)>)\p{L}/u;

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

/** Parses "Ablation (loss of ice from a glacier)", a line that is a term and its gloss. */
export function parseGlossedLine(text: string): LabelledLine | null {
  const [, label, value] = GLOSSED_LINE.exec(text) ?? [];
  return label && value ? { label, value } : null;
}

/** Whether the passage starts in bold or italic type and continues in plain type. */
export function hasEmphasizedLabel({ excerpt }: Passage): boolean {
  return /\p{L}/u.test(EMPHASIZED_START.exec(excerpt)?.[3] ?? '') || TAGGED_START.test(excerpt);
}

/** Parses "**Label** A new sentence", where only the type separates the label from its value. */
export function parseRunInHeading({ excerpt }: Passage): LabelledLine | null {
  const [, , label = '', value = ''] = EMPHASIZED_START.exec(excerpt) ?? [];
  if (!/^\.?\s+\p{Lu}[\p{Ll} ]/u.test(value) || countWords(label) > MAX_LABEL_WORD_COUNT)
    return null;
  return { label: removeMarkup(label).replace(/\.$/, ''), value: removeMarkup(value.slice(1)) };
}
