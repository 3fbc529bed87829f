/** Scripts that are written without spaces between words. */
export const UNSPACED_SCRIPT = /[\p{sc=Han}\p{sc=Hiragana}\p{sc=Katakana}\p{sc=Thai}]/u;

/** Returns the lower-case words of `text`. Signs that distinguish terms (C++, Na⁺) are kept. */
export function splitWords(text: string): string[] {
  return (
    text
      .normalize('NFC')
      .toLowerCase()
      .replace(/['’]s\b/g, '')
      .match(/[\p{L}\p{M}\p{N}]+(?:[.,]\d+)*[+#⁺⁻]*/gu) ?? []
  );
}

export function countWords(text: string): number {
  return text.split(/\s+/).filter(Boolean).length;
}

export function createWordSet(words: string): ReadonlySet<string> {
  return new Set(words.trim().split(/\s+/));
}

/** Whether `nouns` has `word` or its regular singular. */
export function hasNoun(nouns: ReadonlySet<string>, word: string): boolean {
  return [
    word,
    word.replace(/s$/, ''),
    word.replace(/sses$/, 'ss'),
    word.replace(/ies$/, 'y'),
  ].some((form) => nouns.has(form));
}

/** "cells" has one; "glass", "virus" and "basis" do not. */
export function hasPluralEnding(word: string): boolean {
  return /[^sui]s$/.test(word);
}

export function capitalizeText(text: string): string {
  // Leaves mRNA and pH as they are.
  return /^\p{Ll}\p{Lu}/u.test(text)
    ? text
    : text.replace(/^[a-z]/, (letter) => letter.toUpperCase());
}

export function removeFinalPunctuation(text: string): string {
  return text.replace(/(?<!\b\p{L}\.\p{L}|\betc)[\s.,;:。]+$/u, '');
}

/** Capitalizes `text` and ends it with a full stop. */
export function formatSentence(text: string): string {
  const trimmedText = capitalizeText(text.replace(/[\s,;:—]+$/, ''));
  return /[.!?。]["”’]?$/.test(trimmedText) ? trimmedText : `${trimmedText}.`;
}

export function incrementCount<Key>(counts: Map<Key, number>, key: Key): void {
  counts.set(key, (counts.get(key) ?? 0) + 1);
}
