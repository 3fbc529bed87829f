import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

export interface Settings {
  hasOfferedRelaxedPace: boolean;
  isHapticsEnabled: boolean;
  isReminderEnabled: boolean;
  /** Minutes after local midnight. */
  reminderMinuteOfDay: number;
}

interface SettingsState extends Settings {
  updateSettings: (changes: Partial<Settings>) => void;
}

const DEFAULT_SETTINGS: Settings = {
  hasOfferedRelaxedPace: false,
  isHapticsEnabled: true,
  isReminderEnabled: false,
  reminderMinuteOfDay: 19 * 60,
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
