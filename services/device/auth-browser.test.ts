import { addEventListener } from 'expo-linking';
import { openAuthSessionAsync } from 'expo-web-browser';

import { redirectSystemPath } from '@/app/+native-intent';

import { deviceAuthBrowser } from './auth-browser';

jest.mock('expo-linking', () => ({ addEventListener: jest.fn(() => ({ remove: jest.fn() })) }));
jest.mock('expo-web-browser', () => ({ openAuthSessionAsync: jest.fn() }));
jest.useFakeTimers();

const REDIRECT_URL = 'riffle://oauth?code=abc';

function openBrowser(result) {
  jest.mocked(openAuthSessionAsync).mockResolvedValue(result);
  return deviceAuthBrowser.open('https://api.test/auth/oauth/authorize');
}

describe('deviceAuthBrowser', () => {
  it('resolves to the redirect', async () => {
    expect(await openBrowser({ type: 'success', url: REDIRECT_URL })).toBe(REDIRECT_URL);
  });

  it('resolves to null when the user cancels', async () => {
    expect(await openBrowser({ type: 'cancel' })).toBeNull();
  });

  it('resolves to a redirect that arrives as a link just after a dismissal', async () => {
    const pendingUrl = openBrowser({ type: 'dismiss' });
    const [, onLink] = jest.mocked(addEventListener).mock.lastCall;
    setTimeout(() => onLink({ url: REDIRECT_URL }), 200);

    await jest.advanceTimersByTimeAsync(1_000);

    expect(await pendingUrl).toBe(REDIRECT_URL);
  });
});

describe('redirectSystemPath', () => {
  it.each([
    [REDIRECT_URL, false, null],
    [REDIRECT_URL, true, '/'],
    ['riffle://people/1', false, 'riffle://people/1'],
  ])('maps %s (initial: %s) to %s', (path, initial, expectedPath) => {
    expect(redirectSystemPath({ path, initial })).toBe(expectedPath);
  });
});
