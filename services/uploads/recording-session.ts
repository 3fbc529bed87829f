import { MAX_RECORDING_SECONDS } from '@riffle/domain';

import type { LocalDatabase } from '../database/local-database';
import type { RecordingStatus } from '../device/recorder';
import type { Services } from '../services';
import {
  addPendingImport,
  deletePendingImport,
  updatePendingImport,
  type PendingImport,
} from './pending-imports';

export interface RecordingSession {
  importId: string;
  canContinueInBackground: boolean;
  pause(): void;
  resume(): void;
  /** Reports `stopped` when the system ended the recording or it reached the length limit. */
  pollStatus(): RecordingStatus;
  /** Queues the recording for upload. Only the first call to `finish` or `discard` has an effect. */
  finish(): Promise<void>;
  discard(): Promise<void>;
}

/** Persists the import before recording begins, so that a killed app still uploads its file. */
export async function startRecordingSession(
  { recorder, files }: Pick<Services, 'recorder' | 'files'>,
  database: LocalDatabase,
  details: Pick<PendingImport, 'id' | 'name' | 'deck'>,
): Promise<RecordingSession> {
  const recording = await recorder.prepareRecording();
  const pendingImport: PendingImport = {
    ...details,
    kind: 'audio',
    files: [{ path: recording.path, mediaKey: null }],
    status: 'recording',
    failure: null,
  };
  await addPendingImport(database, pendingImport);

  let isPausedByUser = false;
  let ending: Promise<void> | undefined;

  function endRecording(updateQueue: () => Promise<unknown>): Promise<void> {
    ending ??= recording.stop().finally(updateQueue);
    return ending;
  }

  function discardRecording(): Promise<void> {
    return endRecording(() => deletePendingImport(files, database, pendingImport));
  }

  try {
    recording.record();
  } catch (error) {
    // Android throws while another app or a call holds the microphone.
    await discardRecording();
    throw error;
  }

  return {
    importId: details.id,
    canContinueInBackground: recording.canContinueInBackground,
    pause() {
      isPausedByUser = true;
      recording.pause();
    },
    resume() {
      isPausedByUser = false;
      recording.record();
    },
    pollStatus() {
      if (ending) return { state: 'stopped', durationMs: 0, level: 0 };
      // expo-audio resumes a paused recorder after an interruption or a return to the foreground.
      if (isPausedByUser && recording.getStatus().state === 'recording') recording.pause();
      const status = recording.getStatus();
      return status.durationMs >= MAX_RECORDING_SECONDS * 1000
        ? { ...status, state: 'stopped' }
        : status;
    },
    finish: () =>
      endRecording(() => updatePendingImport(database, details.id, { status: 'queued' })),
    discard: discardRecording,
  };
}
