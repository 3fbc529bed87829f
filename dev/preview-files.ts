import type { Files, MultipartUpload } from '@/services/device/files';

/** Lives until the page reloads. */
export const previewBlobs = new Map<string, Blob>();
const exportFileNames = new Map<string, string>();

async function fetchBlob(uri: string): Promise<Blob> {
  return (await fetch(uri)).blob();
}

function getBlob(path: string): Blob {
  return previewBlobs.get(path) ?? new Blob();
}

async function uploadFile({
  uri,
  url,
  headers,
  signal,
  onProgress,
}: MultipartUpload): ReturnType<Files['uploadFile']> {
  const blob = await fetchBlob(uri);
  const body = new FormData();
  body.append('file', blob);
  const response = await fetch(url, { method: 'POST', headers, body, signal });
  onProgress(blob.size);
  return { status: response.status, body: await response.text() };
}

async function readBase64(uri: string): Promise<string> {
  const bytes = new Uint8Array(await (await fetchBlob(uri)).arrayBuffer());
  return btoa(Array.from(bytes, (byte) => String.fromCharCode(byte)).join(''));
}

export const previewFiles: Files = {
  async storeFile(uri) {
    const path = String(Math.random());
    previewBlobs.set(path, await fetchBlob(uri));
    return path;
  },
  getUri: (path) => URL.createObjectURL(getBlob(path)),
  getByteCount: (path) => getBlob(path).size,
  readBytes: async (path, offset, length) =>
    new Uint8Array(
      await getBlob(path)
        .slice(offset, offset + length)
        .arrayBuffer(),
    ),
  deleteFile: (path) => void previewBlobs.delete(path),
  readBase64,
  uploadFile,
  async saveExport(fileName, content) {
    const uri = URL.createObjectURL(await new Response(content).blob());
    exportFileNames.set(uri, fileName);
    return uri;
  },
  async shareFile(uri) {
    const link = document.createElement('a');
    link.href = uri;
    link.download = exportFileNames.get(uri) ?? '';
    link.click();
  },
  // The preview has no cache directory.
  deleteCachedFiles: async () => undefined,
};
