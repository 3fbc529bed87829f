import {
  buildSyncedCard,
  buildSyncedDeck,
  buildSyncedReviewState,
  openSeededDatabase,
  seedLocalDatabase,
} from '@/test/local-data';

import { readCardList, type CardListFilter } from './card-list';
import type { SyncedCard } from './cards';
import type { LocalDatabase } from './local-database';

const decks = [buildSyncedDeck(), buildSyncedDeck({ id: 'deck-2' })];

let database: LocalDatabase;

beforeEach(async () => {
  database = await openSeededDatabase({
    decks,
    cards: [
      buildSyncedCard({ id: 'cell', position: 3, prompt: 'Клетка', answer: 'Cell' }),
      buildSyncedCard({ id: 'school', position: 2, prompt: 'École', answer: 'School' }),
      buildSyncedCard({ id: 'array', position: 1, prompt: 'What is a[0] * 2?', answer: '100%' }),
      buildSyncedCard({ id: 'prison', deckId: 'deck-2', prompt: 'A prison cell' }),
    ],
    reviewStates: [buildSyncedReviewState({ cardId: 'school', state: 'mastered' })],
    suspensions: [{ cardId: 'cell', isSuspended: true }],
  });
});

function storeCard(overrides: Partial<SyncedCard>): Promise<void> {
  return seedLocalDatabase(database, { decks, cards: [buildSyncedCard(overrides)] });
}

async function listCardIds(filter: Partial<CardListFilter>, limit = 10): Promise<string[]> {
  const cards = await database.read((connection) =>
    readCardList(connection, { status: 'all', searchText: '', ...filter }, limit),
  );
  return cards.map((card) => card.id);
}

describe('readCardList', () => {
  it('returns the cards of one source', async () => {
    await storeCard({ id: 'generated', sourceId: 'source-1' });

    expect(await listCardIds({ deckId: 'deck-1', sourceId: 'source-1' })).toEqual(['generated']);
  });

  it('ends a shortened prompt with an ellipsis', async () => {
    await storeCard({ id: 'long', prompt: 'z'.repeat(241) });

    const [card] = await database.read((connection) =>
      readCardList(connection, { status: 'all', searchText: 'zzz' }, 1),
    );

    expect(card?.prompt).toBe(`${'z'.repeat(240)}…`);
  });

  it('returns the first cards of a deck in their order', async () => {
    expect(await listCardIds({ deckId: 'deck-1' }, 2)).toEqual(['array', 'school']);
  });

  it('filters by state', async () => {
    expect(await listCardIds({ status: 'mastered' })).toEqual(['school']);
  });

  it('filters by suspension', async () => {
    expect(await listCardIds({ status: 'suspended' })).toEqual(['cell']);
  });

  it('combines the deck, the status and the search text', async () => {
    const filter = { deckId: 'deck-1', status: 'new', searchText: 'cell' } as const;

    expect(await listCardIds(filter)).toEqual(['cell']);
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

  it.each([
    ['cafe', 'Un café'],
    ['CAFÉ', 'Un cafe'],
    ['caf\u00e9s', 'Deux cafe\u0301s'],
    ['lodz', 'ŁÓDŹ'],
    ['STRASSE', 'Die Straße'],
    ['ΟΔΟΣ', 'οδόστρωμα'],
    ['שלום', 'שָׁלוֹם'],
    ['ohm’s', "Ohm's law"],
  ])('finds %s in %s', async (searchText, prompt) => {
    await storeCard({ id: 'match', prompt });

    expect(await listCardIds({ searchText })).toEqual(['match']);
  });

  it('distinguishes marks that make another word', async () => {
    await storeCard({ prompt: 'がき' });

    expect(await listCardIds({ searchText: 'かき' })).toEqual([]);
  });

  it('no longer finds the text that an edit replaced', async () => {
    await storeCard({ id: 'school', position: 2, prompt: 'Schule' });

    expect(await listCardIds({ searchText: 'ecole' })).toEqual([]);
  });

  it('lists a moved card once, at its new position', async () => {
    await storeCard({ id: 'array', position: 4 });

    expect(await listCardIds({ deckId: 'deck-1' })).toEqual(['school', 'cell', 'array']);
  });

  it.each(['*', '?', '[0]', '%'])('matches %s literally', async (searchText) => {
    expect(await listCardIds({ searchText })).toEqual(['array']);
  });
});
