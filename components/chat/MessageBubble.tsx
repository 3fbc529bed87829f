import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon, Text } from '@/components/ui';
import { colors, spacing } from '@/constants/theme';

import { AttachmentCard } from './AttachmentCard';
import type { ChatItem } from './chat-items';
import { getPersonName } from './chat-text';
import { ChatAvatar } from './ChatAvatar';
import { DeckShareCard } from './DeckShareCard';
import { LiveSessionNote } from './LiveSessionNote';

const AVATAR_SIZE = 28;
const BUBBLE_RADIUS = 20;
const TAIL_RADIUS = 6;

function MessageContent({ item }: { item: ChatItem }): ReactElement {
  const { t } = useTranslation();
  const senderName = item.isOwn ? t('common.you') : getPersonName(t, item.sender);
  if (item.liveSessionId)
    return <LiveSessionNote liveSessionId={item.liveSessionId} senderName={senderName} />;
  if (item.deckId) return <DeckShareCard deckId={item.deckId} />;
  if (item.kind === 'deckShare') {
    return (
      <AttachmentCard
        icon="cards"
        title={t('chat.deck.fallbackTitle')}
        subtitle={t('chat.deck.deleted')}
      />
    );
  }
  return (
    <View style={[styles.bubble, item.isOwn ? styles.ownBubble : styles.otherBubble]}>
      <Text
        color={item.isOwn ? colors.onPrimary : colors.textPrimary}
        accessibilityLabel={t('chat.list.senderPreview', {
          name: senderName,
          text: item.text ?? '',
        })}
        isUserContent
      >
        {item.text}
      </Text>
    </View>
  );
}

function MessageStatus({ status }: { status: NonNullable<ChatItem['status']> }): ReactElement {
  const { t } = useTranslation();
  const color = status === 'failed' ? colors.danger : colors.textSecondary;
  return (
    <View style={styles.status}>
      {status === 'failed' && <Icon name="error" size={14} color={color} />}
      <Text variant="micro" color={color}>
        {t(`chat.message.${status}`)}
      </Text>
    </View>
  );
}

interface Props {
  item: ChatItem;
  /** Shows who sent another person's message. */
  isInGroup: boolean;
}

export const MessageBubble = memo(function MessageBubble({ item, isInGroup }: Props): ReactElement {
  const { t } = useTranslation();
  const hasSenderColumn = isInGroup && !item.isOwn;
  const isSenderShown = hasSenderColumn && item.isFirstOfSender;
  return (
    <View style={styles.row}>
      {hasSenderColumn && (
        <View style={styles.avatar}>
          {isSenderShown && <ChatAvatar person={item.sender} size={AVATAR_SIZE} />}
        </View>
      )}
      <View style={[styles.column, item.isOwn && styles.ownColumn]}>
        {isSenderShown && (
          <Text variant="caption" color={colors.textSecondary} numberOfLines={1}>
            {getPersonName(t, item.sender)}
          </Text>
        )}
        <MessageContent item={item} />
        {item.status && <MessageStatus status={item.status} />}
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.sm },
  avatar: { width: AVATAR_SIZE },
  column: { flexShrink: 1, alignItems: 'flex-start', gap: spacing.xs },
  ownColumn: { alignItems: 'flex-end' },
  bubble: {
    maxWidth: '100%',
    paddingHorizontal: 14,
    paddingVertical: 11.5,
    borderRadius: BUBBLE_RADIUS,
  },
  ownBubble: { backgroundColor: colors.textPrimary, borderBottomRightRadius: TAIL_RADIUS },
  otherBubble: { backgroundColor: colors.surface, borderBottomLeftRadius: TAIL_RADIUS },
  status: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
});
