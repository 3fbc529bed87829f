import { unwrapResponse } from '@/services/api/client';

import { expect, test } from './support/fixtures';
import { CHOICE_CARD, createLiveGroup } from './support/live-group';
import type { TestUser } from './support/users';

async function getXp({ api }: TestUser): Promise<number> {
  return (await unwrapResponse(api.GET('/me'))).xp;
}

test('acceptance check 11: three members see the same card, and the results after 30 s', async ({
  openApp,
}) => {
  const { maya, jonas, aiko, groupId } = await createLiveGroup([CHOICE_CARD]);
  const hostPage = await openApp(maya, `/groups/${groupId}`);
  const jonasPage = await openApp(jonas, '/library');
  const aikoPage = await openApp(aiko, '/progress');
  const pages = [hostPage, jonasPage, aikoPage];

  await hostPage.getByRole('button', { name: 'Start a live session' }).click();
  await hostPage.getByRole('button', { name: 'Open the lobby' }).click();
  await jonasPage.getByRole('button', { name: 'Join' }).click();
  await aikoPage.getByRole('button', { name: 'Join' }).click();
  await expect(hostPage.getByText('3 in the lobby')).toBeVisible();
  const startTime = performance.now();
  await hostPage.getByRole('button', { name: 'Start', exact: true }).click();

  await expect(hostPage.getByTestId('card-option')).toHaveCount(4);
  const hostOptions = await hostPage.getByTestId('card-option').allTextContents();
  for (const page of pages) {
    await expect(page.getByText(CHOICE_CARD.prompt)).toBeVisible();
    await expect(page.getByTestId('card-option')).toHaveText(hostOptions);
  }
  await hostPage.getByRole('button', { name: 'Nucleolus' }).click();
  await jonasPage.getByRole('button', { name: 'Rough ER' }).click();
  await expect(aikoPage.getByText('2 of 3 have answered')).toBeVisible();

  await expect(hostPage.getByText('This round')).toBeVisible({ timeout: 60_000 });
  expect(performance.now() - startTime).toBeGreaterThanOrEqual(30_000);
  for (const page of pages) {
    await expect(page.getByLabel(/, Nucleolus, [\d.]+ s, /)).toBeVisible();
    await expect(page.getByLabel(/, Rough ER, [\d.]+ s, /)).toBeVisible();
    await expect(page.getByText('No answer')).toBeVisible();
  }
  expect(await Promise.all([maya, jonas, aiko].map(getXp))).toEqual([10, 3, 0]);
});
