import { cardContentSchema, normalizeCardContent } from '@riffle/domain';

import type { CurrentUser, Schemas } from '@/services/api/types';
import type { SyncedCard } from '@/services/database/cards';
import type { SyncedDeck } from '@/services/database/decks';

import { buildSyncedCard, buildSyncedDeck } from '../local-data';
import { FakeApiError, type FakeServer } from './fake-server';
import type { FakeStudyData } from './study';

const TIMESTAMP = '2027-01-10T09:00:00.000Z';

function presentDeck(deck: SyncedDeck): Schemas['Deck'] {
  return {
    ...deck,
    copiedFromDeckId: null,
    cardCount: 0,
    createdAt: TIMESTAMP,
    updatedAt: TIMESTAMP,
  };
}

function presentCard(card: SyncedCard): Schemas['Card'] {
  return { ...card, createdAt: TIMESTAMP };
}

function getById<Row extends { id: string }>(rows: Row[], id: string): Row {
  const row = rows.find((candidate) => candidate.id === id);
  if (!row) throw new FakeApiError(404, 'not_found');
  return row;
}

/** Edits the decks and cards of `study`, which the next sync returns. */
export function addLibraryRoutes(
  server: FakeServer,
  auth: { user: CurrentUser },
  study: FakeStudyData,
): void {
  server.on('post', '/decks', ({ body }) => {
    const deck = buildSyncedDeck({ id: crypto.randomUUID(), ...body, ownerId: auth.user.id });
    study.decks.push(deck);
    return presentDeck(deck);
  });
  server.on('patch', '/decks/{id}', ({ params, body }) =>
    presentDeck(Object.assign(getById(study.decks, params.id), body)),
  );
  server.on('delete', '/decks/{id}', ({ params }) => {
    study.decks = study.decks.filter((deck) => deck.id !== params.id);
    return undefined;
  });

  server.on('post', '/cards', ({ body }) => {
    const content = normalizeCardContent(cardContentSchema.parse(body));
    const card = buildSyncedCard({ ...content, id: body.id, deckId: body.deckId });
    study.cards.push(card);
    return presentCard(card);
  });
  server.on('put', '/cards/{id}', ({ params, body }) => {
    const content = normalizeCardContent(cardContentSchema.parse(body));
    return presentCard(Object.assign(getById(study.cards, params.id), content));
  });
  server.on('delete', '/cards/{id}', ({ params }) => {
    study.cards = study.cards.filter((card) => card.id !== params.id);
    return undefined;
  });
}
