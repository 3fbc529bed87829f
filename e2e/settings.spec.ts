import { json } from 'node:stream/consumers';

import { createDeckWithCards } from './support/feed';
import { expect, test } from './support/fixtures';
import { createUser } from './support/users';

test("the data export is a JSON file with the user's cards", async ({ openApp }) => {
  const learner = await createUser();
  const card = { type: 'flash', prompt: 'Où est le noyau ?', answer: 'Dans la cellule' } as const;
  await createDeckWithCards(learner, { title: 'Biologie' }, [card]);
  const page = await openApp(learner, '/settings');
  const pendingDownload = page.waitForEvent('download');

  await page.getByRole('button', { name: /^Export my data/ }).click();

  const content = await json(await (await pendingDownload).createReadStream());
  expect(content).toMatchObject({ tables: { cards: [{ prompt: card.prompt }] } });
});
