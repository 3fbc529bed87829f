import { MAX_DISPLAY_NAME_LENGTH, type SignInProvider } from '@riffle/domain';
import { addMinutes } from 'date-fns';
import { eq } from 'drizzle-orm';
import { z } from 'zod';

import type { ServerContext } from '../../context';
import { ApiError } from '../../http/api-error';
import { createRandomToken, hashToken } from '../secrets';
import { authorizationCodes, authorizationRequests, type VerifiedIdentity } from '../tables';
import type { IdentityProvider } from './identity-providers';
import { exchangeProviderCode, verifyIdToken } from './provider-client';
import type { AuthorizationGrant, AuthorizationInput, CallbackInput } from './schemas';

export const CALLBACK_PATH = '/auth/oauth/callback';

const REQUEST_LIFETIME_MINUTES = 15;
const CODE_LIFETIME_MINUTES = 2;
/** What Google and Apple report when the user declines. */
const CANCELLATION_ERRORS = ['access_denied', 'user_cancelled_authorize'];

type AuthorizationRequest = typeof authorizationRequests.$inferSelect;

const appleUserSchema = z.object({
  name: z.object({ firstName: z.string(), lastName: z.string() }).partial().optional(),
});

function getProvider(context: ServerContext, name: SignInProvider): IdentityProvider {
  const provider = context.identityProviders[name];
  if (!provider) throw new ApiError('invalid_input', `provider "${name}" is not configured`);
  return provider;
}

/** Spaces become `%20`: Apple does not read `+` as a space. */
function buildUrl(baseUrl: string | URL, parameters: Record<string, string>): string {
  return `${baseUrl}?${new URLSearchParams(parameters).toString().replaceAll('+', '%20')}`;
}

function readAppleName(userJson: string): string {
  const { name } = appleUserSchema.parse(JSON.parse(userJson));
  return [name?.firstName, name?.lastName].filter(Boolean).join(' ');
}

/** Stores the app's request and returns the provider's address to send the browser to. */
export async function startAuthorization(
  context: ServerContext,
  input: AuthorizationInput,
  serverUrl: string,
): Promise<string> {
  if (!context.config.APP_REDIRECT_URIS.includes(input.redirect_uri)) {
    throw new ApiError('invalid_input', 'redirect_uri is not listed in APP_REDIRECT_URIS');
  }
  const provider = getProvider(context, input.provider);
  const state = createRandomToken();
  const nonce = createRandomToken();
  const callbackUrl = `${serverUrl}${CALLBACK_PATH}`;

  await context.database.insert(authorizationRequests).values({
    stateHash: hashToken(state),
    provider: input.provider,
    nonce,
    callbackUrl,
    appRedirectUri: input.redirect_uri,
    appState: input.state,
    codeChallenge: input.code_challenge,
    expiresAt: addMinutes(context.getNow(), REQUEST_LIFETIME_MINUTES),
  });

  return buildUrl(new URL(provider.authorizationUrl, serverUrl), {
    ...provider.authorizationParameters,
    client_id: provider.clientId,
    redirect_uri: callbackUrl,
    response_type: 'code',
    state,
    nonce,
  });
}

async function verifyCallback(
  context: ServerContext,
  request: AuthorizationRequest,
  callback: CallbackInput,
): Promise<VerifiedIdentity> {
  if (!callback.code) throw new Error('The callback has no code');
  const provider = getProvider(context, request.provider);
  const tokens = await exchangeProviderCode(provider, callback.code, request.callbackUrl);
  const claims = await verifyIdToken(provider, tokens.id_token, request.nonce);
  const name = callback.user ? readAppleName(callback.user) : claims.name;

  return {
    provider: request.provider,
    issuer: provider.issuer,
    subject: claims.sub,
    email: claims.email,
    displayName: [...name.trim()].slice(0, MAX_DISPLAY_NAME_LENGTH).join(''),
    refreshToken: provider.revocationUrl ? tokens.refresh_token : undefined,
  };
}

async function createAppCode(
  context: ServerContext,
  request: AuthorizationRequest,
  callback: CallbackInput,
): Promise<{ code: string } | { error: string }> {
  if (CANCELLATION_ERRORS.includes(callback.error ?? '')) return { error: 'access_denied' };
  try {
    const code = createRandomToken();
    await context.database.insert(authorizationCodes).values({
      codeHash: hashToken(code),
      codeChallenge: request.codeChallenge,
      identity: await verifyCallback(context, request, callback),
      expiresAt: addMinutes(context.getNow(), CODE_LIFETIME_MINUTES),
    });
    return { code };
  } catch (error) {
    // The browser still returns to the app, which words the failure.
    context.logger.warn({ err: error, provider: request.provider }, 'Platform sign-in failed');
    return { error: 'server_error' };
  }
}

/** Handles the provider's callback and returns the app's address, with a code or an error. */
export async function completeAuthorization(
  context: ServerContext,
  callback: CallbackInput,
): Promise<string> {
  const [request] = await context.database
    .delete(authorizationRequests)
    .where(eq(authorizationRequests.stateHash, hashToken(callback.state)))
    .returning();
  if (!request) throw new ApiError('provider_sign_in_failed', 'state is unknown or used');

  const isExpired = request.expiresAt <= context.getNow();
  const result = isExpired ? { error: 'expired' } : await createAppCode(context, request, callback);
  return buildUrl(request.appRedirectUri, { ...result, state: request.appState });
}

/** Any attempt uses the code up, also one with a wrong `codeVerifier`. */
export async function redeemGrant(
  { database, getNow }: ServerContext,
  { code, codeVerifier }: AuthorizationGrant,
): Promise<VerifiedIdentity> {
  const [storedCode] = await database
    .delete(authorizationCodes)
    .where(eq(authorizationCodes.codeHash, hashToken(code)))
    .returning();
  if (storedCode?.codeChallenge !== hashToken(codeVerifier) || storedCode.expiresAt <= getNow()) {
    throw new ApiError('provider_sign_in_failed', 'code is invalid or codeVerifier does not match');
  }
  return storedCode.identity;
}
