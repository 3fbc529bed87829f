import { unwrapResponse } from '@/services/api/client';

import { getCurrentPage } from './support/feed';
import { expect, test } from './support/fixtures';
import { createUser } from './support/users';

test('an invited member studies a shared deck offline', async ({ openApp }) => {
  const [owner, member] = await Promise.all([createUser(), createUser()]);
  const deck = await unwrapResponse(
    owner.api.POST('/decks', { body: { title: 'Genetics', visibility: 'public' } }),
  );
  await owner.api.POST('/cards', {
    body: { deckId: deck.id, type: 'flash', prompt: 'What is an allele?', answer: 'A variant' },
  });
  const group = await unwrapResponse(owner.api.POST('/groups', { body: { name: 'Bio 101' } }));
  const params = { path: { id: group.id } };
  await owner.api.POST('/groups/{id}/decks', { params, body: { deckId: deck.id } });
  await owner.api.POST('/groups/{id}/invitations', {
    params,
    body: { handle: member.user.handle ?? '' },
  });
  const page = await openApp(member, '/friends');

  await page.getByRole('tab', { name: /Groups/ }).click();
  await page.getByRole('button', { name: 'Join' }).click();
  await page.getByRole('button', { name: /Genetics/ }).click();
  await page.getByRole('button', { name: 'Add to my feed' }).click();
  await page.getByRole('button', { name: 'Study this deck' }).click();
  await expect(getCurrentPage(page)).toContainText('What is an allele?');
  // The deck's sheet has a Close button of its own until it has slid away.
  await expect(page.getByRole('dialog')).toHaveCount(0);
  await page.context().setOffline(true);
  await page.getByRole('button', { name: 'Close', exact: true }).click();
  await page.getByRole('button', { name: 'Back' }).click();
  await page.getByRole('tab', { name: 'Feed' }).click();

  await expect(getCurrentPage(page)).toContainText('What is an allele?');
});
