import { MAX_RECORDING_SECONDS } from '@riffle/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Tag, Text, useIsShortWindow } from '@/components/ui';
import { colors, radii, sourceKindColors, spacing } from '@/constants/theme';
import { formatTimecode } from '@/lib/format-media';

const MIN_BAR_HEIGHT = 6;
const WAVEFORM_SIZE = { height: 104, marginVertical: spacing.lg };
const COMPACT_WAVEFORM_SIZE = { height: 64, marginVertical: spacing.xs };

const STATE_APPEARANCES = {
  idle: { icon: 'audio', color: sourceKindColors.audio },
  recording: { icon: 'audio', color: colors.danger },
  paused: { icon: 'pause', color: colors.warning },
} as const;

interface Props {
  state: keyof typeof STATE_APPEARANCES;
  durationMs: number;
  levels: number[];
  hint: string;
}

export function RecordingDisplay({ state, durationMs, levels, hint }: Props): ReactElement {
  const { t } = useTranslation();
  const waveformSize = useIsShortWindow() ? COMPACT_WAVEFORM_SIZE : WAVEFORM_SIZE;
  return (
    <View style={styles.display}>
      <View aria-live="polite">
        <Tag label={t(`import.record.states.${state}`)} {...STATE_APPEARANCES[state]} />
      </View>
      <Text variant="giant" role="timer" maxFontSizeMultiplier={1} style={styles.timecode}>
        {formatTimecode(durationMs / 1000)}
      </Text>
      <Text color={colors.textSecondary}>
        {t('import.record.limit', { limit: formatTimecode(MAX_RECORDING_SECONDS) })}
      </Text>
      <View aria-hidden style={[styles.waveform, waveformSize]}>
        {levels.map((level, index) => (
          <View
            key={index}
            style={[
              styles.bar,
              {
                height: Math.max(MIN_BAR_HEIGHT, level * waveformSize.height),
                opacity: 0.2 + (0.8 * index) / levels.length,
              },
            ]}
          />
        ))}
      </View>
      <Text variant="caption" color={colors.textSecondary} align="center">
        {hint}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  display: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: spacing.sm },
  timecode: { fontVariant: ['tabular-nums'] },
  waveform: {
    width: '100%',
    maxWidth: 360,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
  bar: { width: 4, borderRadius: radii.pill, backgroundColor: sourceKindColors.audio },
});
