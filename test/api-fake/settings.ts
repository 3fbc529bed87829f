import type { Schemas } from '@/services/api/types';

import type { FakeServer } from './fake-server';

export function addSettingsRoutes(server: FakeServer): { blockedPeople: Schemas['Person'][] } {
  const data = { blockedPeople: [] as Schemas['Person'][] };

  server.on('get', '/blocks', () => ({ people: data.blockedPeople }));
  server.on('post', '/blocks', () => undefined);
  server.on('delete', '/blocks/{userId}', ({ params }) => {
    data.blockedPeople = data.blockedPeople.filter(({ id }) => id !== params.userId);
    return undefined;
  });
  server.on('get', '/me/export', () => ({ exportedAt: new Date().toISOString(), tables: {} }));
  server.on('delete', '/me', () => undefined);
  server.on('post', '/reports', () => undefined);

  return data;
}
