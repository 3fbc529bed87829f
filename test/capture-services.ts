import type { Files } from '@/services/device/files';
import type { Images, LocalImage } from '@/services/device/images';
import type { Pickers } from '@/services/device/pickers';
import type { Recorder, RecordingStatus } from '@/services/device/recorder';

export const TEST_RECORDING_PATH = 'audio/recording.aac';
const DEFAULT_BYTE_COUNT = 1000;

/** Every path holds `byteCount` zero bytes until it is deleted. */
export function createTestFiles(
  overrides: Partial<Files> = {},
  byteCount = DEFAULT_BYTE_COUNT,
): Files {
  const deletedPaths = new Set<string>();
  return {
    storeFile: async (uri) => `copies/${uri}`,
    getUri: (path) => path,
    getByteCount: (path) => (deletedPaths.has(path) ? 0 : byteCount),
    readBytes: async (_path, offset, length) =>
      new Uint8Array(Math.min(length, byteCount - offset)),
    deleteFile: (path) => void deletedPaths.add(path),
    readBase64: async () => '',
    uploadFile: async ({ uri }) => ({
      status: 200,
      body: JSON.stringify({
        mediaKey: `media-${uri.split('/').at(-1)}`,
        kind: 'image',
        byteCount,
        pdf: null,
      }),
    }),
    saveExport: jest.fn(async (fileName) => `exports/${fileName}`),
    shareFile: jest.fn(async () => undefined),
    deleteCachedFiles: jest.fn(async () => undefined),
    ...overrides,
  };
}

/** The camera is allowed and every picker is cancelled. */
export function createTestPickers(overrides: Partial<Pickers> = {}): Pickers {
  return {
    isCameraBlocked: async () => false,
    requestCameraPermission: async () => true,
    takePhoto: async () => [],
    pickPhotos: async () => [],
    recoverPhotos: async () => [],
    pickAvatar: async () => null,
    pickDocument: async () => null,
    ...overrides,
  };
}

function buildImage(uri: string): LocalImage {
  return { uri, width: 300, height: 400 };
}

export const testImages: Images = {
  normalizeImage: async (uri) => buildImage(uri),
  rotateClockwise: async ({ uri, width, height }) => ({ uri, width: height, height: width }),
  renderPage: async (image) => image,
};

/** Change `status` to simulate what the system does to a recording. */
export function createTestRecorder(): Recorder & { status: RecordingStatus } {
  const status: RecordingStatus = { state: 'paused', durationMs: 0, level: 0 };
  return {
    status,
    requestPermission: async () => true,
    prepareRecording: async () => ({
      path: TEST_RECORDING_PATH,
      canContinueInBackground: true,
      record: () => void (status.state = 'recording'),
      pause: () => void (status.state = 'paused'),
      stop: async () => void (status.state = 'stopped'),
      getStatus: () => ({ ...status }),
    }),
  };
}
