import type { UseMutationResult } from '@tanstack/react-query';

import { unwrapResponse } from '@/services/api/client';
import type { RequestBody, Schemas } from '@/services/api/types';

import { useStudyDataMutation } from './useStudyDataMutation';

type NewDeck = RequestBody<'/decks', 'post'>;

export function useCreateDeck(): UseMutationResult<Schemas['Deck'], Error, NewDeck> {
  return useStudyDataMutation((api, body: NewDeck) => unwrapResponse(api.POST('/decks', { body })));
}
