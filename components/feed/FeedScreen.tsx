import type { ReactElement } from 'react';

import { Screen } from '@/components/ui';

import { Feed, feedScreenContentStyle } from './Feed';

export function FeedScreen(): ReactElement {
  return (
    <Screen isTab isScrollable={false} contentStyle={feedScreenContentStyle}>
      <Feed scope={{ deckId: null, mode: 'scheduled' }} />
    </Screen>
  );
}
