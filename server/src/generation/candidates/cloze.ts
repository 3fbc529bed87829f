import { isSelfContained, measureSpecificity } from '../grammar/context-dependence';
import { compilePattern, hasMatch, matchAll } from '../grammar/token-pattern';
import { isFiniteVerb, renderTokens } from '../grammar/tokens';
import type { Token } from '../grammar/types';

const MAX_CLAUSE_LENGTH = 195;
const MIN_SPECIFICITY = 1;

/** A trailing part that a clause can lose without changing what it asserts. */
const OPTIONAL_TAIL = compilePattern(`
  (?<! (, | —) (called | known as) WORD{1,4}) (?<tail> : | — | , (and (?= #PAST) | in which | which | for (example | instance) | such as | including | because | so | as | although | though | but | where | while
    | #ADVERB? #GERUND (?! , | and | or)))`);

/** What is left of "The heart, which pumps blood, has four chambers" when it is cut too early. */
const INTERRUPTED_SUBJECT = compilePattern('^ PHRASE OF_PHRASE* (, | —) WORD+ $');

function hasMainVerb(tokens: Token[]): boolean {
  const mainStart =
    tokens[0]?.tag === 'SUBORDINATOR' ? tokens.findIndex(({ word }) => word === ',') : 0;
  return mainStart >= 0 && tokens.slice(mainStart).some(isFiniteVerb);
}

/** Returns the longest self-contained start of the clause that fits a prompt and keeps `lastToken`. */
export function shortenClause(tokens: Token[], lastToken?: Token): Token[] | null {
  const minLength = tokens.findIndex((token) => token === lastToken) + 1;
  const tailStarts = matchAll(OPTIONAL_TAIL, tokens).map(({ tail = [] }) =>
    tokens.findIndex((token) => token === tail[0]),
  );
  const clause = [tokens.length, ...tailStarts.reverse()]
    .filter((length) => length >= minLength)
    .map((length) => tokens.slice(0, length))
    .find((start) => renderTokens(start).length <= MAX_CLAUSE_LENGTH && isSelfContained(start));
  return clause &&
    hasMainVerb(clause) &&
    !hasMatch(INTERRUPTED_SUBJECT, clause) &&
    clause.at(-1)?.word !== ':'
    ? clause
    : null;
}

/** Splits the clause around `answer`, or returns null if the rest would not identify the answer. */
export function createCloze(
  tokens: Token[],
  answer: Token[],
): { before: string; after: string } | null {
  const clause = shortenClause(tokens, answer.at(-1));
  const [first] = answer;
  if (!clause || !first) return null;
  const rest = clause.filter((token) => !answer.includes(token));
  if (measureSpecificity(rest) < MIN_SPECIFICITY) return null;

  const placeholder = { ...first, text: '\0', prefix: ' ', suffix: '' };
  const [before = '', after = ''] = renderTokens(
    rest.toSpliced(clause.indexOf(first), 0, placeholder),
  ).split('\0');
  return { before, after };
}
