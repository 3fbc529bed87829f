import { compilePattern, hasMatch } from '../grammar/token-pattern';
import type { SpokenClause, Utterance } from './types';

/** Words after which a speaker may start to state a fact. */
const INTRODUCTION = compilePattern(`(, | — | : | ; | and | but | so | because | whereas | while | now | well | then | okay
  | (know | remember | recall | note | notice | out | said | mentioned | learned | saw | seen | is | means | understand | realize) that
  | remember | recall | in other words | in general) $`);

/** After such words, the speaker does not assert the clause. */
const SUPPOSITION = compilePattern(`
  (if | unless | whether | suppose | imagine | assume | assuming | pretend | let's say | thought | believed | claim | argue | might (think | say)
    | misconception | myth | (not | don't | doesn't) (true | mean | think | say | saying))`);

/** "the fruit and the seed are ...": the words after "and" are only a part of the subject. */
const PARTIAL_SUBJECT = compilePattern('(^ | ,) ((?! FINITE | ,) ANY)* HEAD ,? and $ | between WORD+ and $ | (#ARTICLE | #POSSESSIVE | #ADJECTIVE and) $');

/** Lower than for a sentence, since a pattern must also match at the position. */
const MIN_START_PROBABILITY = 0.04;

/** Lists the positions of the utterance at which an assertion may start. */
export function listClauses(utterance: Utterance): SpokenClause[] {
  const { tokens, boundaryProbabilities } = utterance;
  if (tokens.at(-1)?.word === '?') return [];
  return tokens.flatMap((token, index) => {
    const lead = tokens.slice(0, index);
    const canStart =
      index === 0 ||
      hasMatch(INTRODUCTION, lead.slice(-3)) ||
      (boundaryProbabilities.get(token) ?? 0) >= MIN_START_PROBABILITY;
    return canStart && !hasMatch(SUPPOSITION, lead) && !hasMatch(PARTIAL_SUBJECT, lead)
      ? { utterance, lead, tokens: tokens.slice(index) }
      : [];
  });
}
