import type { TextFile } from '@/services/device/files';

import { isCurrentSessionToken } from './auth/useSessionStore';
import { useAccount } from './useAccount';
import { useServices } from './useServices';

/** Returns a function that shares a downloaded file, or drops it if the session ended meanwhile. */
export function useShareExport(): (file: TextFile) => Promise<void> {
  const { token } = useAccount();
  const { files } = useServices();
  return async (file) => {
    if (isCurrentSessionToken(token)) await files.shareText(file);
  };
}
