import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { QueryContent, SectionHeader, SkeletonRows, Text } from '@/components/ui';
import { colors, deckColors } from '@/constants/theme';
import { useMissedCards } from '@/hooks/live/useMissedCards';
import type { Schemas } from '@/services/api/types';

import { SolutionPanel } from './SolutionPanel';

export function MissedCards({ session }: { session: Schemas['LiveSession'] }): ReactElement {
  const { t } = useTranslation();
  return (
    <QueryContent query={useMissedCards(session.id)} skeleton={<SkeletonRows rowCount={2} />}>
      {(cards) => (
        <>
          {cards.length > 0 && <SectionHeader title={t('live.results.missedCards')} />}
          {cards.map(({ cardId, ownAnswerText, ...solution }) => (
            <SolutionPanel key={cardId} color={deckColors[session.deckColor]} {...solution}>
              <Text
                variant="caption"
                color={ownAnswerText === null ? colors.textSecondary : colors.danger}
              >
                {ownAnswerText === null
                  ? t('live.reveal.noAnswer')
                  : t('live.results.ownAnswer', { text: ownAnswerText })}
              </Text>
            </SolutionPanel>
          ))}
        </>
      )}
    </QueryContent>
  );
}
