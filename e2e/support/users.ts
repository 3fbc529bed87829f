import { randomBytes } from 'node:crypto';

import { type ApiClient, createApiClient, unwrapResponse } from '@/services/api/client';
import type { CurrentUser } from '@/services/api/types';

import { API_URL } from './environment';

export const TEST_PASSWORD = 'correct horse battery';

export interface TestUser {
  token: string;
  user: CurrentUser;
  /** The app's typed client with this user's token, for arranging data. */
  api: ApiClient;
}

function createClient(token?: string): ApiClient {
  return createApiClient({ apiUrl: API_URL, fetch, token });
}

export function createUniqueHandle(): string {
  return `user_${randomBytes(4).toString('hex')}`;
}

/** Signs up a new user through the API. */
export async function createUser(
  options: { handle?: string; displayName?: string } = {},
): Promise<TestUser> {
  const { handle = createUniqueHandle(), displayName = handle } = options;
  const credentials = { email: `${handle}@example.com`, password: TEST_PASSWORD };
  const { token } = await unwrapResponse(
    createClient().POST('/auth/signup', { body: credentials }),
  );
  const api = createClient(token);
  const user = await unwrapResponse(api.PATCH('/me', { body: { handle, displayName } }));
  return { token, user, api };
}

/** Signs in an existing user, such as a demo account, through the API. */
export async function signInUser(email: string, password: string): Promise<TestUser> {
  const session = await unwrapResponse(
    createClient().POST('/auth/login', { body: { email, password } }),
  );
  return { ...session, api: createClient(session.token) };
}
