import { and, eq, gt, lte, or, type SQL } from 'drizzle-orm';

import { redactCard } from '../access/cards';
import { cards, cardTombstones } from '../cards/tables';
import type { Queryable } from '../database/client';
import { decks } from '../decks/tables';
import { sources } from '../sources/tables';
import type { SyncPage } from './schemas';
import { PAGE_SIZE } from './user-changes';

/** The versions of a deck above `afterVersion`, up to and including `lastVersion`. */
interface VersionRange {
  deckId: string;
  afterVersion: number;
  lastVersion: number;
}

/**
 * Returns the next range of each deck. A version belongs to at most one card or tombstone, so
 * ranges of `PAGE_SIZE` versions in all hold at most that many rows.
 */
export function planVersionRanges(
  studiedDecks: readonly { id: string; version: number }[],
  receivedVersions: Record<string, number>,
): VersionRange[] {
  let remainingCount = PAGE_SIZE;
  return studiedDecks.map(({ id, version }) => {
    const afterVersion = Math.min(receivedVersions[id] ?? 0, version);
    const lastVersion = Math.min(version, afterVersion + remainingCount);
    remainingCount -= lastVersion - afterVersion;
    return { deckId: id, afterVersion, lastVersion };
  });
}

function buildRangeCondition(
  table: typeof cards | typeof cardTombstones,
  ranges: VersionRange[],
): SQL | undefined {
  return or(
    ...ranges.map(({ deckId, afterVersion, lastVersion }) =>
      and(
        eq(table.deckId, deckId),
        gt(table.version, afterVersion),
        lte(table.version, lastVersion),
      ),
    ),
  );
}

export async function readCardChanges(
  database: Queryable,
  userId: string,
  allRanges: VersionRange[],
): Promise<Pick<SyncPage, 'cards' | 'deletedCardIds'>> {
  const ranges = allRanges.filter((range) => range.lastVersion > range.afterVersion);
  if (ranges.length === 0) return { cards: [], deletedCardIds: [] };

  const rows = await database
    .select({ card: cards, ownerId: decks.ownerId, kind: sources.kind, name: sources.name })
    .from(cards)
    .innerJoin(decks, eq(decks.id, cards.deckId))
    .leftJoin(sources, eq(sources.id, cards.sourceId))
    .where(buildRangeCondition(cards, ranges));
  const tombstones = await database
    .select({ cardId: cardTombstones.cardId })
    .from(cardTombstones)
    .where(buildRangeCondition(cardTombstones, ranges));

  return {
    cards: rows.map(({ card, ownerId, kind, name }) => {
      const visibleCard = redactCard(card, ownerId, userId);
      return visibleCard.sourceId === null
        ? { ...visibleCard, sourceKind: null, sourceName: null }
        : { ...visibleCard, sourceKind: kind, sourceName: name };
    }),
    deletedCardIds: tombstones.map(({ cardId }) => cardId),
  };
}
