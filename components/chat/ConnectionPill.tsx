import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { OfflinePill, StatusPill } from '@/components/ui';
import { spacing } from '@/constants/theme';
import { useRealtimeStore } from '@/hooks/realtime/useRealtimeStore';
import { useIsOnline } from '@/hooks/useIsOnline';

/** Says that the phone is offline or the socket is down; renders nothing otherwise. */
export function ConnectionPill(): ReactElement | null {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const isReconnecting = useRealtimeStore((state) => state.status === 'reconnecting');
  if (isOnline && !isReconnecting) return null;
  return (
    <View style={styles.container}>
      {isOnline ? <StatusPill label={t('chat.reconnecting')} isBusy /> : <OfflinePill />}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { paddingHorizontal: spacing.lg },
});
