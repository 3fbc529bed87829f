import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { PressableScale, Tag, useToast } from '@/components/ui';
import { colors, sizes } from '@/constants/theme';
import { useSyncNow } from '@/hooks/sync/useSyncNow';
import { useSyncStatus } from '@/hooks/sync/useSyncStatus';
import { useIsOnline } from '@/hooks/useIsOnline';

/** Hidden while answers merely wait for their batch, so that it does not blink on every card. */
export function UnsentIndicator(): ReactElement | null {
  const { t } = useTranslation();
  const { unsentReviewCount: count, error } = useSyncStatus();
  const isOnline = useIsOnline();
  const syncNow = useSyncNow();
  const showToast = useToast();
  if (isOnline && (count === 0 || !error)) return null;

  const explanation =
    count > 0 ? t('feed.footer.unsentExplanation', { count }) : t('feed.footer.offlineExplanation');
  return (
    <PressableScale
      accessibilityLabel={explanation}
      style={styles.button}
      onPress={() => {
        showToast({ message: explanation });
        if (isOnline) void syncNow();
      }}
    >
      <Tag
        size="small"
        icon={isOnline ? 'sync' : 'offline'}
        color={colors.warning}
        label={count > 0 ? t('feed.footer.unsent', { count }) : t('feed.footer.offline')}
      />
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  button: { minHeight: sizes.touchTarget, justifyContent: 'center' },
});
