import { FULL_CROP } from '@/lib/crop';
import { createTestFiles } from '@/test/capture-services';
import { openTestConnection } from '@/test/sqlite-connection';

import { openLocalDatabase } from '../database/local-database';
import { readPhotoDraft, writePhotoDraft } from './photo-draft';

async function createDraft() {
  const database = await openLocalDatabase(openTestConnection());
  const files = createTestFiles({ storeFile: async () => 'uploads/page.jpg' });
  const image = { uri: 'cache/page.jpg', width: 300, height: 400 };
  await writePhotoDraft(files, database, [{ image, crop: FULL_CROP }]);
  return { files, database };
}

it('reads a page from outside the cache', async () => {
  const { files, database } = await createDraft();

  const [page] = await readPhotoDraft(files, database);

  expect(page.image).toEqual({ uri: 'uploads/page.jpg', width: 300, height: 400 });
});

it('deletes the file of a removed page', async () => {
  const { files, database } = await createDraft();

  await writePhotoDraft(files, database, []);

  expect(files.getByteCount('uploads/page.jpg')).toBe(0);
});
