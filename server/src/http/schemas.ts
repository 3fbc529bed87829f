import { z } from 'zod';

/** PostgreSQL returns ids in lower case; input is lowered so that ids compare as strings. */
export const idSchema = z.uuid().toLowerCase();

export const idInputSchema = z.object({ id: idSchema });
