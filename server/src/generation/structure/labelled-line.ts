import { countWords } from '../text/words';

const LABELLED_LINE = /^([^:：=.!?;]{1,60}?)(?:: |：| [-–—=] | [-=]> | → )\s*(\S.*)$/u;
const MAX_LABEL_WORD_COUNT = 6;

export interface LabelledLine {
  label: string;
  value: string;
}

/** Parses a line of the form "label: value", also with a dash, an arrow or an equals sign. */
export function parseLabelledLine(text: string): LabelledLine | null {
  const [, label, value] = LABELLED_LINE.exec(text) ?? [];
  if (!label || !value || countWords(label) > MAX_LABEL_WORD_COUNT) return null;
  return label.includes('(') === label.includes(')') ? { label: label.trim(), value } : null;
}
