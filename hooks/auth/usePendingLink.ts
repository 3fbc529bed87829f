import { type Href, router, useGlobalSearchParams, useSegments } from 'expo-router';
import { useEffect } from 'react';
import { create } from 'zustand';

/** The signed-in route that a link asked for while nobody was signed in. */
const usePendingLinkStore = create<{ href: Href | null }>(() => ({ href: null }));

/** Stores the current route, unless it is the feed, for `useOpenPendingLink`. */
export function useStorePendingLink(): void {
  const segments: string[] = useSegments();
  const params = useGlobalSearchParams();
  const isSignedInRoute = segments[0] === '(signed-in)';
  const pathname = `/${segments.filter((segment) => !segment.startsWith('(')).join('/')}`;

  useEffect(() => {
    if (isSignedInRoute && pathname !== '/') {
      usePendingLinkStore.setState({ href: { pathname, params } });
    }
  }, [isSignedInRoute, pathname, params]);
}

export function useOpenPendingLink(): void {
  useEffect(() => {
    const { href } = usePendingLinkStore.getState();
    if (!href) return;
    usePendingLinkStore.setState({ href: null });
    router.navigate(href);
  }, []);
}
