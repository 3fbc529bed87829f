import { useRefreshCurrentUser } from '@/hooks/auth/useRefreshCurrentUser';

/** Runs the background work of the signed-in account, whichever screen is open. */
export function AccountEffects(): null {
  useRefreshCurrentUser();
  return null;
}
