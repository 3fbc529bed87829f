import {
  hasOutsideReference,
  isIllustration,
  isSelfContained,
} from '../grammar/context-dependence';
import { compilePattern, matchAll } from '../grammar/token-pattern';
import type { Clause, Token } from '../grammar/types';
import { EVENT_PATTERNS } from '../patterns/event-patterns';
import { QUESTION_PATTERNS } from '../patterns/question-patterns';
import { getImportance } from './key-terms';
import { createMention, findMentions } from './mentions';
import { isMinorName } from './terms';
import type { Material, SentenceCandidate, Term } from './types';

/** Returns the term that the question is about. */
type ChooseConcept = (topic: Token[], material: Material) => Term | undefined;

/** Of "the adult spinal cord" and "spinal cord", the more important reading is the concept. */
const chooseSubject: ChooseConcept = (topic, material) => {
  const [subject] = findMentions(topic);
  if (!subject) return undefined;
  const endings = [subject.tokens.slice(1), subject.tokens.slice(2)]
    .filter((tokens) => tokens.length > 1)
    .map((tokens) => createMention(tokens, topic));
  return [subject, ...endings]
    .map(({ term }) => term)
    .reduce((best, term) =>
      getImportance(term.text, material) > getImportance(best.text, material) ? term : best,
    );
};

/** An event is about what was founded or signed, rather than about who did it or where. */
const chooseEventSubject: ChooseConcept = (topic) => {
  const mentions = findMentions(topic).filter(({ term }) => !isMinorName(term));
  const isCentral = ({ start }: { start: number }): boolean =>
    topic.slice(0, start).findLast(({ tag }) => tag !== 'ARTICLE' && tag !== 'ADJECTIVE')?.tag !==
    'PREPOSITION';
  return mentions.findLast(isCentral)?.term;
};

const QUESTION_TABLE = (
  [
    [QUESTION_PATTERNS, chooseSubject],
    [EVENT_PATTERNS, chooseEventSubject],
  ] as const
).flatMap(([patterns, chooseConcept]) =>
  patterns.map((pattern) => ({
    ...pattern,
    chooseConcept,
    expression: compilePattern(pattern.source),
  })),
);

/** Finds causes, lists, quantities and events. */
export function findQuestions(clause: Clause, material: Material): SentenceCandidate[] {
  const { tokens, passage } = clause;
  if (isIllustration(tokens)) return [];
  return QUESTION_TABLE.flatMap(({ name, expression, createFact, chooseConcept }) =>
    matchAll(expression, tokens).flatMap((captures) => {
      const { topic = [] } = captures;
      const standsAlone =
        isSelfContained(topic) &&
        !Object.values(captures).some((part = []) => hasOutsideReference(part));
      const fact = standsAlone && createFact(captures, tokens);
      const concept = chooseConcept(topic, material)?.text;
      if (!fact || !concept) return [];
      const content = tokens.filter((token) =>
        Object.values(captures).some((part) => part?.includes(token)),
      );
      return { concept, fact, clause, content, passage, rule: name };
    }),
  );
}
