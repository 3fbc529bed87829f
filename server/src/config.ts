import { z } from 'zod';

import { accountSettings } from './auth/config';
import { contentSettingsShape } from './extraction/settings';

const configSchema = z
  .object({
    DATABASE_URL: z.url({ protocol: /^postgres(ql)?$/, error: 'Expected a PostgreSQL address' }),
    HOST: z.string().min(1).optional(),
    PORT: z.coerce.number().int().min(0).max(65_535).default(3000),
    SERVER_ROLE: z.enum(['all', 'api', 'worker']).default('all'),
    MEDIA_DIRECTORY: z.string().min(1).default('media'),
    STORAGE_QUOTA_GB: z.coerce.number().positive().default(50),
    LOG_LEVEL: z.enum(['debug', 'info', 'warn', 'error', 'silent']).default('info'),
    ...contentSettingsShape,
    ...accountSettings,
  })
  .refine((config) => !config.LLM_BASE_URL || config.LLM_MODEL, {
    path: ['LLM_MODEL'],
    error: 'Required when LLM_BASE_URL is set',
  });

export type Config = z.output<typeof configSchema>;

/** Throws an error that names each invalid environment variable. */
export function parseConfig(environment: NodeJS.ProcessEnv): Config {
  const result = configSchema.safeParse(environment);
  if (!result.success) throw new Error(`Invalid configuration:\n${z.prettifyError(result.error)}`);
  return result.data;
}
