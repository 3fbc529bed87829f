import { act, fireEvent, screen, within } from '@testing-library/react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { createApiFake } from './api-fake';
import type { FakeStudyData } from './api-fake/study';
import { buildSyncedDeck } from './local-data';
import { advanceTime, renderApp, type RenderedApp } from './render-app';

// expo-router's test library mocks Reanimated, and the carousel does not page on that mock.
jest.dontMock('react-native-reanimated');

const PAGE_TURN_MS = 400;

type RenderOptions = Omit<NonNullable<Parameters<typeof renderApp>[0]>, 'fake'>;

/** Gives the pager the size that a phone would measure. */
export async function layOutPager(height = 600): Promise<void> {
  fireEvent(await screen.findByTestId('feed-pager'), 'layout', {
    nativeEvent: { layout: { x: 0, y: 0, width: 390, height } },
  });
  await advanceTime(50);
}

/** Opens the app on an account that owns `deck-1` and has `study` on the server. */
export async function renderFeed(
  study: Partial<FakeStudyData>,
  options: RenderOptions = {},
): Promise<RenderedApp> {
  const fake = createApiFake();
  Object.assign(fake.study, { decks: [buildSyncedDeck({ ownerId: fake.auth.user.id })] }, study);
  const app = await renderApp({ ...options, fake });
  await layOutPager();
  return app;
}

export function getCurrentPage(): ReturnType<typeof within> {
  return within(screen.getByTestId('feed-current-page'));
}

/** Plays the gesture, which starts the page's animation. */
export function flingPager(direction: 'up' | 'down'): void {
  const sign = direction === 'up' ? -1 : 1;
  const release = { translationY: sign * 200, velocityY: sign * 1_000 };
  act(() =>
    fireGestureHandler(getByGestureTestId('rnrc-gesture-handler'), [{}, {}, release, release]),
  );
}

export async function swipePager(direction: 'up' | 'down' = 'up'): Promise<void> {
  flingPager(direction);
  await advanceTime(PAGE_TURN_MS);
  // The carousel mounts an appended page on the following frames.
  await advanceTime(50);
}
