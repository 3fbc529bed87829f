import { createWriteStream } from 'node:fs';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { pipeline } from 'node:stream/promises';

import type { Disk } from 'flydrive';

/** Gives `use` a path in a new temporary directory, which is removed afterwards. */
export async function withTemporaryFile<Result>(
  fileName: string,
  use: (filePath: string) => Promise<Result>,
): Promise<Result> {
  const directory = await mkdtemp(join(tmpdir(), 'riffle-'));
  try {
    return await use(join(directory, fileName));
  } finally {
    await rm(directory, { recursive: true, force: true });
  }
}

/** Gives `read` a temporary copy of a stored file, for tools that need a seekable path. */
export function withLocalCopy<Result>(
  storage: Disk,
  key: string,
  read: (filePath: string) => Promise<Result>,
): Promise<Result> {
  return withTemporaryFile('media', async (filePath) => {
    await pipeline(await storage.getStream(key), createWriteStream(filePath));
    return read(filePath);
  });
}
