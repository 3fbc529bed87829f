import { router } from 'expo-router';
import { useEffect } from 'react';

import { useAccount } from '@/hooks/useAccount';
import { useServices } from '@/hooks/useServices';
import { readPhotoDraft, writePhotoDraft } from '@/services/uploads/photo-draft';
import { appendPhotoPages } from '@/services/uploads/photo-pages';

/** Reopens the photo draft with the photo that was taken while Android had destroyed the app. */
export function useRecoverPhotos(): void {
  const { pickers, images, files } = useServices();
  const { database } = useAccount();

  useEffect(() => {
    async function recoverPhotos(): Promise<void> {
      const uris = await pickers.recoverPhotos();
      if (uris.length === 0) return;
      const pages = await readPhotoDraft(files, database);
      await writePhotoDraft(files, database, await appendPhotoPages(images, pages, uris));
      router.push('/import/photo');
    }
    void recoverPhotos();
  }, [pickers, images, files, database]);
}
