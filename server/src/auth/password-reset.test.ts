import { once } from 'node:events';
import { text } from 'node:stream/consumers';

import { SMTPServer } from 'smtp-server';
import { afterAll, describe, expect, it, vi } from 'vitest';

import { createTestUser } from '../../test/factories';
import { startTestServer } from '../../test/test-server';
import { createLogger } from '../logger';
import { hashSecret } from './secrets';
import { createSession } from './sessions';

const mailsByRecipient = new Map();
const smtpServer = new SMTPServer({
  disabledCommands: ['AUTH', 'STARTTLS'],
  disableReverseLookup: true,
  async onData(stream, session, finish) {
    mailsByRecipient.set(session.envelope.rcptTo[0].address, await text(stream));
    finish();
  },
});
await once(smtpServer.listen(0, '127.0.0.1'), 'listening');
afterAll(() => smtpServer.close());

const logLines = [];
const server = await startTestServer({
  environment: {
    SERVER_ROLE: 'all',
    SMTP_URL: `smtp://127.0.0.1:${smtpServer.server.address().port}`,
  },
  adapters: { logger: createLogger('debug', { write: (line) => logLines.push(line) }) },
});
const oldPassword = 'old password';
const newPassword = 'new password';
const passwordHash = await hashSecret(oldPassword);

async function createUserWithCode() {
  const user = await createTestUser(server, { passwordHash });
  await server.api.post('/auth/reset-code').send({ email: user.email });
  await vi.waitUntil(() => mailsByRecipient.has(user.email), 30_000);
  return { ...user, code: /code is (\d{8})/.exec(mailsByRecipient.get(user.email))[1] };
}

function resetPassword({ email, code }) {
  return server.api.post('/auth/reset-password').send({ email, code, password: newPassword });
}

function signIn(email, password) {
  return server.api.post('/auth/login').send({ email, password });
}

describe('resetting a password', () => {
  it('replaces the password with the mailed code', async () => {
    const user = await createUserWithCode();

    await resetPassword(user);

    expect((await signIn(user.email, newPassword)).status).toBe(200);
    expect((await signIn(user.email, oldPassword)).status).toBe(401);
  });

  it('ends the earlier sessions', async () => {
    const user = await createUserWithCode();

    await resetPassword(user);

    expect((await user.api.get('/me')).status).toBe(401);
  });

  it('names the account in the mail', async () => {
    const user = await createUserWithCode();

    const unwrappedMail = mailsByRecipient.get(user.email).replaceAll('=\r\n', '');

    expect(unwrappedMail).toContain(`@${user.handle}`);
  });

  it("leaves a provider's account with the same address alone", async () => {
    const user = await createUserWithCode();
    const providerUser = await createTestUser(server, { email: user.email, signInMethod: 'apple' });

    const response = await resetPassword(user);

    expect(response.body.user.id).toBe(user.id);
    expect((await providerUser.api.get('/me')).status).toBe(200);
  });

  it("mails no code for a provider's account", async () => {
    const { email } = await createTestUser(server, { signInMethod: 'apple' });

    await server.api.post('/auth/reset-code').send({ email }).expect(204);

    // Mails leave in the order of their requests.
    await createUserWithCode();
    expect(mailsByRecipient.has(email)).toBe(false);
  });

  it('refuses a code the second time', async () => {
    const user = await createUserWithCode();
    await resetPassword(user);

    const response = await resetPassword(user);

    expect(response.body.code).toBe('invalid_reset_code');
  });

  it('refuses a code after 15 minutes', async () => {
    server.setNow('2027-01-01T12:00Z');
    const user = await createUserWithCode();
    server.setNow('2027-01-01T12:15Z');

    const response = await resetPassword(user);

    expect(response.body.code).toBe('invalid_reset_code');
  });

  it('refuses the right code after 5 wrong ones', async () => {
    const user = await createUserWithCode();
    const wrongAttempt = { email: user.email, code: '00000000' };
    await Promise.all(Array.from({ length: 5 }, () => resetPassword(wrongAttempt)));

    const response = await resetPassword(user);

    expect(response.body.code).toBe('invalid_reset_code');
  });

  it('accepts a request for an unknown address like any other', async () => {
    const response = await server.api.post('/auth/reset-code').send({ email: 'no@example.com' });

    expect(response.status).toBe(204);
  });

  it('answers a code for an unknown address like a wrong code', async () => {
    const response = await resetPassword({ email: 'no@example.com', code: '12345678' });

    expect(response.body.code).toBe('invalid_reset_code');
  });

  it('logs no password, code, token or address', async () => {
    const user = await createUserWithCode();

    const { body } = await resetPassword(user);

    const secrets = [newPassword, user.code, body.token, user.email];
    expect(logLines.join()).toContain('/auth/reset-password');
    expect(secrets.filter((secret) => logLines.join().includes(secret))).toEqual([]);
  });
});

describe('changing a password', () => {
  it('keeps this session and ends the others', async () => {
    const user = await createTestUser(server, { passwordHash });
    const otherToken = await createSession(server.context.database, user.id, new Date());

    await user.api.put('/me/password').send({ currentPassword: oldPassword, newPassword });

    expect((await user.api.get('/me')).status).toBe(200);
    expect((await server.api.get('/me').auth(otherToken, { type: 'bearer' })).status).toBe(401);
  });

  it('makes the new password sign in', async () => {
    const user = await createTestUser(server, { passwordHash });

    await user.api.put('/me/password').send({ currentPassword: oldPassword, newPassword });

    expect((await signIn(user.email, newPassword)).status).toBe(200);
  });

  it('refuses a wrong current password', async () => {
    const user = await createTestUser(server, { passwordHash });

    const response = await user.api
      .put('/me/password')
      .send({ currentPassword: 'incorrect', newPassword });

    expect([response.status, response.body.code]).toEqual([401, 'incorrect_password']);
  });
});
