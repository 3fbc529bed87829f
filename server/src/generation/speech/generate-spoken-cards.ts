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
const MIN_FILLER_USABILITY = 0.18;
/** Below this mean usability of the best drafts, no deck is better than the deck. */
const MIN_DECK_USABILITY = 0.35;
/** From this mean, the speaker teaches by defining terms, and a student would miss any of them. */
const MIN_DEFINING_TALK_USABILITY = 0.5;

function isRepetition(fact: RatedFact, other: RatedFact): boolean {
  return fact.content.some((token) => other.content.includes(token));
}

/** Returns the mean usability of the first five of `drafts`, which come best first. */
function rateDeck(drafts: SpokenDraft[]): number {
  const bestDrafts = drafts.slice(0, MIN_GENERATED_CARD_COUNT);
  return bestDrafts.reduce((sum, { fact }) => sum + fact.usability, 0) / bestDrafts.length;
}

function getMinUsability({ kind }: RatedFact, drafts: SpokenDraft[]): number {
  const isNeeded =
    drafts.length < MIN_GENERATED_CARD_COUNT ||
    (kind !== 'statement' && rateDeck(drafts) >= MIN_DEFINING_TALK_USABILITY);
  return isNeeded ? MIN_FILLER_USABILITY : MIN_CARD_USABILITY;
}

/** Selects the best draft of each concept. The best drafts come first. */
function selectDrafts(talk: Talk): SpokenDraft[] {
  const facts = rateSpokenFacts(talk);
  const resolveConceptKey = createConceptKeyResolver(talk.text);
  const optionTerms = collectOptionTerms(facts, resolveConceptKey);
  const drafts: SpokenDraft[] = [];
  const conceptKeys = new Set<string>();
  for (const fact of facts) {
    const minUsability = getMinUsability(fact, drafts);
    const conceptKey = resolveConceptKey(fact.term.text);
    if (fact.usability < minUsability || conceptKeys.has(conceptKey)) continue;
    if (drafts.some((draft) => isRepetition(fact, draft.fact))) continue;
    const draft = writeSpokenDraft(fact, optionTerms, talk);
    if (!draft.cards.some(({ usability }) => usability >= minUsability)) continue;
    drafts.push(draft);
    conceptKeys.add(conceptKey);
  }
  return drafts;
}

/** Generates the cards of an English talk. Returns none when most would be weak. */
export function generateSpokenCards(document: SourceDocument): GeneratedCard[] {
  const drafts = selectDrafts(analyzeTalk(document));
  if (drafts.length === 0 || rateDeck(drafts) < MIN_DECK_USABILITY) return [];
  const orderedDrafts = drafts.toSorted(
    (first, second) => first.fact.clause.utterance.index - second.fact.clause.utterance.index,
  );
  const cards = mixCardTypes(sampleEvenly(orderedDrafts, MAX_GENERATED_CARD_COUNT));
  return [...cards].map(([{ fact, explanation }, card]) => {
    const first = fact.clause.antecedent ?? fact.firstUtterance;
    const { excerpt } = joinPassages(document.text, first.sentence, fact.clause.utterance.sentence);
    return { ...card, explanation, excerpt };
  });
}
