import { MAX_PHOTO_PAGE_COUNT } from '@riffle/domain';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';

import { useServices } from '@/hooks/useServices';
import { appendPhotoPages, type PhotoPage } from '@/services/uploads/photo-pages';

import { useImportDraft } from './useImportDraft';

const NO_PAGES: PhotoPage[] = [];

export interface PhotoPages {
  pages: PhotoPage[];
  isLoading: boolean;
  hasFailed: boolean;
  isCameraDenied: boolean;
  dismissCameraDenial(): void;
  /** Appends the photo, or replaces the page at `replacedIndex`. */
  takePhoto(replacedIndex?: number): void;
  pickPhotos(): void;
  setPages(pages: PhotoPage[]): void;
}

/** The draft of a photo import and the actions that add pages to it. */
export function usePhotoPages(): PhotoPages {
  const { pickers, images } = useServices();
  const [draft, setPages] = useImportDraft('photo', NO_PAGES);
  const [isCameraDenied, setIsCameraDenied] = useState(false);
  const pages = draft ?? NO_PAGES;

  const edit = useMutation({
    mutationFn: (getNextPages: () => Promise<PhotoPage[]>) => getNextPages(),
    onSuccess: setPages,
  });

  async function getPagesAfterCamera(replacedIndex?: number): Promise<PhotoPage[]> {
    if (!(await pickers.requestCameraPermission())) {
      setIsCameraDenied(true);
      return pages;
    }
    const uris = await pickers.takePhoto();
    if (replacedIndex === undefined) return appendPhotoPages(images, pages, uris);
    const [retakenPage] = await appendPhotoPages(images, [], uris);
    return retakenPage ? pages.toSpliced(replacedIndex, 1, retakenPage) : pages;
  }

  async function getPagesAfterLibrary(): Promise<PhotoPage[]> {
    return appendPhotoPages(
      images,
      pages,
      await pickers.pickPhotos(MAX_PHOTO_PAGE_COUNT - pages.length),
    );
  }

  return {
    pages,
    isLoading: draft === undefined || edit.isPending,
    hasFailed: edit.isError,
    isCameraDenied,
    dismissCameraDenial: () => setIsCameraDenied(false),
    takePhoto: (replacedIndex) => edit.mutate(() => getPagesAfterCamera(replacedIndex)),
    pickPhotos: () => edit.mutate(getPagesAfterLibrary),
    setPages,
  };
}
