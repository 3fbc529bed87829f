import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Button,
  ErrorState,
  IconButton,
  Screen,
  useConfirmation,
  useGoBack,
} from '@/components/ui';
import { useImportStore } from '@/hooks/import/useImportStore';
import { usePendingImportActions } from '@/hooks/import/usePendingImportActions';
import { useIsOnline } from '@/hooks/useIsOnline';
import { getErrorMessage } from '@/i18n/error-message';
import { ApiError } from '@/lib/api-error';
import type { PendingImport } from '@/services/uploads/pending-imports';

import { describeProgress } from '../source-wording';
import { JobProgressView } from './JobProgressView';

/** The job of material that is still on the phone. */
export function PendingImportView({
  pendingImport,
}: {
  pendingImport: PendingImport;
}): ReactElement {
  const { t } = useTranslation();
  const { id, name, failure } = pendingImport;
  const isOnline = useIsOnline();
  const upload = useImportStore((state) => (state.upload?.importId === id ? state.upload : null));
  const { retryImport, discardImport } = usePendingImportActions(pendingImport);
  const requestConfirmation = useConfirmation();
  const goBack = useGoBack();

  async function confirmDiscard(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('import.job.discardTitle'),
      message: t('import.job.discardMessage'),
      confirmLabel: t('import.job.discard'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    goBack();
    await discardImport();
  }

  const discardButton = (
    <IconButton
      icon="trash"
      accessibilityLabel={t('import.job.discard')}
      onPress={() => void confirmDiscard()}
    />
  );

  if (failure && isOnline) {
    const reason = getErrorMessage(new ApiError(failure.kind, `Import ${id} failed`, failure));
    return (
      <Screen
        navigation="close"
        title={name}
        action={discardButton}
        footer={
          <Button label={t('common.retry')} icon="refresh" onPress={() => void retryImport()} />
        }
      >
        <ErrorState
          title={t('import.job.uploadFailed')}
          message={`${reason} ${t('import.job.uploadFailedHint')}`}
        />
      </Screen>
    );
  }

  const progress = upload && {
    unit: 'bytes' as const,
    completed: upload.sentByteCount,
    total: upload.totalByteCount,
  };
  return (
    <JobProgressView
      name={name}
      action={discardButton}
      currentStep={isOnline ? 'uploading' : null}
      fraction={progress ? progress.completed / progress.total : undefined}
      details={{ uploading: progress ? describeProgress(progress) : undefined }}
    />
  );
}
