import type { Tag, Token } from './types';

export function hasTag(token: Token | undefined, ...tags: Tag[]): boolean {
  return token !== undefined && tags.includes(token.tag);
}

export function isNoun(token: Token | undefined): boolean {
  return hasTag(token, 'NOUN', 'PLURAL', 'NAME');
}

/** Whether the token can be the verb of a clause. A past participle is indistinguishable. */
export function isFiniteVerb(token: Token, index: number, tokens: Token[]): boolean {
  if (hasTag(token, 'BE', 'AUXILIARY', 'PRESENT')) return tokens[index - 1]?.word !== 'to';
  const previous = tokens.slice(0, index).findLast(({ tag }) => tag !== 'ADVERB');
  const isAfterSubject = isNoun(previous) || hasTag(previous, 'PRONOUN', 'RELATIVE', 'NUMBER');
  return hasTag(token, 'VERB', 'PAST') && isAfterSubject;
}

/** Whether the words tell of the past: they have no verb in the present tense. */
export function isNarrative(tokens: Token[]): boolean {
  const isPresent = (token: Token, index: number): boolean =>
    /^(?:is|are|has|have|can|will)$/.test(token.word) ||
    (hasTag(token, 'PRESENT', 'VERB') && isFiniteVerb(token, index, tokens));
  return (
    tokens.some(({ word, tag }) => tag === 'PAST' || /^(?:was|were|had)$/.test(word)) &&
    !tokens.some(isPresent)
  );
}

export function isContentWord(token: Token): boolean {
  return (
    isNoun(token) || hasTag(token, 'ADJECTIVE', 'GENITIVE', 'VERB', 'PRESENT', 'PAST', 'GERUND')
  );
}

/** Returns the text of `tokens`, without asides and without unpaired quotation marks. */
export function renderTokens(tokens: Token[]): string {
  const text = tokens.map(({ prefix, text, suffix }) => prefix + text + suffix).join('');
  const countMarks = (marks: RegExp): number => text.match(marks)?.length ?? 0;
  const isBalanced = countMarks(/“/g) === countMarks(/”/g) && countMarks(/"/g) % 2 === 0;
  return (isBalanced ? text : text.replace(/[“”"]/g, '')).replace(/^[\s,;:—]+|[\s,;:—]+$/g, '');
}
