import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useCallback, useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { useConfirmation } from './ConfirmationProvider';

/**
 * Asks before any navigation removes the screen while `isDirty` is true.
 * Returns a function that disables the guard; call it before leaving after a successful save.
 */
export function useDiscardGuard(isDirty: boolean): () => void {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const requestConfirmation = useConfirmation();
  const isLeavingAllowed = useRef(false);

  async function confirmDiscard(): Promise<boolean> {
    if (isLeavingAllowed.current) return true;
    return requestConfirmation({
      title: t('common.discard.title'),
      message: t('common.discard.message'),
      confirmLabel: t('common.discard.confirm'),
      cancelLabel: t('common.discard.cancel'),
      isDestructive: true,
    });
  }

  usePreventRemove(isDirty, ({ data }) => {
    void confirmDiscard().then((isConfirmed) => {
      if (isConfirmed) navigation.dispatch(data.action);
    });
  });

  return useCallback(() => {
    isLeavingAllowed.current = true;
  }, []);
}
