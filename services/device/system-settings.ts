import { openSettings } from 'expo-linking';

export interface SystemSettings {
  /** Opens Riffle's page in the phone's settings, where permissions are granted. */
  open(): Promise<void>;
}

export const deviceSystemSettings: SystemSettings = { open: openSettings };
