import AsyncStorage from '@react-native-async-storage/async-storage';

import type { CurrentUser } from '@/services/api/types';
import type { TokenStorage } from '@/services/device/token-storage';

export interface Session {
  token: string;
  user: CurrentUser;
}

const USER_KEY = 'session.user';

/** Reads the session from the phone alone, so that the app starts without a connection. */
export async function loadSession(tokenStorage: TokenStorage): Promise<Session | null> {
  const userJson = await AsyncStorage.getItem(USER_KEY);
  if (userJson === null) {
    // The iOS keychain outlives an uninstall: a token without a user is from an earlier install.
    await tokenStorage.clear();
    return null;
  }

  const token = await tokenStorage.read();
  return token === null ? null : { token, user: JSON.parse(userJson) as CurrentUser };
}

export async function saveSessionUser(user: CurrentUser): Promise<void> {
  await AsyncStorage.setItem(USER_KEY, JSON.stringify(user));
}

export async function saveSession(tokenStorage: TokenStorage, session: Session): Promise<void> {
  await tokenStorage.write(session.token);
  await saveSessionUser(session.user);
}

export async function clearSession(tokenStorage: TokenStorage): Promise<void> {
  await AsyncStorage.removeItem(USER_KEY);
  await tokenStorage.clear();
}
