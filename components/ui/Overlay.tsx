import type { ReactElement, ReactNode } from 'react';
import { Modal, Platform, Pressable, StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { FullWindowOverlay } from 'react-native-screens';

import { colors } from '@/constants/theme';

interface Props {
  accessibilityLabel?: string;
  /** Called for Android's back button and VoiceOver's escape gesture. */
  onDismiss: () => void;
  children: ReactNode;
}

/** Covers the window while it is mounted. Overlays stack in the order in which they mount. */
export function Overlay({ accessibilityLabel, onDismiss, children }: Props): ReactElement {
  // iOS cannot present a Modal while another is open or closing, as when a sheet opens a dialog.
  if (Platform.OS === 'ios') {
    return (
      <FullWindowOverlay unstable_accessibilityContainerViewIsModal>
        <GestureHandlerRootView onAccessibilityEscape={onDismiss}>
          {children}
        </GestureHandlerRootView>
      </FullWindowOverlay>
    );
  }
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={accessibilityLabel}
      onRequestClose={onDismiss}
    >
      <GestureHandlerRootView>{children}</GestureHandlerRootView>
    </Modal>
  );
}

export function Scrim({ label, onPress }: { label: string; onPress: () => void }): ReactElement {
  return <Pressable role="button" aria-label={label} onPress={onPress} style={styles.scrim} />;
}

const styles = StyleSheet.create({
  scrim: { position: 'absolute', inset: 0, backgroundColor: colors.scrim },
});
