import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton, useConfirmation, useErrorToast, useGoBack } from '@/components/ui';
import { useDeleteSource } from '@/hooks/import/useDeleteSource';

export function RemoveSourceButton({ sourceId }: { sourceId: string }): ReactElement {
  const { t } = useTranslation();
  const requestConfirmation = useConfirmation();
  const goBack = useGoBack();
  const showErrorToast = useErrorToast();
  const deletion = useDeleteSource(sourceId);

  async function confirmRemoval(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('import.source.removeTitle'),
      message: t('import.source.removeMessage'),
      confirmLabel: t('import.source.remove'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    deletion.mutate(undefined, {
      onSuccess: ({ isDeckDeleted }) => (isDeckDeleted ? router.dismissTo('/library') : goBack()),
      onError: showErrorToast,
    });
  }

  return (
    <IconButton
      icon="trash"
      accessibilityLabel={t('import.source.remove')}
      isBusy={deletion.isPending}
      onPress={() => void confirmRemoval()}
    />
  );
}
