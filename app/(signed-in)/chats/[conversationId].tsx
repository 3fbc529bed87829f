import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { ConversationScreen } from '@/components/chat/ConversationScreen';

export default function ConversationRoute(): ReactElement {
  const { conversationId } = useLocalSearchParams<{ conversationId: string }>();
  return <ConversationScreen key={conversationId} conversationId={conversationId} />;
}
