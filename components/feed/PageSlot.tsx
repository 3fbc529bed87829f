import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/constants/theme';
import { selectPage, useFeedState } from '@/hooks/feed/useFeedContext';
import type { FeedPage } from '@/services/feed/feed-page';

import { AchievementPage } from './pages/AchievementPage';
import { LevelPage } from './pages/LevelPage';
import { PaceOfferPage } from './pages/PaceOfferPage';
import { StreakPage } from './pages/StreakPage';
import { StudyCardPage } from './pages/StudyCardPage';
import { SummaryPage } from './pages/SummaryPage';

function PageContent({ page, isCurrent }: { page: FeedPage; isCurrent: boolean }): ReactElement {
  switch (page.kind) {
    case 'card':
      return <StudyCardPage page={page} isCurrent={isCurrent} />;
    case 'summary':
      return <SummaryPage isCurrent={isCurrent} />;
    case 'streak':
      return <StreakPage streakDays={page.streakDays} isCurrent={isCurrent} />;
    case 'level':
      return <LevelPage level={page.level} isCurrent={isCurrent} />;
    case 'achievement':
      return <AchievementPage code={page.code} isCurrent={isCurrent} />;
    case 'paceOffer':
      return <PaceOfferPage isCurrent={isCurrent} />;
  }
}

function PageAtIndex({ index }: { index: number }): ReactElement | null {
  const page = useFeedState((state) => selectPage(state, index));
  const isCurrent = useFeedState((state) => state.currentIndex === index);
  if (!page) return null;
  return (
    <View
      testID={isCurrent ? 'feed-current-page' : 'feed-adjacent-page'}
      aria-hidden={!isCurrent}
      style={styles.slot}
    >
      <PageContent key={page.key} page={page} isCurrent={isCurrent} />
    </View>
  );
}

/**
 * Renders the page at one pager index, and re-renders only when that page changes. The comparison
 * ignores the new `onLayout` prop that the carousel injects on each of its renders.
 */
export const PageSlot = memo(PageAtIndex, (previous, next) => previous.index === next.index);

const styles = StyleSheet.create({
  slot: { flex: 1, paddingHorizontal: spacing.lg, paddingVertical: spacing.xs },
});
