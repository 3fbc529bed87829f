import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { Trans } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { PressableScale, Strong, Text } from '@/components/ui';
import { colors, sizes, spacing } from '@/constants/theme';
import type { Schemas } from '@/services/api/types';

/** Keeps its height while `profile` is loading. */
export function FollowCounts({
  profile,
}: {
  profile: Schemas['Profile'] | undefined;
}): ReactElement {
  if (!profile) return <View style={styles.row} />;
  const counts = [
    { kind: 'followers', count: profile.followerCount },
    { kind: 'following', count: profile.followingCount },
  ] as const;

  return (
    <View style={styles.row}>
      {counts.map(({ kind, count }) => (
        <PressableScale
          key={kind}
          onPress={() => router.push(`/people/${profile.id}/${kind}`)}
          style={styles.count}
        >
          <Text variant="caption" color={colors.textSecondary}>
            <Trans
              i18nKey={`profile.follows.${kind}Count`}
              count={count}
              components={{ strong: <Strong /> }}
            />
          </Text>
        </PressableScale>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  // The touch targets extend into the gaps around the row instead of making it taller.
  row: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: spacing.lg,
    marginVertical: -spacing.sm,
  },
  count: { minHeight: sizes.touchTarget, justifyContent: 'center' },
});
