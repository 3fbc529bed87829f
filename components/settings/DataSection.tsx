import { formatRelative } from 'date-fns/formatRelative';
import type { TFunction } from 'i18next';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, useErrorToast } from '@/components/ui';
import { useExportData } from '@/hooks/settings/useExportData';
import { type SyncStatus, useSyncStatus } from '@/hooks/sync/useSyncStatus';
import { useAccount } from '@/hooks/useAccount';
import { useServices } from '@/hooks/useServices';
import { getErrorMessage } from '@/i18n/error-message';

import { IconRow } from './IconRow';
import { SettingsSection } from './SettingsSection';

function describeSyncStatus(t: TFunction, status: SyncStatus, now: Date): string {
  const { error, unsentReviewCount: count, rejectedReviewCount, lastSyncedAt } = status;
  if (count > 0) return t('settings.sync.unsent', { count });
  if (rejectedReviewCount > 0) return t('settings.sync.rejected', { count: rejectedReviewCount });
  if (error) return getErrorMessage(error);
  if (lastSyncedAt === null) return t('settings.sync.never');
  return t('settings.sync.lastSynced', { time: formatRelative(lastSyncedAt, now) });
}

function SyncRow(): ReactElement {
  const { t } = useTranslation();
  const { clock } = useServices();
  const { sync } = useAccount();
  const status = useSyncStatus();

  return (
    <IconRow
      icon="sync"
      title={t('settings.sync.title')}
      subtitle={describeSyncStatus(t, status, clock.now())}
      trailing={
        <Button
          label={t('settings.sync.action')}
          size="small"
          variant="secondary"
          isBusy={status.isSyncing}
          onPress={sync.flushOutbox}
        />
      }
    />
  );
}

export function DataSection(): ReactElement {
  const { t } = useTranslation();
  const exportData = useExportData();
  const showErrorToast = useErrorToast();

  return (
    <SettingsSection title={t('settings.sections.data')}>
      <SyncRow />
      <IconRow
        icon="download"
        title={t('settings.export.title')}
        subtitle={t('settings.export.description')}
        isBusy={exportData.isPending}
        onPress={() => exportData.mutate(undefined, { onError: showErrorToast })}
      />
    </SettingsSection>
  );
}
