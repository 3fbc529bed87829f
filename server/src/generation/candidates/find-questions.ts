import {
  countVagueReferences,
  hasOutsideReference,
  isIllustration,
  isSelfContained,
} from '../grammar/context-dependence';
import { compilePattern, matchAll } from '../grammar/token-pattern';
import type { Clause } from '../grammar/types';
import { findMentions } from './key-terms';
import { QUESTION_PATTERNS } from '../patterns/question-patterns';
import { isMinorName } from './terms';
import type { Candidate } from './types';

const QUESTION_TABLE = QUESTION_PATTERNS.map((entry) => ({
  ...entry,
  pattern: compilePattern(entry.source),
}));

/** Finds causes, lists, dates and quantities. Each term of the topic may serve as the concept. */
export function findQuestions({ tokens, passage }: Clause): Candidate[] {
  if (isIllustration(tokens) || hasOutsideReference(tokens)) return [];
  return QUESTION_TABLE.flatMap(({ name, pattern, confidence, createFact }) =>
    matchAll(pattern, tokens).flatMap((captures) => {
      const { topic = [] } = captures;
      const fact = isSelfContained(topic) && createFact(captures, tokens);
      if (!fact) return [];
      const terms = findMentions(topic).map(({ term }) => term);
      // An event is about what was founded or signed, rather than about who did it or where.
      const concepts = captures.year ? terms.filter((term) => !isMinorName(term)).slice(-1) : terms;
      const isAnecdote =
        !captures.year &&
        topic.some(({ tag }) => tag === 'NAME') &&
        concepts.every(({ category }) => category !== 'common');
      return concepts.map((term, index) => ({
        concept: term.text,
        fact,
        confidence:
          confidence - 0.2 * countVagueReferences(topic) - 0.1 * index - (isAnecdote ? 0.15 : 0),
        passage,
        rule: name,
      }));
    }),
  );
}
