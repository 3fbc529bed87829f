import { calculateLevelProgress } from '@riffle/domain';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { PersonAvatar } from '@/components/people/PersonAvatar';
import {
  Button,
  IconButton,
  Identifier,
  Panel,
  QueryContent,
  Screen,
  SkeletonRows,
  StatRow,
  Text,
} from '@/components/ui';
import { colors, spacing } from '@/constants/theme';
import { useCurrentUser } from '@/hooks/auth/useCurrentUser';
import { useActivities } from '@/hooks/people/useActivities';
import { useOwnAchievements } from '@/hooks/people/useOwnAchievements';
import { usePersonProgress } from '@/hooks/people/usePersonProgress';
import { useProfile } from '@/hooks/people/useProfile';
import { useProfileDecks } from '@/hooks/people/useProfileDecks';
import { usePeoplePolling, useRefreshPeople } from '@/hooks/people/useRefreshPeople';
import { useShareLink } from '@/hooks/people/useShareLink';
import { useStudyTotals } from '@/hooks/sync/useStudyTotals';
import { useSyncStatus } from '@/hooks/sync/useSyncStatus';
import { combineQueries } from '@/lib/combine-queries';

import { AchievementsPanel } from './AchievementsPanel';
import { Cheers } from './Cheers';
import { FollowCounts } from './FollowCounts';
import { Milestones } from './Milestones';
import { OwnSharedDecks } from './ProfileDecks';

function Identity({ levelFraction }: { levelFraction: number }): ReactElement {
  const { t } = useTranslation();
  const user = useCurrentUser();
  const { shareProfile } = useShareLink();
  return (
    <View style={styles.identity}>
      <PersonAvatar person={user} size={108} ringProgress={levelFraction} />
      <View>
        <Text variant="title" role="heading" align="center">
          {user.displayName}
        </Text>
        <Identifier color={colors.textSecondary} align="center">
          {t('people.handle', { handle: user.handle ?? '' })}
        </Identifier>
      </View>
      <FollowCounts profile={useProfile(user.id).data} />
      <View style={styles.buttons}>
        <Button
          label={t('profile.edit.title')}
          variant="secondary"
          size="small"
          onPress={() => router.push('/profile/edit')}
        />
        <Button
          label={t('profile.share')}
          variant="secondary"
          size="small"
          onPress={() => shareProfile(user)}
        />
      </View>
    </View>
  );
}

/** Level, XP, streak and achievements are local, so they show offline. */
export function ProfileScreen(): ReactElement {
  const { t } = useTranslation();
  const user = useCurrentUser();
  const localTotals = useStudyTotals().data;
  const { isInitialSyncComplete } = useSyncStatus();
  const totals = isInitialSyncComplete ? localTotals : undefined;
  const streakDays = totals?.streakDays ?? user.streakDays;
  const xp = totals?.totalXp ?? user.xp;
  const { level, fraction } = calculateLevelProgress(xp);
  const achievements = useOwnAchievements().data;
  const serverData = combineQueries({
    decks: useProfileDecks(user.id),
    progress: usePersonProgress(user.id),
    cheeredActivities: useActivities('own'),
  });
  usePeoplePolling();

  return (
    <Screen
      navigation="back"
      onRefresh={useRefreshPeople()}
      action={
        <IconButton
          icon="settings"
          accessibilityLabel={t('profile.settings')}
          onPress={() => router.push('/settings')}
        />
      }
    >
      <Identity levelFraction={fraction} />
      <Panel>
        <StatRow
          stats={[
            { value: level, label: t('profile.stats.level') },
            { value: xp, label: t('profile.stats.xp') },
            {
              value: streakDays,
              label: t('profile.stats.streak'),
              color: streakDays > 0 ? colors.accent : undefined,
            },
          ]}
        />
      </Panel>
      {isInitialSyncComplete && achievements && (
        <AchievementsPanel userId={user.id} achievements={achievements} />
      )}
      <QueryContent query={serverData} skeleton={<SkeletonRows />}>
        {({ decks, progress, cheeredActivities }) => (
          <>
            <Cheers activities={cheeredActivities} />
            <OwnSharedDecks decks={decks} />
            <Milestones milestones={progress.milestones} />
          </>
        )}
      </QueryContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  identity: { alignItems: 'center', gap: spacing.sm },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', gap: spacing.sm },
});
