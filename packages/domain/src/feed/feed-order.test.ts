import fc from 'fast-check';

import { buildFeedQueue, type FeedCandidates, type FeedQueueContext } from './build-feed-queue';
import { countQueuedCards, EMPTY_FEED_QUEUE, type FeedCard, type FeedQueue } from './feed-queue';
import { restoreRetries, selectNewCards, sortDueCards, type DueCard } from './queue-stages';
import { deferCard, scheduleRetry } from './queue-updates';
import { takeNextEntry } from './take-next-entry';

const NOW = 1_000_000;
const SUMMARY = 'summary';
const PROPERTY_OPTIONS = { seed: 20270110, numRuns: 200 };

function buildCard(id: string, overrides: Partial<DueCard> = {}): DueCard {
  return { id, deckId: 'deck', concept: id, reason: 'due', dueAt: 0, lapses: 0, ...overrides };
}

function buildNewCards(deckId: string, count: number): FeedCard[] {
  return Array.from({ length: count }, (_, index) =>
    buildCard(`${deckId}${index}`, { deckId, reason: 'new' }),
  );
}

function buildQueue(
  candidates: Partial<FeedCandidates>,
  context: Partial<FeedQueueContext> = {},
): FeedQueue {
  return buildFeedQueue(
    { dueCards: [], newCards: [], practiceCards: [], retries: [], siblings: [], ...candidates },
    { now: NOW, introducedCount: 0, deferredIds: new Set(), previousConcept: null, ...context },
  );
}

function getIds(cards: readonly FeedCard[]): string[] {
  return cards.map((card) => card.id);
}

/** Presents the whole queue; the presentations at `wrongIndexes` are graded Again. */
function drainQueue(initialQueue: FeedQueue, wrongIndexes: number[] = []): (FeedCard | null)[] {
  const presentations: (FeedCard | null)[] = [];
  let queue = initialQueue;
  while (countQueuedCards(queue) > 0) {
    const next = takeNextEntry(queue);
    const card = next.entry.kind === 'card' ? next.entry.card : null;
    const isWrong = wrongIndexes.includes(presentations.length);
    queue = card && isWrong ? scheduleRetry(next.queue, card, []) : next.queue;
    presentations.push(card);
  }
  return presentations;
}

function drainIds(queue: FeedQueue, wrongIndexes: number[] = []): string {
  return drainQueue(queue, wrongIndexes)
    .map((card) => card?.id ?? SUMMARY)
    .join(' ');
}

describe('sortDueCards', () => {
  it('weights overdueness by 1 + lapses', () => {
    const cards = [
      buildCard('older', { dueAt: NOW - 250 }),
      buildCard('lapsed', { dueAt: NOW - 100, lapses: 2 }),
    ];

    expect(getIds(sortDueCards(cards, NOW))).toEqual(['lapsed', 'older']);
  });

  it('breaks ties by id', () => {
    expect(getIds(sortDueCards([buildCard('b'), buildCard('a')], NOW))).toEqual(['a', 'b']);
  });
});

describe('selectNewCards', () => {
  const cards = [...buildNewCards('a', 3), ...buildNewCards('b', 2)];

  it('alternates between decks in source order', () => {
    expect(getIds(selectNewCards(cards, 0))).toEqual(['a0', 'b0', 'a1', 'b1', 'a2']);
  });

  it('continues the rotation after an earlier visit and stops at 20 a day', () => {
    expect(getIds(selectNewCards(cards, 17))).toEqual(['b0', 'a0', 'b1']);
  });

  it('selects nothing when other devices exceeded the limit', () => {
    expect(selectNewCards(cards, 25)).toEqual([]);
  });
});

describe('feed order', () => {
  const backlog = [...'abcdefgh'].map((id) => buildCard(id));

  it('presents due cards, then new cards, then practice cards', () => {
    const queue = buildQueue({
      practiceCards: [buildCard('ahead', { reason: 'ahead' })],
      newCards: buildNewCards('new', 1),
      dueCards: [buildCard('due')],
    });

    expect(drainIds(queue)).toBe('due new0 ahead');
  });

  it('returns an Again card after 5 other cards', () => {
    expect(drainIds(buildQueue({ dueCards: backlog }), [0])).toBe('a b c d e f a g h');
  });

  it('returns an Again card sooner when fewer cards remain', () => {
    expect(drainIds(buildQueue({ dueCards: backlog.slice(0, 3) }), [0])).toBe('a b c a');
  });

  it('counts the reviews made before a restart towards the gap', () => {
    const retries = restoreRetries([
      { ...buildCard('z'), lastResult: 'good' },
      { ...buildCard('y'), lastResult: 'good' },
      { ...buildCard('x'), lastResult: 'again' },
    ]);

    expect(drainIds(buildQueue({ dueCards: backlog, retries }))).toBe('a b c x d e f g h');
  });

  it('separates cards of one concept by another card', () => {
    const dueCards = [buildCard('a', { concept: 'Ion' }), buildCard('b', { concept: 'ion' })];

    expect(drainIds(buildQueue({ dueCards: [...dueCards, buildCard('c')] }))).toBe('a c b');
  });

  it('separates cards of the only remaining concept by a summary', () => {
    expect(drainIds(buildQueue({ dueCards: [buildCard('a')] }), [0])).toBe('a summary a');
  });

  it('moves a deferred card to the end', () => {
    const queue = deferCard(buildQueue({ dueCards: backlog.slice(0, 3) }), buildCard('a'));

    expect(drainIds(queue)).toBe('b c a');
  });

  it('keeps deferred cards last when the queue is rebuilt', () => {
    const deferredIds = new Set(['b', 'a']);

    expect(drainIds(buildQueue({ dueCards: backlog.slice(0, 3) }, { deferredIds }))).toBe('c b a');
  });

  it('moves the siblings of an Again card forward', () => {
    const sibling = buildCard('sibling', { concept: 'x' });
    const queue = { cards: [...backlog, sibling], retries: [], previousConcept: 'x' };

    const nextQueue = scheduleRetry(queue, buildCard('x'), [sibling]);

    expect(drainIds(nextQueue)).toBe('a sibling b c d x e f g h');
  });

  it('lets a new sibling displace the last new card instead of exceeding the limit', () => {
    const queue = { ...EMPTY_FEED_QUEUE, cards: buildNewCards('new', 2) };

    const nextQueue = scheduleRetry(queue, buildCard('x'), buildNewCards('sibling', 1));

    expect(getIds(nextQueue.cards)).toEqual(['sibling0', 'new0']);
  });
});

describe('feed order invariants', () => {
  const dueCardsArbitrary = fc
    .array(
      fc.record({ concept: fc.constantFrom(...'abcde'), dueAt: fc.nat(NOW), lapses: fc.nat(9) }),
      {
        maxLength: 40,
      },
    )
    .map((cards) => cards.map((card, index) => buildCard(`card${index}`, card)));
  const wrongIndexesArbitrary = fc.uniqueArray(fc.nat(30), { maxLength: 20 });

  it('never presents one concept twice in a row', () => {
    fc.assert(
      fc.property(dueCardsArbitrary, wrongIndexesArbitrary, (dueCards, wrongIndexes) => {
        const presentations = drainQueue(buildQueue({ dueCards }), wrongIndexes);

        const repeats = presentations.filter(
          (card, index) => card !== null && card.concept === presentations[index + 1]?.concept,
        );
        expect(repeats).toEqual([]);
      }),
      PROPERTY_OPTIONS,
    );
  });

  it('presents each correctly answered card exactly once', () => {
    fc.assert(
      fc.property(dueCardsArbitrary, (dueCards) => {
        const cards = drainQueue(buildQueue({ dueCards })).filter((card) => card !== null);

        expect(getIds(cards).sort()).toEqual(getIds(dueCards).sort());
      }),
      PROPERTY_OPTIONS,
    );
  });

  it('returns every Again card after 4 to 6 other cards while a backlog remains', () => {
    const backlog = Array.from({ length: 40 }, (_, index) =>
      buildCard(`backlog${index}`, { dueAt: NOW }),
    );
    fc.assert(
      fc.property(dueCardsArbitrary, wrongIndexesArbitrary, (dueCards, wrongIndexes) => {
        const queue = buildQueue({ dueCards: [...dueCards, ...backlog] });

        const ids = drainQueue(queue, wrongIndexes).map((card) => card?.id);

        const gaps = wrongIndexes.map((index) => ids.indexOf(ids[index], index + 1) - index - 1);
        expect(gaps.filter((gap) => gap < 4 || gap > 6)).toEqual([]);
      }),
      PROPERTY_OPTIONS,
    );
  });

  it('queues exactly the new cards that the daily limit still allows', () => {
    fc.assert(
      fc.property(fc.nat(30), fc.nat(5), (introducedCount, siblingCount) => {
        const newCards = [...buildNewCards('a', 15), ...buildNewCards('b', 15)];
        const siblings = buildNewCards('sibling', siblingCount);

        const queue = buildQueue({ newCards, siblings }, { introducedCount });

        expect(queue.cards).toHaveLength(Math.max(0, 20 - introducedCount));
      }),
      PROPERTY_OPTIONS,
    );
  });
});
