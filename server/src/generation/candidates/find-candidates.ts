import type { SourceKind } from '@riffle/domain';

import { analyzeSentences } from '../grammar/analyze-sentences';
import type { Clause } from '../grammar/types';
import { parseDocument } from '../structure/parse-document';
import { createConceptKeyResolver } from '../text/abbreviations';
import { countWords } from '../text/words';
import { findBackwardNamings } from './find-backward-namings';
import { findContrast } from './find-contrast';
import { findDefinitions, findNamedTerms } from './find-definitions';
import { findExplanations } from './find-explanations';
import { findGloss } from './find-glosses';
import { findOutlineFacts } from '../layout/find-outline-facts';
import { findQuestions } from './find-questions';
import { findQuotations } from './find-quotations';
import { findCloze, findStatement } from './find-statements';
import { findTableFacts } from '../layout/find-table-facts';
import { findWordClozes } from '../layout/find-word-clozes';
import { collectKeyTerms } from './key-terms';
import { selectMentions } from './select-mentions';
import type { Candidate, Material, RatedMention, SentenceCandidate } from './types';

const CLAUSE_FINDERS: ((clause: Clause, material: Material) => SentenceCandidate[])[] = [
  findNamedTerms,
  findBackwardNamings,
  findContrast,
  findQuestions,
];

const ENTRY_RULES = ['labelled line', 'translation'];
const MIN_ENTRY_CONFIDENCE = 0.7;

export function analyzeText(text: string, kind: SourceKind): Material {
  const document = parseDocument(text, kind);
  const resolveConceptKey = createConceptKeyResolver(text);
  const analysis = analyzeSentences(document);
  const keyTerms = collectKeyTerms(document, analysis.clauses, resolveConceptKey);
  return { ...document, ...analysis, keyTerms, resolveConceptKey };
}

/** Whether a definition leaves out only the term, its article and the verb of its clause. */
function isWholeClause({ fact, clause, content, concept }: SentenceCandidate): boolean {
  const omittedCount = clause.tokens.length - content.length - countWords(concept);
  return fact.kind === 'definition' && omittedCount <= 2;
}

function isSameFact(first: SentenceCandidate, second: SentenceCandidate): boolean {
  return (
    first.fact.kind === second.fact.kind &&
    first.content[0] === second.content[0] &&
    first.content.at(-1) === second.content.at(-1)
  );
}

function findMentionFacts(
  mention: RatedMention,
  clauseFacts: SentenceCandidate[],
  material: Material,
): SentenceCandidate[] {
  const definitions = [...findDefinitions(mention), ...findGloss(mention, material)];
  const namings = clauseFacts.filter(
    ({ clause, concept }) => clause === mention.clause && concept === mention.term.text,
  );
  const patternFacts = [...definitions, ...namings];
  const explanations = findExplanations(mention, material).filter(
    (explanation) => !patternFacts.some((other) => isSameFact(explanation, other)),
  );
  if (patternFacts.some(isWholeClause)) return [...definitions, ...explanations];

  // These fit almost any mention, so it counts for them that a pattern matches too.
  const generalFacts = [
    ...findStatement(mention),
    ...(namings.some(({ fact }) => fact.kind === 'cloze') ? [] : findCloze(mention)),
    ...findQuotations(mention, material),
  ];
  const supportingRule = patternFacts[0]?.rule ?? null;
  return [
    ...definitions,
    ...explanations,
    ...generalFacts.map((candidate) => ({ ...candidate, supportingRule })),
  ];
}

function findSentenceFacts(material: Material): SentenceCandidate[] {
  const clauseFacts = material.clauses.flatMap((clause) =>
    CLAUSE_FINDERS.flatMap((findFacts) => findFacts(clause, material)),
  );
  return [
    ...clauseFacts,
    ...selectMentions(material).flatMap((mention) =>
      findMentionFacts(mention, clauseFacts, material),
    ),
  ];
}

/** Stage 2, candidate concepts: finds every fact that could become a card. */
export function findCandidates(material: Material): Candidate[] {
  const outlineFacts = findOutlineFacts(material);
  // A glossary entry is not a sentence, and sentence patterns would misread it.
  const entries = new Set(
    outlineFacts
      .filter(
        ({ rule, confidence }) => ENTRY_RULES.includes(rule) && confidence >= MIN_ENTRY_CONFIDENCE,
      )
      .map(({ passage }) => passage),
  );
  return [
    ...findSentenceFacts(material).filter(({ clause }) => !entries.has(clause.sentence)),
    ...outlineFacts,
    ...findTableFacts(material),
    ...findWordClozes(material),
  ];
}
