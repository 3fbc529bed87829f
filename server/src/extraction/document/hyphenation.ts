import { getWordRarity } from '../../generation/text/word-rarity';
import { removeBold } from './line-text';
import type { Paragraph } from './types';

const WORD_PATTERN = /\p{L}+(?:-\p{L}+)*/gu;
const UNSPACED_SCRIPT_PATTERN = /[\p{sc=Han}\p{sc=Hiragana}\p{sc=Katakana}。、，]$/u;
const MIN_COMPOUND_PART_LENGTH = 4;

/** Collects the document's words in lower case, except the halves of words broken across lines. */
export function collectVocabulary(paragraphs: Paragraph[]): Set<string> {
  return new Set(
    paragraphs.flatMap(({ lines }) => {
      const text = removeBold(lines.map((line) => line.text).join('\n')).toLowerCase();
      return text
        .replaceAll('-\n', '\u00AD')
        .split(/\s/)
        .filter((token) => !token.includes('\u00AD'))
        .flatMap((token) => token.match(WORD_PATTERN) ?? []);
    }),
  );
}

function isCompound(head: string, tail: string, vocabulary: Set<string>): boolean {
  if (vocabulary.has(head + tail)) return false;
  if (vocabulary.has(`${head}-${tail}`)) return true;
  const isEnglishWord = (word: string): boolean => getWordRarity(word) < 3;
  const isWord = (part: string): boolean =>
    part.length >= MIN_COMPOUND_PART_LENGTH && (vocabulary.has(part) || isEnglishWord(part));
  return !isEnglishWord(head + tail) && isWord(head) && isWord(tail);
}

/**
 * Returns `line` with the ending that joins it to `nextLine`: a space, or nothing where a word is
 * broken. The document's own spelling, and then the dictionary, decides
 * whether the hyphen belongs to the word.
 */
export function resolveLineEnd(line: string, nextLine: string, vocabulary: Set<string>): string {
  if (UNSPACED_SCRIPT_PATTERN.test(line) || line.endsWith('—')) return line;
  const hyphenMatch = /(?<=[\p{L}\d])[-‐\u00AD](\*\*)?$/u.exec(line);
  if (!hyphenMatch) return `${line} `;
  const stem = line.slice(0, hyphenMatch.index);
  const head = stem.split(/\P{L}/u).at(-1)?.toLowerCase() ?? '';
  const tail = /^\p{Ll}+/u.exec(removeBold(nextLine))?.[0];
  const keepsHyphen = !head || !tail || isCompound(head, tail, vocabulary);
  return keepsHyphen ? line : stem + (hyphenMatch[1] ?? '');
}
