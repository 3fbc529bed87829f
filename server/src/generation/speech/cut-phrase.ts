import { FUNCTION_WORD_TAGS } from '../grammar/function-words';
import { compilePattern, hasMatch, matchAll, matchFirst } from '../grammar/token-pattern';
import type { Token } from '../grammar/types';
import { canStandAlone, OPEN_END, OUTSIDE_REFERENCE } from './can-stand-alone';
import { CLAUSE_OPENING, LIST_ITEM } from './fragments';
import type { Utterance } from './types';

/** The word at which a speaker leaves the thought, for a comment, an example or a new clause. */
const DIGRESSION = compilePattern(`(?<start>
  — | ; | : | but | because | whereas | although | though | however | note that | , and (#BE
  | #AUXILIARY) | okay | ok | so (?! that | #ADJECTIVE | much | many)
  | for (example | instance) | in (this | that) case | in other words | which (means | is why)
  | as (i | we | you | opposed)
  | (and | or)? (et cetera | etc. | so on | so forth | whatever | (things | something | stuff) like)
  | (and | or) (${CLAUSE_OPENING} | so | then | now | if | when | what | how | again | here
  | as | this | these | that #NOUN
    | (?<! between ANY+ and) PHRASE OF_PHRASE? (#BE | #AUXILIARY) | #PREPOSITION (this | that
    | order))
  | (?<= HEAD | #ADJECTIVE) (which #BE | (it | this | that | there | here) is (#ARTICLE
  | called | what | not) | (this | here) is | i | let's | i'm | we'll)
  | , (?! called | (${LIST_ITEM} ,){0,4} ${LIST_ITEM}? (and | or) (?! ${CLAUSE_OPENING})
  | (?<= #ADJECTIVE ,) #ADJECTIVE
    | that (#PRESENT | #VERB | #AUXILIARY | are)))`);

/** An opening that a comma and the main clause follow. */
const CONDITION = compilePattern(`
  ^ (that)? (if | when | whenever | (any | every) time | as | the more | (in | for
  | during) (PHRASE | #NUMBER) (?= ,))`);

/** A second main verb: "is a loss from a system inputs are ...". */
const RUN_ON = compilePattern(`
  ^ (?<head> (^ | ANY*? (FINITE | #GERUND))
    ((?! #RELATIVE | #SUBORDINATOR | #PRONOUN | #BE | #AUXILIARY) ANY){4,} HEAD) (is | are
    | can | will)`);

/** A relative clause, or a conjunction that no new subject and verb follow. */
const CONTINUATION = compilePattern(
  '^ (#RELATIVE | #CONJUNCTION (?! PHRASE ((?! #RELATIVE) ANY){0,4} (#BE | #AUXILIARY | #PRESENT)))',
);

/** The start of a part without which a noun phrase is still complete. */
const OPTIONAL_PART = compilePattern(`(?<= HEAD)
  (?<start> like | as | in | for | and | here | again | which | that (we | i | you) | we | i)`);

/** A phrase that stops early is still grammatical, and one that runs on is not. */
const MIN_END_PROBABILITY = 0.13;
const MIN_PHRASE_TOKEN_COUNT = 4;
const MAX_SUBJECT_TOKEN_COUNT = 5;

function listMatchIndexes(pattern: RegExp, tokens: Token[]): number[] {
  return matchAll(pattern, tokens).map(({ start = [] }) =>
    tokens.findIndex((token) => token === start[0]),
  );
}

function cutAtDigression(tokens: Token[]): Token[] {
  const [firstEnd, secondEnd] = listMatchIndexes(DIGRESSION, tokens);
  const needsMainClause = hasMatch(CONDITION, tokens) && tokens[firstEnd ?? -1]?.word === ',';
  const phrase = tokens.slice(0, needsMainClause ? secondEnd : firstEnd);
  return phrase.at(-1)?.tag === 'PUNCTUATION' ? phrase.slice(0, -1) : phrase;
}

/** A captioner who omits a full stop often still writes the capital after it. */
function cutAtCapital(tokens: Token[]): Token[] {
  const end = tokens.findIndex(
    ({ text, word }, index) =>
      index > 0 && /^\p{Lu}\p{Ll}/u.test(text) && FUNCTION_WORD_TAGS.has(word),
  );
  return end < 0 ? tokens : tokens.slice(0, end);
}

/** Cuts unpunctuated words where a sentence may end that `parseSpeech` did not detect. */
function cutAtBoundary(tokens: Token[], { boundaryProbabilities }: Utterance): Token[] {
  const probabilities = tokens.map((token, index) =>
    index < MIN_PHRASE_TOKEN_COUNT ? 0 : (boundaryProbabilities.get(token) ?? 0),
  );
  const end = probabilities.findIndex(
    (probability, index) =>
      probability >= MIN_END_PROBABILITY &&
      !hasMatch(CONTINUATION, tokens.slice(index)) &&
      !hasMatch(OPEN_END, tokens.slice(0, index)),
  );
  const phrase = end < 0 ? tokens : tokens.slice(0, end);
  const verbIndex = matchFirst(RUN_ON, phrase)?.head?.length ?? 0;
  if (verbIndex <= MAX_SUBJECT_TOKEN_COUNT) return phrase;
  const start = verbIndex - MAX_SUBJECT_TOKEN_COUNT;
  const subjectProbabilities = probabilities.slice(start, verbIndex);
  return phrase.slice(0, start + subjectProbabilities.indexOf(Math.max(...subjectProbabilities)));
}

/** Drops a final part that points outside: "a ridge of sand like the one in this picture". */
function cutBeforeReference(tokens: Token[]): Token[] {
  const [referenceIndex] = listMatchIndexes(OUTSIDE_REFERENCE, tokens);
  if (referenceIndex === undefined || canStandAlone(tokens)) return tokens;
  const end = listMatchIndexes(OPTIONAL_PART, tokens).findLast((index) => index <= referenceIndex);
  return end !== undefined && end > MIN_PHRASE_TOKEN_COUNT ? tokens.slice(0, end) : tokens;
}

/** Returns `tokens` up to the first digression. An opening condition keeps its main clause. */
export function cutPhrase(tokens: Token[], utterance: Utterance): Token[] {
  const phrase = cutAtDigression(cutAtCapital(tokens));
  return cutBeforeReference(utterance.isPunctuated ? phrase : cutAtBoundary(phrase, utterance));
}
