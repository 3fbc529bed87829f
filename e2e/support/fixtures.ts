import { type BrowserContext, expect, type Page, test as baseTest } from '@playwright/test';

import { API_URL, PREVIEW_URL } from './environment';
import type { TestUser } from './users';

export { expect };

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

function subscribeToConsoleProblems(page: Page, listener: (problem: string) => void): void {
  page.on('pageerror', (error) => listener(`page error: ${error.stack}`));
  page.on('console', (message) => {
    const isProblem = ['warning', 'error'].includes(message.type());
    if (isProblem && !NETWORK_LOG_PATTERN.test(message.text())) {
      listener(`console ${message.type()}: ${message.text()}`);
    }
  });
}

export const test = baseTest.extend<{ openApp: OpenApp }>({
  openApp: async ({ browser }, provideFixture) => {
    const contexts: BrowserContext[] = [];
    const consoleProblems: string[] = [];

    await provideFixture(async (testUser, path = '/') => {
      const origins = [{ origin: PREVIEW_URL, localStorage: buildStorageEntries(testUser) }];
      const context = await browser.newContext({ storageState: { cookies: [], origins } });
      contexts.push(context);
      const page = await context.newPage();
      subscribeToConsoleProblems(page, (problem) => consoleProblems.push(problem));
      await page.goto(path);
      return page;
    });

    await Promise.all(contexts.map((context) => context.close()));
    expect(consoleProblems, 'console warnings, console errors and page errors').toEqual([]);
  },
});
