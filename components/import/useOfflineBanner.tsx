import type { ReactElement } from 'react';

import { OfflinePill } from '@/components/ui';
import { useIsOnline } from '@/hooks/useIsOnline';

/** Returns the `banner` of a screen that needs a connection. */
export function useOfflineBanner(): ReactElement | null {
  return useIsOnline() ? null : <OfflinePill />;
}
