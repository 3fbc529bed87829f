import { Stack } from 'expo-router';
import type { ReactElement } from 'react';

import { useHideSplashScreen } from '@/hooks/useHideSplashScreen';

import { STACK_SCREEN_OPTIONS } from './stack-options';

export function SignedOutLayout(): ReactElement {
  useHideSplashScreen();

  return (
    <Stack screenOptions={STACK_SCREEN_OPTIONS}>
      <Stack.Screen name="sign-in" />
    </Stack>
  );
}
