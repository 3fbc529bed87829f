import { createDeviceServices } from '@/services/device/create-device-services';
import type { Services } from '@/services/services';

const TOKEN_KEY = 'preview.token';

const previewTokenStorage: Services['tokenStorage'] = {
  read: async () => localStorage.getItem(TOKEN_KEY),
  write: async (token) => localStorage.setItem(TOKEN_KEY, token),
  clear: async () => localStorage.removeItem(TOKEN_KEY),
};

const previewSystemSettings: Services['systemSettings'] = {
  open: async () => alert("On a phone, this opens Riffle's page in the system settings."),
};

/** The phone's services, with a stand-in for each one that a browser lacks. */
export function createPreviewServices(apiUrl: string): Services {
  return {
    ...createDeviceServices(apiUrl),
    systemSettings: previewSystemSettings,
    tokenStorage: previewTokenStorage,
  };
}
