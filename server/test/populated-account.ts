import { randomUUID } from 'node:crypto';

import { and, eq } from 'drizzle-orm';
import type supertest from 'supertest';

import { activities } from '../src/activities/tables';
import { hashSecret } from '../src/auth/secrets';
import { passwordResetCodes } from '../src/auth/tables';
import { getOnlyRow } from '../src/database/rows';
import { users } from '../src/users/tables';
import { sendText } from './chat-factories';
import { createTestCard, createTestFriendship, createTestUser, type TestUser } from './factories';
import { startFirstQuestion } from './live-factories';
import { buildBlankImage, SAMPLE_NOTE } from './sample-files';
import { importSource, listCards, postSource, uploadFile } from './source-factories';
import type { TestServer } from './test-server';

export const ACCOUNT_PASSWORD = 'correct horse';

export interface PopulatedAccount {
  user: TestUser;
  friend: TestUser;
  /** Blocked by `user`, and in none of their groups. */
  stranger: TestUser;
  ids: Record<
    | 'activity'
    | 'avatar'
    | 'card'
    | 'conversation'
    | 'deck'
    | 'group'
    | 'liveSession'
    | 'media'
    | 'message'
    | 'sharedDeck'
    | 'source',
    string
  >;
}

async function requireSuccess(request: supertest.Test): Promise<Record<string, string>> {
  const { ok, body, error } = await request;
  if (!ok) throw new Error(`${request.method} ${request.url} failed: ${error && error.text}`);
  return body as Record<string, string>;
}

async function addCredentials({ context }: TestServer, userId: string): Promise<void> {
  const passwordHash = await hashSecret(ACCOUNT_PASSWORD);
  await context.database.update(users).set({ passwordHash }).where(eq(users.id, userId));
  const resetCode = { userId, codeHash: passwordHash, expiresAt: context.getNow() };
  await context.database.insert(passwordResetCodes).values(resetCode);
}

async function findActivityId({ context }: TestServer, userId: string): Promise<string> {
  const rows = await context.database
    .select()
    .from(activities)
    .where(and(eq(activities.userId, userId), eq(activities.kind, 'achievement')));
  return getOnlyRow(rows).id;
}

/** Creates a user who has used every feature, and so has rows in every table of users' data. */
export async function createPopulatedAccount(server: TestServer): Promise<PopulatedAccount> {
  const live = await startFirstQuestion(server);
  const { host: user, guest: friend, group, deck: sharedDeck } = live;
  const stranger = await createTestUser(server);
  const invitee = await createTestUser(server);
  await addCredentials(server, user.id);
  await createTestFriendship(server, user, friend);
  await live.sendAnswer(user, 'Nucleolus');
  await live.sendAnswer(friend, 'Nucleolus');

  const source = await importSource(server, user, { kind: 'note', text: SAMPLE_NOTE });
  const cardId = getOnlyRow(await listCards(user, source.deckId)).id;
  const deletedCard = await createTestCard(server, sharedDeck);
  const photoKey = await uploadFile(user, await buildBlankImage());
  await postSource(user, { kind: 'photo', mediaKeys: [photoKey] });
  const mediaKey = await uploadFile(user, await buildBlankImage(300, 300));
  const { avatarKey = '' } = await requireSuccess(user.api.put('/me/avatar').send({ mediaKey }));

  const { id: conversationId = '' } = await requireSuccess(
    user.api.post('/conversations').send({ userId: friend.id }),
  );
  const messageId = randomUUID();
  await requireSuccess(sendText({ sender: user, conversationId }, 'See you at noon', messageId));
  const activityId = await findActivityId(server, user.id);

  for (const createRequest of [
    () => user.api.delete(`/cards/${deletedCard.id}`),
    () =>
      user.api
        .post('/card-files')
        .send({ id: randomUUID(), file: { text: 'Ion,charged' }, deck: { deckId: source.deckId } }),
    () => user.api.put(`/cards/${cardId}/suspension`).send({ isSuspended: true }),
    () => user.api.post(`/groups/${group.id}/invitations`).send({ handle: invitee.handle }),
    () => user.api.post('/blocks').send({ userId: stranger.id }),
    () =>
      user.api.post('/reports').send({ targetKind: 'user', targetId: stranger.id, reason: 'spam' }),
    () => friend.api.put(`/decks/${sharedDeck.id}/subscription`),
    () => friend.api.put(`/activities/${activityId}/reaction`),
  ]) {
    await requireSuccess(createRequest());
  }

  const ids = {
    activity: activityId,
    avatar: avatarKey,
    card: cardId,
    conversation: conversationId,
    deck: source.deckId,
    group: group.id,
    liveSession: live.id,
    media: photoKey,
    message: messageId,
    sharedDeck: sharedDeck.id,
    source: source.id,
  };
  return { user, friend, stranger, ids };
}
