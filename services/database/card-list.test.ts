import {
  buildSyncedCard,
  buildSyncedDeck,
  buildSyncedReviewState,
  openSeededDatabase,
} from '@/test/local-data';

import { readCardList, type CardListFilter } from './card-list';

async function listCardIds(filter: Partial<CardListFilter>, limit = 10): Promise<string[]> {
  const database = await openSeededDatabase({
    decks: [buildSyncedDeck(), buildSyncedDeck({ id: 'deck-2' })],
    cards: [
      buildSyncedCard({ id: 'cell', position: 3, prompt: 'Клетка', answer: 'Cell' }),
      buildSyncedCard({ id: 'school', position: 2, prompt: 'École', answer: 'School' }),
      buildSyncedCard({ id: 'array', position: 1, prompt: 'What is a[0] * 2?', answer: '100%' }),
      buildSyncedCard({ id: 'prison', deckId: 'deck-2', prompt: 'A prison cell' }),
    ],
    reviewStates: [buildSyncedReviewState({ cardId: 'school', state: 'mastered' })],
    suspensions: [{ cardId: 'cell', isSuspended: true }],
  });
  const cards = await database.read((connection) =>
    readCardList(connection, { status: 'all', searchText: '', ...filter }, limit),
  );
  return cards.map((card) => card.id);
}

describe('readCardList', () => {
  it('returns the first cards of a deck in their order', async () => {
    expect(await listCardIds({ deckId: 'deck-1' }, 2)).toEqual(['array', 'school']);
  });

  it('filters by state', async () => {
    expect(await listCardIds({ status: 'mastered' })).toEqual(['school']);
  });

  it('filters by suspension', async () => {
    expect(await listCardIds({ status: 'suspended' })).toEqual(['cell']);
  });

  it('searches the prompts and answers of every deck', async () => {
    expect(await listCardIds({ searchText: ' cell ' })).toEqual(['cell', 'prison']);
  });

  it.each([
    ['клетка', 'cell'],
    ['éCOLE', 'school'],
  ])('ignores the case of %s', async (searchText, expectedId) => {
    expect(await listCardIds({ searchText })).toEqual([expectedId]);
  });

  it.each(['*', '?', '[0]', '%'])('matches %s literally', async (searchText) => {
    expect(await listCardIds({ searchText })).toEqual(['array']);
  });
});
