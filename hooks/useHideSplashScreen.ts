import * as SplashScreen from 'expo-splash-screen';
import { useEffect } from 'react';

/** Called by each component that can be the first thing on screen. */
export function useHideSplashScreen(): void {
  useEffect(() => {
    void SplashScreen.hideAsync();
  }, []);
}
