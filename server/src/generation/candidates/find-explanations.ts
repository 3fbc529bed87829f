import { askAboutAction, askAboutPredicate } from '../grammar/ask-about-predicate';
import { hasOutsideReference, isSelfContained } from '../grammar/context-dependence';
import { compilePattern, hasMatch } from '../grammar/token-pattern';
import { isNarrative, renderTokens } from '../grammar/tokens';
import type { Token } from '../grammar/types';
import type { SpanForm } from '../network/types';
import { joinPassages } from '../structure/split-sentences';
import { formatSentence } from '../text/words';
import { createDefinition } from './create-definition';
import { agreesWithVerb, isHistorical } from './terms';
import { removeTermAnnouncement } from './definition-phrase';
import { pointsToNoun } from './find-backward-namings';
import type { Fact, Material, RatedMention, SentenceCandidate } from './types';

type CreateFacts = (mention: RatedMention, content: Token[]) => Fact[];

const MIN_EXPLANATION_PROBABILITY = 0.05;
/** Most of what a name did in the past does not say what it is. */
const MIN_NARRATIVE_PROBABILITY = 0.6;
const MIN_PREVIOUS_FORM_PROBABILITY = 0.15;

/** The network may give words of one form the name of another. */
const FORM_SHAPES: Record<SpanForm, RegExp> = {
  phrase: compilePattern(
    '^ (?! #ADVERB? (#BE | #AUXILIARY | #PRESENT | #VERB | #PAST #PREPOSITION) | #SUBORDINATOR | #PREPOSITION | #CONJUNCTION | #PUNCTUATION | that | which | who) ANY{2}',
  ),
  clause: compilePattern(
    '^ (?! #ADVERB? FINITE | #CONJUNCTION | #PUNCTUATION | that | which | who) ANY+ FINITE',
  ),
  predicate: compilePattern('^ #ADVERB? FINITE ANY'),
};

const createPhraseFacts: CreateFacts = ({ term, clause }, content) => {
  const isPast = isHistorical(term, clause.tokens);
  return [createDefinition(term, removeTermAnnouncement(content), { isPast })];
};

const createClauseFacts: CreateFacts = ({ term }, content) => [
  { kind: 'description', term, description: renderTokens(content), topic: '' },
];

const createPredicateFacts: CreateFacts = ({ term, tokens, start, clause, rating }, content) => {
  const subject = [...clause.tokens.slice(term.article ? start - 1 : start, start), ...tokens];
  const predicate = renderTokens(content);
  const isIncident = isNarrative(content) && rating.explanation < MIN_NARRATIVE_PROBABILITY;
  if (isIncident || !agreesWithVerb(term, content)) return [];
  const reverse = askAboutPredicate(subject, content) ?? askAboutAction(subject, content);
  const quotation = formatSentence(`${renderTokens(subject)} ${predicate}`);
  const before = term.article ? `${term.article} ` : '';
  return [
    { kind: 'statement', term, predicate, reverse },
    { kind: 'cloze', term, before, after: ` ${predicate}`, isUnambiguous: true },
    { kind: 'quotation', term, quotation, isPast: isHistorical(term, content) },
  ];
};

const FACT_CREATORS: Record<SpanForm, CreateFacts> = {
  phrase: createPhraseFacts,
  clause: createClauseFacts,
  predicate: createPredicateFacts,
};

/** "Leaves give off water vapor. Botanists speak of transpiration." */
function findPreviousExplanation(
  { term, clause, rating }: RatedMention,
  { text }: Material,
): SentenceCandidate[] {
  const { previous } = clause;
  const isNaming = (rating.forms.previous ?? 0) >= MIN_PREVIOUS_FORM_PROBABILITY;
  if (!isNaming || !previous || !isSelfContained(previous.tokens) || pointsToNoun(clause))
    return [];
  return [
    {
      concept: term.text,
      fact: { kind: 'description', term, description: renderTokens(previous.tokens), topic: '' },
      clause,
      content: previous.tokens,
      passage: joinPassages(text, previous.passage, clause.passage),
      rule: 'explaining previous clause',
    },
  ];
}

/** Turns the words that the network found for a term into facts. */
export function findExplanations(mention: RatedMention, material: Material): SentenceCandidate[] {
  const { term, clause, rating } = mention;
  const candidates = rating.explanations
    .filter(
      ({ form, tokens, probability }) =>
        probability >= MIN_EXPLANATION_PROBABILITY &&
        hasMatch(FORM_SHAPES[form], tokens) &&
        !hasOutsideReference(tokens),
    )
    .flatMap(({ form, tokens: content }) =>
      FACT_CREATORS[form](mention, content).map((fact) => ({
        concept: term.text,
        fact,
        clause,
        content,
        passage: clause.passage,
        rule: `explaining ${form}`,
      })),
    );
  return [...candidates, ...findPreviousExplanation(mention, material)];
}
