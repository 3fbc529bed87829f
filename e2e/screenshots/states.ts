import { captureScreen } from '../support/capture-screen';
import { API_URL } from '../support/environment';
import { expect, test } from '../support/fixtures';
import { createUser } from '../support/users';

const UNKNOWN_ID = '00000000-0000-4000-8000-999999999999';

const LIST_PATHS = {
  activity: '/activity',
  blocked: '/settings/blocked',
  chats: '/friends?section=chats',
  groups: '/friends?section=groups',
  ranking: '/ranking',
};

const RESOURCE_PATHS = {
  conversation: `/chats/${UNKNOWN_ID}`,
  friend: `/people/${UNKNOWN_ID}`,
  live: `/live/${UNKNOWN_ID}`,
  'shared-deck': `/shared-decks/${UNKNOWN_ID}`,
  source: `/sources/${UNKNOWN_ID}`,
};

function isDataRequest({ origin, pathname }: URL): boolean {
  return origin === API_URL && !['/health', '/me'].includes(pathname);
}

for (const [screenName, path] of Object.entries({ ...LIST_PATHS, ...RESOURCE_PATHS })) {
  test(`${screenName} while the server is slow, then fails`, async ({ openApp }) => {
    const page = await openApp(await createUser({ displayName: 'Ada' }), '/favicon.ico');
    await page.route(isDataRequest, () => undefined);
    await page.goto(path);
    await expect(page.getByRole('progressbar', { name: 'Loading' }).last()).toBeVisible();
    await captureScreen(page, `${screenName}-loading`);

    await page.route(isDataRequest, (route) => route.fulfill({ status: 500 }));
    await page.reload();
    await expect(page.getByRole('button', { name: 'Retry' }).last()).toBeVisible();
    await captureScreen(page, `${screenName}-error`);
  });
}

test('unknown ids', async ({ openApp }) => {
  const page = await openApp(await createUser({ displayName: 'Ada' }), '/favicon.ico');
  for (const [screenName, path] of Object.entries(RESOURCE_PATHS)) {
    await page.goto(path);
    await expect(page.getByText('Not available')).toBeVisible();
    await captureScreen(page, `${screenName}-refused`);
  }
});
