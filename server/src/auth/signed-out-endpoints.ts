import { publicEndpoints } from '../http/endpoints';

/** Builds public endpoints that are rate limited by network address: `ctx` has `clientAddress`. */
export const signedOutEndpoints = publicEndpoints.addMiddleware({
  handler: async ({ request }) => ({ clientAddress: request.ip ?? 'unknown' }),
});
