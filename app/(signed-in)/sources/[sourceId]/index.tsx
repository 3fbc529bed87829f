import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { SourceScreen } from '@/components/import/source/SourceScreen';

export default function SourceRoute(): ReactElement {
  const { sourceId } = useLocalSearchParams<{ sourceId: string }>();
  return <SourceScreen sourceId={sourceId} />;
}
