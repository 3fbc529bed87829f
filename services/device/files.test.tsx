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
  await deviceFiles.shareText({ fileName: 'Deck.txt', mimeType: 'text/plain', text: 'Ion' });
  const [uri] = jest.mocked(shareAsync).mock.lastCall;
  return new File(uri);
}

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
