import { File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import { deviceFiles } from './files';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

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

  deviceFiles.deleteSharedFiles();

  expect(file.exists).toBe(false);
});
