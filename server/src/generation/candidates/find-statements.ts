import { askAboutPredicate } from '../grammar/ask-about-predicate';
import { countVagueReferences, measureSpecificity } from '../grammar/context-dependence';
import { isSubjectiveAdjective } from '../grammar/general-vocabulary';
import { compilePattern, hasMatch } from '../grammar/token-pattern';
import { hasTag, isNarrative, renderTokens } from '../grammar/tokens';
import type { Clause, Token } from '../grammar/types';
import { CREATION_VERB } from '../patterns/event-patterns';
import { createCloze, shortenClause } from './cloze';
import { removeComment } from './definition-phrase';
import { findMentions, type Mention } from './key-terms';
import { isBold, isMinorName } from './terms';
import type { Candidate } from './types';

const STATEMENT_CONFIDENCE = 0.48;
const CLOZE_CONFIDENCE = 0.2;
const NAME_CONFIDENCE = 0.55;
const BOLD_CONFIDENCE = 0.7;

const CREATION = compilePattern(CREATION_VERB);
const NATIONALITY = /(?:ans|ese|ish)$/;
const PRACTITIONERS = /(?:ists|ians|researchers|scholars)$/;

/** A later verb shows that the first was a noun: "sodium channels in the axon open". */
const PREDICATE_START = compilePattern(
  '^ #ADVERB? FINITE (?! OF_PHRASE+ (#BE | #VERB | #PRESENT | #ADJECTIVE ,))',
);

/** A negated, hedged or additive claim holds for many subjects. */
const WEAK_CLAIM = compilePattern(`
  not | no | never | cannot | may | might | would | could | should | also | too | some | sometimes
  | ^ (can | thus | became) | had (#PAST | had | been) | likewise | far more | several | another | then | still | now | we | you | our | your | us | (#BE | be) #ADVERB? #ADJECTIVE $`);

/** Rates how surely the words around a term single it out, from about -0.5 to 0.1. */
function rateContext(tokens: Token[]): number {
  return (
    (Math.min(measureSpecificity(tokens), 6) - 4.5) * 0.06 -
    0.15 * countVagueReferences(tokens) -
    0.1 * tokens.filter(isSubjectiveAdjective).length -
    (hasMatch(WEAK_CLAIM, tokens) ? 0.4 : 0)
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

function getClozeConfidence({ term, tokens, start }: Mention, clause: Clause): number {
  if (isBold(term, clause)) return BOLD_CONFIDENCE;
  // "Parliament passed the Stamp Act": the name of a law, a body or an event, as the object.
  const isIntroduced =
    term.article === 'the' &&
    hasMatch(CREATION, clause.tokens.slice(start - 2, start - 1)) &&
    /^(?:,|to|in|)$/.test(clause.tokens[start + tokens.length]?.word ?? '');
  return term.category === 'name' && !isMinorName(term) && isIntroduced
    ? NAME_CONFIDENCE
    : CLOZE_CONFIDENCE;
}

function createMentionCandidate(mention: Mention, clause: Clause): Candidate | null {
  const { term, tokens } = mention;

  const cloze = createCloze(clause.tokens, tokens);
  const shortClause = shortenClause(clause.tokens, tokens);
  if (!cloze || !shortClause) return null;

  const start = shortClause.findIndex((token) => token === tokens[0]);
  const predicate = removeComment(shortClause.slice(start + tokens.length));
  const isSubject = start === (term.article ? 1 : 0) && hasMatch(PREDICATE_START, predicate);

  // A people, a surname, a profession or a thing in a story does many things, none of them defining.
  const isActor =
    isMinorName(term) ||
    (term.category === 'name' && (tokens.length === 1 || NATIONALITY.test(term.text))) ||
    PRACTITIONERS.test(term.text) ||
    (term.category === 'common' && isNarrative(shortClause));
  const contextRating =
    rateContext(isSubject ? predicate : shortClause.filter((token) => !tokens.includes(token))) -
    (isActor ? 0.2 : 0);
  const common = { concept: term.text, passage: clause.passage };
  if (isSubject) {
    const reverse = askAboutPredicate(shortClause.slice(0, start + tokens.length), predicate);
    return {
      ...common,
      fact: { kind: 'statement', term, predicate: renderTokens(predicate), reverse },
      confidence: STATEMENT_CONFIDENCE + contextRating + (reverse ? 0.15 : 0),
      rule: 'statement',
    };
  }
  return {
    ...common,
    fact: { kind: 'cloze', term, ...cloze, isUnambiguous: false },
    confidence:
      getClozeConfidence(mention, clause) +
      contextRating -
      (isListed(mention, clause.tokens) ? 0.25 : 0),
    rule: 'mention',
  };
}

/** Finds what a clause says about each of its terms, where no pattern shows a definition. */
export function findStatements(clause: Clause): Candidate[] {
  return findMentions(clause.tokens).flatMap(
    (mention) => createMentionCandidate(mention, clause) ?? [],
  );
}
