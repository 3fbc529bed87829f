import { onlineManager } from '@tanstack/react-query';

import { ApiError } from '@/lib/api-error';

import type { Account } from '../account';
import { createResponseError } from '../api/response-error';
import { runWithStallTimeout } from '../api/stall-timeout';
import type { Schemas } from '../api/types';
import type { Services } from '../services';

interface MediaUpload {
  uri: string;
  mimeType: string;
  onProgress?: (sentByteCount: number) => void;
}

/** Sends a file to `POST /media`. Rejects with an `ApiError`. */
export async function uploadMedia(
  { apiUrl, files }: Pick<Services, 'apiUrl' | 'files'>,
  { token }: Pick<Account, 'token'>,
  { uri, mimeType, onProgress }: MediaUpload,
): Promise<Schemas['Media']> {
  // iOS uploads in a background session, which waits for a connection instead of failing.
  if (!onlineManager.isOnline()) {
    throw new ApiError('offline', 'Upload not started: the phone has no connection');
  }
  const { status, body } = await runWithStallTimeout((signal, resetTimeout) =>
    files.uploadFile({
      uri,
      mimeType,
      signal,
      url: `${apiUrl}/media`,
      headers: { Authorization: `Bearer ${token}` },
      onProgress: (sentByteCount) => {
        resetTimeout();
        onProgress?.(sentByteCount);
      },
    }),
  );
  if (status !== 200) throw createResponseError(status, body);
  return JSON.parse(body) as Schemas['Media'];
}
