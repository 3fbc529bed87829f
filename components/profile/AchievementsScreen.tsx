import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import {
  ProgressBar,
  QueryContent,
  RowGroup,
  Screen,
  ScreenTitle,
  SectionHeader,
  SkeletonRows,
  Text,
} from '@/components/ui';
import { colors, spacing } from '@/constants/theme';
import { useOwnAchievements } from '@/hooks/people/useOwnAchievements';
import { usePersonProgress } from '@/hooks/people/usePersonProgress';
import { useRefreshPeople } from '@/hooks/people/useRefreshPeople';
import { useAccount } from '@/hooks/useAccount';
import { groupAchievements } from '@/lib/achievement-order';
import type { Schemas } from '@/services/api/types';

import { AchievementIcon } from './AchievementIcon';
import { formatMilestoneDate } from './format-date';

type Achievement = Schemas['Achievement'];

function AchievementRow({ achievement }: { achievement: Achievement }): ReactElement {
  const { t } = useTranslation();
  const { code, unlockedAt, value, target } = achievement;
  return (
    <View accessible style={styles.row}>
      <AchievementIcon achievement={achievement} size={52} />
      <View style={styles.text}>
        <View style={styles.heading}>
          <Text variant="bodyStrong">{t(`achievements.${code}.title`)}</Text>
          <Text variant="micro" color={colors.textSecondary}>
            {unlockedAt === null
              ? t('profile.achievements.progress', { value, target })
              : formatMilestoneDate(unlockedAt)}
          </Text>
        </View>
        <Text variant="caption" color={colors.textSecondary}>
          {t(`achievements.${code}.description`)}
        </Text>
      </View>
    </View>
  );
}

interface GroupProps {
  title: string;
  achievements: Achievement[];
}

function AchievementGroup({ title, achievements }: GroupProps): ReactElement | null {
  if (achievements.length === 0) return null;
  return (
    <>
      <SectionHeader title={title} />
      <RowGroup>
        {achievements.map((achievement) => (
          <AchievementRow key={achievement.code} achievement={achievement} />
        ))}
      </RowGroup>
    </>
  );
}

function AchievementList({ achievements }: { achievements: Achievement[] }): ReactElement {
  const { t } = useTranslation();
  const { unlocked, locked } = groupAchievements(achievements);
  const counts = { unlockedCount: unlocked.length, totalCount: achievements.length };
  return (
    <>
      <ScreenTitle
        title={t('profile.achievements.title')}
        subtitle={t('profile.achievements.summary', counts)}
      />
      <ProgressBar progress={counts.unlockedCount / counts.totalCount} color={colors.primary} />
      <AchievementGroup title={t('profile.achievements.unlocked')} achievements={unlocked} />
      <AchievementGroup title={t('profile.achievements.locked')} achievements={locked} />
    </>
  );
}

function OwnAchievements(): ReactElement {
  return (
    <QueryContent query={useOwnAchievements()} skeleton={<SkeletonRows rowCount={6} />}>
      {(achievements) => <AchievementList achievements={achievements} />}
    </QueryContent>
  );
}

function FriendAchievements({ userId }: { userId: string }): ReactElement {
  return (
    <QueryContent query={usePersonProgress(userId)} skeleton={<SkeletonRows rowCount={6} />}>
      {(progress) => <AchievementList achievements={progress.achievements} />}
    </QueryContent>
  );
}

export function AchievementsScreen({ userId }: { userId: string }): ReactElement {
  const isOwn = userId === useAccount().userId;
  return (
    <Screen navigation="back" onRefresh={useRefreshPeople()}>
      {isOwn ? <OwnAchievements /> : <FriendAchievements userId={userId} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  text: { flex: 1, gap: 2 },
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
});
