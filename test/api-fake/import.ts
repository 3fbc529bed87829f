import type { ResponseBody } from '@/services/api/types';

import { FakeApiError, type FakeServer } from './fake-server';

type FakeSource = ResponseBody<'/sources/{id}', 'get'>;

export function buildSource(overrides: Partial<FakeSource> = {}): FakeSource {
  return {
    id: crypto.randomUUID(),
    deckId: 'deck-1',
    kind: 'note',
    name: 'Lecture notes',
    url: null,
    mediaKeys: [],
    pageRange: null,
    byteCount: 0,
    status: 'extracting',
    progress: null,
    cardCount: 0,
    awardedXp: 0,
    unreadablePageNumbers: [],
    failureCode: null,
    error: null,
    extractedText: '',
    createdAt: '2027-01-01T09:00:00.000Z',
    updatedAt: '2027-01-01T09:00:00.000Z',
    ...overrides,
  };
}

/** Jobs do not advance by themselves: a test changes the stored source. */
export function addImportRoutes(server: FakeServer): { sources: FakeSource[] } {
  const data = { sources: [] as FakeSource[] };

  function getSource(id: string): FakeSource {
    const source = data.sources.find((candidate) => candidate.id === id);
    if (!source) throw new FakeApiError(404, 'not_found');
    return source;
  }

  function restartJob(id: string): FakeSource {
    return Object.assign(getSource(id), { status: 'generating', failureCode: null });
  }

  server.on('post', '/sources', ({ body }) => {
    const source = buildSource(body);
    data.sources.push(source);
    return source;
  });
  server.on('get', '/sources', ({ query: { deckId } }) => ({
    sources: data.sources.filter((source) =>
      deckId ? source.deckId === deckId : source.status !== 'ready',
    ),
  }));
  server.on('get', '/sources/{id}', ({ params }) => getSource(params.id));
  server.on('post', '/sources/{id}/retry', ({ params }) => restartJob(params.id));
  server.on('post', '/sources/{id}/regenerate', ({ params }) => restartJob(params.id));

  return data;
}
