import { deviceClipboard } from '@/services/device/clipboard';
import { deviceClock } from '@/services/device/clock';
import { createDeviceConnectivity } from '@/services/device/connectivity';
import { deviceImages } from '@/services/device/images';
import { deviceSqlite } from '@/services/device/sqlite';
import { openDeviceSocket } from '@/services/device/web-socket';
import type { Services } from '@/services/services';

import { createPreviewAuthBrowser } from './preview-auth-browser';
import { previewFiles } from './preview-files';
import { previewNotifications } from './preview-notifications';
import { previewPickers } from './preview-pickers';
import { previewRecorder } from './preview-recorder';

const TOKEN_KEY = 'preview.token';

const previewTokenStorage: Services['tokenStorage'] = {
  read: async () => localStorage.getItem(TOKEN_KEY),
  write: async (token) => localStorage.setItem(TOKEN_KEY, token),
  clear: async () => localStorage.removeItem(TOKEN_KEY),
};

const previewShareSheet: Services['shareSheet'] = {
  shareText: async (text) => void prompt('On a phone, this opens the share sheet with:', text),
};

const previewSystemSettings: Services['systemSettings'] = {
  open: async () => alert("On a phone, this opens Riffle's page in the system settings."),
};

/** A browser cannot detect a screen reader, and react-native-web always reports one. */
const previewScreenReader: Services['screenReader'] = { subscribe: () => () => undefined };

/** The phone's services, with a stand-in for each one that a browser lacks. */
export function createPreviewServices(apiUrl: string): Services {
  return {
    apiUrl,
    clipboard: deviceClipboard,
    clock: deviceClock,
    connectivity: createDeviceConnectivity(apiUrl),
    fetch: (url, init) => fetch(url, init),
    images: deviceImages,
    openSocket: openDeviceSocket,
    sqlite: deviceSqlite,

    authBrowser: createPreviewAuthBrowser(),
    files: previewFiles,
    hasNativeAnimationDriver: false,
    notifications: previewNotifications,
    screenReader: previewScreenReader,
    shareSheet: previewShareSheet,
    pickers: previewPickers,
    recorder: previewRecorder,
    systemSettings: previewSystemSettings,
    tokenStorage: previewTokenStorage,
  };
}
