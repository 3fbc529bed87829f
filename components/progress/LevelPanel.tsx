import { calculateLevelProgress, type ProgressSummary } from '@riffle/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Flame, Panel, ProgressRing, Text } from '@/components/ui';
import { colors, MAX_COMPACT_FONT_SCALE, spacing } from '@/constants/theme';

export function LevelPanel({ summary }: { summary: ProgressSummary }): ReactElement {
  const { t } = useTranslation();
  const { level, remainingXp, fraction } = calculateLevelProgress(summary.xp);
  const count = summary.streakDays;

  return (
    <Panel tint={colors.accent} style={styles.panel}>
      <View aria-hidden>
        <ProgressRing progress={fraction} size={64} strokeWidth={6}>
          <Text variant="heading" maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}>
            {level}
          </Text>
        </ProgressRing>
      </View>
      <View accessible style={styles.level}>
        <Text variant="heading">{t('progress.level.title', { level })}</Text>
        <Text variant="caption" color={colors.textSecondary}>
          {t('progress.level.remaining', { xp: remainingXp, level: level + 1 })}
        </Text>
      </View>
      <View
        accessible
        role="img"
        aria-label={t('progress.level.streakLabel', { count })}
        style={styles.streak}
      >
        <Flame size={26} color={count > 0 ? colors.accent : colors.textDisabled} />
        <Text variant="bodyStrong" maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}>
          {t('progress.level.streak', { count })}
        </Text>
      </View>
    </Panel>
  );
}

const styles = StyleSheet.create({
  panel: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  level: { flex: 1, gap: 2 },
  streak: { alignItems: 'center', gap: 2 },
});
