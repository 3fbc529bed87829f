import {
  AudioModule,
  AudioQuality,
  IOSOutputFormat,
  requestNotificationPermissionsAsync,
  requestRecordingPermissionsAsync,
  setAudioModeAsync,
  type RecordingOptions,
} from 'expo-audio';
import { Platform } from 'react-native';

const SILENCE_DECIBELS = -55;

/** Mono AAC in ADTS frames. Unlike m4a, such a file is readable when the app is killed midway. */
const RECORDING_OPTIONS: RecordingOptions = {
  directory: 'document',
  extension: '.aac',
  sampleRate: 22_050,
  numberOfChannels: 1,
  bitRate: 48_000,
  isMeteringEnabled: true,
  android: { outputFormat: 'aac_adts', audioEncoder: 'aac' },
  ios: { outputFormat: IOSOutputFormat.MPEG4AAC, audioQuality: AudioQuality.HIGH },
  web: {},
};

export interface RecordingStatus {
  /** `stopped` when the system ended it, as Android's notification button does. */
  state: 'recording' | 'paused' | 'stopped';
  durationMs: number;
  /** Input level from 0 to 1. */
  level: number;
}

export interface Recording {
  /** Path of the audio file, as `Files` takes it. */
  path: string;
  canContinueInBackground: boolean;
  /** Starts or resumes. */
  record(): void;
  pause(): void;
  stop(): Promise<void>;
  getStatus(): RecordingStatus;
}

export interface Recorder {
  requestPermission(): Promise<boolean>;
  /** Creates the audio file without starting to record. */
  prepareRecording(): Promise<Recording>;
}

/** Android records in the background only while it may show a notification. */
async function requestBackgroundRecording(): Promise<boolean> {
  return Platform.OS !== 'android' || (await requestNotificationPermissionsAsync()).granted;
}

function setRecordingMode(
  allowsRecording: boolean,
  allowsBackgroundRecording: boolean,
): Promise<void> {
  return setAudioModeAsync({ allowsRecording, allowsBackgroundRecording, playsInSilentMode: true });
}

/** expo-audio writes into one subdirectory of the document directory. */
function getRelativePath(uri: string | null): string {
  if (!uri) throw new Error('The prepared recorder has no uri');
  return uri.split('/').slice(-2).join('/');
}

async function prepareRecording(): Promise<Recording> {
  const canContinueInBackground = await requestBackgroundRecording();
  await setRecordingMode(true, canContinueInBackground);
  const { ios, android } = RECORDING_OPTIONS;
  const recorder = new AudioModule.AudioRecorder({
    ...RECORDING_OPTIONS,
    ...(Platform.OS === 'ios' ? ios : android),
  });
  await recorder.prepareToRecordAsync(RECORDING_OPTIONS);

  return {
    path: getRelativePath(recorder.uri),
    canContinueInBackground,
    record: () => recorder.record(),
    pause: () => recorder.pause(),
    async stop() {
      try {
        if (recorder.getStatus().canRecord) await recorder.stop();
      } finally {
        recorder.release();
        await setRecordingMode(false, false);
      }
    },
    getStatus() {
      const {
        canRecord,
        isRecording,
        durationMillis,
        metering = SILENCE_DECIBELS,
      } = recorder.getStatus();
      const preparedState = isRecording ? 'recording' : 'paused';
      return {
        state: canRecord ? preparedState : 'stopped',
        durationMs: durationMillis,
        level: Math.min(Math.max(1 - metering / SILENCE_DECIBELS, 0), 1),
      };
    },
  };
}

export const deviceRecorder: Recorder = {
  requestPermission: async () => (await requestRecordingPermissionsAsync()).granted,
  prepareRecording,
};
