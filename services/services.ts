import type { SendRequest } from './api/client';
import type { AuthBrowser } from './device/auth-browser';
import type { Clipboard } from './device/clipboard';
import type { Clock } from './device/clock';
import type { Connectivity } from './device/connectivity';
import type { Files } from './device/files';
import type { Images } from './device/images';
import type { Notifications } from './device/notifications';
import type { Pickers } from './device/pickers';
import type { Recorder } from './device/recorder';
import type { ScreenReader } from './device/screen-reader';
import type { ShareSheet } from './device/share-sheet';
import type { Sqlite } from './device/sqlite';
import type { SystemSettings } from './device/system-settings';
import type { TokenStorage } from './device/token-storage';
import type { OpenSocket } from './realtime/socket';

/** What differs between a phone, the preview and a test. Each entry point supplies its own. */
export interface Services {
  /** The server's address, without a trailing slash. */
  apiUrl: string;
  authBrowser: AuthBrowser;
  clipboard: Clipboard;
  clock: Clock;
  connectivity: Connectivity;
  fetch: SendRequest;
  files: Files;
  /** Whether React Native's `Animated` can run on the UI thread. */
  hasNativeAnimationDriver: boolean;
  images: Images;
  notifications: Notifications;
  screenReader: ScreenReader;
  shareSheet: ShareSheet;
  pickers: Pickers;
  recorder: Recorder;
  openSocket: OpenSocket;
  sqlite: Sqlite;
  systemSettings: SystemSettings;
  tokenStorage: TokenStorage;
}
