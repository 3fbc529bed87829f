import { hash, verify } from '@node-rs/argon2';
import { eq } from 'drizzle-orm';

import type { Queryable } from '../database/client';
import { ApiError } from '../http/api-error';
import { users, type UserRow } from '../users/tables';

interface Credentials {
  email: string;
  password: string;
}

export async function createPasswordAccount(
  database: Queryable,
  { email, password, timezone }: Credentials & { timezone?: string },
): Promise<UserRow> {
  const [user] = await database
    .insert(users)
    .values({ email, timezone, passwordHash: await hash(password) })
    .onConflictDoNothing()
    .returning();
  if (!user) throw new ApiError('email_taken', 'email belongs to an existing account');
  return user;
}

export async function verifyCredentials(
  database: Queryable,
  { email, password }: Credentials,
): Promise<UserRow> {
  const [user] = await database.select().from(users).where(eq(users.email, email));
  if (!user?.passwordHash || !(await verify(user.passwordHash, password))) {
    throw new ApiError('invalid_credentials', 'email or password is incorrect');
  }
  return user;
}
