import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/ui';

/** The content of a sheet that has no recipient to offer. */
export function NoFriendsState({ onFindPeople }: { onFindPeople: () => void }): ReactElement {
  const { t } = useTranslation();
  return (
    <EmptyState
      isCompact
      icon="friends"
      title={t('chat.friends.emptyTitle')}
      message={t('chat.friends.emptyMessage')}
      actionLabel={t('chat.friends.findPeople')}
      onAction={onFindPeople}
    />
  );
}
