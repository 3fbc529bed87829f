import { askAboutPredicate } from '../grammar/ask-about-predicate';
import { isSelfContained, measureSpecificity } from '../grammar/context-dependence';
import { invertClause } from '../grammar/invert-clause';
import { compilePattern, hasMatch, matchAll } from '../grammar/token-pattern';
import { renderTokens } from '../grammar/tokens';
import type { Clause } from '../grammar/types';
import { DEFINITION_PATTERNS } from '../patterns/definition-patterns';
import { DESCRIPTION_PATTERNS } from '../patterns/description-patterns';
import { NAMING_PATTERNS } from '../patterns/naming-patterns';
import { RELATION_PATTERNS } from '../patterns/relation-patterns';

import { isMisattached } from './attachment';
import { createCloze } from './cloze';
import { removeComment } from './definition-phrase';
import { findSynonym } from './find-synonym';
import { rateMatch } from './rate-match';
import { readDefinition } from './read-definition';
import type { ReadMatch } from './term-match';
import { readCapturedTerm } from './terms';
import type { Candidate, Material } from './types';

const MIN_SPECIFICITY = 2;
/** "Players earn a bonus called a ..." could end in many names. */
const MIN_NAMING_SPECIFICITY = 3.25;
const MAX_DESCRIPTION_TOKEN_COUNT = 30;
/** "When one firm buys another, it is called ...": a condition needs few words. */
const MIN_CONDITION_SPECIFICITY = 1;

const NAMING_VERB = /^(?:call|called|known|referred|termed)$/;
const SINGULAR_VERB = compilePattern('^ #ADVERB? (#PRESENT | is)');
const PLURAL_VERB = compilePattern('^ #ADVERB? (#VERB | are)');
const OBJECT_PRONOUN = compilePattern('(it | them) ($ | #PREPOSITION | #PUNCTUATION)');

const readDescription: ReadMatch = ({ captures, term }) => {
  const { article = [], term: subject = [], description, predicate = [] } = captures;
  // The second half of a description often holds the point of it.
  const content =
    description && description.length <= MAX_DESCRIPTION_TOKEN_COUNT
      ? description
      : removeComment(description ?? predicate);
  // After "rods, cones and nerve, which detect ...", the verb shows that the subject is the list.
  if (hasMatch(term.isPlural ? SINGULAR_VERB : PLURAL_VERB, predicate)) return null;
  // The term is the antecedent of a possessive, but not of an object: "refused to support it".
  const antecedent = description || hasMatch(OBJECT_PRONOUN, content) ? [] : subject;
  if (
    !isSelfContained([...antecedent, ...content]) ||
    measureSpecificity(content) < MIN_SPECIFICITY
  )
    return null;

  const text = renderTokens(content);
  if (description)
    return { fact: { kind: 'description', term, description: text, topic: '' }, content };
  const reverse = askAboutPredicate([...article, ...subject], content);
  return { fact: { kind: 'statement', term, predicate: text, reverse }, content };
};

const readNaming: ReadMatch = ({ pattern, captures, term, clause }) => {
  const answer = captures.term ?? [];
  const cloze = createCloze(clause.tokens, answer);
  const content = clause.tokens.filter(
    (token) => !answer.includes(token) && !NAMING_VERB.test(token.word),
  );
  const minSpecificity =
    content[0]?.tag === 'SUBORDINATOR' || pattern.construction === 'equated'
      ? MIN_CONDITION_SPECIFICITY
      : MIN_NAMING_SPECIFICITY;
  if (!cloze || measureSpecificity(content) < minSpecificity) return null;
  const isUnambiguous = pattern.construction === 'named';
  return { fact: { kind: 'cloze', term, ...cloze, isUnambiguous }, content };
};

const readRelation: ReadMatch = ({ captures, term }) => {
  const { claim: content = [], place } = captures;
  const question = isSelfContained(content) && invertClause(content);
  if (!question || measureSpecificity(content) < MIN_SPECIFICITY) return null;
  const prompt = `${place ? 'Where' : 'What'} ${question}?`;
  return { fact: { kind: 'term-question', term, prompt }, content };
};

const PATTERN_TABLE = (
  [
    [DEFINITION_PATTERNS, readDefinition],
    [DESCRIPTION_PATTERNS, readDescription],
    [NAMING_PATTERNS, readNaming],
    [RELATION_PATTERNS, readRelation],
  ] as const
).flatMap(([patterns, readMatch]) =>
  patterns.map((pattern) => ({ pattern, readMatch, expression: compilePattern(pattern.source) })),
);

/** Finds the terms that a clause defines, describes or names. */
export function findDefinitions(clause: Clause, material: Material): Candidate[] {
  return PATTERN_TABLE.flatMap(({ pattern, readMatch, expression }) =>
    matchAll(expression, clause.tokens).flatMap((captures) => {
      const term = readCapturedTerm(captures, clause);
      if (!term) return [];
      const match = { pattern, captures, term, clause };
      const reading = readMatch(match);
      if (!reading || isMisattached(match, reading, material)) return [];
      const candidate = {
        concept: term.text,
        fact: reading.fact,
        confidence: rateMatch(match, reading, material),
        passage: clause.passage,
        rule: pattern.name,
      };
      return [
        candidate,
        ...(reading.fact.kind === 'definition' ? findSynonym(captures, clause) : []),
      ];
    }),
  );
}
