import { act, fireEvent, screen } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';

import { createApiFake, FakeApiError, type ApiFake } from '@/test/api-fake';
import {
  buildDailySummary,
  buildSyncedCard,
  buildSyncedDeck,
  buildSyncedReviewState,
} from '@/test/local-data';
import { advanceTime, renderApp } from '@/test/render-app';
import { pressButton, pressCheckbox, pressRadio, typeInto } from '@/test/user-actions';

const NOW = Date.parse('2027-01-10T09:00:00Z');

/** One deck with a due choice card and a mastered flashcard. */
function createFilledFake(): ApiFake {
  const fake = createApiFake();
  fake.study.decks = [buildSyncedDeck({ ownerId: fake.auth.user.id })];
  fake.study.cards = [
    buildSyncedCard({
      id: 'golgi',
      type: 'mcq',
      prompt: 'Which organelle packages proteins?',
      options: ['Lysosome', 'Golgi apparatus'],
      correctIndex: 1,
      answer: 'Golgi apparatus',
    }),
    buildSyncedCard({ id: 'cytosol', position: 1, prompt: 'What is cytosol?' }),
  ];
  fake.study.reviewStates = [
    buildSyncedReviewState({ cardId: 'golgi', dueAt: NOW - 1 }),
    buildSyncedReviewState({ cardId: 'cytosol', state: 'mastered', dueAt: NOW + 1e9 }),
  ];
  return fake;
}

function openScreen(initialUrl: string, fake = createFilledFake()) {
  return renderApp({ initialUrl, fake, now: NOW });
}

describe('Library', () => {
  it("shows a deck's due count and mastery", async () => {
    await openScreen('/library');

    const tile = await screen.findByRole('button', { name: /Cell Biology/ });

    expect(tile).toHaveTextContent(/50%.*2 cards.*1 due/);
  });

  it('finds a card by its answer while offline', async () => {
    const { fake } = await openScreen('/library');
    await screen.findByText('Cell Biology');
    act(() => fake.setOnline(false));

    await typeInto('Search decks and cards', 'golgi app');

    expect(await screen.findByText('Which organelle packages proteins?')).toBeOnTheScreen();
    expect(screen.queryByText('What is cytosol?')).toBeNull();
  });

  it('finds a deck by its title without the accents', async () => {
    const fake = createFilledFake();
    fake.study.decks.push(buildSyncedDeck({ id: 'deck-2', title: 'Économie' }));
    await openScreen('/library', fake);

    await typeInto('Search decks and cards', 'economie');

    await advanceTime(1_000);
    expect(screen.getByText('Économie')).toBeOnTheScreen();
    expect(screen.queryByText('Cell Biology')).toBeNull();
  });

  it('does not claim to be empty before the first sync', async () => {
    const fake = createFilledFake();
    fake.setOnline(false);

    await openScreen('/library', fake);

    expect(await screen.findByRole('button', { name: 'Retry' })).toBeOnTheScreen();
    expect(screen.queryByText('No decks yet')).toBeNull();
  });

  it('opens a new empty deck', async () => {
    await openScreen('/library');
    await pressButton('Start an empty deck');
    await typeInto('Name', 'Spanish');

    await pressButton('Create deck');

    expect(await screen.findByText('No cards yet')).toBeOnTheScreen();
    expect(screen.getByRole('heading', { name: 'Spanish' })).toBeOnTheScreen();
  });
});

describe('Deck', () => {
  it('keeps the deck when its deletion is cancelled', async () => {
    const { fake } = await openScreen('/decks/deck-1');
    await pressButton('Deck options');
    await pressButton('Delete deck');

    await pressButton('Cancel');

    expect(fake.study.decks).toHaveLength(1);
  });

  it('changes who sees the deck', async () => {
    await openScreen('/decks/deck-1');
    await pressButton('Who sees this deck: Private');

    await pressRadio(/^Public/);

    expect(await screen.findByLabelText('Who sees this deck: Public')).toBeOnTheScreen();
  });

  it('says that a public deck leaves its groups when it becomes friends-only', async () => {
    await openScreen('/decks/deck-1');
    await pressButton('Who sees this deck: Private');
    await pressRadio(/^Public/);
    await screen.findByLabelText('Who sees this deck: Public');
    await pressButton('Who sees this deck: Public');

    await pressRadio(/^Friends/);

    expect(screen.getByText(/It leaves any group/)).toBeOnTheScreen();
  });

  it('offers to change the visibility before sharing a private deck', async () => {
    await openScreen('/decks/deck-1');
    await pressButton('Deck options');

    await pressButton('Share a link');

    expect(screen.getByRole('heading', { name: 'This deck is private' })).toBeOnTheScreen();
  });

  it('unsuspends a card', async () => {
    const fake = createFilledFake();
    fake.study.suspensions = [{ cardId: 'golgi', isSuspended: true }];
    await openScreen('/decks/deck-1', fake);
    await pressButton(/Which organelle/);

    await pressButton('Unsuspend card');
    await advanceTime(1_000);

    expect(screen.getByRole('button', { name: /Which organelle/ })).toHaveTextContent(/Review$/);
  });

  it("offers no editing in a group member's deck", async () => {
    const fake = createFilledFake();
    fake.study.decks = [buildSyncedDeck({ ownerId: 'another-user' })];
    await openScreen('/decks/deck-1', fake);

    await pressButton(/Which organelle/);

    expect(await screen.findByRole('button', { name: 'Suspend card' })).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Edit card' })).toBeNull();
  });
});

describe('a deck with new cards', () => {
  const limitNotice = "You've reached today's limit of 20 new cards. New cards start tomorrow.";

  function createFakeWithNewCards(introducedCount: number): ApiFake {
    const fake = createFilledFake();
    fake.study.reviewStates = [];
    fake.study.dailySummaries = [
      buildDailySummary('2027-01-10', { newCardCount: introducedCount }),
    ];
    return fake;
  }

  it('offers them below the daily limit', async () => {
    await openScreen('/decks/deck-1', createFakeWithNewCards(19));

    expect(await screen.findByRole('button', { name: 'Learn new cards' })).toBeOnTheScreen();
    expect(screen.queryByText(limitNotice)).toBeNull();
  });

  it('says that they start tomorrow at the daily limit', async () => {
    await openScreen('/decks/deck-1', createFakeWithNewCards(20));

    expect(await screen.findByText(limitNotice)).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /Learn new cards|Study this deck/ })).toBeNull();
  });

  it('still offers its studied cards at the daily limit', async () => {
    const fake = createFakeWithNewCards(20);
    fake.study.reviewStates = [buildSyncedReviewState({ cardId: 'golgi', dueAt: NOW + 1e9 })];

    await openScreen('/decks/deck-1', fake);

    expect(await screen.findByRole('button', { name: 'Study this deck' })).toBeOnTheScreen();
  });
});

describe('Check cards', () => {
  async function openCardCheck() {
    const app = await openScreen('/decks/deck-1');
    await pressButton('Select cards');
    return app;
  }

  async function deleteBothCards(): Promise<void> {
    await pressCheckbox(/Which organelle/);
    await pressCheckbox(/What is cytosol/);
    await pressButton('Delete 2 cards');
    await pressButton('Delete');
  }

  it('deletes the selected cards after one confirmation', async () => {
    const { fake } = await openCardCheck();

    await deleteBothCards();

    expect(await screen.findByText('No cards to check')).toBeOnTheScreen();
    expect(fake.study.cards).toEqual([]);
  });

  it('keeps a card that was deselected', async () => {
    const { fake } = await openCardCheck();
    await pressCheckbox(/Which organelle/);
    await pressCheckbox(/What is cytosol/);

    await pressCheckbox(/Which organelle/);
    await pressButton('Delete 1 card');
    await pressButton('Delete');

    expect(fake.study.cards.map(({ id }) => id)).toEqual(['golgi']);
  });

  it('keeps only the remaining card selected after a deletion fails partway', async () => {
    const { fake } = await openCardCheck();
    fake.on('delete', '/cards/{id}', ({ params }) => {
      if (params.id === 'cytosol') throw new FakeApiError(500, 'internal_error');
      fake.study.cards = fake.study.cards.filter(({ id }) => id !== params.id);
    });

    await deleteBothCards();

    expect(await screen.findByRole('button', { name: 'Delete 1 card' })).toBeOnTheScreen();
    expect(screen.getByText(/Something went wrong/)).toBeOnTheScreen();
  });

  it('counts a card that another phone has deleted as deleted', async () => {
    const { fake } = await openCardCheck();
    fake.fail('delete', '/cards/{id}', new FakeApiError(404, 'not_found'));

    await deleteBothCards();

    expect(await screen.findByText('2 cards deleted')).toBeOnTheScreen();
  });

  it('keeps the selection while another card is corrected', async () => {
    await openCardCheck();
    await pressCheckbox(/Which organelle/);

    await pressButton('Edit: What is cytosol?');
    await typeInto('Front', 'What fills a cell?');
    await pressButton('Save');

    expect(await screen.findByRole('checkbox', { name: /What fills a cell/ })).not.toBeChecked();
    expect(screen.getByRole('checkbox', { name: /Which organelle/ })).toBeChecked();
  });

  it("is not offered in a group member's deck", async () => {
    const fake = createFilledFake();
    fake.study.decks = [buildSyncedDeck({ ownerId: 'another-user' })];

    await openScreen('/decks/deck-1', fake);

    await screen.findByRole('button', { name: /Which organelle/ });
    expect(screen.queryByRole('button', { name: 'Select cards' })).toBeNull();
  });
});

describe('Card Editor', () => {
  async function openEditor() {
    const app = await openScreen('/decks/deck-1');
    await pressButton(/Which organelle/);
    await pressButton('Edit card');
    await advanceTime(1_000);
    return app;
  }

  it('shows the saved change in the deck', async () => {
    await openEditor();
    await pressRadio('Option 1 is right');

    await pressButton('Save');

    expect(await screen.findByRole('button', { name: /Lysosome/ })).toBeOnTheScreen();
  });

  it("opens a generated card's passage", async () => {
    const fake = createFilledFake();
    fake.study.cards[1].excerpt = 'Cytosol fills the cell.';
    await openScreen('/decks/deck-1', fake);
    await pressButton(/What is cytosol/);
    await pressButton('Edit card');

    await pressButton(/^See it in your material/);

    expect(screen.getByText('Cytosol fills the cell.')).toBeOnTheScreen();
  });

  it('refuses a repeated option', async () => {
    const { fake } = await openEditor();
    await typeInto('Option 2', 'Lysosome');

    await pressButton('Save');

    expect(screen.getByText('This option is already in the list.')).toBeOnTheScreen();
    expect(fake.study.cards[0]?.options).toEqual(['Lysosome', 'Golgi apparatus']);
  });

  it('clears the error once the option is corrected', async () => {
    await openEditor();
    await typeInto('Option 2', 'Lysosome');
    await pressButton('Save');

    await typeInto('Option 2', 'Peroxisome');

    expect(screen.queryByRole('alert')).toBeNull();
  });

  it('deletes the card after confirmation', async () => {
    await openEditor();
    await pressButton('Delete card');

    await pressButton('Delete');

    expect(await screen.findByText('1 card')).toBeOnTheScreen();
  });

  it('keeps the draft when saving offline', async () => {
    const { fake } = await openEditor();
    await typeInto('Question', 'Where are proteins sorted?');
    act(() => fake.setOnline(false));

    await pressButton('Save');

    expect(screen.getByRole('alert')).toHaveTextContent(/You're offline/);
    expect(screen.getByLabelText('Question')).toHaveDisplayValue('Where are proteins sorted?');
  });

  it('asks before dropping a draft', async () => {
    await openEditor();
    await typeInto('Question', 'Where are proteins sorted?');

    await pressButton('Close');

    expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
  });

  it('gives a card a new id when it was edited after a failed save', async () => {
    const { fake } = await openScreen('/decks/deck-1/new-card');
    fake.fail('post', '/cards', new FakeApiError(504, 'gateway_timeout'));
    await typeInto('Front', 'ATP');
    await typeInto('Back', 'Adenosine');
    await pressButton('Save');

    await typeInto('Back', 'Adenosine triphosphate');
    await pressButton('Save');

    const ids = fake.listBodies('/cards').map((body) => body.id);
    expect(new Set(ids).size).toBe(2);
  });

  async function addCard(): Promise<void> {
    await typeInto('Front', 'ATP');
    await typeInto('Back', 'Adenosine triphosphate');
    await pressButton('Save and add another');
  }

  it('empties the form after "Save and add another"', async () => {
    const { fake } = await openScreen('/decks/deck-1/new-card');

    await addCard();

    expect(fake.study.cards[2]).toMatchObject({ prompt: 'ATP', answer: 'Adenosine triphosphate' });
    expect(screen.getByLabelText('Front')).toHaveDisplayValue('');
  });

  it("empties the form while another screen's query is still refetching", async () => {
    const { fake } = await openScreen('/decks/deck-1');
    await pressButton('New card');
    fake.on('get', '/sources', () => new Promise(() => undefined));

    await addCard();

    expect(screen.getByLabelText('Front')).toHaveDisplayValue('');
  });

  it('gives a new id to a card that equals a saved one', async () => {
    const { fake } = await openScreen('/decks/deck-1/new-card');
    await addCard();

    await addCard();

    const ids = fake.listBodies('/cards').map((body) => body.id);
    expect(new Set(ids).size).toBe(2);
  });

  it('withdraws "Card added" when the next card is refused', async () => {
    await openScreen('/decks/deck-1/new-card');
    await addCard();
    await screen.findByText('Card added');

    await pressButton('Save');

    expect(screen.getByText('Fix what is marked in red to save.')).toBeOnTheScreen();
    expect(screen.queryByText('Card added')).toBeNull();
  });

  it('shows a toast above a footer that has grown', async () => {
    const footerHeight = 240;
    await openScreen('/decks/deck-1/new-card');
    await addCard();

    fireEvent(screen.getByTestId('screen-footer'), 'layout', {
      nativeEvent: { layout: { x: 0, y: 0, width: 390, height: footerHeight } },
    });

    const { bottom } = StyleSheet.flatten(screen.getByTestId('toast').props.style);
    expect(bottom).toBeGreaterThan(footerHeight);
  });
});
