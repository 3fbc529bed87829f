import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ScreenTitle } from '@/components/ui';
import { useWeeklyRanking } from '@/hooks/people/useWeeklyRanking';

import { ListScreen } from './ListScreen';
import { RankingRow } from './RankingRow';
import { RowList } from './RowList';

export function RankingScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <ListScreen>
      <RowList
        query={useWeeklyRanking()}
        getKey={(entry) => entry.person.id}
        renderRow={(entry) => <RankingRow entry={entry} />}
        header={
          <ScreenTitle title={t('people.ranking.title')} subtitle={t('people.ranking.subtitle')} />
        }
      />
    </ListScreen>
  );
}
