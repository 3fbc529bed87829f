import { jwtVerify } from 'jose';
import { z } from 'zod';

import type { IdentityProvider } from './identity-providers';

const REQUEST_TIMEOUT_MS = 10_000;
const CLOCK_TOLERANCE_SECONDS = 60;

const tokenResponseSchema = z.object({
  id_token: z.string(),
  refresh_token: z.string().optional(),
});

const claimsSchema = z.object({
  sub: z.string().min(1),
  nonce: z.string(),
  email: z.string().toLowerCase().default(''),
  name: z.string().default(''),
});

async function postForm(
  provider: IdentityProvider,
  url: string,
  fields: Record<string, string>,
): Promise<Response> {
  const client = { client_id: provider.clientId, client_secret: await provider.getClientSecret() };
  const response = await fetch(url, {
    method: 'POST',
    body: new URLSearchParams({ ...client, ...fields }),
    signal: AbortSignal.timeout(REQUEST_TIMEOUT_MS),
  });
  if (!response.ok) throw new Error(`POST ${url} returned status ${response.status}`);
  return response;
}

export async function exchangeProviderCode(
  provider: IdentityProvider,
  code: string,
  callbackUrl: string,
): Promise<z.output<typeof tokenResponseSchema>> {
  const fields = { grant_type: 'authorization_code', code, redirect_uri: callbackUrl };
  const response = await postForm(provider, provider.tokenUrl, fields);
  return tokenResponseSchema.parse(await response.json());
}

/** Throws unless the signature, issuer, audience, expiry and nonce of `idToken` are all right. */
export async function verifyIdToken(
  provider: IdentityProvider,
  idToken: string,
  expectedNonce: string,
): Promise<z.output<typeof claimsSchema>> {
  const { payload } = await jwtVerify(idToken, provider.getSigningKey, {
    algorithms: ['RS256'],
    issuer: [provider.issuer, ...(provider.issuerAliases ?? [])],
    audience: provider.clientId,
    requiredClaims: ['exp'],
    clockTolerance: CLOCK_TOLERANCE_SECONDS,
  });
  const claims = claimsSchema.parse(payload);
  if (claims.nonce !== expectedNonce) throw new Error('The nonce claim differs from the request');
  return claims;
}

export async function revokeRefreshToken(
  provider: IdentityProvider,
  refreshToken: string,
): Promise<void> {
  if (!provider.revocationUrl) return;
  const fields = { token: refreshToken, token_type_hint: 'refresh_token' };
  await postForm(provider, provider.revocationUrl, fields);
}
