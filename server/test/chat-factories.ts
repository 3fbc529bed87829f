import { randomUUID } from 'node:crypto';

import type supertest from 'supertest';

import { createTestFriendship, createTestUser, type TestUser } from './factories';
import { createTestGroup, type TestGroup } from './group-factories';
import type { TestServer } from './test-server';

interface TestChat {
  sender: TestUser;
  recipient: TestUser;
  conversationId: string;
}

export async function createDirectChat(server: TestServer): Promise<TestChat> {
  const sender = await createTestUser(server);
  const recipient = await createTestUser(server);
  await createTestFriendship(server, sender, recipient);
  const response = await sender.api.post('/conversations').send({ userId: recipient.id });
  return { sender, recipient, conversationId: (response.body as { id: string }).id };
}

export async function createGroupChat(
  server: TestServer,
): Promise<TestChat & { group: TestGroup }> {
  const sender = await createTestUser(server);
  const recipient = await createTestUser(server);
  const group = await createTestGroup(server, [sender, recipient]);
  return { sender, recipient, group, conversationId: group.conversationId };
}

export function sendText(
  { sender, conversationId }: Omit<TestChat, 'recipient'>,
  text: string,
  id: string = randomUUID(),
): supertest.Test {
  return sender.api.post('/messages').send({ id, conversationId, kind: 'text', text });
}
