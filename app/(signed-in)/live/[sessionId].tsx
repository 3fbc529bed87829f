import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { LiveSessionScreen } from '@/components/live/LiveSessionScreen';

export default function LiveSessionRoute(): ReactElement {
  const { sessionId } = useLocalSearchParams<{ sessionId: string }>();
  return <LiveSessionScreen key={sessionId} liveSessionId={sessionId} />;
}
