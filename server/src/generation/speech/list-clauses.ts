import { compilePattern, hasMatch, matchAll, matchFirst } from '../grammar/token-pattern';
import { hasTag } from '../grammar/tokens';
import { TERM } from './fragments';
import type { SpokenClause, Utterance } from './types';

/** Words after which a speaker may start to state a fact. */
const INTRODUCTION = compilePattern(`
  (, | — | : | ; | and | but | so | because | whereas | while | now | well | then | okay
  | (know | remember | recall | note | notice | out | said | mentioned | learned | saw | seen
  | is | means | understand | realize) that
  | remember | recall | we know | in other words | in general) $`);

/** After such words, the speaker does not assert the clause. */
const SUPPOSITION = compilePattern(`
  (if | unless | whether | suppose | imagine | assume | assuming | pretend | let's say
  | thought | believed | claim | argue | might (think | say)
    | misconception | myth | (not | don't | doesn't) (true | mean | think | say | saying))`);

/** "the fruit and the seed are ...": the words after "and" are only a part of the subject. */
const PARTIAL_SUBJECT = compilePattern(`
  (^ | ,) ((?! FINITE | ,) ANY)* HEAD ,? and $ | between WORD+ and $
  | (?<! #BE #ADVERB*) #ADJECTIVE $ | (#ARTICLE | #POSSESSIVE | #ADJECTIVE and) $`);

/** Lower than for a sentence, since a pattern must also match at the position. */
const MIN_START_PROBABILITY = 0.04;

/** In "it turns out" and "it is hard to say", the pronoun stands for nothing. */
const OPENING_PRONOUN = compilePattern(`
  ^ (it | they | these (?= #VERB | #AUXILIARY)) (?! #ADVERB? (turns | seems | looks | means
  | depends | takes | is (#ADVERB? (#ADJECTIVE (to | that | for) | called | like))))`);
const FINAL_NAMED_TERM = compilePattern(
  `(called | (talk | talking) about) (?<subject> ${TERM}) (#PUNCTUATION | and)* $`,
);
const OPENING_SUBJECT = compilePattern(
  `^ (?<subject> ${TERM}) #ADVERB? (#BE | #AUXILIARY | #PRESENT | #VERB)`,
);

/** Replaces an opening "it" or "they" with the term just introduced, or the last subject. */
function resolvePronoun(clause: SpokenClause): SpokenClause {
  const { utterance, lead, tokens } = clause;
  const antecedent = lead.length > 0 ? utterance : utterance.previous;
  if (!antecedent || !hasMatch(OPENING_PRONOUN, tokens)) return clause;
  const earlierTokens = lead.length > 0 ? lead : antecedent.tokens;
  const { subject } =
    matchFirst(FINAL_NAMED_TERM, earlierTokens) ??
    (tokens[0]?.word === 'these' ? undefined : matchFirst(OPENING_SUBJECT, earlierTokens)) ??
    {};
  const agrees = hasTag(subject?.at(-1), 'PLURAL') === (tokens[0]?.word !== 'it');
  return subject && agrees
    ? { ...clause, antecedent, tokens: [...subject, ...tokens.slice(1)] }
    : clause;
}

const RELATIVE_CLAUSE = compilePattern(`
  (called | (?<! #PREPOSITION | #LINK | MODIFIER | #ARTICLE | #PLURAL)) (?<subject> ${TERM})
  (,? which | (?<= called ANY{1,5}) ,? that) (?! means
  | is why) (?<predicate> #ADVERB? (#PRESENT | #VERB | can | has | have) ANY+) $`);

/** Makes a clause of a term and its relative clause: "the liver, which stores sugar". */
function listRelativeClauses(utterance: Utterance): SpokenClause[] {
  const { tokens } = utterance;
  return matchAll(RELATIVE_CLAUSE, tokens).flatMap(({ subject = [], predicate = [] }) => {
    const lead = tokens.slice(0, -predicate.length);
    if (hasMatch(SUPPOSITION, lead)) return [];
    return { utterance, lead, tokens: [...subject, ...predicate], antecedent: utterance };
  });
}

/** Lists the positions of the utterance at which an assertion may start. */
export function listClauses(utterance: Utterance): SpokenClause[] {
  const { tokens, boundaryProbabilities } = utterance;
  if (tokens.at(-1)?.word === '?') return [];
  const clauses = tokens.flatMap((token, index) => {
    const lead = tokens.slice(0, index);
    const canStart =
      index === 0 ||
      hasMatch(INTRODUCTION, lead.slice(-3)) ||
      (boundaryProbabilities.get(token) ?? 0) >= MIN_START_PROBABILITY;
    return canStart && !hasMatch(SUPPOSITION, lead) && !hasMatch(PARTIAL_SUBJECT, lead)
      ? resolvePronoun({ utterance, lead, tokens: tokens.slice(index), antecedent: null })
      : [];
  });
  return [...clauses, ...listRelativeClauses(utterance)];
}
