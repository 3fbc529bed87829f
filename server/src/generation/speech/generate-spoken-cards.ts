import { MAX_GENERATED_CARD_COUNT, MIN_GENERATED_CARD_COUNT } from '@riffle/domain';

import { mixCardTypes } from '../questions/mix-types';
import { joinPassages } from '../structure/split-sentences';
import type { SourceDocument } from '../structure/types';
import { createConceptKeyResolver } from '../text/abbreviations';
import { sampleEvenly } from '../text/sample-evenly';
import type { GeneratedCard } from '../types';
import { type RatedFact, rateSpokenFacts } from './rate-spoken-facts';
import { collectOptionTerms } from './spoken-distractors';
import { analyzeTalk, type Talk } from './talk';
import { type SpokenDraft, writeSpokenDraft } from './write-spoken-draft';

/** From this usability, a fact becomes a card. */
const MIN_CARD_USABILITY = 0.4;
/** From this usability, a fact may fill a deck up to its minimum size. */
const MIN_FILLER_USABILITY = 0.06;
/** Below this mean usability, no deck is better than the deck. */
const MIN_DECK_USABILITY = 0.25;

function isRepetition(fact: RatedFact, other: RatedFact): boolean {
  return fact.content.some((token) => other.content.includes(token));
}

/** Selects the best draft of each concept, in the order of the talk. */
function selectDrafts(talk: Talk): SpokenDraft[] {
  const facts = rateSpokenFacts(talk);
  const resolveConceptKey = createConceptKeyResolver(talk.text);
  const optionTerms = collectOptionTerms(facts, resolveConceptKey);
  const draftsByConcept = new Map<string, SpokenDraft>();
  for (const fact of facts) {
    const isDeckFull = draftsByConcept.size >= MIN_GENERATED_CARD_COUNT;
    const minUsability = isDeckFull ? MIN_CARD_USABILITY : MIN_FILLER_USABILITY;
    if (fact.usability < minUsability) break;
    const conceptKey = resolveConceptKey(fact.term.text);
    if (draftsByConcept.has(conceptKey)) continue;
    if ([...draftsByConcept.values()].some((draft) => isRepetition(fact, draft.fact))) continue;
    const draft = writeSpokenDraft(fact, optionTerms, talk);
    if (draft.cards.some(({ usability }) => usability >= minUsability))
      draftsByConcept.set(conceptKey, draft);
  }
  const drafts = [...draftsByConcept.values()].sort(
    (first, second) => first.fact.clause.utterance.index - second.fact.clause.utterance.index,
  );
  return sampleEvenly(drafts, MAX_GENERATED_CARD_COUNT);
}

/** Generates the cards of an English talk. Returns none when most would be weak. */
export function generateSpokenCards(document: SourceDocument): GeneratedCard[] {
  const drafts = selectDrafts(analyzeTalk(document));
  const usabilitySum = drafts.reduce((sum, { fact }) => sum + fact.usability, 0);
  if (usabilitySum < drafts.length * MIN_DECK_USABILITY) return [];
  return [...mixCardTypes(drafts)].map(([{ fact, explanation }, card]) => ({
    ...card,
    explanation,
    excerpt: joinPassages(
      document.text,
      (fact.clause.antecedent ?? fact.firstUtterance).sentence,
      fact.clause.utterance.sentence,
    ).excerpt,
  }));
}
