import { router } from 'expo-router';
import type { BottomTabBarProps } from 'expo-router/js-tabs';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { PersonAvatar } from '@/components/people/PersonAvatar';
import { PillTabs, PressableScale } from '@/components/ui';
import { sizes, spacing } from '@/constants/theme';
import { useCurrentUser } from '@/hooks/auth/useCurrentUser';
import { useUnreadCount } from '@/hooks/chat/useUnreadCount';

const TAB_NAMES = ['index', 'library', 'progress', 'friends'] as const;

export function TopBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  const { t } = useTranslation();
  const user = useCurrentUser();
  const unreadCount = useUnreadCount();
  const options = TAB_NAMES.map((value) => ({
    value,
    label: t(`app.tabs.${value}`),
    count: value === 'friends' ? unreadCount : 0,
  }));

  return (
    <View style={[styles.bar, { paddingTop: insets.top + spacing.sm }]}>
      <View style={styles.tabs}>
        <PillTabs
          options={options}
          value={state.routes[state.index]?.name ?? 'index'}
          onChange={(tabName) => navigation.navigate(tabName)}
        />
      </View>
      <PressableScale
        accessibilityRole="button"
        accessibilityLabel={t('app.openProfile')}
        onPress={() => router.push('/profile')}
      >
        <PersonAvatar person={user} size={sizes.touchTarget} />
      </PressableScale>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    alignItems: 'center',
    alignSelf: 'center',
    flexDirection: 'row',
    gap: spacing.sm,
    maxWidth: sizes.maxContentWidth,
    paddingBottom: spacing.md,
    paddingHorizontal: spacing.lg,
    width: '100%',
  },
  tabs: { flex: 1 },
});
