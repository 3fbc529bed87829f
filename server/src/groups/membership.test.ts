import { randomUUID } from 'node:crypto';

import { describe, expect, it } from 'vitest';

import { createGroupChat, sendText } from '../../test/chat-factories';
import { createTestUser, type TestUser } from '../../test/factories';
import { createTestGroup } from '../../test/group-factories';
import { createLobby } from '../../test/live-factories';
import { startTestServer } from '../../test/test-server';
import { blocks } from '../people/tables';
import { leaveAllGroups } from './membership';

const server = await startTestServer();
const { database } = server.context;

async function createGroupOf(memberCount: number) {
  const owner = await createTestUser(server);
  const others = await Promise.all(
    Array.from({ length: memberCount - 1 }, () => createTestUser(server)),
  );
  const group = await createTestGroup(server, [owner, ...others]);
  return { ...group, owner, others, path: `/groups/${group.id}` };
}

type OwnedGroup = Awaited<ReturnType<typeof createGroupOf>>;

async function createInvitee({ owner, path }: OwnedGroup): Promise<TestUser> {
  const invitee = await createTestUser(server);
  await owner.api.post(`${path}/invitations`).send({ handle: invitee.handle }).expect(200);
  return invitee;
}

async function createMember(group: OwnedGroup): Promise<TestUser> {
  const member = await createInvitee(group);
  await member.api.post(`${group.path}/members`).expect(200);
  return member;
}

describe('POST /groups', () => {
  it('creates a group with its owner as the only member and a conversation', async () => {
    const owner = await createTestUser(server);

    const response = await owner.api.post('/groups').send({ name: ' Bio 101 crew ' });

    expect(response.body).toMatchObject({
      name: 'Bio 101 crew',
      ownerId: owner.id,
      memberIds: [owner.id],
      deckIds: [],
      conversationId: expect.any(String),
    });
  });

  it.each([
    [0, 400],
    [50, 200],
    [51, 400],
  ])('answers a name of %i characters with %i', async (length, expectedStatus) => {
    const owner = await createTestUser(server);

    const response = await owner.api.post('/groups').send({ name: 'a'.repeat(length) });

    expect(response.status).toBe(expectedStatus);
  });

  it('creates one group when the request is retried', async () => {
    const owner = await createTestUser(server);
    const body = { id: randomUUID(), name: 'Bio 101 crew' };
    await owner.api.post('/groups').send(body).expect(200);

    await owner.api.post('/groups').send(body).expect(200);

    expect((await owner.api.get('/groups')).body.groups).toEqual([
      { ...body, memberCount: 1, deckCount: 0 },
    ]);
  });

  async function createDeletedConversation(): Promise<{ id: string }> {
    const chat = await createGroupChat(server);
    await sendText(chat, 'Members only');
    await chat.sender.api.delete(`/groups/${chat.group.id}`).expect(204);
    return { id: chat.conversationId };
  }

  it.each([
    ['a user', () => createTestUser(server)],
    ['a live session', () => createLobby(server)],
    ['a deleted conversation whose events can be replayed', createDeletedConversation],
  ])('refuses the id of %s', async (_description, createAudience) => {
    const { id } = await createAudience();
    const stranger = await createTestUser(server);

    const response = await stranger.api.post('/groups').send({ id, name: 'Mine' });

    expect(response.status).toBe(403);
  });

  it("does not return another user's group for its id", async () => {
    const group = await createGroupOf(1);
    const stranger = await createTestUser(server);

    const response = await stranger.api.post('/groups').send({ id: group.id, name: 'Mine' });

    expect(response.status).toBe(403);
  });
});

describe('invitations', () => {
  it('lists an invitation with its group and inviter', async () => {
    const group = await createGroupOf(2);
    const invitee = await createInvitee(group);

    const response = await invitee.api.get('/groups');

    expect(response.body).toMatchObject({
      groups: [],
      invitations: [
        { group: { name: 'Bio 101 crew', memberCount: 2 }, inviter: { id: group.owner.id } },
      ],
    });
  });

  it('keeps the group closed to an invitee who has not accepted', async () => {
    const group = await createGroupOf(1);
    const invitee = await createInvitee(group);

    const response = await invitee.api.get(group.path);

    expect([response.status, response.body.code]).toEqual([403, 'not_group_member']);
  });

  it('turns an accepted invitation into a membership', async () => {
    const group = await createGroupOf(1);

    const member = await createMember(group);

    expect((await member.api.get('/groups')).body).toMatchObject({
      groups: [{ id: group.id, memberCount: 2 }],
      invitations: [],
    });
  });

  it('refuses to join after the invitation was declined', async () => {
    const group = await createGroupOf(1);
    const invitee = await createInvitee(group);
    await invitee.api.delete(`${group.path}/invitations/${invitee.id}`).expect(204);

    const response = await invitee.api.post(`${group.path}/members`);

    expect([response.status, response.body.code]).toEqual([403, 'not_invited']);
  });

  it('shows pending invitees to the owner only', async () => {
    const group = await createGroupOf(1);
    const member = await createMember(group);
    await createInvitee(group);

    const views = await Promise.all([group.owner, member].map(({ api }) => api.get(group.path)));

    expect(views.map((view) => view.body.invitees.length)).toEqual([1, 0]);
  });

  it('refuses to invite a member', async () => {
    const { owner, path } = await createGroupOf(1);

    const response = await owner.api.post(`${path}/invitations`).send({ handle: owner.handle });

    expect([response.status, response.body.code]).toEqual([409, 'already_group_member']);
  });

  it('reports the handle of a user who blocks the owner as unknown', async () => {
    const { owner, path } = await createGroupOf(1);
    const blocker = await createTestUser(server);
    await database.insert(blocks).values({ blockerId: blocker.id, blockedId: owner.id });

    const response = await owner.api.post(`${path}/invitations`).send({ handle: blocker.handle });

    expect([response.status, response.body.code]).toEqual([404, 'handle_not_found']);
  });

  it('hides an earlier invitation once the invitee blocks the inviter', async () => {
    const group = await createGroupOf(1);
    const invitee = await createInvitee(group);

    await database.insert(blocks).values({ blockerId: invitee.id, blockedId: group.owner.id });

    expect((await invitee.api.get('/groups')).body.invitations).toEqual([]);
  });

  it('leaves 50 members when two people accept at once with 49', async () => {
    const group = await createGroupOf(49);
    const invitees = [await createInvitee(group), await createInvitee(group)];

    const responses = await Promise.all(
      invitees.map(({ api }) => api.post(`${group.path}/members`)),
    );

    expect(responses.map(({ status }) => status).sort()).toEqual([200, 409]);
    expect((await group.owner.api.get(group.path)).body.memberIds).toHaveLength(50);
  });
});

describe('owner-only actions', () => {
  it('refuses a member who renames, invites, removes or deletes', async () => {
    const group = await createGroupOf(1);
    const { api } = await createMember(group);

    const responses = await Promise.all([
      api.patch(group.path).send({ name: 'Mine' }),
      api.post(`${group.path}/invitations`).send({ handle: 'anyone' }),
      api.delete(`${group.path}/members/${group.owner.id}`),
      api.delete(group.path),
    ]);

    expect(responses.map(({ body }) => body.code)).toEqual(Array(4).fill('not_group_owner'));
  });

  it('renames the group', async () => {
    const { owner, path } = await createGroupOf(1);

    const response = await owner.api.patch(path).send({ name: 'Bio 102' });

    expect(response.body.name).toBe('Bio 102');
  });

  it('closes the group and its chat to a removed member', async () => {
    const group = await createGroupOf(1);
    const member = await createMember(group);

    await group.owner.api.delete(`${group.path}/members/${member.id}`).expect(204);

    await member.api.get(group.path).expect(403);
    await member.api.get('/messages').query({ conversationId: group.conversationId }).expect(403);
  });

  it('deletes the group for every member', async () => {
    const group = await createGroupOf(1);
    const member = await createMember(group);

    await group.owner.api.delete(group.path).expect(204);

    expect((await member.api.get(group.path)).body.code).toBe('group_not_found');
  });
});

describe('ownership', () => {
  async function createGroupWithSeniorMember() {
    server.setNow('2027-01-01T10:00:00Z');
    const group = await createGroupOf(1);
    server.setNow('2027-01-02T10:00:00Z');
    const seniorMember = await createMember(group);
    server.setNow('2027-01-03T10:00:00Z');
    await createMember(group);
    return { ...group, seniorMember };
  }

  it('passes to the longest-standing member when the owner leaves', async () => {
    const { owner, seniorMember, path } = await createGroupWithSeniorMember();

    await owner.api.delete(`${path}/members/${owner.id}`).expect(204);

    expect((await seniorMember.api.get(path)).body.ownerId).toBe(seniorMember.id);
  });

  it('passes to the longest-standing member in leaveAllGroups', async () => {
    const { owner, seniorMember, path } = await createGroupWithSeniorMember();

    await database.transaction((transaction) => leaveAllGroups(transaction, owner.id));

    expect((await seniorMember.api.get(path)).body.ownerId).toBe(seniorMember.id);
  });

  it('ends with the group when its last member leaves', async () => {
    const { owner, path } = await createGroupOf(1);

    await owner.api.delete(`${path}/members/${owner.id}`).expect(204);

    expect((await owner.api.get(path)).body.code).toBe('group_not_found');
  });
});
