import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Panel, SectionHeader, Text } from '@/components/ui';
import { colors, MAX_COMPACT_FONT_SCALE, spacing } from '@/constants/theme';
import { selectFeaturedAchievements } from '@/lib/achievement-order';
import type { Schemas } from '@/services/api/types';

import { AchievementIcon } from './AchievementIcon';

function AchievementTile({ achievement }: { achievement: Schemas['Achievement'] }): ReactElement {
  const { t } = useTranslation();
  const { code, isUnlocked, value, target } = achievement;
  const title = t(`achievements.${code}.title`);
  const label = isUnlocked
    ? t('profile.achievements.unlockedLabel', { title })
    : t('profile.achievements.lockedLabel', { title, value, target });
  return (
    <View accessible role="img" accessibilityLabel={label} style={styles.tile}>
      <AchievementIcon achievement={achievement} size={58} />
      <Text
        variant="micro"
        color={colors.textSecondary}
        align="center"
        maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
      >
        {title}
      </Text>
    </View>
  );
}

interface Props {
  userId: string;
  achievements: Schemas['Achievement'][];
}

export function AchievementsPanel({ userId, achievements }: Props): ReactElement {
  const { t } = useTranslation();
  const unlockedCount = achievements.filter((achievement) => achievement.isUnlocked).length;
  return (
    <>
      <SectionHeader
        title={t('profile.achievements.heading', {
          unlockedCount,
          totalCount: achievements.length,
        })}
        actionLabel={t('people.seeAll')}
        actionAccessibilityLabel={t('profile.achievements.seeAllLabel')}
        onAction={() => router.push(`/people/${userId}/achievements`)}
      />
      <Panel style={styles.panel}>
        {selectFeaturedAchievements(achievements).map((achievement) => (
          <AchievementTile key={achievement.code} achievement={achievement} />
        ))}
      </Panel>
    </>
  );
}

const styles = StyleSheet.create({
  panel: { flexDirection: 'row', gap: spacing.xs, paddingHorizontal: spacing.sm },
  tile: { flex: 1, alignItems: 'center', gap: spacing.sm },
});
