import { randomUUID } from 'expo-crypto';
import { useState } from 'react';

/**
 * Returns a function that gives equal request bodies the same id, so that the server recognises
 * a retry after a lost response but not an edited request.
 */
export function useRequestId(): (body: object) => string {
  const [idsByBody] = useState(() => new Map<string, string>());
  return (body) => {
    const key = JSON.stringify(body);
    const id = idsByBody.get(key) ?? randomUUID();
    idsByBody.set(key, id);
    return id;
  };
}
