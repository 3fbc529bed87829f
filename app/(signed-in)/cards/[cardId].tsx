import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { EditCardScreen } from '@/components/library/EditCardScreen';

export default function EditCardRoute(): ReactElement {
  const { cardId } = useLocalSearchParams<{ cardId: string }>();
  return <EditCardScreen key={cardId} cardId={cardId} />;
}
