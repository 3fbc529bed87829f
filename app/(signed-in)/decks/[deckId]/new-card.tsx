import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { NewCardScreen } from '@/components/library/NewCardScreen';

export default function NewCardRoute(): ReactElement {
  const { deckId } = useLocalSearchParams<{ deckId: string }>();
  return <NewCardScreen deckId={deckId} />;
}
