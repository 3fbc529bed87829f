import { compilePattern, matchAll, matchFirst } from './token-pattern';
import { isFiniteVerb } from './tokens';
import type { Token } from './types';

const CLAUSE_BOUNDARY = compilePattern(`
  (?<boundary> ; | , (and | but | whereas | while) (?= PHRASE OF_PHRASE{0,2} #ADVERB? FINITE)
  | , (and | but) (?= (#PRONOUN | #DEMONSTRATIVE)))`);

const INTRODUCTION = compilePattern(`
  ^ ( (and | but | so | thus | hence | therefore | however | then | yet | also) ,?
    | (#ADVERB speaking? | first | second | third | next | last | together | today | overall) ,
    | in (fact | general | short | addition | contrast | other words | turn | summary | essence) ,
    | (as a (result | consequence) | by contrast | on the other hand | of course | that is) ,
    | (to sum up | taken together | (simply | more) #ADVERB? put?) ,
    | (note | recall | remember | notice) that
    )+
  (?<rest> ANY+)`);

const INTERJECTION = compilePattern(`
  (?<interjection> , (however | therefore | then | though | in (contrast | turn | fact)
    | on the other hand | of course) ,)`);

/** Splits a sentence into independent clauses, and removes the words that link them to others. */
export function splitClauses(sentence: Token[]): Token[][] {
  const interjections = matchAll(INTERJECTION, sentence).flatMap((match) => match.interjection);
  const tokens = sentence.filter((token) => !interjections.includes(token));
  const clauses: Token[][] = [];
  let start = 0;
  for (const { boundary = [] } of matchAll(CLAUSE_BOUNDARY, tokens)) {
    const end = tokens.findIndex((token) => token === boundary[0]);
    const clause = tokens.slice(start, end);
    const isListItem =
      boundary[1]?.word === 'and' && clause.slice(-4).some(({ word }) => word === ',');
    if (isListItem || !clause.some(isFiniteVerb)) continue;
    clauses.push(clause);
    start = end + boundary.length;
  }
  clauses.push(tokens.slice(start));
  return clauses.map((clause) => matchFirst(INTRODUCTION, clause)?.rest ?? clause);
}
