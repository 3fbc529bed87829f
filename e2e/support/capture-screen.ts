import path from 'node:path';

import { AxeBuilder } from '@axe-core/playwright';
import { expect, type Page, test } from '@playwright/test';

import { REPOSITORY_ROOT } from './environment';
import { reportFontScale, zoomText } from './font-scale';

interface Viewport {
  width: number;
  height: number;
  insets: { top: number; bottom: number };
  fontScale: number;
}

const PHONE: Viewport = { width: 390, height: 844, insets: { top: 47, bottom: 34 }, fontScale: 1 };

const VIEWPORTS: Record<string, Viewport> = {
  phone: PHONE,
  small: { width: 320, height: 568, insets: { top: 20, bottom: 0 }, fontScale: 1 },
  tablet: { width: 820, height: 1180, insets: { top: 24, bottom: 20 }, fontScale: 1 },
  'large-text': { ...PHONE, fontScale: 2 },
};

const ANIMATION_DURATION_MS = 300;
const LAYOUT_DURATION_MS = 150;

/** Rules about the structure of a web page, which a phone app does not have. */
const WEB_PAGE_RULES = ['aria-hidden-focus', 'scrollable-region-focusable', 'link-in-text-block'];

/** react-native-web removes the role of a modal while another one covers it. */
const COVERED_MODAL_SELECTOR = '[aria-modal]:not([role])';

function getSelectedViewportNames(): string[] {
  const selection = process.env.VIEWPORTS ?? 'phone';
  return selection === 'all' ? Object.keys(VIEWPORTS) : selection.split(',');
}

async function applyViewport(page: Page, { width, height, insets, fontScale }: Viewport) {
  const session = await page.context().newCDPSession(page);
  await session.send('Emulation.setSafeAreaInsetsOverride', { insets });
  await page.setViewportSize({ width, height });
  await reportFontScale(page, fontScale);
  await page.waitForTimeout(LAYOUT_DURATION_MS);
  await zoomText(page, fontScale);
}

async function checkAccessibility(page: Page, screenName: string, viewportName: string) {
  const { violations } = await new AxeBuilder({ page })
    .withTags(['wcag2a', 'wcag2aa'])
    .disableRules(WEB_PAGE_RULES)
    .exclude(COVERED_MODAL_SELECTOR)
    .setLegacyMode()
    .analyze();
  const findings = violations.flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`));
  const message = `accessibility violations on "${screenName}" in viewport "${viewportName}"`;
  expect.soft(findings, message).toEqual([]);
}

/**
 * For each viewport in `VIEWPORTS`, writes `screenshots/<viewport>/<area>-<screenName>.png` and
 * checks accessibility.
 */
export async function captureScreen(page: Page, screenName: string): Promise<void> {
  const fileName = `${path.basename(test.info().file, '.ts')}-${screenName}.png`;

  await page.waitForTimeout(ANIMATION_DURATION_MS);
  for (const viewportName of getSelectedViewportNames()) {
    const viewport = VIEWPORTS[viewportName];
    if (!viewport) throw new Error(`VIEWPORTS names the unknown viewport "${viewportName}"`);
    await applyViewport(page, viewport);
    await page.waitForTimeout(ANIMATION_DURATION_MS);
    // The larger text can mount more elements, such as a card's scroll button.
    await zoomText(page, viewport.fontScale);
    await page.screenshot({
      path: path.join(REPOSITORY_ROOT, 'screenshots', viewportName, fileName),
    });
    if (!process.env.SKIP_AXE) await checkAccessibility(page, screenName, viewportName);
  }

  await applyViewport(page, PHONE);
}
