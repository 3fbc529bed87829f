import { readFile } from 'node:fs/promises';

import { sql } from 'drizzle-orm';
import { describe, expect, it } from 'vitest';

import { createTestCard, createTestDeck, createTestUser } from '../../test/factories';
import { syncReviews } from '../../test/review-factories';
import { startTestServer } from '../../test/test-server';

const server = await startTestServer();
const migration = await readFile('migrations/0007_distinct_default_concepts.sql', 'utf8');

const PREFIX = 'Which of the following statements best describes the role of ';

/** Returns the concepts that a phone which had synced before the migration pulls after it. */
async function pullMigratedConcepts(prompts: string[], concept?: string): Promise<string[]> {
  const user = await createTestUser(server);
  const deck = await createTestDeck(server, user);
  for (const prompt of prompts) {
    await createTestCard(server, deck, { prompt, concept: concept ?? prompt.slice(0, 60) });
  }
  const { cursor } = await syncReviews(user);
  await server.context.database.execute(sql.raw(migration));
  return (await syncReviews(user, [], cursor)).cards.map((card) => card.concept).sort();
}

describe('the migration of default concepts', () => {
  const prompts = [`${PREFIX}ATP?`, `${PREFIX}DNA?`];

  it('replaces a shared prefix with the prompt', async () => {
    expect(await pullMigratedConcepts(prompts)).toEqual(prompts);
  });

  it('gives long prompts different concepts', async () => {
    const longPrompts = ['ATP?', 'DNA?'].map((ending) => PREFIX.repeat(3) + ending);

    expect(new Set(await pullMigratedConcepts(longPrompts)).size).toBe(2);
  });

  it('does not change a concept that the user entered', async () => {
    expect(await pullMigratedConcepts(prompts, 'Molecules')).toEqual([]);
  });

  it('does not change a default concept that only one prompt has', async () => {
    expect(await pullMigratedConcepts(prompts.slice(0, 1))).toEqual([]);
  });
});
