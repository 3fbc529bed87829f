import { focusManager } from '@tanstack/react-query';
import { act, fireEvent, screen, within } from '@testing-library/react-native';
import { AccessibilityInfo, Animated } from 'react-native';

import { createApiFake, FakeApiError } from '@/test/api-fake';
import { createFakeNotifications } from '@/test/fake-notifications';
import { buildChoiceCards, buildDueStates, FEED_NOW } from '@/test/feed-data';
import {
  flingPager,
  getCurrentPage,
  layOutPager,
  renderFeed,
  swipePager,
} from '@/test/feed-screen';
import { buildDailySummary } from '@/test/local-data';
import { advanceTime, renderApp, type RenderedApp } from '@/test/render-app';
import { pressButton, typeInto } from '@/test/user-actions';

const THREE_DAY_STREAK = ['2027-05-09', '2027-05-10', '2027-05-11'].map((date) =>
  buildDailySummary(date, { reviewCount: 10 }),
);
const STREAK_ACHIEVEMENTS = [{ code: 'streak_3' as const, unlockedAt: 0 }];

afterEach(() => jest.restoreAllMocks());

async function setForeground(isInForeground: boolean): Promise<void> {
  act(() => focusManager.setFocused(isInForeground));
  await advanceTime(0);
}

/** Leaving the app uploads every log at once. */
async function uploadLogs({ fake }: RenderedApp) {
  await setForeground(false);
  return fake.study.logs;
}

async function answerCards(cardCount: number): Promise<void> {
  for (let index = 0; index < cardCount; index += 1) {
    await pressButton('Right');
    await swipePager();
  }
}

async function skipCards(cardCount: number): Promise<void> {
  for (let index = 0; index < cardCount; index += 1) await swipePager();
}

async function typeAnswer(text: string): Promise<void> {
  await typeInto('Type your answer', text);
  await pressButton('Check answer');
}

describe('acceptance checks', () => {
  it('acceptance check 1: an empty account is prompted to add material, which opens Import', async () => {
    const app = await renderApp();
    await screen.findByText('Add your first material');

    await pressButton('Add material');

    expect(app.getPathname()).toBe('/import');
  });

  it('acceptance check 4: a wrongly answered card returns 5 cards later with 1 lapse', async () => {
    const app = await renderFeed({ cards: buildChoiceCards(8) });

    await pressButton('Wrong');
    await swipePager();
    await answerCards(5);

    expect(getCurrentPage().getByText('Prompt of c0')).toBeOnTheScreen();
    expect((await uploadLogs(app))[0]).toMatchObject({ cardId: 'c0', reviewState: { lapses: 1 } });
  });

  it('acceptance check 5: Good on an interval of 10 days is offered as 25 days and masters the card', async () => {
    const cards = buildChoiceCards(1, { type: 'flash' });
    const app = await renderFeed({
      cards,
      reviewStates: buildDueStates(cards, { intervalDays: 10 }),
    });
    await pressButton('Tap to flip');
    await advanceTime(300);

    await pressButton('Good, 25 days');

    expect(await uploadLogs(app)).toMatchObject([
      { reviewState: { intervalDays: 25, state: 'mastered' } },
    ]);
  });

  it('acceptance check 6: a correct answer at 390 XP shows 400 XP and the level 2 page', async () => {
    await renderFeed({
      cards: buildChoiceCards(2),
      dailySummaries: [buildDailySummary('2027-05-01', { xp: 390 })],
    });

    await answerCards(1);

    expect(screen.getByText('400 / 900 XP')).toBeOnTheScreen();
    expect(getCurrentPage().getByText('You reached level 2')).toBeOnTheScreen();
  });

  it('acceptance check 7: the tenth review of the day extends a streak of 3 to 4', async () => {
    const dailySummaries = [
      ...THREE_DAY_STREAK,
      buildDailySummary('2027-05-12', { reviewCount: 9 }),
    ];
    await renderFeed({
      cards: buildChoiceCards(2),
      dailySummaries,
      achievements: STREAK_ACHIEVEMENTS,
    });

    await answerCards(1);

    expect(screen.getByText('4 days')).toBeOnTheScreen();
    expect(getCurrentPage().getByText('day streak')).toBeOnTheScreen();
  });

  it('acceptance check 7: a skipped day resets the streak at midnight with the app open', async () => {
    const now = new Date('2027-05-12T23:59:58');
    await renderFeed({ cards: buildChoiceCards(1), dailySummaries: THREE_DAY_STREAK }, { now });
    await screen.findByText('3 days');

    await advanceTime(2_000);

    expect(await screen.findByText('0 days')).toBeOnTheScreen();
  });
});

describe('answering', () => {
  it('keeps the grades outside the scrolling text of a flashcard', async () => {
    await renderFeed({ cards: buildChoiceCards(1, { type: 'flash' }) });

    await pressButton('Tap to flip');
    await advanceTime(300);

    const scrollingText = within(getCurrentPage().getByTestId('card-scroll-view'));
    expect(getCurrentPage().getByRole('button', { name: /^Easy/ })).toBeOnTheScreen();
    expect(scrollingText.queryByRole('button', { name: /^Easy/ })).toBeNull();
  });

  it('ignores grades during the flip and records only the first one after it', async () => {
    const app = await renderFeed({ cards: buildChoiceCards(1, { type: 'flash' }) });
    await pressButton('Tap to flip');
    const goodButton = screen.getByRole('button', { name: /^Good/ });
    const flipTime = Date.now();

    for (const delay of [100, 100, 200, 50]) {
      await advanceTime(delay);
      fireEvent.press(goodButton);
    }

    const logs = await uploadLogs(app);
    expect(logs.map((log) => Date.parse(log.at) - flipTime)).toEqual([400]);
  });

  it('restores XP, level and the daily count on Undo and never uploads the log', async () => {
    const dailySummaries = [buildDailySummary('2027-05-12', { reviewCount: 9, xp: 390 })];
    const app = await renderFeed({ cards: buildChoiceCards(2), dailySummaries });
    await pressButton('Right');

    await pressButton('Undo');

    expect(await screen.findByText('390 / 400 XP')).toBeOnTheScreen();
    expect(screen.getByLabelText('0-day streak. 9 of 10 reviews today.')).toBeOnTheScreen();
    expect(getCurrentPage().getByText('Prompt of c1')).toBeOnTheScreen();
    expect(await uploadLogs(app)).toEqual([]);
  });

  it('withdraws Undo once the log is uploaded', async () => {
    const app = await renderFeed({ cards: buildChoiceCards(2) });
    await pressButton('Right');

    await uploadLogs(app);

    expect(screen.queryByRole('button', { name: 'Undo' })).toBeNull();
  });

  it('uploads one correct log after "I was right"', async () => {
    const app = await renderFeed({ cards: buildChoiceCards(1, { type: 'short' }) });
    await typeAnswer('Correct');

    await pressButton('I was right');

    expect(await uploadLogs(app)).toMatchObject([{ result: 'good', reviewState: { lapses: 0 } }]);
  });

  it('grades a correct answer after 10 s as Hard, although the clock moved back an hour', async () => {
    const app = await renderFeed({ cards: buildChoiceCards(1) });
    await advanceTime(10_000);
    jest.setSystemTime(FEED_NOW - 3_600_000);

    await pressButton('Right');

    expect(await uploadLogs(app)).toMatchObject([{ result: 'hard' }]);
  });

  it('does not count time in the background towards the answer', async () => {
    const app = await renderFeed({ cards: buildChoiceCards(1) });
    await setForeground(false);
    await advanceTime(20_000);
    await setForeground(true);

    await pressButton('Right');

    expect(await uploadLogs(app)).toMatchObject([{ result: 'good' }]);
  });

  it('shows an answered card read-only after scrolling back', async () => {
    await renderFeed({ cards: buildChoiceCards(2) });
    await answerCards(1);

    await swipePager('down');

    expect(screen.getByRole('button', { name: 'Right, correct answer' })).toBeDisabled();
  });

  it('suspends a card from the offer at its eighth lapse', async () => {
    const cards = buildChoiceCards(2);
    await renderFeed({ cards, reviewStates: buildDueStates(cards, { lapses: 7 }) });
    await pressButton('Wrong');

    await pressButton('Suspend card');

    expect(await screen.findByText('1 left today')).toBeOnTheScreen();
    expect(getCurrentPage().getByText('Prompt of c1')).toBeOnTheScreen();
  });

  it('lays out a Hebrew prompt right to left and its Latin options left to right', async () => {
    await renderFeed({ cards: buildChoiceCards(1, { prompt: 'מה זה?' }) });

    expect(screen.getByText('מה זה?')).toHaveStyle({ writingDirection: 'rtl' });
    expect(screen.getByText('Right')).toHaveStyle({ writingDirection: 'ltr' });
  });
});

describe('a tap while the next page is still settling', () => {
  /** 200 ms after the release, the page has covered 99% of its distance but is not yet current. */
  async function answerSettlingPage(): Promise<RenderedApp> {
    const app = await renderFeed({ cards: buildChoiceCards(5) });
    flingPager('up');
    await advanceTime(200);
    const options = { includeHiddenElements: true };
    const [nextPage] = screen.getAllByTestId('feed-adjacent-page', options);
    fireEvent.press(within(nextPage).getByLabelText('Right', options));
    await advanceTime(0);
    await advanceTime(250);
    return app;
  }

  it('answers that page', async () => {
    const app = await answerSettlingPage();

    expect(await uploadLogs(app)).toMatchObject([{ cardId: 'c1', result: 'good' }]);
  });

  it('leaves the following card one swipe away', async () => {
    await answerSettlingPage();

    await swipePager();

    expect(getCurrentPage().getByText('Prompt of c2')).toBeOnTheScreen();
  });
});

it('completes a page turn during which a banner resizes the pager', async () => {
  await renderFeed({ cards: buildChoiceCards(10) });
  await skipCards(5);
  flingPager('up');
  await advanceTime(100);

  await layOutPager(520);

  await advanceTime(400);
  await advanceTime(50);
  expect(getCurrentPage().getByText('Prompt of c6')).toBeOnTheScreen();
});

describe('overflowing text', () => {
  async function dragText(fromOffset: number, toOffset: number): Promise<void> {
    const scrollView = getCurrentPage().getByTestId('card-scroll-view');
    const sizes = { contentSize: { height: 900 }, layoutMeasurement: { height: 400 } };
    fireEvent(scrollView, 'scrollBeginDrag', {
      nativeEvent: { ...sizes, contentOffset: { y: fromOffset } },
    });
    fireEvent(scrollView, 'scrollEndDrag', {
      nativeEvent: { ...sizes, contentOffset: { y: toOffset } },
    });
    await advanceTime(400);
  }

  it.each([
    ['stays on the page for a drag to the end of the text', 0, 540, 'Prompt of c0'],
    ['stays on the page for a drag back from the end', 500, 495, 'Prompt of c0'],
    ['turns the page for a further drag from the end', 500, 500, 'Prompt of c1'],
  ])('%s', async (_title, fromOffset, toOffset, expectedPrompt) => {
    await renderFeed({ cards: buildChoiceCards(2) });

    await dragText(fromOffset, toOffset);

    expect(getCurrentPage().getByText(expectedPrompt)).toBeOnTheScreen();
  });
});

describe('with a screen reader', () => {
  const services = {
    screenReader: {
      subscribe(listener: (isEnabled: boolean) => void) {
        listener(true);
        return () => undefined;
      },
    },
  };
  const cards = buildChoiceCards(2, { type: 'flash' });

  it('exposes only the front of the current card', async () => {
    await renderFeed({ cards }, { services });

    expect(
      screen.getAllByRole('heading').map((heading) => heading.props.accessibilityLabel),
    ).toEqual(['Prompt of c0']);
    expect(screen.queryByText('Right')).toBeNull();
  });

  it('announces the flip', async () => {
    await renderFeed({ cards }, { services });

    await pressButton('Tap to flip');

    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith('Answer: Right');
  });

  it('turns the page with the Next action', async () => {
    await renderFeed({ cards }, { services });

    await pressButton(/^Next/);

    expect(await screen.findByText('Prompt of c1')).toBeOnTheScreen();
  });
});

describe('rendering cost', () => {
  it('re-renders no other page on an answer', async () => {
    // Required here, so that the module binds the real Reanimated.
    const promptModule = jest.requireActual<{ CardPrompt: (props: { text: string }) => unknown }>(
      './card/CardPrompt',
    );
    const renderPrompt = jest.spyOn(promptModule, 'CardPrompt');
    await renderFeed({ cards: buildChoiceCards(10) });
    await answerCards(2);
    renderPrompt.mockClear();

    await pressButton('Wrong');

    expect(renderPrompt.mock.calls.map(([{ text }]) => text)).toEqual(['Prompt of c2']);
  });

  it('animates the XP bar on the UI thread', async () => {
    await renderFeed({ cards: buildChoiceCards(2) });
    const startSpring = jest.spyOn(Animated, 'spring');

    await pressButton('Right');

    expect(startSpring.mock.calls.map(([, config]) => config.useNativeDriver)).toEqual([true]);
  });

  it('mounts 5 pages in the middle of a long feed', async () => {
    await renderFeed({ cards: buildChoiceCards(10) });

    await skipCards(4);

    const pages = screen.getAllByTestId(/^feed-(current|adjacent)-page$/, {
      includeHiddenElements: true,
    });
    expect(pages).toHaveLength(5);
  });
});

describe('the streak page', () => {
  it('counts towards a badge that no earlier streak has earned', async () => {
    const dailySummaries = [
      ...['2027-04-01', '2027-04-02', '2027-04-03'].map((date) =>
        buildDailySummary(date, { reviewCount: 10 }),
      ),
      buildDailySummary('2027-05-12', { reviewCount: 9 }),
    ];
    const achievements = STREAK_ACHIEVEMENTS;
    await renderFeed({ cards: buildChoiceCards(1), dailySummaries, achievements });

    await answerCards(1);

    expect(screen.getByText('6 more days to the “7-day streak” badge.')).toBeOnTheScreen();
  });
});

describe('the header', () => {
  it('shows no level until the first sync succeeds', async () => {
    const fake = createApiFake();
    fake.fail('post', '/reviews/sync', new FakeApiError(500, 'internal_error'));

    await renderApp({ fake });
    await screen.findByText("Couldn't fetch your cards");

    expect(screen.queryByText('Level 0')).toBeNull();
  });
});

describe('the caught-up page', () => {
  it('names the daily limit when new cards wait for tomorrow', async () => {
    const dailySummaries = [buildDailySummary('2027-05-12', { newCardCount: 20 })];

    await renderFeed({ cards: buildChoiceCards(3), dailySummaries }, { now: FEED_NOW });

    expect(
      await screen.findByText(
        "You've reached today's limit of 20 new cards. 3 more wait for tomorrow.",
      ),
    ).toBeOnTheScreen();
  });
});

describe('reminders', () => {
  async function finishSession(notifications = createFakeNotifications()) {
    const app = await renderFeed({ cards: buildChoiceCards(1) }, { services: { notifications } });
    await answerCards(1);
    return { app, notifications };
  }

  it('does not ask for permission before the user accepts the offer', async () => {
    const { notifications } = await finishSession();

    expect(await screen.findByText('Remind me when cards are due')).toBeOnTheScreen();
    expect(notifications.permission).toBe('undetermined');
  });

  it('schedules the first reminder for when the card is due after the offer is accepted', async () => {
    const { notifications } = await finishSession();

    await pressButton('Turn on');

    expect(notifications.schedule[0]).toEqual({
      at: new Date('2027-05-13T18:00').getTime(),
      title: 'Got two minutes?',
      body: '1 card is ready for review.',
    });
  });

  it('links to the system settings when permission is refused', async () => {
    const services = { notifications: createFakeNotifications('denied') };
    await renderApp({ initialUrl: '/settings/reminders', services });

    fireEvent.press(screen.getByRole('switch', { name: 'Study reminders', checked: false }));

    expect(await screen.findByRole('button', { name: 'Open settings' })).toBeOnTheScreen();
  });

  it.each(['/settings/reminders', '/library'])(
    'opens the feed from %s when a reminder is tapped',
    async (initialUrl) => {
      const notifications = createFakeNotifications();
      const app = await renderApp({ initialUrl, services: { notifications } });

      act(() => notifications.tapNotification());
      await advanceTime(0);

      expect(app.getPathname()).toBe('/');
    },
  );
});
