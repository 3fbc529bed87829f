import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { OfflinePill, StatusPill } from '@/components/ui';
import { useSyncStatus } from '@/hooks/sync/useSyncStatus';
import { useIsOnline } from '@/hooks/useIsOnline';
import { isApiError } from '@/lib/api-error';

/** Says why the figures may lack another phone's reviews, and that this phone's are safe. */
export function SyncNotice(): ReactElement | null {
  const { t } = useTranslation();
  const { error, unsentReviewCount: count } = useSyncStatus();
  const isOffline = !useIsOnline() || isApiError(error, 'offline');

  if (isOffline) {
    if (count === 0) return <OfflinePill />;
    return <StatusPill icon="offline" label={t('progress.sync.offline', { count })} />;
  }
  if (!error) return null;
  const label = count > 0 ? t('progress.sync.failed', { count }) : t('common.failure.stale');
  return <StatusPill icon="warning" label={label} />;
}
