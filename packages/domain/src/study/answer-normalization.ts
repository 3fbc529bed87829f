import { normalizeTypography } from './text-normalization';

const FINAL_PUNCTUATION = new Set('.,;:!?…。！？؟ ');
const LEADING_ARTICLE_PATTERN = /^(?:an?|the) /;
/** Captures the prefix, integer digits, fraction digits and suffix of a word with one number. */
const NUMBER_WORD_PATTERN = /^\+?(\D*?)(?=\.?\d)([1-9]\d{0,2}(?:,\d{3})+|\d*)(?:\.(\d+))?(\D*)$/;
const ROMAN_NUMERAL_PATTERN = /^(?=.)m{0,3}(c[md]|d?c{0,3})(x[cl]|l?x{0,3})(i[xv]|v?i{0,3})$/;
const ROMAN_DIGITS: Record<string, number> = { i: 1, v: 5, x: 10, l: 50, c: 100, d: 500, m: 1000 };

/** An answer made only of punctuation, such as `?`, is kept whole. */
function removeFinalPunctuation(text: string): string {
  let length = text.length;
  while (FINAL_PUNCTUATION.has(text.charAt(length - 1))) length -= 1;
  return text.slice(0, length) || text;
}

/** Works on digits rather than floats, so that long numbers keep their precision. */
function normalizeNumber(word: string): string {
  const match = NUMBER_WORD_PATTERN.exec(word);
  if (!match) return word;
  const [, prefix = '', integer = '', fraction = '', suffix = ''] = match;
  const integerDigits = integer.replace(/,/g, '').replace(/^0+/, '') || '0';
  const fractionDigits = fraction.replace(/0+$/, '');
  return `${prefix}${integerDigits}${fractionDigits && `.${fractionDigits}`}${suffix}`;
}

/** Removes the differences that never matter: case, spacing, article, quotes and number format. */
export function normalizeAnswer(answer: string): string {
  return removeFinalPunctuation(normalizeTypography(answer))
    .replace(LEADING_ARTICLE_PATTERN, '')
    .split(' ')
    .map(normalizeNumber)
    .join(' ');
}

/** Returns the value of a lowercase Roman numeral, or null when `word` is not one. */
export function parseRomanNumeral(word: string): number | null {
  if (!ROMAN_NUMERAL_PATTERN.test(word)) return null;
  const values = [...word].map((digit) => ROMAN_DIGITS[digit] ?? 0);
  return values.reduce(
    (total, value, index) => (value < (values[index + 1] ?? 0) ? total - value : total + value),
    0,
  );
}
