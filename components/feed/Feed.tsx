import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ErrorState } from '@/components/ui';
import { spacing } from '@/constants/theme';
import { FeedContext, useFeedContext, useFeedState } from '@/hooks/feed/useFeedContext';
import { useFeedSession } from '@/hooks/feed/useFeedSession';
import type { FeedScope } from '@/services/feed/feed-scope';

import { EmptyFeed } from './EmptyFeed';
import { FeedHeader } from './FeedHeader';
import { FeedPager } from './FeedPager';
import { FeedSkeleton } from './FeedSkeleton';

/** The feed pads itself: the pager spans the full width, and its footer is the bottom margin. */
export const feedScreenContentStyle: ViewStyle = { paddingHorizontal: 0, paddingBottom: 0 };

function FeedBody(): ReactElement {
  const { t } = useTranslation();
  const { session } = useFeedContext();
  const status = useFeedState((state) => state.status);

  switch (status) {
    case 'loading':
      return <FeedSkeleton />;
    case 'failed':
      return (
        <ErrorState message={t('feed.empty.failedMessage')} onRetry={() => void session.open()} />
      );
    case 'ready':
      return <FeedPager />;
    default:
      return <EmptyFeed reason={status} />;
  }
}

export function Feed({ scope }: { scope: FeedScope }): ReactElement {
  const context = useFeedSession(scope);
  const insets = useSafeAreaInsets();
  return (
    <FeedContext value={context}>
      <View style={[styles.feed, { paddingBottom: insets.bottom }]}>
        <FeedHeader />
        <FeedBody />
      </View>
    </FeedContext>
  );
}

const styles = StyleSheet.create({
  feed: { flex: 1, gap: spacing.xs },
});
