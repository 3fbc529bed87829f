import type { SignInProvider } from '@riffle/domain';
import { and, eq } from 'drizzle-orm';

import type { ServerContext } from '../../context';
import { acquireAdvisoryLock } from '../../database/advisory-lock';
import type { Queryable, Transaction } from '../../database/client';
import { getOnlyRow } from '../../database/rows';
import { ApiError } from '../../http/api-error';
import type { JobHandler } from '../../jobs/job';
import { getUser } from '../../users/queries';
import { users, type UserRow } from '../../users/tables';
import { identities, type VerifiedIdentity } from '../tables';
import { redeemGrant } from './authorization';
import { revokeRefreshToken } from './provider-client';
import type { AuthorizationGrant } from './schemas';

/** Stores the newest refresh token of a known identity and returns its user's id. */
async function refreshIdentity(
  database: Queryable,
  { issuer, subject, refreshToken }: VerifiedIdentity,
): Promise<string | undefined> {
  const [identity] = await database
    .update(identities)
    .set({ refreshToken: refreshToken ?? identities.refreshToken })
    .where(and(eq(identities.issuer, issuer), eq(identities.subject, subject)))
    .returning();
  return identity?.userId;
}

/** Never matches by e-mail: someone else may have registered that address with a password. */
export async function findOrCreateProviderAccount(
  transaction: Transaction,
  identity: VerifiedIdentity,
): Promise<UserRow> {
  const { provider, issuer, subject, email, displayName, refreshToken } = identity;
  // Serializes two first sign-ins of one identity.
  await acquireAdvisoryLock(transaction, `identity:${issuer}:${subject}`);

  const userId = await refreshIdentity(transaction, identity);
  if (userId) return getUser(transaction, userId);

  const values = { email, displayName, signInMethod: provider };
  const user = getOnlyRow(await transaction.insert(users).values(values).returning());
  await transaction.insert(identities).values({ issuer, subject, refreshToken, userId: user.id });
  return user;
}

/** Throws unless `grant` proves a fresh sign-in to the provider's account of `userId`. */
export async function requireOwnGrant(
  context: ServerContext,
  userId: string,
  grant: AuthorizationGrant,
): Promise<void> {
  const identity = await redeemGrant(context, grant);
  if ((await refreshIdentity(context.database, identity)) !== userId) {
    throw new ApiError('identity_mismatch', 'grant belongs to another account of the provider');
  }
}

export const tokenRevocationHandler: JobHandler<{
  providerName: SignInProvider;
  refreshToken: string;
}> = {
  job: { name: 'revoke-provider-token', expireInSeconds: 60, retryLimit: 10 },
  async handleJob({ identityProviders }, { providerName, refreshToken }) {
    const provider = identityProviders[providerName];
    if (provider) await revokeRefreshToken(provider, refreshToken);
  },
};

/** A job does the revoking, so that an outage of the provider does not block a deletion. */
export async function scheduleTokenRevocation(
  { jobs }: Pick<ServerContext, 'jobs'>,
  transaction: Transaction,
  { id, signInMethod }: UserRow,
): Promise<void> {
  const [identity] = await transaction.select().from(identities).where(eq(identities.userId, id));
  if (signInMethod === 'password' || !identity?.refreshToken) return;
  const payload = { providerName: signInMethod, refreshToken: identity.refreshToken };
  await jobs.enqueueJob(transaction, tokenRevocationHandler.job, payload);
}
