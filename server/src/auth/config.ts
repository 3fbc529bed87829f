import { z } from 'zod';

const optionalText = z.string().min(1).optional();
const optionalWebUrl = z.url({ protocol: /^https?$/ }).optional();

/** The settings of sign-in, mail, rate limits and the operator's links. */
export const accountSettings = {
  /** The address at which providers reach this server. Defaults to that of the request. */
  PUBLIC_URL: optionalWebUrl,
  APP_REDIRECT_URIS: z
    .string()
    .default('riffle://oauth')
    .transform((list) => list.split(',')),
  GOOGLE_CLIENT_ID: optionalText,
  GOOGLE_CLIENT_SECRET: optionalText,
  APPLE_CLIENT_ID: optionalText,
  APPLE_TEAM_ID: optionalText,
  APPLE_KEY_ID: optionalText,
  APPLE_PRIVATE_KEY: optionalText,

  SMTP_URL: z.url({ protocol: /^smtps?$/ }).optional(),
  MAIL_FROM: z.string().min(1).default('Riffle <no-reply@localhost>'),

  /** Proxies in front of the server. With 0, `X-Forwarded-For` is ignored. */
  TRUSTED_PROXY_COUNT: z.coerce.number().int().min(0).default(0),
  /** Multiplies every rate limit. */
  RATE_LIMIT_FACTOR: z.coerce.number().positive().default(1),

  TERMS_URL: optionalWebUrl,
  PRIVACY_URL: optionalWebUrl,
  CONTACT_URL: z.url({ protocol: /^(https?|mailto)$/ }).optional(),
};
