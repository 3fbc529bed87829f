import { compilePattern, matchAll } from './token-pattern';
import type { Token } from './types';

const BARE_REFERENCE = compilePattern(`
  (?<reference> (the | this | these) (#NOUN | #PLURAL))
  (?! HEAD | #LINK | #RELATIVE | of | between | CALLED | #BE #ADVERB* CALLED | , which)`);

const LONG_TERM = compilePattern(`
  (?<article> the)? (?<! MODIFIER) (?= (MODIFIER | HEAD) (MODIFIER | HEAD | #LINK)) (?<term> TERM)`);

/** The noun that a later sentence would use for the term: "treaty" for "Treaty of Paris". */
function getHeadWord(term: Token[]): string | undefined {
  const linkIndex = term.findIndex(({ tag }) => tag === 'LINK');
  return (linkIndex > 0 ? term[linkIndex - 1] : term.at(-1))?.word;
}

/**
 * Replaces "the act" with "the Stamp Act", or "these receptors" with "NMDA receptors", when the
 * previous clause has one such name for the noun.
 */
export function resolveNoun(tokens: Token[], previousTokens: Token[]): Token[] | null {
  for (const { reference: [determiner, noun] = [] } of matchAll(BARE_REFERENCE, tokens)) {
    if (!determiner || !noun || tokens.some((token) => token !== noun && token.word === noun.word))
      continue;
    const [antecedent, ...rivals] = matchAll(LONG_TERM, previousTokens).filter(
      ({ term = [] }) => getHeadWord(term) === noun.word,
    );
    const { article = [], term = [] } = antecedent ?? {};
    const isName = term.some(({ tag, word }) => tag === 'NAME' && word === noun.word);
    const isTechnical = determiner.word === 'these' && term[0]?.tag === 'NAME';
    if (rivals.length > 0 || !(isName || isTechnical)) continue;
    const phrase = [...article, ...term].map((token) => ({ ...token, prefix: ' ', suffix: '' }));
    return tokens.toSpliced(tokens.indexOf(determiner), 2, ...phrase);
  }
  return null;
}
