import { createContext, use } from 'react';
import { useStore } from 'zustand';

import type { FeedPage, FeedState } from '@/services/feed/feed-page';
import type { FeedScope } from '@/services/feed/feed-scope';
import type { FeedSession } from '@/services/feed/feed-session';

export interface FeedContextValue {
  session: FeedSession;
  scope: FeedScope;
  /** False while the app is in the background or another screen covers the feed. */
  isVisible: boolean;
  isScreenReaderEnabled: boolean;
}

export const FeedContext = createContext<FeedContextValue | null>(null);

export function useFeedContext(): FeedContextValue {
  const context = use(FeedContext);
  if (!context) throw new Error('useFeedContext must be called below FeedContext');
  return context;
}

export function selectPage(state: FeedState, index: number): FeedPage | undefined {
  return state.pages[index - state.firstIndex];
}

/** Re-renders the caller only when the selected value changes. */
export function useFeedState<Value>(selectValue: (state: FeedState) => Value): Value {
  return useStore(useFeedContext().session.store, selectValue);
}
