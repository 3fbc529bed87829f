/** The part of a react-query result that decides which state is shown. */
export interface QueryState<Data> {
  data: Data | undefined;
  error: unknown;
  isFetching: boolean;
  refetch: () => unknown;
}

/** Presents several queries as one, which has data once each of them has. */
export function combineQueries<Data extends object>(queries: {
  [Name in keyof Data]: QueryState<Data[Name]>;
}): QueryState<Data> {
  const entries = Object.entries<QueryState<unknown>>(queries);
  const states = entries.map(([, state]) => state);
  const data = Object.fromEntries(entries.map(([name, state]) => [name, state.data])) as Data;
  return {
    data: states.every((state) => state.data !== undefined) ? data : undefined,
    error: states.find((state) => state.error)?.error ?? null,
    isFetching: states.some((state) => state.isFetching),
    refetch: () => Promise.all(states.map((state) => state.refetch())),
  };
}
