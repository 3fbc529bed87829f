import type { ReactElement } from 'react';

import { Screen } from '@/components/ui';
import { spacing } from '@/constants/theme';

import { Feed, feedScreenContentStyle } from './Feed';

export function FeedScreen(): ReactElement {
  return (
    <Screen
      isTab
      isScrollable={false}
      contentStyle={[feedScreenContentStyle, { paddingTop: spacing.md }]}
    >
      <Feed scope={{ deckId: null, mode: 'scheduled' }} />
    </Screen>
  );
}
