import { compilePattern, hasMatch } from '../grammar/token-pattern';
import { createDefinition, limitPrecision } from './create-definition';
import { agreesInNumber, extractDefinition, isComment } from './definition-phrase';
import type { Material, RatedMention, SentenceCandidate } from './types';

const GLOSS_INTRODUCTION = /^(?:i\.e\.|that is|or|meaning|which (?:is|are)),? /;

const GLOSS = compilePattern(`
  ^ (?! #NUMBER | e.g. | #QUANTIFIER) #GERUND? PHRASE (#RELATIVE | #PREPOSITION | #LINK | #PAST | #GERUND) ANY+ $`);

/** Finds a term that a parenthesis explains: "the stomata (pores that admit air)". */
export function findGloss(
  { term, tokens, clause }: RatedMention,
  material: Material,
): SentenceCandidate[] {
  const aside = tokens.at(-1)?.aside;
  if (!aside || term.category !== 'common' || /\d/.test(aside)) return [];
  const gloss = material.tokenize(aside.replace(GLOSS_INTRODUCTION, ''));
  const content = hasMatch(GLOSS, gloss) && extractDefinition(gloss);
  if (!content || isComment(content) || !agreesInNumber(content, term)) return [];
  // A gloss of "an armature" does not start with "the": that is a remark on the clause.
  const mayBeIndefinite = term.article === null || /^an?$/.test(term.article);
  if (mayBeIndefinite && content[0]?.word === 'the') return [];

  const fact = limitPrecision(createDefinition(term, content));
  return [{ concept: term.text, fact, clause, content, passage: clause.passage, rule: 'gloss' }];
}
