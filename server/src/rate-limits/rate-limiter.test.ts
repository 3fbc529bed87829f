import { randomUUID } from 'node:crypto';

import { describe, expect, it } from 'vitest';

import { createDirectChat, sendText } from '../../test/chat-factories';
import { createTestUser } from '../../test/factories';
import { SAMPLE_NOTE } from '../../test/sample-files';
import { startTestServer } from '../../test/test-server';
import { hashSecret } from '../auth/secrets';
import { connectDatabase } from '../database/client';
import { RATE_LIMITS } from './limits';
import { consumeRateLimit } from './rate-limiter';

const server = await startTestServer();
const proxiedServer = await startTestServer({ environment: { TRUSTED_PROXY_COUNT: '1' } });

/** Runs in sequence: concurrent calls would wait for one row lock until the pool times out. */
async function repeatAction(count, action) {
  const results = [];
  for (let index = 0; index < count; index++) results.push(await action());
  return results;
}

function signIn({ api }, email, { password = 'incorrect', forwardedFor = '192.0.2.1' } = {}) {
  return api.post('/auth/login').set('X-Forwarded-For', forwardedFor).send({ email, password });
}

describe('the sign-in limit', () => {
  it('answers the 11th wrong password with 429 and Retry-After', async () => {
    await repeatAction(10, () => signIn(server, 'a@example.com'));

    const response = await signIn(server, 'a@example.com');

    expect([response.status, response.body.code]).toEqual([429, 'rate_limited']);
    expect(Number(response.get('Retry-After'))).toBeGreaterThan(600);
  });

  it('starts over after a correct password', async () => {
    const password = 'correct horse';
    const { email } = await createTestUser(server, { passwordHash: await hashSecret(password) });
    await repeatAction(9, () => signIn(server, email));
    await signIn(server, email, { password });

    const response = await signIn(server, email);

    expect(response.status).toBe(401);
  });

  it('ignores a forwarded address when no proxy is configured', async () => {
    await repeatAction(10, () => signIn(server, 'b@example.com'));

    const response = await signIn(server, 'b@example.com', { forwardedFor: '192.0.2.2' });

    expect(response.status).toBe(429);
  });

  it('counts by the forwarded address behind a configured proxy', async () => {
    await repeatAction(10, () => signIn(proxiedServer, 'b@example.com'));

    const response = await signIn(proxiedServer, 'b@example.com', { forwardedFor: '192.0.2.2' });

    expect(response.status).toBe(401);
  });
});

describe("a user's limit", () => {
  const note = { kind: 'note', deckTitle: 'Geology', text: SAMPLE_NOTE };

  it.each([
    ['message', (chat) => sendText(chat, 'Hello')],
    ['search', ({ sender }) => sender.api.get('/people').query({ query: 'ann' })],
    ['import', ({ sender }) => sender.api.post('/sources').send(note)],
    [
      'socialAction',
      ({ sender, recipient }) => sender.api.post('/follows').send({ followeeId: recipient.id }),
    ],
    ['deckTransfer', ({ sender }) => sender.api.post(`/decks/${randomUUID()}/copy`).send({})],
  ])('refuses the next %s once it is used up', async (limitName, sendRequest) => {
    const chat = await createDirectChat(server);
    await repeatAction(RATE_LIMITS[limitName].points, () =>
      consumeRateLimit(server.context, limitName, chat.sender.id),
    );

    const response = await sendRequest(chat);

    expect(response.status).toBe(429);
  });
});

describe('consumeRateLimit', () => {
  it.each(['signUpByAddress', 'signInByAddress'])(
    'lets 300 people behind one address try twice under %s',
    async (limitName) => {
      const attempts = repeatAction(600, () => consumeRateLimit(server.context, limitName, 'hall'));

      await expect(attempts).resolves.toHaveLength(600);
    },
  );

  it('shares its count between instances', async () => {
    const { config, logger } = server.context;
    const otherInstance = { config, database: connectDatabase(config.DATABASE_URL, logger) };
    await repeatAction(5, () => consumeRateLimit(otherInstance, 'dataExport', 'user'));
    await otherInstance.database.$client.end();

    const attempt = consumeRateLimit(server.context, 'dataExport', 'user');

    await expect(attempt).rejects.toMatchObject({ code: 'rate_limited' });
  });
});
