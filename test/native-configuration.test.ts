import { execFileSync } from 'node:child_process';
import { copyFileSync, existsSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import plist from '@expo/plist';
import { AndroidConfig } from 'expo/config-plugins';

import packageManifest from '../package.json';

const repositoryRoot = path.resolve(__dirname, '..');
const projectDirectory = mkdtempSync(path.join(tmpdir(), 'riffle-prebuild-'));

function readPlist(fileName: string) {
  return plist.parse(readFileSync(path.join(projectDirectory, 'ios/Riffle', fileName), 'utf8'));
}

async function readManifest(packageDirectory: string, moduleDirectory = 'android') {
  const manifestPath = path.join(packageDirectory, moduleDirectory, 'src/main/AndroidManifest.xml');
  if (!existsSync(manifestPath)) return {};
  return (await AndroidConfig.Manifest.readAndroidManifestAsync(manifestPath)).manifest;
}

/** Merges the app's permissions with its libraries', as Gradle does. */
async function listAndroidPermissions() {
  const manifests = await Promise.all([
    readManifest(projectDirectory, 'android/app'),
    ...Object.keys(packageManifest.dependencies).map((packageName) =>
      readManifest(path.join(repositoryRoot, 'node_modules', packageName)),
    ),
  ]);
  const entries = manifests.flatMap((manifest) => manifest['uses-permission'] ?? []);
  const permissions = new Set(entries.map(({ $ }) => $['android:name']));
  for (const { $ } of entries.filter((entry) => entry.$['tools:node'] === 'remove')) {
    permissions.delete($['android:name']);
  }
  return [...permissions].map((name) => name.replace('android.permission.', '')).sort();
}

// Prebuild only writes the native projects' files, so it needs no platform SDK.
beforeAll(() => {
  for (const name of ['app.config.ts', 'package.json']) {
    copyFileSync(path.join(repositoryRoot, name), path.join(projectDirectory, name));
  }
  for (const name of ['assets', 'node_modules']) {
    symlinkSync(path.join(repositoryRoot, name), path.join(projectDirectory, name));
  }
  execFileSync('npx', ['expo', 'prebuild', '--no-install'], {
    cwd: projectDirectory,
    env: { ...process.env, CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    stdio: 'pipe',
  });
});

afterAll(() => rmSync(projectDirectory, { recursive: true }));

describe('the iOS project', () => {
  it('explains only the permissions that Riffle asks for', () => {
    const keys = Object.keys(readPlist('Info.plist'));

    expect(keys.filter((key) => key.endsWith('UsageDescription')).sort()).toEqual([
      'NSCameraUsageDescription',
      // expo-dev-client adds this one, and a build phase that strips it from release builds.
      'NSLocalNetworkUsageDescription',
      'NSMicrophoneUsageDescription',
      'NSPhotoLibraryUsageDescription',
    ]);
  });

  it('says what the microphone is for', () => {
    expect(readPlist('Info.plist').NSMicrophoneUsageDescription).toBe(
      'Riffle records lectures to turn them into questions.',
    );
  });

  it('keeps recording while the phone is locked', () => {
    expect(readPlist('Info.plist').UIBackgroundModes).toEqual(['audio']);
  });

  it('opens riffle:// links and its bundle id', () => {
    expect(readPlist('Info.plist').CFBundleURLTypes).toEqual([
      { CFBundleURLSchemes: ['riffle', 'app.riffle.study'] },
    ]);
  });

  it('has no entitlement', () => {
    expect(readPlist('Riffle.entitlements')).toEqual({});
  });
});

describe('the Android project', () => {
  async function readApplication() {
    return (await readManifest(projectDirectory, 'android/app')).application[0];
  }

  it('declares only the permissions that Riffle uses', async () => {
    expect(await listAndroidPermissions()).toEqual([
      'ACCESS_NETWORK_STATE',
      'ACCESS_WIFI_STATE',
      'CAMERA',
      'FOREGROUND_SERVICE',
      'FOREGROUND_SERVICE_MICROPHONE',
      'INTERNET',
      'MODIFY_AUDIO_SETTINGS',
      'POST_NOTIFICATIONS',
      'RECEIVE_BOOT_COMPLETED',
      'RECORD_AUDIO',
      'VIBRATE',
      // For the camera before Android 10.
      'WRITE_EXTERNAL_STORAGE',
    ]);
  });

  it('has a foreground service for recording and none for playback', async () => {
    const { service } = await readApplication();

    expect(service.map(({ $ }) => $['android:foregroundServiceType'])).toEqual(['microphone']);
  });

  it('opens riffle:// links', async () => {
    const { activity } = await readApplication();

    const linkData = activity[0]['intent-filter'].flatMap((filter) => filter.data ?? []);
    expect(linkData.map(({ $ }) => $['android:scheme'])).toEqual(['riffle']);
  });

  it('keeps its left-to-right layout on a right-to-left phone', () => {
    const stringsPath = path.join(projectDirectory, 'android/app/src/main/res/values/strings.xml');

    expect(readFileSync(stringsPath, 'utf8')).toMatch(/"ExpoLocalization_supportsRTL"[^>]*>false</);
  });

  it("keeps accounts' data out of backups", async () => {
    expect((await readApplication()).$['android:allowBackup']).toBe('false');
  });
});
