import type { ExportContent } from '@/services/device/files';

import { isCurrentSessionToken } from './auth/useSessionStore';
import { useAccount } from './useAccount';
import { useServices } from './useServices';

interface ExportFile {
  fileName: string;
  mimeType: string;
  content: ExportContent;
}

/** Returns a function that saves and shares a download, or drops it if the session ends first. */
export function useShareExport(): (file: ExportFile) => Promise<void> {
  const { token } = useAccount();
  const { files } = useServices();
  return async ({ fileName, mimeType, content }) => {
    if (!isCurrentSessionToken(token)) {
      if (typeof content !== 'string') await content.cancel();
      return;
    }
    const uri = await files.saveExport(fileName, content);
    // A session that ended during the download has deleted the file with the other cached files.
    if (isCurrentSessionToken(token)) await files.shareFile(uri, mimeType);
  };
}
