import { router, usePathname } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';

import { Button, IconButton, IconTile, Panel, Text } from '@/components/ui';
import { colors, MAX_COMPACT_FONT_SCALE, deckColors, sizes, spacing } from '@/constants/theme';
import { useActiveLiveSessions } from '@/hooks/live/useActiveLiveSessions';
import { markLiveSessionSeen, useRealtimeStore } from '@/hooks/realtime/useRealtimeStore';
import { useAccount } from '@/hooks/useAccount';
import type { Schemas } from '@/services/api/types';

type LiveSessionSummary = Schemas['LiveSessionSummary'];

function useOfferedSession(): LiveSessionSummary | undefined {
  const { userId } = useAccount();
  const sessions = useActiveLiveSessions().data;
  const seenIds = useRealtimeStore((state) => state.seenLiveSessionIds);
  const isOnLiveScreen = usePathname().startsWith('/live/');
  // Screens that avoid the keyboard expect to start at the top of the window.
  const isKeyboardVisible = useKeyboardState((state) => state.isVisible);
  if (isOnLiveScreen || isKeyboardVisible) return undefined;
  return sessions?.findLast(
    ({ id, hostId, state }) => !seenIds.includes(id) && !(hostId === userId && state === 'lobby'),
  );
}

function LiveBanner({ session }: { session: LiveSessionSummary }): ReactElement {
  const { t } = useTranslation();
  const color = deckColors[session.deckColor];
  return (
    <Panel tint={color} style={styles.banner}>
      <IconTile icon="live" color={color} size={40} isRound />
      <View accessible role="alert" aria-live="polite" style={styles.text}>
        <Text variant="bodyStrong" numberOfLines={2} maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}>
          {t('live.banner.title', { groupName: session.groupName })}
        </Text>
        <Text
          variant="caption"
          color={colors.textSecondary}
          numberOfLines={2}
          maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
        >
          {session.deckTitle}
        </Text>
      </View>
      <Button
        label={t('live.banner.join')}
        size="small"
        onPress={() => router.push(`/live/${session.id}`)}
      />
      <IconButton
        icon="close"
        variant="plain"
        accessibilityLabel={t('live.banner.dismiss')}
        onPress={() => markLiveSessionSeen(session.id)}
      />
    </Panel>
  );
}

/** Offers a running live session above `children`, which move down so that nothing is covered. */
export function LiveBannerLayout({ children }: { children: ReactNode }): ReactElement {
  const insets = useSafeAreaInsets();
  const session = useOfferedSession();
  return (
    <View style={styles.layout}>
      {session && (
        <View style={[styles.bannerArea, { paddingTop: insets.top + spacing.xs }]}>
          <LiveBanner session={session} />
        </View>
      )}
      <SafeAreaInsetsContext value={session ? { ...insets, top: 0 } : insets}>
        {children}
      </SafeAreaInsetsContext>
    </View>
  );
}

const styles = StyleSheet.create({
  layout: { flex: 1, backgroundColor: colors.background },
  bannerArea: {
    alignSelf: 'center',
    width: '100%',
    maxWidth: sizes.maxContentWidth,
    paddingHorizontal: spacing.lg,
  },
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    padding: spacing.sm,
    paddingRight: spacing.xs,
  },
  text: { flex: 1, marginLeft: spacing.xs },
});
