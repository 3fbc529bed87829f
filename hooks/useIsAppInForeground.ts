import { focusManager } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';

function subscribeToForeground(listener: () => void): () => void {
  return focusManager.subscribe(listener);
}

export function useIsAppInForeground(): boolean {
  return useSyncExternalStore(subscribeToForeground, () => focusManager.isFocused());
}
