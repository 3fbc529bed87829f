import { rm } from 'node:fs/promises';
import { join, resolve } from 'node:path';

import type { Config } from '../config';

/** Where the tus file store keeps an upload and its `.json` description until it is complete. */
export function getPartialFileDirectory(config: Config): string {
  return resolve(config.MEDIA_DIRECTORY, 'partial');
}

export function getPartialFilePath(config: Config, mediaKey: string): string {
  return join(getPartialFileDirectory(config), mediaKey);
}

export async function removePartialFile(config: Config, mediaKey: string): Promise<void> {
  const filePath = getPartialFilePath(config, mediaKey);
  await rm(filePath, { force: true });
  await rm(`${filePath}.json`, { force: true });
}
