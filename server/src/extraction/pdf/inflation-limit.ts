import { constants, inflateSync } from 'node:zlib';

import { ExtractionError } from '../extraction-error';

const BASE_LIMIT_BYTES = 64 * 1024 * 1024;
const MAX_INFLATION_RATIO = 20;
/** Above `MALLOC_MMAP_THRESHOLD_`, so that the buffers return to the system. */
const CHUNK_BYTES = 128 * 1024;
/** `x` is the first byte of zlib data. */
const TOKEN_PATTERN = /\bobj\b|\/Subtype\s*\/Image\b|stream\r?\n(?=x)/g;

/** Images are left out: a scan inflates far more than text, and pdf.js limits its pixels. */
function* findCompressedStreams(file: Buffer): Generator<Buffer> {
  let isImage = false;
  for (const { 0: token, index } of file.toString('latin1').matchAll(TOKEN_PATTERN)) {
    if (!token.startsWith('stream')) isImage = token !== 'obj';
    else if (!isImage) yield file.subarray(index + token.length);
  }
}

/** Adds up the layers of nested compression. Returns Infinity when they exceed `limitBytes`. */
function countInflatedBytes(data: Buffer, limitBytes: number): number {
  try {
    const content = inflateSync(data, {
      chunkSize: CHUNK_BYTES,
      finishFlush: constants.Z_SYNC_FLUSH,
      maxOutputLength: limitBytes,
    });
    if (content.length === 0) return 0;
    return content.length + countInflatedBytes(content, limitBytes - content.length);
  } catch (error) {
    // Any other error means that `data` is not compressed, or is encrypted.
    return error instanceof RangeError ? Infinity : 0;
  }
}

/** Refuses a decompression bomb, on which pdf.js would spend seconds and hundreds of megabytes. */
export function enforceInflationLimit(file: Buffer): void {
  const limitBytes = BASE_LIMIT_BYTES + file.length * MAX_INFLATION_RATIO;
  let inflatedBytes = 0;
  for (const stream of findCompressedStreams(file)) {
    inflatedBytes += countInflatedBytes(stream, limitBytes - inflatedBytes);
    if (inflatedBytes > limitBytes) {
      throw new ExtractionError('file_unreadable', `The PDF inflates to over ${limitBytes} bytes`);
    }
  }
}
