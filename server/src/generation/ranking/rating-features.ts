import { extractDefinition } from '../candidates/definition-phrase';
import { isBold } from '../candidates/terms';
import type { Token } from '../grammar/types';
import type { Fact, RatedMention, SentenceCandidate } from '../candidates/types';
import type { ExplanationForm } from '../network/types';
import { type Features, listFeatures, listThresholds } from '../weights/linear-model';

const THRESHOLDS = [0.01, 0.03, 0.07, 0.15, 0.25, 0.4, 0.55, 0.7, 0.85];
const COARSE_THRESHOLDS = [0.05, 0.2, 0.5, 0.8];

const MAX_LINK_LENGTH = 3;

const FORMS_BY_KIND: Partial<Record<Fact['kind'], ExplanationForm>> = {
  definition: 'phrase',
  description: 'clause',
  statement: 'predicate',
};

/** Describes the words between a term and its explanation. */
function describeLink({ clause, start, tokens }: RatedMention, content: Token[]): string {
  const contentStart = clause.tokens.findIndex((token) => token === content[0]);
  const link =
    contentStart > start
      ? clause.tokens.slice(start + tokens.length, contentStart)
      : clause.tokens.slice(contentStart + content.length, start);
  const side = contentStart > start ? 'after' : 'before';
  return `${side} ${link.length > MAX_LINK_LENGTH ? 'far' : link.map(({ tag }) => tag).join(' ')}`;
}

/** Describes what the network says about the mention, and whether it found the same words. */
export function listRatingFeatures(
  { fact, rule, content }: SentenceCandidate,
  mention: RatedMention,
): Features {
  const { glossary, forms, explanations } = mention.rating;
  const anyForm = 1 - (forms.none ?? 1);
  // Bold type settles that the words are a term, and leaves open only whether they are explained.
  const explanation = isBold(mention.term, mention.clause)
    ? (mention.rating.explanation + anyForm) / 2
    : mention.rating.explanation;
  const sameStart = explanations.find(({ tokens }) => tokens[0] === content[0]);
  const isSame = sameStart?.tokens.at(-1) === content.at(-1);
  const probability = isSame ? (sameStart?.probability ?? 0) : 0;
  const form = rule.includes('previous')
    ? 'previous'
    : (isSame && sameStart?.form) || (FORMS_BY_KIND[fact.kind] ?? 'whole');
  const origin = rule.startsWith('explaining') ? 'network' : 'rule';
  return [
    ...listThresholds('explanation', explanation, THRESHOLDS),
    ...listThresholds(`${fact.kind} explanation`, explanation, COARSE_THRESHOLDS),
    ...listThresholds('glossary', glossary, COARSE_THRESHOLDS),
    ...listThresholds('anyForm', anyForm, [0.3, 0.5, 0.7, 0.85, 0.95]),
    ...listThresholds(`${form} form`, forms[form] ?? 0, COARSE_THRESHOLDS),
    ...listThresholds(`${origin} sameWords`, probability, THRESHOLDS.slice(2)),
    ...listThresholds(`${origin} joint`, explanation * probability, THRESHOLDS),
    ...listThresholds('formAndTerm', explanation * (forms[form] ?? 0), THRESHOLDS),
    ...listThresholds(
      'anyExplanation',
      Math.max(0, ...explanations.map((other) => other.probability)),
      COARSE_THRESHOLDS,
    ),
    ...listFeatures({
      origin,
      [`${rule} link`]: origin === 'network' && describeLink(mention, content),
      isWellFormed:
        rule === 'explaining phrase' && extractDefinition(content)?.length === content.length,
      [`${fact.kind} hasOtherEnd`]: sameStart !== undefined && !isSame,
      [`${fact.kind} hasOtherStart`]: sameStart === undefined,
    }),
  ];
}
