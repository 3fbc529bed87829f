import type { CurrentUser, Schemas } from '@/services/api/types';

import type { FakeServer } from './fake-server';

export function buildCurrentUser(overrides: Partial<CurrentUser> = {}): CurrentUser {
  return {
    id: '00000000-0000-4000-8000-000000000001',
    email: 'maya@example.com',
    signInMethod: 'password',
    handle: 'maya_k',
    displayName: 'Maya',
    avatarKey: null,
    timezone: 'UTC',
    progressVisibility: 'friends',
    reviewPace: 'standard',
    xp: 0,
    level: 0,
    streakDays: 0,
    lastStudyDate: null,
    createdAt: '2027-01-01T09:00:00.000Z',
    ...overrides,
  };
}

interface AuthData {
  /** The account that every sign-in opens. */
  user: CurrentUser;
  about: Schemas['About'];
}

export function addAuthRoutes(server: FakeServer): AuthData {
  const data: AuthData = { user: buildCurrentUser(), about: { signInProviders: [] } };

  function updateUser(changes: Partial<CurrentUser>): CurrentUser {
    data.user = { ...data.user, ...changes };
    return data.user;
  }

  function createSession(): { token: string; user: CurrentUser } {
    return { token: crypto.randomUUID(), user: data.user };
  }

  server.on('post', '/auth/signup', ({ body }) => {
    updateUser({ email: body.email, handle: null });
    return createSession();
  });
  server.on('post', '/auth/login', createSession);
  server.on('post', '/auth/oauth', createSession);
  server.on('post', '/auth/reset-code', () => undefined);
  server.on('post', '/auth/reset-password', createSession);
  server.on('post', '/auth/logout', () => undefined);
  server.on('post', '/handle', ({ body }) => updateUser(body));
  server.on('put', '/me/password', () => undefined);
  server.on('get', '/about', () => data.about);
  server.on('get', '/health', () => undefined);
  server.on('get', '/me', () => data.user);
  server.on('patch', '/me', ({ body }) => updateUser(body));

  return data;
}
