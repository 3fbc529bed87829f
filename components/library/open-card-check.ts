import { router } from 'expo-router';

/** Opens the cards of a deck for checking; with `sourceId`, only those generated from that source. */
export function openCardCheck(deckId: string, sourceId?: string): void {
  router.push({ pathname: '/decks/[deckId]/check', params: { deckId, sourceId } });
}
