import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';

import type { DeckChoice } from '@/lib/deck-target';

/** Starts from the route's parameters, which carry the choice from one import screen to the next. */
export function useDeckChoice(): [DeckChoice, (choice: DeckChoice) => void] {
  const { deckId, deckTitle } = useLocalSearchParams<DeckChoice>();
  return useState<DeckChoice>({ deckId, deckTitle });
}
