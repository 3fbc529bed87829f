import { SIGN_IN_PROVIDERS } from '@riffle/domain';
import type { Routing } from 'express-zod-api';
import { z } from 'zod';

import { publicEndpoints } from '../http/endpoints';

export const aboutRoutes: Routing = {
  'get /about': publicEndpoints.build({
    operationId: 'getAbout',
    description: 'What the operator has configured: sign-in providers and legal links.',
    output: z
      .object({
        signInProviders: z.array(z.enum(SIGN_IN_PROVIDERS)),
        termsUrl: z.string().optional(),
        privacyUrl: z.string().optional(),
        contactUrl: z.string().optional(),
      })
      .meta({ id: 'About' }),
    handler: async ({ ctx: { config, identityProviders } }) => ({
      signInProviders: SIGN_IN_PROVIDERS.filter((name) => identityProviders[name]),
      termsUrl: config.TERMS_URL,
      privacyUrl: config.PRIVACY_URL,
      contactUrl: config.CONTACT_URL,
    }),
  }),
};
