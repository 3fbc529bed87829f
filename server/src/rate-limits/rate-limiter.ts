import { getTableName } from 'drizzle-orm';
import { RateLimiterPostgres, RateLimiterRes } from 'rate-limiter-flexible';

import { hashToken } from '../auth/secrets';
import type { ServerContext } from '../context';
import { RateLimitError } from '../http/api-error';
import { RATE_LIMITS, type RateLimitName } from './limits';
import { rateLimitCounters } from './tables';

type LimiterContext = Pick<ServerContext, 'config' | 'database'>;

function createLimiter(
  { config, database }: LimiterContext,
  limitName: RateLimitName,
): RateLimiterPostgres {
  const { points, duration } = RATE_LIMITS[limitName];
  return new RateLimiterPostgres({
    storeClient: database.$client,
    tableName: getTableName(rateLimitCounters),
    tableCreated: true,
    clearExpiredByTimeout: false,
    keyPrefix: limitName,
    points: Math.ceil(points * config.RATE_LIMIT_FACTOR),
    duration,
  });
}

/** Keeps e-mail and network addresses out of the table. */
function hashSubject(subject: string): string {
  return hashToken(subject);
}

/**
 * Counts one request of `subject`, and throws `RateLimitError` once the limit is exceeded.
 * It takes a pool connection, so call it before opening a transaction.
 */
export async function consumeRateLimit(
  context: LimiterContext,
  limitName: RateLimitName,
  subject: string,
): Promise<void> {
  try {
    await createLimiter(context, limitName).consume(hashSubject(subject));
  } catch (rejection) {
    if (!(rejection instanceof RateLimiterRes)) throw rejection;
    throw new RateLimitError(limitName, Math.max(1, Math.ceil(rejection.msBeforeNext / 1000)));
  }
}

export async function resetRateLimit(
  context: LimiterContext,
  limitName: RateLimitName,
  subject: string,
): Promise<void> {
  await createLimiter(context, limitName).delete(hashSubject(subject));
}
