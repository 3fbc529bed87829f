import { act, fireEvent, screen } from '@testing-library/react-native';

import { createApiFake, FakeApiError } from '@/test/api-fake';
import { buildSource } from '@/test/api-fake/import';
import { createTestFiles, createTestPickers, createTestRecorder } from '@/test/capture-services';
import { buildSyncedCard, buildSyncedDeck } from '@/test/local-data';
import { advanceTime, renderApp } from '@/test/render-app';
import { pressButton, typeInto } from '@/test/user-actions';

const PDF_DOCUMENT = { uri: 'book', name: 'Book.pdf', byteCount: 1000 };

async function submitNote(text) {
  await typeInto('Your note', text);
  await pressButton('Make cards');
}

function listSourceRequests(fake) {
  // The list of sources is read from the same path, without a body.
  return fake.listBodies('/sources').filter(Boolean);
}

describe('note', () => {
  it('opens the deck when the job is ready', async () => {
    const app = await renderApp({ initialUrl: '/import/note' });
    await submitNote('Cell Biology\nCells divide.');

    Object.assign(app.fake.import.sources[0], { status: 'ready', deckId: 'deck-1', cardCount: 12 });
    await advanceTime(1000);

    expect(app.getPathname()).toBe('/decks/deck-1');
  });

  it("offers to check the job's own cards", async () => {
    const { fake } = await renderApp({ initialUrl: '/import/note' });
    await submitNote('Cells divide.');
    const [source] = fake.import.sources;
    fake.study.decks = [buildSyncedDeck({ ownerId: fake.auth.user.id })];
    fake.study.cards = [
      buildSyncedCard({ id: 'earlier', prompt: 'What is cytosol?' }),
      buildSyncedCard({ id: 'generated', prompt: 'What is mitosis?', sourceId: source.id }),
    ];
    Object.assign(source, { status: 'ready', deckId: 'deck-1', cardCount: 1 });
    await advanceTime(1000);

    await pressButton('Check');

    expect(await screen.findByRole('checkbox')).toHaveTextContent(/^What is mitosis\?/);
  });

  it('announces a job that finishes after the user left', async () => {
    const { fake } = await renderApp({ initialUrl: '/import/note' });
    await submitNote('Cells divide.');
    await pressButton('Back to the feed');

    Object.assign(fake.import.sources[0], { status: 'ready', cardCount: 12, awardedXp: 50 });
    await advanceTime(2500);

    expect(await screen.findByText('12 cards are ready. +50 XP')).toBeOnTheScreen();
  });

  it('shows a running job in the empty feed', async () => {
    await renderApp({ initialUrl: '/import/note' });
    await submitNote('Cells divide.');

    await pressButton('Back to the feed');

    expect(await screen.findByText('Almost there')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: /^Cells divide/ })).toBeOnTheScreen();
  });

  it('keeps text that is entered before the stored draft has loaded', async () => {
    await renderApp({ initialUrl: '/import' });
    fireEvent.press(await screen.findByRole('button', { name: /^Write a note/ }));

    await typeInto('Your note', 'Cells divide.');
    await advanceTime(300);

    expect(screen.getByLabelText('Your note')).toHaveDisplayValue('Cells divide.');
  });

  it('keeps the draft of a rejected note across a restart', async () => {
    const app = await renderApp({ initialUrl: '/import/note' });
    app.fake.fail('post', '/sources', new FakeApiError(422, 'not_enough_content'));
    await submitNote('Too short');

    await app.restart('/import/note');

    expect(await screen.findByDisplayValue('Too short')).toBeOnTheScreen();
  });

  it('sends the same id when a failed request is repeated', async () => {
    const { fake } = await renderApp({ initialUrl: '/import/note' });
    fake.fail('post', '/sources', new FakeApiError(500, 'internal_error'));
    await submitNote('Cells divide.');

    await pressButton('Make cards');

    const [firstRequest, secondRequest] = listSourceRequests(fake);
    expect(secondRequest.id).toBe(firstRequest.id);
  });
});

describe('camera permission', () => {
  const pickers = createTestPickers({
    isCameraBlocked: async () => true,
    pickDocument: async () => PDF_DOCUMENT,
  });

  it('acceptance check 9: a denied camera is explained, with a link to the settings', async () => {
    const { services } = await renderApp({ initialUrl: '/import', services: { pickers } });
    await pressButton(/^Photo/);
    expect(screen.getByText("Riffle can't use your camera")).toBeOnTheScreen();

    await pressButton('Open Settings');

    expect(services.systemSettings.open).toHaveBeenCalledTimes(1);
  });

  it('acceptance check 9: a PDF can be imported while the camera is denied', async () => {
    const media = {
      mediaKey: 'key',
      kind: 'pdf',
      byteCount: 1000,
      pdf: { pageCount: 3, chapters: [] },
    };
    const files = createTestFiles({
      uploadFile: async () => ({ status: 200, body: JSON.stringify(media) }),
    });
    const { fake } = await renderApp({ initialUrl: '/import', services: { pickers, files } });
    await pressButton(/^PDF/);
    await pressButton('Choose a PDF');

    await pressButton('Make cards');

    expect(listSourceRequests(fake)).toMatchObject([
      { kind: 'pdf', mediaKeys: ['key'], deckTitle: 'Book' },
    ]);
  });
});

describe('PDF', () => {
  it('opens the new deck while its chapters are still being read', async () => {
    const chapters = [
      { title: 'Cells', firstPage: 1, lastPage: 20 },
      { title: 'Genes', firstPage: 21, lastPage: 120 },
    ];
    const media = { mediaKey: 'key', kind: 'pdf', pdf: { pageCount: 120, chapters } };
    const files = createTestFiles({
      uploadFile: async () => ({ status: 200, body: JSON.stringify(media) }),
    });
    const pickers = createTestPickers({ pickDocument: async () => PDF_DOCUMENT });
    const { fake } = await renderApp({ initialUrl: '/import/pdf', services: { pickers, files } });
    await pressButton('Choose a PDF');
    fake.study.decks = [buildSyncedDeck({ ownerId: fake.auth.user.id, title: 'New deck of Book' })];

    await pressButton('Make cards');

    expect(await screen.findByText('New deck of Book')).toBeOnTheScreen();
  });

  it('says when the system cannot deliver the picked file', async () => {
    const pickers = createTestPickers({ pickDocument: () => Promise.reject(new Error('No copy')) });
    await renderApp({ initialUrl: '/import/pdf', services: { pickers } });

    await pressButton('Choose a PDF');

    expect(await screen.findByText(/^That PDF couldn't be opened/)).toBeOnTheScreen();
  });

  it('says "You\'re offline" at once, although the system would wait for a connection', async () => {
    const pickers = createTestPickers({ pickDocument: async () => PDF_DOCUMENT });
    const files = createTestFiles({ uploadFile: () => new Promise(() => undefined) });
    const { fake } = await renderApp({ initialUrl: '/import/pdf', services: { pickers, files } });
    act(() => fake.setOnline(false));

    await pressButton('Choose a PDF');

    expect(await screen.findByRole('button', { name: 'Retry' })).toBeOnTheScreen();
    // The banner and the reason for the failure.
    expect(screen.getAllByText("You're offline")).toHaveLength(2);
  });
});

describe('photos', () => {
  const pickers = createTestPickers({ pickPhotos: async () => ['first', 'second'] });

  it('uploads the pages in the order that the user set', async () => {
    const { fake } = await renderApp({ initialUrl: '/import/photo', services: { pickers } });
    await pressButton('Choose from my photos');
    await pressButton('Page 2');
    await pressButton('Move earlier');

    await pressButton('Make cards');

    expect(listSourceRequests(fake)).toMatchObject([
      { mediaKeys: ['media-second', 'media-first'] },
    ]);
  });

  it('repeats a failed upload on Retry', async () => {
    const uploadFile = jest
      .fn(createTestFiles().uploadFile)
      .mockRejectedValueOnce(new Error('Reset'));
    const services = { pickers, files: createTestFiles({ uploadFile }) };
    const { fake } = await renderApp({ initialUrl: '/import/photo', services });
    await pressButton('Choose from my photos');
    await pressButton('Make cards');

    await pressButton('Retry');

    expect(listSourceRequests(fake)).toHaveLength(1);
  });
});

describe('recording', () => {
  it('keeps a recording that was finished offline', async () => {
    const app = await renderApp({ initialUrl: '/import/record' });
    await pressButton('Start recording');
    act(() => app.fake.setOnline(false));
    await pressButton('Finish and make cards');

    await app.restart('/library');

    expect(await screen.findByText('Waiting for a connection')).toBeOnTheScreen();
  });

  it('explains a denied microphone', async () => {
    const recorder = { ...createTestRecorder(), requestPermission: async () => false };
    await renderApp({ initialUrl: '/import/record', services: { recorder } });

    await pressButton('Start recording');

    expect(screen.getByText("Riffle can't use your microphone")).toBeOnTheScreen();
  });
});

it('makes cards from a transcript that is pasted for a video without captions', async () => {
  const fake = createApiFake();
  fake.import.sources.push(
    buildSource({ id: 'video-1', kind: 'video', status: 'failed', failureCode: 'no_transcript' }),
  );
  await renderApp({ initialUrl: '/sources/video-1', fake });
  await pressButton('Paste the transcript');
  await typeInto('Text', 'Today: mitosis.');

  await pressButton('Make cards');

  expect(fake.requests).toContainEqual({
    method: 'post',
    path: '/sources/video-1/regenerate',
    body: { text: 'Today: mitosis.' },
  });
});

it("asks before replacing a ready source's cards", async () => {
  const fake = createApiFake();
  fake.import.sources.push(buildSource({ id: 'note-1', status: 'ready' }));
  await renderApp({ initialUrl: '/sources/note-1', fake });

  await pressButton('Make cards again');

  expect(screen.getByText('Make these cards again?')).toBeOnTheScreen();
  expect(fake.import.sources[0].status).toBe('ready');
});

describe('typed cards', () => {
  async function typeCard() {
    const app = await renderApp({ initialUrl: '/import' });
    await pressButton(/^Cards from another app/);
    await typeInto('Paste your cards', 'la casa,the house');
    return app;
  }

  it('stay when the clipboard is empty', async () => {
    await typeCard();

    await pressButton('Paste');

    expect(screen.getByLabelText('Paste your cards')).toHaveDisplayValue('la casa,the house');
  });

  it('open their deck without a confirmation once they are added', async () => {
    const app = await typeCard();
    app.fake.on('post', '/card-files/preview', () => ({
      layout: { separator: 'comma', encoding: 'utf-8', frontColumn: 0, backColumn: 1 },
      columns: [],
      sampleCards: [],
      cardCount: 1,
    }));
    app.fake.on('post', '/card-files', () => ({ deckId: 'deck-1', cardCount: 1 }));
    await pressButton('Preview');

    await pressButton('Add 1 card');

    await advanceTime(1000);
    expect(app.getPathname()).toBe('/decks/deck-1');
    expect(screen.queryByText('Discard your changes?')).toBeNull();
  });

  it('are dropped only after a confirmation', async () => {
    await typeCard();

    await pressButton('Back');

    expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
  });
});
