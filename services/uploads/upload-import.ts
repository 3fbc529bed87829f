import { ApiError } from '@/lib/api-error';

import type { Account } from '../account';
import { unwrapResponse } from '../api/client';
import type { Schemas } from '../api/types';
import type { Services } from '../services';
import { updatePendingImport, type PendingFile, type PendingImport } from './pending-imports';
import { uploadResumably } from './resumable-upload';
import { uploadMedia } from './upload-media';

export interface UploadProgress {
  sentByteCount: number;
  totalByteCount: number;
}

/** Returns the photo's media key, without sending it again if an earlier attempt got one. */
async function uploadPhoto(
  services: Services,
  account: Account,
  { path, mediaKey, onProgress }: PendingFile & { onProgress: (sentByteCount: number) => void },
): Promise<string> {
  if (mediaKey) return mediaKey;
  const uri = services.files.getUri(path);
  const media = await uploadMedia(services, account, { uri, mimeType: 'image/jpeg', onProgress });
  return media.mediaKey;
}

/**
 * Uploads the files of an import and creates its source. Each media key is persisted as it
 * arrives, so that a later call continues where this one failed. Rejects when the import is
 * deleted meanwhile.
 */
export async function uploadImport(
  services: Services,
  account: Account,
  pendingImport: PendingImport,
  onProgress: (progress: UploadProgress) => void,
): Promise<Schemas['Source']> {
  const { id, kind, name, deck } = pendingImport;
  const files = pendingImport.files.map((file) => ({ ...file }));
  const totalByteCount = files.reduce(
    (sum, file) => sum + services.files.getByteCount(file.path),
    0,
  );
  const mediaKeys: string[] = [];
  let completedByteCount = 0;

  for (const file of files) {
    const byteCount = services.files.getByteCount(file.path);
    if (byteCount === 0)
      throw new ApiError('invalid', `${file.path} is empty or missing`, { code: 'file_empty' });

    const reportProgress = (sentByteCount: number): void =>
      onProgress({
        sentByteCount: completedByteCount + Math.min(sentByteCount, byteCount),
        totalByteCount,
      });
    const saveMediaKey = async (mediaKey: string): Promise<void> => {
      file.mediaKey = mediaKey;
      if (!(await updatePendingImport(account.database, id, { files })))
        throw new Error(`Import ${id} was deleted`);
    };

    reportProgress(0);
    const upload = { ...file, byteCount, onCreated: saveMediaKey, onProgress: reportProgress };
    const mediaKey =
      kind === 'audio'
        ? await uploadResumably(services, account, upload)
        : await uploadPhoto(services, account, upload);
    await saveMediaKey(mediaKey);
    mediaKeys.push(mediaKey);
    completedByteCount += byteCount;
  }

  return unwrapResponse(
    account.api.POST('/sources', { body: { id, kind, name, mediaKeys, ...deck } }),
  );
}
