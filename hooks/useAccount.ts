import { createContext, use } from 'react';

import type { Account } from '@/services/account';

export const AccountContext = createContext<Account | null>(null);

export function useAccount(): Account {
  const account = use(AccountContext);
  if (!account) throw new Error('useAccount must be called below the signed-in layout');
  return account;
}
