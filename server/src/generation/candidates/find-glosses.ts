import { compilePattern, hasMatch } from '../grammar/token-pattern';

import type { Clause } from '../grammar/types';
import { getWordRarity } from '../text/word-rarity';
import { createDefinition, limitPrecision } from './create-definition';
import { agreesInNumber, extractDefinition, isComment } from './definition-phrase';
import { findMentions } from './key-terms';
import type { Candidate, Material } from './types';

const GLOSS = compilePattern(`
  ^ (?! #NUMBER | e.g. | #QUANTIFIER) #GERUND? PHRASE (#RELATIVE | of | #LINK | within | between | with | #PAST) WORD+ $`);

/** Finds a technical term that a parenthesis explains: "the stomata (pores that admit air)". */
export function findGlosses({ tokens, passage }: Clause, material: Material): Candidate[] {
  if (tokens.every(({ aside }) => aside === null)) return [];
  return findMentions(tokens).flatMap(({ term, tokens: termTokens }) => {
    const aside = termTokens.at(-1)?.aside;
    // After a longer phrase, a parenthesis is as often another name or a remark on the clause.
    const isTechnical = termTokens.length === 1 && getWordRarity(term.text) > 1;
    if (!aside || !isTechnical || term.category !== 'common' || /\d/.test(aside)) return [];
    // An author explains a word where it first appears.
    const { offsets = [] } = material.keyTerms.get(material.resolveConceptKey(term.text)) ?? {};
    if (offsets.some((offset) => offset < passage.offset)) return [];
    const gloss = material.tokenize(aside);
    const phrase = hasMatch(GLOSS, gloss) && extractDefinition(gloss);
    if (!phrase || isComment(phrase) || !agreesInNumber(phrase, term)) return [];

    return {
      concept: term.text,
      fact: limitPrecision(createDefinition(term, phrase)),
      confidence: 0.7,
      passage,
      rule: 'gloss',
    };
  });
}
