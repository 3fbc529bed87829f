import { analyzeSentences } from '../grammar/analyze-sentences';
import type { Clause } from '../grammar/types';
import type { SourceDocument } from '../structure/types';
import type { ResolveConceptKey } from '../text/abbreviations';
import { findBackwardNamings } from './find-backward-namings';
import { findContrast } from './find-contrast';
import { findDefinitions } from './find-definitions';
import { findGlosses } from './find-glosses';
import { findQuestions } from './find-questions';
import { findStatements } from './find-statements';
import { findOutlineFacts } from './find-outline-facts';
import { findTableFacts } from './find-table-facts';
import { findWordClozes } from './find-word-clozes';
import { collectKeyTerms } from './key-terms';
import type { Candidate, Material } from './types';

const CLAUSE_FINDERS: ((clause: Clause, material: Material) => Candidate[])[] = [
  findDefinitions,
  findBackwardNamings,
  findGlosses,
  findContrast,
  findQuestions,
  findStatements,
];

export function analyzeDocument(
  document: SourceDocument,
  resolveConceptKey: ResolveConceptKey,
): Material {
  const analysis = analyzeSentences(document);
  const keyTerms = collectKeyTerms(document, analysis.clauses, resolveConceptKey);
  return { ...document, ...analysis, keyTerms, resolveConceptKey };
}

/** Stage 2, candidate concepts: finds every fact that could become a card. */
export function findCandidates(material: Material): Candidate[] {
  const outlineFacts = findOutlineFacts(material);
  // A glossary entry is not a sentence, and sentence patterns would misread it.
  const entries = new Set(
    outlineFacts
      .filter(({ rule, confidence }) => rule === 'labelled line' && confidence >= 1)
      .map(({ passage }) => passage),
  );
  return [
    ...material.clauses
      .filter(({ sentence }) => !entries.has(sentence))
      .flatMap((clause) =>
        CLAUSE_FINDERS.flatMap((findInClause) => findInClause(clause, material)),
      ),
    ...outlineFacts,
    ...findTableFacts(material),
    ...findWordClozes(material),
  ];
}
