import { askAboutPredicate } from '../grammar/ask-about-predicate';
import { isSelfContained, measureSpecificity } from '../grammar/context-dependence';
import { invertClause } from '../grammar/invert-clause';
import { type Captures, compilePattern, hasMatch, matchAll } from '../grammar/token-pattern';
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
import { readDefinition } from './read-definition';
import type { ReadMatch } from './term-match';
import { agreesWithVerb, readCapturedTerm } from './terms';
import type { RatedMention, SentenceCandidate } from './types';

const MIN_SPECIFICITY = 2;
/** "Players earn a bonus called a ..." could end in many names. */
const MIN_NAMING_SPECIFICITY = 3.25;
const MAX_DESCRIPTION_TOKEN_COUNT = 30;
/** "When one firm buys another, it is called ...": a condition needs few words. */
const MIN_CONDITION_SPECIFICITY = 1;

const NAMING_VERB = /^(?:call|called|known|referred|termed)$/;
const OBJECT_PRONOUN = compilePattern('(it | them) ($ | #PREPOSITION | #PUNCTUATION)');

const readDescription: ReadMatch = ({ captures, term }) => {
  const { article = [], term: subject = [], description, predicate = [] } = captures;
  // The second half of a description often holds the point of it.
  const content =
    description && description.length <= MAX_DESCRIPTION_TOKEN_COUNT
      ? description
      : removeComment(description ?? predicate);
  // After "rods, cones and nerve, which detect ...", the verb shows that the subject is the list.
  if (!agreesWithVerb(term, predicate)) return null;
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
  const cloze = createCloze(clause.tokens, captures.term ?? []);
  if (!cloze) return null;
  const { before, after, content } = cloze;
  const clue = content.filter(({ word }) => !NAMING_VERB.test(word));
  const minSpecificity =
    content[0]?.tag === 'SUBORDINATOR' || pattern.construction === 'equated'
      ? MIN_CONDITION_SPECIFICITY
      : MIN_NAMING_SPECIFICITY;
  if (measureSpecificity(clue) < minSpecificity) return null;
  const isUnambiguous = pattern.construction === 'named';
  return { fact: { kind: 'cloze', term, before, after, isUnambiguous }, content };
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

type TableRow = (typeof PATTERN_TABLE)[number];

const KEY_TERM_ROWS = PATTERN_TABLE.filter(({ pattern }) => pattern.source.includes('#KEY_TERM'));
const NAMING_ROWS = PATTERN_TABLE.filter((row) => !KEY_TERM_ROWS.includes(row));

function readCandidates(
  { pattern, readMatch }: TableRow,
  captures: Captures,
  clause: Clause,
): SentenceCandidate[] {
  const term = readCapturedTerm(captures, clause);
  if (!term) return [];
  const match = { pattern, captures, term, clause };
  const reading = readMatch(match);
  if (!reading || isMisattached(match)) return [];
  return [
    { ...reading, concept: term.text, clause, passage: clause.passage, rule: pattern.name },
    ...(reading.fact.kind === 'definition' ? findSynonym(captures, clause) : []),
  ];
}

/** Finds the terms that the wording of a clause marks: "... is called the fulcrum". */
export function findNamedTerms(clause: Clause): SentenceCandidate[] {
  return NAMING_ROWS.flatMap((row) =>
    matchAll(row.expression, clause.tokens).flatMap((captures) =>
      readCandidates(row, captures, clause),
    ),
  );
}

/** Finds the words that define or describe a key term at one of its mentions. */
export function findDefinitions({ tokens, start, clause }: RatedMention): SentenceCandidate[] {
  const [first] = tokens;
  if (!first) return [];
  const markedTokens = clause.tokens.toSpliced(start, tokens.length, {
    ...first,
    word: '',
    tag: 'KEY_TERM',
  });
  return KEY_TERM_ROWS.flatMap((row) =>
    matchAll(row.expression, markedTokens).flatMap((captures) =>
      readCandidates(row, { ...captures, term: tokens }, clause),
    ),
  );
}
