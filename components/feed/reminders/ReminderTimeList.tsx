import { MAX_DAILY_REMINDER_COUNT } from '@riffle/domain';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Icon, IconButton, Row, RowGroup, SectionHeader, Text } from '@/components/ui';
import { colors } from '@/constants/theme';
import { useSettingsStore } from '@/hooks/settings/useSettingsStore';
import { formatMinuteOfDay } from '@/lib/feed-format';

import { TimePickerSheet } from './TimePickerSheet';

const SUGGESTED_MINUTES_OF_DAY = [8 * 60, 12 * 60 + 30, 18 * 60];

export function ReminderTimeList(): ReactElement {
  const { t } = useTranslation();
  const minutesOfDay = useSettingsStore((settings) => settings.reminderMinutesOfDay);
  const updateSettings = useSettingsStore((settings) => settings.updateSettings);
  /** The time that the picker replaces: an existing one, or an unused suggestion for a new one. */
  const [editedMinute, setEditedMinute] = useState<number | null>(null);
  const suggestedMinute = SUGGESTED_MINUTES_OF_DAY.find((minute) => !minutesOfDay.includes(minute));

  function removeTime(removedMinute: number): void {
    updateSettings({
      reminderMinutesOfDay: minutesOfDay.filter((minute) => minute !== removedMinute),
    });
  }

  function saveTime(savedMinute: number): void {
    const otherMinutes = minutesOfDay.filter((minute) => minute !== editedMinute);
    const uniqueMinutes = [...new Set([...otherMinutes, savedMinute])];
    updateSettings({ reminderMinutesOfDay: uniqueMinutes.sort((first, second) => first - second) });
    setEditedMinute(null);
  }

  return (
    <>
      <SectionHeader title={t('feed.reminders.times')} />
      <RowGroup>
        {minutesOfDay.map((minute) => {
          const time = formatMinuteOfDay(minute);
          return (
            <Row
              key={minute}
              title={time}
              leading={<Icon name="clock" color={colors.textSecondary} />}
              accessibilityLabel={t('feed.reminders.changeTime', { time })}
              onPress={() => setEditedMinute(minute)}
              trailing={
                minutesOfDay.length > 1 && (
                  <IconButton
                    icon="close"
                    variant="plain"
                    accessibilityLabel={t('feed.reminders.removeTime', { time })}
                    onPress={() => removeTime(minute)}
                  />
                )
              }
            />
          );
        })}
        {minutesOfDay.length < MAX_DAILY_REMINDER_COUNT && (
          <Row
            title={t('feed.reminders.addTime')}
            leading={<Icon name="add" />}
            hasChevron={false}
            onPress={() => setEditedMinute(suggestedMinute ?? null)}
          />
        )}
      </RowGroup>
      <Text variant="caption" color={colors.textSecondary}>
        {t('feed.reminders.timeLimit', { count: MAX_DAILY_REMINDER_COUNT })}
      </Text>
      <TimePickerSheet
        initialMinuteOfDay={editedMinute}
        onSave={saveTime}
        onClose={() => setEditedMinute(null)}
      />
    </>
  );
}
