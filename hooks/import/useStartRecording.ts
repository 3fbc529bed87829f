import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';

import { useAccount } from '@/hooks/useAccount';
import { useServices } from '@/hooks/useServices';
import type { DeckTarget } from '@/lib/deck-target';
import { startRecordingSession, type RecordingSession } from '@/services/uploads/recording-session';

/** Resolves to null when the microphone permission is denied. */
export function useStartRecording(): UseMutationResult<
  RecordingSession | null,
  Error,
  { name: string; deck: DeckTarget }
> {
  const services = useServices();
  const { database } = useAccount();
  return useMutation({
    async mutationFn(details) {
      if (!(await services.recorder.requestPermission())) return null;
      return startRecordingSession(services, database, { ...details, id: randomUUID() });
    },
  });
}
