import { countVagueReferences, measureSpecificity } from '../grammar/context-dependence';
import { isSubjectiveAdjective } from '../grammar/general-vocabulary';
import { compilePattern, hasMatch } from '../grammar/token-pattern';
import { hasTag, renderTokens } from '../grammar/tokens';
import type { Clause, Token } from '../grammar/types';
import { createCloze, shortenClause } from './cloze';
import { findMentions, type Mention } from './key-terms';
import type { Candidate } from './types';

const STATEMENT_CONFIDENCE = 0.4;
const CLOZE_CONFIDENCE = 0.2;
const BOLD_CONFIDENCE = 0.5;

const PREDICATE_START = compilePattern('^ #ADVERB? FINITE');

/** A negated, hedged or additive claim holds for many subjects. */
const WEAK_CLAIM = compilePattern(`
  not | no | never | cannot | may | might | would | could | should | also | too | some | sometimes
  | other | another | then | still | now | (#BE | be) #ADVERB? #ADJECTIVE $`);

function rateClause(tokens: Token[]): number {
  return (
    Math.min(measureSpecificity(tokens), 7) * 0.04 -
    0.2 -
    0.15 * countVagueReferences(tokens) -
    0.1 * tokens.filter(isSubjectiveAdjective).length -
    (hasMatch(WEAK_CLAIM, tokens) ? 0.2 : 0)
  );
}

/** Whether the term is one of several listed items, any of which could fill the blank. */
function isListed({ tokens, start }: Mention, clauseTokens: Token[]): boolean {
  const previous = clauseTokens.slice(0, start).findLast(({ tag }) => tag !== 'ARTICLE');
  const next = clauseTokens[start + tokens.length];
  return (
    [previous, next].some((token) => hasTag(token, 'CONJUNCTION')) ||
    /^(?:as|like|including)$/.test(previous?.word ?? '') ||
    (previous?.word === ',' && next?.word === ',')
  );
}

function createMentionCandidate(mention: Mention, clause: Clause): Candidate | null {
  const { term, tokens, start } = mention;
  const cloze = createCloze(clause.tokens, tokens);
  const shortClause = shortenClause(clause.tokens, tokens.at(-1));
  if (!cloze || !shortClause) return null;

  const predicate = shortClause.slice(start + tokens.length);
  const isSubject = start === (term.article ? 1 : 0) && hasMatch(PREDICATE_START, predicate);
  const isBold = clause.sentence.boldTerms.some(
    (bold) => bold.toLowerCase() === term.text.toLowerCase(),
  );
  const adjustment =
    rateClause(shortClause.filter((token) => !tokens.includes(token))) -
    (isListed(mention, shortClause) ? 0.25 : 0);
  const common = { concept: term.text, passage: clause.sentence };
  if (isSubject) {
    return {
      ...common,
      fact: { kind: 'statement', term, predicate: renderTokens(predicate) },
      confidence: (isBold ? BOLD_CONFIDENCE : STATEMENT_CONFIDENCE) + adjustment,
      rule: 'statement',
    };
  }
  return {
    ...common,
    fact: { kind: 'cloze', term, ...cloze, isUnambiguous: false },
    confidence: (isBold ? BOLD_CONFIDENCE : CLOZE_CONFIDENCE) + adjustment,
    rule: 'mention',
  };
}

/** Finds what a clause says about each of its terms, where no pattern shows a definition. */
export function findStatements(clause: Clause): Candidate[] {
  return findMentions(clause.tokens).flatMap(
    (mention) => createMentionCandidate(mention, clause) ?? [],
  );
}
