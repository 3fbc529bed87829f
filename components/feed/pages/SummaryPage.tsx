import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { colors } from '@/constants/theme';
import { useFeedState } from '@/hooks/feed/useFeedContext';

import { CaughtUpPage } from './CaughtUpPage';
import { NoticeFrame } from './NoticeFrame';
import { TodayStats } from './TodayStats';

/** The caught-up page turns into a separator, and back, as cards enter and leave the queue. */
export function SummaryPage({ isCurrent }: { isCurrent: boolean }): ReactElement {
  const { t } = useTranslation();
  const remainingCount = useFeedState((state) => state.remainingCount);
  if (remainingCount === 0) return <CaughtUpPage isCurrent={isCurrent} />;
  return (
    <NoticeFrame
      icon="cards"
      color={colors.info}
      title={t('feed.summary.separatorTitle')}
      message={t('feed.summary.separatorMessage', { count: remainingCount })}
      isCurrent={isCurrent}
    >
      <TodayStats />
    </NoticeFrame>
  );
}
