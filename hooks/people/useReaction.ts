import { useMutation, useQueryClient, type InfiniteData } from '@tanstack/react-query';

import { useAccount } from '@/hooks/useAccount';
import type { ResponseBody, Schemas } from '@/services/api/types';

import { ACTIVITIES_KEY } from './useActivities';

type ActivityPages = InfiniteData<ResponseBody<'/activities', 'get'>>;

function applyReaction(activity: Schemas['Activity'], hasReacted: boolean): Schemas['Activity'] {
  const difference = Number(hasReacted) - Number(activity.hasReacted);
  return { ...activity, hasReacted, reactionCount: activity.reactionCount + difference };
}

/** Returns a function that adds or removes the user's reaction. The list shows it at once. */
export function useReaction(
  activityId: string,
  onError: (error: Error) => void,
): (hasReacted: boolean) => void {
  const { api } = useAccount();
  const queryClient = useQueryClient();
  const request = { params: { path: { id: activityId } } };

  function updateCache(hasReacted: boolean): void {
    queryClient.setQueriesData<ActivityPages>(
      { queryKey: ACTIVITIES_KEY },
      (data) =>
        data && {
          ...data,
          pages: data.pages.map((page) => ({
            ...page,
            activities: page.activities.map((activity) =>
              activity.id === activityId ? applyReaction(activity, hasReacted) : activity,
            ),
          })),
        },
    );
  }

  return useMutation({
    scope: { id: `reaction-${activityId}` },
    mutationFn: (hasReacted: boolean) =>
      hasReacted
        ? api.PUT('/activities/{id}/reaction', request)
        : api.DELETE('/activities/{id}/reaction', request),
    async onMutate(hasReacted) {
      await queryClient.cancelQueries({ queryKey: ACTIVITIES_KEY });
      updateCache(hasReacted);
    },
    onError(error, hasReacted) {
      updateCache(!hasReacted);
      onError(error);
    },
  }).mutate;
}
