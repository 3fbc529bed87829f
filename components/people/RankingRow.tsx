import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Row, Text } from '@/components/ui';
import { colors, spacing } from '@/constants/theme';
import { useAccount } from '@/hooks/useAccount';
import type { Schemas } from '@/services/api/types';

import { PersonAvatar } from './PersonAvatar';

export function RankingRow({ entry }: { entry: Schemas['RankingEntry'] }): ReactElement {
  const { t } = useTranslation();
  const { person, rank, weeklyXp: xp } = entry;
  const isOwn = person.id === useAccount().userId;
  const name = isOwn ? t('common.you') : person.displayName;
  const rankColor = rank === 1 && xp > 0 ? colors.accent : colors.textSecondary;

  return (
    <View style={isOwn && styles.ownRow}>
      <Row
        title={name}
        accessibilityLabel={t('people.ranking.rowLabel', { rank, name, xp })}
        leading={
          <View style={styles.leading}>
            <Text variant="bodyStrong" color={rankColor} align="center" style={styles.rank}>
              {rank}
            </Text>
            <PersonAvatar person={person} size={32} />
          </View>
        }
        value={t('people.xp', { xp })}
        hasChevron={false}
        onPress={() => router.push(`/people/${person.id}`)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  ownRow: { backgroundColor: colors.surfaceRaised },
  leading: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  rank: { minWidth: 20 },
});
