import { useQuery } from '@tanstack/react-query';
import { getCalendars } from 'expo-localization';

import { useAccount } from '@/hooks/useAccount';
import { type ApiClient, unwrapResponse } from '@/services/api/client';
import type { CurrentUser } from '@/services/api/types';

import { updateSessionUser } from './useSessionStore';

/** The user's timezone follows the phone, since it decides when the streak's day ends. */
async function refreshCurrentUser(api: ApiClient): Promise<CurrentUser> {
  const timezone = getCalendars()[0].timeZone;
  let user = await unwrapResponse(api.GET('/me'));
  if (timezone && timezone !== user.timezone) {
    user = await unwrapResponse(api.PATCH('/me', { body: { timezone } }));
  }
  await updateSessionUser(user);
  return user;
}

/** Refreshes the stored user at launch, on reconnecting and on returning to the foreground. */
export function useRefreshCurrentUser(): void {
  const { api } = useAccount();
  useQuery({ queryKey: ['me'], queryFn: () => refreshCurrentUser(api) });
}
