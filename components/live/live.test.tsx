import { act, fireEvent, screen } from '@testing-library/react-native';

import type { Schemas } from '@/services/api/types';
import { type ApiFake, createApiFake, FakeApiError } from '@/test/api-fake';
import { buildCurrentUser } from '@/test/api-fake/auth';
import { CHAT_PARTNER } from '@/test/api-fake/chat';
import { buildLiveSession } from '@/test/api-fake/live';
import { advanceTime, renderApp } from '@/test/render-app';
import { pressButton, typeInto } from '@/test/user-actions';

const LIVE_URL = '/live/live-1';
const SERVER_TIME = new Date('2027-03-01T10:00:00.000Z');
const OWN_ID = buildCurrentUser().id;
const OWN_PARTICIPANT = {
  person: { id: OWN_ID, handle: 'maya_k', displayName: 'Maya', avatarKey: null },
  isPresent: true,
};
const OTHER_PARTICIPANT = { person: CHAT_PARTNER, isPresent: true };
const NEXT_EVENT = { liveSessionId: 'live-1', version: 2 };
const QUESTION = {
  index: 0,
  prompt: 'Where is ribosomal RNA made?',
  options: ['Cytosol', 'Nucleolus'],
  deadlineAt: '2027-03-01T10:00:30.000Z',
};

function createLiveFake(overrides: Partial<Schemas['LiveSession']> = {}): ApiFake {
  const fake = createApiFake();
  fake.realtime.getServerTime = () => SERVER_TIME;
  const participants = [OTHER_PARTICIPANT, OWN_PARTICIPANT];
  fake.live.sessions.push(
    buildLiveSession({ hostId: CHAT_PARTNER.id, participants, ...overrides }),
  );
  return fake;
}

async function openQuestion(question = QUESTION, now?: Date): Promise<ApiFake> {
  const fake = createLiveFake({ state: 'question', question });
  await renderApp({ fake, initialUrl: LIVE_URL, now });
  await screen.findByText(question.prompt);
  return fake;
}

function listCommands(fake: ApiFake, command: string): unknown[] {
  return fake.listBodies(`/live-sessions/live-1/${command}`);
}

describe('banner', () => {
  it('opens the lobby of a session that starts while another screen is open', async () => {
    const { fake } = await renderApp({ initialUrl: '/progress' });
    await advanceTime(10);
    const summary = buildLiveSession({
      hostId: CHAT_PARTNER.id,
      participants: [OTHER_PARTICIPANT],
    });
    fake.live.sessions.push(summary);
    fake.realtime.publishEvent({ type: 'advance', liveSessionId: 'live-1', version: 1, summary });

    await pressButton('Join');

    expect(await screen.findByText('Waiting for Jonas to start')).toBeOnTheScreen();
    expect(listCommands(fake, 'join')).toHaveLength(1);
  });

  it('disappears when the session ends', async () => {
    const { fake } = await renderApp({ fake: createLiveFake(), initialUrl: '/progress' });
    await screen.findByText('Live: Bio 101 crew');

    fake.realtime.publishEvent({
      type: 'advance',
      ...NEXT_EVENT,
      summary: buildLiveSession({ state: 'ended' }),
    });

    await advanceTime(10);
    expect(screen.queryByText('Live: Bio 101 crew')).not.toBeOnTheScreen();
  });
});

describe('lobby', () => {
  it('shows the question when the host starts', async () => {
    const { fake } = await renderApp({ fake: createLiveFake(), initialUrl: LIVE_URL });
    await screen.findByText('Waiting for Jonas to start');

    fake.realtime.publishEvent({ type: 'question', ...NEXT_EVENT, question: QUESTION });

    expect(await screen.findByText('Question 1 of 10')).toBeOnTheScreen();
  });

  it('lets the user start after becoming host', async () => {
    const { fake } = await renderApp({ fake: createLiveFake(), initialUrl: LIVE_URL });
    await screen.findByText('Waiting for Jonas to start');
    fake.realtime.publishEvent({
      type: 'leave',
      ...NEXT_EVENT,
      presentUserIds: [OWN_ID],
      hostId: OWN_ID,
    });

    await pressButton('Start');

    expect(listCommands(fake, 'advance')).toHaveLength(1);
  });

  it('leaves after a confirmation', async () => {
    const app = await renderApp({ fake: createLiveFake(), initialUrl: '/progress' });
    await pressButton('Join');
    await screen.findByText('Waiting for Jonas to start');
    await pressButton('Close');

    await pressButton('Leave');

    expect(listCommands(app.fake, 'leave')).toHaveLength(1);
    expect(app.getPathname()).toBe('/progress');
  });

  it('gives the reason to someone outside the group', async () => {
    const fake = createApiFake();
    fake.fail('get', '/live-sessions/{id}', new FakeApiError(403, 'live_not_member'));

    await renderApp({ fake, initialUrl: LIVE_URL });

    expect(
      await screen.findByText('Only members of the group can join its live sessions.'),
    ).toBeOnTheScreen();
  });
});

describe('question', () => {
  it("counts down on the server's clock, whatever the phone's says", async () => {
    await openQuestion(QUESTION, new Date('2031-07-04T00:00:00Z'));
    act(() => jest.setSystemTime(new Date('2020-01-01T00:00:00Z')));

    await advanceTime(5_200);

    expect(screen.getByLabelText('25 seconds left')).toBeOnTheScreen();
  });

  it('locks the first option that is pressed', async () => {
    const fake = await openQuestion();
    await pressButton('Nucleolus');

    await pressButton('Cytosol');

    expect(listCommands(fake, 'answers')).toEqual([{ questionIndex: 0, text: 'Nucleolus' }]);
  });

  it('keeps a typed answer that could not be sent', async () => {
    const fake = await openQuestion({ ...QUESTION, options: [] });
    fake.fail('post', '/live-sessions/{id}/answers', new FakeApiError(500, 'internal_error'));
    await typeInto('Type your answer', 'nucleolus');

    fireEvent(screen.getByLabelText('Type your answer'), 'submitEditing');

    expect(await screen.findByText(/Something went wrong on our side/)).toBeOnTheScreen();
    expect(await screen.findByDisplayValue('nucleolus')).toBeVisible();
  });

  it('shows how many have answered', async () => {
    const fake = await openQuestion();

    fake.realtime.publishEvent({ type: 'answer', ...NEXT_EVENT, userIds: [CHAT_PARTNER.id] });

    expect(await screen.findByText('1 of 2 have answered')).toBeOnTheScreen();
  });

  it("reveals each member's result", async () => {
    const fake = await openQuestion();
    const answer = {
      userId: OWN_ID,
      text: 'Nucleolus',
      result: 'good',
      msToAnswer: 4_100,
    } as const;
    const solution = { correctIndex: 1, answer: 'Nucleolus', explanation: null };

    fake.realtime.publishEvent({
      type: 'reveal',
      ...NEXT_EVENT,
      reveal: { ...solution, answers: [answer], unansweredUserIds: [CHAT_PARTNER.id] },
      scores: [],
    });

    expect(
      await screen.findByLabelText('You, Correct, Nucleolus, 4.1 s, +10 XP'),
    ).toBeOnTheScreen();
    expect(screen.getByText('No answer')).toBeOnTheScreen();
  });
});

it.each([
  { state: 'lobby', expectedPollCount: 1 },
  { state: 'ended', expectedPollCount: 0 },
] as const)(
  'polls $expectedPollCount times in 3 s without a socket in the state $state',
  async ({ state, expectedPollCount }) => {
    const fake = createLiveFake({ state });
    fake.realtime.isResponsive = false;
    await renderApp({ fake, initialUrl: LIVE_URL });
    await screen.findByText('Cell Biology');
    fake.requests.length = 0;

    await advanceTime(3_100);

    expect(fake.listBodies('/live-sessions/live-1')).toHaveLength(expectedPollCount);
  },
);

it('shows the winner and the missed cards at the end', async () => {
  const fake = createLiveFake({
    state: 'ended',
    scores: [
      { userId: CHAT_PARTNER.id, rank: 1, correctCount: 1, xp: 10 },
      { userId: OWN_ID, rank: 2, correctCount: 0, xp: 3 },
    ],
  });
  fake.live.missedCards.push({
    cardId: 'card-1',
    prompt: QUESTION.prompt,
    answer: 'Nucleolus',
    explanation: null,
    ownAnswerText: 'Cytosol',
  });

  await renderApp({ fake, initialUrl: LIVE_URL });

  expect(await screen.findByText('Jonas wins')).toBeOnTheScreen();
  expect(await screen.findByText('You answered: Cytosol')).toBeOnTheScreen();
});

it("adds the session's deck to the feed of a member who does not study it yet", async () => {
  const fake = createLiveFake({ state: 'ended' });
  fake.on('put', '/decks/{id}/subscription', () => undefined);
  const app = await renderApp({ fake, initialUrl: LIVE_URL });

  await pressButton('Add to my feed and study');

  expect(fake.listBodies('/decks/deck-1/subscription')).toHaveLength(1);
  expect(app.getPathname()).toBe('/study');
});
