import type { Services } from '@/services/services';

import { deviceAuthBrowser } from './auth-browser';
import { deviceClipboard } from './clipboard';
import { deviceClock } from './clock';
import { createDeviceConnectivity } from './connectivity';
import { deviceFiles } from './files';
import { deviceImages } from './images';
import { createDeviceNotifications } from './notifications';
import { devicePickers } from './pickers';
import { deviceRecorder } from './recorder';
import { deviceScreenReader } from './screen-reader';
import { deviceShareSheet } from './share-sheet';
import { deviceSqlite } from './sqlite';
import { deviceSystemSettings } from './system-settings';
import { deviceTokenStorage } from './token-storage';
import { openDeviceSocket } from './web-socket';

function getConfiguredApiUrl(): string {
  const apiUrl = process.env.EXPO_PUBLIC_API_URL;
  if (!apiUrl) throw new Error('EXPO_PUBLIC_API_URL was not set when this bundle was built');
  return apiUrl.replace(/\/$/, '');
}

export function createDeviceServices(apiUrl = getConfiguredApiUrl()): Services {
  return {
    apiUrl,
    authBrowser: deviceAuthBrowser,
    clipboard: deviceClipboard,
    clock: deviceClock,
    connectivity: createDeviceConnectivity(apiUrl),
    fetch: (url, init) => fetch(url, init),
    files: deviceFiles,
    hasNativeAnimationDriver: true,
    images: deviceImages,
    notifications: createDeviceNotifications(),
    screenReader: deviceScreenReader,
    shareSheet: deviceShareSheet,
    pickers: devicePickers,
    recorder: deviceRecorder,
    openSocket: openDeviceSocket,
    sqlite: deviceSqlite,
    systemSettings: deviceSystemSettings,
    tokenStorage: deviceTokenStorage,
  };
}
