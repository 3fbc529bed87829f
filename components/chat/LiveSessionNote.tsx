import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { deckColors } from '@/constants/theme';
import { useActiveLiveSessions } from '@/hooks/live/useActiveLiveSessions';

import { AttachmentCard } from './AttachmentCard';

interface Props {
  liveSessionId: string;
  senderName: string;
}

export function LiveSessionNote({ liveSessionId, senderName }: Props): ReactElement {
  const { t } = useTranslation();
  const session = useActiveLiveSessions().data?.find(({ id }) => id === liveSessionId);
  return (
    <AttachmentCard
      icon="live"
      color={session && deckColors[session.deckColor]}
      title={t('chat.liveNote.started', { name: senderName })}
      subtitle={session?.deckTitle ?? t('chat.liveNote.ended')}
      action={{
        label: t(session ? 'chat.liveNote.join' : 'chat.liveNote.results'),
        isPrimary: session !== undefined,
        onPress: () => router.push(`/live/${liveSessionId}`),
      }}
    />
  );
}
