import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ActivityRow } from '@/components/people/ActivityRow';
import { RowGroup, SectionHeader } from '@/components/ui';
import type { Schemas } from '@/services/api/types';

const SHOWN_ACTIVITY_COUNT = 3;

/** The user's latest activities that friends have reacted to. */
export function Cheers({ activities }: { activities: Schemas['Activity'][] }): ReactElement | null {
  const { t } = useTranslation();
  if (activities.length === 0) return null;
  return (
    <>
      <SectionHeader title={t('profile.cheers')} />
      <RowGroup>
        {activities.slice(0, SHOWN_ACTIVITY_COUNT).map((activity) => (
          <ActivityRow key={activity.id} activity={activity} />
        ))}
      </RowGroup>
    </>
  );
}
