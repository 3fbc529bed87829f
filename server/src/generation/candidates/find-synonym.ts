import type { Captures } from '../grammar/token-pattern';
import { renderTokens } from '../grammar/tokens';
import type { Clause } from '../grammar/types';
import { getWordRarity } from '../text/word-rarity';
import { createTerm, isTermLike } from './terms';
import type { Fact, SentenceCandidate, Term } from './types';

/** Asks for `term` by its other name, which includes its article. */
export function createSynonymFact(term: Term, otherName: string): Fact {
  return {
    kind: 'term-question',
    term: { ...term, aliases: [...term.aliases, otherName] },
    prompt: `What is another name for ${otherName}?`,
  };
}

/** Finds the second name in "is called the windpipe or the trachea". */
export function findSynonym(
  { article = [], term = [], alias }: Captures,
  clause: Clause,
): SentenceCandidate[] {
  if (!alias || !isTermLike(alias)) return [];
  const synonym = createTerm(alias, '');
  // In "the synapse, or gap", an everyday word explains the term without being a name for it.
  const isEveryday = alias.length === 1 && getWordRarity(synonym.text.toLowerCase()) === 0;
  if (synonym.category === 'abbreviation' || isEveryday) return [];
  const fact = createSynonymFact(synonym, renderTokens([...article, ...term]));
  return [
    {
      concept: synonym.text,
      fact,
      clause,
      content: term,
      passage: clause.passage,
      rule: 'synonym',
    },
  ];
}
