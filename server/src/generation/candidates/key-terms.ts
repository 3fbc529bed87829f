import type { Clause } from '../grammar/types';
import type { SourceDocument } from '../structure/types';
import type { ResolveConceptKey } from '../text/abbreviations';
import { incrementCount } from '../text/words';
import { sumWeights, toProbability } from '../weights/linear-model';
import { MENTION_WEIGHTS } from '../weights/fitted-weights';
import { listContextFeatures } from './context-features';
import { findAlternativeMentions, findMentions } from './mentions';
import { type DocumentContext, listTermFeatures } from './term-features';
import { isBold } from './terms';
import type { KeyTerm, Material, Mention, Occurrence } from './types';

/** The weights are fitted on text without bold type. */
const BOLD_LOG_ODDS = 3;

type OccurrencesByKey = Map<string, [Occurrence, ...Occurrence[]]>;

export function describeDocument(
  { blocks }: SourceDocument,
  clauses: Clause[],
  resolveConceptKey: ResolveConceptKey,
): DocumentContext {
  const headings = blocks.filter(({ kind }) => kind === 'heading').map(({ text }) => text);
  const headingParts = headings.flatMap((text) => text.split(/[,:?]| (?:and|vs\.?|versus) /i));
  const wordCounts = new Map<string, number>();
  for (const { word } of clauses.flatMap(({ tokens }) => tokens)) incrementCount(wordCounts, word);
  return {
    headingKeys: new Set(headingParts.map((part) => resolveConceptKey(part.trim()))),
    headingText: headings.join('\n'),
    wordCounts,
  };
}

function groupOccurrences(
  mentionsByClause: Map<Clause, Mention[]>,
  resolveConceptKey: ResolveConceptKey,
): OccurrencesByKey {
  const occurrencesByKey: OccurrencesByKey = new Map();
  for (const [clause, mentions] of mentionsByClause) {
    for (const mention of [...mentions, ...findAlternativeMentions(mentions, clause.tokens)]) {
      const key = resolveConceptKey(mention.term.text);
      const occurrences = occurrencesByKey.get(key);
      if (occurrences) occurrences.push({ ...mention, clause });
      else occurrencesByKey.set(key, [{ ...mention, clause }]);
    }
  }
  return occurrencesByKey;
}

function createKeyTerm(
  key: string,
  occurrences: [Occurrence, ...Occurrence[]],
  context: DocumentContext,
): KeyTerm {
  const termFeatures = listTermFeatures(key, occurrences, context);
  const mentions = occurrences.map((occurrence) => {
    const features = [...termFeatures, ...listContextFeatures(occurrence, occurrences)];
    const emphasis = isBold(occurrence.term, occurrence.clause) ? BOLD_LOG_ODDS : 0;
    const probability = toProbability(sumWeights(features, MENTION_WEIGHTS) + emphasis);
    return { ...occurrence, probability };
  });
  const [first] = occurrences;
  const { term } = occurrences.find(({ term: { article } }) => article !== null) ?? first;
  return {
    term: { ...term, aliases: occurrences.flatMap((occurrence) => occurrence.term.aliases) },
    importance: 1 - mentions.reduce((product, { probability }) => product * (1 - probability), 1),
    mentions,
    siblingKeys: new Set(),
  };
}

function areListedTogether(first: Mention, second: Mention, { tokens }: Clause): boolean {
  const between = tokens.slice(first.start + first.tokens.length, second.start);
  return /^(?:, )?(?:and|or|than|versus)(?: the| an?)?$|^,$/.test(
    between.map(({ word }) => word).join(' '),
  );
}

/** Collects the terms of a document, and rates how probably each mention explains a key term. */
export function collectKeyTerms(
  document: SourceDocument,
  clauses: Clause[],
  resolveConceptKey: ResolveConceptKey,
): Map<string, KeyTerm> {
  const context = describeDocument(document, clauses, resolveConceptKey);
  const mentionsByClause = new Map(clauses.map((clause) => [clause, findMentions(clause.tokens)]));
  const keyTerms = new Map(
    [...groupOccurrences(mentionsByClause, resolveConceptKey)].map(([key, occurrences]) => [
      key,
      createKeyTerm(key, occurrences, context),
    ]),
  );
  for (const [clause, mentions] of mentionsByClause) {
    for (const [index, mention] of mentions.entries()) {
      const previous = mentions[index - 1];
      if (!previous || !areListedTogether(previous, mention, clause)) continue;
      const key = resolveConceptKey(mention.term.text);
      const previousKey = resolveConceptKey(previous.term.text);
      keyTerms.get(key)?.siblingKeys.add(previousKey);
      keyTerms.get(previousKey)?.siblingKeys.add(key);
    }
  }
  return keyTerms;
}

export function getImportance(concept: string, { keyTerms, resolveConceptKey }: Material): number {
  return keyTerms.get(resolveConceptKey(concept))?.importance ?? 0;
}
