import { expect, it } from 'vitest';

import { fakeContentProcessor } from '../../dev/fake-content-processor';
import { createTestUser } from '../../test/factories';
import { postSource, runAllTasks } from '../../test/source-factories';
import { startTestServer } from '../../test/test-server';

const VIDEO = { kind: 'video', url: 'https://www.videos.example/lecture', deckTitle: undefined };

const contentProcessor = {
  ...fakeContentProcessor,
  fetchTranscript: async (url) => ({
    ...(await fakeContentProcessor.fetchTranscript(url)),
    title: 'Inside the cell',
  }),
};
const server = await startTestServer({ adapters: { contentProcessor } });

async function getDeckTitle(user, deckId) {
  return (await user.api.get(`/decks/${deckId}`)).body.title;
}

it("names a new deck after the video's site until the video is read", async () => {
  const user = await createTestUser(server);

  const { deckId } = await postSource(user, VIDEO);

  expect(await getDeckTitle(user, deckId)).toBe('videos.example');
});

it('names a new deck after the video', async () => {
  const user = await createTestUser(server);
  const { deckId } = await postSource(user, VIDEO);

  await runAllTasks(server);

  expect(await getDeckTitle(user, deckId)).toBe('Inside the cell');
});

it('keeps a deck title that the user chose', async () => {
  const user = await createTestUser(server);
  const { deckId } = await postSource(user, { ...VIDEO, deckTitle: 'Biology' });

  await runAllTasks(server);

  expect(await getDeckTitle(user, deckId)).toBe('Biology');
});
