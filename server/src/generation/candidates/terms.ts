import {
  isAbstractNoun,
  isDefinableNoun,
  isSubjectiveAdjective,
} from '../grammar/general-vocabulary';
import { type Captures, compilePattern, hasMatch } from '../grammar/token-pattern';
import { hasTag, isNarrative, isNoun, renderTokens } from '../grammar/tokens';
import type { Clause, Token } from '../grammar/types';
import { isBoldIn } from '../structure/is-bold';
import { countWords, hasPluralEnding } from '../text/words';
import type { Term } from './types';

const ALIAS_INTRODUCTION = /^(?:or|(?:also|sometimes) (?:called|known as)) (?:the |an? )?/;

const MONTH =
  /^(?:Jan|Febr)uary$|^(?:March|April|May|June|July|August|October)$|^(?:Sept|Nov|Dec)ember$/;
const CLASSIFIER =
  /^(?:process|policy|strategy|practice|idea|concept|notion|doctrine|field|presence|situation)$/;
const TITLE =
  /^(?:president|general|senator|governor|king|queen|emperor|pope|lord|sir|dr\.|premier)$/;

const SINGULAR_VERB = compilePattern('^ #ADVERB? (#PRESENT | is)');
const PLURAL_VERB = compilePattern('^ #ADVERB? (#VERB | are)');

export function agreesWithVerb({ isPlural }: Term, predicate: Token[]): boolean {
  return !hasMatch(isPlural ? SINGULAR_VERB : PLURAL_VERB, predicate);
}

/** Whether the term is a name that `tokens` describe in the past tense, as its card then does. */
export function isHistorical({ category }: Term, tokens: Token[]): boolean {
  return category !== 'common' && isNarrative(tokens);
}

function findAliases(tokens: Token[]): string[] {
  return (tokens.at(-1)?.aside?.split(', ') ?? [])
    .filter((aside) => ALIAS_INTRODUCTION.test(aside) || /^\p{Lu}\S*\p{Lu}s?$/u.test(aside))
    .map((aside) => aside.replace(ALIAS_INTRODUCTION, ''))
    .filter((alias) => countWords(alias) <= 4);
}

export function getHead(tokens: Token[]): Token | undefined {
  const linkIndex = tokens.findIndex((token) => hasTag(token, 'LINK', 'PREPOSITION'));
  return linkIndex > 0 ? tokens[linkIndex - 1] : tokens.at(-1);
}

function getCategory(tokens: Token[], article: string | null): Term['category'] {
  const head = getHead(tokens);
  const isAcronym = tokens.length === 1 && /^.+\p{Lu}|[⁺⁻\d]/u.test(head?.text ?? '');
  if (isAcronym) return 'abbreviation';
  if (head?.tag !== 'NAME' || head.text.length < 3 || /^.+\p{Lu}$/u.test(head.text))
    return 'common';
  if (tokens.every(({ entity }) => entity === 'place')) return 'place';
  const isPerson =
    tokens.some(({ word }) => TITLE.test(word)) ||
    (tokens[0]?.entity === 'person' &&
      head.tag === 'NAME' &&
      tokens.every(({ tag }) => tag !== 'GENITIVE')) ||
    (head.entity === 'person' && tokens.every(({ tag }) => tag === 'NAME'));
  return isPerson && !article ? 'person' : 'name';
}

export function createTerm(tokens: Token[], article: string | null): Term {
  const head = getHead(tokens);
  const category = getCategory(tokens, article);
  const isPluralName = category !== 'person' && head?.tag === 'NAME' && hasPluralEnding(head.text);
  return {
    text: tokens.map(({ text }) => text).join(' '),
    article,
    isPlural: hasTag(head, 'PLURAL', 'PRESENT') || isPluralName,
    category,
    aliases: findAliases(tokens),
  };
}

/** Reduces "the process of osmosis" and "the term osmosis" to the term. */
export function removeClassifier(phrase: Token[]): Token[] {
  const [first, second, ...rest] = phrase;
  if (first?.text === 'term' && second && second.tag !== 'LINK' && second.word !== 'of')
    return phrase.slice(1);
  return CLASSIFIER.test(first?.text ?? '') && second?.word === 'of' && rest.length > 0
    ? rest
    : phrase;
}

/** After "its" or a dropped word, the source does not show which article the term takes. */
export function hidesArticle(previous: Token | undefined): boolean {
  return (
    isNoun(previous) ||
    hasTag(previous, 'POSSESSIVE', 'GENITIVE', 'DEMONSTRATIVE', 'QUANTIFIER', 'ADJECTIVE')
  );
}

/** Creates the term of a pattern that captures `term`, and optionally `article` and `alias`. */
export function readCapturedTerm(
  { term = [], article, alias, definition }: Captures,
  { sentence, tokens: clauseTokens }: Clause,
): Term | null {
  // Of "tiny **villi**" or "the aged Henry Clay", only the end is the term.
  const boldStart = term.findIndex((_, index) =>
    sentence.boldTerms.includes(renderTokens(term.slice(index))),
  );
  const phrase = term.at(-1)?.tag === 'NAME' ? removeDescriptiveWords(term) : term;
  const tokens = boldStart > 0 ? term.slice(boldStart) : removeClassifier(phrase);
  const isDefinedNoun =
    (definition !== undefined || article !== undefined) &&
    article?.[0]?.word !== 'the' &&
    tokens.length === 1 &&
    tokens.every(isDefinableNoun);
  if (!isTermLike(tokens) && !isDefinedNoun) return null;

  const previous = clauseTokens[clauseTokens.findIndex((token) => token === tokens[0]) - 1];
  const showsArticle = tokens.length === term.length && !hidesArticle(previous);
  const result = createTerm(tokens, showsArticle ? (article?.[0]?.word ?? '') : null);
  return alias ? { ...result, aliases: [...result.aliases, renderTokens(alias)] } : result;
}

/** Creates a term from text that is not tagged, such as a label in another language. */
export function createLiteralTerm(text: string, category: Term['category'] = 'common'): Term {
  return { text, article: null, isPlural: false, category, aliases: [] };
}

/** Whether the words are a symbol, a measurement or a month rather than a name for a concept. */
export function isNotation(tokens: Token[]): boolean {
  const text = renderTokens(tokens);
  return (
    /^(?:.|\p{Lu}.|\p{Ll}{2})$/u.test(text) ||
    MONTH.test(text) ||
    tokens.some((token) => /^[\d⁰¹²³⁴-⁹]+\D|[/=°%()]|^etc\b/.test(token.text))
  );
}

/** Whether the noun phrase can name a concept, as "surface tension" can and "main reason" cannot. */
export function isTermLike(tokens: Token[]): boolean {
  const [first] = tokens;
  if (!first || isNotation(tokens)) return false;
  return (
    !isSubjectiveAdjective(first) &&
    !tokens.every((token) => isAbstractNoun(token) || hasTag(token, 'LINK', 'PREPOSITION'))
  );
}

/** Returns the article before `tokens[index]`, or an empty string. */
export function getPrecedingArticle(tokens: Token[], index: number): string {
  const previous = tokens[index - 1];
  return previous?.tag === 'ARTICLE' ? previous.word : '';
}

export function isBold(term: Term, { sentence }: Clause): boolean {
  return isBoldIn(sentence, term.text);
}

/** A person, a place or a one-word name, which a text mentions more often than it teaches. */
export function isMinorName({ category, text, isPlural }: Term): boolean {
  return (
    category === 'person' ||
    category === 'place' ||
    (category === 'name' && !isPlural && !text.includes(' '))
  );
}

/** Reduces "the famous chemist Marie Curie" to the name, and "a typical enzyme" to the noun. */
export function removeDescriptiveWords(phrase: Token[]): Token[] {
  const endsWithName =
    phrase.at(-1)?.tag === 'NAME' &&
    /\p{Ll}{2}/u.test(phrase.at(-1)?.text ?? '') &&
    phrase.every(({ tag }) => tag !== 'LINK');
  const isDescriptive = (token: Token): boolean =>
    isSubjectiveAdjective(token) || (endsWithName && token.tag !== 'NAME');
  return phrase.slice(phrase.findLastIndex(isDescriptive) + 1);
}
