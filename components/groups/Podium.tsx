import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { PersonAvatar } from '@/components/people/PersonAvatar';
import { Icon, Panel, Text } from '@/components/ui';
import { colors, radii, spacing } from '@/constants/theme';
import type { GroupMember } from '@/hooks/groups/useGroup';
import { useAccount } from '@/hooks/useAccount';

import { formatMemberName } from './format-group';

/** From left to right: the second, first and third of the leaderboard. */
const STEP_MEMBER_INDEXES = [1, 0, 2];
const STEP_HEIGHTS_BY_RANK: Record<number, number> = { 1: 84, 2: 58, 3: 42 };

interface StepProps {
  /** Undefined while fewer members than steps have earned XP. */
  member: GroupMember | undefined;
  rank: number;
}

function PodiumStep({ member, rank }: StepProps): ReactElement {
  const { t } = useTranslation();
  const { userId } = useAccount();
  const isLeader = member !== undefined && rank === 1;
  const avatarSize = rank === 1 ? 56 : 46;

  return (
    <View accessible aria-hidden={!member} style={styles.step}>
      {member ? (
        <>
          <PersonAvatar person={member.person} size={avatarSize} />
          <Text variant="bodyStrong" numberOfLines={1} style={styles.name}>
            {formatMemberName(member.person, userId)}
          </Text>
          <Text variant="caption" color={colors.textSecondary} numberOfLines={1}>
            {t('groups.xp', { xp: member.weeklyXp ?? 0 })}
          </Text>
        </>
      ) : (
        <View style={[styles.vacancy, { width: avatarSize, height: avatarSize }]}>
          <Icon name="person" color={colors.textDisabled} />
        </View>
      )}
      <View
        style={[styles.block, { minHeight: STEP_HEIGHTS_BY_RANK[rank] }, isLeader && styles.leader]}
      >
        <Text variant="heading" color={isLeader ? colors.onPrimary : colors.textPrimary}>
          {rank}
        </Text>
      </View>
    </View>
  );
}

/** `members` is the leaderboard, best first. */
export function Podium({ members }: { members: readonly GroupMember[] }): ReactElement {
  const { t } = useTranslation();
  const rankedMembers = members.filter((member) => member.rank !== null);
  return (
    <Panel tint={colors.warning} style={styles.panel}>
      <View style={styles.header}>
        <Text variant="label" role="heading">
          {t('groups.leaderboard.title')}
        </Text>
        <Text variant="caption" color={colors.textSecondary}>
          {t('groups.leaderboard.reset')}
        </Text>
      </View>
      <View style={styles.steps}>
        {STEP_MEMBER_INDEXES.map((index) => (
          <PodiumStep
            key={index}
            member={rankedMembers[index]}
            rank={rankedMembers[index]?.rank ?? index + 1}
          />
        ))}
      </View>
      {rankedMembers.length === 0 && (
        <Text variant="caption" color={colors.textSecondary} align="center">
          {t('groups.leaderboard.empty')}
        </Text>
      )}
    </Panel>
  );
}

const styles = StyleSheet.create({
  panel: { gap: spacing.sm },
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
  steps: { flexDirection: 'row', alignItems: 'flex-end', gap: spacing.sm },
  step: { flex: 1, alignItems: 'center' },
  name: { maxWidth: '100%', marginTop: spacing.xs },
  vacancy: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    borderWidth: 1.5,
    borderStyle: 'dashed',
    borderColor: colors.textDisabled,
  },
  block: {
    alignSelf: 'stretch',
    alignItems: 'center',
    justifyContent: 'center',
    marginTop: 6,
    borderTopLeftRadius: radii.control,
    borderTopRightRadius: radii.control,
    borderBottomLeftRadius: 6,
    borderBottomRightRadius: 6,
    backgroundColor: colors.overlay,
  },
  leader: { backgroundColor: colors.accent },
});
