import { removeFinalPunctuation } from '../text/words';

const MIN_LETTER_SHARE = 0.8;
const MAX_CAPITALIZED_SHARE = 0.7;

const ADDRESS_OR_CODE =
  /https?:|www\.|\w@\w|\\[a-z]|[=^{}|≈]| [<>*] | -[a-z]|\w_\w|\w\(\)|\$\S*\$/i;
const LEADING_SYMBOL = /^(?:[→⇒=…]|[-=]>|\.{3}) ?/;
/** A quoted definition, with its author. */
const QUOTATION = /^["“]([^"“”]{20,})["”](?: \(.{1,40}\)| [–—-] .{1,40})?\.?$/;
const CHAPTER_REFERENCE = /\s\((?:see |chapters? |p\. ).*\)/i;
const FINAL_EXAMPLE =
  /[\s.,;:–—-]+\(?(?:e\.?g\b|i\.e\.|ex[.:]|for (?:example|instance)\b)[^)]*\)?\.?$/i;

/** Whether `text` consists of words, unlike a formula, a calculation, code or an address. */
export function isVerbal(text: string): boolean {
  const characters = text.replace(/[\s,.'’"“”()，。、（）-]/g, '');
  const letterCount = characters.match(/[\p{L}\p{M}]/gu)?.length ?? 0;
  return letterCount > characters.length * MIN_LETTER_SHARE && !ADDRESS_OR_CODE.test(text);
}

/** Whether `text` introduces something else, or was cut at the full stop of an abbreviation. */
export function isIncomplete(text: string): boolean {
  const lastWord = / (\p{Ll}{1,4})\.$/u.exec(text)?.[1];
  return (
    /[:：]$| (?:including|such as|the|and|or|of|with|based on)$/.test(text) ||
    (lastWord !== undefined && /^[^aeiouy\P{ASCII}]+$/u.test(lastWord) && !/\d \w+\.$/.test(text))
  );
}

export function isExampleLine(text: string): boolean {
  return /^\(?(?:e\.?g|i\.e|ex|for (?:example|instance)|bsp|z\.b|ej)\b/i.test(text);
}

/** Whether most long words of `text` have a capital, as in a title or a list of names. */
export function isMostlyCapitalized(text: string): boolean {
  const words = text.match(/(?<= )\p{L}{4,}/gu) ?? [];
  return (
    words.filter((word) => /^\p{Lu}/u.test(word)).length > words.length * MAX_CAPITALIZED_SHARE
  );
}

/** Removes what follows the point of a note: an example, a page reference, punctuation. */
export function trimNote(text: string): string {
  return removeFinalPunctuation(
    text
      .replace(LEADING_SYMBOL, '')
      .replace(QUOTATION, '$1')
      .replace(/；$/, '')
      .replace(CHAPTER_REFERENCE, '')
      .replace(FINAL_EXAMPLE, ''),
  );
}

/** Lowers the capital that starts a line, but not that of an abbreviation. */
export function lowerFirstWord(text: string): string {
  return text.replace(/^\p{Lu}(?=\p{Ll}*(?![\p{L}\d]))/u, (letter) => letter.toLowerCase());
}
