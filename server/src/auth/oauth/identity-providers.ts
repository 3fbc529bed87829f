import { createPrivateKey } from 'node:crypto';

import type { SignInProvider } from '@riffle/domain';
import { createRemoteJWKSet, SignJWT, type JWTVerifyGetKey } from 'jose';

import type { Config } from '../../config';

/** An OpenID Connect provider, used with the authorization code flow. */
export interface IdentityProvider {
  /** The issuer under which identities are stored. */
  issuer: string;
  /** Other spellings of `issuer` that ID tokens may carry. */
  issuerAliases?: string[];
  authorizationUrl: string;
  authorizationParameters: Record<string, string>;
  tokenUrl: string;
  /** Set when the provider expects the refresh token to be revoked on account deletion. */
  revocationUrl?: string;
  getSigningKey: JWTVerifyGetKey;
  clientId: string;
  getClientSecret: () => Promise<string>;
}

export type IdentityProviders = Partial<Record<SignInProvider, IdentityProvider>>;

const APPLE_ISSUER = 'https://appleid.apple.com';

function requireSetting(config: Config, name: keyof Config): string {
  const value = config[name];
  if (typeof value !== 'string') throw new Error(`${name} is required with its client id`);
  return value;
}

function createGoogleProvider(config: Config, clientId: string): IdentityProvider {
  const clientSecret = requireSetting(config, 'GOOGLE_CLIENT_SECRET');
  return {
    issuer: 'https://accounts.google.com',
    issuerAliases: ['accounts.google.com'],
    authorizationUrl: 'https://accounts.google.com/o/oauth2/v2/auth',
    authorizationParameters: { scope: 'openid email profile', prompt: 'select_account' },
    tokenUrl: 'https://oauth2.googleapis.com/token',
    getSigningKey: createRemoteJWKSet(new URL('https://www.googleapis.com/oauth2/v3/certs')),
    clientId,
    getClientSecret: async () => clientSecret,
  };
}

function createAppleProvider(config: Config, clientId: string): IdentityProvider {
  const teamId = requireSetting(config, 'APPLE_TEAM_ID');
  const keyId = requireSetting(config, 'APPLE_KEY_ID');
  const privateKey = createPrivateKey(requireSetting(config, 'APPLE_PRIVATE_KEY'));
  return {
    issuer: APPLE_ISSUER,
    authorizationUrl: `${APPLE_ISSUER}/auth/authorize`,
    // Apple accepts these scopes only with `form_post`.
    authorizationParameters: { scope: 'name email', response_mode: 'form_post' },
    tokenUrl: `${APPLE_ISSUER}/auth/token`,
    revocationUrl: `${APPLE_ISSUER}/auth/revoke`,
    getSigningKey: createRemoteJWKSet(new URL(`${APPLE_ISSUER}/auth/keys`)),
    clientId,
    getClientSecret: () =>
      new SignJWT()
        .setProtectedHeader({ alg: 'ES256', kid: keyId })
        .setIssuer(teamId)
        .setSubject(clientId)
        .setAudience(APPLE_ISSUER)
        .setIssuedAt()
        .setExpirationTime('5 minutes')
        .sign(privateKey),
  };
}

/** Returns the providers whose client id is set. Throws when their other settings are missing. */
export function createIdentityProviders(config: Config): IdentityProviders {
  const { APPLE_CLIENT_ID, GOOGLE_CLIENT_ID } = config;
  return {
    apple: APPLE_CLIENT_ID ? createAppleProvider(config, APPLE_CLIENT_ID) : undefined,
    google: GOOGLE_CLIENT_ID ? createGoogleProvider(config, GOOGLE_CLIENT_ID) : undefined,
  };
}
