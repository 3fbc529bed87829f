import { isSelfContained, measureSpecificity } from '../grammar/context-dependence';
import { compilePattern, hasMatch, matchAll, matchFirst } from '../grammar/token-pattern';
import { isFiniteVerb, renderTokens } from '../grammar/tokens';
import type { Token } from '../grammar/types';

const MAX_CLAUSE_LENGTH = 220;
const MIN_SPECIFICITY = 1;
/** An opening that says less, such as "On May 23,", only links the clause to the story. */
const MIN_OPENING_SPECIFICITY = 1.5;

/** A trailing part that a clause can lose without changing what it asserts. */
const OPTIONAL_TAIL = compilePattern(`
  (?<! (, | —) (called | known as) WORD{1,4}) (?<tail> : | — | , (and (?= #PAST) | in which | which | for (example | instance) | such as | including | because | so | as | although | though | but | where | while
    | #ADVERB? #GERUND (?! , | and | or)))`);

/** An opening that gives the setting. One with "if" or "when" restricts the claim, and stays. */
const OPTIONAL_OPENING = compilePattern(
  '^ (?<opening> (on | between | in (the | this | these | its) | as | since | because | although | after | at | during | #PAST | #GERUND) WORD+ , (#NUMBER ,)?) (?! #NUMBER , | #CONJUNCTION | #ADVERB* CALLED)',
);

/** A clause that was cut after its subject, inside "not only ... but", or soon after a colon. */
const INTERRUPTED_CLAUSE = compilePattern(`
  ^ PHRASE OF_PHRASE* (, | —) WORD+ $ | not (because | only | so much) ((?! but | as) ANY)* $ | : ((?! FINITE | #CONJUNCTION) ANY)* $`);

function isCompleteClause(tokens: Token[]): boolean {
  const mainStart =
    tokens[0]?.tag === 'SUBORDINATOR' ? tokens.findIndex(({ word }) => word === ',') : 0;
  return (
    mainStart >= 0 &&
    tokens.at(-1)?.word !== ':' &&
    tokens.slice(mainStart).some(isFiniteVerb) &&
    renderTokens(tokens).length <= MAX_CLAUSE_LENGTH &&
    !hasMatch(INTERRUPTED_CLAUSE, tokens) &&
    isSelfContained(tokens)
  );
}

/** Returns the longest self-contained part of the clause that fits a prompt and has `keptTokens`. */
export function shortenClause(tokens: Token[], keptTokens: Token[]): Token[] | null {
  const tailStarts = matchAll(OPTIONAL_TAIL, tokens).map(({ tail = [] }) =>
    tokens.findIndex((token) => token === tail[0]),
  );
  const { opening = [] } = matchFirst(OPTIONAL_OPENING, tokens) ?? {};
  const starts =
    measureSpecificity(opening) < MIN_OPENING_SPECIFICITY
      ? [opening.length, 0]
      : [0, opening.length];
  return (
    [...new Set(starts)]
      .flatMap((start) =>
        [tokens.length, ...tailStarts.toReversed()].map((end) => tokens.slice(start, end)),
      )
      .find(
        (part) => keptTokens.every((token) => part.includes(token)) && isCompleteClause(part),
      ) ?? null
  );
}

/** Splits the clause around `answer`, or returns null if the rest would not identify the answer. */
export function createCloze(
  tokens: Token[],
  answer: Token[],
): { before: string; after: string; content: Token[] } | null {
  const clause = shortenClause(tokens, answer);
  const [first] = answer;
  if (!clause || !first) return null;
  const rest = clause.filter((token) => !answer.includes(token));
  if (measureSpecificity(rest) < MIN_SPECIFICITY) return null;

  const placeholder = { ...first, text: '\0', prefix: ' ', suffix: '' };
  const [before = '', after = ''] = renderTokens(
    rest.toSpliced(clause.indexOf(first), 0, placeholder),
  ).split('\0');
  return { before, after, content: rest };
}
