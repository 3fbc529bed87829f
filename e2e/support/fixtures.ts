import { type BrowserContext, type Page, test as baseTest } from '@playwright/test';

import { API_URL, PREVIEW_URL } from './environment';
import type { TestUser } from './users';

export { expect } from '@playwright/test';

/** Opens the app at `path` on a phone of its own: signed in as `testUser`, or signed out. */
type OpenApp = (testUser: TestUser | null, path?: string) => Promise<Page>;

/** Chromium logs each failed request and socket, which the app handles itself. */
const NETWORK_LOG_PATTERN = /^(Failed to load resource|WebSocket connection to)/;

function buildStorageEntries(testUser: TestUser | null): { name: string; value: string }[] {
  const apiEntry = { name: 'preview.apiUrl', value: API_URL };
  if (!testUser) return [apiEntry];
  return [
    apiEntry,
    { name: 'preview.token', value: testUser.token },
    { name: 'session.user', value: JSON.stringify(testUser.user) },
  ];
}

function reportConsoleProblems(page: Page): void {
  page.on('pageerror', (error) => console.warn(`  page error: ${error.stack}`));
  page.on('console', (message) => {
    const isProblem = ['warning', 'error'].includes(message.type());
    if (isProblem && !NETWORK_LOG_PATTERN.test(message.text())) {
      console.warn(`  console ${message.type()}: ${message.text()}`);
    }
  });
}

export const test = baseTest.extend<{ openApp: OpenApp }>({
  openApp: async ({ browser }, provideFixture) => {
    const contexts: BrowserContext[] = [];

    await provideFixture(async (testUser, path = '/') => {
      const origins = [{ origin: PREVIEW_URL, localStorage: buildStorageEntries(testUser) }];
      const context = await browser.newContext({ storageState: { cookies: [], origins } });
      contexts.push(context);
      const page = await context.newPage();
      reportConsoleProblems(page);
      await page.goto(path);
      return page;
    });

    await Promise.all(contexts.map((context) => context.close()));
  },
});
