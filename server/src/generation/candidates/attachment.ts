import { compilePattern, hasMatch } from '../grammar/token-pattern';
import { getWordRarity } from '../text/word-rarity';
import type { TermMatch } from './term-match';

/** "protection against flooding, or insurance": the phrase means something else than its end. */
const OPAQUE_PHRASE_START = compilePattern(
  'HEAD (against | from | without | between | over | about) #ARTICLE? $',
);
/** "a successor to Charlemagne, the ruler of ..." */
const NAME_PHRASE_START = compilePattern('HEAD #PREPOSITION $');

/** Whether words set beside a term may be about another noun, so that a card would be false. */
export function isMisattached({ pattern, captures, clause }: TermMatch): boolean {
  if (pattern.construction !== 'apposed') return false;
  const { term = [], owner = [] } = captures;
  // In "the erosion of the coast, a slow loss of land", the rarer noun needs the explanation.
  const termRarity = Math.max(...term.map(({ word }) => getWordRarity(word)));
  if (owner.some(({ word, tag }) => tag === 'NAME' || getWordRarity(word) >= termRarity))
    return true;

  const precedingTokens = clause.tokens.slice(
    0,
    clause.tokens.findIndex((token) => token === term[0]),
  );
  return (
    hasMatch(OPAQUE_PHRASE_START, precedingTokens) ||
    (term.at(-1)?.tag === 'NAME' && hasMatch(NAME_PHRASE_START, precedingTokens))
  );
}
