import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import {
  Button,
  PressableScale,
  SegmentedControl,
  Sheet,
  Text,
  useIsLargeText,
} from '@/components/ui';
import { colors, radii, sizes } from '@/constants/theme';
import { formatMinuteOfDay } from '@/lib/feed-format';

interface Props {
  /** Null hides the sheet. */
  initialMinuteOfDay: number | null;
  onSave: (minuteOfDay: number) => void;
  onClose: () => void;
}

const HOURS = Array.from({ length: 24 }, (_, hour) => hour);
const MINUTE_OPTIONS = ['00', '15', '30', '45'].map((value) => ({ value, label: `:${value}` }));

function formatHour(hour: number): string {
  return new Date(2000, 0, 1, hour).toLocaleTimeString(undefined, { hour: 'numeric' });
}

function HourGrid({
  value,
  onChange,
}: {
  value: number;
  onChange: (hour: number) => void;
}): ReactElement {
  const width = useIsLargeText() ? '33.33%' : '16.66%';
  const isCompact = useWindowDimensions().width < sizes.compactWindowWidth;
  return (
    <View role="radiogroup" style={styles.grid}>
      {HOURS.map((hour) => (
        <PressableScale
          key={hour}
          accessibilityRole="radio"
          aria-checked={hour === value}
          onPress={() => onChange(hour)}
          style={[styles.hour, { width }, hour === value && styles.selectedHour]}
        >
          <Text
            variant={isCompact ? 'microStrong' : 'captionStrong'}
            color={hour === value ? colors.onPrimary : colors.textSecondary}
            align="center"
          >
            {formatHour(hour)}
          </Text>
        </PressableScale>
      ))}
    </View>
  );
}

export function TimePickerSheet({ initialMinuteOfDay, onSave, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const [minuteOfDay, setMinuteOfDay] = useState(initialMinuteOfDay ?? 0);
  const [previousInitialValue, setPreviousInitialValue] = useState(initialMinuteOfDay);
  if (initialMinuteOfDay !== previousInitialValue) {
    setPreviousInitialValue(initialMinuteOfDay);
    if (initialMinuteOfDay !== null) setMinuteOfDay(initialMinuteOfDay);
  }
  const hour = Math.floor(minuteOfDay / 60);
  const minute = minuteOfDay % 60;

  return (
    <Sheet
      isVisible={initialMinuteOfDay !== null}
      title={t('feed.reminders.pickerTitle', { time: formatMinuteOfDay(minuteOfDay) })}
      onClose={onClose}
      footer={<Button label={t('common.save')} onPress={() => onSave(minuteOfDay)} />}
    >
      <Text variant="label">{t('feed.reminders.hour')}</Text>
      <HourGrid value={hour} onChange={(nextHour) => setMinuteOfDay(nextHour * 60 + minute)} />
      <Text variant="label">{t('feed.reminders.minute')}</Text>
      <SegmentedControl
        options={MINUTE_OPTIONS}
        value={String(minute).padStart(2, '0')}
        onChange={(nextMinute) => setMinuteOfDay(hour * 60 + Number(nextMinute))}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap' },
  hour: {
    minHeight: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.control,
  },
  selectedHour: { backgroundColor: colors.primary },
});
