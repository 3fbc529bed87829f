import type { Request } from 'express';
import { z } from 'zod';

import { ApiError } from '../http/api-error';
import { idSchema } from '../http/schemas';
import { MEDIA_KINDS } from './tables';

export const mediaKeyInputSchema = z.object({ mediaKey: idSchema });

/** Reads the `mediaKey` path parameter of a plain Express route. */
export function parseMediaKey(request: Request): string {
  const { data } = mediaKeyInputSchema.safeParse(request.params);
  if (!data) throw new ApiError('invalid_input', 'mediaKey: Invalid UUID');
  return data.mediaKey;
}

export const mediaSchema = z
  .object({
    mediaKey: z.uuid(),
    kind: z.enum(MEDIA_KINDS),
    byteCount: z.int(),
    pdf: z
      .object({
        pageCount: z.int(),
        chapters: z.array(z.object({ title: z.string(), firstPage: z.int(), lastPage: z.int() })),
      })
      .nullable(),
  })
  .meta({ id: 'Media' });
