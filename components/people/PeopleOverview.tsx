import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import {
  EmptyState,
  QueryContent,
  RowGroup,
  SectionHeader,
  Skeleton,
  SkeletonRows,
} from '@/components/ui';
import { radii, spacing } from '@/constants/theme';
import { useCurrentUser } from '@/hooks/auth/useCurrentUser';
import { useActivities } from '@/hooks/people/useActivities';
import { useFriends } from '@/hooks/people/useFriends';
import { useShareLink } from '@/hooks/people/useShareLink';
import { useSuggestions } from '@/hooks/people/useSuggestions';
import { useWeeklyRanking } from '@/hooks/people/useWeeklyRanking';
import { combineQueries } from '@/lib/combine-queries';
import type { Schemas } from '@/services/api/types';

import { ActivityRow } from './ActivityRow';
import { FRIEND_AVATAR_SIZE, FriendsRow } from './FriendsRow';
import { PersonRow } from './PersonRow';
import { RankingRow } from './RankingRow';

const PREVIEW_ROW_COUNT = 3;
const SKELETON_FRIEND_COUNT = 6;

/** Shows the latest activity of each person, so that one busy friend does not fill it. */
function ActivityPreview({ activities }: { activities: Schemas['Activity'][] }): ReactElement {
  const { t } = useTranslation();
  const personIds = activities.map(({ person }) => person.id);
  const latestActivities = activities.filter(
    ({ person }, index) => personIds.indexOf(person.id) === index,
  );
  return (
    <>
      <SectionHeader
        title={t('people.activity.title')}
        actionLabel={t('people.seeAll')}
        actionAccessibilityLabel={t('people.activity.seeAllLabel')}
        onAction={() => router.push('/activity')}
      />
      <RowGroup>
        {latestActivities.slice(0, PREVIEW_ROW_COUNT).map((activity) => (
          <ActivityRow key={activity.id} activity={activity} />
        ))}
      </RowGroup>
    </>
  );
}

/** Shows the leaders, and the user wherever they rank. */
function RankingPreview({ entries }: { entries: Schemas['RankingEntry'][] }): ReactElement {
  const { t } = useTranslation();
  const userId = useCurrentUser().id;
  const shownEntries = entries.filter(
    ({ person }, index) => index < PREVIEW_ROW_COUNT || person.id === userId,
  );
  return (
    <>
      <SectionHeader
        title={t('people.ranking.title')}
        actionLabel={shownEntries.length < entries.length ? t('people.seeAll') : undefined}
        actionAccessibilityLabel={t('people.ranking.seeAllLabel')}
        onAction={() => router.push('/ranking')}
      />
      <RowGroup>
        {shownEntries.map((entry) => (
          <RankingRow key={entry.person.id} entry={entry} />
        ))}
      </RowGroup>
    </>
  );
}

function Suggestions({ people }: { people: Schemas['Suggestion'][] }): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <SectionHeader title={t('people.suggestions.title')} />
      <RowGroup>
        {people.map((person) => (
          <PersonRow key={person.id} person={person} mutualFriendCount={person.mutualFriendCount} />
        ))}
      </RowGroup>
    </>
  );
}

function NoFriends({ isCompact }: { isCompact: boolean }): ReactElement {
  const { t } = useTranslation();
  const user = useCurrentUser();
  const { shareProfile } = useShareLink();
  const emptyState = (
    <EmptyState
      icon="friends"
      title={t('people.empty.title')}
      message={t('people.empty.message')}
      actionLabel={t('people.shareOwnProfile')}
      actionIcon="share"
      onAction={() => shareProfile(user)}
      isCompact={isCompact}
    />
  );
  return isCompact ? <View>{emptyState}</View> : emptyState;
}

function OverviewSkeleton(): ReactElement {
  const size = FRIEND_AVATAR_SIZE;
  return (
    <>
      <View style={styles.skeletonFriends}>
        {Array.from({ length: SKELETON_FRIEND_COUNT }, (_, index) => (
          <Skeleton key={index} width={size} height={size} radius={radii.pill} />
        ))}
      </View>
      <SkeletonRows />
      <SkeletonRows />
    </>
  );
}

export function PeopleOverview(): ReactElement {
  const overview = combineQueries({
    friends: useFriends(),
    activities: useActivities(),
    ranking: useWeeklyRanking(),
    suggestions: useSuggestions(),
  });

  return (
    <QueryContent query={overview} skeleton={<OverviewSkeleton />}>
      {({ friends, activities, ranking, suggestions }) => (
        <>
          {friends.length > 0 ? (
            <FriendsRow friends={friends} />
          ) : (
            <NoFriends isCompact={activities.length + suggestions.length > 0} />
          )}
          {activities.length > 0 && <ActivityPreview activities={activities} />}
          {ranking.length > 1 && <RankingPreview entries={ranking} />}
          {suggestions.length > 0 && <Suggestions people={suggestions} />}
        </>
      )}
    </QueryContent>
  );
}

const styles = StyleSheet.create({
  skeletonFriends: {
    flexDirection: 'row',
    gap: spacing.sm,
    paddingBottom: spacing.xxxl,
    overflow: 'hidden',
  },
});
