import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { PersonAvatar } from '@/components/people/PersonAvatar';
import { Text } from '@/components/ui';
import { colors, spacing } from '@/constants/theme';
import type { Schemas } from '@/services/api/types';

import { listPresentPeople } from './live-people';

const MAX_AVATAR_COUNT = 6;

/** Shows who has answered. Beyond `MAX_AVATAR_COUNT`, it prefers those still to answer. */
export function AnswerProgress({ session }: { session: Schemas['LiveSession'] }): ReactElement {
  const { t } = useTranslation();
  const people = listPresentPeople(session);
  const hasAnswered = ({ id }: Schemas['Person']): boolean => session.answeredUserIds.includes(id);
  const answeredPeople = people.filter(hasAnswered);
  const shownPeople = [...answeredPeople, ...people.filter((person) => !hasAnswered(person))].slice(
    -MAX_AVATAR_COUNT,
  );

  return (
    <View accessible style={styles.progress}>
      {shownPeople.map((person) => (
        <View key={person.id} style={!hasAnswered(person) && styles.pending}>
          <PersonAvatar person={person} size={32} />
        </View>
      ))}
      <Text variant="caption" color={colors.textSecondary}>
        {t('live.question.answeredCount', {
          answeredCount: answeredPeople.length,
          count: people.length,
        })}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  progress: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
  },
  pending: { opacity: 0.3 },
});
