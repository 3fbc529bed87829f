import { VISIBILITIES, type Visibility } from '@riffle/domain';
import { describe, expect, it } from 'vitest';

import {
  createTestCard,
  createTestDeck,
  createTestFollow,
  createTestFriendship,
  createTestUser,
} from '../../test/factories';
import { insertTestBlock } from '../../test/people-factories';
import { buildLogBodies, syncReviews } from '../../test/review-factories';
import { buildBlankImage, SAMPLE_NOTE } from '../../test/sample-files';
import { postSource, uploadFile } from '../../test/source-factories';
import { startTestServer } from '../../test/test-server';

const server = await startTestServer();

const DECK_TITLE = 'Forensic Entomology';
const EXCERPT = 'A passage of the source';

/** An owner whose deck and progress both have `setting`, and one viewer of each relationship. */
async function createScenario(setting: Visibility) {
  const owner = await createTestUser(server, { progressVisibility: setting });
  const deck = await createTestDeck(server, owner, { title: DECK_TITLE, visibility: setting });
  const card = await createTestCard(server, deck, { excerpt: EXCERPT });
  const source = await postSource(owner, { deckId: deck.id, kind: 'note', text: SAMPLE_NOTE });
  const mediaKey = await uploadFile(owner, await buildBlankImage());
  await syncReviews(owner, buildLogBodies(10, { cardId: card.id, at: new Date().toISOString() }));

  const viewers = {
    self: owner,
    friend: await createTestUser(server),
    follower: await createTestUser(server),
    followee: await createTestUser(server),
    stranger: await createTestUser(server),
    blocked: await createTestUser(server),
    signedOut: server,
  };
  await createTestFriendship(server, owner, viewers.friend);
  await createTestFollow(server, viewers.follower, owner);
  await createTestFollow(server, owner, viewers.followee);
  await insertTestBlock(server, owner, viewers.blocked);

  const paths = {
    profile: `/people/${owner.id}`,
    followerList: `/people/${owner.id}/follows?kind=followers`,
    deck: `/decks/${deck.id}`,
    cards: `/cards?deckId=${deck.id}`,
    source: `/sources/${source.id}`,
    media: `/media/${mediaKey}/content`,
    progress: `/people/${owner.id}/progress`,
    deckList: `/people/${owner.id}/decks`,
    activity: '/activities',
    ranking: '/friends/ranking',
    friends: '/friends',
    search: `/people?query=${owner.handle}`,
  };
  return { owner, deck, viewers, paths };
}

type Scenario = Awaited<ReturnType<typeof createScenario>>;
type Resource = keyof Scenario['paths'];

const scenarios = {
  private: await createScenario('private'),
  friends: await createScenario('friends'),
  public: await createScenario('public'),
};

function requestAsEachViewer({ viewers, paths }: Scenario, resource: Resource) {
  return Promise.all(
    Object.entries(viewers).map(async ([viewerName, { api }]) => ({
      viewerName,
      response: await api.get(paths[resource]),
    })),
  );
}

/** Returns the names of the viewers whose response to `resource` contains `text`. */
async function listViewersSeeing(scenario: Scenario, resource: Resource, text: string) {
  const results = await requestAsEachViewer(scenario, resource);
  return results
    .filter(({ response }) => response.ok && JSON.stringify(response.body).includes(text))
    .map(({ viewerName }) => viewerName);
}

describe('the status of a request', () => {
  // Columns: self, friend, follower, followee, stranger, blocked, signed out.
  it.each<[Resource, Visibility, number[]]>([
    ['profile', 'private', [200, 200, 200, 200, 200, 403, 401]],
    ['followerList', 'public', [200, 200, 403, 403, 403, 403, 401]],
    ['deck', 'private', [200, 403, 403, 403, 403, 403, 401]],
    ['deck', 'friends', [200, 200, 403, 403, 403, 403, 401]],
    ['deck', 'public', [200, 200, 200, 200, 200, 403, 401]],
    ['cards', 'private', [200, 403, 403, 403, 403, 403, 401]],
    ['cards', 'friends', [200, 200, 403, 403, 403, 403, 401]],
    ['cards', 'public', [200, 200, 200, 200, 200, 403, 401]],
    ['source', 'private', [200, 403, 403, 403, 403, 403, 401]],
    ['source', 'friends', [200, 403, 403, 403, 403, 403, 401]],
    ['source', 'public', [200, 403, 403, 403, 403, 403, 401]],
    ['media', 'private', [200, 403, 403, 403, 403, 403, 401]],
    ['media', 'friends', [200, 403, 403, 403, 403, 403, 401]],
    ['media', 'public', [200, 403, 403, 403, 403, 403, 401]],
    ['progress', 'private', [200, 403, 403, 403, 403, 403, 401]],
    ['progress', 'friends', [200, 200, 403, 403, 403, 403, 401]],
    ['progress', 'public', [200, 200, 200, 200, 200, 403, 401]],
    ['deckList', 'public', [200, 200, 200, 200, 200, 403, 401]],
    ['activity', 'public', [200, 200, 200, 200, 200, 200, 401]],
    ['ranking', 'public', [200, 200, 200, 200, 200, 200, 401]],
  ])('for the %s at the setting %s is %j', async (resource, setting, expected) => {
    const results = await requestAsEachViewer(scenarios[setting], resource);

    expect(results.map(({ response }) => response.status)).toEqual(expected);
  });
});

describe('the owner', () => {
  it.each<[Resource, Visibility, string[]]>([
    ['activity', 'private', []],
    ['activity', 'friends', ['friend']],
    ['activity', 'public', ['friend', 'follower']],
    ['ranking', 'private', ['self']],
    ['ranking', 'friends', ['self', 'friend']],
    ['ranking', 'public', ['self', 'friend']],
    ['search', 'private', ['friend', 'follower', 'followee', 'stranger']],
  ])('appears in the %s at the setting %s for %j', async (resource, setting, expected) => {
    const scenario = scenarios[setting];

    expect(await listViewersSeeing(scenario, resource, scenario.owner.id)).toEqual(expected);
  });

  it('is listed without figures among friends while their progress is private', async () => {
    const { viewers, owner } = scenarios.private;

    const response = await viewers.friend.api.get('/friends');

    expect(response.body).toMatchObject({
      friends: [{ person: { id: owner.id }, progress: null }],
    });
  });
});

describe('a deck', () => {
  it.each<[Visibility, string[]]>([
    ['private', ['self']],
    ['friends', ['self', 'friend']],
    ['public', ['self', 'friend', 'follower', 'followee', 'stranger']],
  ])('at the setting %s is listed on the profile for %j', async (setting, expected) => {
    expect(await listViewersSeeing(scenarios[setting], 'deckList', DECK_TITLE)).toEqual(expected);
  });

  it('shows its excerpts to its owner only, even when public', async () => {
    expect(await listViewersSeeing(scenarios.public, 'cards', EXCERPT)).toEqual(['self']);
  });
});

describe('a refusal', () => {
  it.each<[Resource, Visibility, string]>([
    ['deck', 'private', 'deck_private'],
    ['deck', 'friends', 'deck_friends_only'],
    ['progress', 'private', 'progress_private'],
    ['progress', 'friends', 'progress_friends_only'],
  ])('of the %s at the setting %s has the reason %s', async (resource, setting, code) => {
    const { viewers, paths } = scenarios[setting];

    const response = await viewers.stranger.api.get(paths[resource]);

    expect(response.body).toMatchObject({ code });
  });
});

describe('no response to another user', async () => {
  const resources = Object.keys(scenarios.public.paths) as Resource[];
  const scenario = await createScenario('public');
  await scenario.owner.api.patch(`/decks/${scenario.deck.id}`).send({ visibility: 'private' });

  async function listOthersSeeing(text: string): Promise<string[]> {
    const viewerNames = await Promise.all(
      resources.map((resource) => listViewersSeeing(scenario, resource, text)),
    );
    return viewerNames.flat().filter((viewerName) => viewerName !== 'self');
  }

  it('has the title of a deck that was made private, though progress is public', async () => {
    expect(await listOthersSeeing(DECK_TITLE)).toEqual([]);
  });

  it("has the owner's e-mail address", async () => {
    expect(await listOthersSeeing(scenario.owner.email)).toEqual([]);
  });
});

describe('on the next request', () => {
  it.each(VISIBILITIES.filter((setting) => setting !== 'public'))(
    "a follower loses old activity after the owner's progress becomes %s",
    async (progressVisibility) => {
      const { owner, viewers } = await createScenario('public');

      await owner.api.patch('/me').send({ progressVisibility });

      expect((await viewers.follower.api.get('/activities')).body).toMatchObject({
        activities: [],
      });
    },
  );

  it('a friend loses deck, progress, activity and ranking after the owner unfollows', async () => {
    const scenario = await createScenario('friends');
    const { owner, viewers, paths } = scenario;

    await owner.api.delete(`/follows/${viewers.friend.id}`);

    expect((await viewers.friend.api.get(paths.deck)).status).toBe(403);
    expect((await viewers.friend.api.get(paths.progress)).status).toBe(403);
    expect(await listViewersSeeing(scenario, 'activity', owner.id)).toEqual([]);
    expect(await listViewersSeeing(scenario, 'ranking', owner.id)).toEqual(['self']);
  });
});

describe('acceptance check 10: a friends-only deck', () => {
  const { viewers, deck } = scenarios.friends;

  it('is copied by a friend as a private deck that names its original', async () => {
    const response = await viewers.friend.api.post(`/decks/${deck.id}/copy`).send({});

    expect(response.body).toMatchObject({
      ownerId: viewers.friend.id,
      visibility: 'private',
      copiedFromDeckId: deck.id,
      cardCount: 1,
    });
  });

  it('cannot be copied by a one-way follower', async () => {
    const response = await viewers.follower.api.post(`/decks/${deck.id}/copy`).send({});

    expect(response.status).toBe(403);
  });
});
