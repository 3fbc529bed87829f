import { findNearestFriend } from '@riffle/domain';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { Trans } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { PressableScale, Text } from '@/components/ui';
import { colors, radii, sizes, spacing } from '@/constants/theme';
import { useWeeklyRanking } from '@/hooks/people/useWeeklyRanking';
import { useAccount } from '@/hooks/useAccount';

import { PersonAvatar } from './PersonAvatar';
import { StrongText } from './StrongText';

function getPosition(xpDifference: number): 'ahead' | 'tied' | 'behind' {
  if (xpDifference === 0) return 'tied';
  return xpDifference > 0 ? 'ahead' : 'behind';
}

/** Names the nearest friend in the week's ranking. Renders nothing when there is none. */
export function NearestFriendRow(): ReactElement | null {
  const { userId } = useAccount();
  const entries = useWeeklyRanking().data ?? [];
  const ownXp = entries.find(({ person }) => person.id === userId)?.weeklyXp ?? 0;
  const friends = entries.filter(({ person }) => person.id !== userId);
  const friend = findNearestFriend(friends, ownXp);
  if (!friend) return null;

  const { person, weeklyXp } = friend;
  return (
    <PressableScale onPress={() => router.push(`/people/${person.id}`)} style={styles.row}>
      <PersonAvatar person={person} size={32} />
      <Text variant="caption" color={colors.textSecondary} style={styles.text}>
        <Trans
          i18nKey={`people.ranking.${getPosition(weeklyXp - ownXp)}`}
          values={{ xp: Math.abs(weeklyXp - ownXp) }}
          components={{ name: <StrongText text={person.displayName} /> }}
        />
      </Text>
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: sizes.option,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    padding: spacing.md,
    borderRadius: radii.control,
    backgroundColor: colors.overlay,
  },
  text: { flex: 1 },
});
