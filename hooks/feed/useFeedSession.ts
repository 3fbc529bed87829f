import { millisecondsInMinute } from 'date-fns/constants';
import { randomUUID } from 'expo-crypto';
import { useIsFocused } from 'expo-router';
import { useEffect, useMemo, useState } from 'react';

import { useSessionStore } from '@/hooks/auth/useSessionStore';
import { useSettingsStore } from '@/hooks/settings/useSettingsStore';
import { useAccount } from '@/hooks/useAccount';
import { useIsAppInForeground } from '@/hooks/useIsAppInForeground';
import { useServices } from '@/hooks/useServices';
import type { FeedScope } from '@/services/feed/feed-scope';
import { FeedSession, type FeedSessionOptions } from '@/services/feed/feed-session';

import type { FeedContextValue } from './useFeedContext';

const getSettings: FeedSessionOptions['getSettings'] = () => ({
  reviewPace: useSessionStore.getState().session?.user.reviewPace ?? 'standard',
  hasOfferedRelaxedPace: useSettingsStore.getState().hasOfferedRelaxedPace,
});

function useIsScreenReaderEnabled(): boolean {
  const { screenReader } = useServices();
  const [isEnabled, setIsEnabled] = useState(false);
  useEffect(() => screenReader.subscribe(setIsEnabled), [screenReader]);
  return isEnabled;
}

/** Keeps a visible feed current: on database changes, and at the start of every minute. */
function useFeedRefresh(session: FeedSession, isVisible: boolean): void {
  const { database } = useAccount();
  const { clock } = useServices();

  useEffect(() => {
    if (!isVisible) return undefined;
    let timeout: ReturnType<typeof setTimeout>;
    function scheduleRefresh(): void {
      const delay = millisecondsInMinute - (clock.now().getTime() % millisecondsInMinute);
      timeout = setTimeout(() => {
        void session.refresh();
        scheduleRefresh();
      }, delay);
    }

    void session.open();
    scheduleRefresh();
    const unsubscribe = database.subscribe(
      ['decks', 'cards', 'remoteSchedules'],
      () => void session.refresh(),
    );
    return () => {
      clearTimeout(timeout);
      unsubscribe();
    };
  }, [clock, database, isVisible, session]);

  useEffect(
    () => database.subscribe(['outbox'], () => void session.updateUndoAvailability()),
    [database, session],
  );
}

export function useFeedSession({ deckId, mode }: FeedScope): FeedContextValue {
  const { database } = useAccount();
  const { clock } = useServices();
  const isFocused = useIsFocused();
  const isVisible = useIsAppInForeground() && isFocused;
  const isScreenReaderEnabled = useIsScreenReaderEnabled();

  const scope = useMemo(() => ({ deckId, mode }), [deckId, mode]);
  const session = useMemo(
    () =>
      new FeedSession({
        database,
        clock,
        scope,
        getSettings,
        random: Math.random,
        createId: randomUUID,
      }),
    [clock, database, scope],
  );
  useFeedRefresh(session, isVisible);

  return useMemo(
    () => ({ session, scope, isVisible, isScreenReaderEnabled }),
    [isScreenReaderEnabled, isVisible, scope, session],
  );
}
