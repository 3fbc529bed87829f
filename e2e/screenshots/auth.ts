import type { Page } from '@playwright/test';

import { captureScreen } from '../support/capture-screen';
import { expect, test } from '../support/fixtures';
import { createUniqueHandle, createUser, TEST_PASSWORD } from '../support/users';

async function submitForm(page: Page, buttonName: string, fields: Record<string, string>) {
  for (const [name, value] of Object.entries(fields)) {
    await page.getByRole('textbox', { name }).fill(value);
  }
  await page.getByRole('button', { name: buttonName, exact: true }).click();
}

test('signing in', async ({ openApp }) => {
  const page = await openApp(null);
  await expect(page.getByRole('button', { name: 'Sign in with Apple' })).toBeVisible();
  await captureScreen(page, 'sign-in');

  await submitForm(page, 'Sign in', { 'E-mail': 'maya@' });
  await captureScreen(page, 'sign-in-invalid');

  await submitForm(page, 'Sign in', { 'E-mail': 'maya@example.com', Password: 'incorrect' });
  await expect(page.getByText("don't match")).toBeVisible();
  await captureScreen(page, 'sign-in-refused');

  await page.getByRole('button', { name: 'Forgot password?' }).click();
  await captureScreen(page, 'forgot-password');

  await submitForm(page, 'Send code', { 'E-mail': `${createUniqueHandle()}@example.com` });
  await submitForm(page, 'Set password and sign in', {
    Code: '12345678',
    'New password': TEST_PASSWORD,
  });
  await expect(page.getByText('That code is wrong')).toBeVisible();
  await captureScreen(page, 'reset-password');
});

test('creating an account', async ({ openApp }) => {
  const page = await openApp(null, '/create-account');
  await expect(page.getByText('Create your account')).toBeVisible();
  await captureScreen(page, 'create-account');

  const credentials = { 'E-mail': 'maya@example.com', Password: TEST_PASSWORD };
  await submitForm(page, 'Create account', credentials);
  await expect(page.getByText('already has an account')).toBeVisible();
  await captureScreen(page, 'email-taken');

  await page.context().setOffline(true);
  await submitForm(page, 'Create account', credentials);
  await expect(page.getByText("You're offline")).toBeVisible();
  await captureScreen(page, 'offline');
  await page.context().setOffline(false);

  const email = `${createUniqueHandle()}@example.com`;
  await submitForm(page, 'Create account', { 'E-mail': email, Password: TEST_PASSWORD });
  await expect(page.getByText('Pick your handle')).toBeVisible();
  await captureScreen(page, 'choose-handle');

  const { user } = await createUser();
  await submitForm(page, 'Continue', { Handle: String(user.handle) });
  await expect(page.getByText('That handle is taken')).toBeVisible();
  await captureScreen(page, 'handle-taken');
});

test('an ended session', async ({ openApp }) => {
  const testUser = await createUser();
  await testUser.api.POST('/auth/logout');
  const page = await openApp(testUser);
  await expect(page.getByText('Please sign in again')).toBeVisible();
  await captureScreen(page, 'session-expired');
});

test('an unknown link', async ({ openApp }) => {
  const page = await openApp(null, '/no/such/page');
  await expect(page.getByText('This page is gone')).toBeVisible();
  await captureScreen(page, 'not-found');
});
