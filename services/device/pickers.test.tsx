import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { Platform } from 'react-native';

import { deviceFiles } from './files';
import { devicePickers } from './pickers';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-image', () => ({ Image: { clearDiskCache: jest.fn() } }));

/** Represents the directory outside the cache into which iOS copies a picked document. */
const inbox = new Directory(Paths.document, 'Inbox');

function createDocument(directory: Directory): File {
  const file = new File(directory, 'notes.pdf');
  file.create({ intermediates: true, overwrite: true });
  file.write('Mitosis');
  return file;
}

/** Creates the files that the native module creates on the current platform. */
const pickNativeDocument: typeof getDocumentAsync = async (options) => {
  const source = Platform.OS === 'ios' ? createDocument(inbox).uri : 'content://documents/1';
  const uri = options?.copyToCacheDirectory
    ? createDocument(new Directory(Paths.cache, 'DocumentPicker')).uri
    : source;
  return { canceled: false, assets: [{ uri, name: 'notes.pdf', size: 7, lastModified: 0 }] };
};

beforeEach(() => {
  inbox.create({ idempotent: true });
  jest.mocked(getDocumentAsync).mockImplementation(pickNativeDocument);
});

it('returns a readable copy of the picked document', async () => {
  const { uri } = await devicePickers.pickDocument(['application/pdf']);

  expect(await new File(uri).text()).toBe('Mitosis');
});

it('leaves no copy outside the cache', async () => {
  await devicePickers.pickDocument(['application/pdf']);

  expect(inbox.list()).toEqual([]);
});

it('stores the copy among the cached files that signing out deletes', async () => {
  const { uri } = await devicePickers.pickDocument(['application/pdf']);

  await deviceFiles.deleteCachedFiles();

  expect(new File(uri).exists).toBe(false);
});

it('returns null when the picker is cancelled', async () => {
  jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: true, assets: null });

  expect(await devicePickers.pickDocument(['application/pdf'])).toBeNull();
});
