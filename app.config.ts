import type { ExpoConfig } from 'expo/config';
import { type ConfigPlugin, withEntitlementsPlist } from 'expo/config-plugins';

const APPLICATION_ID = 'app.riffle.study';
const BACKGROUND_COLOR = '#141414';
const ACCENT_COLOR = '#FF7A1A';
const MICROPHONE_PERMISSION = 'Riffle records lectures to turn them into questions.';

/** expo-notifications adds the push entitlement, but reminders are local notifications. */
const withoutPushEntitlement: ConfigPlugin = (config) =>
  withEntitlementsPlist(config, (entitlementsConfig) => {
    delete entitlementsConfig.modResults['aps-environment'];
    return entitlementsConfig;
  });

/** `assetDirectory` is relative to the Expo project root, which differs for the dev entry. */
export function createAppConfig(assetDirectory: string): ExpoConfig {
  return {
    name: 'Riffle',
    slug: 'riffle',
    version: '1.2.0',
    scheme: 'riffle',
    platforms: ['ios', 'android'],
    orientation: 'portrait',
    userInterfaceStyle: 'dark',
    backgroundColor: BACKGROUND_COLOR,
    icon: `${assetDirectory}/icon.png`,
    ios: {
      bundleIdentifier: APPLICATION_ID,
      supportsTablet: true,
      config: { usesNonExemptEncryption: false },
    },
    android: {
      package: APPLICATION_ID,
      // A restored backup would hold an account's database without its keystore-bound token.
      allowBackup: false,
      adaptiveIcon: {
        foregroundImage: `${assetDirectory}/adaptive-icon.png`,
        monochromeImage: `${assetDirectory}/monochrome-icon.png`,
        backgroundColor: BACKGROUND_COLOR,
      },
      // expo-image-picker needs WRITE_EXTERNAL_STORAGE to open the camera before Android 10.
      blockedPermissions: [
        'android.permission.READ_EXTERNAL_STORAGE',
        'android.permission.SYSTEM_ALERT_WINDOW',
      ],
    },
    plugins: [
      ['expo-router', { sitemap: false }],
      [
        'expo-splash-screen',
        {
          image: `${assetDirectory}/splash-icon.png`,
          imageWidth: 200,
          backgroundColor: BACKGROUND_COLOR,
        },
      ],
      ['expo-secure-store', { faceIDPermission: false, configureAndroidBackup: false }],
      [
        'expo-audio',
        {
          microphonePermission: MICROPHONE_PERMISSION,
          enableBackgroundRecording: true,
          enableBackgroundPlayback: false,
        },
      ],
      [
        'expo-image-picker',
        {
          cameraPermission: 'Riffle photographs pages to turn them into questions.',
          photosPermission: 'Riffle uses the photos you pick as study pages or as your picture.',
          microphonePermission: MICROPHONE_PERMISSION,
        },
      ],
      [
        'expo-notifications',
        { icon: `${assetDirectory}/notification-icon.png`, color: ACCENT_COLOR },
      ],
      ['expo-dev-client', { addGeneratedScheme: false }],
      'expo-font',
      // The interface is English; Android would mirror it on a right-to-left phone.
      ['expo-localization', { supportsRTL: false }],
      'expo-sqlite',
      'expo-web-browser',
    ],
  };
}

export default withoutPushEntitlement(createAppConfig('./assets'));
