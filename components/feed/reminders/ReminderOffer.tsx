import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import {
  Button,
  IconButton,
  Panel,
  Text,
  useErrorToast,
  useIsLargeText,
  useToast,
} from '@/components/ui';
import { colors, spacing } from '@/constants/theme';
import { useNotificationPermission } from '@/hooks/feed/useNotificationPermission';
import { useSettingsStore } from '@/hooks/settings/useSettingsStore';
import { useStudyTotals } from '@/hooks/sync/useStudyTotals';

/** Offers reminders at the end of a study session until the user answers; else shows `fallback`. */
export function ReminderOffer({ fallback }: { fallback: ReactNode }): ReactElement {
  const { t } = useTranslation();
  const { permission, requestPermission } = useNotificationPermission();
  const hasAnsweredOffer = useSettingsStore((settings) => settings.hasAnsweredReminderOffer);
  const updateSettings = useSettingsStore((settings) => settings.updateSettings);
  const hasStudiedToday = (useStudyTotals().data?.today.reviewCount ?? 0) > 0;
  const isLargeText = useIsLargeText();
  const showToast = useToast();
  const showError = useErrorToast();
  if (hasAnsweredOffer || !hasStudiedToday || permission === 'denied') return <>{fallback}</>;

  async function enableReminders(): Promise<void> {
    const isGranted = await requestPermission();
    updateSettings({
      hasAnsweredReminderOffer: true,
      isReminderEnabled: isGranted,
      isStreakReminderEnabled: isGranted,
    });
    if (isGranted) showToast({ message: t('feed.reminders.enabled'), tone: 'success' });
  }

  return (
    <Panel radius={20} style={styles.offer}>
      <Text variant="captionStrong" style={isLargeText ? styles.stackedText : styles.text}>
        {t('feed.reminders.offer')}
      </Text>
      <Button
        label={t('feed.reminders.offerAccept')}
        size="small"
        variant="secondary"
        onPress={() => enableReminders().catch(showError)}
      />
      <IconButton
        icon="close"
        variant="plain"
        size={36}
        accessibilityLabel={t('feed.reminders.offerDecline')}
        onPress={() => updateSettings({ hasAnsweredReminderOffer: true })}
      />
    </Panel>
  );
}

const styles = StyleSheet.create({
  offer: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: spacing.xs,
    paddingVertical: spacing.sm,
    paddingRight: spacing.xs,
    backgroundColor: colors.overlay,
  },
  text: { flex: 1 },
  stackedText: { width: '100%' },
});
