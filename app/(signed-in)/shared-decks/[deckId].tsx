import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { SharedDeckScreen } from '@/components/people/SharedDeckScreen';

export default function SharedDeckRoute(): ReactElement {
  const { deckId } = useLocalSearchParams<{ deckId: string }>();
  return <SharedDeckScreen deckId={deckId} />;
}
