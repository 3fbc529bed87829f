import {
  countVagueReferences,
  hasOutsideReference,
  isIllustration,
  isSelfContained,
} from '../grammar/context-dependence';
import { compilePattern, matchAll } from '../grammar/token-pattern';
import type { Clause } from '../grammar/types';
import { findMentions } from './key-terms';
import { QUESTION_PATTERNS } from './question-patterns';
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
      return findMentions(topic).map(({ term }, index) => ({
        concept: term.text,
        fact,
        confidence: confidence - 0.2 * countVagueReferences(topic) - 0.05 * index,
        passage,
        rule: name,
      }));
    }),
  );
}
