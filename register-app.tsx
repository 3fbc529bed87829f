import { registerRootComponent } from 'expo';
import { ExpoRoot } from 'expo-router';
import * as SplashScreen from 'expo-splash-screen';
import type { ReactElement } from 'react';

import { ServicesContext } from '@/hooks/useServices';
import type { Services } from '@/services/services';

/** Starts the app with `services`. The splash screen stays up until the first screen can render. */
export function registerApp(services: Services): void {
  void SplashScreen.preventAutoHideAsync();

  function App(): ReactElement {
    return (
      <ServicesContext value={services}>
        <ExpoRoot context={require.context('./app')} />
      </ServicesContext>
    );
  }

  registerRootComponent(App);
}
