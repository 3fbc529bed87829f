import type { Page } from '@playwright/test';

interface ReactFiber {
  return: ReactFiber | null;
  alternate: ReactFiber | null;
  stateNode: unknown;
  memoizedProps: { allowFontScaling?: boolean; maxFontSizeMultiplier?: number } | null;
}

/** Makes `useWindowDimensions` report `fontScale`, through dev/preview-font-scale.ts. */
export async function reportFontScale(page: Page, fontScale: number): Promise<void> {
  await page.evaluate((scale) => {
    localStorage.setItem('preview.fontScale', String(scale));
    window.visualViewport?.dispatchEvent(new Event('resize'));
  }, fontScale);
}

/**
 * Enlarges each text as a phone does. react-native-web drops `allowFontScaling` and
 * `maxFontSizeMultiplier`, so they are read from the React components that render the element.
 */
export async function zoomText(page: Page, fontScale: number): Promise<void> {
  await page.evaluate((scale) => {
    const selector = 'div[dir]:not(:has(div)), h1[dir], input, textarea';
    for (const element of document.querySelectorAll<HTMLElement>(selector)) {
      const [mountedFiber, currentProps] = ['__reactFiber', '__reactProps'].map(
        (prefix) => Object.entries(element).find(([key]) => key.startsWith(prefix))?.[1],
      ) as [ReactFiber | undefined, unknown];
      // After every second render, the mounted fiber holds the previous props.
      const isCurrent = mountedFiber?.memoizedProps === currentProps;
      let fiber = (isCurrent ? mountedFiber : mountedFiber?.alternate)?.return;
      let zoom = scale;
      for (; fiber && !(fiber.stateNode instanceof Element); fiber = fiber.return) {
        const { allowFontScaling = true, maxFontSizeMultiplier } = fiber.memoizedProps ?? {};
        zoom = Math.min(zoom, allowFontScaling ? (maxFontSizeMultiplier ?? scale) : 1);
      }
      element.style.zoom = String(zoom);
    }
  }, fontScale);
}
