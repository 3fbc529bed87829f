import type { ReactElement, ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { configureFonts, DefaultTheme, PaperProvider } from 'react-native-paper';

import { colors, fontFamilies } from '@/constants/theme';

import { ConfirmationProvider } from './ConfirmationProvider';
import { ToastProvider } from './ToastProvider';

// Paper's Babel plugin has no mapping for `MD3DarkTheme`: importing it bundles the whole library.
const paperTheme = {
  ...DefaultTheme,
  dark: true,
  fonts: configureFonts({ config: { fontFamily: fontFamilies.body } }),
  colors: {
    ...DefaultTheme.colors,
    primary: colors.primary,
    onPrimary: colors.onPrimary,
    background: colors.background,
    surface: colors.surface,
    onSurface: colors.textPrimary,
    outline: colors.border,
    outlineVariant: colors.overlay,
    error: colors.danger,
  },
};

export function UiProvider({ children }: { children: ReactNode }): ReactElement {
  return (
    <GestureHandlerRootView>
      <KeyboardProvider>
        <PaperProvider theme={paperTheme}>
          <ToastProvider>
            <ConfirmationProvider>{children}</ConfirmationProvider>
          </ToastProvider>
        </PaperProvider>
      </KeyboardProvider>
    </GestureHandlerRootView>
  );
}
