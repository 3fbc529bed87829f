import { expect, test } from './support/fixtures';
import { createLiveGroup } from './support/live-group';

test("a message appears on another member's open conversation", async ({ openApp }) => {
  const { maya, jonas, conversationId } = await createLiveGroup([]);
  const senderPage = await openApp(maya, `/chats/${conversationId}`);
  const recipientPage = await openApp(jonas, `/chats/${conversationId}`);
  await expect(recipientPage.getByText('Say hello')).toBeVisible();

  await senderPage.getByRole('textbox', { name: 'Message' }).fill('Live round at 7?');
  await senderPage.getByRole('button', { name: 'Send' }).click();

  await expect(recipientPage.getByText('Live round at 7?')).toBeVisible();
  await expect(senderPage.getByText('Sent', { exact: true })).toBeVisible();
});
