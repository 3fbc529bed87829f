import { subDays } from 'date-fns';
import { describe, expect, it } from 'vitest';

import { createTestUser } from '../../test/factories';
import { buildLogBodies, buildLogBody, syncReviews } from '../../test/review-factories';
import { startTestServer } from '../../test/test-server';

const server = await startTestServer();

describe('a new account with 20,000 reviews', () => {
  async function createUserAtLimit() {
    const user = await createTestUser(server, { reviewCount: 19_999 });
    const lastLog = buildLogBody();
    await syncReviews(user, [lastLog]);
    return { user, lastLog };
  }

  it('is told which logs of a batch are not stored', async () => {
    const { user, lastLog } = await createUserAtLimit();

    const response = await user.api.post('/reviews/sync').send({ logs: [lastLog, buildLogBody()] });

    expect(response).toMatchObject({
      status: 400,
      body: { code: 'too_many_reviews', fields: ['logs.1.id'] },
    });
  });

  it('earns no XP from further logs', async () => {
    const { user } = await createUserAtLimit();

    await user.api.post('/reviews/sync').send({ logs: buildLogBodies(5) });

    expect((await user.api.get('/me')).body.xp).toBe(10);
  });

  it('can repeat a stored batch and pull', async () => {
    const { user, lastLog } = await createUserAtLimit();

    const page = await syncReviews(user, [lastLog]);

    expect(page.dailySummaries).toMatchObject([{ reviewCount: 1 }]);
  });
});

it('stores further logs once the account is a day older, whatever their time', async () => {
  const createdAt = subDays(new Date(), 2);
  const user = await createTestUser(server, { reviewCount: 20_000, createdAt });

  const page = await syncReviews(user, buildLogBodies(5, { at: '1970-01-01T00:00:00.000Z' }));

  expect(page.dailySummaries).toMatchObject([{ reviewCount: 5 }]);
});
