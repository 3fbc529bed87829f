import { useCallback } from 'react';

import { getErrorMessage } from '@/i18n/error-message';

import { useToast } from './ToastProvider';

/** Returns an `onError` callback that shows the user's wording of the error in a toast. */
export function useErrorToast(): (error: unknown) => void {
  const showToast = useToast();
  return useCallback(
    (error) => showToast({ message: getErrorMessage(error), tone: 'error' }),
    [showToast],
  );
}
