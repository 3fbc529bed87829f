import type { CorpusText } from '../../bench/generation/read-corpus';
import { describeDocument } from '../../src/generation/candidates/key-terms';
import { listContextFeatures } from '../../src/generation/candidates/context-features';
import { listTermFeatures } from '../../src/generation/candidates/term-features';
import type { Material, RatedMention } from '../../src/generation/candidates/types';
import { getContentStems } from '../../src/generation/text/stems';
import type { Example } from './fit-logistic-regression';

/** A clause with a smaller share of the words of a glossary definition does not give it. */
const MIN_DEFINITION_OVERLAP = 0.3;
/** Of the terms that are not in the glossary, one in this many is used. */
const SAMPLING_INTERVAL = 4;

function findDefiningMention(
  mentions: RatedMention[],
  definition: string,
): RatedMention | undefined {
  const overlaps = mentions.map(({ term, clause }) => {
    const termStems = getContentStems(term.text);
    const stems = getContentStems(definition).filter((stem) => !termStems.includes(stem));
    const { sentence, previous, tokens } = clause;
    // "This is called ..." takes its definition from the clause before.
    const antecedent = tokens.some(({ tag }) => tag === 'DEMONSTRATIVE') ? previous : null;
    const textStems = getContentStems(`${antecedent?.sentence.text ?? ''} ${sentence.text}`);
    const isRepeated = mentions.some((other) => other.clause === antecedent);
    const clauseStems = isRepeated ? getContentStems(sentence.text) : textStems;
    return stems.filter((stem) => clauseStems.includes(stem)).length / Math.max(stems.length, 1);
  });
  const maxOverlap = Math.max(...overlaps);
  return maxOverlap >= MIN_DEFINITION_OVERLAP ? mentions[overlaps.indexOf(maxOverlap)] : undefined;
}

/** Labels each mention by whether its clause gives the definition in the author's glossary. */
export function listMentionExamples(
  { origin, keyTerms, definitionsByTerm }: CorpusText,
  material: Material,
): Example[] {
  const { clauses, resolveConceptKey } = material;
  const context = describeDocument(material, clauses, resolveConceptKey);
  const definitionsByKey = new Map(
    keyTerms.map((term) => [resolveConceptKey(term), definitionsByTerm[term] ?? '']),
  );
  return [...material.keyTerms].flatMap(([key, { mentions }], termIndex) => {
    const definition = definitionsByKey.get(key);
    const definingMention = definition ? findDefiningMention(mentions, definition) : undefined;
    const isSampled = definition === undefined && termIndex % SAMPLING_INTERVAL === 0;
    if (!definingMention && !isSampled) return [];

    const termFeatures = listTermFeatures(key, mentions, context);
    return mentions.map((mention) => ({
      features: [...termFeatures, ...listContextFeatures(mention, mentions)],
      isPositive: mention === definingMention,
      count: isSampled ? SAMPLING_INTERVAL : 1,
      origin,
    }));
  });
}
