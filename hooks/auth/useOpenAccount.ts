import { useEffect, useState } from 'react';

import { loadSettings } from '@/hooks/settings/useSettingsStore';
import { useServices } from '@/hooks/useServices';
import { type Account, openAccount } from '@/services/account';

import { expireSession } from './useSessionStore';

interface OpenResult {
  account?: Account;
  error?: Error;
}

/** Keeps the account open while the caller is mounted. A failure goes to the error boundary. */
export function useOpenAccount(userId: string, token: string): Account | undefined {
  const services = useServices();
  const [result, setResult] = useState<OpenResult>({});

  useEffect(() => {
    const onSessionRejected = (): void => void expireSession(services, token);
    const pendingAccount = loadSettings(userId).then(() =>
      openAccount(services, { userId, token, onSessionRejected }),
    );
    pendingAccount.then(
      (account) => setResult({ account }),
      (error: Error) => setResult({ error }),
    );

    return () => {
      pendingAccount
        .then((account) => account.close())
        .catch((error: unknown) => console.warn('The account could not be closed', error));
    };
  }, [services, userId, token]);

  if (result.error) throw result.error;
  return result.account;
}
