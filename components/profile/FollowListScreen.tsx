import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListScreen } from '@/components/people/ListScreen';
import { PersonRow } from '@/components/people/PersonRow';
import { RowList } from '@/components/people/RowList';
import { EmptyState } from '@/components/ui';
import { useFollowList, type FollowListKind } from '@/hooks/people/useFollowList';

interface Props {
  userId: string;
  kind: FollowListKind;
}

export function FollowListScreen({ userId, kind }: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <ListScreen title={t(`profile.follows.${kind}`)}>
      <RowList
        query={useFollowList(userId, kind)}
        getKey={(person) => person.id}
        renderRow={(person) => <PersonRow person={person} />}
        emptyState={
          <EmptyState
            icon="friends"
            title={t(`profile.follows.${kind}Empty`)}
            message={t('profile.follows.emptyMessage')}
            actionLabel={t('profile.follows.findPeople')}
            actionIcon="search"
            onAction={() => router.dismissTo('/friends?section=people')}
          />
        }
      />
    </ListScreen>
  );
}
