import AsyncStorage from '@react-native-async-storage/async-storage';
import { createSeededRandom } from '@riffle/domain';
import { focusManager, onlineManager } from '@tanstack/react-query';
import { configure } from '@testing-library/react-native';

import { resetStores } from './resettable-zustand';

jest.mock('zustand', () => jest.requireActual('./resettable-zustand'));
jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('react-native-keyboard-controller', () =>
  jest.requireActual('react-native-keyboard-controller/jest'),
);
// expo-router's test library installs this mock, which lacks `useReducedMotion`.
jest.mock('react-native-reanimated/mock', () => ({
  ...jest.requireActual<object>('react-native-reanimated/mock'),
  useReducedMotion: () => false,
}));
jest.mock('expo-crypto', () => jest.requireActual('./node-expo-crypto'));
jest.mock('expo-symbols', () => ({ SymbolView: () => null }));
jest.mock('expo-localization', () => ({
  getCalendars: () => [{ timeZone: 'UTC', uses24hourClock: false, firstWeekday: 2 }],
  getLocales: () => [{ languageTag: 'en-US' }],
}));

// Screen tests run on fake timers, so this is simulated time, unaffected by the machine's load.
configure({ asyncUtilTimeout: 5_000 });

beforeEach(async () => {
  // Option order and the socket's reconnection delay depend on it.
  jest.spyOn(Math, 'random').mockImplementation(createSeededRandom(1));
  focusManager.setFocused(true);
  onlineManager.setOnline(true);
  resetStores();
  await AsyncStorage.clear();
});
