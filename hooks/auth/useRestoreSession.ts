import { useEffect } from 'react';

import { useServices } from '@/hooks/useServices';

import { restoreSession, useSessionStore } from './useSessionStore';

/** Reads the stored session once. Returns true when it is known whether a user is signed in. */
export function useRestoreSession(): boolean {
  const { tokenStorage } = useServices();

  useEffect(() => {
    void restoreSession(tokenStorage);
  }, [tokenStorage]);

  return useSessionStore((state) => state.isRestored);
}
