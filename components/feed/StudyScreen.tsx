import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen } from '@/components/ui';
import { useScopeDeck } from '@/hooks/feed/useScopeDeck';
import type { FeedScope } from '@/services/feed/feed-scope';

import { Feed, feedScreenContentStyle } from './Feed';

/** The feed of one deck or of the weak concepts. */
export function StudyScreen({ scope }: { scope: FeedScope }): ReactElement {
  const { t } = useTranslation();
  const deck = useScopeDeck(scope);
  return (
    <Screen
      navigation="close"
      title={scope.mode === 'weak' ? t('feed.weakSpotsTitle') : deck?.title}
      isScrollable={false}
      contentStyle={feedScreenContentStyle}
    >
      <Feed scope={scope} />
    </Screen>
  );
}
