import { and, eq } from 'drizzle-orm';

import type { ServerContext } from '../context';
import type { Queryable, Transaction } from '../database/client';
import { ApiError } from '../http/api-error';
import { consumeRateLimit, resetRateLimit } from '../rate-limits/rate-limiter';
import { getUser } from '../users/queries';
import { users, type UserRow } from '../users/tables';
import { hashSecret, verifySecret } from './secrets';
import { deleteUserSessions } from './sessions';
import { passwordResetCodes } from './tables';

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
    .values({ email, timezone, passwordHash: await hashSecret(password) })
    .onConflictDoNothing()
    .returning();
  if (!user) throw new ApiError('email_taken', 'email belongs to an existing account');
  return user;
}

/** Ignores a provider's account with the same address, which is a different user. */
export async function findPasswordAccount(
  database: Queryable,
  email: string,
): Promise<UserRow | undefined> {
  const [user] = await database
    .select()
    .from(users)
    .where(and(eq(users.email, email), eq(users.signInMethod, 'password')));
  return user;
}

/** The strict limit includes `clientAddress`, so that guessing elsewhere locks no one out. */
export async function verifyCredentials(
  context: ServerContext,
  { email, password }: Credentials,
  clientAddress: string,
): Promise<UserRow> {
  const emailAndAddress = `${email} ${clientAddress}`;
  await consumeRateLimit(context, 'signInByEmailAndAddress', emailAndAddress);
  await consumeRateLimit(context, 'signInByEmail', email);

  const user = await findPasswordAccount(context.database, email);
  const isCorrect = await verifySecret(user?.passwordHash, password);
  if (!user || !isCorrect) {
    throw new ApiError('invalid_credentials', 'email or password is incorrect');
  }

  await resetRateLimit(context, 'signInByEmailAndAddress', emailAndAddress);
  await resetRateLimit(context, 'signInByEmail', email);
  return user;
}

/**
 * Throws if the password was replaced after `user` was read. The row stays locked, so a later
 * replacement waits for `transaction` and then deletes any session that it created.
 */
export async function requireUnchangedPassword(
  transaction: Transaction,
  user: UserRow,
): Promise<void> {
  const [currentUser] = await transaction
    .select({ passwordHash: users.passwordHash })
    .from(users)
    .where(eq(users.id, user.id))
    .for('no key update');
  if (currentUser?.passwordHash !== user.passwordHash) {
    throw new ApiError('invalid_credentials', 'password was replaced during the request');
  }
}

export async function requireCurrentPassword(
  context: ServerContext,
  userId: string,
  password: string,
): Promise<UserRow> {
  await consumeRateLimit(context, 'reauthentication', userId);
  const user = await getUser(context.database, userId);
  if (!(await verifySecret(user.passwordHash, password))) {
    throw new ApiError('incorrect_password', 'password is not the current password');
  }
  return user;
}

/** Also voids an outstanding reset code and every session but `keptSessionId`. */
export async function replacePasswordHash(
  transaction: Transaction,
  userId: string,
  passwordHash: string,
  keptSessionId?: string,
): Promise<void> {
  await transaction.update(users).set({ passwordHash }).where(eq(users.id, userId));
  await transaction.delete(passwordResetCodes).where(eq(passwordResetCodes.userId, userId));
  await deleteUserSessions(transaction, userId, keptSessionId);
}
