import { act, fireEvent, screen } from '@testing-library/react-native';

import type { Schemas } from '@/services/api/types';
import { createApiFake, FakeApiError, type ApiFake } from '@/test/api-fake';
import { buildPersonProgress, buildProfile } from '@/test/api-fake/people';
import { createTestPickers } from '@/test/capture-services';
import {
  buildDailySummary,
  buildSyncedCard,
  buildSyncedDeck,
  buildSyncedReviewState,
} from '@/test/local-data';
import { advanceTime, renderApp, type RenderedApp } from '@/test/render-app';
import { pressButton, pressRadio, typeInto } from '@/test/user-actions';

const now = new Date(2027, 0, 10, 12);
const jonas = buildProfile();
const jonasPath = `/people/${jonas.id}`;
const geneticsDeck: Schemas['ProfileDeck'] = {
  ...buildSyncedDeck({ ownerId: jonas.id, title: 'Genetics', visibility: 'friends' }),
  copiedFromDeckId: null,
  cardCount: 1,
  copyCount: 0,
  canCopy: true,
  updatedAt: now.toISOString(),
};

function createFakeWithJonas(profileOverrides: Partial<Schemas['Profile']> = {}): ApiFake {
  const fake = createApiFake();
  fake.people.profiles = [buildProfile(profileOverrides), buildProfile({ id: fake.auth.user.id })];
  return fake;
}

function buildActivity(overrides: Partial<Schemas['Activity']> = {}): Schemas['Activity'] {
  return {
    id: 'activity-1',
    person: jonas,
    at: new Date(2027, 0, 10, 11, 56).toISOString(),
    payload: { kind: 'studied', deck: geneticsDeck, reviewCount: 40, correctCount: 35 },
    reactionCount: 2,
    hasReacted: false,
    reactors: [],
    ...overrides,
  };
}

function openApp(initialUrl: string, fake: ApiFake): Promise<RenderedApp> {
  return renderApp({ initialUrl, fake, now });
}

const SLOW_RESPONSE_MS = 10_000;

function respondSlowly(): Promise<undefined> {
  return new Promise((resolve) => setTimeout(() => resolve(undefined), SLOW_RESPONSE_MS));
}

// A mutation that stays pending keeps a timer, and with it Jest, alive.
afterEach(() => advanceTime(SLOW_RESPONSE_MS));

describe('People', () => {
  it('offers a user without friends a link to their profile', async () => {
    const { services, fake } = await openApp('/friends', createApiFake());

    await pressButton('Share your profile');

    expect(services.shareSheet.shareText).toHaveBeenCalledWith(
      `Study with Maya on Riffle: http://api.test/links/people/${fake.auth.user.id}`,
    );
  });

  it("shows a friend's day and streak", async () => {
    const fake = createApiFake();
    const progress = { todayReviewCount: 6, streakDays: 34, isStudyingNow: true };
    fake.people.friends = [{ person: jonas, progress }];

    await openApp('/friends', fake);

    expect(
      await screen.findByLabelText('Jonas: 6 of 10 reviews today, 34-day streak, studying now'),
    ).toBeOnTheScreen();
  });

  it('ranks the user by their local XP when the server has less', async () => {
    const fake = createApiFake();
    fake.study.dailySummaries.push(buildDailySummary('2027-01-09', { xp: 120 }));
    fake.people.ranking = [
      { person: jonas, weeklyXp: 100, rank: 1 },
      { person: buildProfile({ id: fake.auth.user.id }), weeklyXp: 90, rank: 2 },
    ];

    await openApp('/friends', fake);

    expect(await screen.findByLabelText('Rank 1: You, 120 XP')).toBeOnTheScreen();
  });

  it('shows a follow from a search result before the server answers', async () => {
    const fake = createApiFake();
    fake.people.profiles = [buildProfile({ isFollowing: false, isFollower: false })];
    fake.on('post', '/follows', respondSlowly);
    await openApp('/friends', fake);
    await typeInto('Find people by handle', '@jo');

    await pressButton('Follow: Jonas');

    expect(await screen.findByRole('button', { name: 'Following: Jonas' })).toBeOnTheScreen();
  });

  it('takes back a follow that fails, and says why', async () => {
    const fake = createApiFake();
    fake.people.suggestions = [{ ...jonas, isFollowing: false, mutualFriendCount: 0 }];
    fake.fail('post', '/follows', new FakeApiError(403, 'person_unavailable'));
    await openApp('/friends', fake);

    await pressButton('Follow back: Jonas');

    expect(await screen.findByText("This profile isn't available.")).toBeOnTheScreen();
    expect(await screen.findByRole('button', { name: 'Follow back: Jonas' })).toBeOnTheScreen();
  });
});

describe("the feed's caught-up page", () => {
  it('names the nearest friend ahead', async () => {
    const fake = createApiFake();
    const card = buildSyncedCard();
    fake.study.decks.push(buildSyncedDeck({ ownerId: fake.auth.user.id }));
    fake.study.cards.push(card);
    fake.study.reviewStates.push(
      buildSyncedReviewState({ cardId: card.id, dueAt: Date.UTC(2027, 1) }),
    );
    fake.people.ranking = [
      { person: jonas, weeklyXp: 1_240, rank: 1 },
      { person: buildProfile({ id: fake.auth.user.id }), weeklyXp: 1_200, rank: 2 },
    ];
    await openApp('/', fake);

    fireEvent(await screen.findByTestId('feed-pager'), 'layout', {
      nativeEvent: { layout: { x: 0, y: 0, width: 390, height: 600 } },
    });

    expect(await screen.findByText('Jonas is 40 XP ahead of you this week')).toBeOnTheScreen();
  });
});

describe('Activity', () => {
  async function openActivity(activity: Schemas['Activity']): Promise<ApiFake> {
    const fake = createApiFake();
    fake.people.activities = [activity];
    await openApp('/activity', fake);
    await screen.findByText('Today');
    return fake;
  }

  async function pressCheer(): Promise<void> {
    fireEvent.press(screen.getByRole('checkbox', { name: 'Cheer Jonas' }));
    await advanceTime(10);
  }

  it('words a study session', async () => {
    await openActivity(buildActivity());

    expect(screen.getByText('Jonas studied 40 cards in Genetics')).toBeOnTheScreen();
    expect(screen.getByText('4 min ago, 88% correct')).toBeOnTheScreen();
  });

  it('shows markup in a deck title as text', async () => {
    const deck = { ...geneticsDeck, title: '<name/> {{count}} <b>' };

    await openActivity(buildActivity({ payload: { kind: 'deckCreated', deck } }));

    expect(screen.getByText('Jonas made <name/> {{count}} <b>')).toBeOnTheScreen();
  });

  it('appends the next page at the end of the list', async () => {
    const fake = createApiFake();
    const olderActivity = buildActivity({ id: 'older', payload: { kind: 'levelUp', level: 5 } });
    fake.on('get', '/activities', ({ query }) =>
      query.cursor === 'next'
        ? { activities: [olderActivity], nextCursor: null }
        : { activities: [buildActivity()], nextCursor: 'next' },
    );
    await openApp('/activity', fake);

    fireEvent(await screen.findByText('Today'), 'endReached');

    expect(await screen.findByText('Jonas reached level 5')).toBeOnTheScreen();
  });

  it('counts a reaction at once', async () => {
    const fake = await openActivity(buildActivity());
    fake.on('put', '/activities/{id}/reaction', respondSlowly);

    await pressCheer();

    expect(screen.getByRole('checkbox', { checked: true })).toHaveTextContent('3');
  });

  it('takes back a reaction made offline', async () => {
    const fake = await openActivity(buildActivity());
    act(() => fake.setOnline(false));

    await pressCheer();

    expect(screen.getByRole('checkbox', { checked: false })).toHaveTextContent('2');
  });
});

describe('Friend Profile', () => {
  async function openReport(): Promise<void> {
    await pressButton('More options');
    await pressButton('Report');
    await advanceTime(1_000);
  }

  it("shows the friend's level and what they are studying", async () => {
    const fake = createFakeWithJonas();
    fake.people.progress = buildPersonProgress({
      dailySummaries: [buildDailySummary('2027-01-09', { xp: 900 })],
      currentStudy: { deckTitle: 'Genetics' },
    });

    await openApp(jonasPath, fake);

    expect(await screen.findByText('@jonas, level 3')).toBeOnTheScreen();
    expect(screen.getByText('Studying Genetics now')).toBeOnTheScreen();
  });

  it("sets a day's XP beside the user's own", async () => {
    const fake = createFakeWithJonas();
    fake.people.progress.dailySummaries = [buildDailySummary('2027-01-09', { xp: 200 })];
    fake.study.dailySummaries.push(buildDailySummary('2027-01-09', { xp: 130 }));

    await openApp(jonasPath, fake);

    expect(await screen.findByLabelText('Saturday: Jonas 200 XP, you 130 XP')).toBeOnTheScreen();
  });

  it('replaces the progress with the reason after a confirmed unfollow', async () => {
    const fake = createFakeWithJonas();
    await openApp(jonasPath, fake);
    await pressButton('Friends: Jonas');
    fake.fail('get', '/people/{id}/progress', new FakeApiError(403, 'progress_friends_only'));

    await pressButton('Unfollow');

    expect(await screen.findByText(/Only friends see their progress/)).toBeOnTheScreen();
    expect(screen.queryByText('XP this week')).toBeNull();
  });

  it('retries a failed copy with the same id', async () => {
    const fake = createFakeWithJonas();
    fake.people.decks = [geneticsDeck];
    fake.fail('post', '/decks/{id}/copy', new FakeApiError(500, 'internal_error'));
    await openApp(jonasPath, fake);
    await pressButton('Copy Genetics');
    await advanceTime(10);

    await pressButton('Copy Genetics');

    const [first, second] = fake.listBodies(`/decks/${geneticsDeck.id}/copy`);
    expect(second).toEqual(first);
    expect(first).toEqual({ copyId: expect.any(String) });
  });

  it('opens an empty report after one was sent', async () => {
    const fake = createFakeWithJonas();
    fake.on('post', '/reports', () => undefined);
    await openApp(jonasPath, fake);
    await openReport();
    await pressRadio('Spam or a scam');
    await pressButton('Send report');
    await screen.findByText("Thanks. We'll look into it.");

    await openReport();

    expect(screen.getByRole('button', { name: 'Send report' })).toBeDisabled();
  });

  it("opens the user's own profile for their own id", async () => {
    const fake = createFakeWithJonas();

    await openApp(`/people/${fake.auth.user.id}`, fake);

    expect(await screen.findByRole('button', { name: 'Edit profile' })).toBeOnTheScreen();
  });
});

describe("another user's deck", () => {
  const deckPath = `/shared-decks/${geneticsDeck.id}`;

  it('shows its cards and offers the copy that the user already has', async () => {
    const fake = createFakeWithJonas();
    const card = { ...buildSyncedCard({ prompt: 'What is an allele?' }), createdAt: '' };
    const ownCopy = { ...geneticsDeck, id: 'copy', copiedFromDeckId: geneticsDeck.id };
    fake.on('get', '/decks/{id}', () => geneticsDeck);
    fake.on('get', '/cards', () => ({ cards: [card], nextCursor: null }));
    fake.on('get', '/decks', () => ({ decks: [ownCopy] }));

    await openApp(deckPath, fake);

    expect(await screen.findByText('What is an allele?')).toBeOnTheScreen();
    expect(await screen.findByRole('button', { name: 'Open my copy' })).toBeOnTheScreen();
  });

  it('offers no copy of a deck that only a group makes visible', async () => {
    const fake = createFakeWithJonas();
    fake.on('get', '/decks/{id}', () => ({ ...geneticsDeck, canCopy: false }));
    fake.on('get', '/cards', () => ({ cards: [], nextCursor: null }));

    await openApp(deckPath, fake);

    expect(await screen.findByText('Genetics')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Copy to my library' })).toBeNull();
  });

  it("offers no copy of such a deck on its owner's profile", async () => {
    const fake = createFakeWithJonas();
    fake.people.decks = [{ ...geneticsDeck, canCopy: false }];

    await openApp(`/people/${jonas.id}`, fake);

    expect(await screen.findByText('Genetics')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Copy Genetics' })).toBeNull();
  });

  it('shows the reason for a refusal', async () => {
    const fake = createApiFake();
    fake.fail('get', '/decks/{id}', new FakeApiError(403, 'deck_private'));

    await openApp(deckPath, fake);

    expect(await screen.findByText('This deck is private.')).toBeOnTheScreen();
  });
});

describe('Profile', () => {
  it('shows XP and achievement progress offline', async () => {
    const fake = createFakeWithJonas();
    fake.study.dailySummaries.push(buildDailySummary('2027-01-09', { xp: 730, reviewCount: 80 }));
    const app = await openApp('/profile', fake);
    await screen.findByText('730');
    act(() => fake.setOnline(false));

    await app.restart('/profile');

    expect(await screen.findByText('730')).toBeOnTheScreen();
    expect(await screen.findByLabelText('100 reviews, 80 of 100')).toBeOnTheScreen();
  });

  it('names the friends who cheered', async () => {
    const fake = createFakeWithJonas();
    const person = buildProfile({ id: fake.auth.user.id });
    fake.people.activities = [buildActivity({ person, reactors: [jonas], reactionCount: 1 })];

    await openApp('/profile', fake);

    expect(await screen.findByText('4 min ago, cheered by Jonas')).toBeOnTheScreen();
  });

  it('shows a saved name', async () => {
    await openApp('/profile', createFakeWithJonas());
    await pressButton('Edit profile');
    await typeInto('Name', ' Maya K. ');

    await pressButton('Save');

    expect(await screen.findByRole('heading', { name: 'Maya K.' })).toBeOnTheScreen();
  });

  it('keeps a taken handle in its field, with the reason', async () => {
    const fake = createApiFake();
    fake.fail('patch', '/me', new FakeApiError(409, 'handle_taken'));
    await openApp('/profile/edit', fake);
    await typeInto('Handle', 'jonas');

    await pressButton('Save');

    expect(await screen.findByText('That handle is taken. Try another.')).toBeOnTheScreen();
    expect(screen.getByLabelText('Handle')).toHaveDisplayValue('jonas');
  });

  it('sets the picked photo as the avatar', async () => {
    const fake = createApiFake();
    fake.on('put', '/me/avatar', ({ body }) => ({ ...fake.auth.user, avatarKey: body.mediaKey }));
    const pickers = createTestPickers({ pickAvatar: async () => ({ uri: 'photo' }) });
    await renderApp({ initialUrl: '/profile/edit', fake, services: { pickers } });

    await pressButton('Add photo');

    expect(await screen.findByRole('button', { name: 'Remove photo' })).toBeOnTheScreen();
  });

  it('removes the photo after a confirmation', async () => {
    const fake = createApiFake();
    fake.auth.user.avatarKey = 'avatar-1';
    fake.on('delete', '/me/avatar', () => ({ ...fake.auth.user, avatarKey: null }));
    await openApp('/profile/edit', fake);

    await pressButton('Remove photo');
    await pressButton('Remove');

    expect(await screen.findByRole('button', { name: 'Add photo' })).toBeOnTheScreen();
  });
});
