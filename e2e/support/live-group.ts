import type { CardContentInput } from '@riffle/domain';

import { unwrapResponse } from '@/services/api/client';

import { createUser, type TestUser } from './users';

interface LiveGroup {
  maya: TestUser;
  jonas: TestUser;
  aiko: TestUser;
  groupId: string;
  conversationId: string;
  deckId: string;
}

export const CHOICE_CARD = {
  type: 'mcq',
  prompt: 'Where in the cell is ribosomal RNA made?',
  options: ['Cytosol', 'Nucleolus', 'Rough ER', 'Centrosome'],
  correctIndex: 1,
  explanation: 'The nucleolus builds ribosomal subunits inside the nucleus.',
} satisfies CardContentInput;

/** Creates a group of three new users that shares Maya's deck of `cards`. */
export async function createLiveGroup(cards: CardContentInput[]): Promise<LiveGroup> {
  const maya = await createUser({ displayName: 'Maya' });
  const jonas = await createUser({ displayName: 'Jonas' });
  const aiko = await createUser({ displayName: 'Aiko' });

  const group = await unwrapResponse(maya.api.POST('/groups', { body: { name: 'Bio 101 crew' } }));
  const params = { path: { id: group.id } };
  for (const { api, user } of [jonas, aiko]) {
    await maya.api.POST('/groups/{id}/invitations', {
      params,
      body: { handle: user.handle ?? '' },
    });
    await api.POST('/groups/{id}/members', { params });
  }

  const deckFields = {
    title: 'Cell Biology',
    visibility: 'public',
    color: 'mint',
    icon: 'biology',
  } as const;
  const { id: deckId } = await unwrapResponse(maya.api.POST('/decks', { body: deckFields }));
  for (const card of cards) await maya.api.POST('/cards', { body: { ...card, deckId } });
  await maya.api.POST('/groups/{id}/decks', { params, body: { deckId } });
  return { maya, jonas, aiko, groupId: group.id, conversationId: group.conversationId, deckId };
}
