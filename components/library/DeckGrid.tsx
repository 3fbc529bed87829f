import { Children, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { SkeletonPanel } from '@/components/ui';
import { sizes, spacing } from '@/constants/theme';
import type { LocalDeck } from '@/hooks/library/useLibraryDecks';

import { DeckTile } from './DeckTile';

/** Below this width per unit of font scale, two tiles would break their titles inside words. */
const MIN_TWO_COLUMN_WIDTH = 240;

function useColumnCount(): number {
  const { width, fontScale } = useWindowDimensions();
  if (width / fontScale < MIN_TWO_COLUMN_WIDTH) return 1;
  return width < sizes.maxContentWidth ? 2 : 3;
}

function TileGrid({ children }: { children: ReactNode }): ReactElement {
  const width = `${100 / useColumnCount()}%` as const;
  return (
    <View style={styles.grid}>
      {Children.map(children, (tile) => (
        <View style={[styles.cell, { width }]}>{tile}</View>
      ))}
    </View>
  );
}

export function DeckGrid({ decks }: { decks: readonly LocalDeck[] }): ReactElement {
  return (
    <TileGrid>
      {decks.map((deck) => (
        <DeckTile key={deck.id} deck={deck} />
      ))}
    </TileGrid>
  );
}

export function DeckGridSkeleton(): ReactElement {
  return (
    <TileGrid>
      {Array.from({ length: 4 }, (_, index) => (
        <SkeletonPanel key={index} height={166} />
      ))}
    </TileGrid>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -spacing.md / 2 },
  cell: { padding: spacing.md / 2 },
});
