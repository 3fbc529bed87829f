const MAX_CACHE_SIZE = 20_000;

/** Caches the results of a pure function. The cache is emptied when it is full. */
export function memoizeResults<Result>(
  compute: (text: string) => Result,
): (text: string) => Result {
  const cache = new Map<string, Result>();
  return (text) => {
    const cachedResult = cache.get(text);
    if (cachedResult !== undefined) return cachedResult;
    if (cache.size >= MAX_CACHE_SIZE) cache.clear();
    const result = compute(text);
    cache.set(text, result);
    return result;
  };
}
