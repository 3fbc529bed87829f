import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { SourceTextScreen } from '@/components/import/source/SourceTextScreen';

export default function SourceTextRoute(): ReactElement {
  const { sourceId } = useLocalSearchParams<{ sourceId: string }>();
  return <SourceTextScreen sourceId={sourceId} />;
}
