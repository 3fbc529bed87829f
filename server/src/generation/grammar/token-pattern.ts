import type { Token } from './types';

/** Named sub-patterns. */
const MACROS: Record<string, string> = {
  DETERMINER: '(#ARTICLE | #POSSESSIVE | #QUANTIFIER)',
  MODIFIER: '(#ADJECTIVE | #NOUN | #NAME | #GENITIVE)',
  HEAD: '(#NOUN | #PLURAL | #NAME)',
  COMPOUND: '((MODIFIER | #PLURAL (?= #NOUN)){0,4} HEAD)',
  TERM: '(COMPOUND (#LINK (COMPOUND | #NUMBER))? (?! HEAD | #LINK))',
  LONG_TERM:
    '(COMPOUND ((of | #LINK) (COMPOUND | #NUMBER) | (?<= #NAME) of the #NAME+)? (?! HEAD | #LINK))',
  PHRASE:
    '(DETERMINER? #NUMBER? (#ADVERB? MODIFIER ((, | and | or) (?= #ADJECTIVE))?){0,5} HEAD (?! HEAD))',
  OF_PHRASE: '((#PREPOSITION | #LINK) PHRASE)',
  CALLED: '(called | termed | (known | referred to?) as)',
  FINITE: '(#BE | #AUXILIARY | #PRESENT | #VERB | #PAST)',
  WORD: '((?! #PUNCTUATION) ANY)',
};

const PATTERN_ELEMENT = /\(\?(?:<\w+>|<?[=!])|\{[\d,]+\}|#?[A-Z_]+|[a-z][a-z'.]*|[,;:—]|\S/g;

/*
 * A token is encoded as two characters, one for its word and one for its tag, so that the regular
 * expression engine steps over a token, in either direction, without scanning its text.
 */
const CHARACTERS_PER_TOKEN = 2;
const FIRST_TAG_CODE = 0x100;
const FIRST_WORD_CODE = 0x1000;
/** Encodes each word that no pattern names. */
const OTHER_WORD = '\u0fff';
const TOKEN_START = '(?=[\u0fff-\ud7ff])';

const tagCharacters = new Map<string, string>();
const wordCharacters = new Map<string, string>();

function assignCharacter(characters: Map<string, string>, firstCode: number, key: string): string {
  const character = characters.get(key) ?? String.fromCharCode(firstCode + characters.size);
  characters.set(key, character);
  return character;
}

function encodeTag(tag: string): string {
  return assignCharacter(tagCharacters, FIRST_TAG_CODE, tag);
}

function compileWord(word: string): string {
  return `(?:${assignCharacter(wordCharacters, FIRST_WORD_CODE, word)}[^])`;
}

function compileElement(element: string): string {
  const macro = MACROS[element];
  if (macro) return compileSource(macro);
  if (element === 'ANY') return '(?:[^][^])';
  if (element === '(') return '(?:';
  if (element === '—') return `(?:${['-', '–', '—'].map(compileWord).join('|')})`;
  if (element.startsWith('#')) return `(?:[^]${encodeTag(element.slice(1))})`;
  if (/^[A-Z]/.test(element)) throw new Error(`Unknown macro ${element}`);
  return /^[a-z,;:]/.test(element) ? compileWord(element) : element;
}

function compileSource(source: string): string {
  return (source.match(PATTERN_ELEMENT) ?? []).map(compileElement).join('');
}

/**
 * Compiles a regular expression over tokens. A lower-case word or a punctuation mark matches
 * itself, `#TAG` matches a word class, `ANY` matches one token, and other upper-case words are
 * `MACROS`. Groups, look-arounds, quantifiers and anchors have their usual meaning.
 * Call it while a module loads: tokens that were matched earlier keep their encoding.
 */
export function compilePattern(source: string): RegExp {
  return new RegExp(`${TOKEN_START}(?:${compileSource(source)})`, 'dg');
}

/** The tokens of each named group that took part in the match. */
export type Captures = Partial<Record<string, Token[]>>;

const encodedTokens = new WeakMap<Token[], string>();

function encodeToken({ word, tag }: Token): string {
  return (wordCharacters.get(word) ?? OTHER_WORD) + encodeTag(tag);
}

function encodeTokens(tokens: Token[]): string {
  const cachedText = encodedTokens.get(tokens);
  if (cachedText !== undefined) return cachedText;
  const text = tokens.map(encodeToken).join('');
  encodedTokens.set(tokens, text);
  return text;
}

export function hasMatch(pattern: RegExp, tokens: Token[]): boolean {
  return encodeTokens(tokens).search(pattern) !== -1;
}

export function matchAll(pattern: RegExp, tokens: Token[]): Captures[] {
  // `String.prototype.matchAll` copies the expression, which takes longer than most searches.
  if (!hasMatch(pattern, tokens)) return [];
  return [...encodeTokens(tokens).matchAll(pattern)].map((match) => {
    const ranges: Record<string, [number, number] | undefined> = match.indices?.groups ?? {};
    return Object.fromEntries(
      Object.entries(ranges).flatMap(([name, range]) =>
        range
          ? [[name, tokens.slice(...range.map((offset) => offset / CHARACTERS_PER_TOKEN))]]
          : [],
      ),
    );
  });
}

export function matchFirst(pattern: RegExp, tokens: Token[]): Captures | undefined {
  return matchAll(pattern, tokens)[0];
}
