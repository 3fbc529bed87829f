import { router } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View } from 'react-native';

import { CountBadge, Text, useIsLargeText } from '@/components/ui';
import { colors, MAX_COMPACT_FONT_SCALE, spacing } from '@/constants/theme';
import { useAccount } from '@/hooks/useAccount';
import { useServices } from '@/hooks/useServices';
import type { Schemas } from '@/services/api/types';

import { formatListTime, getConversationPreview } from './chat-text';

interface Props {
  conversation: Schemas['Conversation'];
  title: string;
  leading: ReactNode;
}

export function ConversationRow({ conversation, title, leading }: Props): ReactElement {
  const { t } = useTranslation();
  const { userId } = useAccount();
  const { clock } = useServices();
  const lineCount = useIsLargeText() ? 2 : 1;
  const { id, lastMessage, unreadCount } = conversation;
  const preview = getConversationPreview(t, conversation, userId);
  const time = lastMessage && formatListTime(t, Date.parse(lastMessage.sentAt), clock.now());
  const unreadLabel = unreadCount > 0 && t('chat.list.unread', { count: unreadCount });

  return (
    <Pressable
      role="button"
      accessibilityLabel={[title, unreadLabel, preview, time].filter(Boolean).join(', ')}
      onPress={() => router.push(`/chats/${id}`)}
      style={({ pressed }) => [styles.row, pressed && styles.pressed]}
    >
      {leading}
      <View style={styles.lines}>
        <View style={styles.line}>
          <Text variant="bodyStrong" numberOfLines={lineCount} isUserContent style={styles.text}>
            {title}
          </Text>
          <Text
            variant="caption"
            color={colors.textSecondary}
            maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
          >
            {time}
          </Text>
        </View>
        <View style={styles.line}>
          <Text
            variant="caption"
            color={unreadCount > 0 ? colors.textPrimary : colors.textSecondary}
            numberOfLines={lineCount}
            isUserContent
            style={styles.text}
          >
            {preview}
          </Text>
          <CountBadge count={unreadCount} />
        </View>
      </View>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  pressed: { opacity: 0.55 },
  lines: { flex: 1 },
  line: { minHeight: spacing.xxl, flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  text: { flex: 1 },
});
