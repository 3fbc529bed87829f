import type { Recorder, Recording } from '@/services/device/recorder';

import { previewBlobs } from './preview-files';

const TIMESLICE_MS = 250;

function createLevelMeter(audioContext: AudioContext, stream: MediaStream): () => number {
  const analyser = audioContext.createAnalyser();
  audioContext.createMediaStreamSource(stream).connect(analyser);
  const samples = new Float32Array(analyser.fftSize);
  return () => {
    analyser.getFloatTimeDomainData(samples);
    return Math.sqrt(Math.max(0, ...samples));
  };
}

async function prepareRecording(): Promise<Recording> {
  const stream = await navigator.mediaDevices.getUserMedia({ audio: true });
  const audioContext = new AudioContext();
  const readLevel = createLevelMeter(audioContext, stream);
  const recorder = new MediaRecorder(stream);
  const path = String(Math.random());
  const chunks: Blob[] = [];
  recorder.ondataavailable = ({ data }) => {
    chunks.push(data);
    previewBlobs.set(path, new Blob(chunks));
  };

  let accumulatedMs = 0;
  let resumedAt = 0;
  const getDurationMs = (): number =>
    accumulatedMs + (recorder.state === 'recording' ? performance.now() - resumedAt : 0);

  return {
    path,
    canContinueInBackground: true,
    record() {
      resumedAt = performance.now();
      if (recorder.state === 'inactive') recorder.start(TIMESLICE_MS);
      else recorder.resume();
    },
    pause() {
      accumulatedMs = getDurationMs();
      recorder.pause();
    },
    async stop() {
      await new Promise((resolve) => {
        recorder.onstop = resolve;
        recorder.stop();
      });
      stream.getTracks().forEach((track) => track.stop());
      await audioContext.close();
    },
    getStatus: () => ({
      state: recorder.state === 'inactive' ? 'stopped' : recorder.state,
      durationMs: getDurationMs(),
      level: readLevel(),
    }),
  };
}

export const previewRecorder: Recorder = {
  requestPermission: async () =>
    (await navigator.permissions.query({ name: 'microphone' })).state !== 'denied',
  prepareRecording,
};
