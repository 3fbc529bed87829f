import { randomUUID } from 'node:crypto';

import { eq, sql } from 'drizzle-orm';
import { describe, expect, it } from 'vitest';

import { createDirectChat, sendText } from '../../test/chat-factories';
import { createTestDeck, createTestFriendship, createTestUser } from '../../test/factories';
import { createTestGroup } from '../../test/group-factories';
import { buildLogBodies, syncReviews } from '../../test/review-factories';
import { SAMPLE_NOTE } from '../../test/sample-files';
import { importSource } from '../../test/source-factories';
import { startTestServer } from '../../test/test-server';
import { users } from '../users/tables';

const server = await startTestServer();
const { database } = server.context;

function insertDecks(owner, deckCount) {
  return database.execute(sql`INSERT INTO decks (owner_id, title, color, visibility)
    SELECT ${owner.id}, 'Deck', 'mint', 'public' FROM generate_series(1, ${deckCount})`);
}

/** A statement that inserts users and returns their ids. */
function buildUserInsert(userCount) {
  return sql`INSERT INTO users (email)
    SELECT gen_random_uuid() FROM generate_series(1, ${userCount}) RETURNING id`;
}

/** A statement that inserts groups and returns their ids. */
function buildGroupInsert(owner, groupCount) {
  return sql`INSERT INTO groups (name, owner_id)
    SELECT 'Group', ${owner.id} FROM generate_series(1, ${groupCount}) RETURNING id`;
}

describe('5,000 decks', () => {
  it('refuse another deck', async () => {
    const user = await createTestUser(server);
    await insertDecks(user, 5_000);

    const response = await user.api.post('/decks').send({ title: 'Genetics' });

    expect([response.status, response.body.code]).toEqual([409, 'too_many_decks']);
  });

  it('accept the retry of the last deck', async () => {
    const user = await createTestUser(server);
    await insertDecks(user, 4_999);
    const deck = { id: randomUUID(), title: 'Genetics' };
    await user.api.post('/decks').send(deck).expect(200);

    const response = await user.api.post('/decks').send(deck);

    expect(response.status).toBe(200);
  });

  it("refuse a subscription to a group's deck", async () => {
    const [owner, member] = [await createTestUser(server), await createTestUser(server)];
    const group = await createTestGroup(server, [owner, member]);
    const deck = await createTestDeck(server, owner, { visibility: 'public' });
    await owner.api.post(`/groups/${group.id}/decks`).send({ deckId: deck.id }).expect(200);
    await insertDecks(member, 5_000);

    const response = await member.api.put(`/decks/${deck.id}/subscription`);

    expect(response.body.code).toBe('too_many_decks');
  });

  it('leave room in a sync request for their cursor and 500 logs', async () => {
    const user = await createTestUser(server);
    await insertDecks(user, 5_000);
    const { cursor } = await syncReviews(user);

    const page = await syncReviews(user, buildLogBodies(500), cursor);

    expect(page.dailySummaries).toMatchObject([{ reviewCount: 500 }]);
  });
});

describe('sources', () => {
  const note = { kind: 'note', text: SAMPLE_NOTE, deckTitle: 'Geology' };

  async function insertSources(owner, sourceCount, textLength) {
    const deck = await createTestDeck(server, owner);
    await database.execute(sql`
      INSERT INTO sources (deck_id, owner_id, kind, name, status, extracted_text)
      SELECT ${deck.id}, ${owner.id}, 'note', '', 'ready', repeat('a', ${textLength})
      FROM generate_series(1, ${sourceCount})`);
  }

  it('are refused, without a new deck, after 20,000', async () => {
    const user = await createTestUser(server);
    await insertSources(user, 20_000, 1);

    const response = await user.api.post('/sources').send(note);

    expect([response.status, response.body.code]).toEqual([409, 'too_many_sources']);
    expect((await user.api.get('/decks')).body.decks).toHaveLength(1);
  });

  describe('with 500 MB of text', async () => {
    const user = await createTestUser(server);
    const source = await importSource(server, user, note);
    await insertSources(user, 250, 2_000_000);
    const path = `/sources/${source.id}/regenerate`;

    it('refuse another source', async () => {
      const response = await user.api.post('/sources').send(note);

      expect(response.body.code).toBe('too_many_sources');
    });

    it('refuse a corrected text', async () => {
      const response = await user.api.post(path).send({ text: `${SAMPLE_NOTE} Plates move.` });

      expect(response.body.code).toBe('too_many_sources');
    });

    it('can be regenerated from their stored text', async () => {
      const response = await user.api.post(path).send({});

      expect(response.status).toBe(200);
    });
  });
});

describe('1,000,000 sent messages', () => {
  async function createChatAtLimit() {
    const chat = await createDirectChat(server);
    const lastId = randomUUID();
    await database
      .update(users)
      .set({ sentMessageCount: 999_999 })
      .where(eq(users.id, chat.sender.id));
    await sendText(chat, 'Last', lastId).expect(200);
    return { ...chat, lastId };
  }

  it('refuse another message', async () => {
    const chat = await createChatAtLimit();

    const response = await sendText(chat, 'One more');

    expect([response.status, response.body.code]).toEqual([409, 'too_many_messages']);
  });

  it('accept the retry of the last message', async () => {
    const chat = await createChatAtLimit();

    const response = await sendText(chat, 'Last', chat.lastId);

    expect(response.status).toBe(200);
  });
});

it('refuses a follow after 2,000', async () => {
  const [user, followee] = [await createTestUser(server), await createTestUser(server)];
  await database.execute(sql`WITH others AS (${buildUserInsert(2_000)})
    INSERT INTO follows (follower_id, followee_id) SELECT ${user.id}, id FROM others`);

  const response = await user.api.post('/follows').send({ followeeId: followee.id });

  expect([response.status, response.body.code]).toEqual([409, 'too_many_follows']);
});

describe('2,000 blocks', async () => {
  const [user, blockedUser] = [await createTestUser(server), await createTestUser(server)];
  await database.execute(sql`WITH others AS (${buildUserInsert(1_999)})
    INSERT INTO blocks (blocker_id, blocked_id) SELECT ${user.id}, id FROM others`);
  await user.api.post('/blocks').send({ userId: blockedUser.id }).expect(204);

  it('refuse another block', async () => {
    const otherUser = await createTestUser(server);

    const response = await user.api.post('/blocks').send({ userId: otherUser.id });

    expect([response.status, response.body.code]).toEqual([409, 'too_many_blocks']);
  });

  it('accept the retry of the last block', async () => {
    const response = await user.api.post('/blocks').send({ userId: blockedUser.id });

    expect(response.status).toBe(204);
  });
});

describe('5,000 direct chats', async () => {
  const { sender: user, recipient: chatPartner } = await createDirectChat(server);
  const friend = await createTestUser(server);
  await createTestFriendship(server, user, friend);
  await database.execute(sql`INSERT INTO conversations (first_user_id)
    SELECT ${user.id} FROM generate_series(1, 4999)`);

  it.each([
    ['their user', user, friend],
    ['a friend', friend, user],
  ])('refuse another one that %s opens', async (_description, caller, otherUser) => {
    const response = await caller.api.post('/conversations').send({ userId: otherUser.id });

    expect([response.status, response.body.code]).toEqual([409, 'too_many_chats']);
  });

  it('can still be opened', async () => {
    const response = await user.api.post('/conversations').send({ userId: chatPartner.id });

    expect(response.status).toBe(200);
  });
});

describe('500 groups', async () => {
  const user = await createTestUser(server);
  await database.execute(sql`WITH own_groups AS (${buildGroupInsert(user, 500)})
    INSERT INTO group_members (group_id, user_id) SELECT id, ${user.id} FROM own_groups`);

  it('refuse a new group', async () => {
    const response = await user.api.post('/groups').send({ name: 'Chemistry' });

    expect([response.status, response.body.code]).toEqual([409, 'too_many_groups']);
  });

  it('keep an invitation that cannot be accepted', async () => {
    const owner = await createTestUser(server);
    const { id } = await createTestGroup(server, [owner]);
    await owner.api.post(`/groups/${id}/invitations`).send({ handle: user.handle }).expect(200);

    const response = await user.api.post(`/groups/${id}/members`);

    expect(response.body.code).toBe('too_many_groups');
    expect((await user.api.get('/groups')).body.invitations).toHaveLength(1);
  });
});

it("refuses a group's deck after 500", async () => {
  const owner = await createTestUser(server);
  const group = await createTestGroup(server, [owner]);
  await insertDecks(owner, 500);
  await database.execute(sql`INSERT INTO group_decks (group_id, deck_id)
    SELECT ${group.id}, id FROM decks WHERE owner_id = ${owner.id}`);
  const deck = await createTestDeck(server, owner, { visibility: 'public' });

  const response = await owner.api.post(`/groups/${group.id}/decks`).send({ deckId: deck.id });

  expect([response.status, response.body.code]).toEqual([409, 'too_many_group_decks']);
});

it('lists 100 of the invitations that wait for a user', async () => {
  const [owner, invitee] = [await createTestUser(server), await createTestUser(server)];
  await database.execute(sql`WITH own_groups AS (${buildGroupInsert(owner, 101)})
    INSERT INTO group_invitations (group_id, invitee_id, inviter_id)
    SELECT id, ${invitee.id}, ${owner.id} FROM own_groups`);

  const response = await invitee.api.get('/groups');

  expect(response.body.invitations).toHaveLength(100);
});
