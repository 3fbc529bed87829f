import { randomUUID } from 'expo-crypto';
import { Directory, File, FileMode, Paths, UploadType } from 'expo-file-system';
import { Image } from 'expo-image';
import { shareAsync } from 'expo-sharing';

const UPLOAD_DIRECTORY = 'uploads';
const EXPORT_DIRECTORY = 'exports';
/** The subdirectory of the cache into which expo-document-picker copies. */
export const DOCUMENT_PICKER_DIRECTORY = 'DocumentPicker';
/** The cache's subdirectories that hold a user's files. The rest holds assets, such as fonts. */
const USER_CACHE_DIRECTORIES = [
  EXPORT_DIRECTORY,
  DOCUMENT_PICKER_DIRECTORY,
  'ImagePicker', // expo-image-picker
  'ImageManipulator', // expo-image-manipulator
  'uploads', // expo-file-system on iOS: the request body of an interrupted upload
];

export type ExportContent = string | ReadableStream<Uint8Array>;

export interface MultipartUpload {
  uri: string;
  mimeType: string;
  url: string;
  headers: Record<string, string>;
  onProgress: (sentByteCount: number) => void;
  signal: AbortSignal;
}

/**
 * A `path` is relative to the app's document directory, whose absolute location changes when iOS
 * updates the app. Store paths, never URIs.
 */
export interface Files {
  /** Copies a file out of the cache, which the system may clear, and returns its path. */
  storeFile(uri: string): Promise<string>;
  getUri(path: string): string;
  /** Returns 0 for a missing file. */
  getByteCount(path: string): number;
  readBytes(path: string, offset: number, length: number): Promise<Uint8Array<ArrayBuffer>>;
  deleteFile(path: string): void;
  readBase64(uri: string): Promise<string>;
  /** Sends the file as the multipart field `file`. Resolves for any HTTP status. */
  uploadFile(upload: MultipartUpload): Promise<{ status: number; body: string }>;
  /** Writes a file into the cache, a stream chunk by chunk, and returns its URI. */
  saveExport(fileName: string, content: ExportContent): Promise<string>;
  /** Opens the system's share sheet. The file stays in the cache: its recipient may read it later. */
  shareFile(uri: string, mimeType: string): Promise<void>;
  /** Deletes exports and the cached copies of documents and images. Files with a `path` stay. */
  deleteCachedFiles(): Promise<void>;
}

function getStoredFile(path: string): File {
  return new File(Paths.document, path);
}

export const deviceFiles: Files = {
  async storeFile(uri) {
    const file = new File(uri);
    const path = `${UPLOAD_DIRECTORY}/${randomUUID()}${file.extension}`;
    new Directory(Paths.document, UPLOAD_DIRECTORY).create({ idempotent: true });
    await file.copy(getStoredFile(path));
    return path;
  },
  getUri: (path) => getStoredFile(path).uri,
  getByteCount(path) {
    const file = getStoredFile(path);
    return file.exists ? file.size : 0;
  },
  async readBytes(path, offset, length) {
    // `File.slice` would read the whole file.
    const handle = getStoredFile(path).open(FileMode.ReadOnly);
    try {
      handle.offset = offset;
      return handle.readBytes(length);
    } finally {
      handle.close();
    }
  },
  deleteFile(path) {
    const file = getStoredFile(path);
    if (file.exists) file.delete();
  },
  readBase64: (uri) => new File(uri).base64(),
  uploadFile: ({ uri, url, onProgress, ...options }) =>
    new File(uri).upload(url, {
      ...options,
      uploadType: UploadType.MULTIPART,
      fieldName: 'file',
      onProgress: ({ bytesSent }) => onProgress(bytesSent),
    }),
  async saveExport(fileName, content) {
    const file = new File(Paths.cache, EXPORT_DIRECTORY, fileName);
    file.create({ intermediates: true, overwrite: true });
    try {
      if (typeof content === 'string') file.write(content);
      else await content.pipeTo(file.writableStream());
    } catch (error) {
      if (file.exists) file.delete();
      throw error;
    }
    return file.uri;
  },
  shareFile: (uri, mimeType) => shareAsync(uri, { mimeType }),
  async deleteCachedFiles() {
    for (const name of USER_CACHE_DIRECTORIES) {
      const directory = new Directory(Paths.cache, name);
      if (directory.exists) directory.delete();
    }
    await Image.clearDiskCache();
  },
};
