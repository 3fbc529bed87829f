import { randomUUID } from 'expo-crypto';
import { useState } from 'react';

interface RequestIds {
  /**
   * Gives equal request bodies the same id, so that the server recognises a retry after a lost
   * response but not an edited request.
   */
  getRequestId: (body: object) => string;
  /** Call after a success: an equal body is then a new request, not a retry. */
  clearRequestIds: () => void;
}

export function useRequestId(): RequestIds {
  const [idsByBody] = useState(() => new Map<string, string>());
  return {
    getRequestId(body) {
      const key = JSON.stringify(body);
      const id = idsByBody.get(key) ?? randomUUID();
      idsByBody.set(key, id);
      return id;
    },
    clearRequestIds: () => idsByBody.clear(),
  };
}
