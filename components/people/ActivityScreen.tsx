import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/ui';
import { useActivities } from '@/hooks/people/useActivities';
import { useServices } from '@/hooks/useServices';

import { ActivityRow } from './ActivityRow';
import { formatActivityDay } from './format-activity';
import { ListScreen } from './ListScreen';
import { RowList } from './RowList';

export function ActivityScreen(): ReactElement {
  const { t } = useTranslation();
  const now = useServices().clock.now();
  return (
    <ListScreen title={t('people.activity.title')}>
      <RowList
        query={useActivities()}
        getKey={(activity) => activity.id}
        getSectionTitle={(activity) => formatActivityDay(activity, now)}
        renderRow={(activity) => <ActivityRow activity={activity} />}
        emptyState={
          <EmptyState
            icon="celebrate"
            title={t('people.activity.emptyTitle')}
            message={t('people.activity.emptyMessage')}
          />
        }
      />
    </ListScreen>
  );
}
