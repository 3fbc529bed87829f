import {
  hasOutsideReference,
  isIllustration,
  isSelfContained,
  measureSpecificity,
} from '../grammar/context-dependence';
import { compilePattern, hasMatch, matchFirst } from '../grammar/token-pattern';
import { renderTokens } from '../grammar/tokens';
import type { Clause } from '../grammar/types';
import { joinPassages } from '../structure/split-sentences';
import { containsPhrase } from '../text/contains-phrase';
import { measureOverlap } from '../text/stems';
import { formatSentence } from '../text/words';
import { NAMED_TERM } from '../patterns/fragments';
import { findSynonym } from './find-synonym';
import { readCapturedTerm } from './terms';
import type { Fact, Material, SentenceCandidate } from './types';

const MIN_SPECIFICITY = 2.5;
const MAX_ANSWER_LENGTH = 280;

const OTHER_DEFINITION = compilePattern('^ #ARTICLE? TERM #BE the | ^ the WORD+ #BE that');

const DEMONSTRATIVE_SUBJECT = compilePattern('^ (this | these | such) (?<phrase> LONG_TERM)');

const BACKWARD_NAMING = compilePattern(`
  ^ ( (?<subject> (this | these | such (a | an)?) (#ADJECTIVE? HEAD ((of | #LINK) COMPOUND)?)? | that)
        ((?<verb> #BE) | became | came to be) #ADVERB* (CALLED | what (we | #PLURAL) call)
    | (?<noun> this PHRASE) , (which (#BE | became | came to be))? #ADVERB* CALLED
    | (we | #PLURAL) #ADVERB? (call | refer to) (this | that) (PHRASE OF_PHRASE* (?= as | #ARTICLE))? as?
      (?! (?<= this) #NOUN HEAD{2}))
  ${NAMED_TERM} (?= $ | #PUNCTUATION | and FINITE | #SUBORDINATOR)`);

/** "This movement" is the movement that the previous clause mentions, and not what that clause says. */
export function pointsToNoun({ tokens, previous }: Clause): boolean {
  const { phrase } = matchFirst(DEMONSTRATIVE_SUBJECT, tokens) ?? {};
  return Boolean(
    phrase && previous && containsPhrase(renderTokens(previous.tokens), renderTokens(phrase)),
  );
}

/** Finds a term that names what the previous clause described: "This process is called osmosis." */
export function findBackwardNamings(clause: Clause, { text }: Material): SentenceCandidate[] {
  const { tokens, previous, passage } = clause;
  const captures = matchFirst(BACKWARD_NAMING, tokens);
  const term = captures && readCapturedTerm(captures, clause);
  if (
    !term ||
    !previous ||
    pointsToNoun(clause) ||
    isIllustration(previous.tokens) ||
    hasMatch(OTHER_DEFINITION, previous.tokens)
  )
    return [];
  const description = formatSentence(renderTokens(previous.tokens));
  if (
    measureSpecificity(previous.tokens) < MIN_SPECIFICITY ||
    description.length > MAX_ANSWER_LENGTH
  )
    return [];

  const verb = renderTokens(captures.verb ?? []) || 'is';
  const subject = renderTokens(captures.subject ?? captures.noun ?? []).replace(
    /^(?:that)?$/,
    'this',
  );
  const facts: Fact[] = [];
  if (isSelfContained(previous.tokens)) {
    facts.push({
      kind: 'term-question',
      term,
      prompt: `${description} What ${verb} ${subject} called?`,
    });
  }
  if (
    !hasOutsideReference(previous.tokens) &&
    previous.tokens[0]?.tag !== 'PRONOUN' &&
    measureOverlap(term.text, description) < 1
  ) {
    facts.push({
      kind: 'open-question',
      prompt: `What is meant by “${term.text}”?`,
      answer: description,
    });
  }
  const candidates = facts.map((fact) => ({
    concept: term.text,
    fact,
    clause,
    content: previous.tokens,
    passage: joinPassages(text, previous.passage, passage),
    rule: 'this is called',
  }));
  return [...candidates, ...findSynonym(captures, clause)];
}
