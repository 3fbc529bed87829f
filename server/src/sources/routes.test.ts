import { randomUUID } from 'node:crypto';

import { beforeEach, describe, expect, it, vi } from 'vitest';

import { buildFixedCards, fakeContentProcessor } from '../../dev/fake-content-processor';
import {
  buildCardContent,
  createTestDeck,
  createTestUser,
  type TestUser,
} from '../../test/factories';
import {
  buildBlankImage,
  buildPdf,
  buildSilentRecording,
  drawText,
  SAMPLE_NOTE,
} from '../../test/sample-files';
import {
  getSource,
  importSource,
  listCards,
  listQueuedTasks,
  postSource,
  runAllTasks,
  runQueuedTasks,
  type SourceBody,
  uploadFile,
} from '../../test/source-factories';
import { startTestServer } from '../../test/test-server';
import { ExtractionError } from '../extraction/extraction-error';
import { GenerationError } from '../generation/generation-error';
import { processTask } from './tasks/job-handlers';

const processor = { ...fakeContentProcessor };
const server = await startTestServer({ adapters: { contentProcessor: processor } });
const NOTE = { kind: 'note', text: SAMPLE_NOTE };
const VIDEO_WITHOUT_CAPTIONS = { kind: 'video', url: 'https://videos.example/without-captions' };
let user: TestUser;

beforeEach(async () => {
  vi.restoreAllMocks();
  await runAllTasks(server);
  user = await createTestUser(server);
});

async function getXp(): Promise<number> {
  return (await user.api.get('/me')).body.xp;
}

async function buildPhotoFields(pageCount: number): Promise<object> {
  const mediaKey = await uploadFile(user, await buildBlankImage());
  return { kind: 'photo', mediaKeys: Array(pageCount).fill(mediaKey) };
}

async function uploadPdf(pageCount: number): Promise<string[]> {
  const pages = Array.from({ length: pageCount }, (_, index) => {
    return drawText(`Topic ${'ABC'.charAt(index)}. ${SAMPLE_NOTE.slice(19, 300)}`);
  });
  return [await uploadFile(user, await buildPdf(pages, { margin: 150 }))];
}

async function regenerateSource(source: SourceBody, body: object = {}): Promise<SourceBody> {
  await user.api.post(`/sources/${source.id}/regenerate`).send(body).expect(200);
  await runAllTasks(server);
  return getSource(user, source.id);
}

describe('POST /sources', () => {
  it('creates one source and one deck when a request is repeated with its id', async () => {
    const fields = { ...NOTE, id: randomUUID() };

    await Promise.all([postSource(user, fields), postSource(user, fields)]);

    expect((await user.api.get('/decks')).body.decks).toHaveLength(1);
    expect((await user.api.get('/sources')).body.sources).toHaveLength(1);
  });

  it.each([
    ['a note over 50,000 characters', { kind: 'note', text: 'a'.repeat(50_001) }],
    ['a URL that is not http', { kind: 'video', url: 'ftp://videos.example/a.vtt' }],
    ['11 photos', { kind: 'photo', mediaKeys: Array.from({ length: 11 }, () => randomUUID()) }],
    ['both deckId and deckTitle', { ...NOTE, deckId: randomUUID() }],
  ])('refuses %s', async (_description, fields) => {
    const response = await user.api.post('/sources').send({ deckTitle: 'Geology', ...fields });

    expect(response.body.code).toBe('invalid_input');
  });

  it("refuses another user's deck", async () => {
    const deck = await createTestDeck(server, await createTestUser(server));

    const response = await user.api.post('/sources').send({ ...NOTE, deckId: deck.id });

    expect(response.body.code).toBe('not_owner');
  });

  it("refuses another user's mediaKey", async () => {
    const fields = { ...(await buildPhotoFields(1)), deckTitle: 'Geology' };
    const otherUser = await createTestUser(server);

    const response = await otherUser.api.post('/sources').send(fields);

    expect(response.body.code).toBe('not_owner');
  });

  it('refuses a photo given as a PDF', async () => {
    const fields = { ...(await buildPhotoFields(1)), kind: 'pdf', deckTitle: 'Geology' };

    const response = await user.api.post('/sources').send(fields);

    expect(response.body.code).toBe('file_unsupported');
  });

  it('refuses a PDF of 201 pages without a page range', async () => {
    const fields = { kind: 'pdf', mediaKeys: await uploadPdf(201), deckTitle: 'Geology' };

    const response = await user.api.post('/sources').send(fields);

    expect(response.body.code).toBe('pdf_too_many_pages');
  });

  it('refuses a page range that ends after the last page', async () => {
    const fields = { kind: 'pdf', mediaKeys: await uploadPdf(3), deckTitle: 'Geology' };
    const pageRange = { firstPage: 2, lastPage: 4 };

    const response = await user.api.post('/sources').send({ ...fields, pageRange });

    expect(response.body.code).toBe('page_range_invalid');
  });

  it('reads only the pages of the page range', async () => {
    const pageRange = { firstPage: 2, lastPage: 2 };

    const source = await importSource(server, user, {
      kind: 'pdf',
      mediaKeys: await uploadPdf(3),
      pageRange,
    });

    expect(source.extractedText.match(/Topic \w/g)).toEqual(['Topic B']);
  });
});

describe('reading sources', () => {
  it.each([
    ['get', ''],
    ['post', '/retry'],
    ['post', '/regenerate'],
    ['delete', ''],
  ] as const)('refuses %s /sources/:id%s to another user', async (method, suffix) => {
    const { id } = await postSource(user, NOTE);
    const otherUser = await createTestUser(server);

    const response = await otherUser.api[method](`/sources/${id}${suffix}`);

    expect(response.body.code).toBe('not_owner');
  });

  it('hides the sources of a public deck from other users', async () => {
    const deck = await createTestDeck(server, user, { visibility: 'public' });
    const otherUser = await createTestUser(server);

    const response = await otherUser.api.get('/sources').query({ deckId: deck.id });

    expect(response.body.code).toBe('not_owner');
  });

  it('lists running and failed sources when no deck is given', async () => {
    await importSource(server, user, NOTE);
    await importSource(server, user, VIDEO_WITHOUT_CAPTIONS);
    await postSource(user, NOTE);

    const { body } = await user.api.get('/sources');

    expect(body.sources).toMatchObject([{ status: 'failed' }, { status: 'generating' }]);
  });

  it('reports how many pages have been recognised', async () => {
    const { id } = await postSource(user, await buildPhotoFields(5));

    await runQueuedTasks(server);

    expect((await getSource(user, id)).progress).toEqual({ unit: 'pages', completed: 2, total: 5 });
  });
});

describe('processing', () => {
  it('awards 50 XP for the first source of a deck only', async () => {
    const first = await importSource(server, user, NOTE);

    const second = await importSource(server, user, { ...NOTE, deckId: first.deckId });

    expect([first.awardedXp, second.awardedXp, await getXp()]).toEqual([50, 0, 50]);
  });

  it('orders cards by their source, although the later source finishes first', async () => {
    const slowSource = await postSource(user, await buildPhotoFields(1));
    const fastSource = await postSource(user, { ...NOTE, deckId: slowSource.deckId });

    await runAllTasks(server);

    const cards = await listCards(user, slowSource.deckId);
    expect([cards[0]?.sourceId, cards.at(-1)?.sourceId]).toEqual([slowSource.id, fastSource.id]);
  });

  it('fails without cards or XP when the generator returns invalid cards twice', async () => {
    const invalidCards = buildFixedCards('not in the note');
    const generateCards = vi.spyOn(processor, 'generateCards').mockResolvedValue(invalidCards);

    const source = await importSource(server, user, NOTE);

    expect(generateCards).toHaveBeenCalledTimes(2);
    expect(source).toMatchObject({ failureCode: 'generation_failed', cardCount: 0 });
    expect(await getXp()).toBe(0);
  });

  it('saves one set of cards when an expired job runs beside its retry', async () => {
    const { deckId } = await postSource(user, NOTE);
    const [payload] = await listQueuedTasks(server);
    const runJob = () => processTask(server.context, payload!, { isLastAttempt: false });

    await Promise.all([runJob(), runJob()]);

    expect(await listCards(user, deckId)).toHaveLength(6);
  });

  it('finishes on a later attempt after a worker crashed in mid-job', async () => {
    vi.spyOn(processor, 'recognizeText').mockRejectedValueOnce(new Error('Worker exited'));
    const { id } = await postSource(user, await buildPhotoFields(1));
    await expect(runQueuedTasks(server)).rejects.toThrow('Worker exited');

    await runAllTasks(server);

    expect(await getSource(user, id)).toMatchObject({ status: 'ready', cardCount: 6 });
  });

  it('fails a source whose job has used up its attempts', async () => {
    const { id } = await postSource(user, NOTE);
    const [payload] = await listQueuedTasks(server);

    await processTask(server.context, payload!, { isLastAttempt: true });

    expect((await getSource(user, id)).failureCode).toBe('processing_failed');
  });

  it("queues only two of a user's twenty pages ahead of another user's page", async () => {
    await postSource(user, await buildPhotoFields(10));
    await postSource(user, await buildPhotoFields(10));
    user = await createTestUser(server);
    const { id } = await postSource(user, await buildPhotoFields(1));

    const taskCount = await runQueuedTasks(server);

    expect(taskCount).toBe(3);
    expect((await getSource(user, id)).progress?.completed).toBe(1);
  });

  it("goes on with a user's waiting source after the running one is deleted", async () => {
    const running = await postSource(user, await buildPhotoFields(2));
    const waiting = await postSource(user, await buildPhotoFields(1));
    const [payload] = await listQueuedTasks(server);
    await user.api.delete(`/decks/${running.deckId}`);

    await processTask(server.context, payload!, { isLastAttempt: false });

    await runAllTasks(server);
    expect((await getSource(user, waiting.id)).status).toBe('ready');
  });

  it('names unreadable text as the cause when recognition rejects the page', async () => {
    vi.spyOn(processor, 'recognizeText').mockResolvedValue({ lines: [], rejectedWordCount: 120 });

    const source = await importSource(server, user, await buildPhotoFields(1));

    expect(source.failureCode).toBe('text_unreadable');
  });

  it('uses the readable pages and lists the unreadable ones', async () => {
    const unreadablePage = { lines: [], rejectedWordCount: 120 };
    vi.spyOn(processor, 'recognizeText').mockResolvedValueOnce(unreadablePage);

    const source = await importSource(server, user, await buildPhotoFields(2));

    expect(source.status).toBe('ready');
    expect(source.unreadablePageNumbers).toHaveLength(1);
  });

  it('names unclear speech as the cause when a raw transcript yields no cards', async () => {
    const cues = [{ startSeconds: 0, endSeconds: 30, text: 'eyes belts in the '.repeat(20) }];
    vi.spyOn(processor, 'transcribeRecording').mockResolvedValue({ cues, rejectedWordCount: 0 });
    vi.spyOn(processor, 'generateCards').mockResolvedValue([]);
    const mediaKeys = [await uploadFile(user, buildSilentRecording(1))];

    const source = await importSource(server, user, { kind: 'audio', mediaKeys });

    expect(source.failureCode).toBe('speech_unclear');
  });

  it('adds up the parts of a recording', async () => {
    const mediaKey = await uploadFile(user, buildSilentRecording(1));

    const source = await importSource(server, user, {
      kind: 'audio',
      mediaKeys: [mediaKey, mediaKey],
    });

    expect(source.progress).toEqual({ unit: 'seconds', completed: 60, total: 60 });
  });

  it('transcribes only the first 120 minutes of a longer recording', async () => {
    vi.spyOn(processor, 'splitRecording').mockResolvedValue([
      { startSeconds: 0, endSeconds: 7_000 },
      { startSeconds: 7_000, endSeconds: 8_000 },
      { startSeconds: 8_000, endSeconds: 9_000 },
    ]);
    const transcribeRecording = vi.spyOn(processor, 'transcribeRecording');
    const mediaKeys = [await uploadFile(user, buildSilentRecording(1))];

    await importSource(server, user, { kind: 'audio', mediaKeys });

    const endTimes = transcribeRecording.mock.calls.map(([, range]) => range.endSeconds);
    expect(endTimes.toSorted()).toEqual([7_000, 7_200]);
  });
});

describe('POST /sources/:id/retry', () => {
  it('transcribes the kept recording once transcription is available', async () => {
    const failure = new ExtractionError('transcription_unavailable', 'No recognizer');
    vi.spyOn(processor, 'splitRecording').mockRejectedValueOnce(failure);
    const mediaKeys = [await uploadFile(user, buildSilentRecording(1))];
    const { id } = await importSource(server, user, { kind: 'audio', mediaKeys });

    await user.api.post(`/sources/${id}/retry`);

    await runAllTasks(server);
    expect(await getSource(user, id)).toMatchObject({ status: 'ready', failureCode: null });
  });

  it('does not extract again after a failure of the generator', async () => {
    const failure = new GenerationError('model_unavailable', 'Connection refused');
    vi.spyOn(processor, 'generateCards').mockRejectedValueOnce(failure);
    const { id } = await importSource(server, user, await buildPhotoFields(1));

    const response = await user.api.post(`/sources/${id}/retry`);

    expect(response.body.status).toBe('generating');
  });

  it('leaves a ready source alone', async () => {
    const { id } = await importSource(server, user, NOTE);

    const response = await user.api.post(`/sources/${id}/retry`);

    expect(response.body.status).toBe('ready');
  });
});

describe('POST /sources/:id/regenerate', () => {
  it('keeps the card ids, and so the review state, of concepts that remain', async () => {
    const source = await importSource(server, user, NOTE);
    const cardIds = (await listCards(user, source.deckId)).map((card) => card.id);

    await regenerateSource(source, { text: `Corrected. ${SAMPLE_NOTE}` });

    const cards = await listCards(user, source.deckId);
    expect(cards.map((card) => card.id)).toEqual(cardIds);
    expect(cards[0]?.excerpt).toMatch(/^Corrected/);
  });

  it('keeps an edited card, even with a new concept, and adds no second one', async () => {
    const source = await importSource(server, user, NOTE);
    const [card] = await listCards(user, source.deckId);
    await user.api
      .put(`/cards/${card!.id}`)
      .send(buildCardContent({ prompt: 'Mine?' }))
      .expect(200);

    await regenerateSource(source);

    const cards = await listCards(user, source.deckId);
    expect(cards).toHaveLength(6);
    expect(cards[0]?.prompt).toBe('Mine?');
  });

  it('does not bring back a card that the user deleted', async () => {
    const source = await importSource(server, user, NOTE);
    const [card] = await listCards(user, source.deckId);
    await user.api.delete(`/cards/${card!.id}`);

    const regenerated = await regenerateSource(source);

    expect(regenerated.cardCount).toBe(5);
  });

  it('removes the card of a concept that is gone', async () => {
    const source = await importSource(server, user, NOTE);
    vi.spyOn(processor, 'generateCards').mockResolvedValue(buildFixedCards(SAMPLE_NOTE).slice(1));

    const regenerated = await regenerateSource(source);

    expect(regenerated.cardCount).toBe(5);
  });

  it('brings back a concept that only an earlier regeneration removed', async () => {
    const source = await importSource(server, user, NOTE);
    vi.spyOn(processor, 'generateCards').mockResolvedValueOnce(
      buildFixedCards(SAMPLE_NOTE).slice(1),
    );
    await regenerateSource(source);

    const regenerated = await regenerateSource(source);

    expect(regenerated.cardCount).toBe(6);
  });

  it('awards no further XP', async () => {
    await regenerateSource(await importSource(server, user, NOTE));

    expect(await getXp()).toBe(50);
  });

  it('makes cards from a transcript pasted for a video without captions', async () => {
    const source = await importSource(server, user, VIDEO_WITHOUT_CAPTIONS);

    const regenerated = await regenerateSource(source, { text: SAMPLE_NOTE });

    expect(regenerated).toMatchObject({ status: 'ready', cardCount: 6, awardedXp: 50 });
  });

  it('keeps the stored text when the correction is too short', async () => {
    const { id } = await importSource(server, user, NOTE);

    const response = await user.api.post(`/sources/${id}/regenerate`).send({ text: 'Too short' });

    expect(response.body.code).toBe('not_enough_content');
    expect((await getSource(user, id)).extractedText).toBe(SAMPLE_NOTE);
  });

  it('refuses a source that is still running', async () => {
    const { id } = await postSource(user, NOTE);

    const response = await user.api.post(`/sources/${id}/regenerate`);

    expect(response.body.code).toBe('source_busy');
  });
});

describe('DELETE /sources/:id', () => {
  it('keeps the cards, without their excerpts', async () => {
    const { id, deckId } = await importSource(server, user, NOTE);

    await user.api.delete(`/sources/${id}`);

    const cards = await listCards(user, deckId);
    expect(cards).toMatchObject(Array(6).fill({ sourceId: null, excerpt: null }));
  });

  it('deletes the cards on request', async () => {
    const { id, deckId } = await importSource(server, user, NOTE);

    await user.api.delete(`/sources/${id}`).send({ deleteCards: true });

    expect(await listCards(user, deckId)).toEqual([]);
  });

  it('deletes the empty deck that was made for a failed source', async () => {
    const { id } = await importSource(server, user, VIDEO_WITHOUT_CAPTIONS);

    const response = await user.api.delete(`/sources/${id}`);

    expect(response.body).toEqual({ isDeckDeleted: true });
    expect((await user.api.get('/decks')).body.decks).toEqual([]);
  });

  it('keeps an empty deck that existed before the source', async () => {
    const deck = await createTestDeck(server, user);
    const { id } = await importSource(server, user, { ...VIDEO_WITHOUT_CAPTIONS, deckId: deck.id });

    const response = await user.api.delete(`/sources/${id}`);

    expect(response.body).toEqual({ isDeckDeleted: false });
  });
});
