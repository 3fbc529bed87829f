import { ApiError, isApiError } from '@/lib/api-error';

import type { Account } from '../account';
import { createResponseError } from '../api/response-error';
import { runWithStallTimeout } from '../api/stall-timeout';
import type { Services } from '../services';

const CHUNK_BYTE_COUNT = 512 * 1024;

type UploadServices = Pick<Services, 'apiUrl' | 'fetch' | 'files'>;
type Credentials = Pick<Account, 'token'>;

interface TusRequest {
  method: 'POST' | 'HEAD' | 'PATCH';
  mediaKey?: string;
  headers?: Record<string, string>;
  body?: Uint8Array<ArrayBuffer>;
}

interface ResumableUpload {
  path: string;
  byteCount: number;
  /** The key of an earlier attempt, which is resumed if the server still has it. */
  mediaKey: string | null;
  /** Persists the key of a new upload before any bytes are sent. */
  onCreated: (mediaKey: string) => Promise<void>;
  onProgress: (sentByteCount: number) => void;
}

async function sendTusRequest(
  { apiUrl, fetch }: UploadServices,
  { token }: Credentials,
  { mediaKey, headers, ...init }: TusRequest,
): Promise<Headers> {
  const url = `${apiUrl}/media/uploads${mediaKey ? `/${mediaKey}` : ''}`;
  const allHeaders = { ...headers, Authorization: `Bearer ${token}`, 'Tus-Resumable': '1.0.0' };
  const response = await runWithStallTimeout((signal) =>
    fetch(url, { ...init, headers: allHeaders, signal }),
  );
  if (response.ok) return response.headers;
  throw createResponseError(
    response.status,
    await response.text(),
    response.headers.get('Retry-After'),
  );
}

function readOffset(headers: Headers): number {
  const offset = Number.parseInt(headers.get('Upload-Offset') ?? '', 10);
  if (Number.isNaN(offset))
    throw new ApiError('server', 'The response has no Upload-Offset header');
  return offset;
}

async function findOrCreateUpload(
  services: UploadServices,
  credentials: Credentials,
  { mediaKey, byteCount, onCreated }: ResumableUpload,
): Promise<{ mediaKey: string; offset: number }> {
  if (mediaKey) {
    try {
      const headers = await sendTusRequest(services, credentials, { method: 'HEAD', mediaKey });
      return { mediaKey, offset: readOffset(headers) };
    } catch (error) {
      if (!isApiError(error, 'notFound')) throw error;
    }
  }
  const headers = await sendTusRequest(services, credentials, {
    method: 'POST',
    headers: { 'Upload-Length': String(byteCount) },
  });
  const createdKey = headers.get('Location')?.split('/').at(-1);
  if (!createdKey) throw new Error('The created upload has no Location header');
  await onCreated(createdKey);
  return { mediaKey: createdKey, offset: 0 };
}

/**
 * Sends a file by the tus protocol and returns its media key. tus-js-client is not used because it
 * loads the whole file into memory on React Native.
 */
export async function uploadResumably(
  services: UploadServices,
  credentials: Credentials,
  upload: ResumableUpload,
): Promise<string> {
  const { mediaKey, offset: initialOffset } = await findOrCreateUpload(
    services,
    credentials,
    upload,
  );
  let offset = initialOffset;
  while (offset < upload.byteCount) {
    upload.onProgress(offset);
    const body = await services.files.readBytes(
      upload.path,
      offset,
      Math.min(CHUNK_BYTE_COUNT, upload.byteCount - offset),
    );
    const headers = {
      'Upload-Offset': String(offset),
      'Content-Type': 'application/offset+octet-stream',
    };
    offset = readOffset(
      await sendTusRequest(services, credentials, { method: 'PATCH', mediaKey, headers, body }),
    );
  }
  return mediaKey;
}
