import { MAX_PHOTO_PAGE_COUNT } from '@riffle/domain';
import { useMutation, useQuery } from '@tanstack/react-query';
import { useState } from 'react';

import { useAccount } from '@/hooks/useAccount';
import { useServices } from '@/hooks/useServices';
import { readPhotoDraft, writePhotoDraft } from '@/services/uploads/photo-draft';
import { appendPhotoPages, type PhotoPage } from '@/services/uploads/photo-pages';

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
  const { pickers, images, files } = useServices();
  const { database } = useAccount();
  const draft = useQuery({
    queryKey: ['photoDraft'],
    queryFn: () => readPhotoDraft(files, database),
    staleTime: Infinity,
    gcTime: 0,
  });
  const [isCameraDenied, setIsCameraDenied] = useState(false);
  const pages = draft.data ?? [];

  const edit = useMutation({
    mutationFn: async (getNextPages: () => Promise<PhotoPage[]>) =>
      writePhotoDraft(files, database, await getNextPages()),
    onSuccess: () => draft.refetch(),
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
    isLoading: draft.isPending || edit.isPending,
    hasFailed: edit.isError,
    isCameraDenied,
    dismissCameraDenial: () => setIsCameraDenied(false),
    takePhoto: (replacedIndex) => edit.mutate(() => getPagesAfterCamera(replacedIndex)),
    pickPhotos: () => edit.mutate(getPagesAfterLibrary),
    setPages: (nextPages) => edit.mutate(async () => nextPages),
  };
}
