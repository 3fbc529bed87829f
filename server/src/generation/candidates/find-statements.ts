import { askAboutAction, askAboutPredicate } from '../grammar/ask-about-predicate';
import { countVagueReferences, measureSpecificity } from '../grammar/context-dependence';
import { isSubjectiveAdjective } from '../grammar/general-vocabulary';
import { compilePattern, hasMatch } from '../grammar/token-pattern';
import { hasTag, isNarrative, renderTokens } from '../grammar/tokens';
import type { Clause, Token } from '../grammar/types';
import { CREATION_VERB } from '../patterns/event-patterns';
import { createCloze, shortenClause } from './cloze';
import { removeComment } from './definition-phrase';
import { countMentions, findMentions, type Mention } from './key-terms';
import { isBold, isMinorName } from './terms';
import type { Candidate, Material, Term } from './types';

const STATEMENT_CONFIDENCE = 0.48;
/** With the highest importance, a plain mention still only fills a small deck. */
const CLOZE_CONFIDENCE = 0.03;
const CIRCUMSTANCE_PENALTY = 0.45;
const CHARACTERIZATION_BONUS = 0.2;
const MAX_MINOR_MENTION_COUNT = 2;
const NAME_CONFIDENCE = 0.35;
const MIN_NAME_CONTEXT_LENGTH = 10;
const BOLD_CONFIDENCE = 0.7;

const CREATION = compilePattern(CREATION_VERB);
/** A longer spoken clause is usually several that run together. */
const MAX_SPOKEN_WORD_COUNT = 22;

/** A subject that is not a pronoun, its verb, and no turn to the listener. */
const SPOKEN_ASSERTION = compilePattern(`
  ^ (if | when)? PHRASE OF_PHRASE? #ADVERB? FINITE ((?! you | your | we | like | stuff | thing | things) ANY)+
  (?<= HEAD | #ADJECTIVE | #NUMBER | #PAST) $`);
const NATIONALITY = /(?:ans|ese|ish)$/;
const PRACTITIONERS = /(?:ists|ians|researchers|scholars|students)$/;

/** A later verb shows that the first was a noun: "sodium channels in the axon open". */
const PREDICATE_START = compilePattern(
  '^ #ADVERB? FINITE (?! OF_PHRASE+ (#BE | #AUXILIARY | #VERB | #PRESENT | #ADJECTIVE ,))',
);

/** A negated, hedged or additive claim holds for many subjects. */
const WEAK_CLAIM = compilePattern(`
  not | no | never | cannot | may | might | would | could | should | also | too | some | sometimes
  | ^ (can | thus | became) | had (#PAST | had | been) | (has | have) #PAST to #NUMBER | example | examples | likewise | far more | a (lot | number) of | many | later
  | #NUMBER (types | kinds) of PHRASE $ | several | another | then | still | now | we | you | our | your | us | (#BE | be) #ADVERB? #ADJECTIVE $`);

/** A state or a passive says what holds in the passage's setting, rather than what the term does. */
const STATE = compilePattern('^ #ADVERB? (#BE | #AUXILIARY)');

/** "What is a metal?" would ask for a definition, and "What is heated and, ...?" is cut short. */
const UNASKABLE_PREDICATE = compilePattern('^ #BE #ADVERB? (a | an | one) | #CONJUNCTION ,');

/** Rates how surely the words around a term single it out, from about -0.5 to 0.1. */
function rateContext(tokens: Token[]): number {
  return (
    (Math.min(measureSpecificity(tokens), 6) - 4.5) * 0.06 -
    0.15 * countVagueReferences(tokens) -
    0.1 * tokens.filter((token) => isSubjectiveAdjective(token) && token.word !== 'same').length -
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
    hasTag(previous, 'NUMBER', 'GENITIVE') ||
    (previous?.word === ',' && next?.word === ',')
  );
}

function getClozeConfidence({ term, tokens, start }: Mention, clause: Clause): number {
  if (isBold(term, clause)) return BOLD_CONFIDENCE;
  // "Parliament passed the Stamp Act": the name of a law, a body or an event, as the object.
  const isIntroduced =
    term.article === 'the' &&
    clause.tokens.length - tokens.length >= MIN_NAME_CONTEXT_LENGTH &&
    hasMatch(CREATION, clause.tokens.slice(start - 2, start - 1)) &&
    /^(?:,|to|in|)$/.test(clause.tokens[start + tokens.length]?.word ?? '');
  return term.category === 'name' && !isMinorName(term) && isIntroduced
    ? NAME_CONFIDENCE
    : CLOZE_CONFIDENCE;
}

/** A people, a surname, a profession or a thing in a story does many things, none of them defining. */
function isActor({ term, tokens }: Mention, clauseTokens: Token[]): boolean {
  if (term.category === 'name') return tokens.length === 1 || NATIONALITY.test(term.text);
  return (
    isMinorName(term) ||
    PRACTITIONERS.test(term.text) ||
    (term.category === 'common' && isNarrative(clauseTokens))
  );
}

function createStatement(
  term: Term,
  subject: Token[],
  predicate: Token[],
  material: Material,
): Pick<Candidate, 'fact' | 'confidence' | 'rule'> {
  const characterization = askAboutPredicate(subject, predicate);
  // When the source says little else about the term, any action of it answers "What does it do?".
  const action =
    countMentions(term, material) <= MAX_MINOR_MENTION_COUNT
      ? askAboutAction(subject, predicate)
      : null;
  const isPassingMention =
    term.article === 'the' && term.category === 'common' && countMentions(term, material) === 1;
  const isCircumstantial =
    !characterization && (isNarrative(predicate) || hasMatch(STATE, predicate));
  const verb = predicate.find(({ tag }) => tag !== 'ADVERB');
  const isPlural = term.isPlural || verb?.tag === 'VERB' || verb?.word === 'are';
  return {
    fact: {
      kind: 'statement',
      term: { ...term, isPlural },
      predicate: renderTokens(predicate),
      reverse: characterization ?? action,
    },
    confidence:
      STATEMENT_CONFIDENCE +
      rateContext(predicate) -
      (isCircumstantial ? CIRCUMSTANCE_PENALTY : 0) +
      (characterization && !isPassingMention ? CHARACTERIZATION_BONUS : 0),
    rule: 'statement',
  };
}

function createMentionCandidate(
  mention: Mention,
  clause: Clause,
  material: Material,
): Candidate | null {
  const { term, tokens } = mention;
  const cloze = createCloze(clause.tokens, tokens);
  const shortClause = shortenClause(clause.tokens, tokens);
  if (!cloze || !shortClause) return null;

  const start = shortClause.findIndex((token) => token === tokens[0]);
  const end = start + tokens.length;
  const predicate = removeComment(shortClause.slice(end));
  const isSubject = start === (term.article ? 1 : 0) && hasMatch(PREDICATE_START, predicate);
  if (isSubject && hasMatch(UNASKABLE_PREDICATE, predicate)) return null;
  const { fact, confidence, rule } = isSubject
    ? createStatement(term, shortClause.slice(0, end), predicate, material)
    : {
        fact: { kind: 'cloze', term, ...cloze, isUnambiguous: false } as const,
        confidence:
          getClozeConfidence(mention, clause) +
          rateContext(shortClause.toSpliced(start, tokens.length)),
        rule: 'mention',
      };
  const penalty =
    (isActor(mention, shortClause) ? 0.35 : 0) + (isListed(mention, clause.tokens) ? 0.25 : 0);
  return {
    concept: term.text,
    fact,
    confidence: confidence - penalty,
    passage: clause.passage,
    rule,
  };
}

/** Finds what a clause says about each of its terms, where no pattern shows a definition. */
export function findStatements(clause: Clause, material: Material): Candidate[] {
  const { tokens, sentence } = clause;
  // The point of the sentence follows it.
  if (sentence.text.endsWith(':')) return [];
  if (
    material.isSpeech &&
    (tokens.length > MAX_SPOKEN_WORD_COUNT || !hasMatch(SPOKEN_ASSERTION, tokens))
  )
    return [];
  return findMentions(tokens)
    .filter(({ term }) => !material.isSpeech || countMentions(term, material) > 1)
    .flatMap((mention) => createMentionCandidate(mention, clause, material) ?? []);
}
