import type { LayoutCandidate, Material } from '../candidates/types';
import { countWords, removeFinalPunctuation } from '../text/words';
import { formatSubject, readLabel } from './labels';
import type { Entry } from './parse-entry';

const MAX_FORMULA_LENGTH = 120;
const MAX_OPERAND_WORD_COUNT = 5;

const OPERATOR = /[\p{L})] (?:[-−–+×x*÷/]) [\p{L}(]/u;
/** Figures other than a constant such as 100 belong to a worked example. */
const EXAMPLE_OR_CODE = /\b(?!100\b|[12]\b)\d|[$\\_{}[\];:]|=.*=/;

/** Reads "Density = mass / volume", a formula in words. */
export function findFormula(
  { label, value, passage }: Entry,
  material: Material,
): LayoutCandidate[] {
  const isEquation = passage.text.startsWith(`${label} = `);
  if (!isEquation || !OPERATOR.test(value) || EXAMPLE_OR_CODE.test(value)) return [];
  // In a definition, a dash or a slash stands between long phrases.
  if (value.split(OPERATOR).some((operand) => countWords(operand) > MAX_OPERAND_WORD_COUNT))
    return [];
  const hasWords = /\p{L}{4}/u.test(label) && /\p{L}{4}/u.test(value);
  const term = hasWords && value.length <= MAX_FORMULA_LENGTH ? readLabel(label, material) : null;
  if (!term) return [];
  const prompt = material.isEnglish
    ? `What is the formula for ${formatSubject(term)}?`
    : `${term.text} = ?`;
  const fact = { kind: 'open-question', prompt, answer: removeFinalPunctuation(value) } as const;
  return [{ concept: term.text, fact, confidence: 0.85, passage, rule: 'formula' }];
}
