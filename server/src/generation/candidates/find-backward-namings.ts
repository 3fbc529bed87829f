import {
  hasOutsideReference,
  isSelfContained,
  measureSpecificity,
} from '../grammar/context-dependence';
import { compilePattern, matchFirst } from '../grammar/token-pattern';
import { renderTokens } from '../grammar/tokens';
import type { Clause } from '../grammar/types';
import { joinPassages } from '../structure/split-sentences';
import { containsPhrase } from '../text/contains-phrase';
import { formatSentence } from '../text/words';
import { NAMED_TERM } from '../patterns/fragments';
import { isTermLike, readCapturedTerm } from './terms';
import type { Candidate, Fact, Material } from './types';

const MIN_SPECIFICITY = 2.5;
const MAX_ANSWER_LENGTH = 280;

const BACKWARD_NAMING = compilePattern(`
  ^ ( (?<subject> (this | these) PHRASE? (of PHRASE)?) (?<verb> #BE) #ADVERB* (CALLED | what (we | #PLURAL) call)
    | (we | #PLURAL) #ADVERB? (call | refer to) (this | these) (#NOUN (?= as | #ARTICLE))? as? )
  ${NAMED_TERM}`);

/** Finds a term that names what the previous clause described: "This process is called osmosis." */
export function findBackwardNamings(
  { tokens, previous, passage }: Clause,
  { text }: Material,
): Candidate[] {
  const captures = matchFirst(BACKWARD_NAMING, tokens);
  if (!captures || !previous || !isTermLike(captures.term ?? [])) return [];
  const term = readCapturedTerm(captures);
  const description = formatSentence(renderTokens(previous.tokens));
  if (
    measureSpecificity(previous.tokens) < MIN_SPECIFICITY ||
    description.length > MAX_ANSWER_LENGTH
  )
    return [];

  const verb = renderTokens(captures.verb ?? []) || 'is';
  const subject = renderTokens(captures.subject ?? []) || 'this';
  const facts: Fact[] = [];
  if (isSelfContained(previous.tokens)) {
    facts.push({
      kind: 'term-question',
      term,
      prompt: `${description} What ${verb} ${subject} called?`,
    });
  }
  if (!hasOutsideReference(previous.tokens) && !containsPhrase(description, term.text)) {
    facts.push({
      kind: 'open-question',
      prompt: `What is meant by “${term.text}”?`,
      answer: description,
    });
  }
  return facts.map((fact) => ({
    concept: term.text,
    fact,
    confidence: fact.kind === 'term-question' ? 0.95 : 0.85,
    passage: joinPassages(text, previous.passage, passage),
    rule: 'this is called',
  }));
}
