import type { Clause } from '../grammar/types';
import { mayBeTerm, rateClauses, type RatedSpan } from '../network/rate-clauses';
import type { SourceDocument } from '../structure/types';
import type { ResolveConceptKey } from '../text/abbreviations';
import { toProbability } from '../weights/linear-model';
import { createMention, findMentions, renderWordsBetween } from './mentions';
import { isBold, isNotation } from './terms';
import type { KeyTerm, Material, Mention, RatedMention } from './types';

/** The network is fitted on text without bold type. */
const BOLD_LOG_ODDS = 3;
const LISTING_WORDS = /^(?:, )?(?:and|or|than|versus)(?: the| an?)?$|^,$/;

/** Keeps the spans that are compound nouns or that the network takes for terms. */
function listRatedMentions(spans: RatedSpan[], compounds: Mention[]): RatedMention[] {
  return spans.flatMap((span) => {
    const { clause, start, end, rating } = span;
    const compound = compounds.find(
      (mention) => mention.start === start && mention.tokens.length === end - start,
    );
    const tokens = clause.tokens.slice(start, end);
    if (!compound && (!mayBeTerm(span) || isNotation(tokens))) return [];
    const mention = compound ?? createMention(tokens, clause.tokens);
    const mean = (rating.introduction + rating.explanation) / 2;
    const emphasis = isBold(mention.term, clause) ? BOLD_LOG_ODDS : 0;
    const probability = toProbability(Math.log(mean / (1 - mean)) + emphasis);
    return { ...mention, clause, isCompound: compound !== undefined, rating, probability };
  });
}

function createKeyTerm(mentions: [RatedMention, ...RatedMention[]]): KeyTerm {
  const { term } = mentions.find(({ term: { article } }) => article !== null) ?? mentions[0];
  const teaching =
    1 - mentions.reduce((product, { probability }) => product * (1 - probability), 1);
  const glossary = Math.max(...mentions.map(({ rating }) => rating.glossary));
  return {
    term: { ...term, aliases: mentions.flatMap((mention) => mention.term.aliases) },
    importance: (2 * teaching + glossary) / 3,
    mentions,
    siblingKeys: new Set(),
  };
}

/** Collects the terms of a document, and rates how probably each mention explains a key term. */
export function collectKeyTerms(
  document: SourceDocument,
  clauses: Clause[],
  resolveConceptKey: ResolveConceptKey,
): Map<string, KeyTerm> {
  const mentionsByClause = [...rateClauses(document.blocks, clauses)].map(([clause, spans]) =>
    listRatedMentions(spans, findMentions(clause.tokens)),
  );
  const mentionsByKey = new Map<string, [RatedMention, ...RatedMention[]]>();
  for (const mention of mentionsByClause.flat()) {
    const key = resolveConceptKey(mention.term.text);
    const mentions = mentionsByKey.get(key);
    if (mentions) mentions.push(mention);
    else mentionsByKey.set(key, [mention]);
  }
  const keyTerms = new Map(
    [...mentionsByKey].map(([key, mentions]) => [key, createKeyTerm(mentions)]),
  );

  for (const mentions of mentionsByClause) {
    const compounds = mentions.filter(({ isCompound }) => isCompound);
    for (const [index, mention] of compounds.entries()) {
      const previous = compounds[index - 1];
      if (!previous || !LISTING_WORDS.test(renderWordsBetween(previous, mention))) continue;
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
