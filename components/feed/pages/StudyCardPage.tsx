import type { TFunction } from 'i18next';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Animated from 'react-native-reanimated';

import { IconButton } from '@/components/ui';
import { deckColors } from '@/constants/theme';
import { useAnswerTimer } from '@/hooks/feed/useAnswerTimer';
import { useFeedContext } from '@/hooks/feed/useFeedContext';
import type { CardPage, CardResponse } from '@/services/feed/feed-page';

import { AnswerFeedback } from '../answer/AnswerFeedback';
import { CardMenu } from '../answer/CardMenu';
import { ChoiceCard } from '../answer/ChoiceCard';
import { Flashcard } from '../answer/Flashcard';
import { TypedCard } from '../answer/TypedCard';
import { useAnswerActions } from '../answer/useAnswerActions';
import { useShake } from '../answer/useShake';
import { CardHeader } from '../card/CardHeader';

const CARD_COMPONENTS = { mcq: ChoiceCard, short: TypedCard, flash: Flashcard };

function getCaption({ reviewState, feedCard }: CardPage, t: TFunction): string {
  const { state, lapses, lastResult } = reviewState;
  if (state === 'new') return t('feed.card.new');
  if (feedCard.reason === 'ahead') return t('feed.card.ahead');
  if (state !== 'mastered' && lapses > 2) return t('feed.card.missedOften', { count: lapses });
  if (state !== 'mastered' && lapses === 2) return t('feed.card.missedTwice');
  if (lastResult === 'again') return t('feed.card.missedOnce');
  return t(feedCard.reason === 'weak' ? 'feed.card.weak' : 'feed.card.due');
}

export function StudyCardPage({
  page,
  isCurrent,
}: {
  page: CardPage;
  isCurrent: boolean;
}): ReactElement {
  const { t } = useTranslation();
  const { isVisible, isScreenReaderEnabled } = useFeedContext();
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const getElapsedMs = useAnswerTimer(
    isCurrent && isVisible && !isMenuOpen && !isScreenReaderEnabled && !page.answer,
  );
  const { submitResponse } = useAnswerActions(page);
  const { shakeStyle, startShake } = useShake();

  async function submitAnswer(response: CardResponse): Promise<void> {
    const answer = await submitResponse(response, getElapsedMs());
    const isGuess = response.kind === 'option' || response.kind === 'text';
    if (isGuess && answer?.result === 'again') startShake();
  }

  const color = deckColors[page.deck.color];
  const Card = CARD_COMPONENTS[page.card.type];
  return (
    <Animated.View style={[styles.page, shakeStyle]}>
      <Card
        page={page}
        color={color}
        isCurrent={isCurrent}
        header={
          <CardHeader
            deckTitle={page.deck.title}
            color={color}
            caption={getCaption(page, t)}
            trailing={
              <IconButton
                icon="more"
                variant="plain"
                accessibilityLabel={t('feed.menu.open')}
                onPress={() => setIsMenuOpen(true)}
              />
            }
          />
        }
        feedback={
          page.answer && <AnswerFeedback page={page} answer={page.answer} isCurrent={isCurrent} />
        }
        onRespond={(response) => void submitAnswer(response)}
      />
      {isCurrent && (
        <CardMenu page={page} isVisible={isMenuOpen} onClose={() => setIsMenuOpen(false)} />
      )}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1 },
});
