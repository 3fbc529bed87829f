import { focusManager, onlineManager } from '@tanstack/react-query';
import { useEffect } from 'react';

import { expireSession } from '@/hooks/auth/useSessionStore';
import { useAccount } from '@/hooks/useAccount';
import { useServices } from '@/hooks/useServices';
import { cacheEvent, invalidateTopics } from '@/services/realtime/query-cache';
import { RealtimeClient } from '@/services/realtime/realtime-client';
import { getRealtimeUrl } from '@/services/realtime/socket';

import { synchronizeServerClock, useRealtimeStore } from './useRealtimeStore';

/** Keeps the account's socket open and applies its events to the query cache. */
export function useRealtimeConnection(): void {
  const account = useAccount();
  const services = useServices();

  useEffect(() => {
    const { apiUrl, clock, openSocket } = services;
    const client = new RealtimeClient({
      url: getRealtimeUrl(apiUrl),
      token: account.token,
      openSocket,
      getLiveSessionId: () => useRealtimeStore.getState().liveSessionId,
      onEvent: (event) => cacheEvent(account, event),
      onReset: () => invalidateTopics(account.queryClient),
      onStatusChange: (status) => useRealtimeStore.setState({ status }),
      onServerTime: (serverTime) => synchronizeServerClock(clock, serverTime),
      onUnauthorized: () => void expireSession(services, account.token),
    });
    client.connect();

    // A socket can die unnoticed in the background or on a network change.
    const reconnectIf = (isActive: boolean): void => {
      if (isActive) client.connect();
    };
    const unsubscribeFromFocus = focusManager.subscribe(reconnectIf);
    const unsubscribeFromNetwork = onlineManager.subscribe(reconnectIf);

    return () => {
      unsubscribeFromFocus();
      unsubscribeFromNetwork();
      client.disconnect();
      useRealtimeStore.setState(useRealtimeStore.getInitialState());
    };
  }, [account, services]);
}
