import { summarizeProgress, type DailySummary } from '@riffle/domain';
import { describe, expect, it } from 'vitest';

import { startTestServer } from '../../test/test-server';
import { users } from '../../src/users/tables';
import { loadDemoData } from './load-demo-data';

const server = await startTestServer();
const { config, database } = server.context;
const now = new Date('2027-05-12T12:00:00Z');
await loadDemoData(config.DATABASE_URL, now);

describe('the demo data', () => {
  it('has a login that sees the streak of a friend', async () => {
    server.setNow(now);
    const credentials = { email: 'maya@example.com', password: 'riffle-demo' };
    const { token } = (await server.api.post('/auth/login').send(credentials)).body as {
      token: string;
    };

    const response = await server.api
      .get('/people/00000000-0000-4000-8000-000000000001/progress')
      .auth(token, { type: 'bearer' });

    const { dailySummaries, today } = response.body as {
      dailySummaries: DailySummary[];
      today: string;
    };
    expect(summarizeProgress(dailySummaries, today).streakDays).toBe(34);
  });

  it('is loaded once', async () => {
    await loadDemoData(config.DATABASE_URL, now);

    expect(await database.$count(users)).toBe(9);
  });
});
