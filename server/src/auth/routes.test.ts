import { describe, expect, it } from 'vitest';

import { createTestUser } from '../../test/factories';
import { interleaveRequest } from '../../test/interleave-request';
import { startTestServer } from '../../test/test-server';
import { replacePasswordHash } from './password-accounts';
import { hashSecret } from './secrets';

const server = await startTestServer();
const password = 'correct horse';

describe('POST /auth/signup', () => {
  it('creates a level 0 account without a handle', async () => {
    const response = await server.api
      .post('/auth/signup')
      .send({ email: 'new@example.com', password });

    expect(response.body.user).toMatchObject({ handle: null, xp: 0, level: 0, streakDays: 0 });
  });

  it('does not return the password hash', async () => {
    const response = await server.api
      .post('/auth/signup')
      .send({ email: 'hash@example.com', password });

    expect(response.body.user).not.toHaveProperty('passwordHash');
  });

  it('treats addresses that differ in case and outer spaces as one account', async () => {
    await server.api.post('/auth/signup').send({ email: 'ann@example.com', password });

    const response = await server.api
      .post('/auth/signup')
      .send({ email: 'Ann@Example.com ', password });

    expect([response.status, response.body.code]).toEqual([409, 'email_taken']);
  });
});

describe('POST /auth/login', () => {
  it('returns a token that authenticates requests', async () => {
    await server.api.post('/auth/signup').send({ email: 'bo@example.com', password });
    const { body } = await server.api
      .post('/auth/login')
      .send({ email: 'bo@example.com', password });

    const response = await server.api.get('/me').auth(body.token, { type: 'bearer' });

    expect(response.body.email).toBe('bo@example.com');
  });

  it('refuses a wrong password with 401', async () => {
    await server.api.post('/auth/signup').send({ email: 'cy@example.com', password });

    const response = await server.api
      .post('/auth/login')
      .send({ email: 'cy@example.com', password: 'incorrect' });

    expect([response.status, response.body.code]).toEqual([401, 'invalid_credentials']);
  });

  it('refuses a password that is being replaced', async () => {
    const user = await createTestUser(server, { passwordHash: await hashSecret(password) });
    const newPasswordHash = await hashSecret('new password');

    const response = await interleaveRequest(server, {
      before: (transaction) => replacePasswordHash(transaction, user.id, newPasswordHash),
      sendRequest: () => server.api.post('/auth/login').send({ email: user.email, password }),
    });

    expect([response.status, response.body.code]).toEqual([401, 'invalid_credentials']);
  });
});

describe('PUT /me/password', () => {
  it('does not overwrite a reset that commits first', async () => {
    const user = await createTestUser(server, { passwordHash: await hashSecret(password) });
    const resetPasswordHash = await hashSecret('reset password');

    const response = await interleaveRequest(server, {
      before: (transaction) => replacePasswordHash(transaction, user.id, resetPasswordHash),
      sendRequest: () =>
        user.api
          .put('/me/password')
          .send({ currentPassword: password, newPassword: 'new password' }),
    });

    expect(response.status).toBe(401);
  });
});

describe('sessions', () => {
  it('refuses a token after sign-out', async () => {
    const user = await createTestUser(server);
    await user.api.post('/auth/logout');

    const response = await user.api.get('/me');

    expect(response.status).toBe(401);
  });

  it('accepts a token for 180 days after its latest use', async () => {
    server.setNow('2027-01-01T12:00Z');
    const user = await createTestUser(server);
    server.setNow('2027-01-03T12:00Z');
    await user.api.get('/me');
    server.setNow('2027-07-01T12:00Z');

    const response = await user.api.get('/me');

    expect(response.status).toBe(200);
  });

  it('refuses a token that was unused for 180 days', async () => {
    server.setNow('2027-01-01T12:00Z');
    const user = await createTestUser(server);
    server.setNow('2027-07-01T12:00Z');

    const response = await user.api.get('/me');

    expect(response.status).toBe(401);
  });
});
