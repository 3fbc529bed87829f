import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useCallback, useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { useConfirmation } from './ConfirmationProvider';

function useDiscardConfirmation(): (discardDraft: () => void) => Promise<void> {
  const { t } = useTranslation();
  const requestConfirmation = useConfirmation();
  return async (discardDraft) => {
    const isConfirmed = await requestConfirmation({
      title: t('common.discard.title'),
      message: t('common.discard.message'),
      confirmLabel: t('common.discard.confirm'),
      cancelLabel: t('common.discard.cancel'),
      isDestructive: true,
    });
    if (isConfirmed) discardDraft();
  };
}

/** Returns the `onClose` of a sheet with a form, which asks first while `isDirty` is true. */
export function useDraftClosing(isDirty: boolean, closeSheet: () => void): () => void {
  const confirmDiscard = useDiscardConfirmation();
  return isDirty ? () => void confirmDiscard(closeSheet) : closeSheet;
}

/**
 * Asks before any navigation removes the screen while `isDirty` is true.
 * Returns a function that disables the guard; call it before leaving after a successful save.
 */
export function useDiscardGuard(isDirty: boolean): () => void {
  const navigation = useNavigation();
  const confirmDiscard = useDiscardConfirmation();
  const isLeavingAllowed = useRef(false);

  usePreventRemove(isDirty, ({ data }) => {
    if (isLeavingAllowed.current) navigation.dispatch(data.action);
    else void confirmDiscard(() => navigation.dispatch(data.action));
  });

  return useCallback(() => {
    isLeavingAllowed.current = true;
  }, []);
}
