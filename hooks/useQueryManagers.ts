import { focusManager, onlineManager } from '@tanstack/react-query';
import { useEffect } from 'react';
import { AppState } from 'react-native';

import { useServices } from './useServices';

/** Makes react-query's `onlineManager` follow the connection and `focusManager` the app state. */
export function useQueryManagers(): void {
  const { connectivity } = useServices();

  useEffect(() => {
    onlineManager.setEventListener((setOnline) => connectivity.subscribe(setOnline));
  }, [connectivity]);

  useEffect(() => {
    const subscription = AppState.addEventListener('change', (appState) =>
      focusManager.setFocused(appState === 'active'),
    );
    return () => subscription.remove();
  }, []);
}
