import { MAX_PHOTO_PAGE_COUNT } from '@riffle/domain';

import { FULL_CROP, type CropRect } from '@/lib/crop';

import type { Images, LocalImage } from '../device/images';
import type { Services } from '../services';
import type { PendingFile } from './pending-imports';

/** `image` stays uncropped until the upload, so that a crop can be widened again. */
export interface PhotoPage {
  image: LocalImage;
  crop: CropRect;
  /** The stored copy of `image`. A new or rotated photo has none until the draft is written. */
  draftPath?: string;
}

// Both functions handle one photo at a time, since each decoded photo takes about 50 MB.

/** Appends photos to `pages`, up to the page limit. */
export async function appendPhotoPages(
  images: Images,
  pages: PhotoPage[],
  uris: string[],
): Promise<PhotoPage[]> {
  const allPages = [...pages];
  for (const uri of uris.slice(0, MAX_PHOTO_PAGE_COUNT - pages.length)) {
    allPages.push({ image: await images.normalizeImage(uri), crop: FULL_CROP });
  }
  return allPages;
}

export async function storePhotoPages(
  { images, files }: Services,
  pages: PhotoPage[],
): Promise<PendingFile[]> {
  const storedFiles: PendingFile[] = [];
  for (const { image, crop } of pages) {
    const { uri } = await images.renderPage(image, crop);
    storedFiles.push({ path: await files.storeFile(uri), mediaKey: null });
  }
  return storedFiles;
}
