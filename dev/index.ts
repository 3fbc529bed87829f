import '@expo/metro-runtime';

import Constants from 'expo-constants';
import { Platform } from 'react-native';

import { registerApp } from '@/register-app';
import type * as DeviceServicesModule from '@/services/device/create-device-services';

import { addFeedPagingInput } from './feed-paging-input';
import { renderPhoneFrame, shouldRenderPhoneFrame } from './phone-frame';
import { addPreviewFontScale } from './preview-font-scale';
import { createPreviewServices } from './preview-services';

/** The dev server runs on the machine that serves this bundle. */
function getDevApiUrl(hostname: string): string {
  return `http://${hostname}:${process.env.EXPO_PUBLIC_DEV_API_PORT}`;
}

/** Loaded on a phone only: it imports expo-notifications, which adds a push listener on import. */
function loadDeviceServicesModule(): typeof DeviceServicesModule {
  // eslint-disable-next-line @typescript-eslint/no-require-imports -- registerApp must run synchronously
  return require('@/services/device/create-device-services');
}

if (Platform.OS !== 'web') {
  const { createDeviceServices } = loadDeviceServicesModule();
  const { hostname } = new URL(`http://${Constants.expoConfig?.hostUri}`);
  registerApp(createDeviceServices(getDevApiUrl(hostname)));
} else if (shouldRenderPhoneFrame()) {
  renderPhoneFrame();
} else {
  // The end-to-end tests store the address, so that one export serves any server port.
  const apiUrl = localStorage.getItem('preview.apiUrl') ?? getDevApiUrl(location.hostname);
  addFeedPagingInput();
  addPreviewFontScale();
  registerApp(createPreviewServices(apiUrl));
}
