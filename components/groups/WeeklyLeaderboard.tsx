import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Panel, SectionHeader, Text } from '@/components/ui';
import { colors, MAX_COMPACT_FONT_SCALE, spacing } from '@/constants/theme';
import type { GroupMember } from '@/hooks/groups/useGroup';
import { useAccount } from '@/hooks/useAccount';

import { formatMemberName } from './format-group';
import { Podium, type PodiumEntry } from './Podium';

export function WeeklyLeaderboard({ members }: { members: readonly GroupMember[] }): ReactElement {
  const { t } = useTranslation();
  const { userId } = useAccount();
  const entries = members.flatMap(({ person, rank, weeklyXp }): PodiumEntry[] => {
    if (rank === null || weeklyXp === null) return [];
    const score = t('groups.xp', { xp: weeklyXp });
    return [{ person, rank, score, name: formatMemberName(person, userId) }];
  });

  return (
    <Panel tint={colors.warning} style={styles.panel}>
      <SectionHeader
        title={t('groups.leaderboard.title')}
        trailing={
          <Text
            variant="caption"
            color={colors.textSecondary}
            maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
          >
            {t('groups.leaderboard.reset')}
          </Text>
        }
      />
      <Podium entries={entries} />
      {entries.length === 0 && (
        <Text variant="caption" color={colors.textSecondary} align="center">
          {t('groups.leaderboard.empty')}
        </Text>
      )}
    </Panel>
  );
}

const styles = StyleSheet.create({
  panel: { gap: spacing.sm },
});
