import type { QueryClient } from '@tanstack/react-query';
import { useEffect, useState } from 'react';

import { createQueryClient } from '@/services/api/query-client';

/** The cache of the screens that precede an account. Each account has a cache of its own. */
export function useSignedOutQueryClient(): QueryClient {
  const [queryClient] = useState(createQueryClient);
  useEffect(() => () => queryClient.clear(), [queryClient]);
  return queryClient;
}
