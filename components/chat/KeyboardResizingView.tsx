import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors, spacing } from '@/constants/theme';

/** Shrinks a non-scrolling `Screen` to the space above the keyboard. */
export function KeyboardResizingView({ children }: { children: ReactNode }): ReactElement {
  // The keyboard covers the home bar, so the screen's padding for it may slide behind the keyboard.
  const coveredPadding = Math.max(useSafeAreaInsets().bottom, spacing.lg) - spacing.sm;
  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-coveredPadding}
      style={styles.view}
    >
      {children}
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  view: { flex: 1, backgroundColor: colors.background },
});
