import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ChatAvatar } from '@/components/chat/ChatAvatar';
import { Podium, type PodiumEntry } from '@/components/groups/Podium';
import {
  Button,
  ConfettiBurst,
  Panel,
  RequestError,
  Row,
  RowGroup,
  Screen,
  SectionHeader,
  StatRow,
  Text,
  useGoBack,
} from '@/components/ui';
import { colors, radii, spacing } from '@/constants/theme';
import { useSubscribeToDeck } from '@/hooks/groups/useSubscribeToDeck';
import { useLibraryDecks } from '@/hooks/library/useLibraryDecks';
import { useAccount } from '@/hooks/useAccount';
import type { Schemas } from '@/services/api/types';

import { findPerson, getParticipantName } from './live-people';
import { MissedCards } from './MissedCards';

interface Props {
  session: Schemas['LiveSession'];
}

function WinnerPanel({ session }: Props): ReactElement {
  const { t } = useTranslation();
  const { userId } = useAccount();
  const winner = session.scores.find((score) => score.correctCount > 0);
  const ownScore = session.scores.find((score) => score.userId === userId);
  const hasWon = winner !== undefined && ownScore?.rank === 1;

  function listPodiumEntries(): PodiumEntry[] {
    return session.scores.flatMap(({ userId: scorerId, rank, correctCount }) => {
      const person = findPerson(session, scorerId);
      if (!person) return [];
      const name = getParticipantName(t, session, scorerId, userId);
      return [{ person, name, rank, score: t('live.results.correctCount', { correctCount }) }];
    });
  }

  function getTitle(): string {
    if (!winner) return t('live.results.noWinner');
    if (hasWon) return t('live.results.won');
    return t('live.results.winner', {
      name: getParticipantName(t, session, winner.userId, userId),
    });
  }

  return (
    <Panel tint={winner && colors.warning} radius={radii.card} style={styles.winnerPanel}>
      <View>
        <Text variant="title" role="heading" align="center">
          {getTitle()}
        </Text>
        <Text color={colors.textSecondary} align="center">
          {session.deckTitle}
        </Text>
      </View>
      {hasWon && <ConfettiBurst />}
      {winner && <Podium entries={listPodiumEntries()} />}
      {ownScore && (
        <StatRow
          stats={[
            {
              value: t('live.results.rankValue', { rank: ownScore.rank }),
              label: t('live.results.rank'),
            },
            { value: String(ownScore.correctCount), label: t('live.results.correct') },
            {
              value: t('live.reveal.xp', { xp: ownScore.xp }),
              label: t('live.results.xpEarned'),
              color: colors.accent,
            },
          ]}
        />
      )}
    </Panel>
  );
}

function Standings({ session }: Props): ReactElement {
  const { t } = useTranslation();
  const ownUserId = useAccount().userId;
  return (
    <RowGroup>
      {session.scores.map(({ userId, rank, correctCount, xp }) => (
        <Row
          key={userId}
          title={getParticipantName(t, session, userId, ownUserId)}
          subtitle={t('live.results.correctCount', { correctCount })}
          value={t('live.results.xp', { xp })}
          leading={
            <>
              <Text variant="bodyStrong" color={colors.textSecondary} style={styles.rank}>
                {rank}
              </Text>
              <ChatAvatar person={findPerson(session, userId)} size={40} />
            </>
          }
        />
      ))}
    </RowGroup>
  );
}

/** A member who does not study the deck yet subscribes to it, which keeps the session's answers. */
function StudyDeckButton({ deckId }: { deckId: string }): ReactElement {
  const { t } = useTranslation();
  const isInLibrary = useLibraryDecks().data?.some((deck) => deck.id === deckId) ?? false;
  const subscription = useSubscribeToDeck();

  function studyDeck(): void {
    const openFeed = (): void => router.replace(`/study?deckId=${deckId}`);
    if (isInLibrary) openFeed();
    else subscription.mutate(deckId, { onSuccess: openFeed });
  }

  return (
    <>
      <RequestError error={subscription.error} />
      <Button
        label={t(isInLibrary ? 'live.results.studyDeck' : 'live.results.addAndStudyDeck')}
        variant="secondary"
        isBusy={subscription.isPending}
        onPress={studyDeck}
      />
    </>
  );
}

export function LiveResults({ session }: Props): ReactElement {
  const { t } = useTranslation();
  const goBack = useGoBack();

  return (
    <Screen
      navigation="close"
      title={t('live.title')}
      footer={<Button label={t('common.done')} onPress={goBack} />}
    >
      <WinnerPanel session={session} />
      {session.scores.length > 0 && <SectionHeader title={t('live.results.standings')} />}
      <Standings session={session} />
      <StudyDeckButton deckId={session.deckId} />
      <MissedCards session={session} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  winnerPanel: { gap: spacing.lg, paddingVertical: spacing.xl },
  rank: { minWidth: spacing.lg },
});
