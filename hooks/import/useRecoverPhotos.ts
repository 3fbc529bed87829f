import { router } from 'expo-router';
import { useEffect } from 'react';

import { useAccount } from '@/hooks/useAccount';
import { useServices } from '@/hooks/useServices';
import { readImportDraft, writeImportDraft } from '@/services/database/import-drafts';
import { appendPhotoPages, type PhotoPage } from '@/services/uploads/photo-pages';

/** Reopens the photo draft with the photo that was taken while Android had destroyed the app. */
export function useRecoverPhotos(): void {
  const { pickers, images } = useServices();
  const { database } = useAccount();

  useEffect(() => {
    async function recoverPhotos(): Promise<void> {
      const uris = await pickers.recoverPhotos();
      if (uris.length === 0) return;
      const pages = (await readImportDraft<PhotoPage[]>(database, 'photo')) ?? [];
      await writeImportDraft(database, 'photo', await appendPhotoPages(images, pages, uris));
      router.push('/import/photo');
    }
    void recoverPhotos();
  }, [pickers, images, database]);
}
