import { randomUUID } from 'node:crypto';

import { and, eq } from 'drizzle-orm';
import sharp from 'sharp';

import { requireOwnedMedia } from '../access/media';
import { buildPersonVisibleCondition } from '../access/people';
import type { ServerContext } from '../context';
import { ApiError } from '../http/api-error';
import { scheduleMediaCleanup } from '../media/cleanup';
import { claimMedia, insertMedia } from '../media/queries';
import { media } from '../media/tables';
import { updateUser } from '../users/queries';
import { users, type UserRow } from '../users/tables';

export const AVATAR_CONTENT_TYPE = 'image/webp';
const AVATAR_PIXELS = 384;

/** sharp writes no metadata, so the photo's location and camera details are dropped. */
async function encodeAvatar(photo: Uint8Array): Promise<Buffer> {
  try {
    return await sharp(photo).autoOrient().resize(AVATAR_PIXELS, AVATAR_PIXELS).webp().toBuffer();
  } catch (error) {
    throw new ApiError('file_unreadable', `The photo cannot be decoded: ${String(error)}`);
  }
}

/** Stores a square copy of the user's uploaded photo. The upload and any old avatar are removed. */
export async function setAvatar(
  context: ServerContext,
  userId: string,
  photoKey: string,
): Promise<UserRow> {
  const { database, storage } = context;
  const { kind } = await requireOwnedMedia(database, userId, photoKey);
  if (kind !== 'image') {
    throw new ApiError('file_unsupported', `Expected an image, but mediaKey is of kind ${kind}`);
  }
  const avatar = await encodeAvatar(await storage.getBytes(photoKey));
  const avatarKey = randomUUID();
  await insertMedia(context, {
    mediaKey: avatarKey,
    ownerId: userId,
    kind,
    contentType: AVATAR_CONTENT_TYPE,
    byteCount: avatar.length,
    isStored: true,
    createdAt: context.getNow(),
  });
  await storage.put(avatarKey, avatar);

  return database.transaction(async (transaction) => {
    await claimMedia(transaction, userId, [photoKey, avatarKey], kind);
    await scheduleMediaCleanup(context, transaction, userId);
    return updateUser(transaction, userId, { avatarKey });
  });
}

export function removeAvatar(context: ServerContext, userId: string): Promise<UserRow> {
  return context.database.transaction(async (transaction) => {
    await scheduleMediaCleanup(context, transaction, userId);
    return updateUser(transaction, userId, { avatarKey: null });
  });
}

/** Reads `avatarKey` only while it is the avatar of a person whom the viewer may see. */
export async function readAvatar(
  { database, storage }: ServerContext,
  viewerId: string,
  avatarKey: string,
): Promise<Buffer> {
  const [owner] = await database
    .select({ isVisible: buildPersonVisibleCondition(viewerId) })
    .from(media)
    .innerJoin(users, and(eq(users.id, media.ownerId), eq(users.avatarKey, avatarKey)))
    .where(eq(media.mediaKey, avatarKey));
  if (!owner) throw new ApiError('not_found', `Avatar ${avatarKey} does not exist`);
  if (!owner.isVisible) {
    throw new ApiError('person_unavailable', `The owner of avatar ${avatarKey} is hidden`);
  }
  return Buffer.from(await storage.getBytes(avatarKey));
}
