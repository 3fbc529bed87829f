import { z } from 'zod';

/** PostgreSQL returns ids in lower case; input is lowered so that ids compare as strings. */
export const idSchema = z.uuid().toLowerCase();

export const idInputSchema = z.object({ id: idSchema });

/** Use for a schema with an `id`: the OpenAPI generator drops its `.nullable()`. */
export function allowNull<Schema extends z.ZodType>(
  schema: Schema,
): z.ZodUnion<readonly [Schema, z.ZodNull]> {
  return z.union([schema, z.null()]);
}
