import { createRemoteJWKSet } from 'jose';
import { OAuth2Server, type MutableToken } from 'oauth2-mock-server';

import type { IdentityProvider } from '../src/auth/oauth/identity-providers';

export interface LocalIdentityProvider {
  provider: IdentityProvider;
  server: OAuth2Server;
}

/** Starts an OpenID provider that approves every request at once, with `claims` in the ID token. */
export async function startLocalIdentityProvider(
  issuer: string,
  claims: { sub: string; email: string; name: string },
): Promise<LocalIdentityProvider> {
  const server = new OAuth2Server();
  await server.issuer.keys.generate('RS256');
  await server.start(0, '127.0.0.1');
  // Identities are stored by issuer, so it must not change with the port.
  server.issuer.url = issuer;
  server.service.on('beforeTokenSigning', ({ payload }: MutableToken) => {
    Object.assign(payload, claims);
  });

  const url = `http://127.0.0.1:${server.address().port}`;
  const provider = {
    issuer,
    authorizationUrl: `${url}/authorize`,
    authorizationParameters: { scope: 'openid email profile' },
    tokenUrl: `${url}/token`,
    revocationUrl: `${url}/revoke`,
    getSigningKey: createRemoteJWKSet(new URL(`${url}/jwks`)),
    clientId: 'riffle',
    getClientSecret: async () => 'local',
  };
  return { provider, server };
}
