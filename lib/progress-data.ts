import type { CardStateCounts, DailySummary, DeckColor, DeckIcon, LocalDate } from '@riffle/domain';

export interface DeckMastery {
  id: string;
  title: string;
  color: DeckColor;
  icon: DeckIcon;
  cardCount: number;
  masteredCount: number;
}

export interface DueForecastDay {
  date: LocalDate;
  dueCount: number;
}

export interface WeakConcept {
  deckId: string;
  concept: string;
  /** The correct share of the reviews of the concept's weak cards, from 0 to 1. */
  accuracy: number;
}

/** What the Progress screen draws. */
export interface OwnProgressData {
  today: LocalDate;
  /** The whole history, in date order. */
  dailySummaries: DailySummary[];
  stateCounts: CardStateCounts;
  decks: DeckMastery[];
  /** Includes the cards that are overdue. */
  dueTodayCount: number;
  /** The 7 days after `today`. */
  dueForecast: DueForecastDay[];
  weakConcepts: WeakConcept[];
}
