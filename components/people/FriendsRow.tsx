import { STREAK_REVIEW_COUNT } from '@riffle/domain';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';

import { Flame, Icon, IconTile, PressableScale, Text } from '@/components/ui';
import { colors, MAX_COMPACT_FONT_SCALE, radii, spacing } from '@/constants/theme';
import { useCurrentUser } from '@/hooks/auth/useCurrentUser';
import { useShareLink } from '@/hooks/people/useShareLink';
import type { Schemas } from '@/services/api/types';

import { PersonAvatar } from './PersonAvatar';

export const FRIEND_AVATAR_SIZE = 62;

type Friend = Schemas['Friend'];

function FriendStreak({ progress }: Pick<Friend, 'progress'>): ReactElement {
  if (!progress) return <Icon name="lock" size={14} color={colors.textSecondary} />;
  const isDoneToday = progress.todayReviewCount >= STREAK_REVIEW_COUNT;
  return (
    <View style={styles.streak}>
      <Flame size={13} color={isDoneToday ? colors.accent : colors.textSecondary} />
      <Text
        variant="micro"
        color={colors.textSecondary}
        maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
      >
        {progress.streakDays}
      </Text>
    </View>
  );
}

/** The ring fills with today's reviews, and closes when the day counts for the streak. */
function FriendTile({ person, progress }: Friend): ReactElement {
  const { t } = useTranslation();
  const name = person.displayName;
  const reviewCount = progress?.todayReviewCount ?? 0;
  const goal = STREAK_REVIEW_COUNT;
  const label = progress
    ? t('people.friend.label', { name, reviewCount, goal, streakDays: progress.streakDays })
    : t('people.friend.hiddenLabel', { name });

  return (
    <PressableScale
      accessibilityLabel={
        progress?.isStudyingNow ? t('people.friend.studyingLabel', { label }) : label
      }
      onPress={() => router.push(`/people/${person.id}`)}
      style={styles.tile}
    >
      <View>
        <PersonAvatar person={person} size={FRIEND_AVATAR_SIZE} ringProgress={reviewCount / goal} />
        {progress?.isStudyingNow && <View style={styles.studyingDot} />}
      </View>
      <Text
        variant="captionStrong"
        maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
        numberOfLines={1}
        style={styles.name}
      >
        {name}
      </Text>
      <FriendStreak progress={progress} />
    </PressableScale>
  );
}

function InviteTile(): ReactElement {
  const { t } = useTranslation();
  const user = useCurrentUser();
  const { shareProfile } = useShareLink();
  return (
    <PressableScale onPress={() => shareProfile(user)} style={styles.tile}>
      <IconTile icon="personAdd" color={colors.textPrimary} size={FRIEND_AVATAR_SIZE} isRound />
      <Text variant="captionStrong" maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}>
        {t('people.invite')}
      </Text>
    </PressableScale>
  );
}

export function FriendsRow({ friends }: { friends: Friend[] }): ReactElement {
  return (
    <FlatList
      horizontal
      data={friends}
      keyExtractor={(friend) => friend.person.id}
      renderItem={({ item }) => <FriendTile {...item} />}
      ListFooterComponent={InviteTile}
      showsHorizontalScrollIndicator={false}
      style={styles.list}
      contentContainerStyle={styles.tiles}
    />
  );
}

const styles = StyleSheet.create({
  // The negative margin lets the row scroll to the screen's edges.
  list: { flexGrow: 0, marginHorizontal: -spacing.lg },
  tiles: { gap: spacing.sm, paddingHorizontal: spacing.lg },
  tile: { minWidth: FRIEND_AVATAR_SIZE, alignItems: 'center', gap: spacing.xs },
  name: { maxWidth: 84 },
  streak: { flexDirection: 'row', alignItems: 'center', gap: 2 },
  studyingDot: {
    position: 'absolute',
    right: 0,
    bottom: 0,
    width: 18,
    height: 18,
    borderRadius: radii.pill,
    borderWidth: 3,
    borderColor: colors.background,
    backgroundColor: colors.success,
  },
});
