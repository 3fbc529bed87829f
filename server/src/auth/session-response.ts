import { z } from 'zod';

import type { Queryable } from '../database/client';
import { presentUser } from '../users/present-user';
import { userSchema } from '../users/schemas';
import type { UserRow } from '../users/tables';
import { createSession } from './sessions';

export const sessionSchema = z
  .object({ token: z.string(), user: userSchema })
  .meta({ id: 'Session' });

export async function startSession(
  { database, getNow }: { database: Queryable; getNow: () => Date },
  user: UserRow,
): Promise<z.input<typeof sessionSchema>> {
  const now = getNow();
  return { token: await createSession(database, user.id, now), user: presentUser(user, now) };
}
