import { STREAK_REMINDER_MINUTE_OF_DAY } from '@riffle/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import {
  Button,
  IconTile,
  Panel,
  Row,
  RowGroup,
  Screen,
  ScreenTitle,
  Switch,
  Text,
  useErrorToast,
  type IconName,
} from '@/components/ui';
import { colors, spacing } from '@/constants/theme';
import { useNotificationPermission } from '@/hooks/feed/useNotificationPermission';
import { useSettingsStore } from '@/hooks/settings/useSettingsStore';
import { formatMinuteOfDay } from '@/lib/feed-format';

import { ReminderTimeList } from './ReminderTimeList';

interface ReminderSwitchRowProps {
  setting: 'isReminderEnabled' | 'isStreakReminderEnabled';
  title: string;
  description: string;
  icon: IconName;
  color: string;
}

/** Reads as off without the permission, and asks for it when it is turned on. */
function ReminderSwitchRow({
  setting,
  title,
  description,
  icon,
  color,
}: ReminderSwitchRowProps): ReactElement {
  const { permission, requestPermission } = useNotificationPermission();
  const isEnabled = useSettingsStore((settings) => settings[setting]);
  const updateSettings = useSettingsStore((settings) => settings.updateSettings);
  const showError = useErrorToast();

  function setEnabled(value: boolean): void {
    updateSettings({ [setting]: value, hasAnsweredReminderOffer: true });
    if (value) requestPermission().catch(showError);
  }

  return (
    <Row
      title={title}
      subtitle={description}
      leading={<IconTile icon={icon} color={color} />}
      trailing={
        <Switch
          value={isEnabled && permission === 'granted'}
          accessibilityLabel={title}
          onValueChange={setEnabled}
        />
      }
    />
  );
}

export function RemindersScreen(): ReactElement {
  const { t } = useTranslation();
  const { permission, openSystemSettings } = useNotificationPermission();
  const isReminderEnabled = useSettingsStore((settings) => settings.isReminderEnabled);
  const streakTime = formatMinuteOfDay(STREAK_REMINDER_MINUTE_OF_DAY);

  return (
    <Screen navigation="back">
      <ScreenTitle title={t('feed.reminders.title')} subtitle={t('feed.reminders.subtitle')} />
      {permission === 'denied' && (
        <Panel tint={colors.warning} style={styles.notice}>
          <Text variant="bodyStrong">{t('feed.reminders.deniedTitle')}</Text>
          <Text color={colors.textSecondary}>{t('feed.reminders.deniedMessage')}</Text>
          <Button
            label={t('feed.reminders.openSettings')}
            size="small"
            onPress={openSystemSettings}
            style={styles.noticeAction}
          />
        </Panel>
      )}
      <RowGroup>
        <ReminderSwitchRow
          setting="isReminderEnabled"
          title={t('feed.reminders.study')}
          description={t('feed.reminders.studyDescription')}
          icon="bell"
          color={colors.info}
        />
        <ReminderSwitchRow
          setting="isStreakReminderEnabled"
          title={t('feed.reminders.streak')}
          description={t('feed.reminders.streakDescription', { time: streakTime })}
          icon="flame"
          color={colors.accent}
        />
      </RowGroup>
      {isReminderEnabled && permission === 'granted' && <ReminderTimeList />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  notice: { gap: spacing.xs },
  noticeAction: { alignSelf: 'flex-start', marginTop: spacing.sm },
});
