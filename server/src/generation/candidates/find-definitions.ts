import {
  countVagueReferences,
  isIllustration,
  isSelfContained,
  measureSpecificity,
} from '../grammar/context-dependence';
import { type Captures, compilePattern, hasMatch, matchAll } from '../grammar/token-pattern';
import { isFiniteVerb, renderTokens } from '../grammar/tokens';
import type { Clause, Token } from '../grammar/types';
import { measureOverlap } from '../text/stems';
import { getWordRarity } from '../text/word-rarity';
import { createCloze } from './cloze';
import {
  DEFINITION_PATTERNS,
  DESCRIPTION_PATTERNS,
  NAMING_PATTERNS,
  type SentencePattern,
} from './definition-patterns';
import { agreesInNumber, extractDefinition, isComment, removeComment } from './definition-phrase';
import { isBold, isMinorName, isTermLike, readCapturedTerm } from './terms';
import type { Candidate, Fact, Term } from './types';

interface Match {
  entry: SentencePattern;
  captures: Captures;
  term: Term;
  clause: Clause;
}

/** Returns the fact, and the words of it that say something about the term. */
type ReadFact = (match: Match) => { fact: Fact; content: Token[] } | null;

/** From this confidence, the wording itself announces a definition. */
const EXPLICIT_CONFIDENCE = 0.9;
const UNAMBIGUOUS_SPECIFICITY = 3;
const MIN_DESCRIPTION_SPECIFICITY = 2.5;

const RICH_DEMONSTRATIVE_PHRASE = compilePattern(
  '^ (this | these) (PHRASE | #GERUND) (#PREPOSITION | #LINK | #RELATIVE) ANY{4,}',
);
const NAMING_VERB = /^(?:call|called|known|referred|termed)$/;
const OBJECT_PRONOUN = compilePattern('(it | them) ($ | #PREPOSITION | #PUNCTUATION)');
const TERM_ONLY = compilePattern('^ #ARTICLE? TERM $');

/** Joins the parts of a definition, and turns "this flow of ..." into "the flow of ...". */
function joinDefinition({ definition = [], continuation = [] }: Captures): Token[] {
  const tokens = [
    ...definition,
    ...continuation.map((token, index) =>
      token.word === 'which' && index === 0 ? { ...token, text: 'that' } : token,
    ),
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

const readDefinition: ReadFact = ({ entry, captures, term, clause }) => {
  const content = extractDefinition(
    joinDefinition(captures),
    isBold(term, clause) ? 0.5 : undefined,
  );
  // "a reward that encourages an action, or a penalty that ..." lists alternatives.
  if (!content || (!captures.verb && measureOverlap(term.text, renderTokens(content)) === 1))
    return null;
  const isExplicit = entry.confidence >= EXPLICIT_CONFIDENCE || isBold(term, clause);

  const isDoubtful =
    isComment(content) ||
    isBackReference(captures) ||
    isIllustration(clause.tokens) ||
    (!captures.verb && !agreesInNumber(content, term));
  if (!isExplicit && isDoubtful) return null;

  const definition = renderTokens(content);
  if (isExplicit && hasMatch(TERM_ONLY, content)) {
    const synonym = { ...term, aliases: [...term.aliases, definition] };
    return {
      fact: {
        kind: 'term-question',
        term: synonym,
        prompt: `What is another name for ${definition}?`,
      },
      content,
    };
  }
  const verb = captures.verb?.[0] ?? clause.tokens.find(isFiniteVerb);
  const isPast =
    /^(?:was|were)$/.test(verb?.word ?? '') || (verb?.tag === 'PAST' && term.category !== 'common');
  const isUnambiguous = isExplicit || measureSpecificity(content) >= UNAMBIGUOUS_SPECIFICITY;
  const qualifier = renderTokens(captures.qualifier ?? []);
  return {
    fact: { kind: 'definition', term, definition, qualifier, isPast, isUnambiguous },
    content,
  };
};

const readDescription: ReadFact = ({ captures, term }) => {
  const content = removeComment(captures.description ?? captures.predicate ?? []);
  // The term is the antecedent of a possessive, but not of an object: "refused to support it".
  const subject =
    hasMatch(OBJECT_PRONOUN, content) || !captures.predicate ? [] : (captures.term ?? []);
  if (
    !isSelfContained([...subject, ...content]) ||
    measureSpecificity(content) < MIN_DESCRIPTION_SPECIFICITY
  )
    return null;
  const text = renderTokens(content);
  const fact: Fact = captures.predicate
    ? { kind: 'statement', term, predicate: text }
    : { kind: 'description', term, description: text, topic: '' };
  return { fact, content };
};

const readNaming: ReadFact = ({ entry, captures, term, clause }) => {
  const cloze = createCloze(clause.tokens, captures.term ?? []);
  const isUnambiguous = entry.confidence >= EXPLICIT_CONFIDENCE;
  const content = clause.tokens.filter(
    (token) => !captures.term?.includes(token) && !NAMING_VERB.test(token.word),
  );
  if (!cloze || measureSpecificity(content) < MIN_DESCRIPTION_SPECIFICITY) return null;
  return { fact: { kind: 'cloze', term, ...cloze, isUnambiguous }, content };
};

const PATTERN_TABLE = (
  [
    [DEFINITION_PATTERNS, readDefinition],
    [DESCRIPTION_PATTERNS, readDescription],
    [NAMING_PATTERNS, readNaming],
  ] as const
).flatMap(([entries, readFact]) =>
  entries.map((entry) => ({ entry, readFact, pattern: compilePattern(entry.source) })),
);

/** A fuller description is better; a passing remark about a person or place is seldom a lesson. */
function adjustConfidence(content: Token[], term: Term): number {
  const isIncidentalName = isMinorName(term);
  return (
    (Math.min(measureSpecificity(content), 5) - 3) * 0.05 -
    0.06 * countVagueReferences(content) -
    (isIncidentalName ? 0.25 : 0)
  );
}

/** Finds the terms that a clause defines, describes or names. */
export function findDefinitions(clause: Clause): Candidate[] {
  return PATTERN_TABLE.flatMap(({ entry, readFact, pattern }) =>
    matchAll(pattern, clause.tokens).flatMap((captures) => {
      if (!isTermLike(captures.term ?? [])) return [];
      const term = readCapturedTerm(captures);
      const result = readFact({ entry, captures, term, clause });
      if (!result) return [];
      const isAnecdote =
        result.fact.kind === 'definition' && result.fact.isPast && term.category === 'common';
      const confidence =
        entry.confidence + adjustConfidence(result.content, term) - (isAnecdote ? 0.1 : 0);
      return {
        concept: term.text,
        fact: result.fact,
        confidence,
        passage: clause.passage,
        rule: entry.name,
      };
    }),
  );
}
