import type { CardStateCounts, DailySummary, DeckColor, DeckIcon, LocalDate } from '@riffle/domain';

export interface DeckMastery {
  id: string;
  title: string;
  color: DeckColor;
  icon: DeckIcon;
  cardCount: number;
  masteredCount: number;
}

/** What the progress components draw: from SQLite for the user, from the API for a friend. */
export interface ProgressData {
  /** The current date in that person's timezone. */
  today: LocalDate;
  /** The whole history, in date order. */
  dailySummaries: DailySummary[];
  stateCounts: CardStateCounts;
  decks: DeckMastery[];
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

/** The user's own progress has parts that nobody else sees. */
export interface OwnProgressData extends ProgressData {
  /** Includes the cards that are overdue. */
  dueTodayCount: number;
  /** The 7 days after `today`. */
  dueForecast: DueForecastDay[];
  weakConcepts: WeakConcept[];
}
