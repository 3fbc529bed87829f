import { useTranslation } from 'react-i18next';

import { useConfirmation, useErrorToast } from '@/components/ui';
import { useRegenerateSource } from '@/hooks/import/useRegenerateSource';

interface ConfirmedRegeneration {
  confirmRegeneration: () => Promise<void>;
  isRegenerating: boolean;
}

/** Asks first, because regenerating replaces the source's unedited cards. */
export function useConfirmedRegeneration(sourceId: string): ConfirmedRegeneration {
  const { t } = useTranslation();
  const regeneration = useRegenerateSource(sourceId);
  const requestConfirmation = useConfirmation();
  const showErrorToast = useErrorToast();

  async function confirmRegeneration(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('import.source.regenerateTitle'),
      message: t('import.source.editorHint'),
      confirmLabel: t('import.makeCards'),
    });
    if (isConfirmed) regeneration.mutate({}, { onError: showErrorToast });
  }

  return { confirmRegeneration, isRegenerating: regeneration.isPending };
}
