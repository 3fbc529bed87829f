import { calculateLevelProgress, STREAK_REVIEW_COUNT } from '@riffle/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Flame, ProgressBar, ProgressRing, Skeleton, Text } from '@/components/ui';
import { colors, MAX_COMPACT_FONT_SCALE, sizes, spacing } from '@/constants/theme';
import { useStudyTotals } from '@/hooks/sync/useStudyTotals';
import { useSyncStatus } from '@/hooks/sync/useSyncStatus';

const RING_SIZE = 38;

function StreakStatus({
  streakDays,
  reviewCount,
}: {
  streakDays: number;
  reviewCount: number;
}): ReactElement {
  const { t } = useTranslation();
  const counts = { done: Math.min(reviewCount, STREAK_REVIEW_COUNT), goal: STREAK_REVIEW_COUNT };
  const isActive = streakDays > 0 || reviewCount > 0;
  return (
    <View
      accessible
      role="group"
      accessibilityLabel={t('feed.header.streakLabel', { count: streakDays, ...counts })}
      style={styles.streak}
    >
      <ProgressRing progress={counts.done / counts.goal} size={RING_SIZE}>
        <Flame size={18} color={isActive ? colors.accent : colors.textSecondary} />
      </ProgressRing>
      <View>
        <Text variant="subheading" maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}>
          {t('feed.header.streak', { count: streakDays })}
        </Text>
        <Text
          variant="micro"
          color={colors.textSecondary}
          maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
        >
          {t('feed.header.today', counts)}
        </Text>
      </View>
    </View>
  );
}

function LevelStatus({ totalXp }: { totalXp: number }): ReactElement {
  const { t } = useTranslation();
  const { level, nextLevelXp, fraction } = calculateLevelProgress(totalXp);
  return (
    <View accessible style={styles.level}>
      <View style={styles.levelLabels}>
        <Text variant="captionStrong" maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}>
          {t('feed.header.level', { level })}
        </Text>
        <Text
          variant="caption"
          color={colors.textSecondary}
          numberOfLines={1}
          adjustsFontSizeToFit
          maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
          style={styles.xp}
        >
          {t('feed.header.xp', { xp: totalXp, nextLevelXp })}
        </Text>
      </View>
      <ProgressBar progress={fraction} />
    </View>
  );
}

function HeaderContent(): ReactElement | null {
  const { data: totals } = useStudyTotals();
  const { isInitialSyncComplete, error } = useSyncStatus();

  // Until the first sync, zeros would misstate the streak and level of an existing account.
  if (!isInitialSyncComplete && error) return null;
  if (!isInitialSyncComplete || !totals) return <Skeleton width="100%" height={RING_SIZE} />;
  return (
    <>
      <StreakStatus streakDays={totals.streakDays} reviewCount={totals.today.reviewCount} />
      <LevelStatus totalXp={totals.totalXp} />
    </>
  );
}

export function FeedHeader(): ReactElement {
  const { width, fontScale } = useWindowDimensions();
  const gap = width / fontScale < sizes.compactWindowWidth ? spacing.md : spacing.xxl;
  return (
    <View style={[styles.header, { gap }]}>
      <HeaderContent />
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: RING_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: spacing.xl,
  },
  streak: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  level: { flex: 1, gap: 5 },
  levelLabels: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.xs,
  },
  xp: { flexShrink: 1 },
});
