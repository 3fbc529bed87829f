import { type Captures, compilePattern, matchAll } from './token-pattern';
import { renderTokens } from './tokens';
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

function findTerms(tokens: Token[], head: Token): Captures[] {
  return matchAll(LONG_TERM, tokens).filter(({ term = [] }) => getHeadWord(term) === head.word);
}

/**
 * Replaces "the act" with "the Stamp Act", or "these receptors" with "NMDA receptors", when the
 * previous clause has such a name for the noun and `recentTokens` have no other.
 */
export function resolveNoun(
  tokens: Token[],
  previousTokens: Token[],
  recentTokens: Token[],
): Token[] | null {
  for (const { reference: [determiner, noun] = [] } of matchAll(BARE_REFERENCE, tokens)) {
    if (!determiner || !noun || tokens.some((token) => token !== noun && token.word === noun.word))
      continue;
    const { article = [], term = [] } = findTerms(previousTokens, noun)[0] ?? {};
    const isName = term.some(({ tag, word }) => tag === 'NAME' && word === noun.word);
    const isTechnical = determiner.word === 'these' && term[0]?.tag === 'NAME';
    if (!isName && !isTechnical) continue;
    const names = findTerms(recentTokens, noun).map((match) => renderTokens(match.term ?? []));
    if (new Set(names).size > 1) continue;
    const phrase = [...article, ...term].map((token) => ({ ...token, prefix: ' ', suffix: '' }));
    return tokens.toSpliced(tokens.indexOf(determiner), 2, ...phrase);
  }
  return null;
}
