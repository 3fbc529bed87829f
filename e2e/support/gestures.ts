import type { Page } from '@playwright/test';

const STEP_COUNT = 10;
const STEP_SECONDS = 0.016;
const SWIPE_DISTANCE = 400;

/** Swipes through the middle of the screen. Follow it with `click()`: the next `tap()` is lost. */
export async function swipeScreen(page: Page, direction: 'up' | 'down'): Promise<void> {
  const session = await page.context().newCDPSession(page);
  const [x, centerY] = await page.evaluate(() => [innerWidth / 2, innerHeight / 2] as const);
  const distance = direction === 'up' ? -SWIPE_DISTANCE : SWIPE_DISTANCE;
  const startSeconds = Date.now() / 1000;

  // Explicit timestamps keep the gesture's velocity independent of the machine's load.
  for (let step = 0; step <= STEP_COUNT; step += 1) {
    await session.send('Input.dispatchTouchEvent', {
      type: step === 0 ? 'touchStart' : 'touchMove',
      touchPoints: [{ x, y: centerY + distance * (step / STEP_COUNT - 0.5) }],
      timestamp: startSeconds + step * STEP_SECONDS,
    });
  }
  await session.send('Input.dispatchTouchEvent', {
    type: 'touchEnd',
    touchPoints: [],
    timestamp: startSeconds + (STEP_COUNT + 1) * STEP_SECONDS,
  });
  await session.detach();
}
