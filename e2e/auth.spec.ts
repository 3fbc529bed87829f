import { expect, test } from './support/fixtures';
import { createUniqueHandle, createUser, TEST_PASSWORD } from './support/users';

test('a new user creates an account, picks a handle and reaches the empty feed', async ({
  openApp,
}) => {
  const handle = createUniqueHandle();
  const page = await openApp(null);

  await page.getByRole('button', { name: 'Create account' }).click();
  // The sign-in screen has fields of the same names.
  await expect(page.getByText('Create your account')).toBeVisible();
  await page.getByRole('textbox', { name: 'E-mail' }).fill(`${handle}@example.com`);
  await page.getByRole('textbox', { name: 'Password' }).fill(TEST_PASSWORD);
  await page.getByRole('button', { name: 'Create account' }).click();
  await page.getByRole('textbox', { name: 'Handle' }).fill(handle);
  await page.getByRole('button', { name: 'Continue' }).click();

  await expect(page.getByText('Add your first material')).toBeVisible();
});

test('a link opens after signing in', async ({ openApp }) => {
  const { user } = await createUser();
  const { user: person } = await createUser({ displayName: 'Linked Person' });
  const page = await openApp(null, `/people/${person.id}`);

  await page.getByRole('textbox', { name: 'E-mail' }).fill(user.email);
  await page.getByRole('textbox', { name: 'Password' }).fill(TEST_PASSWORD);
  await page.getByRole('button', { name: 'Sign in', exact: true }).click();

  await expect(page.getByRole('heading', { name: 'Linked Person' })).toBeVisible();
});

test('an account made with Apple is deleted by signing in to Apple again', async ({ openApp }) => {
  const page = await openApp(null, '/settings/delete-account');
  await page.getByRole('button', { name: 'Sign in with Apple' }).click();
  await page.getByRole('textbox', { name: 'Handle' }).fill(createUniqueHandle());
  await page.getByRole('button', { name: 'Continue' }).click();

  await page.getByRole('button', { name: 'Delete my account' }).click();
  await page.getByRole('button', { name: 'Delete for good' }).click();

  await expect(page.getByText('Your account has been deleted.')).toBeVisible();
});
