import type { QueryClient, QueryKey } from '@tanstack/react-query';

/**
 * Applies an event to a cached query. `applyEvent` must be idempotent, and returns null when the
 * cached data is too old for the event, which refetches the query.
 */
export function updateCachedQuery<Data>(
  queryClient: QueryClient,
  queryKey: QueryKey,
  applyEvent: (data: Data) => Data | null,
): void {
  function applyToCache(): boolean {
    const data = queryClient.getQueryData<Data>(queryKey);
    if (data === undefined) return true;
    const nextData = applyEvent(data);
    if (nextData !== null && nextData !== data) queryClient.setQueryData(queryKey, nextData);
    return nextData !== null;
  }

  function applyOrRefetch(): void {
    if (applyToCache()) return;
    void queryClient.invalidateQueries({ queryKey, exact: true });
  }

  const query = queryClient.getQueryCache().find({ queryKey, exact: true });
  if (query?.state.fetchStatus !== 'fetching') {
    applyOrRefetch();
    return;
  }
  applyToCache();
  // The response in flight may predate the event and will overwrite the cache. A failed request
  // is reported by the query itself.
  query.promise?.then(applyOrRefetch, () => undefined);
}

/**
 * Refetches the queries under `queryKey`. `invalidateQueries` does not restart a query's first
 * request, whose response may predate the change, so such a query is invalidated again after it.
 */
export function invalidateCachedQueries(queryClient: QueryClient, queryKey: QueryKey): void {
  const loadingQueries = queryClient
    .getQueryCache()
    .findAll({ queryKey, fetchStatus: 'fetching' })
    .filter((query) => query.state.data === undefined);
  for (const query of loadingQueries) {
    query.promise?.then(
      () => queryClient.invalidateQueries({ queryKey: query.queryKey, exact: true }),
      () => undefined,
    );
  }
  void queryClient.invalidateQueries({ queryKey });
}
