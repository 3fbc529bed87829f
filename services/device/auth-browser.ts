import { addEventListener } from 'expo-linking';
import { openAuthSessionAsync } from 'expo-web-browser';

import { AUTH_REDIRECT_URI } from '@/constants/links';

export interface AuthBrowser {
  /** Must be listed in the server's `APP_REDIRECT_URIS`. */
  redirectUri: string;
  /** Resolves to the address at `redirectUri` that ends the flow, or null if the user leaves. */
  open(url: string): Promise<string | null>;
}

const LATE_REDIRECT_TIMEOUT_MS = 1_000;

async function openAuthSession(url: string): Promise<string | null> {
  let redirectUrl: string | null = null;
  const subscription = addEventListener('url', (event) => {
    if (event.url.startsWith(AUTH_REDIRECT_URI)) redirectUrl = event.url;
  });

  try {
    const result = await openAuthSessionAsync(url, AUTH_REDIRECT_URI);
    if (result.type === 'success') return result.url;
    // Android can report `dismiss` just before it delivers a successful redirect as a link.
    if (result.type === 'dismiss') {
      await new Promise((resolve) => setTimeout(resolve, LATE_REDIRECT_TIMEOUT_MS));
    }
    return redirectUrl;
  } finally {
    subscription.remove();
  }
}

export const deviceAuthBrowser: AuthBrowser = {
  redirectUri: AUTH_REDIRECT_URI,
  open: openAuthSession,
};
