import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

export interface Settings {
  hasAnsweredReminderOffer: boolean;
  hasOfferedRelaxedPace: boolean;
  hasSeenSwipeHint: boolean;
  isHapticsEnabled: boolean;
  isReminderEnabled: boolean;
  isStreakReminderEnabled: boolean;
  /** Minutes after local midnight, ascending. */
  reminderMinutesOfDay: number[];
}

interface SettingsState extends Settings {
  updateSettings: (changes: Partial<Settings>) => void;
}

const DEFAULT_SETTINGS: Settings = {
  hasAnsweredReminderOffer: false,
  hasOfferedRelaxedPace: false,
  hasSeenSwipeHint: false,
  isHapticsEnabled: true,
  isReminderEnabled: false,
  isStreakReminderEnabled: false,
  reminderMinutesOfDay: [18 * 60],
};

/** The signed-in account's preferences on this phone. */
export const useSettingsStore = create<SettingsState>()(
  persist((set) => ({ ...DEFAULT_SETTINGS, updateSettings: (changes) => set(changes) }), {
    name: 'settings',
    storage: createJSONStorage(() => AsyncStorage),
    skipHydration: true,
    // Starting from the defaults keeps the previous account's values out.
    merge: (storedSettings, state) => ({
      ...state,
      ...DEFAULT_SETTINGS,
      ...(storedSettings as Partial<Settings> | undefined),
    }),
  }),
);

export async function loadSettings(userId: string): Promise<void> {
  useSettingsStore.persist.setOptions({ name: `settings.${userId}` });
  await useSettingsStore.persist.rehydrate();
}
