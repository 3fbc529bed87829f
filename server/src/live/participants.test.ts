import { eq } from 'drizzle-orm';
import { describe, expect, it, vi } from 'vitest';

import { createTestDeck, createTestUser } from '../../test/factories';
import {
  createLiveGroup,
  createLobby,
  getTimeAfter,
  requestLiveSession,
  startFirstQuestion,
} from '../../test/live-factories';
import { startTestServer } from '../../test/test-server';
import { connectTestUser } from '../../test/test-socket';
import { groupDecks, groupMembers } from '../groups/tables';
import { consumeRateLimit } from '../rate-limits/rate-limiter';
import { realtimeEvents } from '../realtime/tables';
import { deleteUnsharedSessions, removeAbsentParticipants, saveHeartbeats } from './presence';
import { liveParticipants } from './tables';

const server = await startTestServer();
const { database } = server.context;

describe('starting', () => {
  it('tells the other members with a lobby event and a chat note', async () => {
    const liveGroup = await createLiveGroup(server);
    const testSocket = await connectTestUser(server, liveGroup.thirdMember);

    await requestLiveSession(liveGroup.guest, liveGroup).expect(200);

    expect((await testSocket.waitForFrame('advance')).summary).toMatchObject({
      state: 'lobby',
      hostId: liveGroup.guest.id,
      questionCount: 2,
    });
    expect((await testSocket.waitForFrame('message')).message.kind).toBe('liveSession');
  });

  it('allows one session per group when two members start at once', async () => {
    const liveGroup = await createLiveGroup(server);

    const responses = await Promise.all([
      requestLiveSession(liveGroup.host, liveGroup),
      requestLiveSession(liveGroup.guest, liveGroup),
    ]);

    expect(responses.map((response) => response.status).sort()).toEqual([200, 409]);
  });

  it('refuses a deck that is not shared with the group', async () => {
    const liveGroup = await createLiveGroup(server);
    const deck = await createTestDeck(server, liveGroup.guest);

    const response = await requestLiveSession(liveGroup.host, { ...liveGroup, deck });

    expect(response).toMatchObject({ status: 403, body: { code: 'live_deck_not_shared' } });
  });

  it('refuses a deck without cards', async () => {
    const liveGroup = await createLiveGroup(server, []);

    const response = await requestLiveSession(liveGroup.host, liveGroup);

    expect(response).toMatchObject({ status: 409, body: { code: 'live_deck_empty' } });
  });
});

describe('access', () => {
  it('refuses a join from outside the group', async () => {
    const live = await createLobby(server);

    const response = await live.sendCommand(await createTestUser(server), 'join');

    expect(response).toMatchObject({ status: 403, body: { code: 'live_not_member' } });
  });

  it("lists only the active sessions of the caller's groups", async () => {
    await createLobby(server);
    const live = await createLobby(server);

    const response = await live.thirdMember.api.get('/live-sessions');

    expect(response.body).toMatchObject({ liveSessions: [{ id: live.id }] });
  });

  it("refuses a member's 121st command in a minute and still serves the host", async () => {
    const live = await createLobby(server);
    for (let count = 1; count < 120; count++)
      await consumeRateLimit(server.context, 'liveCommand', live.guest.id);

    const response = await live.sendCommand(live.guest, 'join');

    expect(response).toMatchObject({ status: 429, body: { code: 'rate_limited' } });
    await live.sendCommand(live.host, 'advance').expect(204);
  });

  it('hides an ended session once its deck is private', async () => {
    const live = await createLobby(server);
    await live.sendCommand(live.guest, 'leave');
    await live.sendCommand(live.host, 'leave');
    await live.host.api.patch(`/decks/${live.deck.id}`).send({ visibility: 'private' });

    const response = await live.guest.api.get(`/live-sessions/${live.id}`);

    expect(response.status).toBe(404);
  });

  it('stops listing an active session once its deck is private', async () => {
    const live = await createLobby(server);
    await live.host.api.patch(`/decks/${live.deck.id}`).send({ visibility: 'private' });

    const response = await live.guest.api.get('/live-sessions');

    expect(response.body).toEqual({ liveSessions: [] });
  });

  it('keeps no event with the title of a deck that became private', async () => {
    const live = await createLobby(server);

    await live.host.api.patch(`/decks/${live.deck.id}`).send({ visibility: 'private' });

    const events = await database
      .select()
      .from(realtimeEvents)
      .where(eq(realtimeEvents.audienceId, live.group.id));
    expect(JSON.stringify(events)).not.toContain(live.deck.title);
  });

  it('keeps no event with the title of a deleted deck', async () => {
    const live = await createLobby(server);

    await live.host.api.delete(`/decks/${live.deck.id}`).expect(204);

    const events = await database
      .select()
      .from(realtimeEvents)
      .where(eq(realtimeEvents.audienceId, live.group.id));
    expect(JSON.stringify(events)).not.toContain(live.deck.title);
  });

  it('deletes an active session when its deck is no longer shared', async () => {
    const live = await createLobby(server);
    await database.delete(groupDecks).where(eq(groupDecks.deckId, live.deck.id));

    await deleteUnsharedSessions(database);

    expect((await live.guest.api.get(`/live-sessions/${live.id}`)).status).toBe(404);
  });
});

describe('presence', () => {
  it('gives a late member the open question', async () => {
    const live = await startFirstQuestion(server);
    server.setNow(getTimeAfter(12));

    const response = await live.sendCommand(live.thirdMember, 'join');

    expect(response.body).toMatchObject({
      serverTime: '2027-03-01T10:00:12.000Z',
      question: { index: 0, deadlineAt: '2027-03-01T10:00:30.000Z' },
    });
  });

  it('gives a rejoining member their locked answer', async () => {
    const live = await startFirstQuestion(server);
    await live.sendAnswer(live.guest, 'Cytosol');
    await live.sendCommand(live.guest, 'leave');

    const response = await live.sendCommand(live.guest, 'join');

    expect(response.body).toMatchObject({ state: 'question', ownAnswerText: 'Cytosol' });
  });

  it('reveals when the last member without an answer leaves', async () => {
    const live = await startFirstQuestion(server);
    await live.sendAnswer(live.host, 'Cytosol');

    await live.sendCommand(live.guest, 'leave');

    expect((await live.getSession(live.host)).state).toBe('reveal');
  });

  it("stores the heartbeat of a socket's ping", async () => {
    const live = await createLobby(server);
    const testSocket = await connectTestUser(server, live.guest);
    server.setNow(getTimeAfter(10));

    testSocket.sendFrame({ type: 'ping', liveSessionId: live.id });

    const query = database
      .select()
      .from(liveParticipants)
      .where(eq(liveParticipants.userId, live.guest.id));
    await vi.waitFor(async () => {
      expect(await query.execute()).toMatchObject([{ lastSeenAt: getTimeAfter(10) }]);
    }, 30_000);
  });

  it('keeps a host who has been gone for 29 s', async () => {
    const live = await createLobby(server);

    await removeAbsentParticipants(database, getTimeAfter(29));

    expect((await live.getSession(live.guest)).hostId).toBe(live.host.id);
  });

  it('makes the longest-joined member host when the host has been gone for 30 s', async () => {
    const live = await createLobby(server);
    server.setNow(getTimeAfter(20));
    await live.sendCommand(live.thirdMember, 'join');
    const heartbeat = { liveSessionId: live.id, userId: live.guest.id };
    await saveHeartbeats(database, [heartbeat], getTimeAfter(20));

    await removeAbsentParticipants(database, getTimeAfter(30));

    expect((await live.getSession(live.guest)).hostId).toBe(live.guest.id);
  });

  it('replaces a host who is removed from the group', async () => {
    const live = await createLobby(server);
    await database.delete(groupMembers).where(eq(groupMembers.userId, live.host.id));

    await removeAbsentParticipants(database, getTimeAfter(1));

    expect((await live.getSession(live.guest)).hostId).toBe(live.guest.id);
  });

  it('ends a session without members', async () => {
    const live = await createLobby(server);
    await live.sendCommand(live.host, 'leave');

    await live.sendCommand(live.guest, 'leave');

    expect((await live.getSession(live.guest)).state).toBe('ended');
  });
});
