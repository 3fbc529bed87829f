import {
  countVagueReferences,
  hasOutsideReference,
  isIllustration,
  isSelfContained,
} from '../grammar/context-dependence';
import { compilePattern, matchAll } from '../grammar/token-pattern';
import { isNarrative } from '../grammar/tokens';
import type { Clause, Token } from '../grammar/types';
import { EVENT_PATTERNS } from '../patterns/event-patterns';
import { QUESTION_PATTERNS } from '../patterns/question-patterns';
import { findMentions } from './key-terms';
import { isMinorName } from './terms';
import type { Candidate, Term } from './types';

/** Returns the terms that can serve as the concept, each with what it costs in confidence. */
type ChooseConcepts = (topic: Token[]) => { term: Term; penalty: number }[];

/** The earlier a term stands, the more the question is about it. A remark about the past is an anecdote. */
const chooseSubjects: ChooseConcepts = (topic) =>
  findMentions(topic).map(({ term }, index) => ({
    term,
    penalty: 0.2 * index + (isNarrative(topic) || isMinorName(term) ? 0.25 : 0),
  }));

/** An event is about what was founded or signed, rather than about who did it or where. */
const chooseEventSubjects: ChooseConcepts = (topic) => {
  const mentions = findMentions(topic).filter(({ term }) => !isMinorName(term));
  const isCentral = ({ start }: { start: number }): boolean =>
    topic.slice(0, start).findLast(({ tag }) => tag !== 'ARTICLE' && tag !== 'ADJECTIVE')?.tag !==
    'PREPOSITION';
  return mentions
    .filter(isCentral)
    .slice(-1)
    .map(({ term }) => ({ term, penalty: term.category === 'name' ? 0 : 0.05 }));
};

const QUESTION_TABLE = (
  [
    [QUESTION_PATTERNS, chooseSubjects],
    [EVENT_PATTERNS, chooseEventSubjects],
  ] as const
).flatMap(([patterns, chooseConcepts]) =>
  patterns.map((pattern) => ({
    ...pattern,
    chooseConcepts,
    expression: compilePattern(pattern.source),
  })),
);

/** Finds causes, lists, quantities and events. */
export function findQuestions({ tokens, passage }: Clause): Candidate[] {
  if (isIllustration(tokens)) return [];
  return QUESTION_TABLE.flatMap(({ name, expression, confidence, createFact, chooseConcepts }) =>
    matchAll(expression, tokens).flatMap((captures) => {
      const { topic = [] } = captures;
      const standsAlone =
        isSelfContained(topic) &&
        !Object.values(captures).some((part = []) => hasOutsideReference(part));
      const fact = standsAlone && createFact(captures, tokens);
      if (!fact) return [];
      return chooseConcepts(topic).map(({ term, penalty }) => ({
        concept: term.text,
        fact,
        confidence: confidence - penalty - 0.2 * countVagueReferences(topic),
        passage,
        rule: name,
      }));
    }),
  );
}
