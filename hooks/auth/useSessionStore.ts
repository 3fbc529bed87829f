import { create } from 'zustand';

import type { CurrentUser } from '@/services/api/types';
import type { TokenStorage } from '@/services/device/token-storage';
import type { Services } from '@/services/services';
import {
  clearSession,
  loadSession,
  saveSession,
  saveSessionUser,
  type Session,
} from '@/services/session/session-storage';

type SessionEndReason = 'signedOut' | 'expired' | 'accountDeleted';

interface SessionState {
  /** False until the stored session has been read. */
  isRestored: boolean;
  session: Session | null;
  endReason: SessionEndReason | null;
}

export const useSessionStore = create<SessionState>(() => ({
  isRestored: false,
  session: null,
  endReason: null,
}));

export async function restoreSession(tokenStorage: TokenStorage): Promise<void> {
  const session = await loadSession(tokenStorage).catch((error: unknown) => {
    // Signing in again replaces an unreadable keystore entry and finds the account's database.
    console.warn('The stored session could not be read', error);
    return null;
  });
  useSessionStore.setState({ isRestored: true, session });
}

export async function startSession(tokenStorage: TokenStorage, session: Session): Promise<void> {
  await saveSession(tokenStorage, session);
  useSessionStore.setState({ session, endReason: null });
}

export async function endSession(
  { files, tokenStorage }: Services,
  endReason: SessionEndReason,
): Promise<void> {
  useSessionStore.setState({ session: null, endReason });
  await clearSession(tokenStorage);
  // A failure must not keep the caller from revoking the token or erasing the account.
  await files
    .deleteCachedFiles()
    .catch((error: unknown) => console.warn('The cached files could not be deleted', error));
}

export function isCurrentSessionToken(token: string | undefined): boolean {
  return useSessionStore.getState().session?.token === token;
}

/** Ends the session only if it still uses `token`: a late response must not end the next one. */
export async function expireSession(services: Services, token?: string): Promise<void> {
  if (isCurrentSessionToken(token)) await endSession(services, 'expired');
}

/** Ignores a `user` who is no longer signed in. */
export async function updateSessionUser(user: CurrentUser): Promise<void> {
  const { session } = useSessionStore.getState();
  if (session?.user.id !== user.id) return;

  useSessionStore.setState({ session: { token: session.token, user } });
  await saveSessionUser(user);
}
