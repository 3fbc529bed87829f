import type { DeckRow } from './tables';

/** Hides the fields that describe the owner's own use of the deck from other viewers. */
export function presentDeck(deck: DeckRow, viewerId: string): DeckRow {
  return deck.ownerId === viewerId ? deck : { ...deck, isPaused: false, copiedFromDeckId: null };
}
