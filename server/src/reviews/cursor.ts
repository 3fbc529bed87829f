import { z } from 'zod';

import { ApiError } from '../http/api-error';
import { parseJson } from '../parse-json';

const versionSchema = z.int32().nonnegative();

const cursorSchema = z.object({
  userVersion: versionSchema,
  /** Achievements are never removed, so their number serves as their version. */
  achievementCount: versionSchema,
  deckVersions: z.record(z.string(), versionSchema),
});

/** The versions up to which a phone has received the user's rows and each deck's cards. */
export type SyncCursor = z.output<typeof cursorSchema>;

export function encodeCursor(cursor: SyncCursor): string {
  return Buffer.from(JSON.stringify(cursor)).toString('base64url');
}

export function decodeCursor(text: string | null | undefined): SyncCursor {
  if (!text) return { userVersion: 0, achievementCount: 0, deckVersions: {} };
  const cursor = parseJson(cursorSchema, Buffer.from(text, 'base64url').toString());
  if (!cursor)
    throw new ApiError('invalid_input', 'cursor: Expected the cursor of an earlier response');
  return cursor;
}
