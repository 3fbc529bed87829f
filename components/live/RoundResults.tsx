import { getReviewXp, isCorrectResult } from '@riffle/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ChatAvatar } from '@/components/chat/ChatAvatar';
import { Icon, Row, RowGroup, Text } from '@/components/ui';
import { colors, spacing } from '@/constants/theme';
import { useAccount } from '@/hooks/useAccount';
import type { Schemas } from '@/services/api/types';

import { findPerson, getParticipantName } from './live-people';

interface ResultRowProps {
  session: Schemas['LiveSession'];
  userId: string;
  answer?: Schemas['LiveAnswer'];
}

function ResultRow({ session, userId, answer }: ResultRowProps): ReactElement {
  const { t } = useTranslation();
  const name = getParticipantName(t, session, userId, useAccount().userId);
  const rowProps = {
    title: name,
    leading: <ChatAvatar person={findPerson(session, userId)} size={40} />,
  };
  if (!answer) {
    return (
      <Row
        {...rowProps}
        subtitle={t('live.reveal.noAnswer')}
        value={<Icon name="timerOff" color={colors.textSecondary} />}
      />
    );
  }

  const isCorrect = isCorrectResult(answer.result);
  const xp = getReviewXp(answer.result);
  const time = t('live.reveal.time', { seconds: (answer.msToAnswer / 1000).toFixed(1) });
  const verdict = t(isCorrect ? 'live.reveal.correct' : 'live.reveal.wrong');
  return (
    <Row
      {...rowProps}
      subtitle={answer.text}
      accessibilityLabel={[name, verdict, answer.text, time, t('live.results.xp', { xp })].join(
        ', ',
      )}
      value={
        <View style={styles.outcome}>
          <View style={styles.score}>
            <Text variant="bodyStrong" color={colors.accent}>
              {t('live.reveal.xp', { xp })}
            </Text>
            <Text variant="caption" color={colors.textSecondary}>
              {time}
            </Text>
          </View>
          <Icon
            name={isCorrect ? 'checkCircle' : 'closeCircle'}
            color={isCorrect ? colors.success : colors.danger}
          />
        </View>
      }
    />
  );
}

interface Props {
  session: Schemas['LiveSession'];
  reveal: Schemas['LiveReveal'];
}

/** Each member's result for one question, the user's own first. */
export function RoundResults({ session, reveal }: Props): ReactElement {
  const ownUserId = useAccount().userId;
  const userIds = [
    ...reveal.answers.map((answer) => answer.userId),
    ...reveal.unansweredUserIds,
  ].sort((first, second) => Number(second === ownUserId) - Number(first === ownUserId));
  return (
    <RowGroup>
      {userIds.map((userId) => (
        <ResultRow
          key={userId}
          session={session}
          userId={userId}
          answer={reveal.answers.find((answer) => answer.userId === userId)}
        />
      ))}
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  outcome: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  score: { alignItems: 'flex-end' },
});
