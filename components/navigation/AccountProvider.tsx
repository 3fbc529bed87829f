import { QueryClientProvider } from '@tanstack/react-query';
import type { ReactElement, ReactNode } from 'react';

import { CurrentUserContext } from '@/hooks/auth/useCurrentUser';
import { useOpenAccount } from '@/hooks/auth/useOpenAccount';
import { AccountContext } from '@/hooks/useAccount';
import type { Session } from '@/services/session/session-storage';

interface AccountProviderProps {
  session: Session;
  children: ReactNode;
}

export function AccountProvider({ session, children }: AccountProviderProps): ReactElement | null {
  const account = useOpenAccount(session.user.id, session.token);
  if (!account) return null;

  return (
    <AccountContext value={account}>
      <CurrentUserContext value={session.user}>
        <QueryClientProvider client={account.queryClient}>{children}</QueryClientProvider>
      </CurrentUserContext>
    </AccountContext>
  );
}
