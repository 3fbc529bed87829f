import sharp from 'sharp';
import { describe, expect, it } from 'vitest';

import { createTestUser, type TestUser } from '../../test/factories';
import { insertTestBlock } from '../../test/people-factories';
import { buildBlankImage, buildSilentRecording } from '../../test/sample-files';
import { uploadFile } from '../../test/source-factories';
import { startTestServer } from '../../test/test-server';
import { mediaCleanupHandler } from '../media/cleanup';

const server = await startTestServer();

const photoWithMetadata = await sharp(await buildBlankImage(900, 600))
  .withExif({ IFD0: { Make: 'Camera' }, IFD3: { GPSLatitudeRef: 'N' } })
  .jpeg()
  .toBuffer();

async function setAvatar(user: TestUser): Promise<{ photoKey: string; avatarKey: string }> {
  const photoKey = await uploadFile(user, photoWithMetadata);
  const response = await user.api.put('/me/avatar').send({ mediaKey: photoKey }).expect(200);
  return { photoKey, avatarKey: (response.body as { avatarKey: string }).avatarKey };
}

describe('an avatar', () => {
  it('reaches other users as a square image without metadata', async () => {
    const { avatarKey } = await setAvatar(await createTestUser(server));
    const stranger = await createTestUser(server);

    const response = await stranger.api.get(`/avatars/${avatarKey}`).expect(200);

    const { width, height, exif } = await sharp(response.body as Buffer).metadata();
    expect({ width, height, exif }).toEqual({ width: 384, height: 384, exif: undefined });
  });

  it('needs a session', async () => {
    const { avatarKey } = await setAvatar(await createTestUser(server));

    expect((await server.api.get(`/avatars/${avatarKey}`)).status).toBe(401);
  });

  it('is hidden from a blocked user', async () => {
    const [owner, viewer] = [await createTestUser(server), await createTestUser(server)];
    const { avatarKey } = await setAvatar(owner);
    await insertTestBlock(server, owner, viewer);

    expect((await viewer.api.get(`/avatars/${avatarKey}`)).status).toBe(403);
  });

  it('does not expose the uploaded photo', async () => {
    const { photoKey } = await setAvatar(await createTestUser(server));
    const stranger = await createTestUser(server);

    expect((await stranger.api.get(`/avatars/${photoKey}`)).status).toBe(404);
  });

  it('is gone once removed', async () => {
    const owner = await createTestUser(server);
    const { avatarKey } = await setAvatar(owner);

    await owner.api.delete('/me/avatar').expect(200);

    expect((await owner.api.get(`/avatars/${avatarKey}`)).status).toBe(404);
  });

  it('is the only file left after the clean-up', async () => {
    const owner = await createTestUser(server);
    const previous = await setAvatar(owner);
    const { photoKey, avatarKey } = await setAvatar(owner);

    await mediaCleanupHandler.handleJob(server.context, { ownerId: owner.id });

    const keys = [previous.avatarKey, photoKey, avatarKey];
    const existence = await Promise.all(keys.map((key) => server.context.storage.exists(key)));
    expect(existence).toEqual([false, false, true]);
  });

  it("cannot be made from another user's upload", async () => {
    const mediaKey = await uploadFile(await createTestUser(server), photoWithMetadata);
    const user = await createTestUser(server);

    expect((await user.api.put('/me/avatar').send({ mediaKey })).status).toBe(403);
  });

  it('cannot be made from a recording', async () => {
    const user = await createTestUser(server);
    const mediaKey = await uploadFile(user, buildSilentRecording(1));

    const response = await user.api.put('/me/avatar').send({ mediaKey });

    expect(response.body).toMatchObject({ code: 'file_unsupported' });
  });
});
