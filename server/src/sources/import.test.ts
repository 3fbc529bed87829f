import { describe, expect, it, vi } from 'vitest';

import { serveSamples } from '../../dev/content';
import { createTestUser, type TestUser } from '../../test/factories';
import { startLoopbackSite } from '../../test/loopback-site';
import { buildPagePhoto, buildPdf, drawScan, drawText, SAMPLE_NOTE } from '../../test/sample-files';
import { getSource, listCards, postSource, uploadFile } from '../../test/source-factories';
import { startTestServer } from '../../test/test-server';

const site = await startLoopbackSite();
site.app.use(serveSamples);
const server = await startTestServer({
  environment: { SERVER_ROLE: 'all', VIDEO_TRUSTED_ORIGINS: site.origin },
});
const [, , , BOUNDARIES_TEXT = '', , EARTHQUAKES_TEXT = ''] = SAMPLE_NOTE.split('\n\n');

async function importAndWait(user: TestUser, fields: object) {
  const { id } = await postSource(user, fields);
  return vi.waitUntil(
    async () => {
      const source = await getSource(user, id);
      return ['ready', 'failed'].includes(source.status) && source;
    },
    { timeout: 55_000, interval: 100 },
  );
}

describe('importing with the real queue, threads and generator', () => {
  it('acceptance check 2: turns a 2,000-character note into a new deck of 5 to 40 cards', async () => {
    const user = await createTestUser(server);

    const source = await importAndWait(user, { kind: 'note', text: SAMPLE_NOTE.padEnd(2_000) });

    const { body: deck } = await user.api.get(`/decks/${source.deckId}`);
    expect(source.status).toBe('ready');
    expect(deck.cardCount).toBeGreaterThanOrEqual(5);
    expect(deck.cardCount).toBeLessThanOrEqual(40);
  });

  it('acceptance check 3: refuses a 100-character note and creates no deck', async () => {
    const user = await createTestUser(server);
    const note = { kind: 'note', deckTitle: 'Geology', text: SAMPLE_NOTE.slice(0, 100) };

    const response = await user.api.post('/sources').send(note);

    expect(response.body).toEqual({ code: 'not_enough_content', message: 'Not enough content' });
    expect((await user.api.get('/decks')).body.decks).toEqual([]);
  });

  it('reads a text page and a scanned page of one PDF, and locates each card', async () => {
    const user = await createTestUser(server);
    const scan = await buildPagePhoto(drawText(EARTHQUAKES_TEXT));
    const pdf = await buildPdf([drawText(BOUNDARIES_TEXT), drawScan(scan)]);

    const source = await importAndWait(user, {
      kind: 'pdf',
      mediaKeys: [await uploadFile(user, pdf)],
    });

    const cards = await listCards(user, source.deckId);
    expect(source.extractedText).toBe(`${BOUNDARIES_TEXT}\n\n${EARTHQUAKES_TEXT}`);
    expect(cards[0]?.pageNumber).toBe(1);
    expect(cards.at(-1)?.pageNumber).toBe(2);
  });

  it('turns the captions of a video page into cards with times', async () => {
    const user = await createTestUser(server);
    const url = `${site.origin}/samples/video-with-captions.html`;

    const source = await importAndWait(user, { kind: 'video', url });

    const cards = await listCards(user, source.deckId);
    expect(source).toMatchObject({ status: 'ready', name: 'The water cycle' });
    expect(cards.find((card) => /^transpiration$/i.test(card.concept))?.seconds).toBe(21);
  });

  it('fails a video without captions with "No transcript available"', async () => {
    const user = await createTestUser(server);
    const url = `${site.origin}/samples/video-without-captions.html`;

    const source = await importAndWait(user, { kind: 'video', url });

    expect(source).toMatchObject({
      status: 'failed',
      failureCode: 'no_transcript',
      error: 'No transcript available',
    });
  });
});
