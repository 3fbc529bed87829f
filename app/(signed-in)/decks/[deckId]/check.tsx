import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { CheckCardsScreen } from '@/components/library/CheckCardsScreen';

export default function CheckCardsRoute(): ReactElement {
  const { deckId, sourceId } = useLocalSearchParams<{ deckId: string; sourceId?: string }>();
  return <CheckCardsScreen deckId={deckId} sourceId={sourceId} />;
}
