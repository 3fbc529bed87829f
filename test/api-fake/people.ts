import { listAchievementProgress } from '@riffle/domain';

import type { Schemas } from '@/services/api/types';

import { FakeApiError, type FakeServer } from './fake-server';

export function buildProfile(overrides: Partial<Schemas['Profile']> = {}): Schemas['Profile'] {
  return {
    id: '00000000-0000-4000-8000-000000000002',
    handle: 'jonas',
    displayName: 'Jonas',
    avatarKey: null,
    isFollowing: true,
    isFollower: true,
    followerCount: 1,
    followingCount: 1,
    ...overrides,
  };
}

export function buildPersonProgress(
  overrides: Partial<Schemas['PersonProgress']> = {},
): Schemas['PersonProgress'] {
  return {
    today: '2027-01-10',
    dailySummaries: [],
    stateCounts: { new: 0, learning: 0, review: 0, mastered: 0 },
    decks: [],
    achievements: listAchievementProgress({}, []).map((item) => ({ ...item, unlockedAt: null })),
    milestones: [],
    currentStudy: null,
    ...overrides,
  };
}

interface PeopleData {
  profiles: Schemas['Profile'][];
  friends: Schemas['Friend'][];
  ranking: Schemas['RankingEntry'][];
  suggestions: Schemas['Suggestion'][];
  activities: Schemas['Activity'][];
  decks: Schemas['ProfileDeck'][];
  progress: Schemas['PersonProgress'];
}

export function addPeopleRoutes(server: FakeServer): PeopleData {
  const data: PeopleData = {
    profiles: [],
    friends: [],
    ranking: [],
    suggestions: [],
    activities: [],
    decks: [],
    progress: buildPersonProgress(),
  };

  function getProfile(userId: string): Schemas['Profile'] {
    const profile = data.profiles.find(({ id }) => id === userId);
    if (!profile) throw new FakeApiError(404, 'not_found');
    return profile;
  }

  server.on('get', '/friends', () => ({ friends: data.friends }));
  server.on('get', '/friends/ranking', () => ({ entries: data.ranking }));
  server.on('get', '/friends/suggestions', () => ({ people: data.suggestions }));
  server.on('get', '/people', () => ({ people: data.profiles }));
  server.on('get', '/people/{id}', ({ params }) => getProfile(params.id));
  server.on('get', '/people/{id}/progress', () => data.progress);
  server.on('get', '/people/{id}/decks', () => ({ decks: data.decks }));
  server.on('get', '/people/{id}/follows', () => ({ people: data.profiles, nextCursor: null }));
  server.on('get', '/activities', ({ query }) => ({
    activities: data.activities.filter(
      ({ reactors }) => query.scope !== 'own' || reactors.length > 0,
    ),
    nextCursor: null,
  }));
  server.on('put', '/activities/{id}/reaction', () => undefined);
  server.on('delete', '/activities/{id}/reaction', () => undefined);
  server.on('post', '/follows', ({ body }) => {
    getProfile(body.followeeId).isFollowing = true;
    return undefined;
  });
  server.on('delete', '/follows/{followeeId}', ({ params }) => {
    getProfile(params.followeeId).isFollowing = false;
    return undefined;
  });

  return data;
}
