import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';

import { useAccount } from '@/hooks/useAccount';
import { useServices } from '@/hooks/useServices';
import type { DeckTarget } from '@/lib/deck-target';
import { addPendingImport } from '@/services/uploads/pending-imports';
import { storePhotoPages, type PhotoPage } from '@/services/uploads/photo-pages';

interface QueuePhotosInput {
  pages: PhotoPage[];
  name: string;
  deck: DeckTarget;
}

/** Puts the pages into the upload queue and resolves to the id that their source will have. */
export function useQueuePhotos(): UseMutationResult<string, Error, QueuePhotosInput> {
  const services = useServices();
  const { database } = useAccount();
  return useMutation({
    async mutationFn({ pages, name, deck }) {
      const id = randomUUID();
      const files = await storePhotoPages(services, pages);
      await addPendingImport(database, {
        id,
        kind: 'photo',
        name,
        deck,
        files,
        status: 'queued',
        failure: null,
      });
      return id;
    },
  });
}
