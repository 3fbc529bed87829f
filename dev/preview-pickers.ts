import { devicePickers, type Pickers } from '@/services/device/pickers';

async function isCameraBlocked(): Promise<boolean> {
  return (await navigator.permissions.query({ name: 'camera' })).state === 'denied';
}

/** Expo's pickers work in a browser, but always report the camera as allowed. */
export const previewPickers: Pickers = {
  ...devicePickers,
  isCameraBlocked,
  requestCameraPermission: async () => !(await isCameraBlocked()),
};
