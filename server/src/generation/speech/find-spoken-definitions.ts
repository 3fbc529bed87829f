import {
  type Captures,
  compilePattern,
  hasMatch,
  matchAll,
  matchFirst,
} from '../grammar/token-pattern';
import { renderTokens } from '../grammar/tokens';
import type { Token } from '../grammar/types';
import { formatSentence } from '../text/words';
import { canStandAlone } from './can-stand-alone';
import { cutPhrase } from './cut-phrase';
import { BE, NOUN_MEANING, POINTER, TERM } from './fragments';
import { readTerm } from './read-term';
import { DEFINITION_PATTERNS, EXPLANATION_PATTERNS, type SpokenPattern } from './spoken-patterns';
import type { SpokenClause, SpokenFact } from './types';
import { fillPrompt, writeDefinitionQuestions } from './write-spoken-questions';

const MIN_MEANING_TOKEN_COUNT = 3;

function compileTable<Pattern extends SpokenPattern>(
  patterns: Pattern[],
): (Pattern & { expression: RegExp })[] {
  return patterns.map((pattern) => ({ ...pattern, expression: compilePattern(pattern.source) }));
}

const DEFINITIONS = compileTable(DEFINITION_PATTERNS);
const EXPLANATIONS = compileTable(EXPLANATION_PATTERNS);

/** "What is a delta? It is a plain of sediment." */
const FOLLOW_UP = compilePattern(
  `^ ${POINTER} (${BE} (defined as)? | refers to | means) ${NOUN_MEANING}`,
);
const INTRODUCED_TERM = compilePattern(`
  (?<cue> called | what (is | are) | mean by | (idea | concept | notion) of | (talk
  | talking) about)
  ${TERM} (#PUNCTUATION | and | so | well)* $`);

/** "The rock that forms from lava" is a subject; "rock forms from lava" is a clause. */
const NOUN_PHRASE = compilePattern(`
  ^ ((?! #BE | #AUXILIARY | #PRESENT | #PRONOUN) ANY)+ ($ | #RELATIVE | (?<= HEAD) (we | you))`);

function readMeaning(
  { genus = [], meaning = [], list, name }: Captures,
  { utterance }: SpokenClause,
): Token[] | null {
  if (name) return name;
  const phrase = list ?? [...genus, ...cutPhrase(meaning, utterance)];
  const checkedTokens = phrase[0]?.word === 'that' ? phrase.slice(1) : phrase;
  return phrase.length >= MIN_MEANING_TOKEN_COUNT && canStandAlone(checkedTokens) ? phrase : null;
}

function createDefinition(
  rule: string,
  captures: Captures,
  clause: SpokenClause,
  firstUtterance = clause.utterance,
): SpokenFact[] {
  const [term, content] = [readTerm(captures), readMeaning(captures, clause)];
  const { qualifier = [], meaning = [] } = captures;
  if (!term || !content || (qualifier.length > 0 && !canStandAlone(qualifier))) return [];
  const precedesTerm = rule === 'is called';
  if (precedesTerm && (content.length < meaning.length || !hasMatch(NOUN_PHRASE, content)))
    return [];
  const questions = writeDefinitionQuestions(term, content, captures);
  return [{ rule, kind: 'definition', term, content, clause, firstUtterance, questions }];
}

function findFollowUp(clause: SpokenClause): SpokenFact[] {
  const captures = matchFirst(FOLLOW_UP, clause.tokens);
  const { utterance, lead } = clause;
  const firstUtterance = lead.length > 0 ? utterance : utterance.previous;
  if (!captures || !firstUtterance) return [];
  const introduction = matchFirst(INTRODUCED_TERM, lead.length > 0 ? lead : firstUtterance.tokens);
  const cue = renderTokens(introduction?.cue ?? []).replace('are', 'is');
  const rule = `follow-up to ${/^(?:called|what is)$/.test(cue) ? cue : 'topic'}`;
  return createDefinition(rule, { ...introduction, ...captures }, clause, firstUtterance);
}

/** A pattern that is not anchored would match again in each later clause of its utterance. */
function matchOnce(expression: RegExp, { tokens, lead }: SpokenClause, source: string): Captures[] {
  const isAnchored = /^\(?\^/.test(source);
  return isAnchored || lead.length === 0 ? matchAll(expression, tokens) : [];
}

export function findSpokenDefinitions(clause: SpokenClause): SpokenFact[] {
  return [
    ...DEFINITIONS.flatMap(({ name, expression, source }) =>
      matchOnce(expression, clause, source).flatMap((captures) =>
        createDefinition(name, captures, clause),
      ),
    ),
    ...findFollowUp(clause),
  ];
}

export function findSpokenExplanations(clause: SpokenClause): SpokenFact[] {
  return EXPLANATIONS.flatMap(({ name, expression, source, prompt }) =>
    matchOnce(expression, clause, source).flatMap((captures): SpokenFact[] => {
      const [term, content] = [readTerm(captures), readMeaning(captures, clause)];
      if (!term || !content) return [];
      const answer = formatSentence(renderTokens(content));
      const questions = [
        { type: 'flash' as const, prompt: fillPrompt(prompt, term, captures), answer },
      ];
      const firstUtterance = clause.utterance;
      return [
        { rule: name, kind: 'explanation', term, content, clause, firstUtterance, questions },
      ];
    }),
  );
}
