import type { ReactElement, ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { configureFonts, MD3DarkTheme, PaperProvider } from 'react-native-paper';

import { colors, fontFamilies } from '@/constants/theme';

import { ConfirmationProvider } from './ConfirmationProvider';
import { ToastProvider } from './ToastProvider';

const paperTheme = {
  ...MD3DarkTheme,
  fonts: configureFonts({ config: { fontFamily: fontFamilies.body } }),
  colors: {
    ...MD3DarkTheme.colors,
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
