import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { DeckScreen } from '@/components/library/DeckScreen';

export default function DeckRoute(): ReactElement {
  const { deckId } = useLocalSearchParams<{ deckId: string }>();
  return <DeckScreen key={deckId} deckId={deckId} />;
}
