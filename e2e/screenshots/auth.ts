import { captureScreen } from '../support/capture-screen';
import { expect, test } from '../support/fixtures';
import { createUniqueHandle, TEST_PASSWORD } from '../support/users';

test('creating an account', async ({ openApp }) => {
  const page = await openApp(null);
  await expect(page.getByRole('button', { name: 'Create account' })).toBeVisible();
  await captureScreen(page, 'sign-in');

  await page.getByRole('button', { name: 'Create account' }).click();
  await page.getByRole('textbox', { name: 'E-mail' }).fill(`${createUniqueHandle()}@example.com`);
  await page.getByRole('textbox', { name: 'Password' }).fill(TEST_PASSWORD);
  await captureScreen(page, 'create-account');

  await page.getByRole('button', { name: 'Create account' }).click();
  await page.getByRole('textbox', { name: 'Handle' }).fill(createUniqueHandle());
  await captureScreen(page, 'choose-handle');
  await page.getByRole('button', { name: 'Continue' }).click();
  await expect(page.getByRole('tab', { name: 'Feed' })).toBeVisible();
  await page.reload();
  await expect(page.getByRole('tab', { name: 'Feed' })).toBeVisible();
  await captureScreen(page, 'tabs');
});
