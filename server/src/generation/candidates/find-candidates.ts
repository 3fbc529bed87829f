import { analyzeSentences } from '../grammar/analyze-sentences';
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
  return [
    ...material.clauses.flatMap((clause) => [
      ...findDefinitions(clause, material),
      ...findBackwardNamings(clause, material),
      ...findContrast(clause, material),
      ...findGlosses(clause, material),
      ...findQuestions(clause),
      ...findStatements(clause),
    ]),
    ...findOutlineFacts(material),
    ...findTableFacts(material),
    ...findWordClozes(material),
  ];
}
