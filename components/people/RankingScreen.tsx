import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Podium } from '@/components/groups/Podium';
import { Panel, ScreenTitle } from '@/components/ui';
import { colors } from '@/constants/theme';
import { useWeeklyRanking } from '@/hooks/people/useWeeklyRanking';
import { useAccount } from '@/hooks/useAccount';
import type { Schemas } from '@/services/api/types';

import { ListScreen } from './ListScreen';
import { RankingRow } from './RankingRow';
import { RowList } from './RowList';

function Leaders({ entries }: { entries: Schemas['RankingEntry'][] }): ReactElement {
  const { t } = useTranslation();
  const { userId } = useAccount();
  const podiumEntries = entries
    .filter(({ weeklyXp }) => weeklyXp > 0)
    .map(({ person, rank, weeklyXp }) => ({
      person,
      rank,
      name: person.id === userId ? t('common.you') : person.displayName,
      score: t('people.xp', { xp: weeklyXp }),
    }));
  return (
    <Panel tint={colors.warning}>
      <Podium entries={podiumEntries} />
    </Panel>
  );
}

export function RankingScreen(): ReactElement {
  const { t } = useTranslation();
  const query = useWeeklyRanking();
  return (
    <ListScreen>
      <RowList
        query={query}
        getKey={(entry) => entry.person.id}
        renderRow={(entry) => <RankingRow entry={entry} />}
        header={
          <>
            <ScreenTitle
              title={t('people.ranking.title')}
              subtitle={t('people.ranking.subtitle')}
            />
            {query.data && <Leaders entries={query.data} />}
          </>
        }
      />
    </ListScreen>
  );
}
