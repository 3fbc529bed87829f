import { readFile } from 'node:fs/promises';

import { readMigrationFiles } from 'drizzle-orm/migrator';
import pg from 'pg';
import supertest from 'supertest';
import { afterAll, describe, expect, it } from 'vitest';

import { dropDatabase } from '../../dev/databases';
import { migrateDatabase } from '../../src/database/migrate';
import { deleteDeck } from '../../src/decks/queries';
import { createTestUser } from '../factories';
import { createEmptyDatabase } from '../temporary-database';
import { startTestServer } from '../test-server';

// The sample stands for a released database. Never edit it: make the migrations open it.
const SAMPLE_URL = new URL('version-1.sql', import.meta.url);

const COUNT_ROWS = `
  SELECT tablename AS "tableName", (xpath('//count/text()', query_to_xml(
    format('SELECT count(*) FROM %I', tablename), false, true, '')))[1]::text::integer AS "rowCount"
  FROM pg_tables WHERE schemaname = 'public'`;

const databaseUrl = await createEmptyDatabase();
afterAll(() => dropDatabase(databaseUrl));

async function runSql(statements: string) {
  const client = new pg.Client(databaseUrl);
  await client.connect();
  const { rows } = await client.query(statements).finally(() => client.end());
  return rows;
}

await runSql(await readFile(SAMPLE_URL, 'utf8'));
const storedMigrations = await runSql('SELECT hash FROM drizzle.__drizzle_migrations ORDER BY id');
const storedRowCounts = await runSql(COUNT_ROWS);
await migrateDatabase(databaseUrl);

const server = await startTestServer({ templateUrl: databaseUrl });
/** For tests that change the stored data. */
const otherServer = await startTestServer({ templateUrl: databaseUrl });
const credentials = { email: 'sam@example.com', password: 'correct horse' };
const session = (await server.api.post('/auth/login').send(credentials).expect(200)).body;
const api = supertest.agent(server.url).auth(session.token, { type: 'bearer' });

describe('a database of version 1, once migrated', () => {
  it('was made by migrations that are unchanged', () => {
    const currentMigrations = readMigrationFiles({ migrationsFolder: 'migrations' });

    expect(currentMigrations.slice(0, storedMigrations.length)).toMatchObject(storedMigrations);
  });

  it('keeps the rows of every table', async () => {
    const rowCounts = await runSql(COUNT_ROWS);

    expect(rowCounts).toEqual(expect.arrayContaining(storedRowCounts));
  });

  it('signs its user in with their profile and XP', () => {
    expect(session.user).toMatchObject({ handle: 'sam', xp: 60 });
  });

  it('syncs the decks, schedule and totals to a new phone', async () => {
    const response = await api.post('/reviews/sync').send({ logs: [] });

    expect(response.body).toMatchObject({
      decks: expect.arrayContaining([expect.objectContaining({ title: 'Cell Biology' })]),
      cards: expect.arrayContaining([expect.objectContaining({ answer: 'Nucleolus' })]),
      reviewStates: [{ state: 'review', intervalDays: 1, dueAt: '2027-03-02T10:00:00.000Z' }],
      suspensions: [{ isSuspended: true }],
      dailySummaries: [{ date: '2027-03-01', reviewCount: 1, xp: 60 }],
    });
  });

  it('refuses the id of a stored deck once that deck is deleted', async () => {
    const [{ id }] = await runSql("SELECT id FROM decks WHERE title = 'Cell Biology' LIMIT 1");
    const { context } = otherServer;
    await context.database.transaction((transaction) => deleteDeck(transaction, id));
    const user = await createTestUser(otherServer);

    const response = await user.api.post('/decks').send({ id, title: 'Mine' });

    expect(response.body.code).toBe('not_found');
  });

  it('lists the chat with its last message', async () => {
    const response = await api.get('/conversations');

    expect(response.body.conversations).toContainEqual(
      expect.objectContaining({
        lastMessage: expect.objectContaining({ text: 'See you at noon' }),
      }),
    );
  });

  it('lists the group with its members and deck', async () => {
    const response = await api.get('/groups');

    expect(response.body.groups).toMatchObject([
      { name: 'Bio 101 crew', memberCount: 3, deckCount: 1 },
    ]);
  });
});
