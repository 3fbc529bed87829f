import { SIGN_IN_PROVIDERS } from '@riffle/domain';
import { z } from 'zod';

export const authorizationInputSchema = z.object({
  provider: z.enum(SIGN_IN_PROVIDERS),
  redirect_uri: z.string().max(500),
  state: z.string().min(1).max(200),
  code_challenge: z.string().regex(/^[\w-]{43}$/),
  code_challenge_method: z.literal('S256'),
});

export const callbackInputSchema = z.object({
  state: z.string().max(200),
  code: z.string().max(2_000).optional(),
  error: z.string().max(200).optional(),
  user: z.string().max(2_000).optional().describe("JSON with the name, on Apple's first consent"),
});

export const grantSchema = z
  .object({ code: z.string().max(200), codeVerifier: z.string().min(43).max(128) })
  .meta({ id: 'AuthorizationGrant' });

export type AuthorizationInput = z.output<typeof authorizationInputSchema>;
export type CallbackInput = z.output<typeof callbackInputSchema>;
export type AuthorizationGrant = z.output<typeof grantSchema>;
