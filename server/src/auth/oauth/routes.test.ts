import { generateKeyPairSync, randomUUID } from 'node:crypto';

import { decodeJwt, decodeProtectedHeader, generateKeyPair, jwtVerify, SignJWT } from 'jose';
import { afterAll, beforeEach, describe, expect, it } from 'vitest';

import { startLocalIdentityProvider } from '../../../dev/local-identity-provider';
import { createTestUser } from '../../../test/factories';
import {
  APP_STATE,
  authorizeWithProvider,
  buildAuthorizationQuery,
  followRedirect,
  visitProvider,
} from '../../../test/platform-sign-in';
import { startTestServer } from '../../../test/test-server';
import { parseConfig } from '../../config';
import { createRandomToken } from '../secrets';
import { createIdentityProviders } from './identity-providers';

const claims = { sub: '', email: 'sam@example.com', name: 'Sam Rivera' };
const apple = await startLocalIdentityProvider('https://apple.example', claims);
const server = await startTestServer({
  adapters: { identityProviders: { apple: apple.provider } },
});
const codeVerifier = createRandomToken();

beforeEach(() => {
  claims.sub = randomUUID();
});
afterAll(() => apple.server.stop());

async function signInWithApple() {
  return server.api.post('/auth/oauth').send(await authorizeWithProvider(server, 'apple'));
}

/** Runs the flow with the ID token that `createToken` makes, and returns what the app receives. */
async function authorizeWithIdToken(createToken) {
  const query = new URLSearchParams(buildAuthorizationQuery('apple', codeVerifier));
  const providerUrl = await followRedirect(`${server.url}/auth/oauth/authorize?${query}`);
  const nonce = providerUrl.searchParams.get('nonce');
  const idToken = await createToken({ ...claims, aud: 'riffle', nonce });
  apple.server.service.once('beforeResponse', ({ body }) => (body.id_token = idToken));
  const appUrl = await followRedirect(await followRedirect(providerUrl));
  return appUrl.searchParams;
}

function signAsProvider(payload) {
  return apple.server.issuer.buildToken({
    scopesOrTransform: (_header, tokenPayload) => Object.assign(tokenPayload, payload),
  });
}

describe('platform sign-in', () => {
  it("creates an account with the provider's name and no handle", async () => {
    const response = await signInWithApple();

    expect(response.body.user).toMatchObject({
      displayName: 'Sam Rivera',
      handle: null,
      signInMethod: 'apple',
    });
  });

  it('opens the same account for the same subject', async () => {
    const firstResponse = await signInWithApple();

    const secondResponse = await signInWithApple();

    expect(secondResponse.body.user.id).toBe(firstResponse.body.user.id);
  });

  it('does not merge with a password account of the same address', async () => {
    const passwordUser = await createTestUser(server, { email: claims.email });

    const response = await signInWithApple();

    expect([response.status, response.body.user.id === passwordUser.id]).toEqual([200, false]);
  });

  it('keeps its account apart from a later sign-up with the same address', async () => {
    const providerUser = await createTestUser(server, { signInMethod: 'apple' });
    const credentials = { email: providerUser.email, password: 'correct horse' };

    const response = await server.api.post('/auth/signup').send(credentials).expect(200);

    expect(response.body.user.id).not.toBe(providerUser.id);
  });

  it("returns the app's state with the code", async () => {
    const result = await authorizeWithProvider(server, 'apple');

    expect(result.state).toBe(APP_STATE);
  });

  it("takes the name from Apple's form post", async () => {
    const callbackUrl = await visitProvider(server, 'apple', codeVerifier);
    const body = new URLSearchParams(callbackUrl.search);
    body.set('user', JSON.stringify({ name: { firstName: 'Ana', lastName: 'Silva' } }));
    const appUrl = await followRedirect(`${server.url}/auth/oauth/callback`, {
      method: 'POST',
      body,
    });

    const response = await server.api
      .post('/auth/oauth')
      .send({ code: appUrl.searchParams.get('code'), codeVerifier });

    expect(response.body.user.displayName).toBe('Ana Silva');
  });

  it('tells the app when the user declines', async () => {
    const callbackUrl = await visitProvider(server, 'apple', codeVerifier);
    callbackUrl.searchParams.set('error', 'user_cancelled_authorize');

    const appUrl = await followRedirect(callbackUrl);

    expect(appUrl.href).toBe(`riffle://oauth?error=access_denied&state=${APP_STATE}`);
  });

  it('lists only the configured providers', async () => {
    const response = await server.api.get('/about');

    expect(response.body.signInProviders).toEqual(['apple']);
  });
});

describe('the ID token', () => {
  it('is accepted when every claim is right', async () => {
    const result = await authorizeWithIdToken(signAsProvider);

    expect(result.has('code')).toBe(true);
  });

  it.each([
    ['issuer', { iss: 'https://other.example' }],
    ['audience', { aud: 'other-client' }],
    ['nonce', { nonce: 'other-nonce' }],
    ['expiry', { exp: 1_000_000_000 }],
  ])('is refused with a wrong %s', async (_claimName, changedClaims) => {
    const result = await authorizeWithIdToken((payload) =>
      signAsProvider({ ...payload, ...changedClaims }),
    );

    expect([result.get('code'), result.get('error')]).toEqual([null, 'server_error']);
  });

  it('is refused with a wrong signature', async () => {
    const { privateKey } = await generateKeyPair('RS256');

    const result = await authorizeWithIdToken(async (payload) => {
      const genuineToken = await signAsProvider(payload);
      return new SignJWT(decodeJwt(genuineToken))
        .setProtectedHeader(decodeProtectedHeader(genuineToken))
        .sign(privateKey);
    });

    expect([result.get('code'), result.get('error')]).toEqual([null, 'server_error']);
  });
});

describe("the app's code", () => {
  it('is refused the second time', async () => {
    const grant = await authorizeWithProvider(server, 'apple');
    await server.api.post('/auth/oauth').send(grant);

    const response = await server.api.post('/auth/oauth').send(grant);

    expect([response.status, response.body.code]).toEqual([401, 'provider_sign_in_failed']);
  });

  it('is refused with another verifier', async () => {
    const { code } = await authorizeWithProvider(server, 'apple');

    const response = await server.api.post('/auth/oauth').send({ code, codeVerifier });

    expect(response.status).toBe(401);
  });

  it('is refused after 2 minutes', async () => {
    server.setNow('2027-01-01T12:00Z');
    const grant = await authorizeWithProvider(server, 'apple');
    server.setNow('2027-01-01T12:02Z');

    const response = await server.api.post('/auth/oauth').send(grant);

    expect(response.status).toBe(401);
  });
});

describe('the browser routes', () => {
  it.each([
    ['a redirect address that is not ours', { redirect_uri: 'other://oauth' }],
    ['a redirect address that only starts like ours', { redirect_uri: 'riffle://oauth.example' }],
    ['a provider that is not configured', { provider: 'google' }],
    ['a plain code challenge', { code_challenge_method: 'plain' }],
  ])('refuse %s', async (_description, changes) => {
    const query = { ...buildAuthorizationQuery('apple', codeVerifier), ...changes };

    const response = await server.api.get('/auth/oauth/authorize').query(query);

    expect(response.status).toBe(400);
  });

  it('refuse a callback that was already used', async () => {
    const callbackUrl = await visitProvider(server, 'apple', codeVerifier);
    await followRedirect(callbackUrl);

    const response = await server.api.get(callbackUrl.pathname + callbackUrl.search);

    expect(response.status).toBe(401);
  });
});

describe('createIdentityProviders', () => {
  const { DATABASE_URL } = server.context.config;

  it("signs Apple's client secret with the configured key", async () => {
    const { privateKey, publicKey } = generateKeyPairSync('ec', { namedCurve: 'P-256' });
    const config = parseConfig({
      DATABASE_URL,
      APPLE_CLIENT_ID: 'app.riffle.signin',
      APPLE_TEAM_ID: 'TEAM',
      APPLE_KEY_ID: 'KEY',
      APPLE_PRIVATE_KEY: privateKey.export({ type: 'pkcs8', format: 'pem' }),
    });

    const clientSecret = await createIdentityProviders(config).apple.getClientSecret();

    expect(await jwtVerify(clientSecret, publicKey)).toMatchObject({
      protectedHeader: { alg: 'ES256', kid: 'KEY' },
      payload: { iss: 'TEAM', sub: 'app.riffle.signin', aud: 'https://appleid.apple.com' },
    });
  });

  it('names the setting that a half-configured provider lacks', () => {
    const config = parseConfig({ DATABASE_URL, GOOGLE_CLIENT_ID: 'client' });

    expect(() => createIdentityProviders(config)).toThrow('GOOGLE_CLIENT_SECRET');
  });
});
