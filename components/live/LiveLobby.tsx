import { LIVE_QUESTION_SECONDS } from '@riffle/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, { ZoomIn } from 'react-native-reanimated';

import { ConnectionPill } from '@/components/chat/ConnectionPill';
import { PersonAvatar } from '@/components/people/PersonAvatar';
import {
  FittedTitle,
  IconTile,
  Panel,
  Screen,
  SectionHeader,
  Text,
  useIsShortWindow,
} from '@/components/ui';
import { colors, deckColors, MAX_COMPACT_FONT_SCALE, radii, spacing } from '@/constants/theme';
import { useAccount } from '@/hooks/useAccount';
import type { Schemas } from '@/services/api/types';

import { AdvanceControl } from './AdvanceControl';
import { getParticipantName, listPresentPeople } from './live-people';

export function LiveLobby({ session }: { session: Schemas['LiveSession'] }): ReactElement {
  const { t } = useTranslation();
  const { userId } = useAccount();
  const isShortWindow = useIsShortWindow();
  const color = deckColors[session.deckColor];
  const people = listPresentPeople(session);
  const cardCount = t('common.cardCount', { count: session.questionCount });

  return (
    <Screen
      navigation="close"
      title={t('live.title')}
      footer={<AdvanceControl session={session} label={t('live.lobby.start')} />}
    >
      <ConnectionPill />
      <Panel
        tint={color}
        radius={radii.card}
        style={[styles.deck, isShortWindow && styles.compactDeck]}
      >
        <IconTile icon={session.deckIcon} color={color} size={isShortWindow ? 44 : 72} />
        <View style={styles.titles}>
          <FittedTitle variant="title" role="heading" align="center">
            {session.deckTitle}
          </FittedTitle>
          <Text color={color} align="center">
            {t('live.lobby.summary', { groupName: session.groupName, cardCount })}
          </Text>
        </View>
        <Text color={colors.textSecondary} align="center">
          {t('live.lobby.rules', { seconds: LIVE_QUESTION_SECONDS })}
        </Text>
      </Panel>
      <SectionHeader title={t('live.lobby.present', { count: people.length })} />
      <Panel style={styles.people}>
        {people.map((person) => (
          <Animated.View key={person.id} entering={ZoomIn} accessible style={styles.person}>
            <PersonAvatar person={person} size={56} />
            <Text
              variant="captionStrong"
              numberOfLines={1}
              maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
              style={styles.name}
            >
              {getParticipantName(t, session, person.id, userId)}
            </Text>
            {person.id === session.hostId && (
              <Text
                variant="micro"
                color={colors.textSecondary}
                maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
              >
                {t('live.host')}
              </Text>
            )}
          </Animated.View>
        ))}
      </Panel>
      {people.length === 1 && session.hostId === userId && (
        <Text variant="caption" color={colors.textSecondary} align="center">
          {t('live.lobby.aloneHint')}
        </Text>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  deck: {
    alignItems: 'center',
    gap: spacing.lg,
    paddingHorizontal: spacing.xxl,
    paddingVertical: spacing.xxxl,
  },
  compactDeck: { gap: spacing.sm, paddingVertical: spacing.lg },
  titles: { alignSelf: 'stretch', gap: spacing.xs },
  people: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', gap: spacing.md },
  person: { width: 72, alignItems: 'center' },
  name: { maxWidth: '100%', marginTop: spacing.xs },
});
