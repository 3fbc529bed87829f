import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { PersonAvatar } from '@/components/people/PersonAvatar';
import { Row, RowGroup, SectionHeader, Text } from '@/components/ui';
import { colors } from '@/constants/theme';
import type { Group } from '@/hooks/groups/useGroup';
import { useAccount } from '@/hooks/useAccount';

import { formatMemberName } from './format-group';

export function MemberList({ group }: { group: Group }): ReactElement {
  const { t } = useTranslation();
  const { userId } = useAccount();
  return (
    <>
      <SectionHeader title={t('groups.members.title')} />
      <RowGroup>
        {group.members.map(({ person, rank, weeklyXp }) => (
          <Row
            key={person.id}
            title={formatMemberName(person, userId)}
            subtitle={person.id === group.ownerId ? t('groups.members.owner') : undefined}
            leading={
              <>
                <Text variant="bodyStrong" color={colors.textSecondary} style={styles.rank}>
                  {rank ?? '–'}
                </Text>
                <PersonAvatar person={person} size={32} />
              </>
            }
            value={
              weeklyXp === null ? t('groups.members.hidden') : t('groups.xp', { xp: weeklyXp })
            }
            hasChevron={false}
            onPress={() => router.push(`/people/${person.id}`)}
          />
        ))}
      </RowGroup>
    </>
  );
}

const styles = StyleSheet.create({
  rank: { minWidth: 20, marginRight: -4 },
});
