import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { deckColors } from '@/constants/theme';
import { useActiveLiveSessions } from '@/hooks/live/useActiveLiveSessions';
import { getErrorMessage } from '@/i18n/error-message';

import { AttachmentCard } from './AttachmentCard';

interface Props {
  liveSessionId: string;
  senderName: string;
}

export function LiveSessionNote({ liveSessionId, senderName }: Props): ReactElement {
  const { t } = useTranslation();
  const { data: activeSessions, error } = useActiveLiveSessions();
  const title = t('chat.liveNote.started', { name: senderName });
  const openSession = (): void => router.push(`/live/${liveSessionId}`);

  if (!activeSessions) {
    return (
      <AttachmentCard
        icon="live"
        title={title}
        subtitle={error ? getErrorMessage(error) : t('common.loading')}
        action={{ label: t('chat.liveNote.open'), onPress: openSession }}
      />
    );
  }
  const session = activeSessions.find(({ id }) => id === liveSessionId);
  return (
    <AttachmentCard
      icon="live"
      color={session && deckColors[session.deckColor]}
      title={title}
      subtitle={session?.deckTitle ?? t('chat.liveNote.ended')}
      action={{
        label: t(session ? 'chat.liveNote.join' : 'chat.liveNote.results'),
        isPrimary: session !== undefined,
        onPress: openSession,
      }}
    />
  );
}
