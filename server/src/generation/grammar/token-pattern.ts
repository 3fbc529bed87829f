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

function compileElement(element: string): string {
  const macro = MACROS[element];
  if (macro) return compileSource(macro);
  if (element === 'ANY') return '(?:\\S+ )';
  if (element === '(') return '(?:';
  if (element === '—') return '(?:[-–—]/PUNCTUATION )';
  if (element.startsWith('#')) return `(?:\\S+/${element.slice(1)} )`;
  if (/^[A-Z]/.test(element)) throw new Error(`Unknown macro ${element}`);
  return /^[a-z,;:]/.test(element) ? `(?:${element.replaceAll('.', '\\.')}/[A-Z]+ )` : element;
}

function compileSource(source: string): string {
  return (source.match(PATTERN_ELEMENT) ?? []).map(compileElement).join('');
}

/**
 * Compiles a regular expression over tokens. A lower-case word or a punctuation mark matches
 * itself, `#TAG` matches a word class, `ANY` matches one token, and other upper-case words are
 * `MACROS`. Groups, look-arounds, quantifiers and anchors have their usual meaning.
 */
export function compilePattern(source: string): RegExp {
  return new RegExp(`(?<=^| )(?:${compileSource(source)})`, 'dg');
}

/** The tokens of each named group that took part in the match. */
export type Captures = Partial<Record<string, Token[]>>;

const encodedTokens = new WeakMap<Token[], string>();

function encodeTokens(tokens: Token[]): string {
  const text =
    encodedTokens.get(tokens) ?? tokens.map(({ word, tag }) => `${word}/${tag} `).join('');
  encodedTokens.set(tokens, text);
  return text;
}

export function matchAll(pattern: RegExp, tokens: Token[]): Captures[] {
  const text = encodeTokens(tokens);
  const toTokenIndex = (offset: number): number => text.slice(0, offset).split(' ').length - 1;
  return [...text.matchAll(pattern)].map((match) => {
    const ranges: Record<string, [number, number] | undefined> = match.indices?.groups ?? {};
    return Object.fromEntries(
      Object.entries(ranges).flatMap(([name, range]) =>
        range ? [[name, tokens.slice(toTokenIndex(range[0]), toTokenIndex(range[1]))]] : [],
      ),
    );
  });
}

export function matchFirst(pattern: RegExp, tokens: Token[]): Captures | undefined {
  return matchAll(pattern, tokens)[0];
}

export function hasMatch(pattern: RegExp, tokens: Token[]): boolean {
  return encodeTokens(tokens).search(pattern) !== -1;
}
