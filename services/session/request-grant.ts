import type { SignInProvider } from '@riffle/domain';
import { AuthRequest } from 'expo-auth-session';

import { ApiError } from '@/lib/api-error';
import type { ApiClient } from '@/services/api/client';
import type { Schemas } from '@/services/api/types';
import type { Services } from '@/services/services';

/**
 * Has the user sign in to `provider` in the browser, with the server as the authorization
 * endpoint. Resolves to null if the user declines or closes the browser.
 */
export async function requestGrant(
  { apiUrl, authBrowser }: Services,
  api: ApiClient,
  provider: SignInProvider,
): Promise<Schemas['AuthorizationGrant'] | null> {
  // Without a connection this throws, where the browser would show its own error page.
  await api.GET('/health');

  const request = new AuthRequest({
    clientId: 'riffle',
    redirectUri: authBrowser.redirectUri,
    extraParams: { provider },
  });
  const authorizationEndpoint = `${apiUrl}/auth/oauth/authorize`;
  const url = await request.makeAuthUrlAsync({ authorizationEndpoint });
  const redirectUrl = await authBrowser.open(url);
  if (redirectUrl === null) return null;

  const result = request.parseReturnUrl(redirectUrl);
  if (result.type === 'success' && result.params.code && request.codeVerifier) {
    return { code: result.params.code, codeVerifier: request.codeVerifier };
  }
  if (result.type === 'error' && result.error?.code === 'access_denied') return null;
  throw new ApiError('unauthorized', `The ${provider} sign-in returned no valid code`, {
    code: 'provider_sign_in_failed',
  });
}
