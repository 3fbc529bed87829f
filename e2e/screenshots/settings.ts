import { captureScreen } from '../support/capture-screen';
import { expect, test } from '../support/fixtures';
import { createUser } from '../support/users';

test('settings', async ({ openApp }) => {
  const page = await openApp(await createUser({ displayName: 'Maya' }), '/settings');
  await expect(page.getByText(/^Synced/)).toBeVisible();
  await captureScreen(page, 'top');

  await page.getByRole('button', { name: 'Review pace' }).click();
  await captureScreen(page, 'review-pace');
  await page.getByRole('radio', { name: 'Relaxed' }).click();

  await page.getByRole('button', { name: 'Delete account' }).scrollIntoViewIfNeeded();
  await captureScreen(page, 'bottom');

  await page.getByRole('button', { name: 'Sign out' }).click();
  await expect(page.getByText('Sign out?')).toBeVisible();
  await captureScreen(page, 'sign-out');
  await page.getByRole('button', { name: 'Cancel' }).click();

  await page.getByRole('button', { name: 'Change password' }).click();
  await captureScreen(page, 'change-password');
  await page.getByRole('button', { name: 'Back' }).click();

  await page.getByRole('button', { name: 'Delete account' }).click();
  await captureScreen(page, 'delete-account');
  await page.getByRole('textbox', { name: 'Your password' }).fill('incorrect');
  await page.getByRole('button', { name: 'Delete my account' }).click();
  await page.getByRole('button', { name: 'Delete for good' }).click();
  await expect(page.getByText("That isn't your password.")).toBeVisible();
  await captureScreen(page, 'delete-account-refused');
  await page.getByRole('button', { name: 'Back' }).click();

  await page.context().setOffline(true);
  await page.getByRole('button', { name: 'Sync now' }).click();
  await captureScreen(page, 'offline');
});

test('reporting and blocking', async ({ openApp }) => {
  const { user: person } = await createUser({ displayName: 'Victor Hale' });
  const page = await openApp(await createUser(), `/people/${person.id}`);

  await page.getByRole('button', { name: 'More' }).click();
  await page.getByRole('button', { name: 'Report' }).click();
  await page.getByRole('radio', { name: 'Spam or a scam' }).click();
  await captureScreen(page, 'report');
  await page.getByRole('button', { name: 'Send report' }).click();

  await page.getByRole('button', { name: 'More' }).click();
  await page.getByRole('button', { name: 'Block' }).click();
  await captureScreen(page, 'block');
  await page.getByRole('button', { name: 'Block' }).click();
  await expect(page.getByText('Victor Hale is blocked')).toBeVisible();

  await page.goto('/settings/blocked');
  await expect(page.getByText('Victor Hale')).toBeVisible();
  await captureScreen(page, 'blocked-people');

  await page.getByRole('button', { name: 'Unblock' }).click();
  await expect(page.getByText("You haven't blocked anyone")).toBeVisible();
  await captureScreen(page, 'blocked-people-empty');
});
