import * as Haptics from 'expo-haptics';

import { useSettingsStore } from '@/hooks/settings/useSettingsStore';

const HAPTIC_EFFECTS = {
  success: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success),
  failure: () => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Medium),
  selection: () => Haptics.selectionAsync(),
};

/** Plays `effect` unless the user has turned haptics off. */
export function playHaptic(effect: keyof typeof HAPTIC_EFFECTS): void {
  if (useSettingsStore.getState().isHapticsEnabled) void HAPTIC_EFFECTS[effect]();
}
