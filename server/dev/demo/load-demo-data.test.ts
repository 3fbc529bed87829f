import { summarizeProgress } from '@riffle/domain';
import { describe, expect, it } from 'vitest';
import type { z } from 'zod';

import { startTestServer } from '../../test/test-server';
import type { personProgressSchema } from '../../src/people/progress';
import { users } from '../../src/users/tables';
import { jonas, maya, type DemoAccount } from './accounts';
import { loadDemoData } from './load-demo-data';

const server = await startTestServer();
const { config, database } = server.context;
const now = new Date('2027-05-12T12:00:00Z');
await loadDemoData(config.DATABASE_URL, now);

type Progress = z.output<typeof personProgressSchema>;

/** Signs in with the main demo login and returns the progress of `account`. */
async function getProgress(account: DemoAccount): Promise<Progress> {
  server.setNow(now);
  const credentials = { email: 'maya@example.com', password: 'riffle-demo' };
  const { token } = (await server.api.post('/auth/login').send(credentials)).body as {
    token: string;
  };
  const response = await server.api
    .get(`/people/${account.id}/progress`)
    .auth(token, { type: 'bearer' });
  return response.body as Progress;
}

describe('the demo data', () => {
  it('has a login that sees the streak of a friend', async () => {
    const { dailySummaries, today } = await getProgress(jonas);

    expect(summarizeProgress(dailySummaries, today).streakDays).toBe(34);
  });

  it("has mastered cards in all but the main login's newest deck", async () => {
    const { decks } = await getProgress(maya);

    expect(decks.filter((deck) => deck.masteredCount === 0)).toMatchObject([
      { title: 'Microeconomics' },
    ]);
  });

  it('is loaded once', async () => {
    await loadDemoData(config.DATABASE_URL, now);

    expect(await database.$count(users)).toBe(9);
  });
});
