import { File, Paths, type Directory } from 'expo-file-system';
import { Image } from 'expo-image';
import { shareAsync } from 'expo-sharing';

import { deviceFiles } from './files';

jest.mock('expo-image', () => ({ Image: { clearDiskCache: jest.fn() } }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

beforeEach(() => jest.clearAllMocks());

function createFile(directory: Directory, path: string): File {
  const file = new File(directory, path);
  file.create({ intermediates: true, overwrite: true });
  return file;
}

async function shareDeck(): Promise<File> {
  await deviceFiles.shareFile(await deviceFiles.saveExport('Deck.txt', 'Ion'), 'text/plain');
  const [uri] = jest.mocked(shareAsync).mock.lastCall;
  return new File(uri);
}

/** Returns a stream of `texts` that then ends, or fails with `error`. */
function createTextStream(texts: string[], error?: Error): ReadableStream<Uint8Array> {
  const chunks = texts.map((text) => new TextEncoder().encode(text));
  return new ReadableStream({
    pull(controller) {
      if (chunks.length > 0) controller.enqueue(chunks.shift());
      else if (error) controller.error(error);
      else controller.close();
    },
  });
}

it('writes every chunk of a streamed export', async () => {
  const uri = await deviceFiles.saveExport('data.json', createTextStream(['{"tables":', '{}}']));

  expect(await new File(uri).text()).toBe('{"tables":{}}');
});

it('deletes an export whose stream fails', async () => {
  const content = createTextStream(['{"tables":'], new Error('Connection reset'));

  await expect(deviceFiles.saveExport('data.json', content)).rejects.toThrow('Connection reset');

  expect(new File(Paths.cache, 'exports/data.json').exists).toBe(false);
});

it('keeps a shared file for its recipient', async () => {
  const file = await shareDeck();

  expect(await file.text()).toBe('Ion');
});

it('deletes the shared files', async () => {
  const file = await shareDeck();

  await deviceFiles.deleteCachedFiles();

  expect(file.exists).toBe(false);
});

it.each([
  'DocumentPicker/notes.pdf',
  'ImagePicker/photo.heic',
  'ImageManipulator/page.jpg',
  'uploads/request-body',
])('deletes the cached %s', async (path) => {
  const file = createFile(Paths.cache, path);

  await deviceFiles.deleteCachedFiles();

  expect(file.exists).toBe(false);
});

it('clears the disk cache of displayed images', async () => {
  await deviceFiles.deleteCachedFiles();

  expect(Image.clearDiskCache).toHaveBeenCalledTimes(1);
});

it('keeps a photo that is stored for upload', async () => {
  const path = await deviceFiles.storeFile(
    createFile(Paths.cache, 'ImageManipulator/page.jpg').uri,
  );

  await deviceFiles.deleteCachedFiles();

  expect(new File(deviceFiles.getUri(path)).exists).toBe(true);
});

it('keeps a cached font', async () => {
  const font = createFile(Paths.cache, 'ExponentAsset-inter.ttf');

  await deviceFiles.deleteCachedFiles();

  expect(font.exists).toBe(true);
});
