import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { StudyScreen } from '@/components/feed/StudyScreen';

export default function StudyRoute(): ReactElement {
  const { deckId, mode } = useLocalSearchParams<{ deckId?: string; mode?: string }>();
  return (
    <StudyScreen scope={{ deckId: deckId ?? null, mode: mode === 'weak' ? 'weak' : 'scheduled' }} />
  );
}
