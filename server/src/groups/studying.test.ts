import type { Visibility } from '@riffle/domain';
import { describe, expect, it } from 'vitest';

import {
  buildCardContent,
  createTestCard,
  createTestDeck,
  createTestFriendship,
  createTestUser,
  type TestUser,
} from '../../test/factories';
import { createTestGroup } from '../../test/group-factories';
import { insertTestBlock } from '../../test/people-factories';
import { buildLogBodies, buildLogBody, syncReviews } from '../../test/review-factories';
import { startTestServer } from '../../test/test-server';
import { blocks } from '../people/tables';
import type { UserRow } from '../users/tables';
import type { Group } from './schemas';

const server = await startTestServer();

async function createPair(memberOverrides: Partial<UserRow> = {}) {
  const owner = await createTestUser(server);
  const member = await createTestUser(server, memberOverrides);
  const { id } = await createTestGroup(server, [owner, member]);
  return { owner, member, path: `/groups/${id}` };
}

/** The group's owner shares a friends-only deck with a member who is not their friend. */
async function createSharedDeck(memberOverrides: Partial<UserRow> = {}) {
  const pair = await createPair(memberOverrides);
  const deck = await createTestDeck(server, pair.owner, { visibility: 'friends' });
  const card = await createTestCard(server, deck, { excerpt: 'From the textbook' });
  await pair.owner.api
    .post(`${pair.path}/decks`)
    .send({ deckId: deck.id, isAudienceConfirmed: true })
    .expect(200);
  await pair.member.api.put(`/decks/${deck.id}/subscription`).expect(204);
  return { ...pair, deck, card };
}

async function readGroup(viewer: TestUser, path: string): Promise<Group> {
  return (await viewer.api.get(path).expect(200)).body as Group;
}

function listStandings({ members }: Group) {
  return members.map(({ person, weeklyXp, rank }) => [person.id, weeklyXp, rank]);
}

describe('weekly leaderboard', () => {
  it('ranks members by the XP of the current week', async () => {
    server.setNow('2027-01-13T12:00:00Z');
    const { owner, member, path } = await createPair();
    await syncReviews(owner, buildLogBodies(5, { at: '2027-01-10T12:00:00.000Z' }));
    await syncReviews(owner, buildLogBodies(1, { at: '2027-01-11T12:00:00.000Z' }));
    await syncReviews(member, buildLogBodies(2, { at: '2027-01-12T12:00:00.000Z' }));

    const group = await readGroup(owner, path);

    expect(listStandings(group)).toEqual([
      [member.id, 20, 1],
      [owner.id, 10, 2],
    ]);
  });

  it("starts the week on each member's own Monday", async () => {
    server.setNow('2027-01-10T18:00:00Z');
    const { owner, member, path } = await createPair({ timezone: 'Asia/Tokyo' });
    await syncReviews(owner, buildLogBodies(1, { at: '2027-01-09T12:00:00.000Z' }));
    await syncReviews(member, buildLogBodies(2, { at: '2027-01-09T12:00:00.000Z' }));

    const group = await readGroup(owner, path);

    expect(listStandings(group)).toEqual([
      [owner.id, 10, 1],
      [member.id, 0, null],
    ]);
  });

  it('gives equal XP the same rank', async () => {
    server.setNow('2027-01-13T12:00:00Z');
    const { owner, member, path } = await createPair();
    await syncReviews(owner, buildLogBodies(1, { at: '2027-01-12T12:00:00.000Z' }));
    await syncReviews(member, buildLogBodies(1, { at: '2027-01-12T12:00:00.000Z' }));

    const group = await readGroup(owner, path);

    expect(group.members.map(({ rank }) => rank)).toEqual([1, 1]);
  });

  it('lists a member with private progress without figures', async () => {
    const { owner, member, path } = await createSharedDeck({ progressVisibility: 'private' });

    const group = await readGroup(owner, path);

    expect(listStandings(group)).toContainEqual([member.id, null, null]);
    expect(group.decks[0]?.learners.map(({ userId }) => userId)).toEqual([owner.id]);
  });

  it('lists a member who blocks the viewer without figures', async () => {
    const { owner, member, path } = await createPair();
    await server.context.database
      .insert(blocks)
      .values({ blockerId: member.id, blockedId: owner.id });

    const group = await readGroup(owner, path);

    expect(listStandings(group)).toContainEqual([member.id, null, null]);
  });
});

describe('attaching a deck', () => {
  it.each<[Visibility, boolean, string | undefined]>([
    ['public', false, undefined],
    ['friends', true, undefined],
    ['friends', false, 'deck_audience_unconfirmed'],
    ['private', true, 'deck_not_shareable'],
  ])('%s with isAudienceConfirmed %s fails with %s', async (visibility, isConfirmed, code) => {
    const { member, path } = await createPair();
    const deck = await createTestDeck(server, member, { visibility });

    const response = await member.api
      .post(`${path}/decks`)
      .send({ deckId: deck.id, isAudienceConfirmed: isConfirmed });

    expect(response.body.code).toBe(code);
  });

  it("refuses another member's deck", async () => {
    const { owner, member, path } = await createPair();
    const deck = await createTestDeck(server, owner, { visibility: 'public' });

    const response = await member.api.post(`${path}/decks`).send({ deckId: deck.id });

    expect(response.body.code).toBe('not_owner');
  });

  it('refuses a user outside the group', async () => {
    const { path } = await createPair();
    const stranger = await createTestUser(server);
    const deck = await createTestDeck(server, stranger, { visibility: 'public' });

    const response = await stranger.api.post(`${path}/decks`).send({ deckId: deck.id });

    expect(response.body.code).toBe('not_group_member');
  });
});

describe("changing a shared deck's visibility", () => {
  it.each<[Visibility, Visibility, number]>([
    ['public', 'friends', 403],
    ['public', 'public', 200],
    ['friends', 'friends', 200],
    ['friends', 'public', 200],
  ])('from %s to %s answers a member who is no friend with %i', async (from, to, status) => {
    const { owner, member, path } = await createPair();
    const deck = await createTestDeck(server, owner, { visibility: from });
    const attachment = { deckId: deck.id, isAudienceConfirmed: from === 'friends' };
    await owner.api.post(`${path}/decks`).send(attachment).expect(200);

    await owner.api.patch(`/decks/${deck.id}`).send({ visibility: to }).expect(200);

    expect((await member.api.get(`/decks/${deck.id}`)).status).toBe(status);
  });
});

describe('studying a shared deck', () => {
  it("syncs its cards to a subscriber without the owner's excerpt", async () => {
    const { member, card } = await createSharedDeck();

    const page = await syncReviews(member);

    expect(page.cards).toMatchObject([{ id: card.id, excerpt: null }]);
  });

  it("syncs the owner's edits to a subscriber", async () => {
    const { owner, member, card } = await createSharedDeck();
    const { cursor } = await syncReviews(member);

    await owner.api.put(`/cards/${card.id}`).send(buildCardContent({ prompt: 'Edited' }));

    expect((await syncReviews(member, [], cursor)).cards).toMatchObject([{ prompt: 'Edited' }]);
  });

  it("counts each member's own review states", async () => {
    const { owner, member, card, path } = await createSharedDeck();

    await syncReviews(member, [buildLogBody({ cardId: card.id })]);

    expect((await readGroup(owner, path)).decks[0]?.learners).toEqual([
      { userId: member.id, seenCount: 1, masteredCount: 0 },
      { userId: owner.id, seenCount: 0, masteredCount: 0 },
    ]);
  });

  it('restores the schedule when a member subscribes again', async () => {
    const { member, deck, card } = await createSharedDeck();
    const firstPage = await syncReviews(member, [buildLogBody({ cardId: card.id })]);
    await member.api.delete(`/decks/${deck.id}/subscription`).expect(204);
    const { cursor } = await syncReviews(member, [], firstPage.cursor);

    await member.api.put(`/decks/${deck.id}/subscription`).expect(204);

    expect(await syncReviews(member, [], cursor)).toMatchObject({
      cards: [{ id: card.id }],
      reviewStates: [{ cardId: card.id, reps: 1 }],
    });
  });

  it('refuses a subscription from outside the group', async () => {
    const { deck } = await createSharedDeck();
    const stranger = await createTestUser(server);

    const response = await stranger.api.put(`/decks/${deck.id}/subscription`);

    expect([response.status, response.body.code]).toEqual([403, 'deck_not_in_group']);
  });

  it("refuses a member who detaches another's deck", async () => {
    const { member, deck, path } = await createSharedDeck();

    const response = await member.api.delete(`${path}/decks/${deck.id}`);

    expect(response.status).toBe(403);
  });
});

describe('copying a shared deck', () => {
  type Relationship = 'friend' | 'stranger' | 'blocked';

  async function createScenario(visibility: Visibility, relationship: Relationship) {
    const shared = await createSharedDeck();
    const { owner, member, deck } = shared;
    await owner.api.patch(`/decks/${deck.id}`).send({ visibility }).expect(200);
    if (relationship === 'friend') await createTestFriendship(server, owner, member);
    if (relationship === 'blocked') await insertTestBlock(server, owner, member);
    return shared;
  }

  describe.each<[Visibility, Relationship, string | undefined]>([
    ['friends', 'friend', undefined],
    ['friends', 'stranger', 'deck_friends_only'],
    ['friends', 'blocked', 'deck_friends_only'],
    ['public', 'stranger', undefined],
    ['public', 'blocked', 'forbidden'],
  ])('with visibility %s, for a %s member', (visibility, relationship, code) => {
    it(code ? `fails with ${code}` : 'succeeds', async () => {
      const { member, deck } = await createScenario(visibility, relationship);

      const response = await member.api.post(`/decks/${deck.id}/copy`).send({});

      expect([response.status, response.body.code]).toEqual([code ? 403 : 200, code]);
    });

    it(`returns the deck with canCopy ${!code}`, async () => {
      const { member, deck } = await createScenario(visibility, relationship);

      const response = await member.api.get(`/decks/${deck.id}`);

      expect(response.body).toMatchObject({ id: deck.id, canCopy: !code });
    });
  });

  it.each<[Relationship, boolean]>([
    ['friend', true],
    ['stranger', false],
  ])("lists it on the owner's profile for a %s with canCopy %s", async (relationship, canCopy) => {
    const { owner, member, deck } = await createScenario('friends', relationship);

    const response = await member.api.get(`/people/${owner.id}/decks`);

    expect(response.body).toMatchObject({ decks: [{ id: deck.id, canCopy }] });
  });
});

describe('losing a shared deck', () => {
  type SharedDeck = Awaited<ReturnType<typeof createSharedDeck>>;

  it.each<[string, (shared: SharedDeck) => PromiseLike<unknown>]>([
    ['it is detached', ({ owner, deck, path }) => owner.api.delete(`${path}/decks/${deck.id}`)],
    [
      'it turns private',
      ({ owner, deck }) => owner.api.patch(`/decks/${deck.id}`).send({ visibility: 'private' }),
    ],
    ['its owner leaves', ({ owner, path }) => owner.api.delete(`${path}/members/${owner.id}`)],
    [
      'the member is removed',
      ({ owner, member, path }) => owner.api.delete(`${path}/members/${member.id}`),
    ],
    ['the group is deleted', ({ owner, path }) => owner.api.delete(path)],
  ])('a member can neither sync nor read it after %s', async (_, endAccess) => {
    const shared = await createSharedDeck();

    await endAccess(shared);

    expect((await syncReviews(shared.member)).decks).toEqual([]);
    await shared.member.api.get('/cards').query({ deckId: shared.deck.id }).expect(403);
  });
});
