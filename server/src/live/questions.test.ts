import { eq } from 'drizzle-orm';
import supertest from 'supertest';
import { describe, expect, it } from 'vitest';

import type { TestUser } from '../../test/factories';
import {
  createLobby,
  getTimeAfter,
  requestLiveSession,
  startFirstQuestion,
  type TestLiveSession,
} from '../../test/live-factories';
import { syncReviews } from '../../test/review-factories';
import { startTestServer } from '../../test/test-server';
import { connectTestUser, startSecondInstance, waitForDelivery } from '../../test/test-socket';
import { reviewLogs, reviewStates, userAchievements } from '../reviews/tables';
import type { LiveSession } from './schemas';

const server = await startTestServer();
const { database } = server.context;

async function getXp(user: TestUser): Promise<number> {
  return ((await user.api.get('/me')).body as { xp: number }).xp;
}

describe('asking', () => {
  it('sends every participant the same question with a 30 s deadline', async () => {
    const live = await createLobby(server);
    const hostSocket = await connectTestUser(server, live.host);
    const guestSocket = await connectTestUser(server, live.guest);

    await live.sendCommand(live.host, 'advance');

    const { question } = await hostSocket.waitForFrame('question');
    expect(question.deadlineAt).toBe('2027-03-01T10:00:30.000Z');
    expect((await guestSocket.waitForFrame('question')).question).toEqual(question);
  });

  it('exposes neither the solution nor an answer before the reveal', async () => {
    const live = await createLobby(server, [{ type: 'short', answer: 'Nucleolus' }]);
    const guestSocket = await connectTestUser(server, live.guest);
    await live.sendCommand(live.host, 'advance');

    await live.sendAnswer(live.host, 'Nucleolus').expect(204);

    await guestSocket.waitForFrame('answer');
    const session = await live.getSession(live.guest);
    const missedCards = await live.guest.api.get(`/live-sessions/${live.id}/missed-cards`);
    expect(JSON.stringify([guestSocket.frames, session, missedCards.body])).not.toContain(
      'Nucleolus',
    );
    expect(session.scores).toMatchObject([{ correctCount: 0 }, { correctCount: 0 }]);
  });

  it("numbers a session's events with consecutive versions", async () => {
    const live = await createLobby(server);
    const { version } = await live.getSession(live.guest);
    const testSocket = await connectTestUser(server, live.guest);
    await live.sendCommand(live.host, 'advance');

    await live.sendAnswer(live.host, 'Cytosol');
    await testSocket.waitForFrame('answer');

    await live.sendAnswer(live.guest, 'Cytosol');

    await testSocket.waitForFrame('reveal');
    expect(testSocket.frames.slice(-4)).toMatchObject([
      { type: 'advance', version: version + 1 },
      { type: 'question', version: version + 2 },
      { type: 'answer', version: version + 3, userIds: [live.host.id] },
      { type: 'reveal', version: version + 4 },
    ]);
  });

  it('refuses an advance by someone other than the host', async () => {
    const live = await createLobby(server);

    const response = await live.sendCommand(live.guest, 'advance');

    expect(response).toMatchObject({ status: 403, body: { code: 'live_not_host' } });
    expect((await live.getSession(live.host)).state).toBe('lobby');
  });

  it('refuses an advance while a question is open', async () => {
    const live = await startFirstQuestion(server);

    const response = await live.sendCommand(live.host, 'advance');

    expect(response).toMatchObject({ status: 409, body: { code: 'live_cannot_advance' } });
  });
});

describe('answering', () => {
  it.each([
    { text: 'Nucleolus', seconds: 9, lastResult: 'good', xp: 10 },
    { text: 'Nucleolus', seconds: 10, lastResult: 'hard', xp: 10 },
    { text: 'Cytosol', seconds: 1, lastResult: 'again', xp: 3 },
  ])('reviews $text after $seconds s as $lastResult', async ({ text, seconds, lastResult, xp }) => {
    const live = await startFirstQuestion(server);
    server.setNow(getTimeAfter(seconds));

    await live.sendAnswer(live.guest, text).expect(204);

    const states = await database
      .select()
      .from(reviewStates)
      .where(eq(reviewStates.userId, live.guest.id));
    expect(states).toMatchObject([{ lastResult, reps: 1 }]);
    expect(await getXp(live.guest)).toBe(xp);
  });

  it("continues from the user's stored schedule", async () => {
    const live = await startFirstQuestion(server, [{ type: 'short', answer: 'Nucleolus' }]);
    await live.sendAnswer(live.host, 'Nucleolus');
    await live.sendCommand(live.guest, 'leave');
    await live.sendCommand(live.host, 'advance');
    server.setNow(getTimeAfter(24 * 60 * 60));
    const path = `/live-sessions/${((await requestLiveSession(live.host, live)).body as LiveSession).id}`;
    await live.host.api.post(`${path}/advance`);

    await live.host.api.post(`${path}/answers`).send({ questionIndex: 0, text: 'Nucleolus' });

    const states = await database
      .select()
      .from(reviewStates)
      .where(eq(reviewStates.userId, live.host.id));
    expect(states).toMatchObject([{ intervalDays: 2.5, reps: 2 }]);
  });

  it('reveals when the last two members answer at once', async () => {
    const live = await startFirstQuestion(server);

    await Promise.all([
      live.sendAnswer(live.host, 'Cytosol'),
      live.sendAnswer(live.guest, 'Cytosol'),
    ]);

    expect((await live.getSession(live.host)).state).toBe('reveal');
  });

  it('accepts a typed answer with a typo', async () => {
    const live = await startFirstQuestion(server, [{ type: 'short', answer: 'mitochondria' }]);

    await live.sendAnswer(live.guest, 'Mitochondira');

    expect(await getXp(live.guest)).toBe(10);
  });

  it('unlocks the first live session achievement', async () => {
    const live = await startFirstQuestion(server);

    await live.sendAnswer(live.guest, 'Cytosol');

    const achievements = await database
      .select()
      .from(userAchievements)
      .where(eq(userAchievements.userId, live.guest.id));
    expect(achievements).toMatchObject([{ code: 'first_live_session' }]);
  });

  it('counts one of two simultaneous answers', async () => {
    const live = await startFirstQuestion(server);

    const responses = await Promise.all([
      live.sendAnswer(live.guest, 'Nucleolus'),
      live.sendAnswer(live.guest, 'Nucleolus'),
    ]);

    expect(responses.map((response) => response.status).sort()).toEqual([204, 409]);
    expect(await getXp(live.guest)).toBe(10);
  });

  it('refuses a second answer', async () => {
    const live = await startFirstQuestion(server);
    await live.sendAnswer(live.guest, 'Cytosol');

    const response = await live.sendAnswer(live.guest, 'Nucleolus');

    expect(response).toMatchObject({ status: 409, body: { code: 'live_already_answered' } });
    expect((await live.getSession(live.guest)).ownAnswerText).toBe('Cytosol');
  });

  it('refuses an answer at the deadline', async () => {
    const live = await startFirstQuestion(server);
    server.setNow(getTimeAfter(30));

    const response = await live.sendAnswer(live.guest, 'Nucleolus');

    expect(response).toMatchObject({ status: 409, body: { code: 'live_question_closed' } });
  });

  it('refuses an answer to another question than the current one', async () => {
    const live = await startFirstQuestion(server);

    const response = await live.sendAnswer(live.guest, 'Nucleolus', 1);

    expect(response).toMatchObject({ status: 409, body: { code: 'live_question_closed' } });
  });

  it('refuses text that is not an option', async () => {
    const live = await startFirstQuestion(server);

    const response = await live.sendAnswer(live.guest, 'Golgi');

    expect(response).toMatchObject({ status: 400, body: { code: 'invalid_input' } });
  });

  it('refuses a member who has not joined', async () => {
    const live = await startFirstQuestion(server);

    const response = await live.sendAnswer(live.thirdMember, 'Nucleolus');

    expect(response).toMatchObject({ status: 403, body: { code: 'live_not_joined' } });
  });
});

describe('revealing', () => {
  it('reveals once every participant has answered', async () => {
    const live = await startFirstQuestion(server);
    await live.sendAnswer(live.host, 'Cytosol');

    await live.sendAnswer(live.guest, 'Nucleolus');

    expect((await live.getSession(live.host)).reveal).toMatchObject({
      answer: 'Nucleolus',
      answers: [
        { userId: live.guest.id, result: 'good' },
        { userId: live.host.id, result: 'again' },
      ],
    });
  });

  it('reveals at the deadline, with no log for the member who did not answer', async () => {
    const live = await startFirstQuestion(server);
    const testSocket = await connectTestUser(server, live.guest);
    await live.sendAnswer(live.host, 'Nucleolus');

    server.setNow(getTimeAfter(30));

    const { reveal } = await testSocket.waitForFrame('reveal');
    expect(reveal.unansweredUserIds).toEqual([live.guest.id]);
    expect(await database.$count(reviewLogs, eq(reviewLogs.userId, live.guest.id))).toBe(0);
  });

  it('keeps an answer and reveals once when its instance restarts in mid-question', async () => {
    const live = await startFirstQuestion(server);
    const stoppedInstance = await startSecondInstance(server);
    await supertest(stoppedInstance.url)
      .post(`/live-sessions/${live.id}/answers`)
      .auth(live.guest.token, { type: 'bearer' })
      .send({ questionIndex: 0, text: 'Nucleolus' });
    const oldSocket = await connectTestUser(stoppedInstance, live.host);
    const { lastEventId } = await oldSocket.waitForFrame('ready');
    await stoppedInstance.stop();

    // Only the restarted instance sees the deadline as passed.
    const restartedInstance = await startSecondInstance(server, () => getTimeAfter(31));

    const newSocket = await connectTestUser(restartedInstance, live.host, lastEventId);
    await newSocket.waitForFrame('reveal');
    await waitForDelivery(server, live.host, newSocket);
    await restartedInstance.stop();
    expect(newSocket.listFrames('reveal')).toMatchObject([
      { reveal: { answers: [{ userId: live.guest.id, text: 'Nucleolus' }] } },
    ]);
  });

  it('ends after the last question, with standings', async () => {
    const live = await startFirstQuestion(server, [{ type: 'short', answer: 'Nucleolus' }]);
    await live.sendAnswer(live.host, 'Cytosol');
    await live.sendAnswer(live.guest, 'Nucleolus');

    await live.sendCommand(live.host, 'advance');

    expect(await live.getSession(live.host)).toMatchObject({
      state: 'ended',
      scores: [
        { userId: live.guest.id, rank: 1, correctCount: 1, xp: 10 },
        { userId: live.host.id, rank: 2, correctCount: 0, xp: 3 },
      ],
    });
  });

  it("lists a member's missed cards", async () => {
    const live = await startFirstQuestion(server);
    await live.sendAnswer(live.host, 'Nucleolus');
    await live.sendAnswer(live.guest, 'Cytosol');

    const response = await live.guest.api.get(`/live-sessions/${live.id}/missed-cards`);

    expect(response.body).toMatchObject({
      cards: [{ answer: 'Nucleolus', ownAnswerText: 'Cytosol' }],
    });
  });
});

describe('the daily limit of new cards', () => {
  async function answerFirstQuestion(live: TestLiveSession): Promise<void> {
    await live.sendAnswer(live.host, 'Nucleolus');
    await live.sendAnswer(live.guest, 'Nucleolus');
  }

  it('does not count a card of a deck that the member does not study', async () => {
    const live = await startFirstQuestion(server);

    await answerFirstQuestion(live);

    expect((await syncReviews(live.guest)).dailySummaries).toMatchObject([
      { reviewCount: 1, xp: 10, newCardCount: 0 },
    ]);
  });

  it('counts a card of a deck that the member subscribes to', async () => {
    const live = await startFirstQuestion(server);
    await live.guest.api.put(`/decks/${live.deck.id}/subscription`).expect(204);

    await answerFirstQuestion(live);

    expect((await syncReviews(live.guest)).dailySummaries).toMatchObject([{ newCardCount: 1 }]);
  });

  it("counts a card of the member's own deck", async () => {
    const live = await startFirstQuestion(server);

    await answerFirstQuestion(live);

    expect((await syncReviews(live.host)).dailySummaries).toMatchObject([{ newCardCount: 1 }]);
  });
});
