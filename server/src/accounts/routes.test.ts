import { readdir } from 'node:fs/promises';

import { sql } from 'drizzle-orm';
import { afterAll, beforeAll, describe, expect, it, vi } from 'vitest';

import { startLocalIdentityProvider } from '../../dev/local-identity-provider';
import { sendText } from '../../test/chat-factories';
import { createTestFriendship, createTestUser } from '../../test/factories';
import { authorizeWithProvider } from '../../test/platform-sign-in';
import { ACCOUNT_PASSWORD, createPopulatedAccount } from '../../test/populated-account';
import { buildLogBodies, syncReviews } from '../../test/review-factories';
import { listCards } from '../../test/source-factories';
import { startTestServer } from '../../test/test-server';
import { connectTestUser } from '../../test/test-socket';
import { hashSecret } from '../auth/secrets';
import { mediaCleanupHandler } from '../media/cleanup';

const claims = { sub: 'sam', email: 'sam@example.com', name: 'Sam' };
const apple = await startLocalIdentityProvider('https://apple.example', claims);
const adapters = { identityProviders: { apple: apple.provider } };
const server = await startTestServer();
const workerServer = await startTestServer({ adapters, environment: { SERVER_ROLE: 'all' } });
afterAll(() => apple.server.stop());

/** Tables of platform sign-in and of running jobs, in which a password account has no row. */
const UNUSED_TABLES = ['authorization_codes', 'authorization_requests', 'identities', 'job_leases'];

/** Returns the names of the tables that have a row whose text matches `pattern`. */
async function findTables({ context: { database } }, pattern) {
  const { rows: tables } = await database.execute(
    sql`SELECT tablename FROM pg_tables WHERE schemaname = 'public' ORDER BY tablename`,
  );
  const matchingNames = [];
  const otherNames = [];
  for (const { tablename } of tables) {
    const { rowCount } = await database.execute(
      sql`SELECT FROM ${sql.identifier(tablename)} AS item WHERE item::text ~ ${pattern}`,
    );
    (rowCount > 0 ? matchingNames : otherNames).push(tablename);
  }
  return { matchingNames, otherNames };
}

describe('an account that has used every feature', () => {
  let account;
  let emptyTableNames;
  let userTableNames;
  let exportedTables;
  let copiedDeck;

  beforeAll(async () => {
    account = await createPopulatedAccount(server);
    const { user, friend, ids } = account;
    copiedDeck = (await friend.api.post(`/decks/${ids.sharedDeck}/copy`).send({})).body;
    emptyTableNames = (await findTables(server, '.')).otherNames;
    userTableNames = (await findTables(server, user.id)).matchingNames;
    exportedTables = (await user.api.get('/me/export').expect(200)).body.tables;

    await user.api.delete('/me').send({ password: ACCOUNT_PASSWORD }).expect(204);
    await mediaCleanupHandler.handleJob(server.context, { ownerId: user.id });
  });

  // Fails for a new table until createPopulatedAccount fills it, so that the tests below cover it.
  it('has rows in every table', () => {
    expect(emptyTableNames).toEqual(UNUSED_TABLES);
  });

  it('is exported from every table but those of credentials and delivery', () => {
    const omittedNames = userTableNames.filter((name) => !exportedTables[name]?.length);

    expect(omittedNames).toEqual([
      'live_sessions',
      'password_reset_codes',
      'read_markers',
      'realtime_events',
      'sessions',
      'source_tasks',
    ]);
  });

  it("is exported without its password hash or anyone else's address", () => {
    const exportText = JSON.stringify(exportedTables);

    expect(exportText).not.toContain('argon2');
    expect(exportText.match(/\w+@example\.com/g)).toEqual([account.user.email]);
  });

  it('leaves its id, handle, decks and study text in no table when deleted', async () => {
    const { user, ids } = account;
    const traces = [user.id, user.handle, ids.deck, ids.source, ids.card, ids.media, 'tectonic'];

    const { matchingNames } = await findTables(server, traces.join('|'));

    expect(matchingNames).toEqual([]);
  });

  it('leaves no file when deleted', async () => {
    const entries = await readdir(server.context.config.MEDIA_DIRECTORY, {
      recursive: true,
      withFileTypes: true,
    });

    expect(entries.filter((entry) => entry.isFile())).toEqual([]);
  });

  it('leaves its messages without a sender when deleted', async () => {
    const { friend, ids } = account;

    const response = await friend.api.get('/messages').query({ conversationId: ids.conversation });

    expect(response.body.messages).toMatchObject([{ text: 'See you at noon', sender: null }]);
  });

  it('hands its group to a member when deleted', async () => {
    const { body: group } = await account.friend.api.get(`/groups/${account.ids.group}`);

    expect(group.members.map(({ person }) => person.id)).toContain(group.ownerId);
  });

  it("leaves a friend's copy of its deck when deleted", async () => {
    expect(await listCards(account.friend, copiedDeck.id)).toHaveLength(2);
  });
});

describe('GET /me/export', () => {
  it('holds each log of a long history once', async () => {
    const user = await createTestUser(server);
    const uploads = [500, 500, 1].map((logCount) => buildLogBodies(logCount));
    for (const logs of uploads) await syncReviews(user, logs);

    const { body } = await user.api.get('/me/export');

    const listIds = (logs) => logs.map(({ id }) => id).sort();
    expect(listIds(body.tables.review_logs)).toEqual(listIds(uploads.flat()));
  });
});

describe('DELETE /me', () => {
  async function createPasswordUser() {
    return createTestUser(server, { passwordHash: await hashSecret(ACCOUNT_PASSWORD) });
  }

  async function signInWithApple(subject) {
    claims.sub = subject;
    const grant = await authorizeWithProvider(workerServer, 'apple');
    return (await workerServer.api.post('/auth/oauth').send(grant)).body.token;
  }

  async function deleteWithApple(token, subject) {
    claims.sub = subject;
    const grant = await authorizeWithProvider(workerServer, 'apple');
    return workerServer.api.delete('/me').auth(token, { type: 'bearer' }).send({ grant });
  }

  it.each([
    ['a wrong password', { password: 'incorrect' }, 401],
    ['no proof', {}, 400],
  ])('keeps the account after %s', async (_description, body, expectedStatus) => {
    const user = await createPasswordUser();

    const response = await user.api.delete('/me').send(body);

    expect(response.status).toBe(expectedStatus);
    expect((await user.api.get('/me')).status).toBe(200);
  });

  it("closes the user's sockets", async () => {
    const user = await createPasswordUser();
    const socket = await connectTestUser(server, user);

    await user.api.delete('/me').send({ password: ACCOUNT_PASSWORD });

    await expect(socket.closeCode).resolves.toBeGreaterThan(1000);
  });

  it.each([
    ['blocked', 'blocker'],
    ['blocker', 'blocked'],
  ])('keeps a direct chat hidden when the %s account is deleted', async (deletedRole, keptRole) => {
    const usersByRole = {
      blocker: await createPasswordUser(),
      blocked: await createPasswordUser(),
    };
    const { blocker, blocked } = usersByRole;
    await createTestFriendship(server, blocker, blocked);
    const { body: chat } = await blocked.api.post('/conversations').send({ userId: blocker.id });
    await sendText({ sender: blocked, conversationId: chat.id }, 'Unwelcome').expect(200);
    await blocker.api.post('/blocks').send({ userId: blocked.id });

    await usersByRole[deletedRole].api
      .delete('/me')
      .send({ password: ACCOUNT_PASSWORD })
      .expect(204);

    expect((await usersByRole[keptRole].api.get('/conversations')).body.conversations).toEqual([]);
  });

  it("refuses a sign-in to someone else's provider account", async () => {
    const token = await signInWithApple('first');

    const response = await deleteWithApple(token, 'second');

    expect(response.body.code).toBe('identity_mismatch');
  });

  it("revokes Apple's token and forgets the identity", async () => {
    const token = await signInWithApple('leaving');
    const onRevoke = vi.fn();
    apple.server.service.once('beforeRevoke', onRevoke);

    await deleteWithApple(token, 'leaving');

    await vi.waitFor(() => expect(onRevoke).toHaveBeenCalled(), 30_000);
    expect((await findTables(workerServer, 'leaving')).matchingNames).toEqual([]);
  });
});
