import { stat } from 'node:fs/promises';

import { fileTypeFromFile } from 'file-type';

import { ExtractionError } from '../extraction/extraction-error';
import { MemoryLimitError } from '../extraction/threads/thread-pool';
import type { ThreadPools } from '../extraction/threads/thread-pools';
import { ApiError } from '../http/api-error';
import type { MediaKind, MediaRow } from './tables';

type FileType = Pick<MediaRow, 'kind' | 'contentType' | 'byteCount'>;

const EXTENSIONS_BY_KIND: [MediaKind, string[]][] = [
  ['image', ['jpg', 'png', 'webp']],
  ['pdf', ['pdf']],
  [
    'audio',
    ['aac', 'm4a', 'mp4', '3gp', 'amr', 'mp3', 'wav', 'flac', 'ogg', 'oga', 'opus', 'webm'],
  ],
];

/** Determines the type from the file's bytes; its name and declared type are ignored. */
export async function detectFileType(filePath: string): Promise<FileType> {
  const { size: byteCount } = await stat(filePath);
  if (byteCount === 0) throw new ApiError('file_empty', 'The file has 0 bytes');
  const type = await fileTypeFromFile(filePath).catch(() => undefined);
  const kind = EXTENSIONS_BY_KIND.find(([, extensions]) =>
    extensions.includes(type?.ext ?? ''),
  )?.[0];
  if (!type || !kind) {
    const message = `Expected JPEG, PNG, WebP, PDF or audio, received ${type?.mime ?? 'unknown data'}`;
    throw new ApiError('file_unsupported', message);
  }
  return { kind, contentType: type.mime, byteCount };
}

function toApiError(error: unknown): unknown {
  if (error instanceof MemoryLimitError) return new ApiError('file_unreadable', error.message);
  if (!(error instanceof ExtractionError)) return error;
  const { code, message } = error;
  const isSpecific = code === 'image_too_large' || code === 'pdf_password_protected';
  return new ApiError(isSpecific ? code : 'file_unreadable', message);
}

/** Refuses a file that is empty, of another type, damaged, locked or too large to decode. */
export async function inspectFile(
  { documents }: ThreadPools,
  filePath: string,
): Promise<FileType & Pick<MediaRow, 'pdf'>> {
  const type = await detectFileType(filePath);
  try {
    if (type.kind === 'image') await documents.runTask('verifyImage', filePath);
    const pdf = type.kind === 'pdf' ? await documents.runTask('inspectPdf', filePath) : null;
    return { ...type, pdf };
  } catch (error) {
    throw toApiError(error);
  }
}
