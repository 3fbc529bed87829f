import { countVagueReferences, isIllustration } from '../grammar/context-dependence';
import { type Captures, compilePattern, hasMatch, matchAll } from '../grammar/token-pattern';
import { isFiniteVerb, renderTokens } from '../grammar/tokens';
import type { Clause, Token } from '../grammar/types';
import { getWordRarity } from '../text/word-rarity';
import { createCloze } from './cloze';
import { DEFINITION_PATTERNS, NAMING_PATTERNS, type SentencePattern } from './definition-patterns';
import { extractDefinition, isComment } from './definition-phrase';
import { createTerm, isTermLike } from './terms';
import type { Candidate, Term } from './types';

/** From this confidence, the wording itself announces a definition. */
const EXPLICIT_CONFIDENCE = 0.9;

const compileTable = (patterns: SentencePattern[]): (SentencePattern & { pattern: RegExp })[] =>
  patterns.map((entry) => ({ ...entry, pattern: compilePattern(entry.source) }));

const DEFINITION_TABLE = compileTable(DEFINITION_PATTERNS);
const NAMING_TABLE = compileTable(NAMING_PATTERNS);

const RICH_DEMONSTRATIVE_PHRASE = compilePattern(
  '^ (this | these) (PHRASE | #GERUND) (#PREPOSITION | #LINK | #RELATIVE) ANY{4,}',
);

function readTerm({ term = [], article, alias, verb }: Captures): Term {
  const result = createTerm(term, article?.[0]?.word ?? '');
  if (alias) result.aliases.push(renderTokens(alias));
  return verb
    ? { ...result, isPlural: /^(?:are|were)$/.test(verb[0]?.word ?? '') && result.isPlural }
    : result;
}

/** Joins the parts of a definition, and turns "this flow of ..." into "the flow of ...". */
function readDefinition({ definition = [], continuation = [] }: Captures): Token[] {
  const tokens = [
    ...definition,
    ...continuation.map((token, index) => (index === 0 ? { ...token, text: 'that' } : token)),
  ];
  const [first, ...rest] = tokens;
  return first && hasMatch(RICH_DEMONSTRATIVE_PHRASE, tokens)
    ? [{ ...first, text: 'the', word: 'the', tag: 'ARTICLE' }, ...rest]
    : tokens;
}

/** "The party was a coalition of ...": the subject points back to an earlier sentence. */
function isBackReference({ term = [], article, qualifier }: Captures): boolean {
  const isCommonWord =
    term.length === 1 && term[0]?.tag !== 'NAME' && getWordRarity(term[0]?.word ?? '') === 0;
  return article?.[0]?.word === 'the' && isCommonWord && !qualifier;
}

function createDefinition(
  entry: SentencePattern,
  captures: Captures,
  clause: Clause,
): Candidate | null {
  const definition = extractDefinition(readDefinition(captures));
  if (!definition || !isTermLike(captures.term ?? [])) return null;
  const isImplicit = entry.confidence < EXPLICIT_CONFIDENCE;
  if (
    isImplicit &&
    (isComment(definition) || isBackReference(captures) || isIllustration(clause.tokens))
  ) {
    return null;
  }
  const term = readTerm(captures);
  const isPast = captures.verb
    ? /^(?:was|were)$/.test(captures.verb[0]?.word ?? '')
    : term.category !== 'common' && clause.tokens.find(isFiniteVerb)?.tag === 'PAST';
  const qualifier = renderTokens(captures.qualifier ?? []);
  return {
    concept: term.text,
    fact: { kind: 'definition', term, definition: renderTokens(definition), qualifier, isPast },
    confidence: entry.confidence - (isImplicit ? 0.1 * countVagueReferences(definition) : 0),
    passage: clause.sentence,
    rule: entry.name,
  };
}

function createNaming(
  entry: SentencePattern,
  captures: Captures,
  clause: Clause,
): Candidate | null {
  const term = readTerm(captures);
  const cloze = isTermLike(captures.term ?? []) && createCloze(clause.tokens, captures.term ?? []);
  if (!cloze) return null;
  return {
    concept: term.text,
    fact: { kind: 'cloze', term, ...cloze, isUnambiguous: entry.confidence >= EXPLICIT_CONFIDENCE },
    confidence: entry.confidence - 0.1 * countVagueReferences(clause.tokens),
    passage: clause.sentence,
    rule: entry.name,
  };
}

export function findDefinitions(clause: Clause): Candidate[] {
  return [
    ...DEFINITION_TABLE.flatMap((entry) =>
      matchAll(entry.pattern, clause.tokens).map((captures) =>
        createDefinition(entry, captures, clause),
      ),
    ),
    ...NAMING_TABLE.flatMap((entry) =>
      matchAll(entry.pattern, clause.tokens).map((captures) =>
        createNaming(entry, captures, clause),
      ),
    ),
  ].filter((candidate) => candidate !== null);
}
