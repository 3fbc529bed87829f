import type { Schemas } from '@/services/api/types';

import { FakeApiError, type FakeServer } from './fake-server';

export function buildGroupMember(
  person: Pick<Schemas['Person'], 'id' | 'displayName'>,
  standing: Partial<Schemas['GroupMember']> = {},
): Schemas['GroupMember'] {
  const { id, displayName } = person;
  return {
    person: { id, displayName, handle: displayName.toLowerCase(), avatarKey: null },
    weeklyXp: 0,
    rank: null,
    ...standing,
  };
}

/** The first of `members` owns the group unless `overrides` says otherwise. */
export function buildGroup(
  members: [Schemas['GroupMember'], ...Schemas['GroupMember'][]],
  overrides: Partial<Schemas['Group']> = {},
): Schemas['Group'] {
  return {
    id: 'group-1',
    name: 'Bio 101 crew',
    ownerId: members[0].person.id,
    conversationId: 'conversation-1',
    createdAt: '2027-01-01T09:00:00.000Z',
    members,
    memberIds: members.map(({ person }) => person.id),
    decks: [],
    deckIds: overrides.decks?.map(({ id }) => id) ?? [],
    invitees: [],
    ...overrides,
  };
}

interface FakeGroupData {
  groups: Schemas['Group'][];
  invitations: Schemas['GroupInvitation'][];
}

/** Serves the stored groups. A change succeeds without effect: assert on `requests`. */
export function addGroupRoutes(server: FakeServer): FakeGroupData {
  const data: FakeGroupData = { groups: [], invitations: [] };

  function getGroup({ params }: { params: { id: string } }): Schemas['Group'] {
    const group = data.groups.find(({ id }) => id === params.id);
    if (!group) throw new FakeApiError(404, 'group_not_found');
    return group;
  }

  server.on('get', '/groups', () => ({
    groups: data.groups.map(({ id, name, members, decks }) => ({
      id,
      name,
      memberCount: members.length,
      deckCount: decks.length,
    })),
    invitations: data.invitations,
  }));
  server.on('get', '/groups/{id}', getGroup);
  server.on('post', '/groups/{id}/invitations', getGroup);
  server.on('post', '/groups/{id}/decks', getGroup);
  server.on('delete', '/groups/{id}/members/{userId}', () => undefined);

  return data;
}
