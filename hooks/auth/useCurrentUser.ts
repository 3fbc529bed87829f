import { createContext, use } from 'react';

import type { CurrentUser } from '@/services/api/types';

export const CurrentUserContext = createContext<CurrentUser | null>(null);

/** Returns the signed-in user as last received from the server, also offline. */
export function useCurrentUser(): CurrentUser {
  const user = use(CurrentUserContext);
  if (!user) throw new Error('useCurrentUser must be called below the signed-in layout');
  return user;
}
