import { useMutation } from '@tanstack/react-query';

import { useAccount } from '@/hooks/useAccount';
import type { Schemas } from '@/services/api/types';
import { realtimeQueryKeys } from '@/services/realtime/query-cache';

interface LiveAnswer {
  /** True from the moment the user answers, on this phone or another. */
  isLocked: boolean;
  answerText: string | null;
  submitAnswer: (text: string) => void;
}

/** The user's answer to the current question. The caller must remount for each question. */
export function useLiveAnswer(
  session: Schemas['LiveSession'],
  onError: (error: Error) => void,
): LiveAnswer {
  const { api, queryClient, userId } = useAccount();
  const { id, currentIndex: questionIndex } = session;
  const { mutate, variables, isError } = useMutation({
    mutationFn: (text: string) =>
      api.POST('/live-sessions/{id}/answers', {
        params: { path: { id } },
        body: { questionIndex, text },
      }),
    onError: (error) => {
      onError(error);
      // The answer may have arrived although its response did not.
      void queryClient.invalidateQueries({ queryKey: realtimeQueryKeys.liveSession(id) });
    },
  });
  const answerText = session.ownAnswerText ?? (isError ? null : (variables ?? null));
  return {
    isLocked: answerText !== null || session.answeredUserIds.includes(userId),
    answerText,
    submitAnswer: mutate,
  };
}
