import { act, screen } from '@testing-library/react-native';
import { renderRouter } from 'expo-router/testing-library';

import { useSessionStore } from '@/hooks/auth/useSessionStore';
import { ServicesContext } from '@/hooks/useServices';
import type { Services } from '@/services/services';
import { saveSession } from '@/services/session/session-storage';

import { type ApiFake, createApiFake } from './api-fake';
import { FEED_NOW } from './feed-data';
import { createTestServices } from './test-services';

const STARTUP_STEP_COUNT = 5;

interface RenderAppOptions {
  initialUrl?: string;
  /** Pass a fake to fill it before the app's first request. */
  fake?: ApiFake;
  services?: Partial<Services>;
  /** Signed in as `fake.auth.user` unless false. */
  isSignedIn?: boolean;
  /** The phone's time at launch; by default `FEED_NOW`, never the machine's time. */
  now?: Date | number;
}

export interface RenderedApp {
  fake: ApiFake;
  services: Services;
  getPathname(): string;
  /** Closes the app and launches it again with the same storage. */
  restart(initialUrl?: string): Promise<void>;
}

/** Advances the fake timers and lets the resulting promises and renders finish. */
export async function advanceTime(milliseconds: number): Promise<void> {
  await act(() => jest.advanceTimersByTimeAsync(milliseconds));
}

async function launchApp(services: Services, initialUrl: string): Promise<() => string> {
  const { getPathname } = renderRouter('./app', {
    initialUrl,
    wrapper: ({ children }) => <ServicesContext value={services}>{children}</ServicesContext>,
  });
  // Restoring the session, opening the account and redirecting each take a render.
  for (let step = 0; step < STARTUP_STEP_COUNT; step += 1) await advanceTime(0);
  return getPathname;
}

/** Renders the real routes on fake timers, over in-memory SQLite and the API fake. */
export async function renderApp(options: RenderAppOptions = {}): Promise<RenderedApp> {
  const { initialUrl = '/', fake = createApiFake(), isSignedIn = true, now = FEED_NOW } = options;
  const services = { ...createTestServices(fake), ...options.services };
  jest.useFakeTimers({ now });
  if (isSignedIn) {
    await saveSession(services.tokenStorage, { token: 'test-token', user: fake.auth.user });
  }

  return {
    fake,
    services,
    getPathname: await launchApp(services, initialUrl),
    async restart(restartUrl = '/') {
      await screen.unmountAsync();
      useSessionStore.setState(useSessionStore.getInitialState());
      await launchApp(services, restartUrl);
    },
  };
}
