import { randomUUID } from 'node:crypto';

import { describe, expect, it } from 'vitest';

import {
  createTestCard,
  createTestDeck,
  createTestFollow,
  createTestFriendship,
  createTestUser,
  type TestUser,
} from '../../test/factories';
import { createTestFriends, insertTestBlock } from '../../test/people-factories';
import { buildLogBodies, buildLogBody, syncReviews } from '../../test/review-factories';
import { startTestServer } from '../../test/test-server';
import { users } from '../users/tables';
import type { Person } from './person';
import { follows } from './tables';

const server = await startTestServer();

function postFollow(follower: TestUser, followeeId: string) {
  return follower.api.post('/follows').send({ followeeId });
}

async function listHandles(viewer: TestUser, path: string, query = {}): Promise<string[]> {
  const response = await viewer.api.get(path).query(query).expect(200);
  return (response.body as { people: Person[] }).people.map((person) => person.handle);
}

async function listUnlockedCodes(user: TestUser): Promise<string[]> {
  return (await syncReviews(user)).achievements.map(({ code }) => code);
}

describe('POST /follows', () => {
  it('counts a repeated follow once', async () => {
    const [viewer, person] = [await createTestUser(server), await createTestUser(server)];
    await postFollow(viewer, person.id).expect(204);

    await postFollow(viewer, person.id).expect(204);

    expect((await viewer.api.get(`/people/${person.id}`)).body).toMatchObject({
      isFollowing: true,
      isFollower: false,
      followerCount: 1,
      followingCount: 0,
    });
  });

  it('refuses following oneself', async () => {
    const viewer = await createTestUser(server);

    const response = await postFollow(viewer, viewer.id.toUpperCase());

    expect(response).toMatchObject({ status: 400, body: { code: 'cannot_follow_self' } });
  });

  it('reports an unknown user', async () => {
    const response = await postFollow(await createTestUser(server), randomUUID());

    expect(response.status).toBe(404);
  });

  it('refuses following a user who blocks the caller', async () => {
    const [viewer, person] = [await createTestUser(server), await createTestUser(server)];
    await insertTestBlock(server, person, viewer);

    const response = await postFollow(viewer, person.id);

    expect(response).toMatchObject({ status: 403, body: { code: 'person_unavailable' } });
  });

  it('unlocks nothing for a one-way follow', async () => {
    const [viewer, person] = [await createTestUser(server), await createTestUser(server)];

    await postFollow(viewer, person.id);

    expect(await listUnlockedCodes(viewer)).toEqual([]);
  });

  it('unlocks the first friend for both when two users follow each other at once', async () => {
    const [first, second] = [await createTestUser(server), await createTestUser(server)];

    await Promise.all([postFollow(first, second.id), postFollow(second, first.id)]);

    expect(await listUnlockedCodes(first)).toEqual(['first_friend']);
    expect(await listUnlockedCodes(second)).toEqual(['first_friend']);
  });
});

describe('GET /people', async () => {
  const viewer = await createTestUser(server, { handle: 'annika' });
  for (const handle of ['ann', 'ann_b', 'annab', 'joann']) await createTestUser(server, { handle });
  await createTestFollow(server, viewer, await createTestUser(server, { handle: 'annz' }));

  it('lists the exact handle, then followed people, then other prefix matches', async () => {
    const handles = await listHandles(viewer, '/people', { query: ' @Ann' });

    expect(handles.slice(0, 2)).toEqual(['ann', 'annz']);
    expect(handles.slice(2).sort()).toEqual(['ann_b', 'annab']);
  });

  it.each(['Joánn', 'Jøann', 'ｊｏａｎｎ'])(
    'ignores the accents and width of %s',
    async (query) => {
      expect(await listHandles(viewer, '/people', { query })).toEqual(['joann']);
    },
  );

  it('matches an underscore literally', async () => {
    expect(await listHandles(viewer, '/people', { query: 'ann_' })).toEqual(['ann_b']);
  });

  it.each(['%', '_', 'a%', '\\', '@', '', '\0'])('finds nobody for %j', async (query) => {
    expect(await listHandles(viewer, '/people', { query })).toEqual([]);
  });
});

describe('GET /friends/suggestions', () => {
  it('lists followers first, then friends of friends with their mutual count', async () => {
    const { viewer, friend } = await createTestFriends(server);
    const [follower, friendOfFriend] = [await createTestUser(server), await createTestUser(server)];
    await createTestFollow(server, follower, viewer);
    await createTestFriendship(server, friend, friendOfFriend);
    await createTestFollow(server, friend, await createTestUser(server));

    const response = await viewer.api.get('/friends/suggestions');

    expect(response.body).toMatchObject({
      people: [
        { id: follower.id, isFollower: true, mutualFriendCount: 0 },
        { id: friendOfFriend.id, isFollower: false, mutualFriendCount: 1 },
      ],
    });
  });

  it('leaves out a blocked friend of a friend', async () => {
    const { viewer, friend } = await createTestFriends(server);
    const blockedUser = await createTestUser(server);
    await createTestFriendship(server, friend, blockedUser);
    await insertTestBlock(server, viewer, blockedUser);

    expect(await listHandles(viewer, '/friends/suggestions')).toEqual([]);
  });
});

describe('GET /people/:id/follows', () => {
  it('pages through followers of the same instant without a gap or a repeat', async () => {
    const { database } = server.context;
    const viewer = await createTestUser(server);
    const handles = Array.from({ length: 60 }, (_, index) => `paged_${index}`);
    const followers = await database
      .insert(users)
      .values(handles.map((handle) => ({ handle, email: `${handle}@example.com` })))
      .returning();
    await database
      .insert(follows)
      .values(followers.map(({ id }) => ({ followerId: id, followeeId: viewer.id })));
    const path = `/people/${viewer.id}/follows?kind=followers`;

    const firstPage = (await viewer.api.get(path)).body as { people: Person[]; nextCursor: string };
    const secondHandles = await listHandles(viewer, path, { cursor: firstPage.nextCursor });

    const firstHandles = firstPage.people.map((person) => person.handle);
    expect([...firstHandles, ...secondHandles].sort()).toEqual(handles.sort());
  });

  it("leaves a blocked user out of a friend's list", async () => {
    const { viewer, friend } = await createTestFriends(server);
    const blockedUser = await createTestUser(server);
    await createTestFollow(server, friend, blockedUser);
    await insertTestBlock(server, blockedUser, viewer);

    const handles = await listHandles(viewer, `/people/${friend.id}/follows?kind=following`);

    expect(handles).toEqual([viewer.handle]);
  });

  it('refuses a malformed cursor', async () => {
    const viewer = await createTestUser(server);

    const response = await viewer.api.get(`/people/${viewer.id}/follows?kind=followers&cursor=1_x`);

    expect(response.status).toBe(400);
  });
});

describe("a friend's figures", () => {
  // Sunday 11 May in UTC, and already Monday 12 May in Tokyo.
  const now = '2025-05-11T16:00:00.000Z';

  async function createFriendInTokyo() {
    server.setNow(now);
    const { viewer, friend } = await createTestFriends(server, { timezone: 'Asia/Tokyo' });
    const page = await syncReviews(friend, [
      ...buildLogBodies(10, { at: '2025-05-11T03:00:00.000Z', utcOffsetMinutes: 540 }),
      ...buildLogBodies(3, { at: '2025-05-11T15:30:00.000Z', utcOffsetMinutes: 540 }),
    ]);
    return { viewer, friend, page };
  }

  it('have the daily totals and the date of their own phone', async () => {
    const { viewer, friend, page } = await createFriendInTokyo();

    const response = await viewer.api.get(`/people/${friend.id}/progress`);

    const ownSummaries = page.dailySummaries.sort((a, b) => a.date.localeCompare(b.date));
    expect(response.body).toMatchObject({ today: '2025-05-12', dailySummaries: ownSummaries });
  });

  it('count today and the streak in their timezone', async () => {
    const { viewer } = await createFriendInTokyo();

    const response = await viewer.api.get('/friends');

    expect(response.body).toMatchObject({
      friends: [{ progress: { todayReviewCount: 3, streakDays: 1, isStudyingNow: false } }],
    });
  });

  it('show them as studying for 5 minutes after a review', async () => {
    const { viewer } = await createFriendInTokyo();
    server.setNow('2025-05-11T15:35:00.000Z');

    const response = await viewer.api.get('/friends');

    expect(response.body).toMatchObject({ friends: [{ progress: { isStudyingNow: true } }] });
  });

  it('rank by the week of their own dates', async () => {
    const { viewer, friend } = await createFriendInTokyo();
    await syncReviews(viewer, buildLogBodies(5, { at: '2025-05-05T00:00:00.000Z' }));

    const response = await viewer.api.get('/friends/ranking');

    expect(response.body).toMatchObject({
      entries: [
        { person: { id: viewer.id }, weeklyXp: 50, rank: 1 },
        { person: { id: friend.id }, weeklyXp: 30, rank: 2 },
      ],
    });
  });

  it('include achievement progress and dated milestones', async () => {
    const { viewer, friend } = await createFriendInTokyo();

    const response = await viewer.api.get(`/people/${friend.id}/progress`);

    expect(response.body).toMatchObject({
      achievements: expect.arrayContaining([
        { code: 'reviews_100', value: 13, target: 100, isUnlocked: false, unlockedAt: null },
      ]) as unknown,
      milestones: [{ level: 1, achievementCode: null, at: '2025-05-11T15:30:00.000Z' }],
    });
  });

  it('count the cards of a private deck but list only visible decks', async () => {
    const { viewer, friend } = await createTestFriends(server);
    const visibleDeck = await createTestDeck(server, friend, { visibility: 'friends' });
    await createTestCard(server, visibleDeck);
    const privateCard = await createTestCard(server, await createTestDeck(server, friend));
    await syncReviews(friend, [buildLogBody({ cardId: privateCard.id })]);

    const response = await viewer.api.get(`/people/${friend.id}/progress`);

    expect(response.body).toMatchObject({
      stateCounts: { new: 1, learning: 0, review: 1, mastered: 0 },
      decks: [{ id: visibleDeck.id, cardCount: 1, masteredCount: 0 }],
    });
  });

  it.each([
    { visibility: 'friends', at: '2025-05-11T15:55:00Z', expected: { deckTitle: 'Cell Biology' } },
    { visibility: 'private', at: '2025-05-11T15:55:00Z', expected: { deckTitle: null } },
    { visibility: 'friends', at: '2025-05-11T15:54:00Z', expected: null },
  ] as const)(
    'report a review at $at in a $visibility deck as studying $expected',
    async ({ visibility, at, expected }) => {
      server.setNow(now);
      const { viewer, friend } = await createTestFriends(server);
      const card = await createTestCard(
        server,
        await createTestDeck(server, friend, { visibility }),
      );
      await syncReviews(friend, [buildLogBody({ cardId: card.id, at })]);

      const response = await viewer.api.get(`/people/${friend.id}/progress`);

      expect(response.body).toMatchObject({ currentStudy: expected });
    },
  );
});

describe('GET /people/:id/decks', () => {
  it('counts the copies of a deck', async () => {
    const { viewer, friend } = await createTestFriends(server);
    const deck = await createTestDeck(server, friend, { visibility: 'public' });
    await viewer.api.post(`/decks/${deck.id}/copy`).send({});

    const response = await friend.api.get(`/people/${friend.id}/decks`);

    expect(response.body).toMatchObject({ decks: [{ id: deck.id, copyCount: 1 }] });
  });
});

describe('GET /links/:route/:id', () => {
  it('forwards to the app without a session', async () => {
    const deckId = randomUUID();

    const response = await server.api.get(`/links/shared-decks/${deckId}`);

    expect(response.text).toContain(`href="riffle://shared-decks/${deckId}"`);
  });

  it('refuses an id that is not a UUID', async () => {
    expect((await server.api.get('/links/people/%3Cb%3E')).status).toBe(400);
  });
});
