import { eq } from 'drizzle-orm';
import type { z } from 'zod';

import type { CardRow } from '../src/cards/tables';
import type { sourceWithTextSchema } from '../src/sources/schemas';
import { sourceTasks } from '../src/sources/tables';
import { processTask } from '../src/sources/tasks/job-handlers';
import type { TaskPayload } from '../src/sources/tasks/scheduling';
import type { TestUser } from './factories';
import type { TestServer } from './test-server';

export type SourceBody = z.output<typeof sourceWithTextSchema>;

export async function uploadFile(user: TestUser, content: Buffer): Promise<string> {
  const response = await user.api.post('/media').attach('file', content, 'file').expect(200);
  return (response.body as { mediaKey: string }).mediaKey;
}

/** Creates a source in a new deck, unless `fields` has a `deckId`. */
export async function postSource(user: TestUser, fields: object): Promise<SourceBody> {
  const deck = 'deckId' in fields ? {} : { deckTitle: 'Geology' };
  const response = await user.api
    .post('/sources')
    .send({ ...deck, ...fields })
    .expect(200);
  return response.body as SourceBody;
}

export async function getSource(user: TestUser, sourceId: string): Promise<SourceBody> {
  return (await user.api.get(`/sources/${sourceId}`).expect(200)).body as SourceBody;
}

export async function listCards(user: TestUser, deckId: string): Promise<CardRow[]> {
  const response = await user.api.get('/cards').query({ deckId }).expect(200);
  return (response.body as { cards: CardRow[] }).cards;
}

export function listQueuedTasks({ context }: TestServer): Promise<TaskPayload[]> {
  return context.database
    .select({ taskId: sourceTasks.id, ownerId: sourceTasks.ownerId })
    .from(sourceTasks)
    .where(eq(sourceTasks.status, 'queued'));
}

/** Runs the tasks that have a job now, as a worker would, but not the tasks that follow them. */
export async function runQueuedTasks(server: TestServer): Promise<number> {
  const payloads = await listQueuedTasks(server);
  for (const payload of payloads) {
    await processTask(server.context, payload, { isLastAttempt: false });
  }
  return payloads.length;
}

/** Does a worker's job without its polling delay, until no source is running. */
export async function runAllTasks(server: TestServer): Promise<void> {
  if ((await runQueuedTasks(server)) > 0) await runAllTasks(server);
}

export async function importSource(
  server: TestServer,
  user: TestUser,
  fields: object,
): Promise<SourceBody> {
  const { id } = await postSource(user, fields);
  await runAllTasks(server);
  return getSource(user, id);
}
