import { calculateMasteryPercent } from '@riffle/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { PersonAvatar } from '@/components/people/PersonAvatar';
import { ProgressBar, Text } from '@/components/ui';
import { colors, deckColors, spacing } from '@/constants/theme';
import type { GroupDeck, GroupMember } from '@/hooks/groups/useGroup';
import { useAccount } from '@/hooks/useAccount';

import { formatMemberName } from './format-group';

interface Props {
  deck: GroupDeck;
  learner: GroupDeck['learners'][number];
  person: GroupMember['person'];
}

export function LearnerProgress({ deck, learner, person }: Props): ReactElement {
  const { t } = useTranslation();
  const { userId } = useAccount();
  const percent = calculateMasteryPercent(learner.masteredCount, deck.cardCount);
  return (
    <View accessible style={styles.row}>
      <PersonAvatar person={person} />
      <View style={styles.details}>
        <View style={styles.labels}>
          <Text variant="bodyStrong" numberOfLines={1} style={styles.name}>
            {formatMemberName(person, userId)}
          </Text>
          <Text variant="caption" color={colors.textSecondary}>
            {t('groups.decks.learnerProgress', { seenCount: learner.seenCount, percent })}
          </Text>
        </View>
        <ProgressBar progress={percent / 100} color={deckColors[deck.color]} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  details: { flex: 1, gap: 6 },
  labels: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
  name: { flexShrink: 1 },
});
