import { Redirect } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState, QueryContent, SkeletonPanel, SkeletonRows } from '@/components/ui';
import { deckColors, radii } from '@/constants/theme';
import { useSharedCards } from '@/hooks/people/useSharedCards';
import { useSharedDeck } from '@/hooks/people/useSharedDeck';
import { useShareLink } from '@/hooks/people/useShareLink';
import { useAccount } from '@/hooks/useAccount';
import type { Schemas } from '@/services/api/types';

import { ContentMenu } from './ContentMenu';
import { ListScreen } from './ListScreen';
import { RowList } from './RowList';
import { SharedCardRow } from './SharedCardRow';
import { SharedDeckSummary } from './SharedDeckSummary';

function SharedCards({ deck }: { deck: Schemas['ViewedDeck'] }): ReactElement {
  const { t } = useTranslation();
  return (
    <RowList
      query={useSharedCards(deck.id)}
      getKey={(card) => card.id}
      getSectionTitle={() => t('people.deck.cards')}
      renderRow={(card) => <SharedCardRow card={card} answerColor={deckColors[deck.color]} />}
      header={<SharedDeckSummary deck={deck} />}
      emptyState={
        <EmptyState
          icon="cards"
          title={t('people.deck.emptyTitle')}
          message={t('people.deck.emptyMessage')}
          isCompact
        />
      }
    />
  );
}

/** Another user's deck, read-only. The user's own deck opens in their library instead. */
export function SharedDeckScreen({ deckId }: { deckId: string }): ReactElement {
  const { userId } = useAccount();
  const { shareDeck } = useShareLink();
  const query = useSharedDeck(deckId);
  const deck = query.isSuccess ? query.data : undefined;
  if (deck?.ownerId === userId) return <Redirect href={`/decks/${deckId}`} />;

  return (
    <ListScreen
      action={
        deck && (
          <ContentMenu
            title={deck.title}
            reportTarget={{ kind: 'deck', id: deckId }}
            onShare={() => shareDeck(deck)}
          />
        )
      }
    >
      <QueryContent
        query={query}
        skeleton={
          <>
            <SkeletonPanel height={248} radius={radii.card} />
            <SkeletonRows />
          </>
        }
      >
        {(loadedDeck) => <SharedCards deck={loadedDeck} />}
      </QueryContent>
    </ListScreen>
  );
}
