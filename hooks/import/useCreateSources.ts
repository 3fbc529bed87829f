import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { useAccount } from '@/hooks/useAccount';
import { useRequestId } from '@/hooks/useRequestId';
import type { DeckTarget } from '@/lib/deck-target';
import { unwrapResponse } from '@/services/api/client';
import type { RequestBody, Schemas } from '@/services/api/types';

import { useTrackSource } from './useTrackSource';

/** The body of `POST /sources`; its id and deck are filled in here. */
export type Material = RequestBody<'/sources', 'post'>;

interface CreateSourcesInput {
  /** Without it, the server names a video's new deck after the video. */
  deck?: DeckTarget;
  materials: Material[];
}

/** Starts one job for each material. All go into the same deck, which the first may create. */
export function useCreateSources(): UseMutationResult<
  Schemas['Source'][],
  Error,
  CreateSourcesInput
> {
  const { api, sync } = useAccount();
  const { getRequestId, clearRequestIds } = useRequestId();
  const trackSource = useTrackSource();

  return useMutation({
    async mutationFn({ deck, materials }) {
      const sources: Schemas['Source'][] = [];
      for (const material of materials) {
        const body = { ...material, ...(sources[0] ? { deckId: sources[0].deckId } : deck) };
        const source = await unwrapResponse(
          api.POST('/sources', { body: { ...body, id: getRequestId(body) } }),
        );
        trackSource(source);
        sources.push(source);
      }
      // Several sources are shown in their deck, which is read from the local database.
      if (sources.length > 1) await sync.syncNow();
      return sources;
    },
    onSuccess: clearRequestIds,
  });
}
