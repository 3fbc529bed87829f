import { randomInt, randomUUID } from 'node:crypto';

import { RESET_CODE_LENGTH, RESET_CODE_LIFETIME_MINUTES } from '@riffle/domain';
import { addMinutes } from 'date-fns';
import { and, eq, gt, lt, sql } from 'drizzle-orm';

import type { ServerContext } from '../context';
import { ApiError } from '../http/api-error';
import type { JobHandler } from '../jobs/job';
import { getUser } from '../users/queries';
import type { UserRow } from '../users/tables';
import { findPasswordAccount, replacePasswordHash } from './password-accounts';
import { hashSecret, verifySecret } from './secrets';
import { passwordResetCodes } from './tables';

const MAX_ATTEMPT_COUNT = 5;

interface PasswordReset {
  email: string;
  code: string;
  password: string;
}

/** Names the account, which someone else may have registered with the recipient's address. */
function buildMailText(code: string, handle: string | null): string {
  const accountName = handle === null ? 'your account' : `@${handle}`;
  return [
    `Your Riffle code is ${code}`,
    `Enter it in the app within ${RESET_CODE_LIFETIME_MINUTES} minutes to set a new password for ${accountName}.`,
    "If you didn't ask for it, you can ignore this e-mail. Your password hasn't changed.",
  ].join('\n\n');
}

/** The code is made here, so that the job's stored payload does not hold it. */
export const resetCodeMailHandler: JobHandler<{ userId: string | null }> = {
  job: { name: 'mail-reset-code', expireInSeconds: 120, retryLimit: 3 },
  async handleJob({ database, getNow, sendMail }, { userId }) {
    if (userId === null) return;
    const { email, handle } = await getUser(database, userId);
    const code = String(randomInt(10 ** RESET_CODE_LENGTH)).padStart(RESET_CODE_LENGTH, '0');
    const values = {
      codeHash: await hashSecret(code),
      attemptCount: 0,
      expiresAt: addMinutes(getNow(), RESET_CODE_LIFETIME_MINUTES),
    };
    await database
      .insert(passwordResetCodes)
      .values({ userId, ...values })
      .onConflictDoUpdate({ target: passwordResetCodes.userId, set: values });
    await sendMail?.({ to: email, subject: 'Your Riffle code', text: buildMailText(code, handle) });
  },
};

/** Does the same work whether or not `email` has an account. */
export async function requestResetCode(
  { database, jobs, sendMail }: ServerContext,
  email: string,
): Promise<void> {
  if (!sendMail) throw new ApiError('mail_unavailable', 'SMTP_URL is not configured');
  const user = await findPasswordAccount(database, email);
  await jobs.enqueueJob(database, resetCodeMailHandler.job, { userId: user?.id ?? null });
}

/** Counts the attempt before the code is compared, so that parallel guesses count too. */
async function startAttempt(
  { database, getNow }: ServerContext,
  email: string,
): Promise<typeof passwordResetCodes.$inferSelect | undefined> {
  const user = await findPasswordAccount(database, email);
  const [resetCode] = await database
    .update(passwordResetCodes)
    .set({ attemptCount: sql`${passwordResetCodes.attemptCount} + 1` })
    .where(
      and(
        // An unknown address runs the same statement, which matches no row.
        eq(passwordResetCodes.userId, user?.id ?? randomUUID()),
        lt(passwordResetCodes.attemptCount, MAX_ATTEMPT_COUNT),
        gt(passwordResetCodes.expiresAt, getNow()),
      ),
    )
    .returning();
  return resetCode;
}

export async function resetPassword(
  context: ServerContext,
  { email, code, password }: PasswordReset,
): Promise<UserRow> {
  const invalidCodeError = new ApiError('invalid_reset_code', 'code is incorrect, used or expired');
  const resetCode = await startAttempt(context, email);
  const isCorrect = await verifySecret(resetCode?.codeHash, code);
  if (!resetCode || !isCorrect) throw invalidCodeError;

  const passwordHash = await hashSecret(password);
  return context.database.transaction(async (transaction) => {
    const deletedCodes = await transaction
      .delete(passwordResetCodes)
      .where(eq(passwordResetCodes.codeHash, resetCode.codeHash))
      .returning();
    if (deletedCodes.length === 0) throw invalidCodeError;
    await replacePasswordHash(transaction, resetCode.userId, passwordHash);
    return getUser(transaction, resetCode.userId);
  });
}
