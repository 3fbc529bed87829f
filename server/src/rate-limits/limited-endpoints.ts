import { userEndpoints } from '../http/endpoints';
import type { RateLimitName } from './limits';
import { consumeRateLimit } from './rate-limiter';

/** Returns `userEndpoints` in which each request counts against the caller's `limitName`. */
export function createLimitedEndpoints(limitName: RateLimitName): typeof userEndpoints {
  return userEndpoints.addMiddleware({
    handler: async ({ ctx }) => {
      await consumeRateLimit(ctx, limitName, ctx.userId);
      return {};
    },
  });
}
