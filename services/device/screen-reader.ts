import { AccessibilityInfo } from 'react-native';

export interface ScreenReader {
  /** Calls `listener` with the current state and on every change. Returns the unsubscribe function. */
  subscribe(listener: (isEnabled: boolean) => void): () => void;
}

export const deviceScreenReader: ScreenReader = {
  subscribe(listener) {
    void AccessibilityInfo.isScreenReaderEnabled().then(listener);
    const subscription = AccessibilityInfo.addEventListener('screenReaderChanged', listener);
    return () => subscription.remove();
  },
};
