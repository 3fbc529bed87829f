import { createRandomToken, hashToken } from '../src/auth/secrets';
import type { TestServer } from './test-server';

export const APP_STATE = 'state-of-the-app';

export function buildAuthorizationQuery(
  provider: string,
  codeVerifier: string,
): Record<string, string> {
  return {
    provider,
    redirect_uri: 'riffle://oauth',
    state: APP_STATE,
    code_challenge: hashToken(codeVerifier),
    code_challenge_method: 'S256',
  };
}

export async function followRedirect(url: string | URL, init?: RequestInit): Promise<URL> {
  const response = await fetch(url, { ...init, redirect: 'manual' });
  return new URL(String(response.headers.get('Location')));
}

/** Acts as the browser up to the provider's approval, and returns the callback's address. */
export async function visitProvider(
  server: TestServer,
  provider: string,
  codeVerifier: string,
): Promise<URL> {
  const query = new URLSearchParams(buildAuthorizationQuery(provider, codeVerifier));
  return followRedirect(await followRedirect(`${server.url}/auth/oauth/authorize?${query}`));
}

/** Runs the whole browser flow and returns what the app receives, with its verifier. */
export async function authorizeWithProvider(
  server: TestServer,
  provider: string,
): Promise<{ code?: string; error?: string; state?: string; codeVerifier: string }> {
  const codeVerifier = createRandomToken();
  const appUrl = await followRedirect(await visitProvider(server, provider, codeVerifier));
  return { ...Object.fromEntries(appUrl.searchParams), codeVerifier };
}
