import type { ReactElement } from 'react';

import { useIsOnline } from '@/hooks/useIsOnline';

import { OfflinePill } from './StatusPill';

/** Returns the `banner` of a screen that needs a connection. */
export function useOfflineBanner(): ReactElement | null {
  return useIsOnline() ? null : <OfflinePill />;
}
