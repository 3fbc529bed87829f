import {
  hasOutsideReference,
  hasUnresolvedPronoun,
  measureSpecificity,
} from '../grammar/context-dependence';
import { canStartTerm, isSubjectiveAdjective } from '../grammar/general-vocabulary';
import { compilePattern, hasMatch, matchFirst } from '../grammar/token-pattern';
import { isNoun } from '../grammar/tokens';
import type { Token } from '../grammar/types';
import { createWordSet, hasNoun } from '../text/words';

import type { Term } from './types';

const MIN_SPECIFICITY = 1.5;
const MIN_MARKED_SPECIFICITY = 0.75;

/** Where a defining phrase ends and a comment on it begins. */
const COMMENT_START = compilePattern(`
  ^ (?<phrase> ANY{2,}?)
  ( — | : | ; | so the | including (?= WORD{1,2} , WORD{1,2} ,) | and (remember | note) | , because | ,? (although | whereas) | , (and | or) (?= PHRASE , (which | in which | #ARTICLE))
  | ,? and (, #GERUND | #ADVERB? #BE | (it | they | he | she) FINITE | WORD{1,3} (refers | means) | here)
  | (?<! (#RELATIVE | #SUBORDINATOR) ANY*) and (#ARTICLE | #POSSESSIVE)? MODIFIER* #NOUN #PRESENT
  | (?<! (#RELATIVE | #SUBORDINATOR | #PAST | #GERUND | #VERB) ANY*) ,? and (#PAST (to | #ARTICLE) | #PRESENT)
  | (?<! , WORD{1,3}) , and ((?! #RELATIVE | #SUBORDINATOR) ANY){1,10} (#BE | #AUXILIARY | #PRESENT | (?<= #NAME | #NUMBER | #PRONOUN) #PAST)
  | , (such as | like | including | which | but | so | as | while | where | with | for (example | instance)
      | e.g. | i.e. | similar to | each | that is | (?<! #ADJECTIVE ,) #ADVERB (#PREPOSITION | #PAST | #GERUND)
      | #GERUND (?! , | and | or)
      | and (#AUXILIARY | #PRONOUN | #DEMONSTRATIVE | so | while) | #BE | #AUXILIARY) )`);

const DASH_INSERTION = compilePattern(
  '^ (?<before> (WORD | ,)+) — (WORD | ,)+ — (?<after> WORD ANY*)',
);

/** The phrase was cut after a function word, or inside a relative clause that has no verb yet. */
const INCOMPLETE_END = compilePattern(`
  (#ARTICLE | #CONJUNCTION | #SUBORDINATOR | #RELATIVE | #LINK | of | by | (who | that | which) #PAST | (#ARTICLE | of | for | with) #ADJECTIVE | that #VERB) $
  | #PREPOSITION which ((?! FINITE) ANY)* $
  | (?<= FINITE) (that | which) (#PAST | (?! FINITE) WORD){2,6} (?<= HEAD) (?<! HEAD #PAST WORD*) $`);

/** A noun phrase that runs into a main verb is a clause. */
const CLAUSE_START = compilePattern(`
  ^ (#PRONOUN (?<! anything | something | someone)
    | ((?! #RELATIVE | #SUBORDINATOR | #PRONOUN | to #VERB) ANY)+ (#BE | #AUXILIARY | #PAST (#ARTICLE | #POSSESSIVE | #NAME | that)))`);

/** A relative clause without "that": "the skills people have". */
const CONTACT_CLAUSE = compilePattern(
  '(HEAD (#ARTICLE MODIFIER* HEAD | people) | things) (#AUXILIARY | #BE)',
);

/** "X is a consequence of Y" relates X to something without saying what X is. */
const RELATIONAL_NOUNS = createWordSet(`
  advantage aspect attempt basis beginning case cause challenge characteristic concern consequence constituent
  example exception fact factor feature focus generalization goal issue key matter opposite problem
  part question reason restatement result reverse sign step violation subject success thing time topic`);

const JUDGING_WORDS = createWordSet(`
  also another characteristic critical less major many more much no not one second several significant third very vital`);

/** "the last part of ...", "the only gas that ..." */
const UNIQUE_MEMBER = compilePattern(`
  ^ the (#ADJECTIVE? (part | step) (of | #LINK | in) | (only | first | second | third | last | main) COMPOUND (#RELATIVE | of | #LINK))`);

/** After a comma, these sum up the whole clause: "He resigned, a move that ...". */
const SUMMARIZING_NOUNS = createWordSet(`
  act action argument change claim continuation decision development effort event fact feat gesture
  idea label line move name outcome phrase policy position practice situation stance term view word`);

const TERM_ANNOUNCEMENT = compilePattern(`
  ^ #ARTICLE #ADJECTIVE? (term | name | word)
  (used? for | given to | referring to | that (refers to | describes) | used to (describe | refer to)) (?<meaning> ANY+)`);

const PRESENT_VERB = compilePattern('#RELATIVE WORD* (#PRESENT | (?<! to) #VERB | is | are)');
const PAST_OUTCOME = compilePattern('^ (a | an) COMPOUND that? #ADVERB? #PAST (?! by | in)');

/** Removes an insertion between two dashes, and the comment that follows a phrase. */
export function removeComment(tokens: Token[]): Token[] {
  const { before = tokens, after = [] } = matchFirst(DASH_INSERTION, tokens) ?? {};
  const joinedTokens = [
    ...before,
    ...after.map((token, index) => (index === 0 ? { ...token, prefix: ' ' } : token)),
  ];
  return matchFirst(COMMENT_START, joinedTokens)?.phrase ?? joinedTokens;
}

/** Reduces "a term for molten rock" to "molten rock". */
export function removeTermAnnouncement(phrase: Token[]): Token[] {
  return matchFirst(TERM_ANNOUNCEMENT, phrase)?.meaning ?? phrase;
}

export function findHeadIndex(phrase: Token[]): number {
  return phrase.findIndex(
    (token, index) =>
      isNoun(token) && !isNoun(phrase[index + 1]) && phrase[index + 1]?.tag !== 'GENITIVE',
  );
}

export function agreesInNumber(definition: Token[], term: Term): boolean {
  const isPlural = definition[findHeadIndex(definition)]?.tag === 'PLURAL';
  // A singular term may be a collective: "antimatter, particles with ...".
  return isPlural ? term.isPlural || term.article === '' : !term.isPlural;
}

/**
 * Returns the defining phrase at the start of `tokens`, or null if it cannot stand alone.
 * `isMarked` says that bold type or the wording leaves no doubt that the phrase is a definition.
 */
export function extractDefinition(
  tokens: Token[],
  { isMarked } = { isMarked: false },
): Token[] | null {
  const phrase = removeComment(tokens);
  const isUsable =
    measureSpecificity(phrase) >= (isMarked ? MIN_MARKED_SPECIFICITY : MIN_SPECIFICITY) &&
    !hasOutsideReference(phrase) &&
    !hasUnresolvedPronoun(phrase) &&
    !hasMatch(INCOMPLETE_END, phrase) &&
    (isMarked || !hasMatch(CLAUSE_START, phrase) || hasMatch(CONTACT_CLAUSE, phrase));
  return isUsable ? phrase : null;
}

/** Whether an apposition sums up the clause instead of explaining `term`. */
export function isSummary(phrase: Token[], term: Term): boolean {
  const head = phrase[findHeadIndex(phrase)]?.word ?? '';
  const isPlainPhrase =
    term.category === 'common' && term.text.includes(' ') && !term.text.endsWith(head);
  return (
    (SUMMARIZING_NOUNS.has(head) && phrase[0]?.word !== 'the' && !hasMatch(PRESENT_VERB, phrase)) ||
    (isPlainPhrase && hasMatch(PAST_OUTCOME, phrase))
  );
}

/** Whether the phrase judges or relates its subject instead of saying what it is. */
export function isComment(definition: Token[]): boolean {
  const headIndex = findHeadIndex(definition);
  const head = definition[headIndex]?.word ?? '';
  const isJudgement = (token: Token): boolean =>
    JUDGING_WORDS.has(token.word) ||
    (isSubjectiveAdjective(token) && (!canStartTerm(token) || headIndex === definition.length - 1));
  return (
    (hasNoun(RELATIONAL_NOUNS, head) ||
      definition[1]?.word === 'reason' ||
      definition.slice(0, Math.max(headIndex, 0)).some(isJudgement)) &&
    !hasMatch(UNIQUE_MEMBER, definition)
  );
}
