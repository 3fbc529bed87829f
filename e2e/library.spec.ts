import { createDeckWithCards } from './support/feed';
import { expect, test } from './support/fixtures';
import { createUser } from './support/users';

test('acceptance check 12: a deleted deck is gone from Library and from the feed', async ({
  openApp,
}) => {
  const learner = await createUser();
  await createDeckWithCards(learner, { title: 'Cell Biology' }, [
    { type: 'flash', prompt: 'Do plant cells have walls?', answer: 'Yes' },
  ]);
  const page = await openApp(learner);
  await expect(page.getByText('Do plant cells have walls?').first()).toBeVisible();
  await page.getByRole('tab', { name: 'Library' }).click();
  await page.getByRole('button', { name: /Cell Biology/ }).click();

  await page.getByRole('button', { name: 'Deck options' }).click();
  await page.getByRole('button', { name: 'Delete deck' }).click();
  await page.getByRole('button', { name: 'Delete', exact: true }).click();

  await expect(page.getByText('No decks yet')).toBeVisible();
  await page.getByRole('tab', { name: 'Feed' }).click();
  await expect(page.getByText('Add your first material')).toBeVisible();
  await expect(page.getByText('Do plant cells have walls?')).toHaveCount(0);
});
