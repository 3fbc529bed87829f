import type { CropRect, Size } from '@/lib/crop';

import { readImportDraft, writeImportDraft } from '../database/import-drafts';
import type { LocalDatabase } from '../database/local-database';
import type { Files } from '../device/files';
import type { PhotoPage } from './photo-pages';

interface StoredPage extends Size {
  path: string;
  crop: CropRect;
}

async function readStoredPages(database: LocalDatabase): Promise<StoredPage[]> {
  return (await readImportDraft<StoredPage[]>(database, 'photo')) ?? [];
}

export async function readPhotoDraftPaths(database: LocalDatabase): Promise<string[]> {
  return (await readStoredPages(database)).map(({ path }) => path);
}

export async function readPhotoDraft(files: Files, database: LocalDatabase): Promise<PhotoPage[]> {
  return (await readStoredPages(database)).map(({ path, crop, ...size }) => ({
    image: { ...size, uri: files.getUri(path) },
    crop,
    draftPath: path,
  }));
}

/** Copies new photos out of the cache, and deletes those that `pages` no longer holds. */
export async function writePhotoDraft(
  files: Files,
  database: LocalDatabase,
  pages: PhotoPage[],
): Promise<void> {
  const previousPaths = await readPhotoDraftPaths(database);
  const storedPages: StoredPage[] = [];
  for (const { image, crop, draftPath } of pages) {
    const path = draftPath ?? (await files.storeFile(image.uri));
    storedPages.push({ path, crop, width: image.width, height: image.height });
  }
  await writeImportDraft(database, 'photo', storedPages);

  for (const path of previousPaths) {
    if (!storedPages.some((page) => page.path === path)) files.deleteFile(path);
  }
}
