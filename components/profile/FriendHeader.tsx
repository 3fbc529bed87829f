import { calculateLevelProgress, sumStudyTotals } from '@riffle/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { MessageButton } from '@/components/chat/MessageButton';
import { FollowButton } from '@/components/people/FollowButton';
import { PersonAvatar } from '@/components/people/PersonAvatar';
import { FittedTitle, Identifier, Text, useIsLargeText } from '@/components/ui';
import { colors, spacing } from '@/constants/theme';
import type { Schemas } from '@/services/api/types';

import { FollowCounts } from './FollowCounts';

interface Props {
  profile: Schemas['Profile'];
  /** Undefined while it is loading or hidden. */
  progress: Schemas['PersonProgress'] | undefined;
}

function StatusLine({ profile, progress }: Props): ReactElement | null {
  const { t } = useTranslation();
  if (progress?.currentStudy) {
    const title = progress.currentStudy.deckTitle;
    return (
      <Text variant="caption" color={colors.success} numberOfLines={2}>
        {title === null ? t('profile.studyingNow') : t('profile.studyingDeckNow', { title })}
      </Text>
    );
  }
  if (!profile.isFollower || profile.isFollowing) return null;
  return <Text variant="captionStrong">{t('people.follow.followsYou')}</Text>;
}

export function FriendHeader({ profile, progress }: Props): ReactElement {
  const { t } = useTranslation();
  const isLargeText = useIsLargeText();
  const { handle } = profile;
  const level = progress && calculateLevelProgress(sumStudyTotals(progress.dailySummaries).xp);

  return (
    <>
      <View style={isLargeText ? styles.stackedIdentity : styles.identity}>
        <PersonAvatar person={profile} size={88} ringProgress={level?.fraction} />
        <View style={!isLargeText && styles.text}>
          <FittedTitle variant="title" role="heading" numberOfLines={3}>
            {profile.displayName}
          </FittedTitle>
          <Identifier color={colors.textSecondary}>
            {level
              ? t('profile.handleAndLevel', { handle, level: level.level })
              : t('people.handle', { handle })}
          </Identifier>
          <StatusLine profile={profile} progress={progress} />
          <FollowCounts profile={profile} />
        </View>
      </View>
      <View style={styles.buttons}>
        <FollowButton person={profile} size="regular" style={styles.button} />
        {profile.isFollowing && profile.isFollower && (
          <MessageButton userId={profile.id} style={styles.button} />
        )}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  identity: { flexDirection: 'row', alignItems: 'center', gap: spacing.lg },
  stackedIdentity: { gap: spacing.sm },
  text: { flex: 1 },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md },
  button: { flexGrow: 1, minWidth: '45%' },
});
