import { QueryClientProvider } from '@tanstack/react-query';
import { useFonts } from 'expo-font';
import { DarkTheme, Stack, ThemeProvider } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import type { ReactElement } from 'react';
import { I18nextProvider } from 'react-i18next';

import { UiProvider } from '@/components/ui';
import { fontAssets } from '@/constants/fonts';
import { colors } from '@/constants/theme';
import { useRestoreSession } from '@/hooks/auth/useRestoreSession';
import { useSessionStore } from '@/hooks/auth/useSessionStore';
import { useSignedOutQueryClient } from '@/hooks/auth/useSignedOutQueryClient';
import { useQueryManagers } from '@/hooks/useQueryManagers';
import { i18n } from '@/i18n';

import { STACK_SCREEN_OPTIONS } from './stack-options';

const NAVIGATION_THEME = {
  ...DarkTheme,
  colors: { ...DarkTheme.colors, background: colors.background, card: colors.background },
};

/** When a guard removes the open route, the first remaining screen opens: the order matters. */
function RootStack(): ReactElement {
  const user = useSessionStore((state) => state.session?.user);

  return (
    <Stack screenOptions={{ ...STACK_SCREEN_OPTIONS, animation: 'fade' }}>
      <Stack.Protected guard={!user}>
        <Stack.Screen name="(auth)" />
      </Stack.Protected>
      <Stack.Protected guard={user?.handle === null}>
        <Stack.Screen name="choose-handle" />
      </Stack.Protected>
      <Stack.Screen name="(signed-in)" />
    </Stack>
  );
}

export function RootLayout(): ReactElement | null {
  const [areFontsLoaded, fontError] = useFonts(fontAssets);
  const isSessionRestored = useRestoreSession();
  const queryClient = useSignedOutQueryClient();
  useQueryManagers();

  // After a `fontError` the app still works in the system font.
  if (!isSessionRestored || !(areFontsLoaded || fontError)) return null;

  return (
    <I18nextProvider i18n={i18n}>
      <QueryClientProvider client={queryClient}>
        <ThemeProvider value={NAVIGATION_THEME}>
          <UiProvider>
            <StatusBar style="light" />
            <RootStack />
          </UiProvider>
        </ThemeProvider>
      </QueryClientProvider>
    </I18nextProvider>
  );
}
