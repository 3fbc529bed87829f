import { listLocalDates, type Visibility } from '@riffle/domain';
import { describe, expect, it } from 'vitest';

import {
  createTestCard,
  createTestDeck,
  createTestFriendship,
  createTestUser,
  type TestUser,
} from '../../test/factories';
import { createTestFriends, insertTestBlock } from '../../test/people-factories';
import { buildLogBodies, buildLogBody, syncReviews } from '../../test/review-factories';
import { startTestServer } from '../../test/test-server';
import type { Activity } from './schemas';

const server = await startTestServer();

interface ActivityPage {
  activities: Activity[];
  nextCursor: string | null;
}

async function getPage(viewer: TestUser, cursor?: string | null): Promise<ActivityPage> {
  return (await viewer.api.get('/activities').query({ cursor }).expect(200)).body as ActivityPage;
}

async function listStudied(viewer: TestUser): Promise<Activity[]> {
  const { activities } = await getPage(viewer);
  return activities.filter(({ payload }) => payload.kind === 'studied');
}

async function createCardIn(owner: TestUser, visibility: Visibility) {
  const deck = await createTestDeck(server, owner, { visibility });
  return { deckId: deck.id, cardId: (await createTestCard(server, deck)).id };
}

/** Returns friends and the id of the friend's only `studied` entry. */
async function createStudiedEntry(visibility: Visibility = 'friends') {
  const { viewer, friend } = await createTestFriends(server);
  const { cardId } = await createCardIn(friend, visibility);
  await syncReviews(friend, [buildLogBody({ cardId })]);
  const [entry] = await listStudied(viewer);
  return { viewer, friend, reactionPath: `/activities/${entry?.id}/reaction` };
}

describe('GET /activities', () => {
  it('lists each kind, latest first', async () => {
    server.setNow('2025-05-09T10:00:00Z');
    const { viewer, friend } = await createTestFriends(server);
    await createTestDeck(server, friend);
    server.setNow('2025-05-10T09:00:00Z');
    const { cardId } = await createCardIn(friend, 'friends');
    server.setNow('2025-05-11T12:00:00Z');
    await syncReviews(friend, [
      ...buildLogBodies(9, { cardId, at: '2025-05-10T10:00:00Z' }),
      buildLogBody({ cardId, at: '2025-05-10T09:30:00Z', result: 'again' }),
    ]);
    await syncReviews(friend, [buildLogBody({ cardId, at: '2025-05-10T09:45:00Z' })]);

    const { activities } = await getPage(viewer);

    expect(activities.map((activity) => activity.payload)).toMatchObject([
      { kind: 'studied', deck: { title: 'Cell Biology' }, reviewCount: 11, correctCount: 10 },
      { kind: 'levelUp', level: 1 },
      { kind: 'deckCreated', deck: { title: 'Cell Biology', cardCount: 1 } },
      { kind: 'achievement', code: 'first_deck' },
    ]);
  });

  it('merges the hidden decks of one date into one entry without a deck', async () => {
    const { viewer, friend } = await createTestFriends(server);
    const [first, second] = [
      await createCardIn(friend, 'private'),
      await createCardIn(friend, 'private'),
    ];
    const visible = await createCardIn(friend, 'public');
    await syncReviews(friend, [
      ...buildLogBodies(2, { cardId: first.cardId, at: '2025-05-10T08:00:00Z' }),
      ...buildLogBodies(4, { cardId: visible.cardId, at: '2025-05-10T09:00:00Z' }),
      ...buildLogBodies(3, { cardId: second.cardId, at: '2025-05-10T10:00:00Z' }),
      buildLogBody({ cardId: first.cardId, at: '2025-05-09T10:00:00Z' }),
    ]);

    expect(await listStudied(viewer)).toMatchObject([
      { at: '2025-05-10T10:00:00.000Z', payload: { deck: null, reviewCount: 5 } },
      { payload: { deck: { id: visible.deckId }, reviewCount: 4 } },
      { payload: { deck: null, reviewCount: 1 } },
    ]);
  });

  it('keeps the reviews of a deleted deck but not its creation', async () => {
    const { viewer, friend } = await createTestFriends(server);
    const { deckId, cardId } = await createCardIn(friend, 'public');
    await syncReviews(friend, [buildLogBody({ cardId })]);
    await friend.api.delete(`/decks/${deckId}`).expect(204);

    const { activities } = await getPage(viewer);

    expect(activities.map((activity) => activity.payload)).toMatchObject([
      { kind: 'achievement' },
      { kind: 'studied', deck: null },
    ]);
  });

  it('pages through more authors than fit a page, without a gap or a repeat', async () => {
    const viewer = await createTestUser(server);
    for (const date of listLocalDates('2025-03-01', 22)) {
      const friend = await createTestUser(server);
      await createTestFriendship(server, viewer, friend);
      const times = [`${date}T10:00:00Z`, '2025-02-01T10:00:00Z'];
      await syncReviews(
        friend,
        times.map((at) => buildLogBody({ at })),
      );
    }

    const first = await getPage(viewer);
    const second = await getPage(viewer, first.nextCursor);
    const third = await getPage(viewer, second.nextCursor);

    const entries = [first, second, third].flatMap((page) => page.activities);
    expect(entries).toHaveLength(44);
    expect(new Set(entries.map((entry) => entry.id)).size).toBe(44);
    expect(third.nextCursor).toBeNull();
  });

  it("fills a page with one author's entries when they are the latest of many", async () => {
    const { viewer, friend } = await createTestFriends(server);
    const dates = listLocalDates('2025-03-01', 20);
    for (let index = 0; index < 20; index++) {
      const otherFriend = await createTestUser(server);
      await createTestFriendship(server, viewer, otherFriend);
      await syncReviews(otherFriend, [buildLogBody({ at: '2024-01-01T10:00:00Z' })]);
    }
    await syncReviews(
      friend,
      dates.map((date) => buildLogBody({ at: `${date}T10:00:00Z` })),
    );

    const { activities } = await getPage(viewer);

    expect(activities.map(({ person }) => person.id)).toEqual(Array(20).fill(friend.id));
  });

  it('leaves out a friend who blocks the viewer', async () => {
    const { viewer, friend } = await createStudiedEntry();

    await insertTestBlock(server, friend, viewer);

    expect((await getPage(viewer)).activities).toEqual([]);
  });
});

describe('a reaction', () => {
  it('counts once when it is sent twice', async () => {
    const { viewer, reactionPath } = await createStudiedEntry();
    await viewer.api.put(reactionPath).expect(204);

    await viewer.api.put(reactionPath).expect(204);

    expect(await listStudied(viewer)).toMatchObject([{ reactionCount: 1, hasReacted: true }]);
  });

  it("puts the activity in its owner's list with the sender's name", async () => {
    const { viewer, friend, reactionPath } = await createStudiedEntry();

    await viewer.api.put(reactionPath);

    expect((await getPage(friend)).activities).toMatchObject([
      { person: { id: friend.id }, reactionCount: 1, reactors: [{ id: viewer.id }] },
    ]);
  });

  it("is listed without friends' activity in the owner's own scope", async () => {
    const { viewer, friend, reactionPath } = await createStudiedEntry();
    await syncReviews(viewer, [buildLogBody()]);
    await viewer.api.put(reactionPath);

    const response = await friend.api.get('/activities?scope=own');

    expect(response.body).toMatchObject({ activities: [{ person: { id: friend.id } }] });
  });

  it('shows other friends a count but no names', async () => {
    const { viewer, friend, reactionPath } = await createStudiedEntry();
    const otherFriend = await createTestUser(server);
    await createTestFriendship(server, friend, otherFriend);

    await viewer.api.put(reactionPath);

    expect(await listStudied(otherFriend)).toMatchObject([
      { reactionCount: 1, hasReacted: false, reactors: [] },
    ]);
  });

  it("leaves its owner's list when the sender is blocked", async () => {
    const { viewer, friend, reactionPath } = await createStudiedEntry();
    await viewer.api.put(reactionPath);

    await insertTestBlock(server, friend, viewer);

    expect((await getPage(friend)).activities).toEqual([]);
  });

  it('is refused for an activity that the sender may not see', async () => {
    const { reactionPath } = await createStudiedEntry();
    const stranger = await createTestUser(server);

    expect((await stranger.api.put(reactionPath)).status).toBe(403);
  });

  it("is refused for one's own activity", async () => {
    const { friend, reactionPath } = await createStudiedEntry();

    expect((await friend.api.put(reactionPath)).status).toBe(403);
  });

  describe('to a merged entry that has since grown', () => {
    async function createGrownEntry(): Promise<TestUser> {
      const { viewer, friend, reactionPath } = await createStudiedEntry('private');
      await viewer.api.put(reactionPath);
      const { cardId } = await createCardIn(friend, 'private');
      await syncReviews(friend, [buildLogBody({ cardId, at: '2025-05-10T18:00:00Z' })]);
      return viewer;
    }

    it('stays on the entry', async () => {
      const viewer = await createGrownEntry();

      expect(await listStudied(viewer)).toMatchObject([{ hasReacted: true, reactionCount: 1 }]);
    });

    it('can be removed', async () => {
      const viewer = await createGrownEntry();
      const [entry] = await listStudied(viewer);

      await viewer.api.delete(`/activities/${entry?.id}/reaction`).expect(204);

      expect(await listStudied(viewer)).toMatchObject([{ hasReacted: false, reactionCount: 0 }]);
    });
  });
});
